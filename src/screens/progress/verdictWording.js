import { formatDay, monthName } from '../../utils/dates';
import { counted, duration, inSentence, payoffLabel } from '../../utils/wording';

const MOST_NAMED = 3;

export const namesOf = (names) => {
    if (names.length > MOST_NAMED) return counted(names.length, 'debt');
    const shown = names.map(inSentence);
    return [shown.slice(0, -1).join(', '), shown.at(-1)].filter(Boolean).join(' and ');
};

const CAUSES = {
    added: (names) => `added ${names}`,
    offer: (names) => `moved debt to ${names}`,
    deleted: (names) => `deleted ${names}`,
    leftOut: (names) => `left ${names} out of the plan`,
    joined: (names) => `brought ${names} into the plan`,
    updated: (names) => `updated the balance of ${names}`,
};

const causeLine = ({ causes }) =>
    causes.length > 0 &&
    `Since then you ${causes.map(({ kind, names }) => CAUSES[kind](namesOf(names))).join(', and ')}.`;

const catchUpLine = ({ done, plannedEnd, catchUp }, money) => {
    if (!catchUp)
        return !done && 'Plans change. You can start afresh below, and measure from today.';
    const { holds, amount, switches } = catchUp;
    const monthly = `monthly ${holds} of ${money.due(amount)}`;
    const way = switches
        ? `Avalanche with ${amount > 0 ? `a ${monthly}` : 'no extra'}`
        : `A ${monthly}`;
    return `${way} would bring it back to ${monthName(plannedEnd)}.`;
};

/** "$1,240.00 less interest", or false where the difference is too small to tell. */
const interestWords = ({ interest, causes }, money) => {
    const what = causes.some(({ kind }) => kind === 'offer') ? 'in interest and fees' : 'interest';
    return (
        interest !== 0 && `${money(Math.abs(interest))} ${interest > 0 ? 'less' : 'more'} ${what}`
    );
};

const measured = (standing, starting, money) => {
    const { state, done, endsIn, plannedEnd, months, interest } = standing;
    const cost = interestWords(standing, money);
    const plan = `Your starting plan of ${formatDay(starting.on)}`;
    const now = done ? `Debt-free since ${monthName(endsIn)}` : `Debt-free by ${monthName(endsIn)}`;
    const said = `${plan} said ${monthName(plannedEnd)}.`;
    if (state === 'onTrack') {
        return {
            headline: done ? now : `On track for ${monthName(endsIn)}`,
            tone: 'gain',
            lines: [
                said,
                endsIn !== plannedEnd && 'Day counts alone can move it this much.',
                cost && `It ${done ? 'came' : 'now comes'} to ${cost}.`,
            ],
        };
    }
    const time = `${duration(Math.abs(months))} ${state}`;
    const gap = cost ? `${time}, ${months * interest > 0 ? 'and' : 'but'} ${cost}` : time;
    if (done) return { headline: now, tone: 'gain', lines: [`${gap}. ${said}`] };
    if (state === 'ahead') return { headline: gap, tone: 'gain', lines: [`${now}. ${said}`] };
    return {
        headline: `${duration(-months)} later than planned`,
        lines: [`${now}${cost ? `, with ${cost}` : ''}. ${said}`],
        advice: catchUpLine(standing, money),
    };
};

/** Where the two plans cannot be compared, today's is told alone. */
const todaysHeadline = ({ household, projection }) => {
    if (household.debts.length > 0) {
        return projection.date
            ? `Debt-free by ${payoffLabel(projection)}`
            : 'No debt-free date yet';
    }
    return household.leftOut.length > 0 ? 'No debt is in your plan' : 'Every debt is paid';
};

const unmeasuredLine = ({ standing, starting, firstDay, household }) => {
    if (household.debts.length === 0) {
        return (
            household.leftOut.length > 0 && 'Bring one in on Strategies to see if you are on track.'
        );
    }
    if (!standing) {
        return `Your plan as it stands on ${formatDay(firstDay)} becomes your starting plan. After that, this says whether you are ahead of it or behind.`;
    }
    const plan = `Your starting plan of ${formatDay(starting.on)}`;
    if (standing.state === 'over') return `${plan} has no debt left to pay.`;
    if (standing.plannedEnd !== null) return `${plan} said ${monthName(standing.plannedEnd)}.`;
    return `${plan} had no debt-free date${standing.state === 'noDate' ? ' either' : ''}.`;
};

const unmeasuredAdvice = ({ standing, household, projection }, money) => {
    if (household.debts.length === 0) return false;
    if (standing?.state === 'unsure')
        return 'Say on the Ladder what became of your earlier bills, to see if you are on track.';
    if (standing?.catchUp) return catchUpLine(standing, money);
    if (!projection.date) return 'Strategies shows what would clear your debts.';
    return Boolean(standing) && 'Start afresh below to measure from today’s plan.';
};

/** The screen's one answer: a `headline` in a `tone`, the `lines` behind it, and any `advice`. */
export const verdictOf = (progress, money) => {
    const { standing, starting } = progress;
    const verdict = ['ahead', 'onTrack', 'behind'].includes(standing?.state)
        ? measured(standing, starting, money)
        : {
              headline: todaysHeadline(progress),
              lines: [unmeasuredLine(progress)],
              advice: unmeasuredAdvice(progress, money),
          };
    return {
        ...verdict,
        lines: [...verdict.lines, standing && causeLine(standing)].filter(Boolean),
    };
};
