import { monthOf } from '../basics/calendar';
import { goingFirst, STRATEGIES } from '../simulation/targetOrder';
import { totalBalance } from '../ledger/debt';
import { lastPayoff, projectPlan, savings } from '../plan/projection';

/** The debts that a plan's order puts first, of those still open. */
export const debtsGoingFirst = ({ debts }, plan) => goingFirst(debts, plan);

/** The three pure strategies, the cheapest of them, and the plan followed, with its order. */
export const compareStrategies = (household, plan) => {
    const columns = Object.fromEntries(
        STRATEGIES.map((strategy) => [
            strategy,
            projectPlan(household, { ...plan, strategy, order: [] }),
        ]),
    );
    const finished = STRATEGIES.filter((strategy) => columns[strategy].months !== null);
    const least = Math.min(...finished.map((strategy) => columns[strategy].totalInterest));
    const ordered = debtsGoingFirst(household, plan).length > 0;
    return {
        columns,
        cheapest: finished.filter((strategy) => columns[strategy].totalInterest === least),
        active: ordered ? projectPlan(household, plan) : columns[plan.strategy],
    };
};

/** The month in which a projection first retires a debt; Infinity when it retires none. */
export const firstPayoffMonth = ({ payoffs }) =>
    Math.min(
        ...[...payoffs.values()]
            .filter(({ date }) => date !== null)
            .map(({ date }) => monthOf(date)),
    );

/** The debt that is most of the total, as a mortgage is, if there is one. */
export const dwarfingDebt = (debts) => {
    const total = totalBalance(debts);
    return debts.length > 1 ? debts.find(({ ledger }) => ledger.balance * 2 > total) : undefined;
};

/** The last payoff of every debt but one. */
export const payoffWithout = (debt, { payoffs }) =>
    lastPayoff([...payoffs].filter(([id]) => id !== debt.id).map(([, payoff]) => payoff));

/**
 * What one of a plan's one-offs does for its projection: the `saved` months and interest, or that
 * only with it the plan `finishes`.
 */
export const oneOffEffect = (household, plan, projection, { id }) => {
    const oneOffs = plan.oneOffs.filter((other) => other.id !== id);
    const without = projectPlan(household, { ...plan, oneOffs });
    return {
        saved: savings(projection, without),
        finishes: projection.date !== null && without.date === null,
    };
};
