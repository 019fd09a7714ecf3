import {
    changesToCome,
    dateOfMonth,
    isActive,
    planMonthOf,
    projectDebt,
    trailMonths,
    trailRow,
} from '../../engine';
import { formatDay } from '../../utils/dates';
import { CHANGE_LABELS } from '../../utils/termsWording';

const COLUMNS = ['Payment', 'Interest', 'Principal', 'Balance'];

/** The table's lines: a month, or a heading where a year or new terms begin. */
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
            return {
                title: `Month ${month}`,
                note: formatDay(dateOfMonth(debt, projection, month)),
                figures: [
                    money.due(payment),
                    ...money.dueParts([interest, principal]),
                    money(balance),
                ],
            };
        },
    };
};

export const scheduleCaption = ({ saved }, { extra, lumpSum }, money) => {
    const more = [
        extra > 0 && `${money(extra)} extra each month`,
        lumpSum > 0 && `${money(lumpSum)} with the first payment`,
    ].filter(Boolean);
    const basis =
        more.length > 0
            ? `With ${more.join(' and ')}.`
            : 'On this debt’s own payment, with no extra.';
    return saved.escrow > 0 ? `${basis} Escrow and fees come on top.` : basis;
};
