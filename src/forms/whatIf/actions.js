import { changesToCome, heldIn, holding, standingMoney } from '../../engine';
import { amountSet, debtAmended, debtPutFirst, oneOffDeleted, together } from '../../store/actions';
import { lumpSumPlanned } from '../plan/oneOff';

/** Gives a plan this extra, through the monthly total where that is what it holds. */
const extraSet = (household, plan, extra) => {
    const month = household.startMonth;
    const asExtra = { holds: 'extra', amount: extra };
    if (heldIn(plan, month).holds === 'extra') return amountSet({ ...asExtra, month });
    const { total } = standingMoney(household, holding(plan, asExtra, month));
    return amountSet({ holds: 'total', amount: total, month });
};

/**
 * Makes a what-if the plan, with its debt first. With no extra the plan's own stays. The lump sum
 * is the one-off `oneOffId`, so applying it again adds no second one.
 */
export const whatIfApplied = (household, plan, { debtId, extra, lumpSum, oneOffId }) =>
    together([
        ...(extra > 0 ? [extraSet(household, plan, extra)] : []),
        lumpSum > 0
            ? lumpSumPlanned(household, { id: oneOffId, amount: lumpSum })
            : oneOffDeleted(oneOffId),
        debtPutFirst(debtId),
    ]);

/** A card that takes no new charges from today on. */
export const chargesStopped = (debt) => {
    const toCome = changesToCome(debt);
    const changes = [
        ...debt.saved.changes.filter((change) => !toCome.includes(change)),
        { kind: 'change', date: debt.today, spending: 0 },
        ...toCome.map((change) => ({ ...change, spending: 0 })),
    ];
    return debtAmended({ debtId: debt.id, changes });
};
