import {
    comparedPlan,
    householdOf,
    onCalendarWith,
    paymentsFreed,
    sideApart,
    sideTaking,
} from '../../engine';
import { debtAmended, debtSaved, entriesSaved, planChanged, together } from '../../store/actions';
import { applyAction } from '../../store/applyAction';
import { debtsOf } from '../../store/debts';
import { transferOf } from './moves';
import { budgetOf, firstMonthId } from './putBack';

// Each way of taking an offer is a Side with the `action` that stores it. Its debts come from
// running that action's own parts, and its plan is the one that the action sets.

const moving = (moves, saved) => [
    debtSaved({ debt: saved }),
    entriesSaved(
        moves.map((move) => transferOf(move, saved.id)),
        moves.map(({ debt }) => debt),
    ),
];

const after = ({ data: before, household: { today } }, parts) => {
    const { data, error } = applyAction(before, together(parts), { today, now: null });
    return error ? { error } : { plan: data.plan, debts: debtsOf(data, today) };
};

/** No extra reaches a debt that is left out, so Take pays the old payments as its own. */
const sidesApart = (moves, offer, context) => {
    const { today } = context.household;
    const olds = moves.map(({ debt }) => debt);
    const ids = new Set([...olds, offer.saved].map(({ id }) => id));
    const taking = (saved) => {
        const parts = moving(moves, saved);
        const { debts, error } = after(context, parts);
        if (error) return { error };
        const side = sideApart(
            debts.filter(({ id }) => ids.has(id)),
            today,
        );
        return { ...side, action: together(parts) };
    };
    const asOffered = taking(offer.saved);
    if (asOffered.error) return asOffered;
    const { household, plan } = sideApart(olds, today);
    const stay = { household: onCalendarWith(household, offer.debt), plan };
    const { ending, freed } = paymentsFreed(household, asOffered.household, offer.saved.id);
    return freed > 0
        ? { stay, take: taking(offer.savedPaying(ending)), payLess: asOffered }
        : { stay, take: asOffered, payLess: null };
};

const staying = (joining, context) => {
    if (joining.length === 0) return { household: context.household, plan: context.data.plan };
    const { debts, plan } = after(context, joining);
    return { household: householdOf(debts, context.household.today), plan };
};

const sidesInPlan = (moves, { saved, debt: newDebt }, context) => {
    const broughtIn = moves.filter(({ debt }) => debt.saved.leftOut).map(({ debt }) => debt.id);
    const joining = broughtIn.map((debtId) => debtAmended({ debtId, leftOut: false }));
    const { debts, error } = after(context, [...joining, ...moving(moves, saved)]);
    if (error) return { error };
    const household = householdOf(debts, context.household.today);
    const present = staying(joining, context);
    const stay = {
        household: onCalendarWith(present.household, newDebt),
        plan: comparedPlan(present.plan),
    };
    const taking = (paysLess) => {
        const side = sideTaking(stay, household, {
            movedIds: moves.map(({ debt }) => debt.id),
            newId: saved.id,
            paysLess,
            evener: {
                id: firstMonthId(saved.id),
                name: 'Before the new debt’s first bill',
                standInName: 'To the new debt, for the old bill',
            },
        });
        const budget = { before: budgetOf(context.data.plan), after: budgetOf(side.plan) };
        const noted = { ...saved, fromOffer: { ...saved.fromOffer, budget, broughtIn } };
        const { order, oneOffs } = side.plan;
        const planSet = planChanged({ ...budget.after, order, oneOffs });
        return { ...side, action: together([...joining, ...moving(moves, noted), planSet]) };
    };
    const { freed } = paymentsFreed(stay.household, household, saved.id);
    return { stay, take: taking(false), payLess: freed > 0 ? taking(true) : null };
};

/** An offer's `stay`, `take` and any `payLess`, or the `error` that would refuse it. */
export const sidesOf = (moves, offer, context) =>
    (offer.saved.leftOut ? sidesApart : sidesInPlan)(moves, offer, context);
