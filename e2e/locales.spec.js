import { LOAN } from '../test/support/storedData';
import { expect, test } from './browserApp';

test('the app opens where the locale is en-US@posix', async ({ app, page }) => {
    await page.addInitScript(() => {
        Object.defineProperty(navigator, 'languages', { value: ['en-US@posix'] });
    });
    await app.launch({ debts: [LOAN] });
    await app.sees('$10,000.00');
});

/** Runs in the page: where each Latin letter or bracket of a line stands, by row and then across. */
const latinInReadingOrder = (line) => {
    const [node] = line.childNodes;
    const places = [...node.data.matchAll(/[a-z()]/gi)].map(({ 0: letter, index }) => {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + 1);
        const { top, left } = range.getBoundingClientRect();
        return { letter, top, left };
    });
    return places
        .sort((a, b) => a.top - b.top || a.left - b.left)
        .map(({ letter }) => letter)
        .join('');
};

for (const locale of ['en-US', 'ar-AE']) {
    test.describe(`dirhams in ${locale}`, () => {
        test.use({ locale });
        test('no line is reordered by the symbol', async ({ app, page }) => {
            const settings = { currencyCode: 'AED', currencySymbol: 'د.إ' };
            await app.launch({ debts: [LOAN], plan: { extraMonthly: 10000 }, settings });
            for (const tab of ['Ladder', 'Strategies', 'Settings']) {
                await app.press(tab);
                const lines = page.getByText('د.إ').and(page.locator('div:not([inert] *):visible'));
                await expect(lines.first()).toBeVisible();
                for (const line of await lines.all()) {
                    await expect(line).toHaveCSS('direction', 'ltr');
                    const written = (await line.textContent()).replace(/[^a-z()]/gi, '');
                    expect(await line.evaluate(latinInReadingOrder)).toBe(written);
                }
            }
        });
    });
}
