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

const CLOSING = ']}';
let lastMeasured = { text: '', bytes: 0 };

/** Most saves only add entries, so only those are encoded and measured. Null for any other save. */
const extendLedger = (stored, before, after) => {
    const onlyAdds =
        after.length > before.length &&
        stored?.endsWith(JSON.stringify(before[before.length - 1]) + CLOSING) &&
        before.every((entry, i) => entry === after[i]);
    if (!onlyAdds) return null;
    const added = `,${JSON.stringify(after.slice(before.length)).slice(1, -1)}`;
    const storedBytes = lastMeasured.text === stored ? lastMeasured.bytes : bytesIn(stored);
    const bytes = storedBytes + bytesIn(added);
    if (bytes > MAX_VALUE_BYTES) throw new ValueTooLarge();
    lastMeasured = { text: stored.slice(0, -CLOSING.length) + added + CLOSING, bytes };
    return lastMeasured.text;
};

const encodeLedger = ({ data: { payments: before }, texts, outdated }, after) => {
    const hasTwoParts = ![null, encode([])].includes(texts[MORE_PAYMENTS]);
    const isAsStored = !hasTwoParts && !outdated.includes('payments');
    const extended = isAsStored && extendLedger(texts.payments, before, after);
    if (extended) return { payments: extended };

    const whole = encode(after);
    if (fits(whole))
        return { payments: whole, ...(hasTwoParts && { [MORE_PAYMENTS]: encode([]) }) };
    // Only migrating takes a ledger past the limit. It is then kept in two parts, and may not grow.
    if (bytesIn(whole) > bytesIn(encode(before))) throw new ValueTooLarge();
    for (let count = after.length - SPILL_STEP; ; count -= SPILL_STEP) {
        const first = after.slice(0, Math.max(0, count));
        const text = encode(first);
        if (fits(text))
            return {
                payments: text,
                [MORE_PAYMENTS]: encodeWithinLimit(after.slice(first.length)),
            };
    }
};

/** The texts, by key, that store some collections of `after` in place of what is `stored`. */
export const encodeCollections = (keys, stored, after) =>
    Object.assign(
        {},
        ...keys.map((key) =>
            key === 'payments'
                ? encodeLedger(stored, after[key])
                : { [key]: encodeWithinLimit(after[key]) },
        ),
    );
