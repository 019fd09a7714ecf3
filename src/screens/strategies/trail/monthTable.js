import { monthTotals } from '../../../engine';
import { monthName } from '../../../utils/dates';
import { MONTH_FIGURES, monthFigures, sentTo } from './trailMonth';

const getsNote = ({ name }, amount, money) => ({ text: `${name} gets ${money.due(amount)}` });

/** A month with no event names the debt that gets more than its bill. */
const targetNotes = (trail, month, money) => {
    const isTarget = (band) =>
        month === 1
            ? sentTo(trail, band, 1) > trail.listed.get(band.debt.id).own
            : band.trail.spare[month] > 0;
    const target = trail.shown.length > 1 && trail.shown.find(isTarget);
    return target ? [getsNote(target, sentTo(trail, target, month), money)] : [];
};

const longestTargetNote = ({ shown, trails, onMinimum }, money) => {
    if (shown.length === 1 || onMinimum) return '';
    const wordiest = shown.reduce((a, b) => (b.name.length > a.name.length ? b : a));
    return getsNote(wordiest, monthTotals(trails, 0).balance, money).text;
};

/** The trail for a TableList: one calendar month a row, under a heading for each year. */
export const monthTable = (trail, money) => {
    const { startMonth, months } = trail;
    // Rows are counted as if the first year were whole: its heading, then twelve months.
    const skipped = startMonth % 12;
    const rowOf = (month) => month + Math.floor((skipped + month - 1) / 12);
    const notesByRow = new Map();
    for (const { month, words, tone } of trail.events) {
        const row = rowOf(month);
        notesByRow.set(row, [...(notesByRow.get(row) ?? []), { text: words(money), tone }]);
    }
    const rowAt = (index) => {
        const years = Math.floor((index + skipped) / 13);
        if (index === 0 || (index + skipped) % 13 === 0) {
            return { title: String(Math.floor(startMonth / 12) + years) };
        }
        const month = index - years;
        return {
            month,
            title: monthName(startMonth + month - 1),
            figures: monthFigures(trail, month, money),
            notes: notesByRow.get(index) ?? targetNotes(trail, month, money),
        };
    };
    return {
        columns: MONTH_FIGURES,
        rowCount: rowOf(months) + 1,
        rowAt,
        notesByRow,
        longestOtherNote: longestTargetNote(trail, money),
        // The first month is shown with its year.
        rowOf: (month) => (month === 1 ? 0 : rowOf(month)),
    };
};
