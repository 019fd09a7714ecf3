import { changesToCome, termsToday } from '../ledger/debt';
import { UNIT } from '../basics/limits';
import { orderingStrategy, targetOrder } from '../simulation/targetOrder';
import { savings } from '../plan/projection';

/** An order of open debts, with the paid-off ones of a plan's order back in their places. */
export const keepingPaidOff = ({ paidOff }, plan, ids) => {
    const order = [...ids];
    plan.order.forEach((id, place) => {
        if (paidOff.some((loan) => loan.id === id)) order.splice(place, 0, id);
    });
    return order;
};

/**
 * A plan's `strategy` and `order` once a debt is moved to a place. Only the debts that must go
 * first are named, so the strategy still orders the rest, and a move undone leaves it pure.
 */
export const movedTo = (household, plan, id, place) => {
    const strategy = orderingStrategy(plan);
    const ids = targetOrder(household.loans, plan).filter((other) => other !== id);
    ids.splice(place, 0, id);
    const pure = targetOrder(household.loans, { strategy });
    let named = ids.length - 1;
    while (named > 0 && pure.indexOf(ids[named - 1]) < pure.indexOf(ids[named])) named--;
    return { strategy, order: keepingPaidOff(household, plan, ids.slice(0, named)) };
};

/** What the plan in use saves against the cheapest column; null unless both finish. */
export const againstCheapest = ({ active, columns, cheapest: [strategy] }) =>
    strategy ? savings(active, columns[strategy]) : null;

const rateRise = (debt) =>
    changesToCome(debt).find(({ aprPercent }) => aprPercent > termsToday(debt).aprPercent);

/** The first debt that an order brings forward, by choice one whose rate is going to rise. */
const broughtForward = ({ debts, loans }, found) => {
    const debtOf = (id) => debts.find((debt) => debt.id === id);
    const pure = targetOrder(loans, { strategy: found.strategy });
    const order = targetOrder(loans, found);
    const moves = order.flatMap((id, place) => {
        const passed = order.slice(place).find((other) => pure.indexOf(other) < pure.indexOf(id));
        const debt = debtOf(id);
        return passed ? { debt, ahead: place > 0 && debtOf(passed), change: rateRise(debt) } : [];
    });
    return moves.find(({ change }) => change) ?? moves[0] ?? { debt: debtOf(order[0]) };
};

/**
 * A `cheapestOrder` that is worth telling, or null. It `saves` at least a unit `against` the best
 * of the columns and the plan in use (a strategy, or 'own'); both are null when none of those
 * finishes. It puts `debt` first, or `ahead` of another, because of any `change` to its rate.
 */
export const cheaperOrder = (household, comparison, found) => {
    if (found.totalInterest === null) return null;
    const { active, columns, cheapest } = comparison;
    const best = columns[cheapest[0]]?.totalInterest ?? Infinity;
    const own = active.totalInterest ?? Infinity;
    const saves = Math.min(best, own) - found.totalInterest;
    if (saves < UNIT) return null;
    return {
        saves: saves < Infinity ? saves : null,
        against: own < best ? 'own' : (cheapest[0] ?? null),
        ...broughtForward(household, found),
    };
};
