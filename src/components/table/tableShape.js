import { space } from '../../constants/theme';
import { sumOf } from '../../engine';
import { emsOf, LEAST_SIZE } from '../display/Figure';
import { linesOf, NOTE_LINE } from './noteLines';

const ROOMY_CELL = 104;
const LEAST_TITLE = 76;
// A heading's letters are narrower than digits.
const LETTER = 0.86;

/** The widths that the columns need, judged by the rows at a table's two ends. */
const needsOf = ({ columns, rowCount, rowAt }) => {
    const rows = [1, 2, 3, rowCount - 2, rowCount - 1]
        .filter((index) => index >= 0 && index < rowCount)
        .map((index) => rowAt(index).figures)
        .filter(Boolean);
    return columns.map((column, i) => {
        const ems = Math.max(emsOf(column) * LETTER, ...rows.map((figures) => emsOf(figures[i])));
        return Math.ceil(ems * LEAST_SIZE) + space.xs;
    });
};

/**
 * Where a table's figures go: in columns 'beside' the title or on a line 'below' it, or, where
 * those would be too small to read, 'stacked' with a label each. `cells` are their widths, and
 * `height` is that of a row with one line of notes.
 */
const layoutOf = (table, { room, cramped }) => {
    const needs = needsOf(table);
    const needed = sumOf(needs, Number);
    const sharing = (width) => needs.map((need) => need + (width - needed) / needs.length);
    if (cramped || needed > room) {
        const cells = needs.map(() => room * 0.6);
        return { mode: 'stacked', cells, height: 52 + 20 * needs.length };
    }
    if (needed + LEAST_TITLE > room) return { mode: 'below', cells: sharing(room), height: 54 };
    const roomy = Math.max(needed, ROOMY_CELL * needs.length);
    return { mode: 'beside', cells: sharing(Math.min(room - LEAST_TITLE, roomy)), height: 50 };
};

/** A table's layout, and the `topOf` each row. Knowing that without drawing lets a list jump. */
export const tableShape = (table, textRoom) => {
    const { notesByRow = [], longestOtherNote = '' } = table;
    const { room, fontScale } = textRoom;
    const { mode, cells, height } = layoutOf(table, textRoom);
    const noteRoom = mode === 'below' ? room - LEAST_TITLE : room;
    const noteLines = (text) => linesOf(text, noteRoom);
    const usualLines = noteLines(longestOtherNote);
    const usual = height + (usualLines - 1) * NOTE_LINE;
    const uneven = [...notesByRow]
        .map(([row, notes]) => ({
            row,
            more: (sumOf(notes, ({ text }) => noteLines(text)) - usualLines) * NOTE_LINE,
        }))
        .filter(({ more }) => more !== 0);
    const topOf = (index) =>
        fontScale * (index * usual + sumOf(uneven, ({ row, more }) => (row < index ? more : 0)));
    const heightOf = (index) => topOf(index + 1) - topOf(index);
    return { mode, cells, fontScale, noteLines, topOf, heightOf };
};
