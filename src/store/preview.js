import { householdOf, monthList, projectPlan } from '../engine';
import { applyAction } from './applyAction';
import { debtsOf } from './debts';

/**
 * What the screens would show once an action is stored: the `household`, `plan`, `projection` and
 * the month's `list`, or else the `error` that would refuse it. It runs the code that saving does.
 */
export const previewOf = ({ data: before, session: { today } }, action) => {
    const { data, error } = applyAction(before, action, { today, now: null });
    if (error) return { error };
    const household = householdOf(debtsOf(data, today), today);
    const projection = projectPlan(household, data.plan);
    const list = monthList(household, data.plan, projection);
    return { data, household, plan: data.plan, projection, list };
};
