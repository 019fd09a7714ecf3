import { lruMemoize } from '@reduxjs/toolkit';
import { LANGUAGE } from './locale';

const digits = (hideCents) => {
    const decimals = hideCents ? 0 : 2;
    return { minimumFractionDigits: decimals, maximumFractionDigits: decimals };
};

// Rounded here, half up, because the phones' own formatters round a half to even.
const nearestUnit = (cents) => (Math.round(cents / 100) || 0) * 100;

const formatterFor = lruMemoize(
    (currency, symbol, hideCents) => {
        const intl = new Intl.NumberFormat(LANGUAGE, {
            style: 'currency',
            currency,
            ...digits(hideCents),
        });
        const format = (cents) => intl.format(cents / 100).replace(currency, () => symbol);
        const shown = (cents) => (hideCents ? nearestUnit(cents) : cents);
        // Something owed never reads as nothing.
        const owed = (cents) => (cents > 0 ? shown(cents) || 100 : shown(cents));
        const due = (cents) => (hideCents ? Math.ceil(cents / 100) * 100 : cents);
        const parts = (amounts, total) => {
            const rounded = amounts.map(shown);
            const sum = (list) => list.reduce((a, b) => a + b, 0);
            rounded[amounts.indexOf(Math.max(...amounts))] += total(sum(amounts)) - sum(rounded);
            return rounded.map(format);
        };
        return Object.assign((cents) => format(owed(cents)), {
            due: (cents) => format(due(cents)),
            parts: (amounts) => parts(amounts, owed),
            dueParts: (amounts) => parts(amounts, due),
        });
    },
    { maxSize: 2 },
);

/**
 * A function from cents to text. The same settings always give the same function. With cents
 * hidden, `money.due` rounds an amount to pay up, and `money.parts` and `money.dueParts` round a
 * list so that it adds up to what `money` or `money.due` shows for its sum.
 */
export const moneyFormatter = ({ currencyCode, currencySymbol }, hideCents = false) =>
    formatterFor(currencyCode, currencySymbol, hideCents);

const plainFormat = new Intl.NumberFormat(LANGUAGE, { maximumFractionDigits: 4 });

export const formatCount = (number) => plainFormat.format(number);

export const formatApr = (aprPercent) => `${formatCount(aprPercent)}% APR`;

/** For an axis: 250k, 1.5M. */
export const formatRough = (cents) => {
    const units = cents / 100;
    const [scale, suffix] = [
        [1e9, 'B'],
        [1e6, 'M'],
        [1e3, 'k'],
    ].find(([least]) => units >= least) ?? [1, ''];
    return formatCount(units / scale) + suffix;
};
