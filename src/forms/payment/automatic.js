import { billIn, daysBetween, monthOf } from '../../engine';

// A statement can date a payment some days from its due day, on which autopay logs it.
const MOST_DAYS_APART = 7;

/** Where autopay logged an estimate, the statement has the real amount. */
const isAlike = (debt, entry, amount) =>
    amount === entry.amount ||
    (Boolean(billIn(debt, monthOf(entry.bill))?.minimum) &&
        Math.abs(amount - entry.amount) * 10 <= entry.amount);

/** The automatic payment that a new one may only be repeating, unless it is for another `bill`. */
export const automaticLike = (debt, { amount, date }, bill) =>
    debt.entries.findLast(
        (entry) =>
            entry.automatic &&
            entry.bill &&
            entry.bill === (bill ?? entry.bill) &&
            Math.abs(daysBetween(entry.date, date)) <= MOST_DAYS_APART &&
            isAlike(debt, entry, amount),
    );
