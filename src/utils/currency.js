import { currencySign } from './money';

export const currencySettings = ({ code, symbol }) => ({
    currencyCode: code,
    currencySymbol: symbol,
});

/** "Hide cents" stays as the user left it, unless just one of the two currencies has cents. */
export const currencyChange = (from, to) => ({
    ...currencySettings(to),
    ...(from.wholeUnits !== to.wholeUnits && { hideCents: Boolean(to.wholeUnits) }),
});

/** "CAD (CA$)", with the symbol that amounts show in the user's locale. */
export const currencyLabel = (settings) =>
    `${settings.currencyCode} (${currencySign(settings).symbol})`;
