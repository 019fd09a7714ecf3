import { FORMAT_1 } from './format1/shapes';
import { toFormat2 } from './format1/toFormat2';
import { FORMAT_2 } from './format2/shapes';
import { toFormat3 } from './format2/toFormat3';

// Nothing outside this folder knows an old format. Each one's shapes and rules are frozen here, so
// that a change to today's cannot alter what it means.

/** `toNext(collections, today)` gives the collections that differ in the following format. */
const CHAIN = [
    { format: 1, shapes: FORMAT_1, toNext: toFormat2 },
    { format: 2, shapes: FORMAT_2, toNext: toFormat3 },
];

export const OLD_SHAPES = new Map(CHAIN.map(({ format, shapes }) => [format, shapes]));

/**
 * The stored collections in today's format. `formats` gives the one that each is in: they differ
 * where a tab of an older release has saved since. A missing one is in that of the debts.
 */
export const migrate = (stored, formats, today) =>
    CHAIN.reduce((data, { format, toNext }) => {
        const isDue = (key) => (formats[key] ?? formats.debts) <= format;
        if (!Object.keys(data).some(isDue)) return data;
        const migrated = Object.entries(toNext(data, today)).filter(([key]) => isDue(key));
        return { ...data, ...Object.fromEntries(migrated) };
    }, stored);
