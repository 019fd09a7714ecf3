import { lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { compareStrategies, debtsGoingFirst } from '../../engine';

/**
 * A household under a plan: both of those, their comparison, and whether the plan has an order of
 * its own. A typed extra, once stored, gives the same object, so nothing is worked out again.
 */
export const outlookOf = lruMemoize(
    (household, plan) => ({
        household,
        plan,
        ...compareStrategies(household, plan),
        hasOwnOrder: debtsGoingFirst(household, plan).length > 0,
    }),
    { equalityCheck: shallowEqual, maxSize: 2 },
);
