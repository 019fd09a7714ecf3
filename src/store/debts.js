import { lruMemoize } from '@reduxjs/toolkit';
import { debtOn } from '../engine';

// A change to one ledger replays that debt alone, and leaves the others the same objects.
const replayed = new WeakMap();

const debtFor = (saved, entries, asOf) => {
    const known = replayed.get(saved);
    const isCurrent =
        known?.debt.today === asOf.today &&
        known.debt.roundUpTen === asOf.roundUpTen &&
        known.entries.length === entries.length &&
        known.entries.every((entry, i) => entry === entries[i]);
    if (!isCurrent) replayed.set(saved, { entries, debt: debtOn(saved, entries, asOf) });
    return replayed.get(saved).debt;
};

const replayAll = lruMemoize(
    (debts, payments, today, roundUpTen) => {
        const entriesOf = new Map(debts.map(({ id }) => [id, []]));
        for (const entry of payments) entriesOf.get(entry.debtId)?.push(entry);
        return debts.map((saved) => debtFor(saved, entriesOf.get(saved.id), { today, roundUpTen }));
    },
    // The data before and after a change, and what a hidden screen last showed.
    { maxSize: 4 },
);

/** Every stored debt as it stands on a day, in the order entered. */
export const debtsOf = ({ debts, payments, settings }, today) =>
    replayAll(debts, payments, today, settings.roundUpTen);
