import { savings } from '../engine';
import { formatMonth } from './dates';

export { inSentence } from './direction';

export const counted = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`;

/** "7 months", "2 years", "2 years 3 months". */
export const duration = (months) => {
    if (months < 24) return counted(months, 'month');
    const years = counted(Math.floor(months / 12), 'year');
    return months % 12 === 0 ? years : `${years} ${counted(months % 12, 'month')}`;
};

/** The month in which a projection ends, or why it has none. */
export const payoffLabel = ({ outcome, date }) => {
    if (outcome === 'cleared') return formatMonth(date);
    return outcome === 'slow' ? 'Over 50 years' : 'Never';
};

export const payoffPhrase = (payoff) =>
    ({
        cleared: `Clears ${payoffLabel(payoff)}`,
        slow: 'Takes over 50 years',
        never: 'Never clears',
    })[payoff.outcome];

/** The engine's `savings`, for a screen that shows both totals of interest beside it. */
export const shownSavings = (projection, baseline, money) => {
    const saved = savings(projection, baseline);
    return (
        saved && {
            ...saved,
            interest: money.difference(baseline.totalInterest, projection.totalInterest),
        }
    );
};
