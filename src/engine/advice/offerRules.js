import { divideHalfUp, toRate } from '../basics/interest';
import { sumOf } from '../basics/sums';

// What an offer costs, what it does to a plan, and how it is weighed against staying.

const WHOLE = BigInt(toRate(100));

/** The new debt's `balance` for what is `moved`, its `fee`, and the part of that paid in cash. */
export const offerBalance = (moved, { percent = 0, amount = 0, paid = 'added' } = {}) => {
    const rate = BigInt(toRate(percent));
    const fee =
        paid === 'deducted'
            ? amount + divideHalfUp(BigInt(moved + amount) * rate, WHOLE - rate)
            : amount + divideHalfUp(BigInt(moved) * rate, WHOLE);
    const cashFee = paid === 'cash' ? fee : 0;
    return { balance: moved + fee - cashFee, fee, cashFee };
};

/** What the loans that end leave each month. A card's new charges still have to be paid. */
export const paymentsEnding = (loans) =>
    sumOf(loans, ({ payment, spending = 0 }) => Math.max(0, payment - spending));

/**
 * The extra or total after an offer whose payment is `freed` less than those that end. It keeps the
 * month's money the same, unless the borrower `paysLess`.
 */
export const heldAfter = (holds, amount, freed, paysLess) => {
    if (holds === 'total') return paysLess ? Math.max(0, amount - freed) : amount;
    return paysLess ? amount : Math.max(0, amount + freed);
};

/** The new debt takes the place of the first that it replaces, ahead of what is left of that one. */
export const orderAfter = (order, movedIds, newId) => {
    const place = order.findIndex((id) => movedIds.includes(id));
    return place < 0 ? order : [...order.slice(0, place), newId, ...order.slice(place)];
};

const interestIn = ({ trails }, month) => {
    let interest = 0;
    for (const trail of trails.values()) interest += trail.interest[month] ?? 0;
    return interest;
};

const breakEvenOf = (stay, take, upfront) => {
    if (take.months === null) return null;
    let behind = upfront;
    let from = 1;
    for (let month = 1; month <= Math.max(stay.monthsRun, take.monthsRun); month++) {
        behind += interestIn(take, month) - interestIn(stay, month);
        if (behind > 0) from = month + 1;
    }
    return behind > 0 ? null : from;
};

const costed = (run, upfront) => ({
    ...run,
    cost: run.months === null ? null : upfront + run.totalInterest,
});

/**
 * Runs an offer's columns on the same money, and gives each its `cost`. `stay`, `take` and any
 * `payLess` each run a plan, given its `leastOutlays`. `upfront` is what the move itself costs.
 */
export const weighOffer = (columns, { upfront, cashFee }) => {
    const take = columns.take([]);
    const least = take.outlays.map(({ planned }, month) => planned + (month === 1 ? cashFee : 0));
    const stay = columns.stay(least);
    return {
        stay: costed(stay, 0),
        take: costed(take, upfront),
        payLess: columns.payLess ? costed(columns.payLess(), upfront) : null,
        breakEvenMonth: breakEvenOf(stay, take, upfront),
    };
};
