/**
 * A loan's months. Index k of each list is month k, and `balances[0]` is today's balance.
 *
 * @typedef {object} Trail
 * @property {string} id
 * @property {number[]} interest
 * @property {number[]} balances
 * @property {number[]} extra What it got beyond its own payment. Other months are holes.
 */

export const trailOf = ({ id, interest, balances, extra }) => ({ id, interest, balances, extra });

export const trailMonths = (trail) => trail.balances.length - 1;

export const longestTrail = (trails) => Math.max(0, ...trails.map(trailMonths));

/** What a trail receives in a month; 0 once it has ended. */
export const paidIn = ({ interest, balances }, month) =>
    month < balances.length ? balances[month - 1] + interest[month] - balances[month] : 0;

export const trailRow = (trail, month) => ({
    payment: paidIn(trail, month),
    interest: trail.interest[month],
    principal: trail.balances[month - 1] - trail.balances[month],
    balance: trail.balances[month],
});

/** What the trails receive and still owe, all told, in a month. */
export const monthTotals = (trails, month) => {
    let paid = 0;
    let balance = 0;
    for (const trail of trails) {
        if (month > 0) paid += paidIn(trail, month);
        balance += trail.balances[month] ?? 0;
    }
    return { paid, balance };
};

/** What a trail receives in a month, as its `own` payment and the plan's `spare` money. */
export const receivedIn = (trail, month) => {
    const total = paidIn(trail, month);
    const spare = trail.extra[month] ?? 0;
    return { total, own: total - spare, spare };
};
