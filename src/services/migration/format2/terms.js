import { dayIn, daysBetween, monthKey } from '../../../engine/basics/calendar';
import { monthInterest, nominalApr, toRate } from '../../../engine/basics/interest';

// A debt's terms as format 2 read them.

const inForce = (debt, field, day) =>
    (debt.changes.findLast((change) => change.date <= day && field in change) ?? debt)[field];

export const dueIn = ({ dueDay }, month) => dayIn(month, dueDay);

export const paymentIn = (debt, month) => inForce(debt, 'payment', dueIn(debt, month));

export const rateOn = (debt, day) =>
    toRate(nominalApr(inForce(debt, 'aprPercent', day), debt.rateBasis));

export const interestIn = (debt, month, balance) =>
    monthInterest(balance, rateOn(debt, dueIn(debt, month)));

export const rateDays = (debt, from, to) => {
    const until = debt.changes.find(({ date }) => from < date && date < to)?.date ?? to;
    const sum = rateOn(debt, from) * daysBetween(from, until);
    return until === to ? sum : sum + rateDays(debt, until, to);
};

export const isPaused = ({ pauses }, month) =>
    pauses.some(({ from, until }) => from <= monthKey(month) && monthKey(month) < until);

export const isMissed = ({ missedBills }, month) => missedBills.includes(monthKey(month));

export const deferringOffers = ({ changes }) =>
    changes.filter((change) => 'deferredInterest' in change);

/** The fee of a payday loan that one typed payment repays, in place of any rate; else null. */
export const flatFeeOn = ({ type, termMonths, paymentIsManual, payment }, balance) =>
    type === 'payday' && termMonths === 1 && paymentIsManual && payment >= balance
        ? payment - balance
        : null;
