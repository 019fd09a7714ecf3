import { changesToCome } from '../../engine';
import { amountSet, debtAmended, debtPutFirst, oneOffDeleted, together } from '../../store/actions';
import { heldForExtra } from '../plan/amounts';
import { lumpSumPlanned } from '../plan/oneOff';

/**
 * Makes a what-if the plan, with its debt first. With no extra the plan's own stays. The lump sum
 * is the one-off `oneOffId`, so applying it again adds no second one.
 */
export const whatIfApplied = (household, plan, { debtId, extra, lumpSum, oneOffId }) =>
    together([
        ...(extra > 0
            ? [amountSet({ ...heldForExtra(household, plan, extra), month: household.startMonth })]
            : []),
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
