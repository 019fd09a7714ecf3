import { payMonth, payMore } from './monthlyStep';

/** The last month through which a run is sure to pay what it just paid, and stay above `floor`. */
const steadyThrough = (run, month, paid, floor) => {
    const { balance, balances } = run;
    if (balance >= balances[month - 1] || run.minimum !== null || run.lastEvent === month)
        return month;
    // Interest only slows a fall, so no balance falls by more than its payment in a month.
    return Math.min(run.nextEvent - 1, month + Math.ceil((balance - floor) / paid) - 1);
};

/**
 * Most months repeat the one before: the same payments, and the same `spare` money to the same
 * `target`. This runs those, up to `lastMonth`, with one call for each other loan, and gives the
 * month reached. `rivals(run, target)` says whether a run would pass the target by being smaller.
 */
export const repeatMonth = (open, { month, target, spare, rivals }, lastMonth) => {
    let through = Math.min(lastMonth, steadyThrough(target, month, target.payment + spare, 0));
    for (let i = 0; i < open.length && through > month; i++) {
        const run = open[i];
        if (run === target) continue;
        const floor = rivals(run, target) ? target.balance : 0;
        through = Math.min(through, steadyThrough(run, month, run.payment, floor));
    }
    if (through <= month) return month;
    for (const run of open) if (run !== target) payMonth(run, month + 1, through);
    for (let next = month + 1; next <= through; next++) {
        payMonth(target, next, next);
        payMore(target, next, spare);
    }
    return through;
};
