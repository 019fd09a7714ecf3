import { nextBill } from './bills';
import { lastDueDate, laterOf, monthOf } from '../basics/calendar';
import { replayLedger } from './replay';
import { MAX_TERM } from '../basics/limits';
import { roundUpToTen, sumOf } from '../basics/sums';
import { isPaused, lastMonthOfTerm, termsOn } from './terms';

/**
 * A debt as it stands on a day. What a plan gives for it is a separate thing, a projection.
 *
 * @typedef {object} Debt
 * @property {string} id
 * @property {SavedDebt} saved
 * @property {object[]} entries In the order entered.
 * @property {Ledger} ledger
 * @property {string} today
 * @property {boolean} roundUpTen
 */
export const debtOn = (saved, entries, { today, roundUpTen = false }) => ({
    id: saved.id,
    saved,
    entries,
    ledger: replayLedger(saved, entries, today),
    today,
    roundUpTen,
});

export const isPaidOff = ({ ledger }) => ledger.balance === 0;
export const isActive = ({ ledger }) => ledger.balance > 0;

export const paidOffOn = ({ ledger: { rows } }) => rows[rows.length - 1].entry.date;

/** A payment as it is shown, planned and logged by default. */
export const asPlanned = ({ roundUpTen }, payment) =>
    roundUpTen ? roundUpToTen(payment) : payment;

/** What rounding up has put on top of a bill that has had a payment. */
export const roundedUpBy = (debt, bill) =>
    bill?.paid > 0 ? asPlanned(debt, bill.payment) - bill.payment : 0;

export const extraPaidIn = ({ ledger }, month) => ledger.months.get(month)?.extra ?? 0;

export const termsToday = ({ saved, today }) => termsOn(saved, today);

export const changesToCome = ({ saved, today }) => saved.changes.filter(({ date }) => date > today);

/** The oldest open bill from this month on. Those of earlier months are a question of their own. */
export const comingBill = (debt) => nextBill(debt, monthOf(debt.today));

/** The payments left in the term: 0 once it has run out. */
export const monthsLeft = (debt) => {
    const from = comingBill(debt)?.month ?? monthOf(debt.today);
    return Math.min(MAX_TERM, Math.max(0, lastMonthOfTerm(debt.saved) - from + 1));
};

export const totalBalance = (debts) => sumOf(debts, ({ ledger }) => ledger.balance);

/** What the debts have shed of their original balances. The percent is 100 only when none is owed. */
export const repaidOf = (debts) => {
    const original = sumOf(debts, ({ saved }) => saved.originalBalance);
    const amount = Math.max(0, original - totalBalance(debts));
    return { original, amount, percent: original && Math.floor((amount * 100) / original) };
};

/** The day that a new balance is most likely from. A card's is read today, a loan's after a payment. */
export const likelyBalanceDate = ({ saved, ledger, today }, isCard) =>
    laterOf(ledger.since, isCard ? today : lastDueDate(today, saved.dueDay));

/** The first bill after a stretch with none, while that stretch lasts; else null. */
export const laterFirstBill = (debt) => {
    const bill = comingBill(debt);
    return bill && bill.month > monthOf(debt.today) && isPaused(debt.saved, bill.month - 1)
        ? bill
        : null;
};
