import { isRemoval, monthOf } from '../../engine';
import { formatDay, monthName } from '../../utils/dates';
import { counted, duration, inSentence, payoffLabel } from '../../utils/wording';

const MOST_NAMED = 3;
const START_AFRESH = 'Start afresh below to measure from today’s plan.';

export const namesOf = (names, noun = 'debt') => {
    if (names.length > MOST_NAMED) return counted(names.length, noun);
    const shown = names.map(inSentence);
    return [shown.slice(0, -1).join(', '), shown.at(-1)].filter(Boolean).join(' and ');
};

const CAUSES = {
    added: (names) => `added ${names}`,
    offer: (names) => `moved debt to ${names}`,
    deleted: (names) => `deleted ${names}`,
    movedToDeleted: (names) => `deleted the debt that ${names} moved to`,
    leftOut: (names) => `left ${names} out of the plan`,
    joined: (names) => `brought ${names} into the plan`,
    updated: (names) => `updated the balance of ${names}`,
    missed: (names) => `missed a bill for ${names}`,
};

const deedsOf = (causes) =>
    causes.map(({ kind, names }) => CAUSES[kind](namesOf(names))).join(', and ');

const causeLines = ({ causes, skips, state }, today) => {
    const untold = state === 'fewer' ? causes.filter((cause) => !isRemoval(cause)) : causes;
    const verb = skips.at(-1) < monthOf(today) ? 'You skipped' : 'Your plan skips';
    return [
        untold.length > 0 && `Since then you ${deedsOf(untold)}.`,
        skips.length > 0 &&
            `${verb} the extra in ${namesOf(
                skips.map((month) => monthName(month)),
                'month',
            )}.`,
    ];
};

const catchUpLine = ({ done, plannedEnd, catchUp }, money) => {
    if (!catchUp)
        return !done && 'Plans change. You can start afresh below, and measure from today.';
    const { holds, amount, more, switches } = catchUp;
    const rise = more > 0 ? `, which is ${money.due(more)} more than now,` : '';
    const monthly = `monthly ${holds} of ${money.due(amount)}`;
    const way = switches
        ? `Avalanche with ${amount > 0 ? `a ${monthly}` : 'no extra'}`
        : `A ${monthly}${rise}`;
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
    if (standing?.catchUp) return catchUpLine(standing, money);
    if (!projection.date) return 'Strategies shows what would clear your debts.';
    return Boolean(standing) && START_AFRESH;
};

const OUT_OF_DATE = {
    headline: 'Out of date',
    lines: ['Bills from earlier months are still open.'],
    advice: 'Say on the Ladder what became of them, to see if you are on track.',
};

/** Fewer debts end sooner and cost less with nothing more paid, so that leads, and is no gain. */
const withFewerDebts = ({ standing: { causes, done, endsIn }, starting }) => ({
    headline: `You ${deedsOf(causes.filter(isRemoval))}`,
    lines: [
        endsIn === null
            ? 'The rest has no debt-free date yet.'
            : `The rest ${done ? 'was paid in' : 'is paid by'} ${monthName(endsIn)}.`,
        `Your starting plan of ${formatDay(starting.on)} covered different debts, so the two can’t be compared.`,
    ],
    advice: !done && START_AFRESH,
});

const answerOf = (progress, money) => {
    const { standing, starting } = progress;
    if (standing?.state === 'fewer') return withFewerDebts(progress);
    if (['ahead', 'onTrack', 'behind'].includes(standing?.state))
        return measured(standing, starting, money);
    return {
        headline: todaysHeadline(progress),
        lines: [unmeasuredLine(progress)],
        advice: unmeasuredAdvice(progress, money),
    };
};

/** The debts that an answer leaves out, unless its headline has named them all. */
const scopeOf = ({ household: { debts, leftOut }, standing }, { tone }) => {
    const named = standing?.causes.find(({ kind }) => kind === 'leftOut')?.names ?? [];
    const names = leftOut.map(({ saved }) => saved.name);
    const isUntold = names.some((name) => !named.includes(name));
    return (
        isUntold && (debts.length > 0 || tone === 'gain') && `This leaves out ${namesOf(names)}.`
    );
};

/**
 * The screen's one answer: a `headline` in a `tone`, the `lines` behind it, and any `advice` and
 * note on its `scope`.
 */
export const verdictOf = (progress, money) => {
    const { standing, household } = progress;
    if (household.outOfDate) return OUT_OF_DATE;
    const answer = answerOf(progress, money);
    const causes = standing ? causeLines(standing, household.today) : [];
    return {
        ...answer,
        lines: [...answer.lines, ...causes].filter(Boolean),
        scope: scopeOf(progress, answer),
    };
};
