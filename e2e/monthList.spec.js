import { household } from '../test/support/households';
import { expect, test } from './browserApp';

const EIGHT = {
    debts: household(8, 3).map((debt, i) => ({
        ...debt,
        dueDay: 7 + 3 * i,
        startDate: `2026-12-${String(7 + 3 * i).padStart(2, '0')}`,
    })),
    plan: { extraMonthly: 30000 },
};

const ticksOf = (page) =>
    page
        .getByRole('button', { name: /^(Mark .* paid|Undo debt.*)$/ })
        .filter({ hasNotText: 'all' });
const placesOf = (targets) =>
    targets.evaluateAll((all) =>
        all.map((target) => {
            const { x, y, width, height } = target.getBoundingClientRect();
            return [Math.round(x + width / 2), Math.round(y + height / 2)];
        }),
    );
const entries = (page) => page.evaluate(() => JSON.parse(localStorage.payments).data.length);

for (const width of [320, 390]) {
    test.describe(`at ${width} pt`, () => {
        test.use({ viewport: { width, height: 1400 }, hasTouch: true });

        test('eight quick taps pay eight debts, and no row moves', async ({ app, page }) => {
            await app.launch(EIGHT);
            await expect(ticksOf(page)).toHaveCount(8);
            await app.settle();
            const places = await placesOf(ticksOf(page));
            for (const place of places) await page.touchscreen.tap(...place);
            await app.shows('Left to pay', '$0.00');
            expect([await entries(page), await placesOf(ticksOf(page))]).toEqual([8, places]);
        });
    });
}

for (const gapMs of [0, 80, 300]) {
    test(`a double tap ${gapMs} ms apart logs a row once, and undoes it once`, async ({
        app,
        page,
    }) => {
        await page.clock.install();
        await app.launch(EIGHT);
        await expect(ticksOf(page)).toHaveCount(8);
        await app.settle();
        const [place] = await placesOf(ticksOf(page));
        await page.clock.pauseAt(Date.now() + 2000);
        for (const expected of [1, 0]) {
            await page.mouse.click(...place);
            await page.clock.runFor(gapMs);
            await page.mouse.click(...place);
            await page.clock.runFor(1000);
            await expect.poll(() => entries(page)).toBe(expected);
            await expect(ticksOf(page).first()).toBeEnabled();
        }
    });
}
