import equal from 'fast-deep-equal';
import {
    autopayDue,
    billIn,
    byId,
    catchUpPayments,
    dayIn,
    debtOn,
    earlierBills,
    followedPlanPayments,
    isActive,
    isOnAutopay,
    isPaidOff,
    isPayment,
    leftOnBill,
    monthKey,
    monthOf,
    sumOf,
} from '../engine';
import { billsMarked, debtAmended, entriesDeleted, entriesSaved, together } from './actions';
import { planPreviewOf } from './preview';
import { selectHousehold, selectPlan } from './selectors';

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
const addsToBills = (entries, debts) =>
    sumOf(entries, 'amount') >
    sumOf(
        debts.flatMap((debt) => catchUpPayments(debt, () => '')),
        'amount',
    );

/** The later `payment` that stops some entries short of a debt's bills, and whether it `clears`. */
const limitOn = (debt, entries) => {
    const own = entries.filter(({ debtId }) => debtId === debt.id);
    if (own.some(({ payoff }) => payoff)) return [];
    const after = debtOn(debt.saved, [...debt.entries, ...own], debt);
    const isShort = earlierBills(debt).some(({ month }) => leftOnBill(billIn(after, month)) > 0);
    const payment = after.ledger.rows.findLast(
        ({ entry }) => isPayment(entry) && !own.includes(entry),
    )?.entry;
    return isShort && payment ? { debt, payment, clears: isPaidOff(after) } : [];
};

/**
 * The entries that would log some debts' earlier `bills`, with their `limits`, and those that say
 * the plan was `followed`. A way that adds nothing, or that saving would refuse, is null.
 */
export const waysToLog = (state, debts, { isEveryDebt, newId }) => {
    const ifAccepted = (entries) =>
        entries.length > 0 && !planPreviewOf(state, entriesSaved(entries)).error ? entries : null;
    const bills = debts.flatMap((debt) => paidOnTime(debt, newId));
    const followed =
        isEveryDebt && followedPlanPayments(selectHousehold(state), selectPlan(state), newId);
    return {
        bills: ifAccepted(bills),
        limits: debts.flatMap((debt) => limitOn(debt, bills)),
        followed: followed && addsToBills(followed, debts) ? ifAccepted(followed) : null,
    };
};
