import { createSelector } from '@reduxjs/toolkit';
import { selectMonthList, selectSettings, selectToday } from '../../store/selectors';
import { hasCents } from '../../utils/currency';

/**
 * What the editor, or "Update balance", is working on.
 *
 * @typedef {object} EditorContext
 * @property {Debt} [debt] The one being edited.
 * @property {string} today
 * @property {string} openedOn
 * @property {boolean} roundUpTen
 * @property {boolean} wholeUnits Whether the currency has no minor unit.
 * @property {object} list The month's list, for what the plan still sends to this debt.
 * @property {{ debtId, entryId, createdAt }} fresh For whatever is new, so a retry makes no second.
 */

/** The part of an EditorContext that is the same for every debt. */
export const selectSurroundings = createSelector(
    [selectToday, selectSettings, selectMonthList],
    (today, settings, list) => ({
        today,
        roundUpTen: settings.roundUpTen,
        wholeUnits: !hasCents(settings),
        list,
    }),
);
