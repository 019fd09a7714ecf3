import { monthKey } from '../basics/calendar';
import { householdOf } from '../plan/household';
import { firstMonthMoney, standingMoney } from '../plan/planMoney';
import { projectPlan } from '../plan/projection';
import { FIRST_PLAN, heldIn, holding, simulatedPlan } from '../plan/savedPlan';
import { standInId } from '../simulation/aimedOneOffs';
import { hasSpareMoney } from '../simulation/budget';
import { simulatePlan } from '../simulation/simulatePlan';
import { balloonsOfStaying, billsSkipped, differsByDaysAlone } from './offerCaveats';
import { heldAfter, orderAfter, paymentsEnding, weighOffer } from './offerRules';

/**
 * An offer's column before it is run.
 *
 * @typedef {object} Side
 * @property {Household} household
 * @property {SavedPlan} plan
 * @property {SavedPlan} [steady] That plan, without what evens out its first month.
 */

/** Minimum-only is compared as avalanche with no extra. */
export const comparedPlan = (plan) =>
    hasSpareMoney(plan)
        ? plan
        : {
              ...plan,
              strategy: 'avalanche',
              extraMonthly: 0,
              monthlyTotal: null,
              budgetChanges: [],
          };

/** The Side of debts that are left out of the plan, each on its own payment. */
export const sideApart = (debts, today) => {
    const apart = (debt) => ({
        ...debt,
        saved: { ...debt.saved, leftOut: false, rollsOver: false },
    });
    return { household: householdOf(debts.map(apart), today), plan: FIRST_PLAN };
};

const loanIn = ({ loans }, id) => loans.find((loan) => loan.id === id);

/** The payments `ending` between two households, and how much less the new debt asks: `freed`. */
export const paymentsFreed = (before, after, newId) => {
    const ending = paymentsEnding(before.loans.filter(({ id }) => !loanIn(after, id)));
    return { ending, freed: ending - loanIn(after, newId).payment };
};

const firstOutlay = (household, plan) =>
    simulatePlan(household.loans, {
        ...simulatedPlan(household, plan),
        lastMonth: 1,
        leastOutlays: [],
    }).outlays[1];

const NO_GAP = { gap: 0, skipped: 0 };

/**
 * What the month of the move lacks of the money that it had, or below 0 what it would be asked for
 * twice: the new debt has no bill in it yet, and the old ones may have had theirs. `skipped` is
 * the part of that `gap` that is their unpaid bills.
 */
const firstMonthGap = (stay, { household, plan }, { newId, paysLess }) => {
    const month = household.startMonth;
    const holdsTotal = heldIn(plan, month).holds === 'total';
    const { payment, firstMonth } = loanIn(household, newId);
    if (firstMonth === 1 || plan.skips.includes(monthKey(month))) return NO_GAP;
    const [was, now] = [firstOutlay(stay.household, stay.plan), firstOutlay(household, plan)];
    if (paysLess) {
        const { ending } = paymentsFreed(stay.household, household, newId);
        const gap = Math.max(0, Math.min(ending, was.spare - now.spare));
        return holdsTotal ? { gap, skipped: 0 } : NO_GAP;
    }
    const gap = Math.min(payment, was.bills + was.spare - now.bills - now.spare);
    const isAsked = Math.max(now.spare, now.spare + gap) > 0;
    const skipped = Math.max(0, Math.min(gap, was.bills - now.bills));
    return isAsked || holdsTotal ? { gap, skipped } : NO_GAP;
};

/**
 * A gap is filled by one-offs. Skipped bills go to the new debt, as sending them to a dearer one
 * would flatter the offer. Where there is too much, the new amount starts a month later.
 */
const evenedOut = (plan, { gap, skipped }, month, { newId, evener: { id, name, standInName } }) => {
    if (gap > 0) {
        const added = [
            { id: standInId(newId), name: standInName, amount: skipped },
            { id, name, amount: gap - skipped },
        ]
            .filter(({ amount }) => amount > 0)
            .map((oneOff) => ({ ...oneOff, month: monthKey(month), yearly: false, sent: [] }));
        return { ...plan, oneOffs: [...plan.oneOffs, ...added] };
    }
    const held = heldIn(plan, month);
    if (gap === 0 || held.amount === 0) return plan;
    const next = monthKey(month + 1);
    const eased = holding(plan, { ...held, amount: Math.max(0, held.amount + gap) }, month);
    if (plan.budgetChanges.some((change) => change.month === next)) return eased;
    return { ...eased, budgetChanges: [{ id, month: next, ...held }, ...eased.budgetChanges] };
};

/**
 * The Side of taking an offer, given the Side that stays and the `household` after the move.
 * `evener` is the `id`, `name` and `standInName` of what evens out the first month.
 */
export const sideTaking = (stay, household, move) => {
    const { movedIds, newId, paysLess } = move;
    const { startMonth } = household;
    const { freed } = paymentsFreed(stay.household, household, newId);
    const moved = (held) => ({
        ...held,
        amount: heldAfter(held.holds, held.amount, freed, paysLess),
    });
    const held = holding(stay.plan, moved(heldIn(stay.plan, startMonth)), startMonth);
    const steady = {
        ...held,
        budgetChanges: held.budgetChanges.map(moved),
        order: orderAfter(held.order, movedIds, newId),
    };
    const gap = firstMonthGap(stay, { household, plan: steady }, move);
    return { household, steady, plan: evenedOut(steady, gap, startMonth, move) };
};

/** A household on the calendar that it would have with one more debt, whose bills may start sooner. */
export const onCalendarWith = (household, debt) => {
    if (debt.ledger.firstMonth >= household.startMonth) return household;
    const { all, today } = household;
    const joined = householdOf([...all, debt], today);
    const others = (list) => list.filter(({ id }) => id !== debt.id);
    return { ...joined, all, debts: others(joined.debts), loans: others(joined.loans) };
};

/**
 * A Side's `standingMoney`, whose total is never less than the bills. `withCharges` also has the
 * new charges on closed cards that the total leaves out.
 */
export const moneyOfSide = ({ household, plan, steady = plan }) => {
    const money = standingMoney(household, steady);
    const { charges, chargesApart } = firstMonthMoney(household, steady);
    const total = money.total + money.short;
    const withCharges = Math.max(total, money.payments + charges) + chargesApart;
    return { ...money, total, withCharges };
};

/**
 * The columns of an offer's Sides: each a projection with its `cost`, and as its `total` all that
 * leaves the account in a month. That holds today's `escrow`, which is owed whoever collects it.
 *
 * Stay has the `raise` that brings its total up to Take's. The others have the `balloons` that only
 * Stay needs. Take has what is `skipped` of the month's bills, and whether it differs `byDaysAlone`.
 */
export const compareSides = (sides, move) => {
    const runOf = (side) =>
        side && ((leastOutlays = []) => projectPlan(side.household, side.plan, leastOutlays));
    const runs = weighOffer(
        { stay: runOf(sides.stay), take: runOf(sides.take), payLess: runOf(sides.payLess) },
        { upfront: move.fee + move.interestMoved, cashFee: move.cashFee },
    );
    const { escrow, withCharges: own } = moneyOfSide(sides.stay);
    const total = Math.max(own, moneyOfSide(sides.take).withCharges);
    const taking = (way) => ({
        ...runs[way],
        total: moneyOfSide(sides[way]).withCharges + escrow,
        balloons: balloonsOfStaying(sides.stay.household, { ...runs.stay, total }, runs[way]),
    });
    const take = { ...taking('take'), skipped: billsSkipped(runs.stay, runs.take) };
    const isSameMoney = take.balloons.length === 0 && take.skipped === 0;
    return {
        stay: { ...runs.stay, total: total + escrow, raise: total - own },
        take: {
            ...take,
            isSameMoney,
            byDaysAlone: isSameMoney && differsByDaysAlone(sides, runs, move),
        },
        payLess: runs.payLess && taking('payLess'),
        breakEvenMonth: runs.breakEvenMonth,
        escrow,
    };
};
