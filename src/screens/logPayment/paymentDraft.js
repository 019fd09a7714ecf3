import { object } from 'yup';
import {
    balanceEntryAfter,
    isDay,
    laterOf,
    payoffAmount,
    replayLedger,
    withEntry,
} from '../../engine';
import { ledgerRefusal } from '../../store/refusals';
import { formatDay } from '../../utils/dates';
import { amountText, readAmount, readNote } from '../../forms/fields';
import { pastDayError, readable, rule } from '../../forms/rules';

// `context` is `{ debt, id, entry, today }`, where `entry` is the payment being edited, if any.

const payoffOn = (date, { debt, id }) =>
    isDay(date) ? payoffAmount(debt, debt.entries, { id, date }) : null;

/** The later balance entry, if any, that already includes a payment on this date. */
export const includedIn = (date, { debt, id }) => balanceEntryAfter(debt.entries, { id, date });

/** Until it is typed, the amount follows the date: it is the 'usual' payment, or the 'full' one. */
const follow = (draft, context) => {
    const payoff = draft.follows && payoffOn(draft.date, context);
    if (!payoff) return draft;
    const inFull = draft.follows === 'full' && !includedIn(draft.date, context);
    const amount = inFull ? payoff : Math.min(payoff, context.debt.payment);
    return { ...draft, amount: amountText(amount) };
};

export const firstDraft = (context) => {
    const { debt, entry, today } = context;
    const start = entry
        ? { amount: amountText(entry.amount), date: entry.date, note: entry.note ?? '' }
        : { amount: amountText(debt.payment), date: today, note: '', follows: 'usual' };
    return follow(start, context);
};

export const editDraft = (draft, field, value, context) =>
    follow(
        { ...draft, follows: field === 'amount' ? null : draft.follows, [field]: value },
        context,
    );

export const paymentOf = ({ amount, date, note }, { debt, id, entry }) => ({
    id,
    debtId: debt.id,
    date,
    amount: readAmount(amount).value,
    contractual: entry?.contractual ?? debt.saved.payment,
    note: readNote(note).value || null,
});

/** The ledger with the draft in it, and the draft's own `row`; null while it can't be read. */
export const replayWith = (draft, context) => {
    const payment = paymentOf(draft, context);
    if (!payment.amount || !isDay(payment.date)) return null;
    const replay = replayLedger(context.debt, withEntry(context.debt.entries, payment));
    return { ...replay, row: replay.rows.find(({ entry }) => entry === payment) };
};

export const paymentSchema = (context, money) => {
    const { id, entry, today } = context;

    const amountError = (text, draft) => {
        const refused = replayWith(draft, context)?.refused;
        if (refused?.cause !== 'overPayoff') return readAmount(text).error;
        return refused.entry.id === id ? 'Exceeds payoff amount' : ledgerRefusal(refused, money);
    };

    const dateError = (date, draft) => {
        // After a journey west, a saved date can be ahead of today. It must stay saveable.
        const error = pastDayError(date, laterOf(today, entry?.date ?? today));
        const refused = !error && replayWith(draft, context)?.refused;
        if (!refused?.earliest) return error;
        return refused.cause === 'beforeOpening'
            ? `The balance as of ${formatDay(refused.earliest)} already includes earlier payments`
            : `This can’t be before the start date, ${formatDay(refused.earliest)}`;
    };

    return object({
        amount: rule(amountError),
        date: rule(dateError),
        note: readable(readNote),
    });
};
