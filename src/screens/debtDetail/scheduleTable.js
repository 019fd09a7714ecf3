import { paymentDate, simulateDebt, trailMonths, trailRow } from '../../engine';
import { formatDay } from '../../utils/dates';

const COLUMNS = ['Payment', 'Interest', 'Principal', 'Balance'];
// A heading that names the columns again, then twelve months.
const ROWS_PER_YEAR = 13;

/** The amortization schedule, for a TableList. */
export const scheduleTable = (debt, extra, money) => {
    const { schedule } = simulateDebt(debt, extra);
    const months = trailMonths(schedule);
    return {
        columns: COLUMNS,
        rowCount: months + Math.ceil(months / 12),
        rowAt: (index) => {
            const year = Math.floor(index / ROWS_PER_YEAR);
            if (index % ROWS_PER_YEAR === 0) return { title: `Year ${year + 1}` };
            const month = index - year;
            const { payment, interest, principal, balance } = trailRow(schedule, month);
            return {
                title: `Month ${month}`,
                note: formatDay(paymentDate(debt.firstDue, month)),
                figures: [payment, interest, principal, balance].map(money),
            };
        },
    };
};
