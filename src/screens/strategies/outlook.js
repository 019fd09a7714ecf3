import { lruMemoize } from '@reduxjs/toolkit';
import equal from 'fast-deep-equal';
import { compareStrategies, projectPlan } from '../../engine';

// Enough for the columns of the stored plan and of the one being typed.
const PROJECTIONS = 8;

// Plans are compared by value, so a change that was shown ahead of its write is worked out once.
const outlooksOf = lruMemoize((household) => {
    const project = lruMemoize((plan) => projectPlan(household, plan), {
        equalityCheck: equal,
        maxSize: PROJECTIONS,
    });
    return lruMemoize(
        (plan) => ({ household, plan, ...compareStrategies(household, plan, project) }),
        { equalityCheck: equal, maxSize: 2 },
    );
});

/** A `household` under a `plan`: both of those, and their comparison. */
export const outlookOf = (household, plan) => outlooksOf(household)(plan);
