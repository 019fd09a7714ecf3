import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { courseOf, creditUseOf, firstPlanDay, historyOf, standingOf } from '../engine';
import { planChanged } from './actions';
import { selectHousehold, selectProjection } from './selectors';
import { startingPlanBy } from './upkeep';

/** Upkeep adds the figures, from what is really stored. */
export const startedAfresh = (today) => planChanged({ startingPlan: { on: today } });

const progressOf = (data, household, projection) => {
    const firstDay = firstPlanDay(household.all);
    if (firstDay === null) return null;
    // Where a full disk has kept it from being stored, it is worked out here.
    const starting = startingPlanBy(data, household.today);
    return {
        household,
        projection,
        firstDay,
        starting,
        standing: starting && standingOf(household, data.plan, projection, starting),
        history: historyOf(household),
        course: courseOf(household, projection),
        credit: creditUseOf(household, projection),
    };
};

/** All that Progress shows; null until a payment is logged. */
export const selectProgress = createSelector(
    [({ data }) => data, selectHousehold, selectProjection],
    progressOf,
    { memoize: lruMemoize },
);
