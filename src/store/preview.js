import { lruMemoize } from '@reduxjs/toolkit';
import { householdOf, monthList, projectPlan } from '../engine';
import { applyAction } from './applyAction';
import { debtsOf } from './debts';

// Most previews change the plan alone, and so share a household.
const householdFor = lruMemoize(householdOf);

/**
 * What the screens would show once an action is stored: the `household`, `plan` and `projection`,
 * or else the `error` that would refuse it. It runs the code that saving does.
 */
export const planPreviewOf = ({ data: before, session: { today } }, action) => {
    const { data, error } = applyAction(before, action, { today, now: null });
    if (error) return { error };
    const household = householdFor(debtsOf(data, today), today);
    return { data, household, plan: data.plan, projection: projectPlan(household, data.plan) };
};

/** The same, with the month's `list`. */
export const previewOf = (state, action) => {
    const preview = planPreviewOf(state, action);
    const { error, household, plan, projection } = preview;
    return error ? preview : { ...preview, list: monthList(household, plan, projection) };
};
