import { billIn, dueIn, firstUnclosedMonth, isOutOfDate, isPayment } from '../../engine';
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

/** Records that terms changed on a day, leaving the time before it as it was. */
export const changedOn = ({ base, past }, date, values) => {
    const sameDay = past.find((change) => change.date === date);
    const others = past.filter((change) => change !== sameDay);
    const change = { kind: 'change', date, paymentIsManual: false, ...sameDay, ...values };
    return { base, past: inDateOrder([...others, change]) };
};

/** Whether a debt has a bill before today that goes by its payment, and not by what was logged. */
const hasPastBillOnTerms = (debt) => {
    const { saved, ledger, today } = debt;
    for (let month = firstUnclosedMonth(debt); dueIn(saved, month) < today; month++) {
        if (billIn(debt, month) && !ledger.settledAt.has(month)) return true;
    }
    return false;
};

/**
 * A lower payment corrects the one in force, so that bills paid at that amount read as paid. A
 * higher one starts today on a debt in use, as its past bills did not ask for that.
 */
export const withPayment = (history, values, debt) => {
    const raised = debt && values.payment > sourceOf(history, 'payment').payment;
    const inUse = raised && (debt.entries.some(isPayment) || isOutOfDate(debt));
    return inUse && !history.base.minimum && hasPastBillOnTerms(debt)
        ? changedOn(history, debt.today, values)
        : corrected(history, 'payment', values);
};
