import { sumOf } from '../basics/sums';
import { asPlanned } from '../ledger/asking';
import { comingBill, rollsOver } from '../ledger/debt';
import { budgetedIn } from '../ledger/formulas';
import { hasSpareMoney, moneyByMonth } from '../simulation/budget';
import { heldIn, simulatedPlan } from './savedPlan';

/** The MonthMoney of a plan's first month. */
export const firstMonthMoney = (household, plan) =>
    moneyByMonth(household.loans, simulatedPlan(household, plan))[0];

/**
 * A whole month with no one-off or skip: `payments`, `rollover` and `extra` make the `total`, and
 * the user `holds` one of the last two. `escrow` is paid besides. Where the payments pass a typed
 * total, the extra is 0 and the total is `short` by the difference.
 */
export const standingMoney = (household, plan) => {
    const money = firstMonthMoney(household, plan);
    const payments = money.payments + money.apart + money.waiting;
    return {
        holds: money.holdsTotal ? 'total' : 'extra',
        payments,
        rollover: money.rollover,
        extra: Math.max(0, money.extra),
        short: Math.max(0, -money.extra),
        total: payments + money.rollover + money.extra,
        escrow: sumOf(household.debts, ({ saved }) => saved.escrow),
    };
};

/** What the next bills ask with no escrow, which is all that minimum-only pays. */
export const minimumPayments = ({ debts }) =>
    sumOf(debts, (debt) => asPlanned(debt, comingBill(debt).payment));

/** The payment that a debt hands on to the others once a projection has cleared it. */
export const freedBy = (debt, plan, { clearedIn, months, startMonth }) => {
    const nth = clearedIn[debt.id];
    const handsOn =
        hasSpareMoney(plan) &&
        (rollsOver(debt) || heldIn(plan, startMonth + nth).holds === 'total');
    if (!handsOn || nth === null || nth === months) return 0;
    return asPlanned(debt, budgetedIn(debt, startMonth + nth - 1));
};
