import { AxeBuilder } from '@axe-core/playwright';
import { devices } from '@playwright/test';
import { addDebt, LOAN_FIELDS } from '../test/journeys/steps';
import { expect, test } from './browserApp';

// Chromium under other browsers' names. What Safari then does with the data is not tested.
const IPHONE = devices['iPhone 15'].userAgent;
const MAC_SAFARI = devices['Desktop Safari'].userAgent;
const IPHONE_CHROME = IPHONE.replace(/Version\/\S+/, 'CriOS/140.0.7339.101');
const MAC_CHROME = MAC_SAFARI.replace(/Version\/\S+/, 'Chrome/140.0.0.0');

const setNavigator = (page, name, value) =>
    page.addInitScript(
        ([name, value]) => Object.defineProperty(navigator, name, { value }),
        [name, value],
    );

for (const [browser, userAgent, touchPoints, place] of [
    ['Safari on an iPhone', IPHONE, 5, 'Home Screen'],
    ['Chrome on an iPhone', IPHONE_CHROME, 5, 'Home Screen'],
    ['Safari on an iPad', MAC_SAFARI, 5, 'Home Screen'],
    ['Safari on a Mac', MAC_SAFARI, 0, 'Dock'],
]) {
    test.describe(browser, () => {
        test.use({ userAgent });
        test(`is led to the ${place} first, and is reminded`, async ({ app, page }) => {
            await setNavigator(page, 'maxTouchPoints', touchPoints);
            await app.launch();
            await app.sees(`Choose Add to ${place}`);
            await app.lacks('Got it');
            await app.press('Try it in this tab first');
            await app.press('Got it');
            await app.sees(`Add to ${place} to keep your data`);
        });
    });
}

test.describe('in a tab on an iPhone', () => {
    test.use({ userAgent: IPHONE });
    test('the reminder stays on every tab, and leads to the steps', async ({ app, page }) => {
        const reminder = 'Add to Home Screen to keep your data';
        await app.launch({});
        await addDebt(app, LOAN_FIELDS);
        await app.shows('rung', 'Loan');
        await app.relaunch();
        for (const tab of ['Strategies', 'Tips', 'Settings', 'Ladder']) {
            await app.press(tab);
            await app.sees(reminder);
        }
        await app.press(reminder);
        await app.sees('expect it to start empty');
        const { violations } = await new AxeBuilder({ page })
            .withTags(['wcag2a', 'wcag2aa'])
            .analyze();
        expect(violations).toEqual([]);
        await app.press('Back');
        await app.sees(reminder);
    });
});

for (const [browser, userAgent, standalone] of [
    ['an app on the Home Screen', IPHONE, true],
    ['Chrome on a Mac', MAC_CHROME],
    ['Chrome on Android', devices['Pixel 7'].userAgent],
]) {
    test.describe(browser, () => {
        test.use({ userAgent });
        test('keeps its data, and is told only that there is no backup', async ({ app, page }) => {
            await setNavigator(page, 'standalone', standalone);
            await app.launch();
            await app.sees('On this device alone, with no backup');
            await app.press('Got it');
            await app.sees('Add your first debt');
            await app.lacks('to keep your data');
        });
    });
}
