import {
    CHANGE_KINDS,
    isDay,
    MAX_APR,
    MAX_DUE_DAY,
    MAX_TERM,
    RATE_BASES,
    STRATEGIES,
} from '../engine';
import { BADGES, CURRENCIES, DEBT_TYPES } from '../constants/catalog';

// The stored format. Plain predicates check it: yup is too slow for 5,000 entries at launch.

const FORMAT = 2;

/** Stored data that must be neither used nor overwritten. `kind` is 'damaged' or 'newer'. */
export class UnreadableData extends Error {
    constructor(kind) {
        super(`Stored data is ${kind}`);
        this.kind = kind;
    }
}

const text = (value) => typeof value === 'string';
const flag = (value) => typeof value === 'boolean';
const moment = (value) => text(value) && !Number.isNaN(Date.parse(value));
const whole = (least, most) => (value) =>
    Number.isInteger(value) && value >= least && value <= most;
const cents = whole(1, Number.MAX_SAFE_INTEGER);
const centsOrNone = whole(0, Number.MAX_SAFE_INTEGER);
const percent = (value) => Number.isFinite(value) && value >= 0 && value <= MAX_APR;
const month = (value) => text(value) && /^[1-9]\d{3}-(0[1-9]|1[0-2])$/.test(value);
const optional = (check) => (value) => value === undefined || check(value);
const orNull = (check) => (value) => value === null || check(value);
const listOf = (check) => (value) => Array.isArray(value) && value.every(check);
const shape = (fields) => {
    const names = Object.keys(fields);
    return (value) => value != null && names.every((name) => fields[name](value[name]));
};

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
            bills !== null &&
            Object.entries(bills).every(([key, asked]) => month(key) && centsOrNone(asked)),
    ),
});
const balanceEntry = shape({
    ...entry,
    setBalance: centsOrNone,
    opening: flag,
    amount: (value) => value === undefined,
});

const change = shape({
    kind: (kind) => CHANGE_KINDS.includes(kind),
    date: isDay,
    aprPercent: optional(percent),
    payment: optional(cents),
    paymentIsManual: optional(flag),
    deferredInterest: optional(centsOrNone),
    deferredFrom: optional(month),
});

const COLLECTIONS = {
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
            changes: listOf(change),
            pauses: listOf(shape({ from: month, until: month })),
            missedBills: listOf(month),
            billsFrom: orNull(isDay),
        }),
    ),
    payments: listOf((value) => payment(value) || balanceEntry(value)),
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

export const KEYS = Object.keys(COLLECTIONS);

const CHECKS = {
    ...COLLECTIONS,
    commit: shape({ keys: listOf((key) => KEYS.includes(key)), erase: flag }),
};

export const encode = (data) => JSON.stringify({ format: FORMAT, data });

export const decode = (key, stored) => {
    let value;
    try {
        value = JSON.parse(stored);
    } catch {
        throw new UnreadableData('damaged');
    }
    if (value?.format > FORMAT) throw new UnreadableData('newer');
    if (value?.format !== FORMAT || !CHECKS[key](value.data)) throw new UnreadableData('damaged');
    return value.data;
};
