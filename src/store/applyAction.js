import { isBalanceEntry, isTransfer } from '../engine';
import { debtSaved, entriesSaved, partsOf, planChanged } from './actions';
import { newUnlocks } from './badges';
import { withNewDebtsLast, withRolloversRenewed, withTotalsMoved } from './consequences';
import { dataReducer } from './data';
import { debtsOf } from './debts';
import { refusalOf } from './refusals';

/** The debts that an action gives a payment or a balance, and whether it is a balance for each. */
const touchedBy = (action) => {
    if (entriesSaved.match(action)) {
        return action.payload
            .filter((entry) => !isTransfer(entry))
            .map((entry) => ({ id: entry.debtId, restated: isBalanceEntry(entry) }));
    }
    if (!debtSaved.match(action)) return [];
    const { debt, entry, before } = action.payload;
    if (!before && debt.fromOffer) return [];
    return [{ id: debt.id, restated: Boolean(entry) || !before }];
};

const setsTotal = (action) => planChanged.match(action) && 'monthlyTotal' in action.payload;

const idsOf = (touched) => new Set(touched.map(({ id }) => id));

/** `{ data, unlocked }` after an action and all that follows from it, or `{ error }`. */
export const applyAction = (before, action, { today, now }) => {
    const debtsBefore = debtsOf(before, today);
    const changed = dataReducer(before, action);
    const error = refusalOf(before, changed, action, today);
    if (error) return { error };

    const debts = debtsOf(changed, today);
    const touched = partsOf(action).flatMap(touchedBy);
    const touchedIds = idsOf(touched);
    const earners = debts.filter(({ id }) => touchedIds.has(id));
    const unlocked = earners.length > 0 ? newUnlocks(debts, earners, changed.badges, now) : [];
    const restatedIds = idsOf(touched.filter(({ restated }) => restated));
    const ordered = withNewDebtsLast(changed.plan, debtsBefore, debts);
    return {
        unlocked,
        data: {
            ...changed,
            debts: withRolloversRenewed(changed.debts, debtsBefore, debts, restatedIds),
            plan: partsOf(action).some(setsTotal)
                ? ordered
                : withTotalsMoved(ordered, debtsBefore, debts),
            badges: unlocked.length > 0 ? [...changed.badges, ...unlocked] : changed.badges,
        },
    };
};
