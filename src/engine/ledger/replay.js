import { billIn, firstUnclosedMonth, isMissed, leftOnBill } from './bills';
import { dayOfMonth, monthDueAfter, monthOf } from '../basics/calendar';
import { builtUpInterest } from './deferredInterest';
import { splitPayment } from './split';
import { defersInterest, dueIn, flatFeeOn, interestIn, isPaused } from './terms';

/**
 * An entry is a payment, or a statement of the balance on a day (`setBalance`, `opening`).
 *
 * @typedef {object} Payment
 * @property {string} date
 * @property {number} amount
 * @property {?string} bill The month it counts toward; null when it is extra.
 * @property {number} [statedInterest] The lender's, in place of the computed and unpaid interest.
 * @property {number} [escrow] The debt's escrow when it was logged.
 * @property {Object<string, number>} [settles] What each bill that it completed asked for.
 *
 * What a debt's entries add up to.
 *
 * @typedef {object} Ledger
 * @property {number} balance
 * @property {number} unpaidInterest
 * @property {object[]} rows Each entry, oldest first, with its split and `balanceAfter`.
 * @property {object[]} refused Entries that cannot stand and are left out. Each has a `cause`:
 *     'beforeStart' or 'beforeOpening' with `earliest`, or 'overPayoff' with `payoff`.
 * @property {string} balanceDate The day of the latest balance entry, or the start.
 * @property {?string} lastPaymentOn The latest payment since that balance.
 * @property {number} firstMonth The first month that earns interest.
 * @property {number} openFrom No bill before this month is open.
 * @property {Map<number, Bill>} bills Those that have had a payment.
 * @property {Map<number, { extra, principal }>} months What each month's payments held.
 * @property {number} lastMonthPaid The latest of those months.
 * @property {string} since The day from which the next payment's interest counts.
 * @property {boolean} hasFlatFee Whether its only interest is a payday loan's fee.
 * @property {Map<number, number>} settledAt What each paid bill asked when it was paid.
 * @property {Set<number>} idleCharged Missed or paused months charged so far, up to `chargedTo`.
 * @property {Change[]} offersRunning Those whose deferred interest has not fallen due.
 */

export const isPayment = (entry) => entry.amount !== undefined;

export const openingEntry = (entries) => entries.find((entry) => entry.opening);

export const inLedgerOrder = (entries) =>
    entries
        .map((entry, index) => ({ entry, index }))
        .sort((a, b) => {
            if (a.entry.date === b.entry.date) return a.index - b.index;
            return a.entry.date < b.entry.date ? -1 : 1;
        })
        .map(({ entry }) => entry);

/** A list with `entry` in place of the one with its id, or at the end when it is new. */
export const withEntry = (entries, entry) =>
    entries.some(({ id }) => id === entry.id)
        ? entries.map((other) => (other.id === entry.id ? entry : other))
        : [...entries, entry];

/** Adds the interest that falls due by a day with no payment to bring it. */
const chargeUpTo = (debt, day) => {
    const { saved, ledger } = debt;
    for (; saved.byMonth && dueIn(saved, ledger.chargedTo) <= day; ledger.chargedTo++) {
        const month = ledger.chargedTo;
        if (ledger.bills.has(month) || !(isPaused(saved, month) || isMissed(saved, month)))
            continue;
        ledger.unpaidInterest += interestIn(saved, month, ledger.balance);
        ledger.idleCharged.add(month);
    }
    while (ledger.offersRunning.length > 0 && ledger.offersRunning[0].date <= day) {
        const change = ledger.offersRunning.shift();
        if (ledger.balance > 0) ledger.unpaidInterest += builtUpInterest(debt, change, Infinity);
    }
};

const setBalance = (debt, balance, date, opening) => {
    const fee = opening ? flatFeeOn(debt.saved, balance) : null;
    Object.assign(debt.ledger, {
        balance,
        unpaidInterest: fee ?? 0,
        hasFlatFee: fee !== null,
        balanceDate: date,
        since: date,
        lastPaymentOn: null,
    });
    debt.ledger.openFrom = Math.max(debt.ledger.openFrom, firstUnclosedMonth(debt));
};

const applyPayment = (debt, entry) => {
    const { saved, ledger } = debt;
    const split = splitPayment(debt, entry);
    if (entry.amount > split.payoff) {
        ledger.refused.push({ cause: 'overPayoff', entry, payoff: split.payoff });
        return;
    }
    const balance = ledger.balance - split.principalPart;
    for (const bill of split.bills) {
        // A payoff meets its bill, however little it took.
        const met = balance === 0 && { payment: bill.paid, escrow: bill.escrowPaid };
        ledger.bills.set(bill.month, met ? { ...bill, ...met } : bill);
    }
    const month = monthOf(entry.bill ?? entry.date);
    const { extra = 0, principal = 0 } = ledger.months.get(month) ?? {};
    ledger.months.set(month, {
        extra: extra + split.extraPart,
        principal: principal + split.principalPart,
    });
    ledger.lastMonthPaid = Math.max(ledger.lastMonthPaid, month);
    ledger.rows.push({ entry, month, since: ledger.since, balanceAfter: balance, ...split });
    ledger.balance = balance;
    ledger.unpaidInterest = split.unpaidInterest;
    ledger.since = ledger.lastPaymentOn = entry.date;
    for (; ; ledger.openFrom++) {
        const bill = billIn(debt, ledger.openFrom);
        if (bill && leftOnBill(bill) > 0 && !isMissed(saved, ledger.openFrom)) break;
    }
};

const emptyLedger = (saved, entries, firstDate) => {
    const firstDue = monthDueAfter(firstDate, saved.dueDay);
    // A first payment under two months away adds no month of interest.
    const partMonth = dayOfMonth(firstDate) !== saved.dueDay && isPaused(saved, firstDue);
    const firstMonth = partMonth ? firstDue + 1 : firstDue;
    const settledAt = new Map();
    for (const { settles } of entries) {
        for (const month in settles) settledAt.set(monthOf(month), settles[month]);
    }
    return {
        rows: [],
        refused: [],
        firstMonth,
        openFrom: firstMonth,
        bills: new Map(),
        settledAt,
        months: new Map(),
        lastMonthPaid: 0,
        chargedTo: firstMonth,
        idleCharged: new Set(),
        offersRunning: saved.changes.filter(defersInterest),
    };
};

/** Replays a debt's entries from its original balance, then brings the ledger up to `today`. */
export const replayLedger = (saved, entries, today) => {
    const opening = openingEntry(entries);
    const ledger = emptyLedger(saved, entries, opening?.date ?? saved.startDate);
    const debt = { saved, ledger };
    setBalance(debt, saved.originalBalance, saved.startDate, true);

    for (const entry of inLedgerOrder(entries)) {
        const { date } = entry;
        if (opening && date < opening.date) {
            ledger.refused.push({ cause: 'beforeOpening', entry, earliest: opening.date });
        } else if (date < saved.startDate) {
            ledger.refused.push({ cause: 'beforeStart', entry, earliest: saved.startDate });
        } else {
            chargeUpTo(debt, date);
            if (isPayment(entry)) {
                applyPayment(debt, entry);
            } else {
                setBalance(debt, entry.setBalance, date, entry.opening);
                const month = monthDueAfter(date, saved.dueDay) - 1;
                ledger.rows.push({ entry, month, balanceAfter: entry.setBalance });
            }
        }
    }
    if (today) chargeUpTo(debt, today);
    return ledger;
};
