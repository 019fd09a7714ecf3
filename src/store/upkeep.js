import { autopayDue, earlierOf, firstPlanDay, isPayment, startingPlanOf } from '../engine';
import { debtAmended, entriesSaved, planChanged, together } from './actions';
import { dataReducer } from './data';
import { debtsOf } from './debts';

const autopayActions = (debt) => {
    const due = autopayDue(debt);
    if (!due || due.asksFirst) return [];
    return [entriesSaved(due.entries), debtAmended({ debtId: debt.id, autopayFrom: due.from })];
};

/**
 * The StartingPlan that some data has by `today`, stored or not; null until its first month with a
 * payment has ended. It goes with the last payment, so that undoing them all is a new beginning.
 */
export const startingPlanBy = (data, today) => {
    const { plan, payments } = data;
    const { startingPlan: stored } = plan;
    if (!payments.some(isPayment)) return null;
    if (stored?.owed) return stored;
    const debts = debtsOf(data, today);
    if (stored) return startingPlanOf(debts, plan, earlierOf(stored.on, today));
    const on = firstPlanDay(debts);
    return on !== null && on < today ? startingPlanOf(debts, plan, on) : null;
};

/**
 * The action that stores what has come about by `today`, or null. It is worked out from what is
 * really stored, inside the storage's turn, so two tabs never both log a bill.
 */
export const upkeepOf = (data, today) => {
    const due = debtsOf(data, today).flatMap(autopayActions);
    const startingPlan = startingPlanBy(dataReducer(data, together(due)), today);
    if (startingPlan !== data.plan.startingPlan) due.push(planChanged({ startingPlan }));
    return due.length > 0 ? together(due) : null;
};
