import { combineReducers, createSlice, original } from '@reduxjs/toolkit';
import { aimedAt, FIRST_PLAN, holding, withItem, withItems } from '../engine';
import * as actions from './actions';
import { firstSettings } from './firstSettings';

// One slice for each stored collection. Balances and splits are not here: the ledger gives them.

const collection = (name, initialState, extraReducers) =>
    createSlice({ name, initialState, reducers: {}, extraReducers }).reducer;

/** Keeps the same list when nothing goes, so that it is not written again. */
const without = (draft, matches) => {
    const items = original(draft);
    return items.some(matches) ? items.filter((item) => !matches(item)) : items;
};

const withMonths = (months, marked, isOn) => {
    const others = months.filter((month) => !marked.includes(month));
    return isOn ? [...others, ...marked].sort() : others;
};

const debts = collection('debts', [], (on) =>
    on
        .addCase(actions.debtSaved, (draft, { payload }) => withItem(original(draft), payload.debt))
        .addCase(actions.debtDeleted, (draft, { payload }) =>
            without(draft, ({ id }) => id === payload),
        )
        .addCase(actions.debtAmended, (draft, { payload: { debtId, ...fields } }) => {
            const debt = draft.find(({ id }) => id === debtId);
            if (debt) Object.assign(debt, fields);
        })
        .addCase(actions.billsMarked, (draft, { payload: { debtId, bills, missed } }) => {
            const debt = draft.find(({ id }) => id === debtId);
            if (debt) debt.missedBills = withMonths(debt.missedBills, bills, missed);
        }),
);

const payments = collection('payments', [], (on) =>
    on
        .addCase(actions.debtSaved, (draft, { payload: { entry } }) =>
            entry ? withItem(original(draft), entry) : draft,
        )
        .addCase(actions.entriesSaved, (draft, { payload }) =>
            payload.length > 0 ? withItems(original(draft), payload) : draft,
        )
        .addCase(actions.entriesDeleted, (draft, { payload }) => {
            const ids = new Set(payload);
            return without(draft, ({ id }) => ids.has(id));
        })
        .addCase(actions.debtDeleted, (draft, { payload }) =>
            without(draft, ({ debtId }) => debtId === payload),
        ),
);

const plan = collection('plan', FIRST_PLAN, (on) =>
    on
        .addCase(actions.planChanged, (draft, { payload }) => Object.assign(draft, payload))
        .addCase(actions.amountSet, (draft, { payload }) =>
            holding(original(draft), payload, payload.month),
        )
        .addCase(actions.debtPutFirst, (draft, { payload }) => aimedAt(original(draft), payload))
        .addCase(actions.budgetChangeSaved, (draft, { payload }) => {
            const others = without(draft.budgetChanges, ({ month }) => month === payload.month);
            draft.budgetChanges = withItem(others, payload);
        })
        .addCase(actions.budgetChangeDeleted, (draft, { payload }) => {
            draft.budgetChanges = without(draft.budgetChanges, ({ id }) => id === payload);
        })
        .addCase(actions.skipSet, (draft, { payload: { month, skipped } }) => {
            draft.skips = withMonths(draft.skips, [month], skipped);
        })
        .addCase(actions.oneOffSaved, (draft, { payload }) => {
            draft.oneOffs = withItem(original(draft.oneOffs), payload);
        })
        .addCase(actions.oneOffDeleted, (draft, { payload }) => {
            draft.oneOffs = without(draft.oneOffs, ({ id }) => id === payload);
        })
        .addCase(actions.debtDeleted, (draft, { payload }) => {
            draft.order = without(draft.order, (id) => id === payload);
        }),
);

const settings = collection('settings', firstSettings, (on) =>
    on.addCase(actions.settingsChanged, (draft, { payload }) => Object.assign(draft, payload)),
);

// Badges are a consequence of entries: see applyAction.
const badges = collection('badges', []);

const reducer = combineReducers({ debts, payments, plan, settings, badges });

export const dataReducer = (data, action) => actions.partsOf(action).reduce(reducer, data);

export const emptyData = () => reducer(undefined, { type: 'empty' });
