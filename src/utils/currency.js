import { CURRENCIES } from '../constants/catalog';
import { currencySign } from './money';

export const currencySettings = ({ code, symbol }) => ({
    currencyCode: code,
    currencySymbol: symbol,
});

export const hasCents = ({ currencyCode }) => !CURRENCIES.get(currencyCode)?.wholeUnits;

/** A currency with no cents shows none, and leaves the user's own setting as it was. */
export const hidesCents = (settings) => settings.hideCents || !hasCents(settings);

/** "CAD (CA$)", with the symbol that amounts show in the user's locale. */
export const currencyLabel = (settings) =>
    `${settings.currencyCode} (${currencySign(settings).symbol})`;
