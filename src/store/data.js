import { combineReducers, createSlice, original } from '@reduxjs/toolkit';
import { withEntry } from '../engine';
import {
    debtDeleted,
    debtSaved,
    entryDeleted,
    extraAimed,
    paymentSaved,
    planChanged,
    rolloverSet,
    settingsChanged,
} from './changes';
import { firstSettings } from './firstSettings';

// One slice for each stored collection. Balances and splits are not here: the ledger gives them.

const collection = (name, initialState, extraReducers) =>
    createSlice({ name, initialState, reducers: {}, extraReducers }).reducer;

/** Keeps the same list when nothing goes, so that it is not written again. */
const without = (draft, matches) => {
    const items = original(draft);
    return items.some(matches) ? items.filter((item) => !matches(item)) : items;
};

const debts = collection('debts', [], (on) =>
    on
        .addCase(debtSaved, (draft, { payload }) => withEntry(original(draft), payload.debt))
        .addCase(debtDeleted, (draft, { payload }) => without(draft, ({ id }) => id === payload)),
);

const payments = collection('payments', [], (on) =>
    on
        .addCase(debtSaved, (draft, { payload: { entry } }) =>
            entry ? withEntry(original(draft), entry) : draft,
        )
        .addCase(paymentSaved, (draft, { payload }) => withEntry(original(draft), payload))
        .addCase(entryDeleted, (draft, { payload }) => without(draft, ({ id }) => id === payload))
        .addCase(debtDeleted, (draft, { payload }) =>
            without(draft, ({ debtId }) => debtId === payload),
        ),
);

const firstPlan = {
    extraMonthly: 0,
    strategy: 'avalanche',
    targetId: null,
    stoppedRolloverIds: [],
};

const plan = collection('plan', firstPlan, (on) =>
    on
        .addCase(planChanged, (draft, { payload }) => Object.assign(draft, payload))
        .addCase(extraAimed, (draft, { payload }) => {
            draft.extraMonthly = payload.extraMonthly;
            draft.targetId = payload.debtId;
            if (draft.strategy === 'minimum') draft.strategy = 'avalanche';
        })
        .addCase(rolloverSet, (draft, { payload: { debtId, rollsOver } }) => {
            const others = draft.stoppedRolloverIds.filter((id) => id !== debtId);
            draft.stoppedRolloverIds = rollsOver ? others : [...others, debtId];
        }),
);

const settings = collection('settings', firstSettings, (on) =>
    on.addCase(settingsChanged, (draft, { payload }) => Object.assign(draft, payload)),
);

// Badges are a consequence of payments: see applyChange.
const badges = collection('badges', []);

export const dataReducer = combineReducers({ debts, payments, plan, settings, badges });

export const emptyData = () => dataReducer(undefined, { type: 'empty' });
