import { paymentsBy } from './calendar';
import { MAX_EXTRA, MAX_MONTHS, UNIT } from './limits';
import { simulatePlan } from './simulatePlan';
import { sumOf } from './sums';

/**
 * The extra, in whole units, that clears every debt by the end of `month` where one unit less does
 * not. It is 0 when none is needed and null when none is enough.
 */
export const extraToFinishBy = (debts, { strategy, freed = 0 }, month) => {
    const deadlines = debts.map(({ firstDue }) => paymentsBy(firstDue, month));
    if (Math.min(...deadlines) < 1) return null;
    const lastMonth = Math.min(MAX_MONTHS, Math.max(...deadlines));
    const meetsGoal = (units) => {
        const extra = units * UNIT + freed;
        const { clearedIn } = simulatePlan(debts, { strategy, extra, lastMonth });
        return debts.every(({ id }, i) => clearedIn[id] !== null && clearedIn[id] <= deadlines[i]);
    };
    if (meetsGoal(0)) return 0;

    // An even share of the balances is near the answer, which keeps the search short.
    const most = MAX_EXTRA / UNIT;
    let tooLittle = 0;
    let enough = Math.min(most, Math.ceil(sumOf(debts, 'balance') / lastMonth / UNIT));
    while (!meetsGoal(enough)) {
        if (enough === most) return null;
        tooLittle = enough;
        enough = Math.min(most, enough * 2);
    }
    while (enough - tooLittle > 1) {
        const middle = Math.floor((tooLittle + enough) / 2);
        if (meetsGoal(middle)) enough = middle;
        else tooLittle = middle;
    }
    return enough * UNIT;
};
