import { UNIT } from './limits';

/** The sum of a field of each item, or of what a function gives for each. */
export const sumOf = (items, part) =>
    items.reduce((sum, item) => sum + (typeof part === 'string' ? item[part] : part(item)), 0);

export const roundUpToUnit = (cents) => Math.ceil(cents / UNIT) * UNIT;

export const roundUpToTen = (cents) => Math.ceil(cents / (10 * UNIT)) * 10 * UNIT;

/** The least whole number above `tooLittle` that is enough, given one that is. */
export const leastEnough = (tooLittle, enough, isEnough) => {
    if (enough - tooLittle <= 1) return enough;
    const middle = Math.floor((tooLittle + enough) / 2);
    return isEnough(middle)
        ? leastEnough(tooLittle, middle, isEnough)
        : leastEnough(middle, enough, isEnough);
};
