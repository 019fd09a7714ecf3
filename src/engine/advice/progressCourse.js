import { monthOf } from '../basics/calendar';
import { sumOf } from '../basics/sums';
import { projectDebt } from '../plan/projection';
import { trailMonths } from '../simulation/trail';

/**
 * Each open debt's course, by id, as a function from a calendar month to what is owed at its end.
 * One that is left out of the plan runs on its own payments. `lastMonth` is the plan's last.
 */
export const coursesOf = (household, projection) => {
    const runs = [
        ...household.debts.map(({ id }) => [id, projection.trails.get(id), projection.startMonth]),
        ...household.leftOut.map((debt) => {
            const { schedule, startMonth } = projectDebt(debt);
            return [debt.id, schedule, startMonth];
        }),
    ];
    const ends = (household.debts.length > 0 ? runs.slice(0, household.debts.length) : runs).map(
        ([, trail, startMonth]) => startMonth + trailMonths(trail) - 1,
    );
    const courses = runs.map(([id, trail, startMonth]) => {
        const nth = (month) => Math.max(0, Math.min(trailMonths(trail), month - startMonth + 1));
        return [id, (month) => trail.balances[nth(month)]];
    });
    return { courses: new Map(courses), lastMonth: Math.max(monthOf(household.today), ...ends) };
};

/** The total owed at each month's end, from this month to the end of a plan's projection. */
export const courseOf = (household, projection) => {
    const { courses, lastMonth } = coursesOf(household, projection);
    const thisMonth = monthOf(household.today);
    const each = [...courses.values()];
    return Array.from({ length: lastMonth - thisMonth + 1 }, (_, i) =>
        sumOf(each, (owedIn) => owedIn(thisMonth + i)),
    );
};
