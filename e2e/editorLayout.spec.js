import { LOAN } from '../test/support/storedData';
import { expect, test } from './browserApp';

const FIRST_SIGHT = ['Name', 'Current balance', 'APR', 'Payment', 'Next payment'];

for (const [locale, basisShown] of [
    ['en-US', 0],
    ['en-GB', 1],
    ['en-CA', 1],
    ['fr-FR', 1],
]) {
    test.describe(locale, () => {
        test.use({ locale });
        test('every type’s main fields show without scrolling, and the basis where it matters', async ({
            app,
        }) => {
            await app.launch({});
            await app.press('Add a debt');
            await app.type('Original balance', '9000');
            for (const type of ['Mortgage', 'Credit card', 'Payday loan']) {
                await app.press(type);
                for (const label of FIRST_SIGHT)
                    await expect(app.field(label)).toBeInViewport({ ratio: 1 });
            }
            await expect(app.field('Months left')).toBeInViewport({ ratio: 1 });
            await expect(app.control('Half-yearly')).toHaveCount(basisShown);
            if (basisShown) await expect(app.control('Effective')).toBeInViewport({ ratio: 1 });
        });
    });
}

test.describe('a small phone in the UK', () => {
    test.use({ locale: 'en-GB', viewport: { width: 320, height: 568 } });
    for (const type of ['Personal loan', 'Credit card']) {
        test(`shows the choice of rate with the APR: ${type}`, async ({ app }) => {
            await app.launch({});
            await app.press('Add a debt');
            await app.press(type);
            await app.type('Current balance', '7500');
            await app.type('APR', '19.9');
            await expect(app.field('APR')).toBeInViewport({ ratio: 1 });
            await expect(app.control('Effective')).toBeInViewport({ ratio: 1 });
            await app.sees('at a nominal APR');
            await app.lacks('not an APR with fees');
            await app.press('Effective');
            await app.sees('at an effective APR');
        });
    }
});

const inputsOf = (page) =>
    page.locator('input:visible').evaluateAll((inputs) => inputs.map((each) => each.ariaLabel));

test('a plain loan has the spec’s fields and no more, and a card leads with its statement', async ({
    app,
    page,
}) => {
    await app.launch({});
    await app.press('Add a debt');
    await app.press('Auto loan');
    const dates = ['Due day', 'Start date'];
    await expect
        .poll(() => inputsOf(page))
        .toEqual([
            ...['Name', 'Original balance', 'Current balance', 'APR', 'Months left', 'Payment'],
            ...['Next payment', ...dates],
        ]);
    await app.press('Credit card');
    await expect
        .poll(() => inputsOf(page))
        .toEqual([
            ...['Name', 'Current balance', 'APR', 'Payment', 'Next payment', 'New charges a month'],
            ...['Original balance', 'Months left', ...dates],
        ]);
});

test('a mortgage asks in plain view how its lender charges', async ({ app }) => {
    await app.launch({});
    await app.press('Add a debt');
    await app.press('Mortgage');
    await app.type('Original balance', '300000');
    await app.sees('How does your lender charge interest?');
    await app.isChosen('By the day');
    await expect(app.control('By the month')).toBeInViewport({ ratio: 1 });
});

test('a sheet shows that there is more below, until its end is in view', async ({ app, page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await app.launch({ debts: [LOAN] });
    await app.open('month row', 'due');
    const cue = page.getByTestId('more below');
    await expect(cue).toBeInViewport();
    await app.settle();
    await app.field('Amount').hover();
    await page.mouse.wheel(0, 2000);
    await expect(cue).toHaveCount(0);
    await page.mouse.wheel(0, -2000);
    await expect(cue).toBeInViewport();
    await page.setViewportSize({ width: 390, height: 844 });
    await expect(cue).toHaveCount(0);
});
