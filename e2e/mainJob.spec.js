import { test as base } from '@playwright/test';
import { ENGINES } from './browsers/engines';
import { userOf } from './browsers/userOf';

const test = base.extend({
    engine: [null, { option: true }],
    user: async ({ engine, baseURL }, runTest) => {
        const browser = await ENGINES[engine]();
        try {
            await browser.visit(baseURL);
            await runTest(userOf(browser));
        } finally {
            await browser.close();
        }
    },
});

const SOFA_RUNG = /Sofa.*%/;

// The browsers keep today's date, so only figures that hold on any day are checked.
for (const engine of Object.keys(ENGINES)) {
    test.describe(`in ${engine}`, () => {
        test.use({ engine });

        test('debts are entered, compared and paid, and are there on return', async ({
            user,
            baseURL,
        }) => {
            await user.sees('There is no backup');
            await user.click('Got it');

            await user.click('Add your first debt');
            await user.holds('APR', '12');
            await user.fill({ 'Original balance': '1000', APR: '25', 'Months left': '12' });
            await user.holds('Payment', '95.04');
            await user.fill({ Name: 'Card', Payment: '50' });
            await user.click('Save');
            await user.click('Add a debt');
            await user.fill({ Name: 'Sofa', 'Original balance': '500', APR: '5', Payment: '25' });
            await user.click('Save');
            await user.sees('$1,500.00');

            await user.click('Strategies');
            await user.fill({ 'Monthly extra': '100' });
            for (const interest of ['$103.03', '$145.09', '$330.27']) await user.sees(interest);

            await user.click('Ladder');
            await user.click(SOFA_RUNG);
            await user.click('Log payment');
            await user.holds('Amount', '25.00');
            await user.fill({ Amount: '40' });
            await user.click('Save');
            await user.lacks('Log payment to');
            await user.sees('$460.00');

            await user.visit(baseURL);
            await user.sees('$1,460.00');
            await user.click('Strategies');
            await user.holds('Monthly extra', '100');
        });

        test('a click on a sheet’s Close counts, though its blur shows an error', async ({
            user,
        }) => {
            await user.click('Got it');
            await user.click('Add your first debt');
            await user.fill({ Name: 'Sofa', 'Original balance': '500' });
            await user.click('Save');
            await user.click(SOFA_RUNG);
            await user.click('Log payment');
            await user.fill({ Amount: 'x' });
            await user.click('Close');
            await user.sees('Discard your changes?');
        });
    });
}
