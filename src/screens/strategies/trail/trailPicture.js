import { lineThrough, plotOf, sampleMonths } from '../../../components/chart/plot';
import { color } from '../../../constants/theme';
import { longestTrail, monthTotals } from '../../../engine';
import { monthName } from '../../../utils/dates';
import { markersOf } from './chartMarkers';
import { marksOf } from './chartMarks';

// How far above today's total a balance that never clears is followed, after a first year.
const RUNAWAY_HEADROOM = 1.5;
const FEWEST_MONTHS = 12;

/** One path for each colour. The debt that lasts longest lies at the bottom. */
const areasOf = (bands, samples, point) => {
    const heights = samples.map(() => 0);
    const edge = samples.map((month) => point(month, 0));
    const paths = new Map();
    for (const { trail, color: fill } of [...bands].reverse()) {
        let upper = '';
        let lower = '';
        for (let i = 0; i < samples.length; i++) {
            const balance = trail.balances[samples[i]] ?? 0;
            lower = edge[i] + lower;
            heights[i] += balance;
            edge[i] = point(samples[i], heights[i]);
            upper += edge[i];
            if (balance === 0) break;
        }
        paths.set(fill, `${paths.get(fill) ?? ''}M${upper}${lower}Z`);
    }
    return [...paths].map(([fill, path]) => ({ color: fill, path }));
};

/** A balance that runs away is charted until it passes the `ceiling`, so that it ends rising. */
const monthsToChart = ({ shown, trails, months }, ceiling) => {
    if (shown.every(({ payoff }) => payoff.outcome !== 'never')) return months;
    let month = Math.min(months, FEWEST_MONTHS);
    while (month < months && monthTotals(trails, month).balance <= ceiling) month++;
    return month;
};

/** Totals at the sampled months. Past the end of an unfinished run they are unknown, not zero. */
const knownTotals = (trails, samples) => {
    const last = longestTrail(trails);
    const ends = monthTotals(trails, last).balance === 0;
    return samples
        .filter((month) => ends || month <= last)
        .map((month) => monthTotals(trails, month).balance);
};

/** The Picture of a `chartedTrail`, with a line for the same debts under minimum-only. */
export const trailPicture = (trail, width) => {
    const { shown, trails, onMinimum, startMonth } = trail;
    const ceiling = monthTotals(trails, 0).balance * RUNAWAY_HEADROOM;
    const months = monthsToChart(trail, ceiling);
    const samples = sampleMonths(months);
    const minimumTotals = knownTotals(
        shown.map(({ minimumTrail }) => minimumTrail),
        samples,
    );
    const top = Math.max(
        ...knownTotals(trails, samples),
        Math.min(Math.max(...minimumTotals), ceiling),
    );
    const plot = plotOf({ width, months, top });
    const minimumLine = { label: 'Minimum-only', color: color.text };
    const nameOf = (month) => monthName(startMonth + month - 1);
    return {
        plot,
        areas: areasOf(shown, samples, plot.point),
        lines: onMinimum
            ? []
            : [{ ...minimumLine, path: lineThrough(plot, samples, minimumTotals) }],
        markers: markersOf(shown, plot),
        marks: marksOf(trail.events, plot),
        dates: {
            start: 'Now',
            middle: months >= 8 && width > 200 && nameOf(Math.floor(months / 2)),
            end: nameOf(months),
        },
    };
};
