import { lastDayOf, laterOf, monthOf } from '../basics/calendar';
import { byId } from '../basics/lists';
import { sumOf } from '../basics/sums';
import { isActive, isPaidOff, movedToId, paidOffOn } from '../ledger/debt';
import { isBalanceEntry, isTransfer } from '../ledger/entries';
import { dueIn } from '../ledger/terms';
import { heldIn } from '../plan/savedPlan';
import { hasSpareMoney } from '../simulation/budget';
import { orderingStrategy } from '../simulation/targetOrder';
import { amountToFinishBy } from './goal';
import { costOf } from './progressHistory';

/**
 * Today's plan against the StartingPlan.
 *
 * @typedef {object} Standing
 * @property {string} state 'ahead', 'onTrack', 'behind', or 'unsure' while earlier bills are open.
 *     Where there are no two dates to compare: 'fewer' (a debt has been left out or deleted),
 *     'hasDate' (only today's plan has one), 'noDate', 'noPlan' (every open debt is left out) or
 *     'over' (the starting plan's debts were all paid before any of today's came).
 * @property {?number} endsIn The calendar month in which the plan ends, or ended where it is `done`.
 * @property {?number} plannedEnd The same for the starting plan.
 * @property {number} months How many sooner it ends; 0 within the starting plan's leeway.
 * @property {number} interest How much less it costs; likewise.
 * @property {{ kind, names }[]} causes
 * @property {number[]} skips The months that are skipped since, where the plan has lost ground.
 * @property {?object} catchUp What `amountToFinishBy` the planned end gives, and how much `more`
 *     that is than today's. From minimum-only it `switches` to avalanche.
 */

const isInPlan = ({ saved }) => !saved.leftOut;

const causeOf = (debt, was, on) => {
    const { saved, entries } = debt;
    if (!isInPlan(debt)) return was?.planned && 'leftOut';
    if (!was) return saved.fromOffer ? 'offer' : 'added';
    if (!was.planned && isActive(debt)) return 'joined';
    const isUpdate = (entry) => isBalanceEntry(entry) && !entry.opening && entry.date > on;
    return entries.some(isUpdate) && 'updated';
};

const hasMissedSince = ({ saved }, on) =>
    !saved.leftOut && saved.missedBills.some((month) => dueIn(saved, monthOf(month)) > on);

/** As `[kind, name]`: a balance also leaves the plan with a newer debt that it has moved to. */
const movedAway = ({ id, saved, entries }, then, now, on) =>
    entries.filter(isTransfer).map(({ toDebtId, date, whole }) => {
        const isSince = date > on || (whole && then.get(id)?.planned);
        if (saved.leftOut || !isSince || then.get(toDebtId)?.planned) return [];
        const to = now.get(toDebtId)?.saved;
        return to ? [to.leftOut && 'leftOut', to.name] : ['movedToDeleted', saved.name];
    });

const causesOf = (debts, starting) => {
    const [then, now] = [byId(starting.debts), byId(debts)];
    const causes = [
        ...debts.map((debt) => [causeOf(debt, then.get(debt.id), starting.on), debt.saved.name]),
        ...debts.map((debt) => [hasMissedSince(debt, starting.on) && 'missed', debt.saved.name]),
        ...debts.flatMap((debt) => movedAway(debt, then, now, starting.on)),
        ...starting.debts.map(({ id, name, planned }) => [
            planned && !now.has(id) && 'deleted',
            name,
        ]),
    ].filter(([kind]) => kind);
    return [...new Set(causes.map(([kind]) => kind))].map((kind) => ({
        kind,
        names: [...new Set(causes.filter(([each]) => each === kind).map(([, name]) => name))],
    }));
};

const lastPayoffOf = (debts) =>
    debts
        .filter((debt) => isInPlan(debt) && isPaidOff(debt) && movedToId(debt) === undefined)
        .map(paidOffOn)
        .reduce(laterOf, '');

const isOver = ({ all, debts }, starting) => {
    if (!starting.debts.some(({ planned }) => planned)) return true;
    const then = byId(starting.debts);
    const belongs = ({ id, saved }) => then.get(id)?.planned || Boolean(saved.fromOffer);
    const finished = lastPayoffOf(all.filter(belongs));
    const cameAfter = (debt) => !belongs(debt) && debt.saved.enteredOn >= finished;
    return finished !== '' && debts.length > 0 && debts.every(cameAfter);
};

const costSince = (debts, starting) => {
    const then = byId(starting.debts);
    return sumOf(debts.filter(isInPlan), (debt) =>
        then.has(debt.id) ? costOf(debt) - then.get(debt.id).cost : costOf(debt, starting.on),
    );
};

const beyond = (leeway, difference) => (Math.abs(difference) > leeway ? difference : 0);

const compared = (household, projection, starting, sooner) => {
    const saved = starting.interest - costSince(household.all, starting) - projection.totalInterest;
    // One month less at a higher cost is only a last payment of a few cents that has gone.
    const months = sooner === 1 && saved < 0 ? 0 : beyond(starting.leeway.months, sooner);
    const state = months === 0 ? 'onTrack' : months > 0 ? 'ahead' : 'behind';
    return { state, months, interest: beyond(starting.leeway.interest, saved) };
};

const skipsSince = (plan, { on }) =>
    hasSpareMoney(plan)
        ? plan.skips
              .map(monthOf)
              .filter((month) => lastDayOf(month) > on)
              .sort((a, b) => a - b)
        : [];

/** Whether a cause took a debt of the starting plan out of today's. */
export const isRemoval = ({ kind }) => ['leftOut', 'deleted', 'movedToDeleted'].includes(kind);

const catchUpBy = (household, plan, month) => {
    const needed = amountToFinishBy(
        household,
        { ...plan, strategy: orderingStrategy(plan) },
        month,
    );
    const today = heldIn(plan, household.startMonth).amount;
    return needed && { ...needed, more: needed.amount - today, switches: !hasSpareMoney(plan) };
};

/** The Standing of a household, whose `projection` is that of its `plan`. */
export const standingOf = (household, plan, projection, starting) => {
    const { all, debts } = household;
    const done = debts.length === 0;
    const lastDay = done ? lastPayoffOf(all) : projection.date;
    const endsIn = lastDay ? monthOf(lastDay) : null;
    const plannedEnd = starting.endsIn && monthOf(starting.endsIn);
    const standing = {
        done,
        endsIn,
        plannedEnd,
        months: 0,
        interest: 0,
        causes: [],
        skips: [],
        catchUp: null,
    };
    // Open bills from earlier months may have been paid or missed.
    if (household.outOfDate) return { ...standing, state: 'unsure' };
    const setAside = ({ id, planned }) =>
        planned && household.leftOut.some((debt) => debt.id === id);
    if (done && (!lastDay || starting.debts.some(setAside)))
        return { ...standing, state: 'noPlan' };
    if (isOver(household, starting)) return { ...standing, state: 'over' };
    standing.causes = causesOf(all, starting);
    if (standing.causes.some(isRemoval)) return { ...standing, state: 'fewer' };
    if (plannedEnd === null) return { ...standing, state: endsIn === null ? 'noDate' : 'hasDate' };

    const verdict =
        endsIn === null
            ? { state: 'noDate' }
            : compared(household, projection, starting, plannedEnd - endsIn);
    const lags = !done && ['behind', 'noDate'].includes(verdict.state);
    return {
        ...standing,
        ...verdict,
        skips: lags || verdict.interest < 0 ? skipsSince(plan, starting) : [],
        catchUp: lags ? catchUpBy(household, plan, plannedEnd) : null,
    };
};
