import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import {
    byId,
    hasSpareMoney,
    householdOf,
    isPaidOff,
    isPayment,
    laterOf,
    monthList,
    offersAtRisk,
    projectDebt,
    projectPlan,
    repaidOf,
    targetOrder,
    totalBalance,
} from '../engine';
import { hidesCents } from '../utils/currency';
import { moneyFormatter } from '../utils/money';
import { debtsOf } from './debts';

// Only the latest result is kept: the default would hold one for every extra ever typed.
export const derive = (inputs, compute) => createSelector(inputs, compute, { memoize: lruMemoize });

export const selectStatus = ({ session }) => session.status;
export const selectToday = ({ session }) => session.today;
export const selectData = ({ data }) => data;
export const selectSettings = ({ data }) => data.settings;
export const selectUnlocks = ({ data }) => data.badges;
export const selectPlan = ({ data }) => data.plan;
export const selectRoundUpTen = ({ data }) => data.settings.roundUpTen;
export const selectMotion = ({ data, session }) =>
    data.settings.motionEnabled && !session.reduceMotion;

export const selectMoney = ({ data }) => moneyFormatter(data.settings, hidesCents(data.settings));
export const selectExactMoney = ({ data }) => moneyFormatter(data.settings);

export const selectDebts = derive(
    [({ data }) => data.debts, ({ data }) => data.payments, selectRoundUpTen, selectToday],
    (debts, payments, roundUpTen, today) =>
        debtsOf({ debts, payments, settings: { roundUpTen } }, today),
);
export const selectDebt = (state, debtId) => selectDebts(state).find(({ id }) => id === debtId);
export const selectPaidOffDebts = derive([selectDebts], (debts) => debts.filter(isPaidOff));

export const selectHousehold = derive([selectDebts, selectToday], householdOf);
export const selectProjection = derive([selectHousehold, selectPlan], projectPlan);
export const selectMonthList = derive([selectHousehold, selectPlan, selectProjection], monthList);
export const selectOffersAtRisk = derive([selectHousehold, selectProjection], offersAtRisk);

export const selectTotals = derive([selectDebts], (debts) => ({
    balance: totalBalance(debts),
    repaid: repaidOf(debts),
}));

/** The open debts in the plan's order, each with its payoff. Those left out come last, unranked. */
export const selectRungs = derive(
    [selectHousehold, selectPlan, selectProjection, selectMonthList],
    ({ debts, loans, leftOut }, plan, projection, { rows }) => {
        const debtsById = byId(debts);
        // The list counts real days, so on this month's payoffs it has the last word.
        const payoffs = new Map(projection.payoffs);
        for (const { debt, clears, dueBy } of rows) {
            if (clears) payoffs.set(debt.id, { outcome: 'cleared', date: dueBy });
        }
        const order = targetOrder(loans, plan);
        // A debt that its own payment clears gets no extra.
        const endsAlone = byId(
            rows
                .filter((row) => row.clears && row.spare + row.extraPaid === 0)
                .map(({ debt }) => debt),
        );
        const target = hasSpareMoney(plan) && order.find((id) => !endsAlone.has(id));
        return [
            ...order.map((id, place) => ({
                debt: debtsById.get(id),
                rank: place + 1,
                isTarget: id === target,
                payoff: payoffs.get(id),
            })),
            ...leftOut.map((debt) => ({
                debt,
                isTarget: false,
                payoff: payoffs.get(debt.id) ?? projectDebt(debt),
            })),
        ];
    },
);

/** The ledger row of the newest payment on any debt. */
export const selectLastPayment = derive(
    [selectDebts, ({ data }) => data.payments],
    (debts, entries) => {
        const newest = debts.flatMap(
            ({ ledger }) => ledger.rows.findLast(({ entry }) => isPayment(entry)) ?? [],
        );
        const date = newest.reduce((last, { entry }) => laterOf(last, entry.date), '');
        const onThatDay = newest.filter(({ entry }) => entry.date === date);
        const rowOf = (id) => onThatDay.find(({ entry }) => entry.id === id);
        return rowOf(entries.findLast(({ id }) => rowOf(id))?.id) ?? null;
    },
);
