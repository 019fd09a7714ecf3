import { dayOfMonth, laterOf, monthDueAfter, monthOf } from '../basics/calendar';
import { MAX_PAYMENT } from '../basics/limits';
import { chargesBy, dailyInterestBy, ownPartOf, payoffDayIn, payoffOn } from './accrual';
import { automaticNow } from './asking';
import { billIn, firstUnclosedMonth, leftOnBill } from './bills';
import { defaultBill } from './defaultBill';
import { inLedgerOrder, openingEntry } from './entries';
import { fixProposal, raiseBudget } from './formulas';
import { passTimeTo } from './passage';
import { splitPayment } from './split';
import { defersInterest, flatFeeOn, isMissed, isPaused } from './terms';

/**
 * What a debt's entries add up to.
 *
 * @typedef {object} Ledger
 * @property {number} balance
 * @property {number} unpaidInterest What is `carried`, and what idle months have earned since.
 * @property {number} carried Interest that has been charged and not paid.
 * @property {object[]} rows Each `entry`, oldest first, with its `month`, `balanceBefore`,
 *     `balanceAfter` and any split. A payoff has what it would have been `onDueDay`.
 * @property {{ date, amount, month? }[]} joined Interest that joined the balance. Deferred
 *     interest has the month of its first bill.
 * @property {object[]} refused Entries that cannot stand and are left out. Each has a `cause`:
 *     'beforeStart' or 'beforeOpening' with `earliest`, or 'overPayoff' with `payoff`.
 * @property {string} balanceDate The day of the latest balance entry, or the start.
 * @property {?string} lastPaymentOn The latest payment since that balance.
 * @property {string} since The day from which interest counts.
 * @property {string} chargesSince The day from which new charges count.
 * @property {string} earnedTo The last due day of a missed or paused month, or an offer's end.
 * @property {number} firstMonth The first month that earns interest.
 * @property {number} closedBefore Balance entries have closed the bills before this month.
 * @property {number} openFrom No bill before this month is open.
 * @property {number} chargedBefore The due days before this month have passed.
 * @property {Map<number, Bill>} bills Those that have had a payment.
 * @property {Map<number, { extra, principal }>} months What each month's entries held.
 * @property {number} lastMonthPaid The latest of those months.
 * @property {Map<number, number>} claims What payments still to be replayed will pay of a bill.
 * @property {Map<Change, number>} fixedPayments What each proposed payment came to.
 * @property {{ from, source, payment }[]} raises Where a balance entry has raised the budget.
 * @property {Map<Payment, Payment>} followed The automatic payments that the facts have moved.
 * @property {boolean} hasFlatFee Whether its only interest is a payday loan's fee.
 * @property {Change[]} offersRunning Those whose deferred interest has not fallen due.
 */

const countIn = (ledger, month, added) => {
    const { extra = 0, principal = 0 } = ledger.months.get(month) ?? {};
    ledger.months.set(month, {
        extra: extra + added.extra,
        principal: principal + added.principal,
    });
    ledger.lastMonthPaid = Math.max(ledger.lastMonthPaid, month);
};

const addRow = (ledger, row) => {
    ledger.rows.push({ ...row, balanceBefore: ledger.balance });
    ledger.balance = row.balanceAfter;
};

const passSettledBills = (debt) => {
    const { saved, ledger } = debt;
    ledger.openFrom = Math.max(ledger.openFrom, firstUnclosedMonth(debt));
    for (; ; ledger.openFrom++) {
        const begun = ledger.bills.get(ledger.openFrom);
        const idle = isPaused(saved, ledger.openFrom) || isMissed(saved, ledger.openFrom);
        if (!idle && !(begun && leftOnBill(begun) === 0)) return;
    }
};

const restate = (debt, { setBalance, date, opening, leavesOpen }) => {
    const { saved, ledger } = debt;
    const fee = opening ? flatFeeOn(saved, setBalance) : null;
    const closes = Math.min(
        monthDueAfter(date, saved.dueDay),
        leavesOpen ? monthOf(leavesOpen) : Infinity,
    );
    Object.assign(ledger, {
        balance: setBalance,
        carried: fee ?? 0,
        hasFlatFee: fee !== null,
        balanceDate: date,
        since: date,
        chargesSince: date,
        lastPaymentOn: null,
        closedBefore: Math.max(ledger.closedBefore, closes),
    });
    passSettledBills(debt);
};

const applyBalance = (debt, entry) => {
    const { saved, ledger } = debt;
    const { date, setBalance, extraSent } = entry;
    const rises = setBalance > ledger.balance && date >= (saved.formulaSince ?? date);
    addRow(ledger, {
        entry,
        month: monthDueAfter(date, saved.dueDay) - 1,
        balanceAfter: setBalance,
    });
    restate(debt, entry);
    if (rises && !entry.opening) raiseBudget(debt);
    // Whatever of that extra is logged too is the same money.
    const unlogged = extraSent - (ledger.months.get(monthOf(date))?.extra ?? 0);
    if (unlogged > 0) countIn(ledger, monthOf(date), { extra: unlogged, principal: 0 });
};

const refuseOver = (ledger, entry, payoff) => {
    ledger.refused.push({ cause: 'overPayoff', entry, payoff });
};

/** Counts a payment's chosen bills for it, or with a `sign` of −1 gives them up. Autopay takes all. */
const claim = ({ claims }, { bill, alsoBills = [], amount = 0, automatic }, sign) => {
    for (const month of bill ? [bill, ...alsoBills].map(monthOf) : []) {
        claims.set(month, (claims.get(month) ?? 0) + sign * (automatic ? MAX_PAYMENT : amount));
    }
};

const onDueDay = (debt, { date }, month, bill) => {
    const payoff = payoffOn(debt, payoffDayIn(debt.saved, month, date));
    return { payoff, extraPart: payoff - (bill ? ownPartOf(debt.saved, bill, payoff) : 0) };
};

const applyPayment = (debt, entry) => {
    const { ledger } = debt;
    if (ledger.balance === 0) return refuseOver(ledger, entry, 0);
    const chosen = entry.bill && billIn(debt, monthOf(entry.bill));
    const bill = entry.bill === undefined ? defaultBill(debt, entry) : chosen;
    const { alsoCharged, payoff, ...split } = splitPayment(debt, entry, bill);
    if (split.balanceAfter < 0) return refuseOver(ledger, entry, payoff);

    const month = bill?.month ?? monthOf(entry.bill ?? entry.forMonth ?? entry.date);
    const clears = split.balanceAfter === 0;
    const row = { entry, month, ...split };
    if (clears) row.onDueDay = onDueDay(debt, entry, month, bill);
    for (const other of alsoCharged) ledger.bills.set(other.month, { ...other, charged: true });
    for (const paid of split.bills) {
        fixProposal(debt, paid.month);
        // A payoff meets its bill, however little it took.
        const met = clears && { payment: paid.paid, escrow: paid.escrowPaid };
        ledger.bills.set(paid.month, met ? { ...paid, ...met } : paid);
    }
    countIn(ledger, month, {
        extra: split.extraPart,
        principal: ledger.balance - split.balanceAfter,
    });
    addRow(ledger, row);
    ledger.carried = split.unpaidInterest;
    ledger.since = ledger.chargesSince = ledger.lastPaymentOn = entry.date;
    return passSettledBills(debt);
};

/** What a part has earned so far stays behind as unpaid interest. A whole debt takes it along. */
const applyTransfer = (debt, entry) => {
    const { ledger } = debt;
    const { date, amount, whole } = entry;
    if (whole ? ledger.balance === 0 : amount >= ledger.balance) {
        return refuseOver(ledger, entry, ledger.balance);
    }
    const charges = whole ? chargesBy(debt, date) : 0;
    const principalPart = whole ? ledger.balance + charges : amount;
    const balanceAfter = ledger.balance + charges - principalPart;
    const month = monthOf(date);
    ledger.carried = whole ? 0 : ledger.carried + dailyInterestBy(debt, date, amount);
    countIn(ledger, month, { extra: 0, principal: ledger.balance - balanceAfter });
    const interestPart = amount - principalPart;
    return addRow(ledger, { entry, month, charges, interestPart, principalPart, balanceAfter });
};

const APPLY = { payment: applyPayment, balance: applyBalance, transfer: applyTransfer };

const entryFor = (debt, given) => {
    if (given.resolve) return given.resolve(debt);
    if (!given.automatic || !given.bill) return given;
    const entry = automaticNow(debt, given);
    if (entry && entry !== given) debt.ledger.followed.set(given, entry);
    return entry;
};

const emptyLedger = (saved, firstDate) => {
    const firstDue = monthDueAfter(firstDate, saved.dueDay);
    // A first payment under two months away adds no month of interest.
    const partMonth = dayOfMonth(firstDate) !== saved.dueDay && isPaused(saved, firstDue);
    const firstMonth = partMonth ? firstDue + 1 : firstDue;
    return {
        rows: [],
        joined: [],
        refused: [],
        firstMonth,
        closedBefore: firstMonth,
        openFrom: firstMonth,
        chargedBefore: firstMonth,
        earnedTo: '',
        bills: new Map(),
        months: new Map(),
        lastMonthPaid: 0,
        claims: new Map(),
        fixedPayments: new Map(),
        raises: [],
        followed: new Map(),
        offersRunning: saved.changes.filter(defersInterest),
    };
};

/**
 * Replays a debt's entries from its original balance, then brings the ledger up to `today`.
 *
 * In place of an entry there may be a `{ date, resolve }`. `resolve` is given the debt as it stands
 * at that point, and returns the entry to apply, if any.
 */
export const replayLedger = (saved, entries, today) => {
    const opening = openingEntry(entries);
    const ledger = emptyLedger(saved, opening?.date ?? saved.startDate);
    const debt = { saved, ledger };
    restate(debt, { setBalance: saved.originalBalance, date: saved.startDate, opening: true });
    for (const entry of entries) claim(ledger, entry, 1);
    for (const given of inLedgerOrder(entries)) {
        const { date } = given;
        claim(ledger, given, -1);
        if (opening && date < opening.date) {
            ledger.refused.push({ cause: 'beforeOpening', entry: given, earliest: opening.date });
        } else if (date < saved.startDate) {
            ledger.refused.push({ cause: 'beforeStart', entry: given, earliest: saved.startDate });
        } else {
            passTimeTo(debt, date);
            const entry = entryFor(debt, given);
            if (entry) APPLY[entry.kind](debt, entry);
        }
    }
    if (today) passTimeTo(debt, today);
    ledger.unpaidInterest =
        ledger.carried + dailyInterestBy(debt, laterOf(ledger.since, ledger.earnedTo));
    return ledger;
};
