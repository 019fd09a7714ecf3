import { changesToCome, hasSpareMoney, standingMoney } from '../../engine';
import { amountSet, debtAmended, debtPutFirst, oneOffDeleted, together } from '../../store/actions';
import { heldForExtra } from '../plan/amounts';
import { lumpSumPlanned } from '../plan/oneOff';

/** The extra that a plan spends today, which a what-if can come on top of. */
export const extraInUse = (household, plan) =>
    hasSpareMoney(plan) ? standingMoney(household, plan).extra : 0;

// The lump sum is the one-off `oneOffId`, so applying it again adds no second one.
const amountsSet = (household, plan, { extra, lumpSum, oneOffId }) => [
    ...(extra > 0
        ? [amountSet({ ...heldForExtra(household, plan, extra), month: household.startMonth })]
        : []),
    lumpSum > 0
        ? lumpSumPlanned(household, { id: oneOffId, amount: lumpSum })
        : oneOffDeleted(oneOffId),
];

/** Makes a what-if the plan, with its debt first. With no extra the plan's own stays. */
export const whatIfApplied = (household, plan, amounts) =>
    together([...amountsSet(household, plan, amounts), debtPutFirst(amounts.debtId)]);

/** Adds a what-if to the plan's extra. The order stays, so no money leaves the debt that gets it. */
export const whatIfAdded = (household, plan, amounts) =>
    together(
        amountsSet(household, plan, {
            ...amounts,
            extra: extraInUse(household, plan) + amounts.extra,
        }),
    );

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
