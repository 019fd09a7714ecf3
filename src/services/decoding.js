import { FORMAT, KEYS, MORE_PAYMENTS, NewerData, parse, SHAPES, VALUE_KEYS } from './format';
import { migrate, OLD_SHAPES } from './migration';
import { formatOf, salvage } from './salvage';

/**
 * Something that could not be read.
 *
 * @typedef {object} Damage
 * @property {string} key The collection it was in, or 'commit' for the record of a save.
 * @property {string} [field] Which setting, or which part of the plan.
 * @property {string} [name] The debt that it is or belongs to, where that can be told.
 * @property {boolean} [broken] The value is cut off or garbled, so what is gone can't be counted.
 * @property {boolean} [orphan] A sound entry whose debt is not there.
 */

const SHAPES_BY_FORMAT = new Map([...OLD_SHAPES, [FORMAT, SHAPES]]);

// A second copy of a large ledger could leave no room to save the first.
const LONGEST_KEPT_WHOLE = 100_000;

const collectionOf = (key) => (key === MORE_PAYMENTS ? 'payments' : key);

/** Each stored value as `{ key, format, data, lost }`. */
const readValues = (texts) => {
    const parsed = VALUE_KEYS.filter((key) => texts[key] !== null).map((key) => {
        const value = parse(texts[key]);
        return { key, value, stated: formatOf(texts[key], value) };
    });
    if (parsed.some(({ stated }) => stated > FORMAT)) throw new NewerData();
    // A value that has lost its format is most likely in that of the others.
    const usual = parsed.find(({ stated }) => SHAPES_BY_FORMAT.has(stated))?.stated ?? FORMAT;
    return parsed.map(({ key, value, stated }) => {
        const format = SHAPES_BY_FORMAT.has(stated) ? stated : usual;
        const shape = SHAPES_BY_FORMAT.get(format)[collectionOf(key)];
        return { key, format, ...salvage(texts[key], value, format, shape) };
    });
};

const dropRecords = (value, isKept, about) => {
    const dropped = new Set(value.data.filter((record) => !isKept(record)));
    for (const record of dropped) value.lost.push({ ...about, text: JSON.stringify(record) });
    value.data = value.data.filter((record) => !dropped.has(record));
};

/** Leaves each id to one debt, and each entry with a debt. Gives the debts by id. */
const dropStrays = (values) => {
    const debts = new Map();
    for (const value of values) {
        if (value.key === 'debts') {
            dropRecords(value, (debt) => !debts.has(debt.id) && debts.set(debt.id, debt));
        } else if (collectionOf(value.key) === 'payments') {
            dropRecords(value, ({ debtId }) => debts.has(debtId), { orphan: true });
        }
    }
    return debts;
};

const quoted = (text, field) =>
    parse(new RegExp(`"${field}":("(?:[^"\\\\]|\\\\.)*")`).exec(text)?.[1]);

const damageOf = ({ key, lost }, debts) =>
    lost.map(({ text = '', ...about }) => ({
        ...about,
        key: collectionOf(key),
        name: key === 'debts' ? quoted(text, 'name') : debts.get(quoted(text, 'debtId'))?.name,
    }));

const unreadableText = (whole, lost) =>
    whole.length <= LONGEST_KEPT_WHOLE ? whole : lost.map(({ text }) => text).join('\n');

/**
 * What some stored texts hold: `data` in today's format, any `damage` with its `unreadable` texts,
 * and the `outdated` collections, which are not stored as `data` has them.
 */
export const decode = (texts, defaults, today) => {
    const values = readValues(texts);
    const debts = dropStrays(values);
    const stored = {};
    const formats = {};
    for (const { key, format, data } of values) {
        const name = collectionOf(key);
        stored[name] = stored[name]?.concat(data) ?? data;
        formats[name] ??= format;
    }
    const isOld = values.some(({ format }) => format !== FORMAT);
    const read = isOld ? migrate(stored, formats, today) : stored;
    const damaged = values.filter(({ lost }) => lost.length > 0);
    return {
        data: {
            ...defaults,
            ...read,
            plan: { ...defaults.plan, ...read.plan },
            settings: { ...defaults.settings, ...read.settings },
        },
        damage: damaged.flatMap((value) => damageOf(value, debts)),
        unreadable: damaged.map(({ key, lost }) => unreadableText(texts[key], lost)),
        outdated: isOld ? KEYS : damaged.map(({ key }) => collectionOf(key)),
    };
};
