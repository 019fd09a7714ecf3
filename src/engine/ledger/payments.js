import { billIn, earlierBills, isOutOfDate, isOpenBill, leftOnBill, nextBill } from './bills';
import { monthKey } from '../basics/calendar';
import { asPlanned, debtOn, termsToday } from './debt';
import { inLedgerOrder, isPayment, replayLedger, withEntry } from './replay';

// A payment here is `{ id, date, amount, bill }`, with any of `note` and `statedInterest`.

/** One being edited keeps the terms it was logged under. A new one takes today's escrow. */
const entryFor = ({ id: debtId, saved, entries }, payment) => {
    const { escrow, settles } = entries.find(({ id }) => id === payment.id) ?? saved;
    return {
        debtId,
        note: null,
        ...payment,
        ...(escrow && { escrow }),
        ...(settles && { settles }),
    };
};

/**
 * The `entry` that stores a payment, and the `debt` and the payment's `row` once it is stored.
 * There is no row where the ledger refuses it.
 */
export const tryPayment = (before, payment) => {
    const tried = entryFor(before, payment);
    const debt = debtOn(before.saved, withEntry(before.entries, tried), before);
    const row = debt.ledger.rows.find(({ entry }) => entry === tried);
    const { settles, ...entry } = tried;
    const settled = (row?.bills ?? []).filter((bill) => leftOnBill(bill) === 0);
    if (settled.length > 0) {
        entry.settles = Object.fromEntries(
            settled.map((bill) => [monthKey(bill.month), bill.payment]),
        );
    }
    return { entry, debt, row };
};

/** The most that a payment can be, whatever its amount; null where its date cannot stand. */
export const payoffAmount = (debt, payment) => {
    const probe = entryFor(debt, { ...payment, amount: Infinity });
    const { refused } = replayLedger(debt.saved, withEntry(debt.entries, probe));
    return refused.find(({ entry }) => entry === probe).payoff ?? null;
};

/** The interest that a lender must have charged for a payment to be its payoff; null if none could. */
export const interestToPayOff = (debt, payment) => {
    const surplusWith = (statedInterest) =>
        payment.amount - (payoffAmount(debt, { ...payment, statedInterest }) ?? Infinity);
    const first = surplusWith(0);
    // More interest can reach another overdue bill, whose escrow is then part of the payoff.
    const interest = first >= 0 ? first + surplusWith(first) : -1;
    return interest >= 0 && surplusWith(interest) === 0 ? interest : null;
};

/** The balance entry, if any, that already includes a payment with this id and date. */
export const balanceIncluding = ({ saved, entries }, { id, date }) => {
    const ordered = inLedgerOrder(withEntry(entries, { id, date, amount: 0 }));
    const later = ordered.slice(ordered.findIndex((entry) => entry.id === id));
    const loggedSo = entries.some((entry) => entry.id === id && entry.date === date);
    const sameDay = !loggedSo && date !== saved.enteredOn;
    return (
        later.find((entry) => !isPayment(entry)) ??
        entries.find((entry) => entry.opening && entry.date === date && sameDay)
    );
};

/** What a bill still asks for, with the payment rounded up where that is on. */
export const askedByBill = (debt, bill) =>
    leftOnBill({ ...bill, payment: asPlanned(debt, bill.payment) });

/** The contractual payment. It has escrow in it only where it counts toward a `bill`. */
export const usualPayment = (debt, bill) => {
    const { payment } = bill ?? nextBill(debt) ?? termsToday(debt);
    return asPlanned(debt, payment) + (bill?.escrow ?? 0);
};

const logInTurn = (before, paymentFor, items) => {
    const entries = [];
    let debt = before;
    for (const item of items) {
        const payment = paymentFor(debt, item);
        if (!(payment?.amount > 0)) continue;
        const { entry } = tryPayment(debt, payment);
        entries.push(entry);
        debt = debtOn(debt.saved, [...debt.entries, entry], debt);
    }
    return entries;
};

/** The entries that log each open bill from an earlier month as paid on its due date. */
export const catchUpPayments = (before, newId) =>
    logInTurn(
        before,
        (debt, { month }) => {
            const bill = billIn(debt, month);
            if (!isOpenBill(debt, bill)) return null;
            const payment = { id: newId(), date: bill.due, bill: monthKey(month) };
            const payoff = payoffAmount(debt, payment);
            return { ...payment, amount: Math.min(askedByBill(debt, bill), payoff) };
        },
        earlierBills(before),
    );

/** The entries that mark a row of the month's list as paid. */
export const paymentsForRow = ({ debt, bill, payment, clears }, newId) => {
    // Left on the bill, the extra would be taken for earlier bills that the user has not spoken of.
    const apart = payment.bill && bill && !clears && isOutOfDate(debt);
    const amount = apart ? Math.min(payment.amount, leftOnBill(bill)) : payment.amount;
    return logInTurn(debt, (_, part) => ({ id: newId(), ...part }), [
        { ...payment, amount },
        { ...payment, amount: payment.amount - amount, bill: null },
    ]);
};
