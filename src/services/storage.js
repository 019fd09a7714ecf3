import { keepAside } from './aside';
import { decode } from './decoding';
import { createDisk, ignoreDiskFailure } from './disk';
import { encodeCollections, ValueTooLarge } from './encoding';
import { checkRecords, InvalidData, KEYS, VALUE_KEYS } from './format';
import { createTransactions } from './transactions';

const checkOwners = ({ debts, payments }) => {
    const ids = new Set(debts.map(({ id }) => id));
    if (ids.size < debts.length) throw new InvalidData('Two debts share an id');
    if (!payments.every(({ debtId }) => ids.has(debtId)))
        throw new InvalidData('An entry has no debt');
};

/**
 * The app's data over a key-value backend. `defaults()` is the data of an empty app. Calls must
 * not overlap, here or in another tab, and each turn begins with `read`.
 */
export const createStorage = (backend, tabs, defaults) => {
    const disk = createDisk(backend, tabs.noteWrite);
    const transactions = createTransactions(disk);
    // The texts last seen, with what `decode` made of them.
    let stored = null;

    const noteStored = (data, texts) => {
        stored = { data, texts, brokenCommit: null, damage: [], unreadable: [], outdated: [] };
    };

    /** Stores what has changed, and with it all that is still in an old format or damaged. */
    const write = async (after) => {
        const { data, texts, unreadable, outdated } = stored;
        const keys = KEYS.filter((key) => after[key] !== data[key] || outdated.includes(key));
        const values = Object.entries(encodeCollections(keys, stored, after));
        const changed = Object.fromEntries(values.filter(([key, text]) => text !== texts[key]));
        await keepAside(disk, unreadable);
        if (Object.keys(changed).length > 0) await transactions.write(changed);
        else if (stored.brokenCommit !== null) await transactions.settle();
        noteStored(after, { ...texts, ...changed });
    };

    /** A migration or repair that finds no room is kept in memory, and goes with the next save. */
    const catchUp = async () => {
        if (stored.outdated.length + stored.unreadable.length === 0) return;
        await write(stored.data).catch((error) => {
            if (!(error instanceof ValueTooLarge)) ignoreDiskFailure(error);
        });
    };

    return {
        /**
         * The `data` that is really stored, and any `damage` that the user has not yet accepted.
         * Unless it is `afresh`, a phone is trusted to hold what was last read or written.
         */
        read: async ({ today, afresh }) => {
            if (afresh || tabs.shareStorage) disk.forget();
            const { texts, brokenCommit } = await transactions.read();
            const isKnown =
                stored?.brokenCommit === brokenCommit &&
                VALUE_KEYS.every((key) => texts[key] === stored.texts[key]);
            if (!isKnown) {
                stored = { ...decode(texts, defaults(), today), texts, brokenCommit };
                if (brokenCommit !== null) {
                    stored.damage.push({ key: 'commit' });
                    stored.unreadable.push(brokenCommit);
                }
            }
            return { data: stored.data, damage: stored.damage };
        },

        /** Takes the data last read as the app's, damage and all, and stores it in today's format. */
        accept: () => {
            stored.damage = [];
            return catchUp();
        },

        /** Stores `after` in place of the data last read, all or nothing, whatever it changes. */
        save: async (after) => {
            const { data: before } = stored;
            if (KEYS.every((key) => after[key] === before[key])) return;
            checkRecords(before, after);
            checkOwners(after);
            await write(after);
        },

        /**
         * Removes a debt, its entries and its place in the plan's order, and needs no free room.
         * `after` is the data without them, and must differ in nothing else.
         */
        deleteDebt: async (id, after) => {
            if (!stored.data.debts.some((debt) => debt.id === id)) return;
            await catchUp();
            await transactions.deleteDebt(id);
            const { texts } = (await transactions.read().catch(ignoreDiskFailure)) ?? stored;
            stored = { ...stored, data: after, texts };
            await catchUp();
        },

        erase: async () => {
            disk.forget();
            await transactions.erase();
            stored = null;
        },
    };
};
