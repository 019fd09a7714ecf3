import { isDay, MAX_MONTHS } from '../engine';
import { centsOrNone, flag, listOf, month, orNull, shape, text, whole } from './shapes';

const day = shape({ on: isDay });

const figures = shape({
    endsIn: orNull(month),
    interest: orNull(centsOrNone),
    leeway: shape({ months: whole(0, MAX_MONTHS), interest: centsOrNone }),
    owed: listOf(centsOrNone),
    debts: listOf(shape({ id: text, name: text, planned: flag, cost: Number.isSafeInteger })),
});

/** With only its day, the figures are still to be worked out. */
export const startingPlan = (value) => day(value) && (value.owed === undefined || figures(value));
