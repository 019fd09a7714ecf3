import { monthTotals, paidIn } from '../../../engine';
import { monthName } from '../../../utils/dates';
import { shortName } from '../shortName';
import { monthEvents } from './monthEvents';

const COLUMNS = ['To pay', 'Still owed'];

/** The month's first event, or else the debt that its spare money goes to. */
const noteOn = (trail, month, money) => {
    const [event, ...others] = monthEvents(trail, month, money);
    const more = others.length > 0 ? ` · ${others.length} more` : '';
    if (event) return { note: event.text + more, tone: event.tone };
    const target = trail.shown.find((band) => band.trail.spare[month] > 0);
    if (!target || trail.shown.length === 1) return {};
    return { note: `${shortName(target.debt)} gets ${money.due(paidIn(target.trail, month))}` };
};

/** The trail for a TableList: one calendar month a row, under a heading for each year. */
export const monthTable = (trail, money) => {
    const { startMonth, months, trails } = trail;
    // Rows are counted as if the first year were whole: its heading, then twelve months.
    const skipped = startMonth % 12;
    const rowOf = (month) => month + Math.floor((skipped + month - 1) / 12);
    const rowAt = (index) => {
        const years = Math.floor((index + skipped) / 13);
        if (index === 0 || (index + skipped) % 13 === 0) {
            return { title: String(Math.floor(startMonth / 12) + years) };
        }
        const month = index - years;
        const { paid, balance } = monthTotals(trails, month);
        return {
            month,
            title: monthName(startMonth + month - 1),
            figures: [money.due(paid), money(balance)],
            ...noteOn(trail, month, money),
        };
    };
    return {
        columns: COLUMNS,
        rowCount: rowOf(months) + 1,
        rowAt,
        // A year's first month is shown with the heading that names its columns.
        rowOf: (month) => rowOf(month) - (rowAt(rowOf(month) - 1).figures ? 0 : 1),
    };
};
