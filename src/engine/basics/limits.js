// Amounts are whole cents.
export const UNIT = 100;
export const MAX_BALANCE = 100_000_000 * UNIT;
export const MAX_PAYMENT = 200_000_000 * UNIT;
export const MAX_EXTRA = 100_000_000 * UNIT;
export const MAX_APR = 999;
export const MAX_TERM = 480;
export const MAX_DUE_DAY = 28;
export const MAX_MONTHS = 600;
export const RUNAWAY_BALANCE = 10_000_000_000 * UNIT;
export const MAX_CHANGES_TO_COME = 12;
export const MAX_ONE_OFFS = 50;
export const MAX_BUDGET_CHANGES = 12;
