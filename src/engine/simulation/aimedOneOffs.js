import { sumOf } from '../basics/sums';

/** The id of the one-off that stands in for a debt's bill in the month before its first. */
export const standInId = (debtId) => `${debtId}-stand-in`;

/**
 * What month 1's stand-ins still have to send, as `{ id, amount }` for each loan. That money goes
 * to its loan ahead of any order.
 */
export const aimedOneOffs = (loans, { oneOffs = [], spent = [] }) =>
    oneOffs.flatMap((oneOff) => {
        const loan = oneOff.month === 1 && loans.find(({ id }) => standInId(id) === oneOff.id);
        if (!loan) return [];
        const sent = spent.filter(({ id, month }) => id === loan.id && month === 1);
        return { id: loan.id, amount: Math.max(0, oneOff.amount - sumOf(sent, 'extra')) };
    });
