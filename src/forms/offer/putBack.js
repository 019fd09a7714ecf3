import equal from 'fast-deep-equal';
import {
    byId,
    isTransfer,
    laterOf,
    monthDueFrom,
    monthKey,
    movedToId,
    standInId,
} from '../../engine';
import {
    debtAmended,
    debtDeleted,
    entriesDeleted,
    oneOffDeleted,
    planChanged,
    together,
} from '../../store/actions';

/** The fields of a plan that taking an offer may set, which the new debt keeps a note of. */
export const budgetOf = ({ strategy, extraMonthly, monthlyTotal, budgetChanges }) => ({
    strategy,
    extraMonthly,
    monthlyTotal,
    budgetChanges,
});

/** The id of the one-off or dated change that evens out the month in which an offer is taken. */
export const firstMonthId = (debtId) => `${debtId}-first-month`;

const heldBy = ({ extraMonthly, monthlyTotal }) => ({ extraMonthly, monthlyTotal });

/** Each part goes back to what it was, unless the user has set it since. */
const restoredBudget = (plan, { before, after }) => {
    const untouched = equal(heldBy(plan), heldBy(after));
    const [left, now] = [byId(after.budgetChanges), byId(plan.budgetChanges)];
    const own = plan.budgetChanges.filter((change) => !equal(change, left.get(change.id)));
    const isRestored = ({ id, month }) =>
        (left.has(id) ? equal(left.get(id), now.get(id)) : untouched) &&
        !own.some((change) => change.month === month);
    return {
        strategy: plan.strategy === after.strategy ? before.strategy : plan.strategy,
        ...heldBy(untouched ? before : plan),
        budgetChanges: [...before.budgetChanges.filter(isRestored), ...own],
    };
};

const transfersTo = ({ id }, { entries }) => entries.filter(({ toDebtId }) => toDebtId === id);

/** The debts whose balances can go back out of `debt`. None can once it has moved on itself. */
export const sourcesOf = (debt, debts) =>
    debt.entries.some(isTransfer) ? [] : debts.filter((old) => transfersTo(debt, old).length > 0);

/** Autopay must not log the bills that fell due while a debt was away. */
const autopayResumed = (old) => {
    const { autopayFrom, dueDay } = old.saved;
    if (autopayFrom === null || !movedToId(old)) return [];
    const next = monthKey(monthDueFrom(old.today, dueDay));
    return [debtAmended({ debtId: old.id, autopayFrom: laterOf(autopayFrom, next) })];
};

/** The action that deletes a debt from an offer, and takes back all that recording it did. */
export const offerPutBack = (debt, debts, plan) => {
    const { budget, broughtIn = [] } = debt.saved.fromOffer;
    const sources = sourcesOf(debt, debts);
    return together([
        entriesDeleted(sources.flatMap((old) => transfersTo(debt, old)).map(({ id }) => id)),
        debtDeleted(debt.id),
        oneOffDeleted(firstMonthId(debt.id)),
        oneOffDeleted(standInId(debt.id)),
        ...sources.flatMap(autopayResumed),
        ...broughtIn.map((debtId) => debtAmended({ debtId, leftOut: true })),
        ...(budget ? [planChanged(restoredBudget(plan, budget))] : []),
    ]);
};
