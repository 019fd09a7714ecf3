import { monthInterest, toRate } from './interest';
import { RUNAWAY_BALANCE } from './limits';

/** A debt while it is simulated. `paid[k]` and `balances[k]` belong to month k; 0 is today. */
export const openAccount = ({ id, balance, aprPercent, payment, termMonths = 0 }) => ({
    id,
    rate: toRate(aprPercent),
    payment,
    termMonths,
    opening: balance,
    balance,
    totalInterest: 0,
    paid: [0],
    balances: [balance],
});

/** The monthly step: charges interest, takes the debt's own payment and returns that payment. */
export const payMonth = (account, month) => {
    const { balance, payment } = account;
    const interest = monthInterest(balance, account.rate);
    const left = balance + interest - payment;
    // Lenders fold a remainder of up to 5% of a payment into the term's last one.
    const clears = left <= 0 || (month === account.termMonths && left * 20 <= payment);
    const paid = clears ? payment + left : payment;
    account.opening = balance;
    account.totalInterest += interest;
    account.balances[month] = account.balance = clears ? 0 : left;
    return (account.paid[month] = paid);
};

/** Adds as much of `amount` to the month's payment as the debt can take, and returns that part. */
export const payMore = (account, month, amount) => {
    const taken = amount < account.balance ? amount : account.balance;
    account.paid[month] += taken;
    account.balances[month] = account.balance -= taken;
    return taken;
};

/** 'cleared', 'slow' (still falling when the run stopped) or 'never'. */
export const outcomeOf = ({ balance, opening }) => {
    if (balance === 0) return 'cleared';
    return balance < opening && balance <= RUNAWAY_BALANCE ? 'slow' : 'never';
};

export const trailOf = ({ id, paid, balances }) => ({ id, paid, balances });

export const trailMonths = (trail) => trail.paid.length - 1;

export const longestTrail = (trails) => Math.max(...trails.map(trailMonths));

export const trailRow = ({ paid, balances }, month) => {
    const principal = balances[month - 1] - balances[month];
    return {
        payment: paid[month],
        interest: paid[month] - principal,
        principal,
        balance: balances[month],
    };
};

/** What the trails receive and still owe, all told, in a month. */
export const monthTotals = (trails, month) => {
    let paid = 0;
    let balance = 0;
    for (const trail of trails) {
        if (month >= trail.paid.length) continue;
        paid += trail.paid[month];
        balance += trail.balances[month];
    }
    return { paid, balance };
};
