import { BADGES } from '../constants/catalog';
import { isPaidOff, isPayment, movedToId, repaidOf, sumOf } from '../engine';

const MEASURES = {
    payments: (debts) => sumOf(debts, ({ entries }) => entries.filter(isPayment).length),
    debtsRetired: (debts) => debts.filter((debt) => isPaidOff(debt) && !movedToId(debt)).length,
    percentRepaid: (debts) => repaidOf(debts).percent,
};

const isEarnedBy = (debts, { measure, goal }) => MEASURES[measure](debts) >= goal;

/** A share repaid is of the whole portfolio, and so is never one debt's badge. */
const isTrueOf = (debt, badge) => badge.measure !== 'percentRepaid' && isEarnedBy([debt], badge);

/** The badges that the debts have earned and do not hold yet. `touched` are those just changed. */
export const newUnlocks = (debts, touched, held, unlockedAt) =>
    [...BADGES.values()]
        .filter(({ id }) => !held.some(({ badgeId }) => badgeId === id))
        .filter((badge) => isEarnedBy(debts, badge))
        .map((badge) => ({
            badgeId: badge.id,
            debtId: (touched.find((debt) => isTrueOf(debt, badge)) ?? touched[0]).id,
            unlockedAt,
        }));

/** The badges that a debt unlocked, for as long as they are true of it. */
export const badgesOf = (debt, unlocks) =>
    unlocks
        .filter(({ debtId }) => debtId === debt.id)
        .map(({ badgeId }) => BADGES.get(badgeId))
        .filter((badge) => isTrueOf(debt, badge));
