import { instalment } from '../basics/annuity';
import {
    DAYS_PER_MONTH,
    daysInterest,
    minimumPayment,
    minimumRule,
    monthInterest,
    toRate,
} from '../basics/interest';
import { roundUpToTen } from '../basics/sums';
import { defersInterest } from '../ledger/terms';

// What the monthly step does in a month that is not a plain one.

export const NONE = [];

// A small whole number, which engines compare faster than Infinity.
const NO_EVENT = 1e6;

const INTEREST_ONLY = { percent: 0, plusInterest: true, floor: 1 };

const byMonth = (a, b) => a.month - b.month;

export const changesOf = ({ changes }) => (changes ? [...changes].sort(byMonth) : NONE);

/** Takes on the `payment` and `own` of a loan or of one of its changes. */
export const setPayment = (run, { payment, own = payment }) => {
    const { minimum, roundUp } = run.loan;
    const formula = minimum ?? (own === 'interest' ? INTEREST_ONLY : null);
    run.minimum = formula !== null && payment > 0 ? minimumRule({ ...formula, roundUp }) : null;
    run.levels = own === 'level';
    run.payment = typeof own === 'number' ? own : payment;
};

/** The next month that is not a plain one. Until then, terms cost a loan one comparison a month. */
export const nextEventAfter = (run, month) => {
    const { changes, changesMade } = run;
    const { firstMonth = 1, termMonths = 0, logged } = run.loan;
    const goesOn = run.payment === 0 || run.spending > 0 || run.waiver > 0 || run.levels;
    if (goesOn || month + 1 < firstMonth || run.deferred.length > 0) return month + 1;
    if (logged && month < logged.lastMonth) return month + 1;
    const change = changesMade < changes.length ? changes[changesMade].month : NO_EVENT;
    return termMonths > month && termMonths < change ? termMonths : change;
};

const isIdle = ({ firstMonth = 1, logged }, month) =>
    month < firstMonth || (logged !== undefined && logged.settled.includes(month));

/** Makes the changes that are due. Gives the rate of an offer that a payoff this month still meets. */
const makeChanges = (run, month) => {
    const { changes } = run;
    let offerApr;
    while (run.changesMade < changes.length && changes[run.changesMade].month <= month) {
        const change = changes[run.changesMade++];
        if (change.aprPercent !== undefined) run.rate = toRate(change.aprPercent);
        if (change.payment !== undefined) setPayment(run, change);
        if (defersInterest(change)) run.deferred = [...run.deferred, change];
        run.spending = change.spending ?? run.spending;
        offerApr = change.offerApr ?? offerApr;
    }
    return offerApr;
};

/** What an offer charges in `month` for the time before it, on a run that has reached that month. */
export const backInterest = ({ loan, balances }, { aprPercent, deferredInterest }, month) => {
    const rate = toRate(aprPercent ?? loan.aprPercent);
    let interest = deferredInterest;
    for (let earlier = 1; earlier < month; earlier++) {
        if (!isIdle(loan, earlier)) interest += monthInterest(balances[earlier - 1], rate);
    }
    return interest;
};

const level = (run, month, balance) => {
    const { balloon, roundUp } = run.loan;
    const termMonths = run.loan.termMonths - month + 1;
    run.levels = false;
    if (termMonths < 1) return;
    const aprPercent = run.rate / 10_000;
    const payment = Math.max(1, instalment({ balance, aprPercent, termMonths, balloon }));
    run.payment = roundUp ? roundUpToTen(payment) : payment;
};

/** A month's interest. Its new charges go on the trail. */
export const eventInterest = (run, month) => {
    const { loan, balance, unpaid, firstDays } = run;
    const offerApr = makeChanges(run, month);
    run.waiver = 0;
    if (month === 1 && loan.logged) run.opening = loan.logged.opening;
    if (isIdle(loan, month)) return 0;

    let deferred = 0;
    for (const change of run.deferred) deferred += backInterest(run, change, month);
    const charges = Math.round((run.spending * run.chargeDays) / DAYS_PER_MONTH);
    if (charges > 0) run.charges[month] = charges;
    // With no bill the interest is simple, and any payment covers that first.
    const paused = run.payment === 0;
    const earning = paused ? Math.min(balance, run.earning) : balance;
    run.earning = paused ? earning + deferred + charges : Infinity;
    const interestAt = (rate) => Math.max(0, unpaid + daysInterest(earning, rate * firstDays));
    const interest = interestAt(run.rate) + deferred;
    if (offerApr !== undefined) run.waiver = Math.max(0, interest - interestAt(toRate(offerApr)));
    const overLedger = month === 1 ? balance + charges + interest - loan.logged?.payoff : 0;
    if (overLedger > run.waiver) run.waiver = Math.min(interest, overLedger);
    if (run.levels) level(run, month, run.opening + deferred);

    run.unpaid = 0;
    run.firstDays = run.chargeDays = DAYS_PER_MONTH;
    run.deferred = NONE;
    return interest;
};

/** A month's own payment, given all that is `owed` in it. */
export const eventPayment = (run, month, owed) => {
    const { loan, payment, minimum, balance } = run;
    run.lastEvent = month;
    run.nextEvent = nextEventAfter(run, month);
    const idle = isIdle(loan, month);
    const usual = minimum
        ? minimumPayment(minimum, balance, monthInterest(balance, run.rate))
        : payment;
    const own = idle ? 0 : (loan.logged?.ownLeft[month] ?? usual);
    if (month !== loan.termMonths || loan.minimum || month < loan.firstMonth) return own;
    if (loan.balloon && !idle) return owed;
    // Lenders fold a small remainder into the term's last payment.
    const left = owed - own;
    return (loan.logged?.endsOnTerm ? left < payment : left * 20 <= payment) ? owed : own;
};
