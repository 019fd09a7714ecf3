import { daysInterest } from '../basics/interest';
import { billIn, billState } from '../ledger/bills';
import { asPlanned } from '../ledger/asking';
import { closingRow, extraPaidIn, isActive, rollsOver, roundedUpBy } from '../ledger/debt';
import { budgetedIn } from '../ledger/formulas';
import { dueIn, followsFormula, rateOn } from '../ledger/terms';

const SLACK_DAYS = 2;

/** How far a payoff can lie above its projection: by a long month, and by what lateness has cost. */
export const payoffSlack = ({ saved }, month, balance, lateCost) =>
    Math.max(0, lateCost) + daysInterest(balance, rateOn(saved, dueIn(saved, month)) * SLACK_DAYS);

const NO_DRIFT = { early: 0, earlyExtra: 0, slack: 0 };

/**
 * What a month's payoff saved by coming `early`, `earlyExtra` of it beyond its bill, and its `slack`.
 * The month's other amounts went by its due day, and stay as they were.
 */
export const payoffDrift = (debt, month) => {
    const row = !isActive(debt) && closingRow(debt);
    if (!row.onDueDay || row.month !== month) return NO_DRIFT;
    const saved = row.onDueDay.payoff - (row.entry.amount - row.escrowPart);
    const early = Math.max(0, saved);
    return {
        early,
        earlyExtra: Math.min(early, Math.max(0, row.onDueDay.extraPart - row.extraPart)),
        slack: payoffSlack(debt, month, row.balanceBefore, -saved),
    };
};

/** What a debt's logged payments, or its closed bill, take from a month's money. */
const spentIn = (debt, month) => {
    const bill = billIn(debt, month);
    const state = bill && billState(debt, bill, debt.today);
    const { early, earlyExtra } = payoffDrift(debt, month);
    const rounding = roundedUpBy(debt, bill);
    const extra = extraPaidIn(debt, month) - rounding + earlyExtra;
    const isGone = state === 'closed' || state === 'missed';
    const paid = (bill?.paid ?? 0) + rounding + early - earlyExtra;
    const own = isGone ? asPlanned(debt, bill.minimum ?? bill.payment) : paid;
    // A payment that was edited after its bill was paid counts from the next one.
    const asBudgeted = state === 'paid' && isActive(debt) && !followsFormula(debt.saved, month);
    const ownOfBudget = asBudgeted ? asPlanned(debt, budgetedIn(debt, month)) : own;
    return { extra, ofBudget: extra + (rollsOver(debt) ? ownOfBudget : 0), ofTotal: extra + own };
};

/** The same for each plan month that it concerns, as `simulatePlan` takes it. */
export const spentFrom = (debt, start) => {
    const { months, bills } = debt.ledger;
    const ahead = [...months.keys(), ...bills.keys()].filter((month) => month > start);
    return [...new Set([start, ...ahead])]
        .map((month) => ({ id: debt.id, month: month - start + 1, ...spentIn(debt, month) }))
        .filter(({ ofTotal }) => ofTotal !== 0);
};
