import { monthOf } from '../basics/calendar';
import { goingFirst, STRATEGIES } from '../simulation/targetOrder';
import { totalBalance } from '../ledger/debt';
import { lastPayoff, projectPlan } from '../plan/projection';
import { FIRST_PLAN } from '../plan/savedPlan';

/** The debts that a plan's order puts first, of those still open. */
export const debtsGoingFirst = ({ debts }, plan) => goingFirst(debts, plan);

// Minimum-only takes nothing from a plan, so one projection serves them all.
const MINIMUM_ONLY = { ...FIRST_PLAN, strategy: 'minimum' };

/**
 * The three pure strategies, and the `active` plan with any order of its own. `cheapest` has those
 * with the least interest, where 'own' stands for that order. `project` may remember its results.
 */
export const compareStrategies = (
    household,
    plan,
    project = (each) => projectPlan(household, each),
) => {
    const columns = Object.fromEntries(
        STRATEGIES.map((strategy) => [
            strategy,
            project(strategy === 'minimum' ? MINIMUM_ONLY : { ...plan, strategy, order: [] }),
        ]),
    );
    const hasOwnOrder = debtsGoingFirst(household, plan).length > 0;
    const active = hasOwnOrder ? project(plan) : columns[plan.strategy];
    const finished = Object.entries(hasOwnOrder ? { ...columns, own: active } : columns).filter(
        ([, { months }]) => months !== null,
    );
    const least = Math.min(...finished.map(([, { totalInterest }]) => totalInterest));
    const cheapest = finished.filter(([, { totalInterest }]) => totalInterest === least);
    return { columns, active, hasOwnOrder, cheapest: cheapest.map(([name]) => name) };
};

/** The debt that keeps a projection from finishing: by choice one that never clears. */
export const unfinishedDebt = ({ debts }, { payoffs }) => {
    const last = lastPayoff([...payoffs.values()]);
    return debts.find(({ id }) => payoffs.get(id) === last);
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
