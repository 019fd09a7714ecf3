import { monthKey, monthOf } from '../basics/calendar';
import { projectPlan, savings } from '../plan/projection';
import { isPastOneOff, monthsOfOneOff, oneOffsByMonth } from '../plan/savedPlan';

/**
 * Something that a plan does on a date: a saved one-off or budget change, or a skipped month.
 *
 * @typedef {object} PlanItem
 * @property {'change' | 'skip' | 'oneOff'} kind
 * @property {string} id A skip's is its month.
 * @property {string} month
 */

/** The 'YYYY-MM' in which a one-off next falls, sent or not; null once it is past. */
export const comingMonthOf = (oneOff, household) =>
    isPastOneOff(oneOff, household) ? null : monthKey(monthsOfOneOff(oneOff, household)[0]);

/** The `{ month, on }` that marks a one-off's coming month as sent, if there is one. */
export const sendingOf = (oneOff, household) => {
    const coming = comingMonthOf(oneOff, household);
    return oneOff.sent.find(({ month }) => month === coming);
};

/** Whether a one-off from before the first bills is asked for in their month. */
export const waitsForFirstBills = (oneOff, household) => {
    const coming = comingMonthOf(oneOff, household);
    return (
        coming !== null &&
        monthOf(coming) < household.startMonth &&
        oneOffsByMonth(household, [oneOff]).some(({ month }) => month === 1)
    );
};

/**
 * A plan's items, soonest first and past one-offs last. A change that has begun is the plan's own
 * amount by now, and is not listed.
 */
export const planItems = (household, { budgetChanges, skips, oneOffs }) => {
    const first = monthKey(household.startMonth);
    const comingIn = (item) =>
        item.kind === 'oneOff' ? (comingMonthOf(item, household) ?? 'past') : item.month;
    return [
        ...budgetChanges
            .filter(({ month }) => month > first)
            .map((change) => ({ ...change, kind: 'change' })),
        ...skips
            .filter((month) => month >= first)
            .map((month) => ({ id: month, month, kind: 'skip' })),
        ...oneOffs.map((oneOff) => ({ ...oneOff, kind: 'oneOff' })),
    ].sort((a, b) => comingIn(a).localeCompare(comingIn(b)));
};

const planWithout = (plan, { id }) => ({
    ...plan,
    budgetChanges: plan.budgetChanges.filter((change) => change.id !== id),
    skips: plan.skips.filter((month) => month !== id),
    oneOffs: plan.oneOffs.filter((oneOff) => oneOff.id !== id),
});

/**
 * What one item does for a plan's projection, all else staying as it is: the `saved` months and
 * interest, which are null unless the plan finishes both with it and without it.
 */
export const itemEffect = (household, plan, projection, item) => {
    const without = projectPlan(household, planWithout(plan, item));
    return { saved: savings(projection, without), finishesWithout: without.date !== null };
};

/** The 'YYYY-MM' of the first budget change still to come, if there is one. */
export const nextChangeIn = (household, plan) =>
    planItems(household, plan).find(({ kind }) => kind === 'change')?.month;
