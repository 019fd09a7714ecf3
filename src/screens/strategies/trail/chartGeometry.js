import { longestTrail, monthTotals } from '../../../engine';
import { roundStep } from '../roundStep';
import { markersOf } from './chartMarkers';
import { marksOf } from './eventMarks';

export const PLOT = { left: 44, right: 12, top: 38, bottom: 198, height: 228 };
const MOST_SAMPLES = 48;

// How far above today's total a balance that never clears is followed, after a first year.
const RUNAWAY_HEADROOM = 1.5;
const FEWEST_MONTHS = 12;

const sampleMonths = (months) => {
    const count = Math.min(months, MOST_SAMPLES);
    return Array.from({ length: count + 1 }, (_, i) => Math.round((i * months) / count));
};

/** Round steps up to `peak`, at most five of them. */
const axisTicks = (peak) => {
    const step = roundStep(peak / 5);
    return Array.from({ length: Math.floor(peak / step) + 1 }, (_, i) => i * step);
};

/** One path for each colour. The debt that lasts longest lies at the bottom. */
const areasOf = (bands, samples, point) => {
    const heights = samples.map(() => 0);
    const edge = samples.map((month) => point(month, 0));
    const paths = new Map();
    for (const { trail, color } of [...bands].reverse()) {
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
        paths.set(color, `${paths.get(color) ?? ''}M${upper}${lower}Z`);
    }
    return [...paths].map(([color, path]) => ({ color, path }));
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

/** A line that leaves the chart ends where it crosses the `top`, at its true slope. */
const lineUpTo = (top, totals, samples, point) => {
    const off = totals.findIndex((total) => total > top);
    const points = totals
        .slice(0, off < 0 ? undefined : off)
        .map((total, i) => point(samples[i], total));
    if (off > 0) {
        const share = (top - totals[off - 1]) / (totals[off] - totals[off - 1]);
        points.push(point(samples[off - 1] + share * (samples[off] - samples[off - 1]), top));
    }
    return `M${points.join('')}`;
};

/** The chart of a `chartedTrail` in points, with a line for the same debts under minimum-only. */
export const chartGeometry = (trail, width) => {
    const { shown, trails, onMinimum } = trail;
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

    const span = width - PLOT.left - PLOT.right;
    const x = (month) => PLOT.left + (span * month) / months;
    const y = (cents) => PLOT.bottom - ((PLOT.bottom - PLOT.top) * cents) / top;
    const point = (month, cents) => `${Math.round(x(month))},${Math.round(y(cents) * 2) / 2} `;

    return {
        months,
        x,
        monthAt: (position) =>
            Math.min(months, Math.max(1, Math.round(((position - PLOT.left) * months) / span))),
        ticks: axisTicks(top).map((cents) => ({ cents, y: y(cents) })),
        areas: areasOf(shown, samples, point),
        minimumLine: onMinimum ? '' : lineUpTo(top, minimumTotals, samples, point),
        markers: markersOf(shown, months, x, width),
        marks: marksOf(trail, months, x, PLOT.bottom + 2),
    };
};
