import { inDateOrder } from './changeRows';

// The APR and Payment fields show the terms in force today. Those come from the latest past change
// that sets them, or else from the debt itself. `history` is `{ base, past }`.

export const sourceOf = ({ base, past }, field) =>
    past.findLast((change) => change[field] !== undefined) ?? base;

/** Puts right the figure in force, from the day it began. */
export const corrected = (history, field, values) => {
    const source = sourceOf(history, field);
    const amend = (terms) => (terms === source ? { ...terms, ...values } : terms);
    return { base: amend(history.base), past: history.past.map(amend) };
};

/** The payment in force as a plain figure, which no longer follows the ledger. */
export const withPayment = (history, values) => {
    const { base, past } = corrected(history, 'payment', values);
    const source = sourceOf({ base, past }, 'payment');
    const { proposed, ...plain } = source;
    return { base, past: past.map((change) => (change === source ? plain : change)) };
};

/** Records that terms changed on a day, leaving the time before it as it was. */
export const changedOn = ({ base, past }, date, values) => {
    const sameDay = past.find((change) => change.date === date);
    const others = past.filter((change) => change !== sameDay);
    const change = { kind: 'change', date, paymentIsManual: false, ...sameDay, ...values };
    return { base, past: inDateOrder([...others, change]) };
};

/** The debt with its past changes and those of the editor's `rows`. */
export const savedFrom = ({ base, past }, rows) => ({
    ...base,
    changes: inDateOrder([...past, ...rows.map(({ change }) => change)]),
});

export const withBase = (history, terms) => ({ ...history, base: { ...history.base, ...terms } });
