import { monthOf } from './calendar';
import { STRATEGIES, targetOrder } from './order';
import { projectPlan } from './projection';
import { sumOf } from './sums';

/** The three pure strategies, the cheapest of them, and the plan followed, with its target. */
export const compareStrategies = (debts, plan) => {
    const columns = Object.fromEntries(
        STRATEGIES.map((strategy) => [
            strategy,
            projectPlan(debts, { ...plan, strategy, targetId: null }),
        ]),
    );
    const finished = STRATEGIES.filter((strategy) => columns[strategy].months !== null);
    const least = Math.min(...finished.map((strategy) => columns[strategy].totalInterest));
    return {
        columns,
        cheapest: finished.filter((strategy) => columns[strategy].totalInterest === least),
        active: plan.targetId ? projectPlan(debts, plan) : columns[plan.strategy],
    };
};

/** The month in which a projection first retires a debt; Infinity when it retires none. */
export const firstPayoffMonth = ({ payoffs }) =>
    Math.min(...payoffs.filter(({ date }) => date !== null).map(({ date }) => monthOf(date)));

/** The first month's payments in target order, each split by where its money comes from. */
export const firstMonthPayments = (debts, plan, { active, columns }) => {
    const indexOf = new Map(debts.map((debt, i) => [debt, i]));
    let extraLeft = plan.extra;
    const payments = targetOrder(debts, plan).map((debt) => {
        const total = active.trails[indexOf.get(debt)].paid[1];
        const own = columns.minimum.trails[indexOf.get(debt)].paid[1];
        const extra = Math.min(total - own, extraLeft);
        extraLeft -= extra;
        return { debt, total, own, extra, rolledOver: total - own - extra };
    });
    return { payments, total: sumOf(payments, 'total') };
};
