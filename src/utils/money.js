import { lruMemoize } from '@reduxjs/toolkit';
import { LANGUAGE } from './locale';

const digits = (hideCents) => {
    const decimals = hideCents ? 0 : 2;
    return { minimumFractionDigits: decimals, maximumFractionDigits: decimals };
};

// Rounded here, half up, because the phones' own formatters round a half to even.
const toUnits = (cents, hideCents) => (hideCents ? Math.round(cents / 100) || 0 : cents / 100);

const formatterFor = lruMemoize(
    (currency, symbol, hideCents) => {
        const intl = new Intl.NumberFormat(LANGUAGE, {
            style: 'currency',
            currency,
            ...digits(hideCents),
        });
        return (cents) => intl.format(toUnits(cents, hideCents)).replace(currency, () => symbol);
    },
    { maxSize: 2 },
);

/** A function from cents to text. The same settings always give the same function. */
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
