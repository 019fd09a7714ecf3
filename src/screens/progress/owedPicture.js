import { lineThrough, plotOf, sampleMonths } from '../../components/chart/plot';
import { color } from '../../constants/theme';
import { dayOfMonth, lastDayOf, monthOf } from '../../engine';
import { formatDayOfYear, monthName } from '../../utils/dates';

// The chart's months count from 1, which is the history's first. A point is a month's end.

const LEAST_AHEAD = 24;
// How far above the other balances a starting plan that ran away is followed.
const HEADROOM = 1.5;

/** Past its last month, a plan that ended at nothing stays there. Any other is unknown. */
const totalIn = (totals, index) => totals[index] ?? (index > 0 && totals.at(-1) === 0 ? 0 : null);

/** A progress's three series, each a function from a month to its total or null, and their reach. */
export const seriesOf = ({ history, course, starting, household, projection }) => {
    const { firstMonth, owed } = history;
    const now = owed.length - 1;
    const startedIn = starting && monthOf(starting.on) - firstMonth + 1;
    const near = now + Math.max(LEAST_AHEAD, now);
    const monthEndsOn = lastDayOf(monthOf(household.today));
    const finishes = projection.date !== null || household.debts.length === 0;
    const ends = [
        Math.min(now + course.length - 1, finishes ? Infinity : near),
        starting?.endsIn && household.debts.length > 0 ? startedIn + starting.owed.length - 1 : now,
    ];
    return {
        now,
        near,
        end: Math.max(...ends),
        startedIn,
        monthEndsOn,
        dayShare: dayOfMonth(household.today) / dayOfMonth(monthEndsOn),
        nameOf: (month) => monthName(firstMonth + month - 1),
        owed: (month) => owed[month] ?? null,
        planned: (month) => totalIn(course, month - now),
        started: (month) => starting && totalIn(starting.owed, month - startedIn),
    };
};

/** The figures of one month, for whichever series reach it. */
export const readingsOf = (series, month, money) => {
    const isNow = month === series.now;
    const when = isNow ? `, ${formatDayOfYear(series.monthEndsOn)}` : '';
    return [
        [isNow ? 'Owed today' : 'Owed', series.owed(month)],
        [`Today’s plan${when}`, series.planned(month)],
        [`Starting plan${when}`, series.started(month)],
    ]
        .filter(([, cents]) => cents !== null)
        .map(([label, cents]) => ({ label, value: money(cents) }));
};

const knownAt = (months, totalOf) =>
    months.map((month) => [month, totalOf(month)]).filter(([, cents]) => cents !== null);

const areaUnder = (points, { point }) =>
    `M${[[points[0][0], 0], ...points, [points.at(-1)[0], 0]].map((at) => point(...at)).join('')}Z`;

/** The Picture of the first `months` of some series. */
export const owedPicture = (series, months, width) => {
    const { now, startedIn, nameOf } = series;
    const today = [now - 1 + series.dayShare, series.owed(now)];
    const past = [...knownAt([...Array(now).keys()], series.owed), today];
    const ahead = [today, ...knownAt(sampleMonths(months, now), series.planned)];
    const from = Math.max(1, Math.min(now, startedIn));
    const started = knownAt(sampleMonths(months, from), series.started);
    const peakOf = (points) => points.reduce((peak, [, cents]) => Math.max(peak, cents), 1);
    const peak = peakOf([...past, ...ahead]);
    const plot = plotOf({
        width,
        months,
        top: Math.max(peak, Math.min(peakOf(started), peak * HEADROOM)),
    });
    const line = lineThrough(
        plot,
        started.map(([month]) => month),
        started.map(([, cents]) => cents),
    );
    return {
        plot,
        areas: [
            { label: 'Owed so far', color: color.accent, path: areaUnder(past, plot) },
            peakOf(ahead) > 1 && {
                label: 'Today’s plan',
                color: color.outline,
                path: areaUnder(ahead, plot),
            },
        ].filter(Boolean),
        lines:
            started.length > 1 && line !== 'M'
                ? [{ label: 'Starting plan', color: color.teal, path: line }]
                : [],
        marks: [],
        markers: [],
        dates: {
            start: nameOf(1),
            middle: months >= 8 && width > 280 && nameOf(Math.floor(months / 2)),
            end: months > 1 ? nameOf(months) : '',
        },
    };
};
