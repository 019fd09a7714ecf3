import { DAYS_PER_MONTH, minimumPayment, PER_MONTH, toRate } from '../basics/interest';
import { RUNAWAY_BALANCE } from '../basics/limits';
import { changesOf, eventInterest, eventPayment, nextEventAfter, NONE, setPayment } from './events';

/**
 * A debt as the simulations take it. Amounts are cents. In this folder a month counts from 1.
 *
 * @typedef {object} Loan
 * @property {string} id
 * @property {number} balance
 * @property {number} aprPercent Nominal.
 * @property {number} payment What a plan budgets for it.
 * @property {number | 'interest' | 'level'} [own] What its bills ask, where that is not `payment`:
 *     an amount, the month's interest, or the instalment on what is then left.
 * @property {number} [termMonths] The month in which its term ends.
 * @property {number} [firstMonth] The month of its first bill.
 * @property {number} [balloon]
 * @property {number} [spending] New charges each month.
 * @property {object[]} [changes] Each has a `month`, and any of `aprPercent`, `payment` with `own`,
 *     `spending`, `deferredInterest` and `offerApr`, at which a payoff in that month is charged.
 * @property {{ percent, plusInterest, floor }} [minimum]
 * @property {boolean} [roundUp] Whether a payment that is worked out goes up to the next ten.
 * @property {boolean} [rollsOver]
 * @property {boolean} [changesEndWithIt] Once cleared it hands on its payment of that month, as it
 *     will after a real payoff. Otherwise its later changes still move the budget.
 * @property {Logged} [logged]
 *
 * What the ledger already says of a loan's first months.
 *
 * @typedef {object} Logged
 * @property {number} opening The balance before month 1's payments, which decides its place.
 * @property {number} unpaidInterest
 * @property {number} firstDays The days that its first interest covers.
 * @property {number} [chargeDays] The days that its first new charges cover.
 * @property {number} [payoff] What clears it on month 1's due day, by the ledger's own count.
 * @property {number[]} settled Months with no further interest or payment of its own.
 * @property {Object<number, number>} ownLeft What a month's bill still asks for.
 * @property {number} lastMonth The last month that any of this concerns.
 * @property {boolean} endsOnTerm Whether its last payment takes any remainder under one payment.
 */

const HALF_CENT = PER_MONTH / 2;
const { MAX_SAFE_INTEGER } = Number;

/** A loan while it is simulated. It is also its trail: index k of each list is month k. */
export const startRun = (loan) => {
    const { id, balance, logged } = loan;
    const run = {
        id,
        loan,
        rate: toRate(loan.aprPercent),
        payment: 0,
        minimum: null,
        levels: false,
        spending: loan.spending ?? 0,
        rollsOver: loan.rollsOver !== false,
        opening: balance,
        balance,
        earning: Infinity,
        totalInterest: 0,
        changes: changesOf(loan),
        changesMade: 0,
        unpaid: logged ? logged.unpaidInterest : 0,
        firstDays: logged ? logged.firstDays : DAYS_PER_MONTH,
        chargeDays: logged?.chargeDays ?? DAYS_PER_MONTH,
        deferred: NONE,
        // The part of this month's interest that a payoff avoids, by meeting an offer or in a short month.
        waiver: 0,
        lastEvent: 0,
        nextEvent: 0,
        interest: [0],
        own: [0],
        spare: [],
        charges: [],
        balances: [balance],
    };
    setPayment(run, loan);
    run.nextEvent = nextEventAfter(run, 0);
    return run;
};

/**
 * The monthly step: charges interest, takes the loan's own payment and returns that payment. It
 * runs from `month` `through` the same or a later one, unless the loan clears or runs away first.
 */
export const payMonth = (run, month, through) => {
    // With no JIT, a local is much cheaper than a field, and no call is cheaper than any.
    const { interest: interests, own: payments, balances } = run;
    let { balance, rate, payment, minimum, nextEvent, totalInterest } = run;
    for (; ; month++) {
        const dividend = balance * rate + HALF_CENT;
        let opening = balance;
        let interest, own;
        if (month < nextEvent && dividend <= MAX_SAFE_INTEGER) {
            // The quotient fits the 31 bits of `| 0`.
            interest = (dividend / PER_MONTH) | 0;
            own = minimum === null ? payment : minimumPayment(minimum, balance, interest);
        } else {
            run.opening = run.balance = balance;
            interest = eventInterest(run, month);
            balance += run.charges[month] ?? 0;
            own = eventPayment(run, month, balance + interest);
            if (own >= balance + interest - run.waiver) interest -= run.waiver;
            ({ opening, rate, payment, minimum, nextEvent } = run);
        }
        balance += interest;
        if (own > balance) own = balance;
        totalInterest += interests[month] = interest;
        payments[month] = own;
        balances[month] = balance -= own;
        if (month === through || balance === 0 || balance > RUNAWAY_BALANCE) {
            run.opening = opening;
            run.balance = balance;
            run.totalInterest = totalInterest;
            return own;
        }
    }
};

/** What a payoff adds to the month's interest: any still unpaid, less what an offer waives. */
const interestOnPayoff = (run) => run.unpaid - run.waiver;

/** What would clear a loan in the month that it has reached, beyond its own payment. */
export const leftToClear = (run) => run.balance && run.balance + interestOnPayoff(run);

/** Adds as much of `amount` to the month's payment as the loan can take, and returns that part. */
export const payMore = (run, month, amount) => {
    if (amount >= run.balance - run.waiver) {
        const interest = interestOnPayoff(run);
        run.interest[month] += interest;
        run.totalInterest += interest;
        run.balance += interest;
        run.unpaid = run.waiver = 0;
    }
    const taken = amount < run.balance ? amount : run.balance;
    run.balances[month] = run.balance -= taken;
    return (run.spare[month] = taken);
};

/** 'cleared', 'slow' (still falling when the run stopped) or 'never'. */
export const outcomeOf = ({ balance, opening, minimum, spending }) => {
    if (balance === 0) return 'cleared';
    // A falling minimum only ever nears the balance at which it equals the new charges.
    if (minimum !== null && spending >= minimum.floor) return 'never';
    return balance < opening && balance <= RUNAWAY_BALANCE ? 'slow' : 'never';
};
