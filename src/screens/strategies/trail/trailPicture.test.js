import * as fc from 'fast-check';
import { household } from '../../../../test/support/households';
import { outlookFor } from '../../../../test/support/outlooks';
import { check, extras, portfolios } from '../../../../test/support/properties';
import { STUCK } from '../../../../test/support/storedData';
import { PLOT } from '../../../components/chart/plot';
import { bandColor } from '../../../constants/theme';
import { sumOf } from '../../../engine';
import { chartedTrail } from './trailModel';
import { trailPicture } from './trailPicture';

const chartOf = (debts, extraMonthly, width) =>
    trailPicture(chartedTrail(outlookFor({ debts, plan: { extraMonthly } }), null), width);

const debtsIn = ({ label }) => (label.endsWith('debts') ? parseInt(label) : 1);

test.each([1, 10, 11, 12, 100])(
    'with %i debts, markers count each once and never collide',
    (count) => {
        for (const width of [254, 324, 574]) {
            const { markers } = chartOf(household(count, 3), 20000, width);
            expect(markers.length).toBeGreaterThanOrEqual(Math.min(count, 2));
            const edges = [0, ...markers.flatMap(({ left, width: w }) => [left, left + w]), width];
            expect(edges).toEqual([...edges].sort((a, b) => a - b));
            expect(sumOf(markers, debtsIn)).toBe(count);
            const numbers = markers.map(({ label }) => Number(label)).filter(Boolean);
            expect(new Set(numbers).size).toBe(numbers.length);
        }
    },
);

test('a runaway minimum-only line does not flatten the plan', () => {
    const { plot } = chartOf(
        [{ id: 'payday', balance: 50000, aprPercent: 390, payment: 1000 }],
        15300,
        324,
    );
    expect(plot.ticks.at(-1).cents).toBeLessThanOrEqual(75000);
});

test('a balance that runs away is still rising where the chart ends', () => {
    const { areas, plot } = chartOf([STUCK], 0, 324);
    // 7,500 + 2,500 × 1.02ⁿ passes 15,000 at n = 55.5.
    expect(plot.months).toBe(56);
    const heights = [...areas[0].path.matchAll(/,([\d.]+)/g)].map(([, y]) => Number(y));
    expect(heights.filter((y) => y <= PLOT.top)).toEqual([PLOT.top]);
});

test('any debts give a drawable chart', () => {
    check(
        fc.property(portfolios, extras, (debts, extra) => {
            const { areas, lines } = chartOf(debts, extra, 324);
            expect([...areas, ...lines].map(({ path }) => path).join('')).toMatch(/^[MZ\d., ]+$/);
        }),
    );
});

test('the minimum-only line is far in colour from every debt’s area', () => {
    const channels = (hex) => hex.match(/\w\w/g).map((pair) => parseInt(pair, 16));
    const [line] = chartOf(household(10, 3), 20000, 324).lines;
    for (let band = 0; band < 10; band++) {
        const apart = channels(bandColor(band)).map((part, i) => part - channels(line.color)[i]);
        expect(Math.hypot(...apart)).toBeGreaterThan(90);
    }
});
