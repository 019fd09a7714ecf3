import { UNIT } from '../basics/limits';
import { changesToCome, termsToday } from '../ledger/debt';
import { projectPlan } from '../plan/projection';
import { orderingStrategy, targetOrder } from '../simulation/targetOrder';

/**
 * A plan's `strategy` and `order` with its open debts as `ids` has them. The order lists every debt,
 * so that no new balance or rate reshuffles it. Paid-off and left-out ones keep their places.
 */
const arranged = ({ leftOut }, plan, ids) => {
    const order = [...ids];
    plan.order.forEach((id, place) => {
        if (!order.includes(id)) order.splice(place, 0, id);
    });
    const everyDebt = new Set([...order, ...leftOut.map(({ id }) => id)]);
    return { strategy: orderingStrategy(plan), order: [...everyDebt] };
};

/** A plan's `strategy` and `order` once a debt is moved to a place. */
export const movedTo = (household, plan, id, place) => {
    const ids = targetOrder(household.loans, plan).filter((other) => other !== id);
    ids.splice(place, 0, id);
    return arranged(household, plan, ids);
};

const rateRise = (debt) =>
    changesToCome(debt).find(({ aprPercent }) => aprPercent > termsToday(debt).aprPercent);

/** The first debt that an order brings forward, by choice one whose rate is going to rise. */
const broughtForward = ({ debts, loans }, order) => {
    const debtOf = (id) => debts.find((debt) => debt.id === id);
    const pure = targetOrder(loans, { strategy: 'avalanche' });
    const moves = order.flatMap((id, place) => {
        const passed = order.slice(place).find((other) => pure.indexOf(other) < pure.indexOf(id));
        const debt = debtOf(id);
        return passed ? { debt, ahead: place > 0 && debtOf(passed), change: rateRise(debt) } : [];
    });
    return moves.find(({ change }) => change) ?? moves[0] ?? { debt: debtOf(order[0]) };
};

/**
 * A `cheapestOrder` that is worth telling, or null: it beats the plan and every column by a unit.
 * It has the `ordering` to save and its `projection`, and the `baseline` that it is measured
 * `against`: the plan followed (a strategy, or 'own'). For minimum-only that is avalanche, which
 * spends the same. It puts `debt` first, or `ahead` of another, because of any `change` to its rate.
 */
export const cheaperOrder = ({ household, plan, active, columns, hasOwnOrder }, found) => {
    if (found.order.length === 0) return null;
    const ids = targetOrder(household.loans, found);
    const ordering = arranged(household, plan, ids);
    const projection = projectPlan(household, { ...plan, ...ordering });
    const costOf = ({ totalInterest }) => totalInterest ?? Infinity;
    const least = Math.min(...[active, ...Object.values(columns)].map(costOf));
    if (!projection.date || least - projection.totalInterest < UNIT) return null;
    return {
        ordering,
        projection,
        against: hasOwnOrder ? 'own' : ordering.strategy,
        baseline: hasOwnOrder ? active : columns[ordering.strategy],
        ...broughtForward(household, ids),
    };
};
