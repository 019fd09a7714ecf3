import { formatMonth } from './dates';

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

const RIGHT_TO_LEFT = /[\u0590-\u08ff\u200f\u202b\u202e\ufb1d-\ufdff\ufe70-\ufefc]/;

/** Keeps a right-to-left name from reordering the sentence around it. */
export const inSentence = (name) => (RIGHT_TO_LEFT.test(name) ? `\u2068${name}\u2069` : name);
