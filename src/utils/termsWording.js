import { addDays, defersInterest, termsToday } from '../engine';
import { formatDay } from './dates';
import { formatApr } from './money';
import { duration } from './wording';

export const CHANGE_LABELS = {
    offer: 'Offer ends',
    fixedRate: 'Fixed rate ends',
    interestOnly: 'Interest only ends',
    change: 'Terms change',
};

const BASIS_WORDS = { nominal: '', effective: ', effective', halfYearly: ', half-yearly' };

/** The rate in force, as it was quoted. */
export const ratePhrase = (debt) =>
    formatApr(termsToday(debt).aprPercent) + BASIS_WORDS[debt.saved.rateBasis];

export const unpaidPhrase = ({ ledger }, money) =>
    ledger.unpaidInterest > 0 && `Plus ${money(ledger.unpaidInterest)} of unpaid interest`;

/** The day that a change is known by: an offer or period by its last, any other by its first. */
export const namedDayOf = ({ kind, date }) => (kind === 'change' ? date : addDays(date, -1));

/** "Offer ends Aug 31, 2027", or once it is `past`, "Offer ended …". */
export const changeHeadline = (change, past = false) => {
    const label = CHANGE_LABELS[change.kind];
    return `${past ? label.replace(/[es]$/, 'ed') : label} ${formatDay(namedDayOf(change))}`;
};

/** "27.99% APR, $310.00 a month" */
export const newTermsPhrase = (change, money) =>
    [
        change.aprPercent !== undefined && formatApr(change.aprPercent),
        change.payment !== undefined && `${money.due(change.payment)} a month`,
        change.spending === 0 && 'no new charges',
        change.spending > 0 && `${money(change.spending)} of new charges a month`,
        defersInterest(change) && 'deferred interest on any balance',
    ]
        .filter(Boolean)
        .join(', ');

/** The spec's warning, with its cause and what would work. `why` is the engine's `whyNever`. */
export const neverClearsWarning = (why, money, planClears) => {
    const own = 'This payment never clears the balance';
    const when = why.from ? `From ${formatDay(why.from)}, a` : 'A';
    const cause =
        why.cause === 'charges'
            ? `month adds ${money(why.charges)} of new charges and ${money(why.interest)} of interest`
            : `month’s interest is ${money(why.interest)}`;
    return [
        planClears ? `${own}; only your plan does.` : `${own}.`,
        `${when} ${cause}, and`,
        `${money.due(why.payment)} a month would clear it in ${duration(why.months)}.`,
    ].join(' ');
};

/** What a plan has left of a balloon, in one line. `balloon` is the engine's `balloonOf`. */
export const balloonPhrase = ({ date, left }, money) =>
    left > 0
        ? `Balloon on ${formatDay(date)}: ${money.due(left)} to pay then`
        : `Cleared before its balloon on ${formatDay(date)}`;

/** One of the engine's `offersAtRisk`, in one line. */
export const offerRiskPhrase = ({ endsOn, balance }, money) =>
    `Offer ends ${formatDay(endsOn)} with ${money(balance)} unpaid`;
