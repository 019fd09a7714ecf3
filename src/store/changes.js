import { createAction } from '@reduxjs/toolkit';

// Everything that alters stored data. Dispatching one resolves to `{ error }` or `{ unlocked }`.

const change = (name) => createAction(`change/${name}`);

export const isChange = (action) => action.type.startsWith('change/');

/** `{ debt, entry }`, where `entry` is a balance entry or null. */
export const debtSaved = change('debtSaved');
export const debtDeleted = change('debtDeleted');
export const paymentSaved = change('paymentSaved');
export const entryDeleted = change('entryDeleted');
/** Any of `extraMonthly`, `strategy` and `targetId`. */
export const planChanged = change('planChanged');
/** `{ debtId, extraMonthly }` */
export const extraAimed = change('extraAimed');
/** `{ debtId, rollsOver }` */
export const rolloverSet = change('rolloverSet');
export const settingsChanged = change('settingsChanged');

export const strategyChosen = (strategy, more) =>
    planChanged({ strategy, targetId: null, ...more });
