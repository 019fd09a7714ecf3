import { space } from '../../constants/theme';
import { sumOf } from '../../engine';
import { emsOf, LEAST_SIZE } from '../display/Figure';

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
 * those would be too small to read, 'stacked' with a label each. `cells` are their widths. One
 * known `height` lets a list jump to any row.
 */
export const tableShape = (table, { room, fontScale, cramped }) => {
    const needs = needsOf(table);
    const needed = sumOf(needs, Number);
    const shape = (mode, cells, height) => ({ mode, cells, fontScale, height: height * fontScale });
    const sharing = (width) => needs.map((need) => need + (width - needed) / needs.length);
    if (cramped || needed > room) {
        return shape(
            'stacked',
            needs.map(() => room * 0.6),
            52 + 20 * needs.length,
        );
    }
    if (needed + LEAST_TITLE > room) return shape('below', sharing(room), 54);
    const roomy = Math.max(needed, ROOMY_CELL * needs.length);
    return shape('beside', sharing(Math.min(room - LEAST_TITLE, roomy)), 50);
};
