import equal from 'fast-deep-equal';
import { amountToFinishBy, debtsGoingFirst, heldIn } from '../../engine';
import { amountSet, strategyChosen, together } from '../../store/actions';

/**
 * The `ways` to be debt-free by a month: the plan's own order where it has one, and otherwise each
 * strategy. A way has the `needed` extra or total, which is null if none is enough, and the
 * `action` that takes it, unless it is `inUse`.
 */
export const waysToGoal = (household, plan, month) => {
    const { startMonth } = household;
    const hasOwnOrder = debtsGoingFirst(household, plan).length > 0;
    return (hasOwnOrder ? ['own'] : ['avalanche', 'snowball']).map((way) => {
        const isFollowed = hasOwnOrder || way === plan.strategy;
        const followed = isFollowed ? plan : { ...plan, strategy: way, order: [] };
        const needed = amountToFinishBy(household, followed, month);
        if (!needed) return { way, needed };
        const held = { holds: needed.holds, amount: needed.amount };
        const set = amountSet({ ...held, month: startMonth });
        return {
            way,
            needed,
            inUse: isFollowed && equal(held, heldIn(plan, startMonth)),
            action: isFollowed ? set : together([strategyChosen(way), set]),
        };
    });
};
