import { dayIn, laterOf, monthKey, monthOf } from '../basics/calendar';
import { earlierBills, firstUnclosedMonth, isOpenBill } from '../ledger/bills';
import { payoffOn } from '../ledger/accrual';
import { debtOn, isActive } from '../ledger/debt';
import { justBefore, paymentEntry } from '../ledger/payments';
import { dueIn } from '../ledger/terms';
import { householdOf } from './household';
import { monthRows } from './monthList';

/** Each month is replayed and planned afresh, and nobody remembers following a plan for longer. */
export const MOST_MONTHS_FOLLOWED = 60;

/** A debt as it stood when a month began, with what was logged for that month and any `added`. */
const debtIn = (debt, month, added) => {
    const today = dayIn(month, 1);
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
    const date = clears
        ? laterOf(row.dueBy, debt.ledger.since)
        : laterOf(dueIn(debt.saved, month), debt.ledger.balanceDate);
    const amount = clears
        ? justBefore(debt, { id, date }, (then) => payoffOn(then, date))
        : row.own + row.escrow + row.spare;
    return paymentEntry(debt, {
        id,
        date,
        amount,
        bill: isOpenBill(debt, bill) ? monthKey(month) : null,
        ...(clears && { payoff: 'ours' }),
    });
};

/**
 * The entries that log each earlier month's list on its due days, extra included, from the oldest
 * open bill on. It is null where there is no such bill, or it lies too far back.
 */
export const followedPlanPayments = ({ all, today }, plan, newId) => {
    const thisMonth = monthOf(today);
    const first = Math.min(...all.map((debt) => earlierBills(debt)[0]?.month ?? thisMonth));
    if (first === thisMonth || thisMonth - first > MOST_MONTHS_FOLLOWED) return null;
    const added = [];
    for (let month = first; month < thisMonth; month++) {
        const debts = all
            .filter(
                ({ saved, ledger }) =>
                    Math.min(ledger.firstMonth, monthOf(saved.enteredOn)) <= month,
            )
            .map((debt) => debtIn(debt, month, added));
        const { rows } = monthRows(householdOf(debts, dayIn(month, 1)), plan);
        const asked = rows.filter((row) => row.left + row.automatic > 0);
        added.push(...asked.map((row) => paymentOf(row, month, newId)));
    }
    // A later balance or payoff already says what became of the rest.
    return added.filter(({ debtId, date }) => {
        const debt = all.find(({ id }) => id === debtId);
        const isUnknown = monthOf(date) >= firstUnclosedMonth(debt);
        return isActive(debt) && (date > debt.ledger.balanceDate || isUnknown);
    });
};
