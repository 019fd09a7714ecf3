import { decode, encode, KEYS } from './format';

const COMMIT = 'commit';
const staged = (key) => `${key}.next`;

/** Android writes a larger value, but cannot read it back. */
const MAX_VALUE_BYTES = 1_900_000;

export class ValueTooLarge extends Error {}

const encodeWithinLimit = (data) => {
    const stored = encode(data);
    if (new TextEncoder().encode(stored).length > MAX_VALUE_BYTES) throw new ValueTooLarge();
    return stored;
};

/**
 * All-or-nothing saves over a key-value backend. Calls must not overlap.
 *
 * A change to one key is one write. A wider change is staged beside its keys, takes effect when
 * the commit record is written, and is then copied into place.
 */
export const createStorage = (backend) => {
    // What each key must still be set to (null: removed) before the backend is at rest.
    let unsettled = null;

    const settle = async () => {
        if (!unsettled) return;
        for (const [key, stored] of unsettled) {
            await (stored === null ? backend.removeItem(key) : backend.setItem(key, stored));
        }
        await backend.removeItem(COMMIT);
        for (const key of KEYS) await backend.removeItem(staged(key));
        unsettled = null;
    };

    // The outcome is decided by now. What fails here is done again before the next save.
    const settleLater = () => settle().catch(() => {});

    const commit = async (values, erase) => {
        await backend.setItem(COMMIT, encode({ keys: values.map(([key]) => key), erase }));
        unsettled = values;
        await settleLater();
    };

    return {
        /** The collections that are stored. Reading never writes. */
        load: async () => {
            const record = await backend.getItem(COMMIT);
            const { keys, erase } = record === null ? { keys: [] } : decode(COMMIT, record);
            const values = await Promise.all(
                KEYS.map(async (key) => {
                    if (erase) return [key, null];
                    if (!keys.includes(key)) return [key, await backend.getItem(key)];
                    // A staged value that has gone missing is damage, not an empty collection.
                    return [key, (await backend.getItem(staged(key))) ?? ''];
                }),
            );
            const present = values.filter(([, stored]) => stored !== null);
            const collections = present.map(([key, stored]) => [key, decode(key, stored)]);
            // Staged values may be left from a stop, with or without their record.
            unsettled = values.filter(([key]) => keys.includes(key));
            return Object.fromEntries(collections);
        },

        save: async (before, after) => {
            const keys = KEYS.filter((key) => after[key] !== before[key]);
            if (keys.length === 0) return;
            const values = keys.map((key) => [key, encodeWithinLimit(after[key])]);
            await settle();
            try {
                if (values.length === 1) return await backend.setItem(...values[0]);
                for (const [key, stored] of values) await backend.setItem(staged(key), stored);
                await commit(values, false);
            } catch (error) {
                // iOS keeps a failed write in its cache and may flush it later, so undo it.
                unsettled = keys.map((key) => [key, encode(before[key])]);
                await settleLater();
                throw error;
            }
        },

        erase: async () => {
            try {
                await commit(
                    KEYS.map((key) => [key, null]),
                    true,
                );
            } catch (error) {
                unsettled ??= [];
                await settleLater();
                throw error;
            }
        },
    };
};
