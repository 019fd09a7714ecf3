import { autopayDue } from '../engine';
import { debtAmended, entriesSaved, together } from './actions';
import { debtsOf } from './debts';

const autopayActions = (debt) => {
    const due = autopayDue(debt);
    if (!due || due.asksFirst) return [];
    return [entriesSaved(due.entries), debtAmended({ debtId: debt.id, autopayFrom: due.from })];
};

/**
 * The action that stores what has come about by `today`, or null. It is worked out from what is
 * really stored, inside the storage's turn, so two tabs never both log a bill.
 */
export const upkeepOf = (data, today) => {
    const due = debtsOf(data, today).flatMap(autopayActions);
    return due.length > 0 ? together(due) : null;
};
