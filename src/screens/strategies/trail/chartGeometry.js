import { longestTrail, monthTotals } from '../../../engine';
import { markersOf } from './chartMarkers';

export const PLOT = { left: 44, right: 12, top: 38, bottom: 198, height: 220 };
const MOST_SAMPLES = 48;

// How far above today's total a balance that never clears is followed.
const RUNAWAY_HEADROOM = 1.5;

const sampleMonths = (months) => {
    const count = Math.min(months, MOST_SAMPLES);
    return Array.from({ length: count + 1 }, (_, i) => Math.round((i * months) / count));
};

/** Round steps up to `peak`, at most five of them. */
const axisTicks = (peak) => {
    const power = 10 ** Math.floor(Math.log10(Math.max(1, peak / 5)));
    const step = power * [1, 2, 5, 10].find((factor) => factor * power * 5 >= peak);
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

/** The chart of `bands` in points, with a line for the same debts' `minimumTrails`. */
export const chartGeometry = (bands, minimumTrails, width) => {
    const trails = bands.map(({ trail }) => trail);
    const months = longestTrail(trails);
    const samples = sampleMonths(months);
    const totals = samples.map((month) => monthTotals(trails, month).balance);
    const minimumMonths = longestTrail(minimumTrails);
    // Past the end of an unfinished run the balance is unknown, not zero.
    const minimumEnds = monthTotals(minimumTrails, minimumMonths).balance === 0;
    const minimumTotals = samples
        .filter((month) => minimumEnds || month <= minimumMonths)
        .map((month) => monthTotals(minimumTrails, month).balance);

    const ceiling = totals[0] * RUNAWAY_HEADROOM;
    const planPeak = Math.min(Math.max(...totals), totals.at(-1) === 0 ? Infinity : ceiling);
    const top = Math.max(planPeak, Math.min(Math.max(...minimumTotals), ceiling));

    const span = width - PLOT.left - PLOT.right;
    const x = (month) => PLOT.left + (span * month) / months;
    const y = (cents) => PLOT.bottom - ((PLOT.bottom - PLOT.top) * Math.min(cents, top)) / top;
    const point = (month, cents) => `${Math.round(x(month))},${Math.round(y(cents) * 2) / 2} `;
    const offTop = minimumTotals.findIndex((total) => total > top);
    const drawn = offTop < 0 ? minimumTotals : minimumTotals.slice(0, offTop + 1);

    return {
        months,
        x,
        monthAt: (position) =>
            Math.min(months, Math.max(1, Math.round(((position - PLOT.left) * months) / span))),
        ticks: axisTicks(top).map((cents) => ({ cents, y: y(cents) })),
        areas: areasOf(bands, samples, point),
        minimumLine: `M${drawn.map((total, i) => point(samples[i], total)).join('')}`,
        markers: markersOf(bands, x, width),
    };
};
