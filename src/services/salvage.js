import { parse } from './format';

// Takes what is sound from one stored value. What is not comes back as `lost`, a list of
// `{ text }` for a record, `{ field, text }` for a field, and `{ broken }` for the value's own frame.

const BETWEEN_RECORDS = /,(?=\{)/;
// A debt's own lists, and a note, can hold that pattern too.
const MOST_PIECES_IN_A_RECORD = 100;

/** The records that can be cut out of a list that is no longer JSON. The rest stays as text. */
const recordsIn = (text) => {
    const pieces = text
        .slice(text.indexOf('[') + 1)
        .replace(/\]\}?$/, '')
        .split(BETWEEN_RECORDS);
    const records = [];
    for (let from = 0; from < pieces.length; from++) {
        const last = Math.min(pieces.length, from + MOST_PIECES_IN_A_RECORD) - 1;
        let to = from;
        let record = parse(pieces[from]);
        while (!record && to < last) record = parse(pieces.slice(from, ++to + 1).join());
        records.push(record ?? pieces[from]);
        if (record) from = to;
    }
    return records;
};

const FIELD = /"(\w+)":("(?:[^"\\]|\\.)*"|\[[^\]]*\]|[\w.]+)(?=[,}])/g;

const fieldsIn = (text) =>
    Object.fromEntries([...text.matchAll(FIELD)].map(([, name, json]) => [name, parse(json)]));

const asText = (value) => (typeof value === 'string' ? value : (JSON.stringify(value) ?? ''));

const soundRecords = (records, isSound) => {
    const data = [];
    const lost = [];
    for (const record of records) {
        if (isSound(record)) data.push(record);
        else lost.push({ text: asText(record) });
    }
    return { data, lost };
};

const soundFields = (values, fields) => {
    const data = {};
    const lost = [];
    for (const [field, isSound] of Object.entries(fields)) {
        const value = values[field];
        if (isSound(value)) {
            data[field] = value;
        } else {
            lost.push({ field, text: asText(value) });
            if (isSound.item && Array.isArray(value)) data[field] = value.filter(isSound.item);
        }
    }
    return { data, lost };
};

/** The format that a value says it has, even when the rest of it is broken. */
export const formatOf = (text, value) =>
    value ? value.format : Number(/"format":(\d+),/.exec(text)?.[1]);

/** `{ data, lost }` from a stored `text` and its parsed `value`, which should have a shape. */
export const salvage = (text, value, format, { item, fields }) => {
    const stored = value?.data;
    const hasData = item ? Array.isArray(stored) : typeof stored === 'object' && stored !== null;
    const { data, lost } = item
        ? soundRecords(hasData ? stored : recordsIn(text), item)
        : soundFields(hasData ? stored : fieldsIn(text), fields);
    if (hasData && value.format === format) return { data, lost };
    return { data, lost: [...lost.map((each) => ({ ...each, broken: true })), { broken: true }] };
};
