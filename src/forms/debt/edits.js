import { DEBT_TYPES } from '../../constants/catalog';
import { dayIn, dayOfMonth, isDay, MAX_DUE_DAY, monthOf } from '../../engine';
import { readApr, readDueDay } from '../readers';
import { worksOutRate } from './rateField';

/** A card or a falling minimum has no term to work a rate out from. */
const noRateWorkedOut = (typed) => worksOutRate(typed) && { apr: undefined };

// What one edit does to the typed text, where it touches more than its own field.
const EDITS = {
    nextPayment: (typed, day) =>
        isDay(day) && dayOfMonth(day) <= MAX_DUE_DAY
            ? { nextPayment: day, dueDay: String(dayOfMonth(day)) }
            : { nextPayment: day },

    dueDay: ({ nextPayment }, dueDay) => {
        const { value } = readDueDay(dueDay);
        return value && isDay(nextPayment)
            ? { dueDay, nextPayment: dayIn(monthOf(nextPayment), value) }
            : { dueDay };
    },

    // Only a card has the control that takes `balanceIsToday` back.
    type: (typed, type) => ({
        type,
        ...(DEBT_TYPES.get(type).isCard
            ? noRateWorkedOut(typed)
            : typed.balanceIsToday && { balanceIsToday: false }),
    }),

    balanceIsToday: (_, balanceIsToday) => ({ balanceIsToday, balanceAsOf: undefined }),

    formula: (typed, formula) => ({ formula, ...noRateWorkedOut(typed) }),

    /** `apr` is the rate on the screen. An offer moves it to the time after the offer. */
    addChange: ({ added = [] }, { kind, apr }) => {
        const key = `new${added.length + 1}`;
        const becomesFree = kind === 'offer' && readApr(apr).value > 0;
        return {
            added: [...added, { key, kind }],
            ...(becomesFree && { apr: '0', [`${key}Apr`]: apr }),
        };
    },

    /** An offer that was only just added gives the usual rate back. */
    removeChange: (typed, key) => {
        const { added = [], removed = [] } = typed;
        const usual = typed[`${key}Apr`];
        const first = added.find((row) => row.kind === 'offer' && !removed.includes(row.key));
        const givesBack = first?.key === key && !readApr(usual).error;
        return { removed: [...removed, key], ...(givesBack && { apr: usual }) };
    },

    /** For a debt that has grown above what was borrowed. */
    startFromCurrent: ({ currentBalance }) => ({
        originalBalance: currentBalance,
        balanceWas: 'today',
    }),
};

// The fields whose filled-in text follows the others until it is typed over.
const FOLLOWS = /^(payment|escrow|currentBalance|(new|on)\d+(Payment|BuiltUp))$/;

const without = (typed, name) => {
    const { [name]: _, ...rest } = typed;
    return rest;
};

/**
 * `was` is the text that a key changed. Typing that ends on the text that it began from is undone,
 * so that the field follows the others again. A value of undefined does the same.
 */
export const editDebtDraft = ({ undo, ...typed }, name, value, was) => {
    if (value === undefined) return without(typed, name);
    const edited = { ...typed, ...(EDITS[name]?.(typed, value) ?? { [name]: value }) };
    if (was === undefined || !FOLLOWS.test(name)) return edited;
    const start = undo?.name === name ? undo : { name, text: was, typed };
    return value === start.text ? start.typed : { ...edited, undo: start };
};
