import equal from 'fast-deep-equal';
import {
    autopayDue,
    byId,
    catchUpPayments,
    dayIn,
    earlierBills,
    isActive,
    isOnAutopay,
    monthKey,
    monthOf,
    sumOf,
} from '../engine';
import { billsMarked, debtAmended, entriesDeleted, together } from './actions';

export const autopayAsks = (debt) => Boolean(autopayDue(debt)?.asksFirst);

/** A debt as of the first month that catching up leaves alone. Autopay's waiting bills all count. */
const caughtUpTo = (debt) =>
    autopayAsks(debt) ? { ...debt, today: dayIn(monthOf(autopayDue(debt).from), 1) } : debt;

/** Each debt that has open bills from earlier months, as `{ debt, bills }`. */
export const debtsBehind = (debts) =>
    debts
        .filter(isActive)
        .map((debt) => ({ debt, bills: earlierBills(debt) }))
        .filter(({ bills }) => bills.length > 0);

/** The entries that pay those bills on their due days, marked as automatic where autopay had them. */
export const paidOnTime = (debt, newId) =>
    catchUpPayments(caughtUpTo(debt), newId).map((entry) =>
        isOnAutopay(debt.saved, monthOf(entry.bill)) ? { ...entry, automatic: true } : entry,
    );

export const closedAsMissed = (debt) =>
    billsMarked({
        debtId: debt.id,
        bills: earlierBills(caughtUpTo(debt)).map(({ month }) => monthKey(month)),
        missed: true,
    });

/**
 * The action that takes back a way of catching up, given the debts `before` it and all of them
 * `after`: its own entries, what autopay then went on to log, and the fields that it changed.
 */
export const catchUpUndone = (before, after, isOwn) => {
    const now = byId(after);
    const undoOne = ({ id, saved, entries }) => {
        const known = byId(entries);
        const added = now.get(id).entries.filter((entry) => !known.has(entry.id));
        const fields = Object.entries(saved).filter(
            ([name, value]) => !equal(value, now.get(id).saved[name]),
        );
        return [
            entriesDeleted(
                added.filter((each) => each.automatic || isOwn(each)).map((each) => each.id),
            ),
            debtAmended({ debtId: id, ...Object.fromEntries(fields) }),
        ];
    };
    return together(before.filter(({ id }) => now.has(id)).flatMap(undoOne));
};

/** Whether some entries come to more than the debts' bills from earlier months. */
export const addsToBills = (entries, debts) =>
    sumOf(entries, 'amount') >
    sumOf(
        debts.flatMap((debt) => catchUpPayments(debt, () => '')),
        'amount',
    );
