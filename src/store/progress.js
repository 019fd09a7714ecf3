import {
    courseOf,
    creditUseOf,
    firstPlanDay,
    historyOf,
    repaidPartsOf,
    standingOf,
} from '../engine';
import { planChanged } from './actions';
import { derive, selectData, selectHousehold, selectProjection } from './selectors';
import { startingPlanBy } from './upkeep';

/** Upkeep adds the figures, from what is really stored. */
export const startedAfresh = (today) => planChanged({ startingPlan: { on: today } });

const selectHistory = derive([selectHousehold], historyOf);

/** The Ladder's "repaid in all", and what makes it up. */
export const selectRepaid = derive([selectHistory], repaidPartsOf);

const progressOf = (data, household, projection, history) => {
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
        history,
        course: courseOf(household, projection),
        credit: creditUseOf(household, projection),
    };
};

/** All that Progress shows; null until a payment is logged. */
export const selectProgress = derive(
    [selectData, selectHousehold, selectProjection, selectHistory],
    progressOf,
);
