import { test } from '../e2e/browserApp';
import { fill } from '../test/journeys/steps';
import { FAMILY } from '../test/support/storedData';

test.use({ deviceScaleFactor: 1.5, contextOptions: { reducedMotion: 'reduce' } });

test('the README’s screenshots', async ({ app, page }) => {
    const save = async (name) => {
        await page.waitForTimeout(500);
        await page.screenshot({ path: `docs/screenshots/${name}.png` });
    };
    const scrollTo = (text) =>
        page.getByText(text, { exact: true }).evaluate((node) => node.scrollIntoView());

    await app.launch(FAMILY);
    await app.sees('Payoff order');
    await save('ladder');
    await app.press('Strategies');
    await save('strategies');
    await app.press('Without Home');
    await app.touchChart(0.5);
    await scrollTo('Balance trail');
    await save('trail');
    await app.press('Ladder');
    await app.press('Add a debt');
    await fill(app, {
        Name: 'Kitchen',
        'Original balance': '10,000',
        APR: '12',
        'Months left': '12',
    });
    await save('editor');
});
