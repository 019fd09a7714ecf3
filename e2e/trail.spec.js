import { openStrategies, SOFA_AND_VISA } from '../test/journeys/planSteps';
import { FAMILY } from '../test/support/storedData';
import { expect, test } from './browserApp';

test('after a jump, the columns’ names stand over their figures', async ({ app }) => {
    await openStrategies(app, FAMILY);
    await app.touchChart(0.5);
    await app.press(/^Show month \d+ in the table$/);
    const heading = app.byId('table').locator('..').getByTestId('pinned columns');
    await expect(heading).toBeInViewport();
    const rightOf = async (cell) => {
        const { x, width } = await cell.boundingBox();
        return Math.round(x + width);
    };
    const figure = app
        .control(/Still owed/)
        .getByText(/^\$/)
        .last();
    expect(await rightOf(heading.getByText('Still owed'))).toBe(await rightOf(figure));
});

test('no note of the table is cut short at 320 pt', async ({ app, page }) => {
    await page.setViewportSize({ width: 320, height: 1400 });
    const debts = FAMILY.debts.map((debt) => ({
        ...debt,
        name: `Wonderful Home Warehouse ${debt.id}`,
    }));
    await openStrategies(app, { ...FAMILY, debts });
    await app.press('Show month 1 in the table');
    await expect(app.control(/Visa paid off/)).toBeVisible();
    const cut = await app.byId('table row').evaluateAll((rows) =>
        rows
            .flatMap((row) => [row, ...row.querySelectorAll('div')])
            .filter(
                (box) =>
                    box.scrollHeight > box.clientHeight + 1 || box.scrollWidth > box.clientWidth,
            )
            .map(({ textContent }) => textContent),
    );
    expect(cut).toEqual([]);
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
    expect(row.y + row.height).toBeLessThan((await app.control('Ladder').boundingBox()).y);
});
