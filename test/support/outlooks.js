import { outlookOf } from '../../src/screens/strategies/outlook';
import { debtOn, householdOf } from '../../src/engine';
import { storedDebt, storedEntry, storedPlan, TODAY } from './storedData';

export const plainMoney = Object.assign((cents) => (cents / 100).toFixed(2), {
    due: (cents) => plainMoney(cents),
    difference: (cents, other) => cents - other,
});

/** What Strategies works from, for data in the shape that `storedData` takes. */
export const outlookFor = ({ debts, payments = [], plan }, today = TODAY) => {
    const entriesOf = ({ id }) => payments.filter(({ debtId }) => debtId === id).map(storedEntry);
    const all = debts.map((debt) => debtOn(storedDebt(debt), entriesOf(debt), { today }));
    return outlookOf(householdOf(all, today), storedPlan(plan));
};
