import { addDays, defersInterest } from '../engine';
import { formatDay } from './dates';
import { formatApr } from './money';
import { duration } from './wording';

export const CHANGE_LABELS = {
    offer: 'Offer ends',
    fixedRate: 'Fixed rate ends',
    interestOnly: 'Interest only ends',
    change: 'Terms change',
};

/** The day that a change is known by: an offer or period by its last, any other by its first. */
export const namedDayOf = ({ kind, date }) => (kind === 'change' ? date : addDays(date, -1));

/** "Offer ends Aug 31, 2027" */
export const changeHeadline = (change) =>
    `${CHANGE_LABELS[change.kind]} ${formatDay(namedDayOf(change))}`;

/** "27.99% APR, $310.00 a month" */
export const newTermsPhrase = (change, money) =>
    [
        change.aprPercent !== undefined && formatApr(change.aprPercent),
        change.payment !== undefined && `${money.due(change.payment)} a month`,
        defersInterest(change) && 'deferred interest on any balance',
    ]
        .filter(Boolean)
        .join(', ');

/** The spec's warning, with what would work. `why` is the engine's `whyNever`. */
export const neverClearsWarning = (why, money, { minimum, planClears }) => {
    const own = `This ${minimum ? 'minimum ' : ''}payment never clears the balance`;
    const when = why.from ? `From ${formatDay(why.from)}, a` : 'A';
    return [
        planClears ? `${own}; only your plan’s spare money does.` : `${own}.`,
        `${when} month’s interest is ${money(why.interest)}.`,
        `${money.due(why.payment)} a month would clear it in ${duration(why.months)}.`,
    ].join(' ');
};
