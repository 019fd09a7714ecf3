import { addDays, dayIn, daysBetween, monthDueFrom, monthKey, monthOf } from '../basics/calendar';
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
 * @property {{ from, until }[]} pauses Months with no bill. `until` has one again.
 * @property {{ from, until, payment, escrow }[]} formerBills What bills asked before an edit.
 *
 * @typedef {object} Change
 * @property {'offer' | 'fixedRate' | 'interestOnly' | 'change'} kind
 * @property {string} date The first day of the new terms.
 * @property {number} [aprPercent]
 * @property {number} [payment]
 * @property {boolean} [paymentIsManual]
 * @property {boolean} [proposed] The payment is only what a plan budgets. The bills ask for the
 *     instalment on the balance that is really left by then.
 * @property {number} [spending]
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
    formulaSince: null,
    balloon: 0,
    spending: 0,
    creditLimit: null,
    rollsOver: true,
    rolloverLapsed: false,
    leftOut: false,
    autopayFrom: null,
    fromOffer: null,
    changes: [],
    pauses: [],
    missedBills: [],
    formerBills: [],
    billsFrom: null,
};

/**
 * The quoted `aprPercent`, the saved `payment` and the `spending` in force on a day. `source` is
 * the change, or the debt itself, that set the payment.
 */
export const termsOn = (saved, day) => {
    let { aprPercent, spending } = saved;
    let source = saved;
    for (const change of saved.changes) {
        if (change.date > day) break;
        aprPercent = change.aprPercent ?? aprPercent;
        spending = change.spending ?? spending;
        if (change.payment !== undefined) source = change;
    }
    return { aprPercent, payment: source.payment, spending, source };
};

export const nominalAprOn = (saved, day) =>
    nominalApr(termsOn(saved, day).aprPercent, saved.rateBasis);

export const rateOn = (saved, day) => toRate(nominalAprOn(saved, day));

/** The sum of `valueOn(saved, day)` over the days from `from` up to `to`. */
export const sumOverDays = (saved, from, to, valueOn) => {
    const next = saved.changes.find(({ date }) => date > from && date < to)?.date;
    const sum = valueOn(saved, from) * daysBetween(from, next ?? to);
    return next ? sum + sumOverDays(saved, next, to, valueOn) : sum;
};

export const dueIn = (saved, month) => dayIn(month, saved.dueDay);

/** A month takes the terms in force on its due date. */
export const termsIn = (saved, month) => termsOn(saved, dueIn(saved, month));

const spanning = (spans, month) =>
    spans.find(({ from, until }) => from <= monthKey(month) && monthKey(month) < until);

export const isPaused = ({ pauses }, month) => spanning(pauses, month) !== undefined;

export const formerBillIn = ({ formerBills }, month) => spanning(formerBills, month);

export const isMissed = (saved, month) => saved.missedBills.includes(monthKey(month));

export const isOnAutopay = ({ autopayFrom }, month) =>
    autopayFrom !== null && monthKey(month) >= autopayFrom;

/** Whether a month's payment is its interest, which a typed payment is not. */
export const isInterestOnly = (saved, month) =>
    saved.changes.some(({ kind, date }) => kind === 'interestOnly' && date > dueIn(saved, month)) &&
    !termsIn(saved, month).source.paymentIsManual;

/** The term ends in a fixed month, however early or late each payment is logged. */
export const lastMonthOfTerm = ({ termStartsOn, termMonths }) =>
    monthOf(termStartsOn) + termMonths - 1;

export const isBalloonMonth = (saved, month) =>
    saved.balloon > 0 && month === lastMonthOfTerm(saved);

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

/** The last day of an offer that ends in a month and is still running on `day`; else undefined. */
export const offerEndIn = (saved, month, day) =>
    saved.changes
        .filter(({ kind, date }) => kind === 'offer' && date > day)
        .map(({ date }) => addDays(date, -1))
        .find((lastDay) => monthOf(lastDay) === month);

/** A month's interest at the rate in force on its due date. */
export const interestIn = (saved, month, balance) =>
    monthInterest(balance, rateOn(saved, dueIn(saved, month)));

/** Whether a month's payment follows the ledger, and is not a fact that the user gave. */
export const followsFormula = (saved, month) =>
    Boolean(saved.minimum || termsIn(saved, month).source.proposed) || isInterestOnly(saved, month);
