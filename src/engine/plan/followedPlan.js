import { dayIn, laterOf, monthKey, monthOf } from '../basics/calendar';
import { earlierBills, firstUnclosedMonth, isOpenBill } from '../ledger/bills';
import { payoffOn } from '../ledger/accrual';
import { debtOn, isActive } from '../ledger/debt';
import { isBalanceEntry } from '../ledger/entries';
import { justBefore, paymentEntry } from '../ledger/payments';
import { dueIn } from '../ledger/terms';
import { householdOf } from './household';
import { monthRows } from './monthList';

/** Each month is replayed and planned afresh, and nobody remembers following a plan for longer. */
const MOST_MONTHS_FOLLOWED = 60;

/** A debt as it stood on a day, with all that was logged for that month and any `added`. */
const debtIn = (debt, today, added) => {
    const month = monthOf(today);
    const counted = new Set(
        debt.ledger.rows.filter((row) => row.bills && row.month <= month).map(({ entry }) => entry),
    );
    const known = debt.entries.filter(
        (entry) => monthOf(entry.date) <= month || counted.has(entry),
    );
    const own = added.filter(({ debtId }) => debtId === debt.id);
    return debtOn(debt.saved, [...known, ...own], { ...debt, today });
};

const paymentOf = (row, month, newId) => {
    const { debt, bill, clears } = row;
    const id = newId();
    const { saved, ledger } = debt;
    const known = isOpenBill(debt, bill)
        ? ledger.balanceDate
        : laterOf(ledger.balanceDate, saved.enteredOn);
    const date = clears
        ? laterOf(row.dueBy, laterOf(known, ledger.since))
        : laterOf(dueIn(saved, month), known);
    const amount = clears
        ? justBefore(debt, { id, date }, (then) => payoffOn(then, date))
        : row.onDueDay;
    return paymentEntry(debt, {
        id,
        date,
        amount,
        bill: isOpenBill(debt, bill) ? monthKey(month) : null,
        ...(clears && { payoff: 'ours' }),
    });
};

/** With nothing logged, the plan's first month, which may have had an extra and no bill yet. */
const firstUnlogged = (all) =>
    all.some(({ entries }) => entries.some((entry) => !entry.opening))
        ? Infinity
        : Math.min(
              ...all.map(({ saved, ledger }) =>
                  Math.max(ledger.firstMonth, monthOf(saved.enteredOn)),
              ),
          );

/**
 * The entries that log each earlier month's list on its due days, extra included, from the oldest
 * open bill on. It is null where there is no such bill, or it lies too far back.
 */
export const followedPlanPayments = ({ all, today }, plan, newId) => {
    const thisMonth = monthOf(today);
    const oldest = Math.min(...all.map((debt) => earlierBills(debt)[0]?.month ?? thisMonth));
    if (oldest === thisMonth || thisMonth - oldest > MOST_MONTHS_FOLLOWED) return null;
    const added = [];
    for (let month = Math.min(oldest, firstUnlogged(all)); month < thisMonth; month++) {
        const known = all.filter(
            ({ saved, ledger }) => Math.min(ledger.firstMonth, monthOf(saved.enteredOn)) <= month,
        );
        const day = known
            .map(({ saved }) => saved.enteredOn)
            .filter((entered) => monthOf(entered) === month)
            .reduce(laterOf, dayIn(month, 1));
        const debts = known.map((debt) => debtIn(debt, day, added));
        const { rows } = monthRows(householdOf(debts, day), plan);
        const asked = rows.filter((row) => row.left + row.automatic > 0);
        const payments = asked.map((row) => paymentOf(row, month, newId));
        added.push(...payments.filter(({ amount }) => amount > 0));
    }
    // A later balance or payoff already says what became of the rest.
    return added.filter(({ debtId, date }) => {
        const debt = all.find(({ id }) => id === debtId);
        const isSettled = debt.entries.some(
            (entry) =>
                isBalanceEntry(entry) &&
                !entry.opening &&
                entry.date >= date &&
                monthOf(date) < firstUnclosedMonth(debt),
        );
        return isActive(debt) && !isSettled;
    });
};
