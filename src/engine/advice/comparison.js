import { monthOf } from '../basics/calendar';
import { goingFirst, STRATEGIES } from '../simulation/targetOrder';
import { projectPlan } from '../plan/projection';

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
    Math.min(...payoffs.filter(({ date }) => date !== null).map(({ date }) => monthOf(date)));
