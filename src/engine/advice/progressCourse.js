import { monthOf } from '../basics/calendar';
import { sumOf } from '../basics/sums';
import { projectDebt } from '../plan/projection';
import { trailMonths } from '../simulation/trail';

/**
 * Each open debt's course, by id, as a function from a calendar month to what is owed at its end.
 * One that is left out of the plan runs on its own payments. `lastMonth` is the last of them all,
 * but for a left-out debt that never ends.
 */
export const coursesOf = (household, projection) => {
    const { debts, leftOut } = household;
    const runs = [
        ...debts.map(({ id }) => ({
            id,
            trail: projection.trails.get(id),
            startMonth: projection.startMonth,
        })),
        ...leftOut.map((debt) => {
            const { schedule, startMonth, date } = projectDebt(debt);
            return { id: debt.id, trail: schedule, startMonth, isEndless: date === null };
        }),
    ];
    const ends = runs
        .filter(({ isEndless }) => !isEndless || debts.length === 0)
        .map(({ trail, startMonth }) => startMonth + trailMonths(trail) - 1);
    const courses = runs.map(({ id, trail, startMonth }) => {
        const nth = (month) => Math.max(0, Math.min(trailMonths(trail), month - startMonth + 1));
        return [id, (month) => trail.balances[nth(month)]];
    });
    return { courses: new Map(courses), lastMonth: Math.max(monthOf(household.today), ...ends) };
};

/** The total owed at each month's end, from this month until the last debt is paid. */
export const courseOf = (household, projection) => {
    const { courses, lastMonth } = coursesOf(household, projection);
    const thisMonth = monthOf(household.today);
    const each = [...courses.values()];
    return Array.from({ length: lastMonth - thisMonth + 1 }, (_, i) =>
        sumOf(each, (owedIn) => owedIn(thisMonth + i)),
    );
};
