import formatOne from '../test/fixtures/format-1.json';
import { logPayment } from '../test/journeys/steps';
import { A_AND_B, storedData, storedPayments } from '../test/support/storedData';
import { browserApp, expect, test } from './browserApp';

const storedIn = (page) => page.evaluate(() => ({ ...localStorage }));
const dataIn = async (page, key) => JSON.parse((await storedIn(page))[key]).data;

const relaunchOn = async (page, values) => {
    await page.evaluate((stored) => void Object.assign(localStorage, stored), values);
    await page.reload();
};

/** Takes up the browser's quota to the last character. */
const fillStorage = (page) =>
    page.evaluate(() => {
        let filler = '';
        for (let size = 2 ** 23; size >= 1; size /= 2) {
            try {
                localStorage.setItem('filler', filler + ' '.repeat(size));
                filler += ' '.repeat(size);
            } catch {}
        }
    });

const secondTab = async (context, page) => {
    const other = await context.newPage();
    await other.clock.setSystemTime(await page.evaluate(() => Date.now()));
    await other.goto('/');
    return browserApp(other);
};

test('damaged data is named, and the rest opens', async ({ app, page }) => {
    await app.launch({ debts: A_AND_B });
    const debts = storedData({ debts: A_AND_B }).debts.slice(0, -40);
    await relaunchOn(page, { debts });
    await app.shows('unreadable', 'The debt “B”', 'list of debts');
    await app.press('Continue with the rest');
    await app.shows('rung', '$1,000.00');
    expect(Object.values(await storedIn(page))).toContain(debts);
});

test('with the browser’s storage full, Delete and Erase work', async ({ app, page }) => {
    await app.launch({ debts: A_AND_B, payments: storedPayments(4, ['A', 'B']) });
    await app.open('rung', 'A');
    await fillStorage(page);
    await app.press('Edit');
    await app.press('Delete debt');
    await app.press('Delete');
    await app.relaunch();
    await app.shows('rung', 'B');
    await fillStorage(page);
    await app.press('Settings');
    await app.press('Erase all data');
    await app.press('Erase everything');
    await app.sees('Got it');
    expect(Object.keys(await storedIn(page))).toEqual(['filler']);
});

test('format 1 opens when there is no room to migrate it', async ({ app, page }) => {
    await app.launch({});
    await page.goto('/metadata.json');
    await page.evaluate((fixture) => {
        for (const key in fixture) localStorage[key] = JSON.stringify(fixture[key]);
    }, formatOne);
    await fillStorage(page);
    await page.goto('/');
    await app.shows('rung', 'Visa', 'Home', 'Store card', 'Dentist');
    expect(await dataIn(page, 'debts')).toEqual(formatOne.debts.data);
});

test('payments saved at the same moment in two tabs are all kept', async ({
    app,
    page,
    context,
}) => {
    await app.launch({ debts: A_AND_B });
    const tabs = [app, await secondTab(context, page)];
    await tabs[0].open('rung', 'A');
    await tabs[1].open('rung', 'B');
    for (let round = 1; round <= 4; round++) {
        for (const tab of tabs) {
            await tab.press('Log payment');
            await tab.type('Amount', '1');
            await tab.control('Save').click({ trial: true });
        }
        await Promise.all(tabs.map((tab) => tab.press('Save')));
        for (const tab of tabs) await expect(tab.field('Amount')).toHaveCount(0);
        await expect.poll(() => dataIn(page, 'payments')).toHaveLength(2 * round);
    }
});

test('a save waits for another tab’s turn, but not for a frozen tab', async ({ app, context }) => {
    await app.launch({ debts: A_AND_B });
    await app.open('rung', 'A');
    const frozen = await context.newPage();
    await frozen.goto('/metadata.json');
    await frozen.evaluate(
        () =>
            new Promise((held) => {
                const hold = () => new Promise(() => held());
                navigator.locks
                    .request('debt-ladder-storage', hold)
                    .catch(() => (window.lostLock = true));
            }),
    );
    await logPayment(app, '10');
    await app.shows('ledger row', '$10.00');
    expect(await frozen.evaluate(() => window.lostLock)).toBe(true);
});
