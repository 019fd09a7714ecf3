import { lruMemoize } from '@reduxjs/toolkit';
import { roundUpToUnit, sumOf, UNIT } from '../engine';
import { DIRECTION_MARKS, inSentence } from './direction';
import { LANGUAGE } from './locale';

const unchanged = (cents) => cents;
const roundedUp = (cents) => roundUpToUnit(cents) || 0;

// Half up, which the phones' own formatters do not do. Something owed never reads as nothing.
const rounded = (cents) => (Math.round(cents / UNIT) || Number(cents > 0)) * UNIT;

/** Whole units that add up to the rounded sum. Those that lost most to rounding go up first. */
const shareOut = (amounts, roundSum) => {
    const floors = amounts.map((cents) => Math.floor(cents / UNIT) * UNIT);
    const lost = (index) => amounts[index] - floors[index];
    const raised = amounts
        .map((_, index) => index)
        .sort((a, b) => lost(b) - lost(a) || a - b)
        .slice(0, (roundSum(sumOf(amounts, Number)) - sumOf(floors, Number)) / UNIT);
    return floors.map((cents, index) => (raised.includes(index) ? cents + UNIT : cents));
};

/** The locale's own symbol wins. Ours stands in where the locale has only the code. */
const currencyFormat = (currency, symbol, decimals) => {
    const intl = new Intl.NumberFormat(LANGUAGE, {
        style: 'currency',
        currency,
        minimumFractionDigits: decimals,
        maximumFractionDigits: decimals,
    });
    const standIn = inSentence(symbol);
    return (cents) => intl.format(cents / UNIT).replace(currency, () => standIn);
};

const formatterFor = lruMemoize(
    (currency, symbol, hideCents) => {
        const plain = currencyFormat(currency, symbol, hideCents ? 0 : 2);
        const format = (cents) => inSentence(plain(cents));
        const [shown, due] = hideCents ? [rounded, roundedUp] : [unchanged, unchanged];
        const parts = (roundSum) => (amounts) =>
            (hideCents ? shareOut(amounts, roundSum) : amounts).map(format);
        return Object.assign((cents) => format(shown(cents)), {
            due: (cents) => format(due(cents)),
            difference: (cents, other) => shown(cents) - shown(other),
            parts: parts(shown),
            dueParts: parts(due),
            withoutCents: () => formatterFor(currency, symbol, true),
        });
    },
    { maxSize: 2 },
);

/**
 * A function from cents to text. The same settings always give the same function. With cents
 * hidden, `money.due` rounds an amount to pay up, and `money.parts` and `money.dueParts` round a
 * list so that it adds up to what `money` or `money.due` shows for its sum. `money.difference` gives
 * the cents between two amounts as they are shown.
 */
export const moneyFormatter = ({ currencyCode, currencySymbol }, hideCents = false) =>
    formatterFor(currencyCode, currencySymbol, hideCents);

const plainFormat = new Intl.NumberFormat(LANGUAGE, { maximumFractionDigits: 4 });

export const formatCount = (number) => plainFormat.format(number);

/** The symbol that this currency's amounts show, and whether it stands left of the digits. */
export const currencySign = ({ currencyCode, currencySymbol }) => {
    // Hermes on iOS has no formatToParts, so the symbol is what surrounds a lone zero.
    const zero = currencyFormat(currencyCode, currencySymbol, 0)(0);
    const [before, after] = zero
        .split(formatCount(0))
        .map((side) => side.replace(DIRECTION_MARKS, '').trim());
    const rightToLeft = zero.startsWith('\u200f');
    return { symbol: inSentence(before || after), onLeft: Boolean(before) !== rightToLeft };
};

export const formatApr = (aprPercent) => `${formatCount(aprPercent)}% APR`;

/** For an axis: 250k, 1.5M. */
export const formatRough = (cents) => {
    const units = cents / UNIT;
    const [scale, suffix] = [
        [1e9, 'B'],
        [1e6, 'M'],
        [1e3, 'k'],
    ].find(([least]) => units >= least) ?? [1, ''];
    return formatCount(units / scale) + suffix;
};
