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

const isFull = (debt, entry) => entry.amount >= askedOf(debt, entry);

const isJustAhead = ({ dueDay }, date, month) =>
    daysBetween(date, dayIn(month, dueDay)) <= GRACE_DAYS;

/** By month, the last of the payments that made format 1 take a coming bill as met. */
const paymentsAhead = (debt, rows) =>
    new Map(
        rows
            .map(({ entry }) => [monthDueFrom(entry.date, debt.dueDay), entry])
            .filter(
                ([month, entry]) => isFull(debt, entry) && isJustAhead(debt, entry.date, month),
            ),
    );

/** The first month whose bill, if it is past and unpaid, format 1 is known to have asked for. */
const firstMonthAskedFor = (debt, rows) => {
    const full = rows.findLast(({ entry }) => isFull(debt, entry));
    const metOn = laterOf(debt.startDate, full?.entry.date ?? debt.startDate);
    // Changing the due day restarted the term at the first bill on the new one.
    return Math.max(monthShown(debt, metOn, debt.enteredOn), monthOf(debt.termStartsOn));
};

/**
 * The `bill` and `settles` of each payment, and the debt's `billsFrom`.
 *
 * Bills are paid oldest first, so only the oldest open one has to be followed. A bill that format 1
 * took as met gets its payment even so, and older ones are then closed.
 */
export const assignBills = (debt, rows, today) => {
    const { dueDay, startDate, enteredOn } = debt;
    const firstShown = monthShown(debt, startDate, enteredOn);
    const firstCredited = addDays(dayIn(firstShown, dueDay), -GRACE_DAYS);
    const ahead = paymentsAhead(debt, rows);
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
            (isJustAhead(debt, date, open.month) && amount >= Math.min(owed(), balanceBefore));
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
            const coming = monthDueFrom(date, dueDay);
            if (ahead.get(coming) === row.entry) closeBefore(coming);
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
