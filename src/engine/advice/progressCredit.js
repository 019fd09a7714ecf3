import { monthOf } from '../basics/calendar';
import { MAX_MONTHS } from '../basics/limits';
import { sumOf } from '../basics/sums';
import { totalBalance } from '../ledger/debt';
import { percentOfLimit } from './creditUse';
import { coursesOf } from './progressCourse';

const LOW_PERCENT = 30;

/**
 * The `cards` that have a credit limit, taken together, or null: what is `used` of their `limit`.
 * Unless that `isLow` today, `lowIn` is the month in which the plan brings it under `lowPercent`.
 */
export const creditUseOf = (household, projection) => {
    const cards = household.all.filter(({ saved }) => saved.creditLimit);
    if (cards.length === 0) return null;
    const limit = sumOf(cards, ({ saved }) => saved.creditLimit);
    const used = totalBalance(cards);
    const isLow = (owed) => owed * 100 < limit * LOW_PERCENT;
    const { courses } = coursesOf(household, projection);
    const thisMonth = monthOf(household.today);
    const lowIn = Array.from({ length: MAX_MONTHS }, (_, i) => thisMonth + i).find((month) =>
        isLow(sumOf(cards, ({ id }) => courses.get(id)?.(month) ?? 0)),
    );
    return {
        cards,
        limit,
        used,
        percent: percentOfLimit(used, limit),
        lowPercent: LOW_PERCENT,
        isLow: isLow(used),
        lowIn: lowIn ?? null,
    };
};
