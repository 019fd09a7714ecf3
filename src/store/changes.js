import { createAction } from '@reduxjs/toolkit';

// Everything that alters stored data. Dispatching one resolves to `{ error }` or `{ unlocked }`.

const change = (name) => createAction(`change/${name}`);

export const isChange = (action) => action.type.startsWith('change/');

/** `{ debt, entry, before }`: any balance entry, and for an edit the saved debt it was made on. */
export const debtSaved = change('debtSaved');
export const debtDeleted = change('debtDeleted');
/** Payments and balance entries, new or edited. All are stored, or none. */
export const entriesSaved = change('entriesSaved');
/** Entry ids. */
export const entriesDeleted = change('entriesDeleted');
/** `{ debtId, bills, missed }`: closes those 'YYYY-MM' bills as missed, or opens them again. */
export const billsMarked = change('billsMarked');
/** Any of `extraMonthly`, `strategy` and `order`. */
export const planChanged = change('planChanged');
/** `{ debtId, extraMonthly }` */
export const extraAimed = change('extraAimed');
/** `{ id, month, amount, yearly }` */
export const oneOffSaved = change('oneOffSaved');
export const oneOffDeleted = change('oneOffDeleted');
/** `{ debtId, rollsOver }` */
export const rolloverSet = change('rolloverSet');
export const settingsChanged = change('settingsChanged');

export const strategyChosen = (strategy, more) => planChanged({ strategy, order: [], ...more });
