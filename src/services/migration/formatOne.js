import {
    addDays,
    daysBetween,
    inLedgerOrder,
    isDay,
    isPayment,
    laterOf,
    monthDueFrom,
} from '../../engine';
import { daysInterest, toRate } from '../../engine/basics/interest';
import { SHAPES } from '../format';
import { absent, cents, either, flag, listOf, orNull, shape, text } from '../shapes';

const some = (fields, names) => Object.fromEntries(names.map((name) => [name, fields[name]]));

const entry = { id: text, debtId: text, date: isDay };

/** What commit 683cc94 stores. */
export const FORMAT_ONE = {
    debts: listOf(
        shape(
            some(SHAPES.debts.item.fields, [
                'id',
                'name',
                'type',
                'originalBalance',
                'aprPercent',
                'termMonths',
                'termStartsOn',
                'payment',
                'paymentIsManual',
                'startDate',
                'dueDay',
                'createdAt',
            ]),
        ),
    ),
    payments: listOf(
        either(
            shape({ ...entry, amount: cents, contractual: cents, note: orNull(text) }),
            shape({ ...entry, setBalance: cents, opening: flag, amount: absent }),
        ),
    ),
    plan: shape({
        ...some(SHAPES.plan.fields, ['extraMonthly', 'strategy']),
        targetId: orNull(text),
        stoppedRolloverIds: listOf(text),
    }),
    settings: SHAPES.settings,
    badges: SHAPES.badges,
};

/** The rows that format 1 showed. It forgave the interest that a payment did not cover. */
export const formatOneRows = ({ originalBalance, aprPercent, startDate }, entries) => {
    const earliest = laterOf(startDate, entries.find(({ opening }) => opening)?.date ?? startDate);
    const rows = [];
    let balance = originalBalance;
    let since = startDate;
    for (const entry of inLedgerOrder(entries).filter(({ date }) => date >= earliest)) {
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
