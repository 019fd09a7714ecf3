import * as fc from 'fast-check';
import { household } from '../../../../test/support/households';
import { outlookFor } from '../../../../test/support/outlooks';
import { check, extras, portfolios } from '../../../../test/support/properties';
import { STUCK } from '../../../../test/support/storedData';
import { chartGeometry, PLOT } from './chartGeometry';
import { chartedTrail } from './trailModel';

const chartOf = (debts, extraMonthly, width) =>
    chartGeometry(chartedTrail(outlookFor({ debts, plan: { extraMonthly } }), null), width);

const expand = ({ label }) => {
    const [first, last = first] = label.split('–').map(Number);
    return Array.from({ length: last - first + 1 }, (_, i) => first + i);
};

test.each([1, 10, 11, 12, 100])(
    'with %i debts, markers name each once and never collide',
    (count) => {
        for (const width of [254, 324, 574]) {
            const { markers } = chartOf(household(count, 3), 20000, width);
            expect(markers.length).toBeGreaterThanOrEqual(Math.min(count, 2));
            const edges = [0, ...markers.flatMap(({ left, width: w }) => [left, left + w]), width];
            expect(edges).toEqual([...edges].sort((a, b) => a - b));
            expect(markers.flatMap(expand)).toEqual(Array.from({ length: count }, (_, i) => i + 1));
        }
    },
);

test('a runaway minimum-only line does not flatten the plan', () => {
    const { ticks } = chartOf(
        [{ id: 'payday', balance: 50000, aprPercent: 390, payment: 1000 }],
        15300,
        324,
    );
    expect(ticks.at(-1).cents).toBeLessThanOrEqual(75000);
});

test('a balance that runs away is still rising where the chart ends', () => {
    const { areas, months } = chartOf([STUCK], 0, 324);
    // 7,500 + 2,500 × 1.02ⁿ passes 15,000 at n = 55.5.
    expect(months).toBe(56);
    const heights = [...areas[0].path.matchAll(/,([\d.]+)/g)].map(([, y]) => Number(y));
    expect(heights.filter((y) => y <= PLOT.top)).toEqual([PLOT.top]);
});

test('any debts give a drawable chart', () => {
    check(
        fc.property(portfolios, extras, (debts, extra) => {
            const { areas, minimumLine } = chartOf(debts, extra, 324);
            expect(areas.map(({ path }) => path).join('') + minimumLine).toMatch(/^[MZ\d., ]+$/);
        }),
    );
});
