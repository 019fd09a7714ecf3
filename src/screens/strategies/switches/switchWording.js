import { hasSpareMoney, heldIn, movedToId, rollsOver, standingMoney } from '../../../engine';
import { shortNames } from '../shortName';

/** The debts whose payments can roll over. One that moved to another debt has none to hand on. */
export const rolloverDebts = ({ all }) =>
    all.filter((debt) => !debt.saved.leftOut && movedToId(debt) === undefined);

/** Why the rollover switches do nothing under a plan; null where they count. */
export const whyNoRollover = (household, plan) => {
    if (!hasSpareMoney(plan)) return 'Minimum-only rolls nothing over';
    const holdsTotal = heldIn(plan, household.startMonth).holds === 'total';
    return holdsTotal ? 'With a fixed total, every payment rolls over' : null;
};

export const rolloverSummary = (household, plan, money) => {
    const why = whyNoRollover(household, plan);
    if (why) return why;
    const { rollover } = standingMoney(household, plan);
    const off = rolloverDebts(household).filter((debt) => !rollsOver(debt));
    const state = off.length > 0 ? `Off for ${shortNames(off)}` : 'On for every debt';
    return rollover > 0 ? `${state} · ${money.due(rollover)} a month now` : state;
};

export const debtsSummary = ({ debts, leftOut }) =>
    leftOut.length > 0 ? `Leaves out ${shortNames(leftOut)}` : `All ${debts.length} are in`;
