import { weakMapMemoize } from '@reduxjs/toolkit';
import { replayLedger } from '../engine';

const replayAll = weakMapMemoize((debts, payments) => {
    const entriesOf = new Map(debts.map(({ id }) => [id, []]));
    for (const entry of payments) entriesOf.get(entry.debtId)?.push(entry);
    return debts.map((saved) => {
        const entries = entriesOf.get(saved.id);
        const { currentBalance, rows, refused } = replayLedger(saved, entries);
        const paidOff = currentBalance === 0;
        return {
            ...saved,
            saved,
            entries,
            rows,
            refused,
            currentBalance,
            status: paidOff ? 'paidOff' : 'active',
            paidOffAt: paidOff ? rows[rows.length - 1].entry.date : null,
        };
    });
});

/** Each debt as its ledger leaves it: balance, status, and a row for every entry. */
export const standingsOf = ({ debts, payments }) => replayAll(debts, payments);

export const isActive = (debt) => debt.status === 'active';
export const isPaidOff = (debt) => debt.status === 'paidOff';
