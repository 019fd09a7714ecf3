import { BADGES } from '../constants/catalog';
import { isPayment, percentRepaid, sumOf } from '../engine';
import { isPaidOff, standingsOf } from './standings';

/** The badges that the data has earned and does not hold yet. */
export const newUnlocks = (data, debtId, unlockedAt) => {
    const debts = standingsOf(data);
    const progress = {
        payments: data.payments.filter(isPayment).length,
        debtsRetired: debts.filter(isPaidOff).length,
        percentRepaid: percentRepaid({
            originalBalance: sumOf(debts, 'originalBalance'),
            currentBalance: sumOf(debts, 'currentBalance'),
        }),
    };
    return [...BADGES.values()]
        .filter(({ measure, goal }) => progress[measure] >= goal)
        .filter(({ id }) => !data.badges.some(({ badgeId }) => badgeId === id))
        .map(({ id }) => ({ badgeId: id, debtId, unlockedAt }));
};
