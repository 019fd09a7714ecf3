import { roundStep } from '../../utils/roundStep';

/** Where the balances are drawn, in points. Markers stand above them, and marks and dates below. */
export const PLOT = { left: 44, right: 12, top: 30, bottom: 142, height: 170 };

const MOST_SAMPLES = 48;

/** Evenly spread months, both ends among them: enough to draw a curve through. */
export const sampleMonths = (last, first = 0) => {
    const count = Math.min(last - first, MOST_SAMPLES);
    return Array.from(
        { length: count + 1 },
        (_, i) => first + Math.round((i * (last - first)) / (count || 1)),
    );
};

/** Round steps up to `peak`, at most four of them. */
const axisTicks = (peak) => {
    const step = roundStep(peak / 4);
    return Array.from({ length: Math.floor(peak / step) + 1 }, (_, i) => i * step);
};

/** The scales of a chart that runs from month 0 to `months`, and from nothing to `top` cents. */
export const plotOf = ({ width, months, top }) => {
    const span = width - PLOT.left - PLOT.right;
    const x = (month) => PLOT.left + (span * month) / months;
    const y = (cents) => PLOT.bottom - ((PLOT.bottom - PLOT.top) * cents) / top;
    return {
        width,
        months,
        top,
        x,
        point: (month, cents) => `${Math.round(x(month))},${Math.round(y(cents) * 2) / 2} `,
        monthAt: (position) =>
            Math.min(months, Math.max(1, Math.round(((position - PLOT.left) * months) / span))),
        ticks: axisTicks(top).map((cents) => ({ cents, y: y(cents) })),
    };
};

/** A line through `totals` at the `samples`. One that leaves the chart ends where it crosses the top. */
export const lineThrough = ({ top, point }, samples, totals) => {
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
