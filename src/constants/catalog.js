import badges from './badges.json';
import currencies from './currencies.json';
import debtTypes from './debtTypes.json';

const indexBy = (items, key) => new Map(items.map((item) => [item[key], item]));

export const BADGES = indexBy(badges, 'id');
export const CURRENCIES = indexBy(currencies, 'code');
export const DEBT_TYPES = indexBy(debtTypes, 'type');

export const STRATEGY_LABELS = {
    avalanche: 'Avalanche',
    snowball: 'Snowball',
    minimum: 'Minimum-only',
};
