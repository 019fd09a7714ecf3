import { CHANGE_KINDS, isDay, MAX_DUE_DAY, MAX_TERM, RATE_BASES, STRATEGIES } from '../engine';
import { BADGES, CURRENCIES, DEBT_TYPES } from '../constants/catalog';
import {
    absent,
    cents,
    centsOrNone,
    either,
    flag,
    listOf,
    moment,
    month,
    optional,
    orNull,
    percent,
    shape,
    text,
    whole,
} from './shapes';

// The stored format. docs/storage.md describes each field.

export const FORMAT = 2;

const entry = { id: text, debtId: text, date: isDay };
const payment = shape({
    ...entry,
    amount: cents,
    bill: orNull(month),
    note: orNull(text),
    statedInterest: optional(centsOrNone),
    escrow: optional(cents),
    settles: optional(
        (bills) =>
            typeof bills === 'object' &&
            bills !== null &&
            Object.entries(bills).every(([key, asked]) => month(key) && centsOrNone(asked)),
    ),
});
const balanceEntry = shape({
    ...entry,
    setBalance: centsOrNone,
    opening: flag,
    amount: absent,
});

const changeFields = shape({
    kind: (kind) => CHANGE_KINDS.includes(kind),
    date: isDay,
    aprPercent: optional(percent),
    payment: optional(cents),
    paymentIsManual: optional(flag),
    deferredInterest: optional(centsOrNone),
    deferredFrom: optional(month),
});

const change = (value) =>
    changeFields(value) && (absent(value.deferredInterest) || month(value.deferredFrom));

export const SHAPES = {
    debts: listOf(
        shape({
            id: text,
            name: text,
            type: (type) => DEBT_TYPES.has(type),
            originalBalance: cents,
            aprPercent: percent,
            rateBasis: (basis) => RATE_BASES.includes(basis),
            termMonths: whole(1, MAX_TERM),
            termStartsOn: isDay,
            payment: cents,
            paymentIsManual: flag,
            startDate: isDay,
            dueDay: whole(1, MAX_DUE_DAY),
            createdAt: moment,
            enteredOn: isDay,
            clearsInTerm: flag,
            byMonth: flag,
            escrow: centsOrNone,
            minimum: orNull(shape({ percent, plusInterest: flag, floor: cents })),
            rollsOver: flag,
            rolloverLapsed: optional(flag),
            changes: listOf(change),
            pauses: listOf(shape({ from: month, until: month })),
            missedBills: listOf(month),
            billsFrom: orNull(isDay),
        }),
    ),
    payments: listOf(either(payment, balanceEntry)),
    plan: shape({
        extraMonthly: centsOrNone,
        strategy: (strategy) => STRATEGIES.includes(strategy),
        order: listOf(text),
        oneOffs: listOf(shape({ id: text, month, amount: cents, yearly: flag })),
    }),
    settings: shape({
        currencyCode: (code) => CURRENCIES.has(code),
        currencySymbol: text,
        hideCents: flag,
        roundUpTen: flag,
        motionEnabled: flag,
        disclaimerAccepted: flag,
    }),
    badges: listOf(
        shape({ badgeId: (id) => BADGES.has(id), debtId: orNull(text), unlockedAt: moment }),
    ),
};

export const KEYS = Object.keys(SHAPES);

/** Holds the end of a ledger that outgrew one value by being migrated. */
export const MORE_PAYMENTS = 'payments.more';

export const VALUE_KEYS = [...KEYS, MORE_PAYMENTS];

export const encode = (data) => JSON.stringify({ format: FORMAT, data });

/** The value of some JSON; undefined where it has none. */
export const parse = (json) => {
    try {
        return JSON.parse(json);
    } catch {
        return undefined;
    }
};

/** The stored data is from a later release, and must be neither used nor overwritten. */
export class NewerData extends Error {}

/** A change would store something that a launch could not read. */
export class InvalidData extends Error {}

/** Throws unless each record that a change brings is in the format. */
export const checkRecords = (before, after) => {
    for (const key of KEYS.filter((each) => after[each] !== before[each])) {
        const { item } = SHAPES[key];
        const isSound = item
            ? after[key].every((record, i) => record === before[key][i] || item(record))
            : SHAPES[key](after[key]);
        if (!isSound) throw new InvalidData(`A change to "${key}" breaks the stored format`);
    }
};
