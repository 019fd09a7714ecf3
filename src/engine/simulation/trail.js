/**
 * A loan's months. Index k of each list is month k, and `balances[0]` is today's balance.
 *
 * @typedef {object} Trail
 * @property {string} id
 * @property {number[]} interest
 * @property {number[]} own Its own payments.
 * @property {number[]} spare What it got beyond those. Other months are holes.
 * @property {number[]} charges A card's new charges. Other months are holes.
 * @property {number[]} balances
 */

export const trailOf = ({ id, interest, own, spare, charges, balances }) => ({
    id,
    interest,
    own,
    spare,
    charges,
    balances,
});

export const trailMonths = (trail) => trail.balances.length - 1;

export const longestTrail = (trails) => Math.max(0, ...trails.map(trailMonths));

/** What a trail receives in a month, as its `own` payment and the plan's `spare` money. */
export const receivedIn = (trail, month) => {
    const [own = 0, spare = 0] = [trail.own[month], trail.spare[month]];
    return { total: own + spare, own, spare };
};

/** What a trail receives in a month; 0 once it has ended. */
export const paidIn = (trail, month) => (trail.own[month] ?? 0) + (trail.spare[month] ?? 0);

export const trailRow = (trail, month) => ({
    payment: paidIn(trail, month),
    interest: trail.interest[month],
    principal: paidIn(trail, month) - trail.interest[month],
    balance: trail.balances[month],
});

/** What the trails receive and still owe, all told, in a month. */
export const monthTotals = (trails, month) => {
    let paid = 0;
    let balance = 0;
    for (const trail of trails) {
        paid += paidIn(trail, month);
        balance += trail.balances[month] ?? 0;
    }
    return { paid, balance };
};
