import { UNIT } from './limits';

export const sumOf = (items, field) => items.reduce((sum, item) => sum + item[field], 0);

export const roundUpToTen = (cents) => Math.ceil(cents / (10 * UNIT)) * 10 * UNIT;

/** Rounded down, so that 100 always means that nothing is owed. */
export const percentRepaid = ({ originalBalance, currentBalance }) =>
    Math.max(0, Math.floor(((originalBalance - currentBalance) * 100) / originalBalance));
