import { selectMonthList } from './selectors';

/**
 * What one of the Ladder's controls logged on a debt.
 *
 * @typedef {object} Mark
 * @property {string[]} ids Its entries.
 * @property {number} month The list's, when it was made.
 * @property {'month' | 'next'} slot The line that it was made on.
 * @property {boolean} [byTick] Otherwise it came through the line's sheet.
 * @property {boolean} [withAll] It was part of "Mark all paid".
 */

/** A mark can be undone only while it is the last thing logged on its debt, and in its month. */
export const selectUndoableMark = (state, { entries }) => {
    const { month } = selectMonthList(state);
    const lastId = entries.at(-1)?.id;
    return state.session.marks.findLast(
        (mark) => mark.month === month && mark.ids.includes(lastId),
    );
};

/** The month's rows that "Undo all" would take back. */
export const selectMarkedWithAll = (state) =>
    selectMonthList(state).rows.filter(({ debt }) => selectUndoableMark(state, debt)?.withAll);
