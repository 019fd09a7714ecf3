import { addDays, daysBetween, laterOf, monthDueFrom } from '../../../engine/basics/calendar';
import { daysInterest, toRate } from '../../../engine/basics/interest';
import { inDateOrder, isPayment, openingOf } from '../entries';

/** The rows that format 1 showed. It forgave the interest that a payment did not cover. */
export const rowsShown = ({ originalBalance, aprPercent, startDate }, entries) => {
    const earliest = laterOf(startDate, openingOf(entries)?.date ?? startDate);
    const rows = [];
    let balance = originalBalance;
    let since = startDate;
    for (const entry of inDateOrder(entries).filter(({ date }) => date >= earliest)) {
        const row = { entry, balanceBefore: balance };
        if (isPayment(entry)) {
            const accrued = daysInterest(
                balance,
                toRate(aprPercent) * daysBetween(since, entry.date),
            );
            if (entry.amount > balance + accrued) continue;
            row.interestPart = Math.min(accrued, entry.amount);
            row.forgiven = accrued - row.interestPart;
            balance -= entry.amount - row.interestPart;
        } else {
            balance = entry.setBalance;
        }
        rows.push({ ...row, balanceAfter: balance });
        since = entry.date;
    }
    return rows;
};

/** Format 1 took a bill as met when it was due this soon after the start or a full payment. */
export const GRACE_DAYS = 14;

/** The month of the bill that format 1 showed as the next on `day`, last met on `metOn`. */
export const monthShown = ({ dueDay }, metOn, day) =>
    monthDueFrom(laterOf(day, addDays(metOn, GRACE_DAYS + 1)), dueDay);
