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
 * @property {Logged} [logged]
 *
 * What the ledger already says of a loan's first months.
 *
 * @typedef {object} Logged
 * @property {number} opening The balance before month 1's payments, which decides its place.
 * @property {number} unpaidInterest
 * @property {number} firstDays The days that its first interest covers.
 * @property {number} [chargeDays] The days that its first new charges cover.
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
        // The part of this month's interest that a payoff avoids, by meeting an offer.
        waiver: 0,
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
 * repeats `through` a later month, unless the loan clears or runs away first.
 */
export const payMonth = (run, month, through = month) => {
    for (let { balance } = run; ; month++) {
        run.opening = balance;
        const dividend = balance * run.rate + HALF_CENT;
        let interest, own;
        if (month < run.nextEvent && dividend <= MAX_SAFE_INTEGER) {
            // A plain month makes no call, which is slow on phones. Its quotient fits `| 0`.
            interest = (dividend / PER_MONTH) | 0;
            const { minimum } = run;
            own = minimum === null ? run.payment : minimumPayment(minimum, balance, interest);
        } else {
            interest = eventInterest(run, month);
            balance += run.charges[month] ?? 0;
            own = eventPayment(run, month, balance + interest);
            if (own >= balance + interest - run.waiver) interest -= run.waiver;
        }
        balance += interest;
        if (own > balance) own = balance;
        run.totalInterest += run.interest[month] = interest;
        run.own[month] = own;
        run.balances[month] = run.balance = balance -= own;
        if (month >= through || balance === 0 || balance > RUNAWAY_BALANCE) return own;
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
export const outcomeOf = ({ balance, opening }) => {
    if (balance === 0) return 'cleared';
    return balance < opening && balance <= RUNAWAY_BALANCE ? 'slow' : 'never';
};
