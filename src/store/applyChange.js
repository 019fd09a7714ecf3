import { createNextState } from '@reduxjs/toolkit';
import { isActive, isPaidOff, isPayment } from '../engine';
import { newUnlocks } from './badges';
import { debtSaved, entriesSaved } from './changes';
import { dataReducer } from './data';
import { debtsOf } from './debts';
import { refusalOf } from './refusals';

/** The debts that a change gives an entry or a balance, and whether it states a balance for each. */
const touchedBy = (action) => {
    if (entriesSaved.match(action)) {
        return action.payload.map((entry) => ({ id: entry.debtId, restated: !isPayment(entry) }));
    }
    if (!debtSaved.match(action)) return [];
    const { debt, entry, before } = action.payload;
    return [{ id: debt.id, restated: Boolean(entry) || !before }];
};

/**
 * Rollover ends once every debt is paid. It is ended when debt is next taken on, so that undoing
 * the last payment brings it back. A debt that is used again gets back a rollover that ended so.
 */
const withRolloversRenewed = (savedDebts, before, after, touched) => {
    const wasOpen = (id) => before.some((debt) => debt.id === id && isActive(debt));
    const takenOn = after.filter(
        (debt) =>
            isActive(debt) &&
            !wasOpen(debt.id) &&
            touched.some(({ id, restated }) => restated && id === debt.id),
    );
    if (takenOn.length === 0) return savedDebts;
    return createNextState(savedDebts, (draft) => {
        for (const debt of before.filter(isPaidOff)) {
            const saved = draft.find(({ id }) => id === debt.id);
            const usedAgain = takenOn.some(({ id }) => id === debt.id);
            if (usedAgain && saved.rolloverLapsed) {
                saved.rollsOver = true;
                delete saved.rolloverLapsed;
            } else if (!usedAgain && saved.rollsOver && before.every(isPaidOff)) {
                Object.assign(saved, { rollsOver: false, rolloverLapsed: true });
            }
        }
    });
};

/** `{ data, unlocked }` after a change and all that follows from it, or `{ error }`. */
export const applyChange = (before, action, { today, now }) => {
    const debtsBefore = debtsOf(before, today);
    const changed = dataReducer(before, action);
    const error = refusalOf(before, changed, action, today);
    if (error) return { error };

    const touched = touchedBy(action);
    const debts = debtsOf(changed, today);
    const touchedDebts = debts.filter((debt) => touched.some(({ id }) => id === debt.id));
    const unlocked =
        touchedDebts.length > 0 ? newUnlocks(debts, touchedDebts, changed.badges, now) : [];
    return {
        unlocked,
        data: {
            ...changed,
            debts: withRolloversRenewed(changed.debts, debtsBefore, debts, touched),
            badges: unlocked.length > 0 ? [...changed.badges, ...unlocked] : changed.badges,
        },
    };
};
