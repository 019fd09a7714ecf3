import { monthKey, monthOf } from '../basics/calendar';
import { MAX_MONTHS } from '../basics/limits';
import { sumOf } from '../basics/sums';
import { extraPaidIn } from '../ledger/debt';
import { orderingStrategy } from '../simulation/targetOrder';

/**
 * The plan as the user gave it. Its months are 'YYYY-MM'.
 *
 * @typedef {object} SavedPlan
 * @property {'avalanche' | 'snowball' | 'minimum'} strategy
 * @property {string[]} order The debts that go first.
 * @property {number} extraMonthly
 * @property {?number} monthlyTotal Where there is one, it holds in place of the extra.
 * @property {{ id, month, holds: 'extra' | 'total', amount }[]} budgetChanges
 * @property {string[]} skips
 * @property {{ id, month, amount, yearly, name, sent: { month, on }[] }[]} oneOffs
 * @property {?object} startingPlan
 */
export const FIRST_PLAN = {
    strategy: 'avalanche',
    order: [],
    extraMonthly: 0,
    monthlyTotal: null,
    budgetChanges: [],
    skips: [],
    oneOffs: [],
    startingPlan: null,
};

const byMonth = (a, b) => a.month.localeCompare(b.month);

/** Whether the extra or the total `holds` in a calendar month, and its `amount`. */
export const heldIn = ({ extraMonthly, monthlyTotal, budgetChanges }, month) => {
    const begun = budgetChanges.filter((change) => change.month <= monthKey(month)).sort(byMonth);
    const { holds, amount } = begun.pop() ?? {
        holds: monthlyTotal === null ? 'extra' : 'total',
        amount: monthlyTotal ?? extraMonthly,
    };
    return { holds, amount };
};

/** A plan that holds another extra or total from a month on. Changes after that month stay. */
export const holding = (plan, { holds, amount }, month) => ({
    ...plan,
    extraMonthly: holds === 'extra' ? amount : 0,
    monthlyTotal: holds === 'total' ? amount : null,
    budgetChanges: plan.budgetChanges.filter((change) => change.month > monthKey(month)),
});

/** A plan with one debt first in its order. */
export const aimedAt = (plan, debtId) => ({
    ...plan,
    strategy: orderingStrategy(plan),
    order: [debtId, ...plan.order.filter((id) => id !== debtId)],
});

export const isPastOneOff = ({ month, yearly }, { oneOffsFrom }) =>
    !yearly && monthOf(month) < oneOffsFrom;

/** The calendar months in which a one-off is still planned, sent or not. */
export const monthsOfOneOff = ({ month: first, yearly }, { startMonth, oneOffsFrom }) => {
    const last = yearly ? startMonth + MAX_MONTHS : monthOf(first);
    const months = [];
    for (let month = monthOf(first); month <= last; month += 12) {
        if (month >= oneOffsFrom) months.push(month);
    }
    return months;
};

/** Whether a month's extra payments can hold a one-off. What is sent may fall a tenth short. */
export const holdsOneOff = (extraPaid, amount) => extraPaid * 10 >= amount * 9;

/**
 * Saved one-offs as `{ id, month, amount }` in plan months. One from before month 1 joins it, less
 * the extra payments made in the meantime. One that was sent counts in the month that logged it,
 * so that it is not taken for that month's extra.
 */
export const oneOffsByMonth = (household, oneOffs) => {
    const { all, startMonth, oneOffsFrom } = household;
    const inPlan = all.filter(({ saved }) => !saved.leftOut);
    const paidIn = (month) => sumOf(inPlan, (debt) => extraPaidIn(debt, month));
    const sendings = oneOffs
        .flatMap(({ id, amount, sent }) => sent.map(({ on }) => ({ id, amount, on: monthOf(on) })))
        .filter(({ amount, on }) => on >= oneOffsFrom && holdsOneOff(paidIn(on), amount))
        .map((sending) => ({ ...sending, amount: Math.min(sending.amount, paidIn(sending.on)) }));
    let paidAhead = -sumOf(sendings, ({ amount, on }) => (on < startMonth ? amount : 0));
    for (let month = oneOffsFrom; month < startMonth; month++) paidAhead += paidIn(month);

    const toSend = oneOffs.flatMap((oneOff) =>
        monthsOfOneOff(oneOff, household)
            .filter((month) => !oneOff.sent.some((sent) => sent.month === monthKey(month)))
            .map((on) => {
                const paid = on < startMonth ? Math.max(0, Math.min(paidAhead, oneOff.amount)) : 0;
                paidAhead -= paid;
                return { id: oneOff.id, amount: oneOff.amount - paid, on };
            }),
    );
    return [...sendings.filter(({ on }) => on >= startMonth), ...toSend]
        .filter(({ amount }) => amount > 0)
        .map(({ id, amount, on }) => ({ id, amount, month: Math.max(1, on - startMonth + 1) }));
};

/** A saved plan as `simulatePlan` and `cheapestOrder` take it. */
export const simulatedPlan = (household, plan) => {
    const { startMonth, paidOff, spent } = household;
    const nth = (key) => monthOf(key) - startMonth + 1;
    const { holds, amount } = heldIn(plan, startMonth);
    return {
        strategy: plan.strategy,
        order: plan.order,
        [holds]: amount,
        budgetChanges: plan.budgetChanges
            .map((change) => ({ month: nth(change.month), [change.holds]: change.amount }))
            .filter(({ month }) => month > 1),
        skips: plan.skips.map(nth).filter((month) => month >= 1),
        oneOffs: oneOffsByMonth(household, plan.oneOffs),
        paidOff,
        spent,
    };
};
