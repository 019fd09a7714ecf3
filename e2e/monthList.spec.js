import { AxeBuilder } from '@axe-core/playwright';
import { household } from '../test/support/households';
import { FAMILY, LOAN } from '../test/support/storedData';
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
    page.getByRole('button', { name: /^(Mark debt-\d+ paid|Undo debt-\d+)$/ });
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
        test.use({ viewport: { width, height: 2400 }, hasTouch: true });

        for (const [name, extraMonthly, now] of [
            ['on time', 30000],
            ['late', 30000, '2027-01-29T12:00:00-05:00'],
            ['some for good', 5000000],
        ]) {
            test(`eight quick taps pay eight debts ${name}, and no tick moves`, async ({
                app,
                page,
            }) => {
                await app.launch({ ...EIGHT, plan: { extraMonthly } }, now);
                await expect(ticksOf(page)).toHaveCount(8);
                await app.settle();
                const places = await placesOf(ticksOf(page));
                for (const place of places) await page.touchscreen.tap(...place);
                await app.shows('Left to pay', '$0.00');
                expect([await entries(page), await placesOf(ticksOf(page))]).toEqual([8, places]);
            });
        }
    });
}

test('Mark all paid reaches the rungs off the screen, and moves none', async ({ app, page }) => {
    await app.launch(EIGHT);
    await expect(ticksOf(page)).toHaveCount(8);
    await expect(ticksOf(page).last()).not.toBeInViewport();
    await app.settle();
    const places = await placesOf(ticksOf(page));
    await app.press('Mark all paid');
    await expect(page.getByRole('button', { name: /^Undo debt-\d+$/ })).toHaveCount(8);
    expect(await placesOf(ticksOf(page))).toEqual(places);
});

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
            await expect(ticksOf(page).first()).toHaveAttribute('aria-busy', 'false');
        }
    });
}

for (const [mark, undo] of [
    ['Mark debt-1 paid', 'Undo debt-1'],
    ['Mark all paid', 'Undo all'],
]) {
    test(`the keyboard’s focus passes from “${mark}” to its Undo and back`, async ({
        app,
        page,
    }) => {
        await app.launch(EIGHT);
        await app.control(mark).focus();
        for (const next of [undo, mark]) {
            await page.keyboard.press('Enter');
            await expect(app.control(next)).toHaveAttribute('aria-busy', 'false');
            await expect(app.control(next)).toBeFocused();
        }
        expect(await entries(page)).toBe(0);
    });
}

test('a note that an Undo brings up waits, and moves nothing', async ({ app }) => {
    const part = { id: 'p', debtId: 'Loan', date: '2027-01-05', amount: 100, bill: '2027-01' };
    await app.launch({ debts: [LOAN], payments: [part] });
    await app.sees('of unpaid interest');
    await app.press('Mark Loan paid');
    await app.press('Tips');
    await app.press('Ladder');
    await app.lacks('of unpaid interest');
    const place = await placesOf(app.control('Undo Loan'));
    await app.press('Undo Loan');
    await expect(app.control('Mark Loan paid')).toBeVisible();
    expect(await placesOf(app.control('Mark Loan paid'))).toEqual(place);
    await app.press('Tips');
    await app.press('Ladder');
    await app.sees('of unpaid interest');
});

for (const width of [320, 390]) {
    test(`at ${width} pt, ticking bills from earlier months moves no rung`, async ({
        app,
        page,
    }) => {
        await page.setViewportSize({ width, height: 2400 });
        await app.launch({ ...EIGHT, debts: EIGHT.debts.slice(0, 3) }, '2027-03-03T12:00:00-05:00');
        const rungs = app.byId('whole rung');
        await expect(rungs).toHaveCount(3);
        const places = await placesOf(rungs);
        for (const month of [1, 2, 3]) {
            for (const { id } of EIGHT.debts.slice(0, 3)) await app.press(`Mark ${id} paid`);
            await expect.poll(() => entries(page)).toBe(3 * month + 1);
            expect(await placesOf(rungs)).toEqual(places);
        }
    });
}

test('on a small phone the first tick is in view, and its toast covers no figure', async ({
    app,
    page,
}) => {
    const bottomOf = async (target) => {
        const { y, height } = await target.boundingBox();
        return y + height;
    };
    await page.setViewportSize({ width: 320, height: 568 });
    await app.launch(EIGHT);
    const tabs = await page.getByRole('tablist').boundingBox();
    expect(await bottomOf(ticksOf(page).first())).toBeLessThan(tabs.y);
    // A click that meets the tap shield is retried with the list scrolled.
    await app.settle();
    await ticksOf(page).first().click();
    const header = await app.byId('ladder header').boundingBox();
    expect(await bottomOf(app.byId('toast'))).toBeLessThanOrEqual(header.y);
    await app.relaunch();
    await app.shows('Last payment', 'principal');
    const row = await app.byId('month row').first().boundingBox();
    const tickSize = 44;
    expect(row.y + (row.height + tickSize) / 2).toBeLessThan(tabs.y);
});

test('on a small phone the catch-up question shows that there is more below', async ({
    app,
    page,
}) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await app.launch(EIGHT, '2027-03-03T12:00:00-05:00');
    await app.open('earlier bill', 'Out of date');
    await expect(app.byId('more below')).toBeInViewport();
    await app.settle();
    await page.mouse.wheel(0, 2000);
    await app.shows('more below');
});

const heightOf = async (target) => (await target.boundingBox()).height;

test('with five debts, the header and two whole rungs are above the tab bar', async ({
    app,
    page,
}) => {
    await app.launch(FAMILY);
    await expect(app.byId('ladder header')).toBeInViewport({ ratio: 1 });
    const second = await app.byId('whole rung').nth(1).boundingBox();
    expect(second.y + second.height).toBeLessThan(
        (await page.getByRole('tablist').boundingBox()).y,
    );
});

test('no gap is left when text gets more room, or the last debt goes', async ({ app, page }) => {
    await app.launch({});
    const empty = await heightOf(app.byId('ladder header'));
    const payments = [{ id: 'p', debtId: 'Loan', date: '2027-01-02', amount: 10000, bill: null }];
    await app.launch({ debts: [LOAN], payments });
    const roomy = await heightOf(app.byId('ladder header'));
    await page.setViewportSize({ width: 195, height: 844 });
    await app.press('Mark Loan paid');
    await app.shows('Left to pay', '$0.00');
    await page.setViewportSize({ width: 390, height: 844 });
    await expect.poll(() => heightOf(app.byId('ladder header'))).toBe(roomy);
    await app.open('rung', 'Loan');
    for (const name of ['Edit', 'Delete debt', 'Delete']) await app.press(name);
    await expect.poll(() => heightOf(app.byId('ladder header'))).toBe(empty);
});

for (const [count, width] of [
    [1, 320],
    [30, 320],
    [30, 195],
]) {
    test(`${count} debts at ${width} pt fit the screen and pass axe, after a gap too`, async ({
        app,
        page,
    }) => {
        const inspect = async () => {
            await app.settle();
            const { violations } = await new AxeBuilder({ page }).analyze();
            const serious = violations.filter(({ impact }) =>
                ['serious', 'critical'].includes(impact),
            );
            const overflowing = await app
                .byId(/^(ladder header|whole rung)$/)
                .evaluateAll((cards) =>
                    cards
                        .filter((card) => card.scrollWidth > card.clientWidth)
                        .map((card) => card.textContent),
                );
            expect([serious.map(({ id }) => id), overflowing]).toEqual([[], []]);
        };
        await page.setViewportSize({ width, height: 568 });
        await app.launch({ debts: household(count, 3), plan: { extraMonthly: 30000 } });
        await app.sees('Payoff order');
        await inspect();
        await app.open('month sum', 'Due this month');
        await inspect();
        await app.press('Close');
        await app.returnOn('2027-03-20');
        await app.sees('Payoff order');
        await inspect();
        await app.open('earlier bill', 'Out of date');
        await inspect();
    });
}
