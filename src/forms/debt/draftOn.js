import { lruMemoize } from '@reduxjs/toolkit';
import equal from 'fast-deep-equal';
import { debtOn } from '../../engine';

// A list of entries must be the very same one, as a refused entry is looked up by identity.
const isSame = (a, b) => (Array.isArray(a) ? a === b : equal(a, b));

const replayed = lruMemoize((saved, entries, today) => debtOn(saved, entries, { today }), {
    equalityCheck: isSame,
    maxSize: 4,
});

/** `debtOn` for the editor, whose fields would each replay the ledger on the same terms. */
export const draftOn = (saved, entries, { today, roundUpTen = false }) => ({
    ...replayed(saved, entries, today),
    roundUpTen,
});
