import { longestTrail, paymentDate, trailMonths } from '../../../engine';
import { formatDay } from '../../../utils/dates';

const COLUMNS = ['Receives', 'Still owes'];

/** The trail for a TableList: under each month's heading, a row for every debt still open. */
export const monthTable = (bands, money) => {
    const months = longestTrail(bands.map(({ trail }) => trail));
    // Bands are in the order they end, so those open in a month are the list's tail.
    const sections = [];
    let rowCount = 0;
    let retired = 0;
    for (let month = 1; month <= months; month++) {
        while (trailMonths(bands[retired].trail) < month) retired++;
        sections.push({ month, start: rowCount, retired });
        rowCount += 1 + bands.length - retired;
    }

    const rowAt = (index) => {
        const section = sections.findLast(({ start }) => start <= index);
        const { month } = section;
        if (index === section.start) return { title: `Month ${month}` };
        const { debt, trail } = bands[section.retired + index - section.start - 1];
        const [paid, balance] = [trail.paid[month], trail.balances[month]];
        const boosted = paid > debt.payment ? 'highlight' : undefined;
        return {
            title: debt.name,
            note: formatDay(paymentDate(debt.firstDue, month)),
            tone: balance === 0 ? 'gain' : boosted,
            figures: [money(paid), balance === 0 ? 'Paid off' : money(balance)],
        };
    };
    return { columns: COLUMNS, rowCount, rowAt, rowOf: (month) => sections[month - 1].start };
};
