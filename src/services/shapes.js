import { MAX_APR } from '../engine';

// Plain predicates for stored values: yup is too slow for 5,000 entries at launch.

export const text = (value) => typeof value === 'string';
export const flag = (value) => typeof value === 'boolean';
export const absent = (value) => value === undefined;
export const moment = (value) => text(value) && !Number.isNaN(Date.parse(value));
export const month = (value) => text(value) && /^[1-9]\d{3}-(0[1-9]|1[0-2])$/.test(value);
export const percent = (value) => Number.isFinite(value) && value >= 0 && value <= MAX_APR;

export const whole = (least, most) => (value) =>
    Number.isInteger(value) && value >= least && value <= most;
export const cents = whole(1, Number.MAX_SAFE_INTEGER);
export const centsOrNone = whole(0, Number.MAX_SAFE_INTEGER);

export const optional = (check) => (value) => absent(value) || check(value);
export const orNull = (check) => (value) => value === null || check(value);
export const either = (one, other) => (value) => one(value) || other(value);

// These two carry the checks of their parts, so that the sound parts of a value can be kept.

export const listOf = (item) =>
    Object.assign((value) => Array.isArray(value) && value.every(item), { item });

export const shape = (fields) => {
    const names = Object.keys(fields);
    const check = (value) => value != null && names.every((name) => fields[name](value[name]));
    return Object.assign(check, { fields });
};
