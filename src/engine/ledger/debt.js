import { lastDueDate, laterOf, monthDueAfter, monthOf } from '../basics/calendar';
import { MAX_TERM } from '../basics/limits';
import { sumOf } from '../basics/sums';
import { asPlanned } from './asking';
import { nextBill } from './bills';
import { isTransfer } from './entries';
import { steadyPaymentIn } from './formulas';
import { replayLedger } from './replay';
import { firstMonthUnder, isPaused, lastMonthOfTerm, termsOn } from './terms';

/**
 * A debt as it stands on a day. What a plan gives for it is a separate thing, a projection.
 *
 * @typedef {object} Debt
 * @property {string} id
 * @property {SavedDebt} saved
 * @property {object[]} entries In the order entered, with automatic ones as the ledger has them.
 * @property {Ledger} ledger
 * @property {string} today
 * @property {boolean} roundUpTen
 */

export const debtOn = (saved, given, { today, roundUpTen = false }) => {
    const ledger = replayLedger(saved, given, today);
    const { followed } = ledger;
    const entries = followed.size > 0 ? given.map((entry) => followed.get(entry) ?? entry) : given;
    return { id: saved.id, saved, entries, ledger, today, roundUpTen };
};

export const isPaidOff = ({ ledger }) => ledger.balance === 0;

export const isActive = ({ ledger }) => ledger.balance > 0;

/** The row that cleared a paid-off debt. */
export const closingRow = ({ ledger: { rows } }) =>
    rows.findLast(({ balanceBefore }) => balanceBefore > 0);

export const paidOffOn = (debt) => closingRow(debt).entry.date;

/** The id of the debt that this one moved to as a whole; else undefined. */
export const movedToId = (debt) => (isPaidOff(debt) ? closingRow(debt).entry.toDebtId : undefined);

/** Whether its payment stays in the budget once it is cleared. */
export const rollsOver = (debt) => {
    const { saved } = debt;
    const ended = isPaidOff(debt) && (saved.rolloverLapsed || movedToId(debt) !== undefined);
    return saved.rollsOver && !saved.leftOut && !ended;
};

export const extraPaidIn = ({ ledger }, month) => ledger.months.get(month)?.extra ?? 0;

/** What rounding up has put on top of a bill that has had a payment. */
export const roundedUpBy = (debt, bill) =>
    bill?.paid > 0
        ? Math.min(asPlanned(debt, bill.payment) - bill.payment, extraPaidIn(debt, bill.month))
        : 0;

/** The terms in force today. A payment that was proposed is what it has come to. */
export const termsToday = (debt) => {
    const terms = termsOn(debt.saved, debt.today);
    if (!terms.source.proposed) return terms;
    return { ...terms, payment: steadyPaymentIn(debt, firstMonthUnder(debt.saved, terms.source)) };
};

/** The contractual payment. It has escrow in it only where it counts toward a `bill`. */
export const usualPayment = (debt, bill) => {
    const { payment } = bill ?? nextBill(debt) ?? termsToday(debt);
    return asPlanned(debt, payment) + (bill?.escrow ?? 0);
};

export const changesToCome = ({ saved, today }) => saved.changes.filter(({ date }) => date > today);

/** The oldest open bill from this month on. Those of earlier months are a question of their own. */
export const comingBill = (debt) => nextBill(debt, monthOf(debt.today));

/** The payments left in the term: 0 once it has run out. */
export const monthsLeft = (debt) => {
    const from = comingBill(debt)?.month ?? monthOf(debt.today);
    return Math.min(MAX_TERM, Math.max(0, lastMonthOfTerm(debt.saved) - from + 1));
};

export const totalBalance = (debts) => sumOf(debts, ({ ledger }) => ledger.balance);

const transferRows = ({ entries, ledger }) =>
    entries.some(isTransfer) ? ledger.rows.filter(({ entry }) => isTransfer(entry)) : [];

/**
 * What the debts have shed of their original balances. The percent is 100 only when none is owed.
 * Money that moved between them is neither repaid nor borrowed again.
 */
export const repaidOf = (debts) => {
    const moves = debts.flatMap(transferRows);
    const borrowed = ({ id, saved }) => {
        const arrived = moves.filter(({ entry }) => entry.toDebtId === id);
        if (arrived.length === 0) return saved.originalBalance;
        const moved = saved.fromOffer?.moved ?? saved.originalBalance;
        return Math.max(0, moved - sumOf(arrived, ({ entry }) => entry.amount));
    };
    const original = sumOf(debts, borrowed);
    const owed = totalBalance(debts);
    const movedOut = sumOf(moves, (row) => row.balanceBefore - row.balanceAfter);
    const amount = Math.max(
        0,
        sumOf(debts, ({ saved }) => saved.originalBalance) - owed - movedOut,
    );
    const percent = original && Math.floor((amount * 100) / original);
    return { original, amount, percent: Math.min(percent, owed > 0 ? 99 : 100) };
};

/** The day that a new balance is most likely from. A card's is read today, a loan's after a payment. */
export const likelyBalanceDate = ({ saved, ledger, today }, isCard) =>
    laterOf(ledger.since, isCard ? today : lastDueDate(today, saved.dueDay));

const BILLS_ON_ESTIMATES = 3;

/** Whether a card's new charges have been estimated for so long that a real balance is wanted. */
export const needsStatement = (debt) => {
    const { saved, ledger, today } = debt;
    const bills =
        monthDueAfter(today, saved.dueDay) - monthDueAfter(ledger.balanceDate, saved.dueDay);
    return isActive(debt) && termsToday(debt).spending > 0 && bills >= BILLS_ON_ESTIMATES;
};

/** The first bill after a stretch with none, while that stretch lasts; else null. */
export const laterFirstBill = (debt) => {
    const bill = comingBill(debt);
    return bill && bill.month > monthOf(debt.today) && isPaused(debt.saved, bill.month - 1)
        ? bill
        : null;
};
