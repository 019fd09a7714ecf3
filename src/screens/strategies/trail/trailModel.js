import { bandColor } from '../../../constants/theme';
import {
    changesToCome,
    dwarfingDebt,
    freedBy,
    longestTrail,
    monthList,
    oneOffsByMonth,
    planMonthOf,
    sumOf,
    trailMonths,
} from '../../../engine';
import { shortName } from '../shortName';

// A view is every debt (null), all but the largest, or the id of one debt.
const ALL_BUT_LARGEST = 'all but the largest';

/** A plan's debts in the order they are retired, each with its trails, number and colour. */
const bandsOf = ({ household, plan, active, columns }) =>
    household.debts
        .map((debt, index) => ({
            debt,
            trail: active.trails.get(debt.id),
            minimumTrail: columns.minimum.trails.get(debt.id),
            payoff: active.payoffs.get(debt.id),
            clearedIn: active.clearedIn[debt.id],
            frees: freedBy(debt, plan, active),
            // By the order entered, so that a debt keeps its colour under every strategy.
            color: bandColor(index),
        }))
        .sort((a, b) => (a.clearedIn ?? Number.MAX_VALUE) - (b.clearedIn ?? Number.MAX_VALUE))
        .map((band, place) => ({ ...band, number: place + 1 }));

const viewsOf = (debts, wanted) => {
    const largest = debts.length > 2 && dwarfingDebt(debts);
    const alone = debts.find(({ id }) => id === wanted);
    return [
        { value: null, label: 'All debts', has: () => true },
        largest && {
            value: ALL_BUT_LARGEST,
            label: `Without ${shortName(largest)}`,
            has: (debt) => debt !== largest,
        },
        alone && {
            value: alone.id,
            label: `Only ${shortName(alone)}`,
            has: (debt) => debt === alone,
        },
    ].filter(Boolean);
};

/** Each change of terms that a debt lives to see, in the month whose bill it first affects. */
const chartedChanges = (bands, startMonth) =>
    bands.flatMap(({ debt, trail }) =>
        changesToCome(debt)
            .map((change) => ({ debt, change, month: planMonthOf(debt.saved, change, startMonth) }))
            .filter(({ month }) => month <= trailMonths(trail)),
    );

/** What the chart and the table show of an outlook, for the debts in the `wanted` view. */
export const chartedTrail = (outlook, wanted) => {
    const { household, plan, active } = outlook;
    const { startMonth } = household;
    const views = viewsOf(household.debts, wanted);
    const view = views.find(({ value }) => value === wanted) ?? views[0];
    const bands = bandsOf(outlook);
    const shown = bands.filter(({ debt }) => view.has(debt));
    const trails = shown.map(({ trail }) => trail);
    const onMinimum = plan.strategy === 'minimum';
    const listed = monthList(household, plan, active).rows.filter(({ debt }) => view.has(debt));
    return {
        startMonth,
        onMinimum,
        views,
        view,
        bands,
        shown,
        trails,
        months: longestTrail(trails),
        changes: chartedChanges(shown, startMonth),
        // A one-off belongs to a view in the months that its debts get spare money.
        oneOffs: oneOffsByMonth(household, plan.oneOffs).filter(({ month }) =>
            trails.some(({ spare }) => spare[month] > 0),
        ),
        alreadyPaid: sumOf(listed, 'paid'),
        hasEscrow: shown.some(({ debt }) => debt.saved.escrow > 0),
        outOfDate: household.outOfDate,
    };
};
