import { household } from '../test/support/households';
import { FAMILY, LOAN } from '../test/support/storedData';
import { expect, test } from './browserApp';

const COLUMNS = ['Avalanche', 'Snowball', 'Minimum-only'];

test('the three columns are side by side without scrolling', async ({ app, page }) => {
    await app.launch(FAMILY);
    await app.press('Strategies');
    for (const column of COLUMNS) await expect(app.byId(column)).toBeInViewport({ ratio: 1 });
    await page.setViewportSize({ width: 320, height: 640 });
    const boxes = await Promise.all(COLUMNS.map((column) => app.byId(column).boundingBox()));
    expect(new Set(boxes.map(({ y }) => y)).size).toBe(1);
});

test('on a desktop the content keeps a readable width', async ({ app, page }) => {
    await page.setViewportSize({ width: 1440, height: 900 });
    await app.launch(FAMILY);
    expect((await app.byId('rung').first().boundingBox()).width).toBeLessThanOrEqual(640);
});

test('when a keyboard takes the space, the field and Save stay in view', async ({ app, page }) => {
    await app.launch({});
    await app.press('Add a debt');
    await app.field('Payment').focus();
    await page.setViewportSize({ width: 390, height: 480 });
    await expect(app.field('Payment')).toBeInViewport({ ratio: 1 });
    await expect(app.control('Save')).toBeInViewport({ ratio: 1 });
});

test('a refused Save scrolls to the first error', async ({ app, page }) => {
    await page.setViewportSize({ width: 320, height: 640 });
    await app.launch({});
    await app.press('Add a debt');
    await app.type('Due day', '3');
    await app.press('Save');
    await expect(page.getByText('Enter a name')).toBeInViewport();
});

test('dragging on the chart moves the month, and the table jumps there and back', async ({
    app,
    page,
}) => {
    await app.launch({ debts: household(100, 1) });
    await app.press('Strategies');
    await app.press('Minimum-only');
    await app.shows('chart month', 'Month 1 of 360');
    await page.waitForTimeout(1000);
    await expect(app.byId('table row'), 'rows far below the screen').toHaveCount(0);
    await app.byId('chart').hover();
    const { x, y, width } = await app.byId('chart').boundingBox();
    await page.mouse.down();
    await page.mouse.move(x + 44 + (width - 56) * 0.75, y + 100, { steps: 4 });
    await app.shows('chart month', 'Month 270 of 360');
    await page.mouse.up();
    await app.press('Show month 270 in the table');
    await expect(app.control(/^Jun 2049, /)).toBeInViewport();
    expect(await app.byId('table row').count()).toBeLessThan(120);
    await app.press('Back to the chart');
    await expect(app.byId('chart')).toBeInViewport({ ratio: 1 });
    await expect(app.control('Back to the chart')).toHaveCount(0);
});

test('no line on the chart is filled in over the balances', async ({ app }) => {
    await app.launch(FAMILY);
    await app.press('Strategies');
    const lines = app.byId('chart').locator('path[stroke]');
    await expect(lines).toHaveCount(2);
    for (const line of await lines.all()) await expect(line).toHaveCSS('fill', 'none');
});

test('the slider updates while it is dragged, and follows the typed amount', async ({
    app,
    page,
}) => {
    await app.launch({ debts: [LOAN] });
    await app.open('rung', 'Loan');
    const slider = page.getByRole('slider');
    await slider.hover();
    await page.mouse.down();
    const { x, y, width } = await slider.boundingBox();
    await page.mouse.move(x + width, y + 10, { steps: 4 });
    await app.holds('Extra each month', '1777');
    await app.shows('Months saved', '8');
    await page.mouse.up();
    await app.type('Extra each month', '12.50');
    await expect(slider).toHaveAttribute('aria-valuetext', '$12.50');
    await app.holds('Extra each month', '12.50');
});

test('a badge toast is on top of the screen, not under it', async ({ app }) => {
    await app.launch({ debts: [LOAN] });
    await app.open('rung', 'Loan');
    await app.press('Log payment');
    await app.press('Save');
    await expect(app.byId('toast')).toBeInViewport({ ratio: 1 });
    await app.byId('toast').click({ trial: true, timeout: 2000 });
});

test('the Tab key never reaches a hidden screen', async ({ app, page }) => {
    await app.launch(FAMILY);
    await app.press('Strategies');
    await app.press('Ladder');
    await app.open('rung', 'Visa');
    await app.press('Log payment');
    for (let press = 0; press < 15; press++) {
        await page.keyboard.press('Tab');
        expect(
            await page.evaluate(
                () => document.activeElement.closest('[aria-hidden="true"]')?.textContent,
            ),
        ).toBeUndefined();
    }
});

test('a table draws its rows in a browser that is never idle', async ({ app, page }) => {
    await page.addInitScript(() => (window.requestIdleCallback = () => 1));
    await app.launch(FAMILY);
    await app.press('Strategies');
    await app.byId('Debt-free date').hover();
    await expect(async () => {
        await page.mouse.wheel(0, 500);
        await expect(page.getByText('Mar 2029', { exact: true }).last()).toBeInViewport({
            timeout: 400,
        });
    }).toPass({ timeout: 15000 });
});

test('every drawn row of the schedule follows the what-if, in view or not', async ({
    app,
    page,
}) => {
    const rows = app.byId('table row').filter({ hasText: 'Month' });
    const labels = () => rows.evaluateAll((all) => all.map((row) => row.ariaLabel));
    const paying = (amount) => expect.stringContaining(`Payment ${amount}`);
    await app.launch({ debts: [{ ...LOAN, termMonths: 120, payment: 15000 }] });
    await app.open('rung', 'Loan');
    await app.settle();
    await page.getByText('Schedule', { exact: true }).hover();
    await page.mouse.wheel(0, 200);
    await expect.poll(() => rows.count()).toBeGreaterThan(6);
    await expect(rows.first()).toBeInViewport();
    await expect(rows.last()).not.toBeInViewport();

    await app.type('Extra each month', '25');
    await expect.poll(async () => (await labels()).at(-1)).toEqual(paying('$175.00'));
    for (const label of await labels()) expect(label).toEqual(paying('$175.00'));
    await app.type('Lump sum', '20000');
    await expect.poll(labels).toEqual([expect.stringContaining('Balance $0.00')]);
});
