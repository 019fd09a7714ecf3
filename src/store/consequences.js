import { createNextState } from '@reduxjs/toolkit';
import { asPlanned, budgetedIn, byId, comingBill, isActive, isPaidOff } from '../engine';

// What an action brings about beyond its own fields. `before` and `after` are the debts on each side.

/**
 * Rollover ends once every debt is paid. It is ended when debt is next taken on, so that undoing
 * the last payment brings it back. A debt that is used again rolls over again.
 */
export const withRolloversRenewed = (savedDebts, before, after, restatedIds) => {
    const was = byId(before);
    const isTakenOn = (debt) =>
        restatedIds.has(debt.id) && isActive(debt) && !(was.get(debt.id)?.ledger.balance > 0);
    const takenOn = byId(after.filter(isTakenOn));
    if (takenOn.size === 0) return savedDebts;
    const wasDebtFree = before.every(isPaidOff);
    return createNextState(savedDebts, (draft) => {
        for (const saved of draft) {
            if (takenOn.has(saved.id)) saved.rolloverLapsed = false;
            else if (wasDebtFree && was.has(saved.id)) saved.rolloverLapsed = true;
        }
    });
};

/** In an order that lists every open debt, a new one goes last. */
export const withNewDebtsLast = (plan, before, after) => {
    const [known, listed] = [byId(before), new Set(plan.order)];
    const added = after.filter(({ id }) => !known.has(id) && !listed.has(id));
    const isListed = (debt) => listed.has(debt.id) || isPaidOff(debt) || debt.saved.leftOut;
    if (added.length === 0 || listed.size < 2 || !before.every(isListed)) return plan;
    return { ...plan, order: [...plan.order, ...added.map(({ id }) => id)] };
};

const paymentOf = (debt) =>
    isActive(debt) ? asPlanned(debt, budgetedIn(debt, comingBill(debt).month)) : 0;

/** A debt that leaves the plan, or joins it, moves a typed total by its payment. */
export const withTotalsMoved = (plan, before, after) => {
    const was = byId(before);
    let moved = 0;
    for (const debt of after) {
        const old = was.get(debt.id);
        if (!old || old.saved.leftOut === debt.saved.leftOut) continue;
        moved += debt.saved.leftOut ? -paymentOf(old) : paymentOf(debt);
    }
    if (moved === 0) return plan;
    return createNextState(plan, (draft) => {
        if (draft.monthlyTotal !== null)
            draft.monthlyTotal = Math.max(0, draft.monthlyTotal + moved);
        for (const change of draft.budgetChanges) {
            if (change.holds === 'total') change.amount = Math.max(0, change.amount + moved);
        }
    });
};
