import { encode, MORE_PAYMENTS } from './format';

/** Android writes a larger value, but cannot read it back. */
const MAX_VALUE_BYTES = 1_900_000;
const MOST_BYTES_PER_CHARACTER = 3;
const SPILL_STEP = 500;

export class ValueTooLarge extends Error {}

const bytesIn = (text) => new TextEncoder().encode(text).length;

const fits = (text) =>
    text.length * MOST_BYTES_PER_CHARACTER <= MAX_VALUE_BYTES || bytesIn(text) <= MAX_VALUE_BYTES;

const encodeWithinLimit = (data) => {
    const text = encode(data);
    if (!fits(text)) throw new ValueTooLarge();
    return text;
};

/** A ledger that migrating took past the limit is stored in two parts, and may not grow. */
const encodeLedger = (before, after, hasTwoParts) => {
    let head = encode(after);
    if (fits(head)) return { payments: head, ...(hasTwoParts && { [MORE_PAYMENTS]: encode([]) }) };
    if (bytesIn(head) > bytesIn(encode(before))) throw new ValueTooLarge();
    let count = after.length;
    do {
        count = Math.max(0, count - SPILL_STEP);
        head = encode(after.slice(0, count));
    } while (!fits(head));
    return { payments: head, [MORE_PAYMENTS]: encodeWithinLimit(after.slice(count)) };
};

/** The texts, by key, that store some collections of `after` in place of what is `stored`. */
export const encodeCollections = (keys, stored, after) =>
    Object.assign(
        {},
        ...keys.map((key) =>
            key === 'payments'
                ? encodeLedger(stored.data[key], after[key], stored.texts[MORE_PAYMENTS] !== null)
                : { [key]: encodeWithinLimit(after[key]) },
        ),
    );
