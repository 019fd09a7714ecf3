import { changesOf } from './events';
import { targetOrder } from './targetOrder';
import { simulatePlan } from './simulatePlan';
import { defersInterest } from '../ledger/terms';

// Simulations times loans, so that the search takes about as long for any household.
const WORK = 2400;
const FEWEST_TRIES = 40;
// With more loans than this, one is tried at places ever further from the front.
const EVERY_PLACE = 12;

const moved = (order, id, place) => {
    const others = order.filter((other) => other !== id);
    return [...others.slice(0, place), id, ...others.slice(place)];
};

const placesAmong = (count) => {
    const places = [];
    for (let place = 0; place < count; place += count > EVERY_PLACE ? place + 1 : 1) {
        places.push(place);
    }
    return places;
};

const afterOffers = (loan) => ({
    ...loan,
    aprPercent: changesOf(loan).reduce((apr, change) => change.aprPercent ?? apr, loan.aprPercent),
    changes: undefined,
});

/** Deferred interest has the most to gain from a move, then any other change of terms. */
const promiseOf = (loan) =>
    changesOf(loan).some(defersInterest) ? 2 : Math.sign(changesOf(loan).length);

/**
 * The search behind `cheapestOrder`. It yields after each simulation, so that a screen can run it
 * in slices. From each of a few likely orders, it moves one loan at a time while that saves.
 */
export function* searchOrders(loans, budget) {
    const costOf = (strategy, order) =>
        simulatePlan(loans, { ...budget, strategy, order }).totalInterest ?? Infinity;
    const costs = new Map();
    const mostTries = Math.max(FEWEST_TRIES, WORK / loans.length);
    let best = { strategy: 'avalanche', order: [], cost: costOf('avalanche', []) };
    yield;
    const snowball = costOf('snowball', []);
    if (snowball < best.cost) best = { strategy: 'snowball', order: [], cost: snowball };

    function* tryOrder(order) {
        const key = order.join('\n');
        if (!costs.has(key) && costs.size < mostTries) {
            yield;
            const cost = costOf('avalanche', order);
            costs.set(key, cost);
            if (cost < best.cost) best = { strategy: 'avalanche', order, cost };
        }
        return costs.get(key) ?? Infinity;
    }

    const movers = [...loans].sort((a, b) => promiseOf(b) - promiseOf(a));
    const places = placesAmong(loans.length);
    const starts = [
        targetOrder(loans.map(afterOffers), { strategy: 'avalanche' }),
        targetOrder(loans, { strategy: 'snowball' }),
        targetOrder(loans, { strategy: 'avalanche' }),
    ];
    for (let order of starts) {
        let cost = yield* tryOrder(order);
        let before;
        do {
            before = cost;
            for (const { id } of movers) {
                for (const place of costs.size < mostTries ? places : []) {
                    const candidate = moved(order, id, place);
                    const candidateCost = yield* tryOrder(candidate);
                    if (candidateCost < cost) [order, cost] = [candidate, candidateCost];
                }
            }
        } while (cost < before);
    }

    return {
        strategy: best.strategy,
        order: best.order,
        totalInterest: best.cost < Infinity ? best.cost : null,
    };
}

/**
 * The `strategy` and `order` with the least `totalInterest` found, never more than avalanche's or
 * snowball's. `budget` is a plan without those two.
 */
export const cheapestOrder = (loans, budget = {}) => {
    const search = searchOrders(loans, budget);
    let step = search.next();
    while (!step.done) step = search.next();
    return step.value;
};
