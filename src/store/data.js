import { combineReducers, createSlice, original } from '@reduxjs/toolkit';
import { aimedAt, withEntry } from '../engine';
import {
    billsMarked,
    debtDeleted,
    debtSaved,
    entriesDeleted,
    entriesSaved,
    extraAimed,
    oneOffDeleted,
    oneOffSaved,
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
        .addCase(debtDeleted, (draft, { payload }) => without(draft, ({ id }) => id === payload))
        .addCase(rolloverSet, (draft, { payload }) => {
            const debt = draft.find(({ id }) => id === payload.debtId);
            if (!debt) return;
            debt.rollsOver = payload.rollsOver;
            delete debt.rolloverLapsed;
        })
        .addCase(billsMarked, (draft, { payload: { debtId, bills, missed } }) => {
            const debt = draft.find(({ id }) => id === debtId);
            if (!debt) return;
            const others = debt.missedBills.filter((bill) => !bills.includes(bill));
            debt.missedBills = missed ? [...others, ...bills].sort() : others;
        }),
);

const payments = collection('payments', [], (on) =>
    on
        .addCase(debtSaved, (draft, { payload: { entry } }) =>
            entry ? withEntry(original(draft), entry) : draft,
        )
        .addCase(entriesSaved, (draft, { payload }) => payload.reduce(withEntry, original(draft)))
        .addCase(entriesDeleted, (draft, { payload }) =>
            without(draft, ({ id }) => payload.includes(id)),
        )
        .addCase(debtDeleted, (draft, { payload }) =>
            without(draft, ({ debtId }) => debtId === payload),
        ),
);

const firstPlan = { extraMonthly: 0, strategy: 'avalanche', order: [], oneOffs: [] };

const plan = collection('plan', firstPlan, (on) =>
    on
        .addCase(planChanged, (draft, { payload }) => Object.assign(draft, payload))
        .addCase(extraAimed, (draft, { payload }) => aimedAt(original(draft), payload))
        .addCase(oneOffSaved, (draft, { payload }) => {
            draft.oneOffs = withEntry(original(draft.oneOffs), payload);
        })
        .addCase(oneOffDeleted, (draft, { payload }) => {
            draft.oneOffs = without(draft.oneOffs, ({ id }) => id === payload);
        })
        .addCase(debtDeleted, (draft, { payload }) => {
            draft.order = without(draft.order, (id) => id === payload);
        }),
);

const settings = collection('settings', firstSettings, (on) =>
    on.addCase(settingsChanged, (draft, { payload }) => Object.assign(draft, payload)),
);

// Badges are a consequence of entries: see applyChange.
const badges = collection('badges', []);

export const dataReducer = combineReducers({ debts, payments, plan, settings, badges });

export const emptyData = () => dataReducer(undefined, { type: 'empty' });
