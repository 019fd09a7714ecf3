import {
    DAYS_PER_MONTH,
    daysInterest,
    minimumPayment,
    minimumRule,
    monthInterest,
    PER_MONTH,
    toRate,
} from '../basics/interest';
import { RUNAWAY_BALANCE } from '../basics/limits';
import { defersInterest } from '../ledger/terms';

/**
 * A debt as the simulations take it. Amounts are cents, and months count from 1.
 *
 * @typedef {object} Loan
 * @property {string} id
 * @property {number} balance
 * @property {number} aprPercent Nominal.
 * @property {number} payment
 * @property {number} [termMonths] The month in which its term ends.
 * @property {number} [firstMonth] The month of its first bill.
 * @property {{ month, aprPercent?, payment?, deferredInterest? }[]} [changes]
 * @property {{ percent, plusInterest, floor, roundUp? }} [minimum]
 * @property {boolean} [rollsOver]
 * @property {Logged} [logged]
 *
 * What the ledger already says of a loan's first months.
 *
 * @typedef {object} Logged
 * @property {number} opening The balance before month 1's payments, which decides its place.
 * @property {number} unpaidInterest
 * @property {number} firstDays The days that its first interest covers.
 * @property {number[]} settled Months with no further interest or payment of its own.
 * @property {Object<number, number>} ownLeft What a month's bill still asks for.
 * @property {number} lastMonth The last month that any of this concerns.
 * @property {boolean} endsOnTerm Whether its last payment takes any remainder under one payment.
 */

const NONE = [];
// A small whole number, which engines compare faster than Infinity.
const NO_EVENT = 1e6;

const HALF_CENT = PER_MONTH / 2;
const { MAX_SAFE_INTEGER } = Number;
const byMonth = (a, b) => a.month - b.month;

export const changesOf = ({ changes }) => (changes ? [...changes].sort(byMonth) : NONE);

/** A loan while it is simulated. It is also its trail: index k of each list is month k. */
export const startRun = (loan) => {
    const { id, balance, payment, logged, minimum } = loan;
    const run = {
        id,
        loan,
        rate: toRate(loan.aprPercent),
        payment,
        minimum: minimum && payment > 0 ? minimumRule(minimum) : null,
        rollsOver: loan.rollsOver !== false,
        opening: balance,
        balance,
        totalInterest: 0,
        changes: changesOf(loan),
        changesMade: 0,
        unpaid: logged ? logged.unpaidInterest : 0,
        firstDays: logged ? logged.firstDays : DAYS_PER_MONTH,
        deferred: NONE,
        nextEvent: 0,
        interest: [0],
        balances: [balance],
        extra: [],
    };
    run.nextEvent = nextEventAfter(run, 0);
    return run;
};

/** The next month that is not a plain one. Until then, terms cost a loan one comparison a month. */
const nextEventAfter = ({ loan, changes, changesMade, deferred }, month) => {
    const { firstMonth = 1, termMonths = 0, logged } = loan;
    if (month + 1 < firstMonth || deferred.length > 0) return month + 1;
    if (logged && month < logged.lastMonth) return month + 1;
    const change = changesMade < changes.length ? changes[changesMade].month : NO_EVENT;
    return termMonths > month && termMonths < change ? termMonths : change;
};

const isIdle = ({ firstMonth = 1, logged }, month) =>
    month < firstMonth || (logged !== undefined && logged.settled.includes(month));

const makeChanges = (run, month) => {
    const { changes, loan } = run;
    while (run.changesMade < changes.length && changes[run.changesMade].month <= month) {
        const change = changes[run.changesMade++];
        run.rate = toRate(change.aprPercent ?? run.rate / 10_000);
        run.payment = change.payment ?? run.payment;
        run.minimum = loan.minimum && run.payment > 0 ? minimumRule(loan.minimum) : null;
        if (defersInterest(change)) run.deferred = [...run.deferred, change];
    }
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

const eventInterest = (run, month) => {
    const { loan, balance } = run;
    makeChanges(run, month);
    if (month === 1 && loan.logged) run.opening = loan.logged.opening;
    if (isIdle(loan, month)) return 0;
    let interest = Math.max(0, run.unpaid + daysInterest(balance, run.rate * run.firstDays));
    for (const change of run.deferred) interest += backInterest(run, change, month);
    run.unpaid = 0;
    run.firstDays = DAYS_PER_MONTH;
    run.deferred = NONE;
    return interest;
};

const eventPayment = (run, month, usual, owed) => {
    const { loan, payment } = run;
    run.nextEvent = nextEventAfter(run, month);
    const own = isIdle(loan, month) ? 0 : (loan.logged?.ownLeft[month] ?? usual);
    if (month !== loan.termMonths || loan.minimum || month < loan.firstMonth) return own;
    // Lenders fold a small remainder into the term's last payment.
    const left = owed - own;
    return (loan.logged?.endsOnTerm ? left < payment : left * 20 <= payment) ? owed : own;
};

/**
 * The monthly step: charges interest, takes the loan's own payment and returns that payment. It
 * repeats `through` a later month, unless the loan clears or runs away first.
 */
export const payMonth = (run, month, through = month) => {
    for (let { balance } = run; ; month++) {
        run.opening = balance;
        // A plain month makes no call, which is slow on phones. Its quotient fits the 31 bits of `| 0`.
        const dividend = balance * run.rate + HALF_CENT;
        const eventful = month >= run.nextEvent || dividend > MAX_SAFE_INTEGER;
        const interest = eventful ? eventInterest(run, month) : (dividend / PER_MONTH) | 0;
        const owed = balance + interest;
        const { minimum } = run;
        let own = minimum === null ? run.payment : minimumPayment(minimum, balance, interest);
        if (eventful) own = eventPayment(run, month, own, owed);
        const paid = own < owed ? own : owed;
        run.totalInterest += run.interest[month] = interest;
        run.balances[month] = run.balance = balance = owed - paid;
        if (month >= through || balance === 0 || balance > RUNAWAY_BALANCE) return paid;
    }
};

/** Adds as much of `amount` to the month's payment as the loan can take, and returns that part. */
export const payMore = (run, month, amount) => {
    // A payoff ahead of the next bill takes the unpaid interest with it.
    if (amount >= run.balance && run.unpaid > 0) {
        run.interest[month] += run.unpaid;
        run.totalInterest += run.unpaid;
        run.balance += run.unpaid;
        run.unpaid = 0;
    }
    const taken = amount < run.balance ? amount : run.balance;
    run.balances[month] = run.balance -= taken;
    return (run.extra[month] = taken);
};

/** 'cleared', 'slow' (still falling when the run stopped) or 'never'. */
export const outcomeOf = ({ balance, opening }) => {
    if (balance === 0) return 'cleared';
    return balance < opening && balance <= RUNAWAY_BALANCE ? 'slow' : 'never';
};
