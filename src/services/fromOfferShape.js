import { STRATEGIES } from '../engine';
import { cents, centsOrNone, listOf, month, optional, orNull, shape, text } from './shapes';

const budget = shape({
    strategy: (value) => STRATEGIES.includes(value),
    extraMonthly: centsOrNone,
    monthlyTotal: orNull(centsOrNone),
    budgetChanges: listOf(
        shape({
            id: text,
            month,
            holds: (value) => value === 'extra' || value === 'total',
            amount: centsOrNone,
        }),
    ),
});

export const fromOffer = shape({
    moved: cents,
    fee: centsOrNone,
    cashFee: centsOrNone,
    budget: optional(shape({ before: budget, after: budget })),
    broughtIn: optional(listOf(text)),
});
