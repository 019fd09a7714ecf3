import { dayIn, daysBetween, monthDueFrom, monthKey, monthOf } from '../basics/calendar';
import { monthInterest, nominalApr, toRate } from '../basics/interest';

/**
 * What is saved of a debt. docs/storage.md describes each field.
 *
 * @typedef {object} SavedDebt
 * @property {string} id
 * @property {number} originalBalance
 * @property {number} aprPercent As quoted, before any change.
 * @property {number} payment Before any change, without escrow, and never rounded up.
 * @property {Change[]} changes In date order.
 * @property {{ from: string, until: string }[]} pauses Months with no bill. `until` has one again.
 *
 * @typedef {object} Change
 * @property {'offer' | 'fixedRate' | 'interestOnly' | 'change'} kind
 * @property {string} date The first day of the new terms.
 * @property {number} [aprPercent]
 * @property {number} [payment]
 * @property {boolean} [paymentIsManual]
 * @property {number} [deferredInterest] What had built up before the bill of `deferredFrom`.
 * @property {string} [deferredFrom]
 */

export const CHANGE_KINDS = ['offer', 'fixedRate', 'interestOnly', 'change'];

/** The terms that a debt has unless it is given others. */
export const PLAIN_TERMS = {
    rateBasis: 'nominal',
    byMonth: false,
    escrow: 0,
    minimum: null,
    rollsOver: true,
    changes: [],
    pauses: [],
    missedBills: [],
    billsFrom: null,
};

/** The quoted `aprPercent` and the `payment` in force on a day. */
export const termsOn = (saved, day) => {
    let { aprPercent, payment } = saved;
    for (const change of saved.changes) {
        if (change.date > day) break;
        aprPercent = change.aprPercent ?? aprPercent;
        payment = change.payment ?? payment;
    }
    return { aprPercent, payment };
};

export const nominalAprOn = (saved, day) =>
    nominalApr(termsOn(saved, day).aprPercent, saved.rateBasis);

export const rateOn = (saved, day) => toRate(nominalAprOn(saved, day));

/** The sum of the rates of the days from `from` up to `to`. */
export const rateDaysBetween = (saved, from, to) => {
    const next = saved.changes.find(({ date }) => date > from && date < to)?.date;
    const sum = rateOn(saved, from) * daysBetween(from, next ?? to);
    return next ? sum + rateDaysBetween(saved, next, to) : sum;
};

export const dueIn = (saved, month) => dayIn(month, saved.dueDay);

export const isPaused = ({ pauses }, month) =>
    pauses.some(({ from, until }) => from <= monthKey(month) && monthKey(month) < until);

/** A month takes the terms in force on its due date. */
export const paymentIn = (saved, month) =>
    isPaused(saved, month) ? 0 : termsOn(saved, dueIn(saved, month)).payment;

/** The term ends in a fixed month, however early or late each payment is logged. */
export const lastMonthOfTerm = ({ termStartsOn, termMonths }) =>
    monthOf(termStartsOn) + termMonths - 1;

/** The fee of a payday loan that one typed payment repays, in place of any rate; else null. */
export const flatFeeOn = ({ type, termMonths, paymentIsManual, payment }, balance) =>
    type === 'payday' && termMonths === 1 && paymentIsManual && payment >= balance
        ? payment - balance
        : null;

export const defersInterest = (change) => change.deferredInterest !== undefined;

/** The month of the first bill under a change. */
export const firstMonthUnder = ({ dueDay }, { date }) => monthDueFrom(date, dueDay);

/** The same, counted from 1 in a projection that starts in `startMonth`. */
export const planMonthOf = (saved, change, startMonth) =>
    Math.max(1, firstMonthUnder(saved, change) - startMonth + 1);

/** A month's interest at the rate in force on its due date. */
export const interestIn = (saved, month, balance) =>
    monthInterest(balance, rateOn(saved, dueIn(saved, month)));
