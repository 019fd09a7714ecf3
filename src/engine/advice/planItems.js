import { monthKey, monthOf } from '../basics/calendar';
import { sumOf } from '../basics/sums';
import { extraPaidIn } from '../ledger/debt';
import { firstMonthMoney } from '../plan/planMoney';
import { projectPlan, savings } from '../plan/projection';
import { isPastOneOff, monthsOfOneOff } from '../plan/savedPlan';

/**
 * Something that a plan does on a date: a saved one-off or budget change, or a skipped month.
 *
 * @typedef {object} PlanItem
 * @property {'change' | 'skip' | 'oneOff'} kind
 * @property {string} id A skip's is its month.
 * @property {string} month
 */

/** The 'YYYY-MM' in which a one-off next falls, sent or not; null once it is past. */
export const comingMonthOf = (oneOff, household) =>
    isPastOneOff(oneOff, household) ? null : monthKey(monthsOfOneOff(oneOff, household)[0]);

/** The `{ month, on }` that marks a one-off's coming month as sent, if there is one. */
export const sendingOf = (oneOff, household) => {
    const coming = comingMonthOf(oneOff, household);
    return oneOff.sent.find(({ month }) => month === coming);
};

/**
 * A plan's items, soonest first and past one-offs last. A change that has begun is the plan's own
 * amount by now, and is not listed.
 */
export const planItems = (household, { budgetChanges, skips, oneOffs }) => {
    const first = monthKey(household.startMonth);
    const comingIn = (item) =>
        item.kind === 'oneOff' ? (comingMonthOf(item, household) ?? 'past') : item.month;
    return [
        ...budgetChanges
            .filter(({ month }) => month > first)
            .map((change) => ({ ...change, kind: 'change' })),
        ...skips
            .filter((month) => month >= first)
            .map((month) => ({ id: month, month, kind: 'skip' })),
        ...oneOffs.map((oneOff) => ({ ...oneOff, kind: 'oneOff' })),
    ].sort((a, b) => comingIn(a).localeCompare(comingIn(b)));
};

const planWithout = (plan, { id }) => ({
    ...plan,
    budgetChanges: plan.budgetChanges.filter((change) => change.id !== id),
    skips: plan.skips.filter((month) => month !== id),
    oneOffs: plan.oneOffs.filter((oneOff) => oneOff.id !== id),
});

/**
 * What one item does for a plan's projection, all else staying as it is: the `saved` months and
 * interest, which are null unless the plan finishes both with it and without it.
 */
export const itemEffect = (household, plan, projection, item) => {
    const without = projectPlan(household, planWithout(plan, item));
    return { saved: savings(projection, without), finishesWithout: without.date !== null };
};

/**
 * The later one-off that this month's payments seem to hold, if any: they pass what the plan asks by
 * half of it or more, or one of them is its very amount.
 */
export const oneOffSentEarly = (household, plan) => {
    const { all, today, startMonth } = household;
    const thisMonth = monthOf(today);
    const debts = all.filter(({ saved }) => !saved.leftOut);
    const paid = sumOf(debts, (debt) => extraPaidIn(debt, thisMonth));
    if (paid === 0 || plan.oneOffs.length === 0) return undefined;

    const money = firstMonthMoney(household, plan);
    const usual = money.skipped ? 0 : Math.max(0, money.extra) + money.rollover;
    const [oneOffs, asked] =
        startMonth === thisMonth ? [money.oneOff, money.oneOff + usual] : [0, 0];
    const isLogged = (amount) =>
        debts.some(({ entries }) =>
            entries.some((entry) => entry.amount === amount && monthOf(entry.date) === thisMonth),
        );
    return planItems(household, plan).find(
        (item) =>
            item.kind === 'oneOff' &&
            comingMonthOf(item, household) > monthKey(startMonth) &&
            !sendingOf(item, household) &&
            paid > asked &&
            paid - oneOffs >= item.amount &&
            (2 * (paid - asked) >= item.amount || isLogged(item.amount)),
    );
};
