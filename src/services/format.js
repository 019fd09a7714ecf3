import {
    CHANGE_KINDS,
    isDay,
    MAX_DUE_DAY,
    MAX_MONTHS,
    MAX_TERM,
    RATE_BASES,
    STRATEGIES,
} from '../engine';
import { BADGES, CURRENCIES, DEBT_TYPES } from '../constants/catalog';
import {
    absent,
    cents,
    centsOrNone,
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

export const FORMAT = 3;

const oneOf =
    (...values) =>
    (value) =>
        values.includes(value);

const entryOf = (fields) => shape({ id: text, debtId: text, date: isDay, ...fields });

const ENTRIES = new Map(
    Object.entries({
        payment: entryOf({
            amount: cents,
            note: orNull(text),
            bill: optional(orNull(month)),
            alsoBills: optional(listOf(month)),
            planned: optional(flag),
            statedInterest: optional(centsOrNone),
            statedEscrow: optional(centsOrNone),
            payoff: optional(oneOf('ours', 'lenders')),
            automatic: optional(flag),
            forMonth: optional(month),
            beforeBalance: optional(flag),
        }),
        balance: entryOf({
            setBalance: centsOrNone,
            opening: flag,
            leavesOpen: optional(month),
            extraSent: optional(cents),
        }),
        transfer: entryOf({ amount: cents, toDebtId: text, whole: flag }),
    }),
);

const entry = (value) => ENTRIES.get(value?.kind)?.(value) ?? false;

const changeFields = shape({
    kind: oneOf(...CHANGE_KINDS),
    date: isDay,
    aprPercent: optional(percent),
    payment: optional(cents),
    paymentIsManual: optional(flag),
    proposed: optional(flag),
    spending: optional(centsOrNone),
    deferredInterest: optional(centsOrNone),
    deferredFrom: optional(month),
    builtUpEstimated: optional(flag),
});

const change = (value) =>
    changeFields(value) && (absent(value.deferredInterest) || month(value.deferredFrom));

const BUDGET = {
    strategy: oneOf(...STRATEGIES),
    extraMonthly: centsOrNone,
    monthlyTotal: orNull(centsOrNone),
    budgetChanges: listOf(
        shape({ id: text, month, holds: oneOf('extra', 'total'), amount: centsOrNone }),
    ),
};

const fromOffer = shape({
    moved: cents,
    fee: centsOrNone,
    cashFee: centsOrNone,
    budget: optional(shape({ before: shape(BUDGET), after: shape(BUDGET) })),
    broughtIn: optional(listOf(text)),
});

const startingFigures = shape({
    endsIn: orNull(month),
    interest: orNull(centsOrNone),
    leeway: shape({ months: whole(0, MAX_MONTHS), interest: centsOrNone }),
    owed: listOf(centsOrNone),
    debts: listOf(shape({ id: text, name: text, planned: flag, cost: Number.isSafeInteger })),
});

/** With only its day, the figures are still to be worked out. */
const startingPlan = (value) => isDay(value?.on) && (absent(value.owed) || startingFigures(value));

export const SHAPES = {
    debts: listOf(
        shape({
            id: text,
            name: text,
            type: (type) => DEBT_TYPES.has(type),
            originalBalance: cents,
            aprPercent: percent,
            rateBasis: oneOf(...RATE_BASES),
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
            rolloverLapsed: flag,
            formulaSince: orNull(isDay),
            balloon: centsOrNone,
            spending: centsOrNone,
            creditLimit: orNull(cents),
            leftOut: flag,
            autopayFrom: orNull(month),
            fromOffer: orNull(fromOffer),
            changes: listOf(change),
            pauses: listOf(shape({ from: month, until: month })),
            formerBills: listOf(
                shape({ from: month, until: month, payment: centsOrNone, escrow: centsOrNone }),
            ),
            missedBills: listOf(month),
            billsFrom: orNull(isDay),
        }),
    ),
    payments: listOf(entry),
    plan: shape({
        ...BUDGET,
        order: listOf(text),
        skips: listOf(month),
        oneOffs: listOf(
            shape({
                id: text,
                month,
                amount: cents,
                yearly: flag,
                name: orNull(text),
                sent: listOf(shape({ month, on: month })),
            }),
        ),
        startingPlan: orNull(startingPlan),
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
