import {
    dayOfMonth,
    laterOf,
    monthDueAfter,
    monthDueFrom,
    monthOf,
} from '../../../engine/basics/calendar';
import { daysInterest } from '../../../engine/basics/interest';
import { inDateOrder, isPayment, openingOf } from '../entries';
import { billIn, deferredBy, isOpen } from './bills';
import {
    deferringOffers,
    dueIn,
    flatFeeOn,
    interestIn,
    isMissed,
    isPaused,
    rateDays,
} from './terms';

// Format 2's replay. It stored neither a payment's split nor all of the bills that it reached.

const chargeUpTo = (ledger, day) => {
    const { debt, bills, idle, offers } = ledger;
    for (; debt.byMonth && dueIn(debt, ledger.chargedTo) <= day; ledger.chargedTo++) {
        const month = ledger.chargedTo;
        if (!bills.has(month) && (isPaused(debt, month) || isMissed(debt, month))) {
            ledger.unpaid += interestIn(debt, month, ledger.balance);
            idle.add(month);
            const endsPause = isPaused(debt, month) && !isPaused(debt, month + 1);
            if (endsPause && !ledger.hasFlatFee) ledger.heldBack = ledger.unpaid;
        }
    }
    while (offers[0]?.date <= day) {
        const deferred = deferredBy(ledger, offers.shift());
        if (ledger.balance === 0) continue;
        ledger.unpaid += deferred;
        ledger.heldBack += deferred;
    }
};

const restate = (ledger, { setBalance, date, opening }) => {
    const fee = opening ? flatFeeOn(ledger.debt, setBalance) : null;
    Object.assign(ledger, {
        balance: setBalance,
        unpaid: fee ?? 0,
        heldBack: 0,
        hasFlatFee: fee !== null,
        since: date,
        balanceDate: date,
        openFrom: Math.max(ledger.openFrom, monthDueAfter(date, ledger.debt.dueDay)),
    });
};

/** A payment went to its own bill, and then to each overdue one. Null where it is over the payoff. */
const split = (ledger, { date, amount, bill, statedInterest, escrow = 0 }) => {
    const { debt, balance } = ledger;
    const isComputed = statedInterest === undefined && !ledger.hasFlatFee;
    let interest = statedInterest ?? ledger.unpaid;
    if (isComputed && !debt.byMonth)
        interest += daysInterest(balance, rateDays(debt, ledger.since, date));

    const reached = [];
    let towardBills = 0;
    let escrowPart = 0;
    const left = () => amount - towardBills - escrowPart;
    const pay = (before) => {
        const isCharged = ledger.bills.has(before.month) || ledger.idle.has(before.month);
        if (isComputed && debt.byMonth && !isCharged)
            interest += interestIn(debt, before.month, balance);
        const own = Math.min(
            left(),
            before.payment - before.paid,
            balance + interest - towardBills,
        );
        towardBills += own;
        const escrowed = Math.min(left(), before.escrow - before.escrowPaid);
        escrowPart += escrowed;
        if (own + escrowed === 0) return;
        reached.push({
            ...before,
            paid: before.paid + own,
            escrowPaid: before.escrowPaid + escrowed,
        });
    };

    const chosen = bill && billIn(ledger, monthOf(bill), escrow);
    if (chosen) pay(chosen);
    if (chosen || (debt.byMonth && amount >= balance)) {
        for (let month = ledger.openFrom; dueIn(debt, month) < date; month++) {
            if (left() === 0 || towardBills >= balance + interest) break;
            if (month !== chosen?.month && isOpen(ledger, month))
                pay(billIn(ledger, month, escrow));
        }
    }

    const towardDebt = amount - escrowPart;
    if (balance === 0 || towardDebt > balance + interest) return null;
    const isAllPrincipal =
        isComputed && debt.byMonth && reached.length === 0 && towardDebt < balance;
    const interestPart = isAllPrincipal ? 0 : Math.min(interest, towardDebt);
    const balanceAfter = balance - towardDebt + interestPart;
    return { reached, interest, interestPart, escrowPart, balanceBefore: balance, balanceAfter };
};

const applyPayment = (ledger, entry) => {
    const parts = split(ledger, entry);
    if (!parts) return;
    const { reached, interest, interestPart, balanceBefore, balanceAfter } = parts;
    const topsUp = reached.some(({ month }) => ledger.bills.has(month));
    for (const bill of reached) {
        // A payoff met its bills, however little it took.
        const met = balanceAfter === 0 && { payment: bill.paid, escrow: bill.escrowPaid };
        ledger.bills.set(bill.month, { ...bill, ...met });
    }
    const month = monthOf(entry.bill ?? entry.date);
    ledger.principalIn.set(
        month,
        (ledger.principalIn.get(month) ?? 0) + balanceBefore - balanceAfter,
    );
    const { balanceDate, heldBack, hasFlatFee } = ledger;
    ledger.rows.push({ entry, month, topsUp, balanceDate, heldBack, hasFlatFee, ...parts });
    const unpaid = interest - interestPart;
    Object.assign(ledger, {
        balance: balanceAfter,
        unpaid,
        heldBack: Math.min(heldBack, unpaid),
        since: entry.date,
    });
    while (!isOpen(ledger, ledger.openFrom)) ledger.openFrom++;
};

const emptyLedger = (debt, entries, firstDay) => {
    const { dueDay, billsFrom } = debt;
    const firstDue = monthDueAfter(firstDay, dueDay);
    const isPartMonth = dayOfMonth(firstDay) !== dueDay && isPaused(debt, firstDue);
    const firstMonth = isPartMonth ? firstDue + 1 : firstDue;
    const settled = entries.flatMap(({ settles = {} }) => Object.entries(settles));
    return {
        debt,
        firstMonth,
        openFrom: Math.max(firstMonth, billsFrom ? monthDueFrom(billsFrom, dueDay) : 0),
        chargedTo: firstMonth,
        settled: new Map(settled.map(([month, asked]) => [monthOf(month), asked])),
        offers: deferringOffers(debt),
        idle: new Set(),
        principalIn: new Map(),
        bills: new Map(),
        rows: [],
    };
};

/**
 * The rows that format 2 showed. A payment's has the bills that it `reached`, whether it `topsUp`
 * one that had had a payment, and the `interest` then owed, of which `heldBack` is that of a pause
 * or an offer that has ended.
 */
export const rowsShown = (debt, entries) => {
    const firstDay = openingOf(entries)?.date ?? debt.startDate;
    const ledger = emptyLedger(debt, entries, firstDay);
    restate(ledger, { setBalance: debt.originalBalance, date: debt.startDate, opening: true });
    const earliest = laterOf(firstDay, debt.startDate);
    for (const entry of inDateOrder(entries).filter(({ date }) => date >= earliest)) {
        chargeUpTo(ledger, entry.date);
        if (isPayment(entry)) {
            applyPayment(ledger, entry);
        } else {
            restate(ledger, entry);
            const month = monthDueAfter(entry.date, debt.dueDay) - 1;
            ledger.rows.push({ entry, month, balanceAfter: entry.setBalance });
        }
    }
    return ledger.rows;
};
