import { createNextState } from '@reduxjs/toolkit';
import { newUnlocks } from './badges';
import { debtSaved, paymentSaved } from './changes';
import { dataReducer } from './data';
import { refusalOf } from './refusals';
import { isActive, isPaidOff, standingsOf } from './standings';

/** Only an open debt can be the target, and only a paid-off one has a rollover to stop. */
const tidyPlan = (plan, debts, startsAfresh) =>
    createNextState(plan, (draft) => {
        if (!debts.some((debt) => debt.id === plan.targetId && isActive(debt))) {
            draft.targetId = null;
        }
        const stopped = debts
            .filter(isPaidOff)
            .map(({ id }) => id)
            .filter((id) => startsAfresh || plan.stoppedRolloverIds.includes(id));
        if (stopped.join() !== plan.stoppedRolloverIds.join()) draft.stoppedRolloverIds = stopped;
    });

/** `{ data, unlocked }` after a change and all that follows from it, or `{ error }`. */
export const applyChange = (before, action, now) => {
    const changed = dataReducer(before, action);
    const error = refusalOf(changed);
    if (error) return { error };

    // Rollover ends once every debt is paid. It is ended when debt is next taken on, so that
    // undoing the last payment brings it back.
    const startsAfresh =
        debtSaved.match(action) &&
        standingsOf(before).every(isPaidOff) &&
        standingsOf(changed).some(isActive);
    const unlocked = paymentSaved.match(action)
        ? newUnlocks(changed, action.payload.debtId, now)
        : [];
    return {
        unlocked,
        data: {
            ...changed,
            plan: tidyPlan(changed.plan, standingsOf(changed), startsAfresh),
            badges: unlocked.length > 0 ? [...changed.badges, ...unlocked] : changed.badges,
        },
    };
};
