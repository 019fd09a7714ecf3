import { AxeBuilder } from '@axe-core/playwright';
import { FIVE, openStrategies, SOFA_AND_VISA, withPlan } from '../test/journeys/planSteps';
import { household } from '../test/support/households';
import { FAMILY, STUCK } from '../test/support/storedData';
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

for (const [name, data] of Object.entries({
    'five debts': FIVE,
    'a mortgage among five': FAMILY,
})) {
    test(`with ${name}, the balance trail begins above the tab bar`, async ({ app }) => {
        await openStrategies(app, data);
        expect(await topOf(app.byId('chart'))).toBeLessThan(
            (await topOf(app.control('Ladder'))) - 50,
        );
    });
}

test('the columns clear the tab bar with every line that can stand above them', async ({ app }) => {
    const [home, ...others] = FAMILY.debts;
    const late = { startDate: '2026-10-15', enteredOn: '2026-10-15' };
    const [sofa] = SOFA_AND_VISA.debts;
    await openStrategies(app, {
        ...FAMILY,
        debts: [{ ...home, escrow: 42000 }, ...others, { ...sofa, ...late }],
        plan: { extraMonthly: 30000, order: ['Car'] },
    });
    await app.sees('Your own order');
    await app.sees('Out of date');
    await app.sees('Offer ends');
    const tabs = await topOf(app.control('Ladder'));
    for (const column of COLUMNS) {
        const { y, height } = await app.byId(column).boundingBox();
        expect(y + height).toBeLessThan(tabs - 50);
    }
});

for (const width of [320, 390]) {
    for (const [debt, most] of [
        [ESTATE, '20000'],
        [STUCK, '200'],
    ]) {
        test(`the slider stays put while a drag changes ${debt.id} at ${width} pt`, async ({
            app,
            page,
        }) => {
            await page.setViewportSize({ width, height: 640 });
            await openStrategies(app, { debts: [debt] });
            const slider = page.getByRole('slider');
            await slider.hover();
            const box = await slider.boundingBox();
            await page.mouse.down();
            await page.mouse.move(box.x + box.width, box.y + 10, { steps: 6 });
            await app.holds('Monthly extra', most);
            await app.shows('plan verdict', 'minimum-only');
            expect(await topOf(slider)).toBe(box.y);
        });
    }

    test(`finding a cheaper order, and applying it, moves no arrow at ${width} pt`, async ({
        app,
        page,
    }) => {
        await page.setViewportSize({ width, height: 568 });
        await openStrategies(app, SOFA_AND_VISA);
        await app.press('Change the order');
        const first = await topOf(app.byId('order row').first());
        await expect(app.control('Apply the cheapest order')).toBeInViewport({ ratio: 1 });
        expect(await topOf(app.byId('order row').first())).toBe(first);
        await app.press('Apply the cheapest order');
        await app.shows('order row', 'Sofa', 'Visa');
        expect(await topOf(app.byId('order row').first())).toBe(first);
    });
}

test('two quick taps on an arrow move that debt twice', async ({ app }) => {
    await openStrategies(app, FIVE);
    await app.press('Change the order');
    await app.settle();
    await app.control('Move Student up').dblclick({ delay: 60 });
    await app.shows('order row', 'Visa', 'Student', 'Store', 'Car', 'Medical');
});

test('a number typed slowly into a slip is taken back from storage', async ({ app, page }) => {
    await openStrategies(app, FIVE);
    const storedExtra = () => page.evaluate(() => JSON.parse(localStorage.plan).data.extraMonthly);
    await app.type('Monthly extra', '1');
    await expect.poll(storedExtra).toBe(100);
    await page.keyboard.type('k');
    await app.sees('The figures use $300.00');
    await expect.poll(storedExtra).toBe(30000);
});

const WITH_ITEMS = {
    skips: ['2027-02'],
    budgetChanges: [{ id: 'more', month: '2027-03', holds: 'total', amount: 450000 }],
    oneOffs: [{ id: 'refund', name: 'Refund', month: '2027-04', amount: 200000, yearly: true }],
};

for (const count of [1, 30]) {
    test(`with ${count} debts at 320 pt, axe passes Strategies and all that opens from it`, async ({
        app,
        page,
    }) => {
        await page.setViewportSize({ width: 320, height: 568 });
        const passes = async (...presses) => {
            for (const name of presses) await app.press(name);
            await app.settle();
            const { violations } = await new AxeBuilder({ page }).analyze();
            const serious = violations.filter(({ impact }) => /serious|critical/.test(impact));
            expect(
                serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
                presses.join(),
            ).toEqual([]);
        };
        await openStrategies(
            app,
            withPlan({ debts: household(count, 1) }, { ...WITH_ITEMS, order: ['debt-0'] }),
        );
        await passes();
        await passes('Snowball');
        await passes('Changes and one-offs');
        await passes('Add a one-off');
        await passes('Close', 'Change the amount');
        await passes('Close', 'Skip a month');
        await passes('Close', 'Back', 'Debt-free by a date');
        if (count === 1) return;
        await passes('Close', 'Change the order');
        await passes('Back', 'Rollover');
        await passes('Back', 'Debts in the plan');
    });
}

test('a reload asks while a typed extra is still to be written', async ({ app, page }) => {
    await page.clock.install();
    await openStrategies(app, SOFA_AND_VISA);
    await page.clock.pauseAt(Date.now() + 1e11);
    await app.type('Monthly extra', '140');
    await app.holds('Monthly total', '300');
    const asked = page.waitForEvent('dialog').then((question) => question.dismiss());
    await page.evaluate(() => location.reload());
    await asked;
    await page.clock.resume();
    await page.waitForFunction(() => JSON.parse(localStorage.plan).data.extraMonthly === 14000);
    await app.relaunch();
    await app.press('Strategies');
    await app.holds('Monthly extra', '140');
});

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
        // Three columns, the chart's two and the table's rows.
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

test('a jump to the first month shows the table’s title whole at 320x568', async ({
    app,
    page,
}) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await openStrategies(app, FIVE);
    await app.press('Show month 1 in the table');
    await expect(app.byId('table title')).toBeInViewport({ ratio: 0.99 });
    await expect(app.control(/^Jan 2027/)).toBeInViewport({ ratio: 1 });
});

test('half every two weeks shows its whole answer without scrolling', async ({ app }) => {
    await app.launch(FIVE);
    await app.open('rung', 'Student');
    await app.press('Half the bill every two weeks');
    for (const part of ['biweekly', 'plan effect', 'Interest saved'])
        await expect(app.byId(part)).toBeInViewport({ ratio: 1 });
});
