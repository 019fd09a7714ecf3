import { openStrategies, SOFA_AND_VISA } from '../test/journeys/planSteps';
import { household } from '../test/support/households';
import { FAMILY } from '../test/support/storedData';
import { expect, test } from './browserApp';

const COLUMNS = ['Avalanche', 'Snowball', 'Minimum-only'];
const ESTATE = {
    id: 'Estate',
    balance: 450000000,
    aprPercent: 6.5,
    termMonths: 360,
    payment: 2844306,
};

const topOf = async (locator) => (await locator.boundingBox()).y;

test('the columns clear the tab bar with every line that can stand above them', async ({ app }) => {
    const [home, ...others] = FAMILY.debts;
    const late = { startDate: '2026-10-15', enteredOn: '2026-10-15' };
    const [sofa] = SOFA_AND_VISA.debts;
    await openStrategies(app, {
        ...FAMILY,
        debts: [{ ...home, escrow: 42000 }, ...others, { ...sofa, ...late }],
        plan: { extraMonthly: 30000, order: ['Car'] },
    });
    await app.sees('With your own order');
    await app.sees('Out of date');
    await app.sees('offer ends');
    const tabs = await topOf(app.control('Ladder'));
    for (const column of COLUMNS) {
        const { y, height } = await app.byId(column).boundingBox();
        expect(y + height).toBeLessThan(tabs - 50);
    }
});

test('the slider stays put while a drag changes the figures above it', async ({ app, page }) => {
    await page.setViewportSize({ width: 320, height: 640 });
    await openStrategies(app, { debts: [ESTATE] });
    const slider = page.getByRole('slider');
    await slider.hover();
    const { x, y, width } = await slider.boundingBox();
    await page.mouse.down();
    await page.mouse.move(x + width, y + 10, { steps: 6 });
    await app.holds('Monthly extra', '20000');
    await app.shows('sooner', 'sooner');
    expect(await topOf(slider)).toBe(y);
});

for (const width of [320, 390]) {
    test(`finding a cheaper order moves nothing at ${width} pt`, async ({ app, page }) => {
        await page.setViewportSize({ width, height: 844 });
        const debts = SOFA_AND_VISA.debts.map((debt) => ({
            ...debt,
            name: `Wonderful Home Warehouse ${debt.id}`,
        }));
        await openStrategies(app, { ...SOFA_AND_VISA, debts });
        const gap = async () =>
            (await topOf(app.byId('offer warning'))) -
            (await topOf(app.control('Change the order')));
        await app.shows('cheapest order', 'Saves');
        const found = await gap();
        await page.clock.install();
        await page.clock.pauseAt(Date.now() + 1e11);
        await app.type('Monthly extra', '121');
        await app.shows('order', 'Spare money');
        expect(await gap()).toBe(found);
    });
}

test('a debt moved by keyboard keeps the focus, and stays in view', async ({ app, page }) => {
    await page.setViewportSize({ width: 320, height: 640 });
    await openStrategies(app, { debts: household(12, 1), plan: { order: ['debt-0'] } });
    await app.press('Change the order');
    const down = app.control('Move debt-0 down');
    await down.focus();
    for (let place = 2; place <= 13; place++) {
        await page.keyboard.press('Enter');
        await app.shows('order verdict', `debt-0 is ${Math.min(place, 12)} of 12`);
        await expect(down).toBeFocused();
        await expect(down).toBeInViewport({ ratio: 0.9 });
    }
});

test('"Back to the chart" leaves the last row clear', async ({ app, page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await openStrategies(app, SOFA_AND_VISA);
    await app.touchChart(1);
    await app.press('Show month 20 in the table');
    const last = app.control(/^Aug 2028, Sofa paid off/);
    await expect(last).toBeInViewport({ ratio: 1 });
    const row = await last.boundingBox();
    const back = await app.control('Back to the chart').boundingBox();
    expect(back.y + back.height).toBeLessThan(row.y);
    expect(row.y + row.height).toBeLessThan(await topOf(app.control('Ladder')));
});

/** Runs in the page. The size of each sum of seven figures that stands alone. */
const sizesOfLargeSums = () =>
    [...document.querySelectorAll('div:not([aria-hidden="true"] *)')]
        .filter(
            ({ children, textContent }) =>
                !children.length && /^\D{1,4}\d,\d{3},\d{3}(\.\d\d)?$/.test(textContent),
        )
        .map((sum) => parseFloat(getComputedStyle(sum).fontSize));

for (const [currencyCode, currencySymbol] of [
    ['USD', '$'],
    ['CHF', 'CHF'],
]) {
    test(`seven-figure sums in ${currencyCode} stay at 12 pt or more at 320 pt`, async ({
        app,
        page,
    }) => {
        await page.setViewportSize({ width: 320, height: 640 });
        await openStrategies(app, {
            debts: [ESTATE],
            plan: { extraMonthly: 1500000 },
            settings: { currencyCode, currencySymbol },
        });
        await app.press('Show month 1 in the table');
        await expect(app.control(/^Mar 2027/)).toBeVisible();
        const sizes = await page.evaluate(sizesOfLargeSums);
        // The hero, three columns, the chart's two and the table's rows.
        expect(sizes.length).toBeGreaterThan(8);
        expect(Math.min(...sizes)).toBeGreaterThanOrEqual(12);
    });
}

for (const width of [320, 390, 640]) {
    test(`each heading of a schedule stands over its figure at ${width} pt`, async ({
        app,
        page,
    }) => {
        await page.setViewportSize({ width, height: 3000 });
        await app.launch(FAMILY);
        await app.open('rung', 'Home');
        const cellsOf = async (name, text) => {
            const cells = page.getByRole('group', { name }).getByText(text);
            await expect(cells).toHaveCount(4);
            const boxes = await Promise.all((await cells.all()).map((cell) => cell.boundingBox()));
            expect(new Set(boxes.map(({ y }) => y)).size).toBe(1);
            return boxes.map((box) => Math.round(box.x + box.width));
        };
        expect(await cellsOf(/^Month 1,/, /^\$/)).toEqual(await cellsOf(/^Year 1$/, /^[PIB]/));
    });
}
