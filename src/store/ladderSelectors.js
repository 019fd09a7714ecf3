import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { balloonOf, byId, hasSpareMoney, monthKey, movedToId, standingMoney } from '../engine';
import { hidesCents } from '../utils/currency';
import { debtMarks } from '../utils/debtMarks';
import { skipSet } from './actions';
import { monthSum } from './monthSum';
import { previewOf } from './preview';
import {
    derive,
    selectData,
    selectHousehold,
    selectMonthList,
    selectOffersAtRisk,
    selectPaidOffDebts,
    selectPlan,
    selectProjection,
    selectRungs,
    selectSettings,
} from './selectors';

/** Every debt by id, in the Ladder's order, with its mark, its `row` of the `month` and its outlook. */
export const selectLadder = derive(
    [
        selectRungs,
        selectPaidOffDebts,
        selectHousehold,
        selectPlan,
        selectProjection,
        selectMonthList,
        selectOffersAtRisk,
    ],
    (rungs, paidOff, household, plan, projection, list, offers) => {
        const marks = debtMarks(household, plan);
        const names = byId(household.all, ({ saved }) => saved.name);
        const rows = new Map(list.rows.map((row) => [row.debt.id, row]));
        const partsOf = ({ id }) => ({
            id,
            month: list.month,
            mark: marks.get(id),
            row: rows.get(id),
        });
        return byId([
            ...rungs.map((rung) => ({
                ...rung,
                ...partsOf(rung.debt),
                offer: offers.find(({ debt }) => debt === rung.debt),
                balloon: balloonOf(rung.debt, projection),
            })),
            ...paidOff.map((debt) => ({
                debt,
                ...partsOf(debt),
                movedTo: names.get(movedToId(debt)),
            })),
        ]);
    },
);

/** The same list of ids for as long as the order stands. */
export const selectLadderOrder = createSelector([selectLadder], (rungs) => [...rungs.keys()], {
    memoize: lruMemoize,
    memoizeOptions: { resultEqualityCheck: shallowEqual },
});

/** The month's list with its `sum`, the plan's `standing` money, and whether its extra is skipped. */
export const selectMonth = derive(
    [selectMonthList, selectHousehold, selectPlan, selectSettings],
    (list, household, plan, settings) => ({
        ...list,
        today: household.today,
        sum: monthSum(list, hidesCents(settings)),
        standing: standingMoney(household, plan),
        sendsExtra: hasSpareMoney(plan),
        isSkipped: hasSpareMoney(plan) && plan.skips.includes(monthKey(list.month)),
    }),
);

/** What is `left` to pay, and the `projection`, once this month's skip is switched. */
export const selectSkipEffect = derive(
    [selectData, ({ session }) => session, selectMonth],
    (data, session, { month, isSkipped }) => {
        const action = skipSet({ month: monthKey(month), skipped: !isSkipped });
        const { list, projection } = previewOf({ data, session }, action);
        return { left: monthSum(list, hidesCents(data.settings)).left, projection };
    },
);
