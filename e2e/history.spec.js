import { LOAN } from '../test/support/storedData';
import { expect, test } from './browserApp';

const DATA = { debts: [LOAN] };
const QUESTION = 'Discard your changes?';

const atDepth = (page, depth) =>
    page.waitForFunction((wanted) => (history.state?.depth ?? 0) === wanted, depth);

/** The browser's Back, once its history has caught up with the app's `depth`. */
const backFrom = async (page, depth) => {
    await atDepth(page, depth);
    await page.goBack();
};

const backLeavesTheApp = async (page) => {
    await backFrom(page, 0);
    await expect(page).toHaveURL('/metadata.json');
};

const openSheet = async (app) => {
    await app.launch(DATA);
    await app.open('rung', 'Loan');
    await app.press('Log payment');
    await app.sees('Log payment to');
};

test('Back closes a sheet, then a screen, and only then leaves', async ({ app, page }) => {
    await openSheet(app);
    await backFrom(page, 2);
    await app.lacks('Log payment to');
    await app.sees('Schedule');
    await backFrom(page, 1);
    await app.sees('Payoff order');
    await backLeavesTheApp(page);
});

test('Back goes from a tab’s screen to the tab, and then to the Ladder', async ({ app, page }) => {
    await app.launch(DATA);
    for (const name of ['Tips', 'Settings', 'About']) await app.press(name);
    await backFrom(page, 2);
    await app.sees('Hide cents');
    await backFrom(page, 1);
    await app.sees('Payoff order');
    await backLeavesTheApp(page);
});

test('Back closes a dialog and nothing else', async ({ app, page }) => {
    await app.launch(DATA);
    await app.press('Settings');
    await app.press('Erase all data');
    await backFrom(page, 1);
    await app.lacks('Erase all data?');
    await app.sees('Hide cents');
    await backFrom(page, 1);
    await app.sees('Payoff order');
});

test('Back closes a dialog on the first screen too', async ({ app, page }) => {
    await app.launch(DATA);
    await page.evaluate(() => localStorage.setItem('settings', '{"format":999}'));
    await app.relaunch();
    await app.press('Erase all data');
    await backFrom(page, 1);
    await app.lacks('Erase all data?');
    await backLeavesTheApp(page);
});

test('Back asks before dropping a draft, every time', async ({ app, page }) => {
    await openSheet(app);
    await app.type('Note', 'Half written');
    await backFrom(page, 2);
    await app.press('Keep editing');
    await backFrom(page, 2);
    await app.sees(QUESTION);
    await backFrom(page, 2);
    await app.lacks(QUESTION);
    await app.holds('Note', 'Half written');
    await backFrom(page, 2);
    await app.press('Discard');
    await app.lacks('Log payment to');
    await backFrom(page, 1);
    await app.sees('Payoff order');
});

test('a jump back over several screens asks too', async ({ app, page }) => {
    await openSheet(app);
    await app.type('Note', 'Half written');
    await page.evaluate(() => history.go(-2));
    await app.press('Keep editing');
    await app.holds('Note', 'Half written');
    await atDepth(page, 2);
});

test('a reload asks only while there is a draft', async ({ app, page }) => {
    await openSheet(app);
    await app.type('Note', 'Half written');
    const asked = page.waitForEvent('dialog');
    await page.evaluate(() => void setTimeout(() => location.reload()));
    const question = await asked;
    expect(question.type()).toBe('beforeunload');
    await question.dismiss();
    await app.holds('Note', 'Half written');

    await app.press('Save');
    await app.lacks('Log payment to');
    page.on('dialog', () => {
        throw new Error('Asked with nothing to lose');
    });
    await app.relaunch();
    await app.sees('Payoff order');
});

test('screens closed in the app leave no step behind, and Forward reopens none', async ({
    app,
    page,
}) => {
    await app.launch(DATA);
    await app.open('rung', 'Loan');
    for (const name of ['Edit', 'Delete debt', 'Delete']) await app.press(name);
    await app.sees('Add your first debt');
    await atDepth(page, 0);
    await page.goForward();
    await atDepth(page, 0);
    await app.sees('Add your first debt');
    await backLeavesTheApp(page);
});

test('erasing leaves no step behind', async ({ app, page }) => {
    await app.launch(DATA);
    for (const name of ['Settings', 'Erase all data', 'Erase everything']) await app.press(name);
    await app.sees('Got it');
    await backLeavesTheApp(page);
});

test('the history holds no data, and a reload on a deep screen opens the Ladder', async ({
    app,
    page,
}) => {
    await openSheet(app);
    await expect(page).toHaveURL('/');
    await expect(page).toHaveTitle('Debt Ladder');
    expect(await page.evaluate(() => history.state)).toEqual({ depth: 2 });
    await app.relaunch();
    await app.shows('rung', 'Loan');
    await backLeavesTheApp(page);
});
