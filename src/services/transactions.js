import { removeAside } from './aside';
import { finishDeletion, markDeleted } from './deletion';
import { DiskFailure, ignoreDiskFailure } from './disk';
import { encode, FORMAT, KEYS, NewerData, parse, VALUE_KEYS } from './format';
import { flag, listOf, shape } from './shapes';

const COMMIT = 'commit';
const RESERVE = 'commit.room';
const staged = (key) => `${key}.next`;
const SCRATCH_KEYS = [COMMIT, RESERVE, ...VALUE_KEYS.map(staged)];
const ALL_KEYS = [...VALUE_KEYS, ...SCRATCH_KEYS];

/** Shorter than any stored value, so that it can take the place of one when storage is full. */
const ERASED = '{"erase":true}';

const isCommit = shape({ keys: listOf((key) => VALUE_KEYS.includes(key)), erase: flag });

const textsOf = (keys, textOf) => Object.fromEntries(keys.map((key) => [key, textOf(key)]));

/** What the keys mean, given any change that was stopped part-way. */
const interpret = (found) => {
    const commit = parse(found[COMMIT]);
    if (commit?.format > FORMAT) throw new NewerData();
    const isSound = isCommit(commit?.data);
    const erasedBy =
        isSound && commit.data.erase ? COMMIT : ALL_KEYS.find((key) => found[key] === ERASED);
    if (erasedBy) return { erasedBy, texts: textsOf(VALUE_KEYS, () => null), brokenCommit: null };

    // The record is written last, so even a damaged one shows that all the values were staged.
    const hasStaged = (key) => found[COMMIT] !== null && found[staged(key)] !== null;
    const named = isSound ? commit.data.keys : VALUE_KEYS;
    const copies = textsOf(named.filter(hasStaged), (key) => found[staged(key)]);
    const texts = { ...textsOf(VALUE_KEYS, (key) => found[key]), ...copies };
    const deletion = finishDeletion(texts);
    return {
        texts: { ...texts, ...deletion },
        brokenCommit: isSound && named.every(hasStaged) ? null : found[COMMIT],
        writes: [
            [RESERVE, null],
            ...Object.entries(copies),
            ...SCRATCH_KEYS.map((key) => [key, null]),
            ...Object.entries(deletion),
        ],
    };
};

/**
 * All-or-nothing changes to the stored texts. Calls must not overlap.
 *
 * One write decides each change. What follows it can be worked out from the keys alone, so any
 * launch or tab can finish it.
 */
export const createTransactions = (disk) => {
    // iOS keeps a failed write in its cache and may flush it later, so it has to be undone.
    const failed = new Map();

    const inspect = async () => {
        const texts = await Promise.all(ALL_KEYS.map(disk.get));
        const found = Object.fromEntries(ALL_KEYS.map((key, i) => [key, texts[i]]));
        for (const [key, { text, before }] of failed) {
            if (found[key] === text) found[key] = before;
            else failed.delete(key);
        }
        return interpret(found);
    };

    const removeAll = async (last) => {
        for (const key of ALL_KEYS.filter((each) => each !== last)) await disk.put(key, null);
        await removeAside(disk);
        if (last) await disk.put(last, null);
    };

    /** Leaves the keys holding what they mean, and nothing else. */
    const settle = async () => {
        const { erasedBy, writes } = await inspect();
        for (const [key, { before }] of failed) {
            await disk.put(key, before);
            failed.delete(key);
        }
        if (erasedBy) return removeAll(erasedBy);
        for (const [key, text] of writes) {
            if ((await disk.get(key)) !== text) await disk.put(key, text);
        }
    };

    const decide = async (key, text) => {
        const before = await disk.get(key).catch(ignoreDiskFailure);
        try {
            await disk.put(key, text);
        } catch (error) {
            if (before !== undefined) failed.set(key, { text, before });
            throw error;
        }
    };

    const transact = async (change) => {
        await settle();
        try {
            await change();
        } finally {
            // The outcome is decided by now. What fails here is done again before the next change.
            await settle().catch(ignoreDiskFailure);
        }
    };

    const stageAndCommit = async (values) => {
        let growth = 0;
        for (const [key, text] of values) {
            const old = await disk.get(key);
            growth += Math.max(0, text.length - (old?.length ?? -key.length));
            await disk.put(staged(key), text);
        }
        // A change that counted, but had no room to be copied into place, would block all others.
        if (growth > 0) await disk.put(RESERVE, ' '.repeat(growth));
        await decide(COMMIT, encode({ keys: values.map(([key]) => key), erase: false }));
    };

    /** The key that now says that all is erased, if any would take it. */
    const markErased = async () => {
        for (const key of [COMMIT, ...KEYS]) {
            if (await decide(key, ERASED).then(() => true, ignoreDiskFailure)) return key;
        }
        return null;
    };

    return {
        /** `texts` by key, and the text of a `brokenCommit`. Reading never writes. */
        read: async () => {
            const { texts, brokenCommit } = await inspect();
            return { texts, brokenCommit };
        },

        write: (texts) =>
            transact(() => {
                const values = Object.entries(texts);
                return values.length === 1 ? decide(...values[0]) : stageAndCommit(values);
            }),

        deleteDebt: (id) =>
            transact(async () => {
                const before = await disk.get('debts');
                const marked = markDeleted(before, id);
                if (marked === before) throw new DiskFailure('The debts could not be repaired');
                await decide('debts', marked);
            }),

        settle,

        erase: async () => {
            const marked = await markErased();
            if (marked) {
                failed.clear();
                return removeAll(marked).catch(ignoreDiskFailure);
            }
            // Storage that takes no write at all may still let keys go.
            await removeAll().catch(async (error) => {
                await settle().catch(ignoreDiskFailure);
                throw error;
            });
        },
    };
};
