import { dwarfingDebt, freedBy, hasSpareMoney, longestTrail, receiptsIn } from '../../../engine';
import { debtMarks } from '../../../utils/debtMarks';
import { inSentence } from '../../../utils/wording';
import { eventsOf } from './trailEvents';

// A view is every debt (null), all but the largest, or the id of one debt.
const ALL_BUT_LARGEST = 'all but the largest';

/** A plan's debts in the order they are retired, each with its trails, number and colour. */
const bandsOf = ({ household, plan, active, columns }) => {
    const marks = debtMarks(household, plan);
    return household.debts
        .map((debt) => ({
            debt,
            name: inSentence(debt.saved.name),
            trail: active.trails.get(debt.id),
            minimumTrail: columns.minimum.trails.get(debt.id),
            payoff: active.payoffs.get(debt.id),
            clearedIn: active.clearedIn[debt.id],
            frees: freedBy(debt, plan, active),
            ...marks.get(debt.id),
        }))
        .sort((a, b) => (a.clearedIn ?? Number.MAX_VALUE) - (b.clearedIn ?? Number.MAX_VALUE));
};

const viewsOf = (debts, wanted) => {
    const largest = debts.length > 2 && dwarfingDebt(debts);
    const alone = debts.find(({ id }) => id === wanted);
    return [
        { value: null, label: 'All debts', has: () => true },
        largest && {
            value: ALL_BUT_LARGEST,
            label: `Without ${inSentence(largest.saved.name)}`,
            has: (debt) => debt !== largest,
        },
        alone && {
            value: alone.id,
            label: `Only ${inSentence(alone.saved.name)}`,
            has: (debt) => debt === alone,
        },
    ].filter(Boolean);
};

/** What the chart and the table show of an outlook, for the debts in the `wanted` view. */
export const chartedTrail = (outlook, wanted) => {
    const { household, plan, active } = outlook;
    const views = viewsOf(household.debts, wanted);
    const view = views.find(({ value }) => value === wanted) ?? views[0];
    const bands = bandsOf(outlook);
    const shown = bands.filter(({ debt }) => view.has(debt));
    const trails = shown.map(({ trail }) => trail);
    const months = longestTrail(trails);
    const listed = receiptsIn(household, plan, active, 1);
    return {
        startMonth: household.startMonth,
        onMinimum: !hasSpareMoney(plan),
        views,
        view,
        bands,
        shown,
        trails,
        months,
        listed,
        receiptsIn: (month) => (month === 1 ? listed : receiptsIn(household, plan, active, month)),
        events: eventsOf(outlook, { shown, months, listed }),
        leftOut: household.leftOut,
        hasEscrow: shown.some(({ debt }) => debt.saved.escrow > 0),
        outOfDate: household.outOfDate,
    };
};
