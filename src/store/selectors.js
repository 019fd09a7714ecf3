import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import {
    firstDueDate,
    isPayment,
    monthsLeft,
    projectPlan,
    roundUpToTen,
    sumOf,
    targetOrder,
} from '../engine';
import { moneyFormatter } from '../utils/money';
import { isActive, isPaidOff, standingsOf } from './standings';

// Only the latest result is kept: the default would hold one for every extra ever typed.
const derive = (inputs, compute) => createSelector(inputs, compute, { memoize: lruMemoize });

export const selectStatus = ({ session }) => session.status;
export const selectToday = ({ session }) => session.today;
export const selectSettings = ({ data }) => data.settings;
export const selectUnlocks = ({ data }) => data.badges;
export const selectExtra = ({ data }) => data.plan.extraMonthly;
export const selectStrategy = ({ data }) => data.plan.strategy;
export const selectTargetId = ({ data }) => data.plan.targetId;
export const selectRoundUpTen = ({ data }) => data.settings.roundUpTen;
export const selectMotion = ({ data, session }) =>
    data.settings.motionEnabled && !session.reduceMotion;

export const selectMoney = ({ data }) => moneyFormatter(data.settings, data.settings.hideCents);
export const selectExactMoney = ({ data }) => moneyFormatter(data.settings);

export const paymentAsPlanned = (payment, roundUpTen) =>
    roundUpTen ? roundUpToTen(payment) : payment;

/** Every debt as it stands today, in the shape that the engine projects. */
export const selectDebts = derive(
    [({ data }) => standingsOf(data), selectToday, selectRoundUpTen],
    (standings, today, roundUpTen) =>
        standings.map((debt) => {
            const firstDue = firstDueDate(debt.saved, debt.entries, today);
            return {
                ...debt,
                firstDue,
                balance: debt.currentBalance,
                payment: paymentAsPlanned(debt.payment, roundUpTen),
                termMonths: monthsLeft(debt.saved, firstDue),
            };
        }),
);

export const selectDebt = (state, debtId) => selectDebts(state).find(({ id }) => id === debtId);
export const selectActiveDebts = derive([selectDebts], (debts) => debts.filter(isActive));
export const selectPaidOffDebts = derive([selectDebts], (debts) => debts.filter(isPaidOff));

export const selectRollovers = derive(
    [selectPaidOffDebts, ({ data }) => data.plan.stoppedRolloverIds],
    (debts, stopped) => debts.map((debt) => ({ ...debt, rollsOver: !stopped.includes(debt.id) })),
);

export const selectFreed = derive([selectRollovers], (debts) =>
    sumOf(
        debts.filter(({ rollsOver }) => rollsOver),
        'payment',
    ),
);

const selectPlan = derive(
    [selectStrategy, selectExtra, selectFreed, selectTargetId],
    (strategy, extra, freed, targetId) => ({ strategy, extra, freed, targetId }),
);

export const selectTotals = derive([selectActiveDebts], (debts) => ({
    balance: sumOf(debts, 'balance'),
    due: sumOf(debts, 'payment'),
}));

/** The open debts in the plan's order, each with its payoff, and the plan's own projection. */
export const selectLadder = derive([selectActiveDebts, selectPlan], (debts, plan) => {
    const projection = projectPlan(debts, plan);
    const rungs = targetOrder(debts, plan).map((debt, index) => ({
        debt,
        rank: index + 1,
        isTarget: index === 0 && plan.strategy !== 'minimum',
        payoff: projection.payoffs[debts.indexOf(debt)],
    }));
    return { rungs, projection };
});

/** The ledger row of the newest payment on any debt, with that debt's name. */
export const selectLastPayment = derive(
    [selectDebts, ({ data }) => data.payments],
    (debts, entries) => {
        const last = entries
            .filter(isPayment)
            .reduce((latest, entry) => (latest?.date > entry.date ? latest : entry), null);
        if (!last) return null;
        const { name, rows } = debts.find(({ id }) => id === last.debtId);
        return { name, ...rows.find(({ entry }) => entry === last) };
    },
);
