import { parse } from './format';

// Takes what is sound from one stored value. What is not comes back as `lost`, a list of
// `{ text }` for a record, `{ field, text }` for a field, and `{ broken }` for the value's own frame.

// A debt can hold any number of spans, and a span is never a record.
const BETWEEN_RECORDS = /,(?=\{(?!"from":))/;
const BETWEEN_FIELDS = /,(?=")/;
const FIELD_END = /(,|\}\})$/;
// A record's own lists, and its text, can hold those patterns too.
const MOST_PIECES_IN_A_RECORD = 100;

/** What `read` makes of each run of pieces that is whole. The rest stay as text. */
const wholeRuns = (pieces, read, mostPieces) => {
    const runs = [];
    for (let from = 0; from < pieces.length; from++) {
        const last = Math.min(pieces.length, from + mostPieces) - 1;
        let to = from;
        let run = read(pieces[from]);
        while (!run && to < last) run = read(pieces.slice(from, ++to + 1).join());
        runs.push(run ?? pieces[from]);
        if (run) from = to;
    }
    return runs;
};

/** The records that can be cut out of a list that is no longer JSON. */
const recordsIn = (text) => {
    const list = text.slice(text.indexOf('[') + 1).replace(/\]\}?$/, '');
    return wholeRuns(list.split(BETWEEN_RECORDS), parse, MOST_PIECES_IN_A_RECORD);
};

/** The same for an object's fields. Of two with one name, the later is from inside another. */
const fieldsIn = (text) => {
    const pieces = text.slice(text.indexOf('{', 1) + 1).split(BETWEEN_FIELDS);
    // A number may be cut short, so the last field counts only if something follows it.
    const last = pieces.pop();
    if (FIELD_END.test(last)) pieces.push(last.replace(FIELD_END, ''));
    const fields = wholeRuns(pieces, (field) => parse(`{${field}}`), Infinity);
    return Object.assign({}, ...fields.filter((field) => typeof field === 'object').reverse());
};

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
