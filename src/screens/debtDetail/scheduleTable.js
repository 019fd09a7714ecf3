import {
    changesToCome,
    dateOfMonth,
    isActive,
    isBalloonMonth,
    planMonthOf,
    projectDebt,
    termsToday,
    trailMonths,
    trailRow,
} from '../../engine';
import { formatDay } from '../../utils/dates';
import { CHANGE_LABELS } from '../../utils/termsWording';

const COLUMNS = ['Payment', 'Interest', 'Principal', 'Balance'];

/** The table's lines: a month, or a heading where a year or new terms begin, or a balloon is due. */
const linesOf = (debt, { schedule, startMonth }) => {
    const changes = new Map(
        changesToCome(debt).map((change) => [
            planMonthOf(debt.saved, change, startMonth),
            CHANGE_LABELS[change.kind],
        ]),
    );
    const lines = [];
    for (let month = 1; month <= trailMonths(schedule); month++) {
        if (month % 12 === 1) lines.push(`Year ${(month + 11) / 12}`);
        if (changes.has(month)) lines.push(changes.get(month));
        if (isBalloonMonth(debt.saved, startMonth + month - 1)) lines.push('Balloon');
        lines.push(month);
    }
    return lines;
};

/** The amortization schedule, for a TableList. */
export const scheduleTable = (debt, { extra, lumpSum }, money) => {
    if (!isActive(debt)) return { columns: COLUMNS, rowCount: 0 };
    const projection = projectDebt(debt, extra, lumpSum);
    const lines = linesOf(debt, projection);
    return {
        columns: COLUMNS,
        rowCount: lines.length,
        rowAt: (index) => {
            const month = lines[index];
            if (typeof month === 'string') return { title: month };
            const { payment, interest, principal, balance } = trailRow(projection.schedule, month);
            const day = formatDay(dateOfMonth(debt, projection, month));
            const charges = projection.schedule.charges[month];
            return {
                title: `Month ${month}`,
                note: charges ? `${day} · ${money(charges)} charged` : day,
                figures: [
                    money.due(payment),
                    ...money.dueParts([interest, principal]),
                    money(balance),
                ],
            };
        },
    };
};

export const scheduleCaption = (debt, { extra, lumpSum }, money) => {
    const more = [
        extra > 0 && `${money(extra)} extra each month`,
        lumpSum > 0 && `a lump sum of ${money(lumpSum)} in month 1`,
    ].filter(Boolean);
    return [
        more.length > 0 ? `With ${more.join(' and ')}.` : 'If you pay only its bills.',
        termsToday(debt).spending > 0 && 'Each balance includes that month’s new charges.',
        debt.saved.escrow > 0 && 'Escrow and fees come on top.',
    ]
        .filter(Boolean)
        .join(' ');
};
