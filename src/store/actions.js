import { createAction } from '@reduxjs/toolkit';

// Everything that alters stored data. Dispatching one resolves to `{ error }` or `{ unlocked }`.

const saved = (name, prepare) => createAction(`saved/${name}`, prepare);

export const isSavedAction = (action) => action.type.startsWith('saved/');

/** `{ debt, entry, before }`: any balance entry, and for an edit the saved debt it was made on. */
export const debtSaved = saved('debtSaved');
export const debtDeleted = saved('debtDeleted');
/** `{ debtId, ...fields }`, for the switches that stand outside the editor too. */
export const debtAmended = saved('debtAmended');
/**
 * Entries, new or edited. All are stored, or none. Where they were worked out from some `debts`,
 * they are refused once another tab has logged anything on one of those.
 */
export const entriesSaved = saved('entriesSaved', (entries, debts = []) => ({
    payload: entries,
    meta: debts.map(({ id, entries: { length } }) => ({ id, entryCount: length })),
}));
/** Entry ids. */
export const entriesDeleted = saved('entriesDeleted');
/** `{ debtId, bills, missed }`: closes those 'YYYY-MM' bills as missed, or opens them again. */
export const billsMarked = saved('billsMarked');
/** Any fields of the plan. */
export const planChanged = saved('planChanged');
/** `{ holds, amount, month }`: the extra or the total, from the plan's first calendar month on. */
export const amountSet = saved('amountSet');
/** A debt's id. */
export const debtPutFirst = saved('debtPutFirst');
/** `{ id, month, holds, amount }`. It takes the place of any other in its month. */
export const budgetChangeSaved = saved('budgetChangeSaved');
export const budgetChangeDeleted = saved('budgetChangeDeleted');
/** `{ month, skipped }` */
export const skipSet = saved('skipSet');
export const oneOffSaved = saved('oneOffSaved');
export const oneOffDeleted = saved('oneOffDeleted');
export const settingsChanged = saved('settingsChanged');
/** Several of these, stored as one: all of them, or none. */
export const together = saved('together');
/** Stores whatever the calendar has brought about. See upkeep.js. */
export const upkeepDue = saved('upkeepDue');

export const partsOf = (action) =>
    together.match(action) ? action.payload.flatMap(partsOf) : [action];

export const strategyChosen = (strategy) => planChanged({ strategy, order: [] });

export const rolloverSet = ({ debtId, rollsOver }) =>
    debtAmended({ debtId, rollsOver, rolloverLapsed: false });
