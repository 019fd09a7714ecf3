import {
    addDays,
    dayIn,
    daysBetween,
    laterOf,
    monthDueAfter,
    monthDueFrom,
    monthKey,
    monthOf,
} from '../../../engine/basics/calendar';
import { isPayment } from '../entries';
import { GRACE_DAYS, monthShown } from './ledger';

/** What a bill asked when a payment was logged, or today's lower payment if it covers only that. */
const askedOf = ({ payment }, { amount, contractual = payment }) =>
    amount < contractual && amount >= payment ? payment : contractual;

/** The first month whose bill, if it is past and unpaid, format 1 is known to have asked for. */
const firstMonthAskedFor = (debt, rows) => {
    const full = rows.findLast(({ entry }) => entry.amount >= askedOf(debt, entry));
    const metOn = laterOf(debt.startDate, full?.entry.date ?? debt.startDate);
    // Changing the due day restarted the term at the first bill on the new one.
    return Math.max(monthShown(debt, metOn, debt.enteredOn), monthOf(debt.termStartsOn));
};

/**
 * The `bill` and `settles` of each payment, and the debt's `billsFrom`.
 *
 * This is `defaultBill` in one pass, since a replay for each of 5,000 payments would take minutes.
 * Bills are paid oldest first, so only the oldest open one has to be followed.
 */
export const assignBills = (debt, rows, today) => {
    const { dueDay, startDate, enteredOn } = debt;
    const firstShown = monthShown(debt, startDate, enteredOn);
    const firstCredited = addDays(dayIn(firstShown, dueDay), -GRACE_DAYS);
    const assigned = new Map();
    let open = { month: monthDueAfter(startDate, dueDay), paid: 0 };
    let billsFrom = null;

    const openFrom = (month) => {
        if (month > open.month) open = { month, paid: 0 };
    };
    const closeBefore = (month) => {
        // The 1st keeps the same bills closed if the due day is changed later.
        if (month > open.month) billsFrom = dayIn(month, 1);
        openFrom(month);
    };

    const assign = ({ entry, balanceBefore, balanceAfter }) => {
        const { date, amount } = entry;
        const owed = () => (open.asked ?? askedOf(debt, entry)) - open.paid;
        const counts =
            open.month <= monthOf(date) ||
            (daysBetween(date, dayIn(open.month, dueDay)) <= 7 &&
                amount >= Math.min(owed(), balanceBefore));
        if (!counts) return { bill: null };

        const result = { bill: monthKey(open.month) };
        let left = amount;
        do {
            const part = Math.min(left, owed());
            open.asked ??= askedOf(debt, entry);
            open.paid += part;
            left -= part;
            // A payoff meets its bill, however little it took.
            if (open.paid < open.asked && balanceAfter > 0) break;
            (result.settles ??= {})[monthKey(open.month)] = open.paid;
            openFrom(open.month + 1);
        } while (left > 0 && dayIn(open.month, dueDay) < date);
        return result;
    };

    for (const row of rows) {
        const { date } = row.entry;
        if (isPayment(row.entry)) {
            // A bill that was never shown takes only a payment made around its own due day.
            closeBefore(date < firstCredited ? monthDueAfter(date, dueDay) - 1 : firstShown);
            assigned.set(row.entry, assign(row));
        } else {
            openFrom(monthDueAfter(date, dueDay));
        }
    }
    const last = rows[rows.length - 1];
    const owedUntil = last?.balanceAfter === 0 ? last.entry.date : today;
    closeBefore(Math.min(firstMonthAskedFor(debt, rows), monthDueFrom(owedUntil, dueDay)));
    return { assigned, billsFrom };
};
