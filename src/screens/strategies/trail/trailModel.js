import { bandColor } from '../../../constants/theme';
import { paymentDate, sumOf, trailMonths } from '../../../engine';
import { formatMonth } from '../../../utils/dates';

/** A plan's debts in the order they are retired, each with its trail, number and colour. */
export const bandsOf = (debts, { trails, payoffs, clearedIn }) =>
    debts
        .map((debt, index) => ({
            debt,
            index,
            trail: trails[index],
            payoff: payoffs[index],
            clearedIn: clearedIn[debt.id],
            // By the order entered, so that a debt keeps its colour under every strategy.
            color: bandColor(index),
        }))
        .sort((a, b) => (a.clearedIn ?? Infinity) - (b.clearedIn ?? Infinity) || a.index - b.index)
        .map((band, place) => ({ ...band, number: place + 1 }));

/** The debt that dwarfs the others, as a mortgage does, if there is one. */
export const dwarfingDebt = (debts) => {
    const total = sumOf(debts, 'balance');
    return debts.length > 2 ? debts.find(({ balance }) => balance > total / 2) : undefined;
};

/** Month k holds each debt's k-th payment, and those can fall in two calendar months. */
export const monthNames = (bands, month) => {
    const firstDues = bands
        .filter(({ trail }) => trailMonths(trail) >= month)
        .map(({ debt }) => debt.firstDue)
        .sort();
    const ends = [firstDues[0], firstDues.at(-1)];
    return [...new Set(ends.map((firstDue) => formatMonth(paymentDate(firstDue, month))))];
};
