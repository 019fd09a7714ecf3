import { A_AND_B, FAMILY } from '../test/support/storedData';
import { expect, test } from './browserApp';

/** Runs in the page. Each block of results on show, as its own height and its content's. */
const heights = () =>
    [...document.querySelectorAll('[data-readout]')]
        .filter((box) => box.checkVisibility())
        .map((box) => ({ box: box.offsetHeight, content: box.firstChild.offsetHeight }));

/** Notes the heights in every frame from now on. Gives a function that reads them. */
const watchHeights = async (page) => {
    await page.evaluate(`window.heights = ${heights}`);
    await page.evaluate(() => {
        window.seen = [];
        const note = () => {
            window.seen.push(window.heights());
            requestAnimationFrame(note);
        };
        note();
    });
    return () =>
        page.evaluate(() => new Promise((done) => requestAnimationFrame(() => done(window.seen))));
};

const misfits = (blocks) => blocks.filter(({ box, content }) => box !== content);

const expectFitThroughAChange = (frames) => {
    expect(frames.at(-1)).toHaveLength(frames[0].length);
    expect(frames.at(-1)).not.toEqual(frames[0]);
    expect(misfits(frames.flat())).toEqual([]);
};

test('results that a key makes taller have their room in the same frame', async ({ app, page }) => {
    await app.launch({});
    await app.press('Add a debt');
    await app.type('Original balance', '50000');
    await app.sees('Final payment');
    const frames = await watchHeights(page);
    await app.type('Payment', '5');
    await app.shows('Payoff date', 'Never');
    expectFitThroughAChange(await frames());
});

test('results that changed on a hidden screen fit as soon as it shows', async ({ app, page }) => {
    await app.launch({ debts: A_AND_B });
    await app.press('Strategies');
    await app.sees('All but A');
    const frames = await watchHeights(page);
    await app.press('Ladder');
    await app.open('month row', '$25.00');
    await app.press('Pay in full');
    await app.press('Save');
    await app.press('Strategies');
    await app.shows('trade-off', 'One debt');
    expectFitThroughAChange(await frames());
});

test('results fit again in a narrower window', async ({ app, page }) => {
    await app.launch(FAMILY);
    await app.press('Strategies');
    await app.sees('Cheapest');
    const before = await page.evaluate(heights);
    await page.setViewportSize({ width: 240, height: 640 });
    await expect.poll(() => page.evaluate(heights)).not.toEqual(before);
    await expect.poll(async () => misfits(await page.evaluate(heights))).toEqual([]);
});
