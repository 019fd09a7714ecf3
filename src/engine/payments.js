import { earlierBills, leftOnBill, nextBill } from './bills';
import { laterOf, monthKey, monthOf } from './calendar';
import { asPlanned, debtOn } from './debt';
import { inLedgerOrder, isPayment, replayLedger, withEntry } from './ledger';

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
    const principal = payoffAmount(debt, { ...payment, statedInterest: 0 });
    return principal !== null && payment.amount >= principal ? payment.amount - principal : null;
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

/** The entries that log each open bill from an earlier month as paid on its due date. */
export const catchUpPayments = (before, newId) => {
    const entries = [];
    let debt = before;
    for (const { month } of earlierBills(before)) {
        const bill = nextBill(debt, month);
        if (!bill || bill.month >= monthOf(debt.today)) break;
        const payment = { id: newId(), date: laterOf(bill.due, debt.saved.startDate) };
        payment.bill = monthKey(bill.month);
        payment.amount = Math.min(askedByBill(debt, bill), payoffAmount(debt, payment));
        if (payment.amount === 0) break;
        const tried = tryPayment(debt, payment);
        entries.push(tried.entry);
        debt = debtOn(debt.saved, [...debt.entries, tried.entry], debt);
    }
    return entries;
};
