import { lastDayOf, laterOf, monthKey, monthOf } from '../basics/calendar';
import { debtOn } from '../ledger/debt';
import { isPayment } from '../ledger/entries';
import { householdOf } from '../plan/household';
import { projectPlan } from '../plan/projection';
import { courseOf } from './progressCourse';
import { costOf } from './progressHistory';
import { leewayOf } from './progressLeeway';

/**
 * The plan as it stood `on` a day, as figures that later edits cannot move.
 *
 * @typedef {object} StartingPlan
 * @property {string} on
 * @property {?string} endsIn Its debt-free month, 'YYYY-MM'. Null where it had none.
 * @property {?number} interest What was still to come.
 * @property {{ months, interest }} leeway How far from those two is still on track.
 * @property {number[]} owed The total at each month's end, from the month of `on`.
 * @property {{ id, name, planned, cost }[]} debts Whether each was open and in the plan, and the
 *     interest and fees that it had borne.
 */

/**
 * The last day of the first month with a logged payment, or null. A payment from before its debt
 * was entered counts in the month of entry, as there was no plan for it until then.
 */
export const firstPlanDay = (debts) => {
    const months = debts.flatMap(({ saved, ledger }) => {
        const first = ledger.rows.find(({ entry }) => isPayment(entry));
        return first ? monthOf(laterOf(first.entry.date, saved.enteredOn)) : [];
    });
    return months.length > 0 ? lastDayOf(Math.min(...months)) : null;
};

const asItStood = (debt, on) => {
    const entries = debt.entries.filter(({ date, opening }) => opening || date <= on);
    return debtOn(debt.saved, entries, { ...debt, today: on });
};

/** The StartingPlan of a day, from what had been entered and logged by its end. */
export const startingPlanOf = (debts, plan, on) => {
    const known = debts.filter(({ saved }) => saved.enteredOn <= on);
    const household = householdOf(
        known.map((debt) => asItStood(debt, on)),
        on,
    );
    const projection = projectPlan(household, plan);
    return {
        on,
        endsIn: projection.date && monthKey(monthOf(projection.date)),
        interest: projection.totalInterest,
        leeway: leewayOf(household, plan, projection),
        owed: courseOf(household, projection),
        debts: household.all.map((debt) => ({
            id: debt.id,
            name: debt.saved.name,
            planned: household.debts.includes(debt),
            cost: costOf(debt),
        })),
    };
};
