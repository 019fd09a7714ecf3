import { FULL_RUN } from '../test/support/seedCount';
import { A_AND_B, FAMILY, LOAN, storedPayments } from '../test/support/storedData';
import { expect, test } from './browserApp';

const PAID_LOAN = { debts: [LOAN], payments: storedPayments(2, ['Loan']) };
const BEHIND = { debts: [{ ...LOAN, startDate: '2026-10-01', dueDay: 1 }] };
const BOTH_BEHIND = {
    debts: A_AND_B.map((debt) => ({ ...debt, startDate: '2026-10-01', dueDay: 1 })),
};
const DETAIL = [['rung', 'Loan']];
const SHEET = [...DETAIL, 'Log payment'];
const ENTRY = [...DETAIL, ['ledger row', 'Principal']];
const EDITOR = [...DETAIL, 'Edit'];
const EDITED = [...EDITOR, { Name: 'Renamed' }];
const ERASING = ['Settings', 'Erase all data'];
const BALANCE = [
    ['rung', 'Home'],
    ['ledger row', 'Opening balance'],
];
const CHANGES = ['Strategies', 'Changes and one-offs'];
const NEW_ONE_OFF = [...CHANGES, 'Add a one-off'];
const NEW_AMOUNT = [...CHANGES, 'Change the amount'];
const GOAL = ['Strategies', 'Debt-free by a date'];
const MONTH_SUM = [['month sum', 'Due this month']];
const EARLIER = [['earlier bill', 'Out of date']];
const OFFER = [...DETAIL, 'Compare an offer', { APR: '5' }, { Months: '24' }, 'Take this offer'];
const AFRESH = [['progress link', 'repaid'], 'Start afresh'];
const ONE_OFF = [...CHANGES, ['plan item', 'Mar 2027'], 'Delete one-off'];
const PLANNED = {
    debts: A_AND_B,
    plan: { oneOffs: [{ id: 'refund', month: '2027-03', amount: 30000, yearly: false }] },
};

/**
 * Each row is [name, steps, the words that the last step brings up, data]. The last step is tapped
 * three times. A step is a control's name, a [testID, words] row, a { field: text } to type, or a
 * function that gives a locator.
 */
const TRIPLE_TAPS = [
    ['the welcome', ['Got it'], 'Add your first debt', null],
    ['Erase all data', ERASING, 'Erase all data?'],
    ['Cancel on erasing', [...ERASING, 'Cancel'], 'Hide cents'],
    ['Erase everything', [...ERASING, 'Erase everything'], 'Got it'],
    ['a currency', ['Settings', 'Currency', (app) => app.control(/Euro/)], 'Hide cents'],
    ['a rung', DETAIL, 'Log payment'],
    ['Back', [...EDITOR, 'Back'], 'Log payment'],
    ['Log payment', SHEET, 'Log payment to'],
    ['Save on the sheet', [...SHEET, 'Save'], 'Schedule'],
    ['Close on the sheet', [...SHEET, 'Close'], 'Schedule'],
    ['the sheet’s scrim', [...SHEET, (app) => app.byId('scrim')], 'Schedule'],
    ['Close on an edited sheet', [...SHEET, { Note: 'Hi' }, 'Close'], 'Discard your changes?'],
    ['Update balance', [...DETAIL, 'Update balance'], 'Update the balance of'],
    [
        'Save on a balance',
        [...DETAIL, 'Update balance', { 'New balance': '9' }, 'Save'],
        'Schedule',
    ],
    ['a row of the month’s list', [['month row', 'due']], 'Log payment to'],
    ['Close as missed', [['month row', 'overdue'], 'Close as missed'], 'Close bill', BEHIND],
    [
        'Close bill',
        [['month row', 'overdue'], 'Close as missed', 'Close bill'],
        '1 bill from an earlier month is open',
        BEHIND,
    ],
    ['earlier bills', EARLIER, 'What happened with Loan?', BEHIND],
    ['Log as paid', [...EARLIER, 'Log as paid'], 'overdue since Jan 1', BEHIND],
    ['a ledger row', ENTRY, 'Edit payment to'],
    ['Delete payment', [...ENTRY, 'Delete payment'], 'Delete this payment?'],
    ['Delete for a payment', [...ENTRY, 'Delete payment', 'Delete'], 'Schedule'],
    ['a balance entry', BALANCE, 'Delete this balance entry?', FAMILY],
    ['Delete for a balance entry', [...BALANCE, 'Delete'], 'Schedule', FAMILY],
    ['Save in the editor', [...EDITED, 'Save'], 'Payoff order'],
    ['Keep editing', [...EDITED, 'Back', 'Keep editing'], 'Edit debt'],
    ['Discard', [...EDITED, 'Back', 'Discard'], 'Log payment'],
    ['Delete debt', [...EDITOR, 'Delete debt'], 'Delete Loan?'],
    [
        'Delete for a debt',
        [['rung', 'Car'], 'Edit', 'Delete debt', 'Delete'],
        'Payoff order',
        FAMILY,
    ],
    ['Add a one-off', NEW_ONE_OFF, 'New one-off'],
    ['Save for a one-off', [...NEW_ONE_OFF, { Amount: '50' }, 'Save'], '$50.00 in Feb 2027'],
    ['Delete one-off', ONE_OFF, 'Delete this one-off?', PLANNED],
    ['Delete for a one-off', [...ONE_OFF, 'Delete'], 'A tax refund', PLANNED],
    ['Change the amount', NEW_AMOUNT, 'A new amount'],
    ['Save for a new amount', [...NEW_AMOUNT, { 'New amount': '50' }, 'Save'], 'In your plan'],
    ['Skip a month', [...CHANGES, 'Skip a month'], 'Month to skip'],
    ['Save for a skip', [...CHANGES, 'Skip a month', 'Save'], 'In your plan'],
    ['Debt-free by a date', GOAL, 'Pick a month to see what it takes'],
    ['the month’s sum', MONTH_SUM, 'adds up'],
    ['Skip this month’s extra', [...MONTH_SUM, 'Skip this month’s extra'], 'Payoff order', FAMILY],
    ['one of the debts behind', [...EARLIER, ['debt behind', 'A']], 'Close as missed', BOTH_BEHIND],
    ['Log all as paid', [...EARLIER, 'Log all as paid'], 'Logged 4 payments', BOTH_BEHIND],
    ['Take this offer', OFFER, 'Take this offer?'],
    ['Record it', [...OFFER, 'Record it'], 'Offer recorded'],
    ['Undo for an offer', [...OFFER, 'Record it', 'Undo'], 'Take this offer'],
    [
        'Delete and put back',
        [
            ...OFFER,
            'Record it',
            'Done',
            ['rung', '5% APR'],
            'Edit',
            'Delete debt',
            'Delete and put back',
        ],
        'Payoff order',
    ],
    ['Start afresh', AFRESH, 'Start afresh?'],
    ['Measure from today', [...AFRESH, 'Measure from today'], 'Your starting plan of Jan 6'],
    ['Change the order', ['Strategies', 'Change the order'], 'Back to avalanche', PLANNED],
];

const DEVICES = [
    { width: 320, height: 568, gapMs: 80, hasTouch: true, reducedMotion: 'reduce' },
    { width: 402, height: 874, gapMs: 300, hasTouch: true },
    { width: 1280, height: 720, gapMs: 190, hasTouch: false },
];

const locate = (app, step) => {
    if (typeof step === 'function') return step(app);
    if (typeof step === 'string') return app.control(step);
    return app.byId(step[0]).filter({ hasText: step[1] }).first();
};

const perform = async (app, step) => {
    if (step.constructor === Object) return app.type(...Object.entries(step)[0]);
    await locate(app, step).waitFor();
    await app.settle();
    await locate(app, step).click();
};

/** The middle of a target, or its top edge where a sheet covers the middle. */
const pointOn = async (target) => {
    // To the centre, since a control at the edge can be in view but under the tab bar.
    await target.evaluate((element) => element.scrollIntoView({ block: 'center' }));
    const { x, y, width, height } = await target.boundingBox();
    return [x + width / 2, y + (height > 400 ? 4 : height / 2)];
};

// From here the test moves the page's clock, so a busy machine cannot stretch a gap.
const stopClock = (page) => page.clock.pauseAt(Date.now() + 2000);

/** Runs in the page. Notes each click that reaches anything but the shield. */
const noteClicks = () => {
    window.clicked = [];
    const note = ({ target }) =>
        target.dataset.testid === 'tap shield' || window.clicked.push(target.textContent);
    addEventListener('click', note, true);
};

test.beforeEach(({ page }) => page.clock.install());

for (const [turn, { width, height, gapMs, hasTouch, reducedMotion }] of DEVICES.entries()) {
    // The devices take the cases in turn. In the full run each takes them all.
    const cases = TRIPLE_TAPS.filter((_, index) => FULL_RUN || index % DEVICES.length === turn);
    test.describe(`three taps ${gapMs} ms apart at ${width}x${height} act once`, () => {
        test.use({ viewport: { width, height }, hasTouch, contextOptions: { reducedMotion } });

        for (const [name, steps, words, data = PAID_LOAN] of cases) {
            test(`on ${name}`, async ({ app, page }) => {
                await app.launch(data);
                for (const step of steps.slice(0, -1)) await perform(app, step);
                const target = locate(app, steps.at(-1));
                await target.waitFor();
                await app.settle();
                const point = await pointOn(target);
                const tap = () =>
                    hasTouch ? page.touchscreen.tap(...point) : page.mouse.click(...point);

                await stopClock(page);
                await tap();
                await app.sees(words);
                await expect(page.getByTestId('tap shield').first()).toBeAttached();
                await page.evaluate(noteClicks);
                for (let stray = 0; stray < 2; stray++) {
                    await page.clock.runFor(gapMs);
                    await tap();
                }
                await page.clock.resume();
                await app.settle();
                expect(await page.evaluate(() => window.clicked)).toEqual([]);
                await app.sees(words);
            });
        }
    });
}

test.describe('taps that were meant', () => {
    const clickNow = async (page, target) => page.mouse.click(...(await pointOn(target)));

    test('a tab can be used at once, and quick taps on it all count', async ({ app, page }) => {
        await app.launch({});
        await app.press('Strategies');
        await stopClock(page);
        const switches = ['Hide cents', 'Round payments up'];
        for (const name of ['Settings', ...switches]) await clickNow(page, app.control(name));
        for (const name of switches) await app.isChosen(name);
    });

    test('within half a second a dialog answers, even after a stray tap', async ({ app, page }) => {
        await app.launch({});
        await app.press('Settings');
        await stopClock(page);
        await clickNow(page, app.control('Erase all data'));
        await page.clock.runFor(300);
        await page.mouse.click(5, 5);
        await page.clock.runFor(200);
        await clickNow(page, app.control('Cancel'));
        await app.lacks('Erase all data?');
    });

    test('keys work on a sheet that has only just opened', async ({ app, page }) => {
        await app.launch({ debts: [LOAN] });
        await app.open('rung', 'Loan');
        await stopClock(page);
        await app.control('Log payment').press('Enter');
        await app.field('Note').focus();
        await page.mouse.click(5, 5);
        await page.keyboard.type('By keyboard');
        await app.control('Save').press('Enter');
        await app.shows('ledger row', 'By keyboard');
    });

    test('a toast neither takes a tap as it comes nor passes one on as it goes', async ({
        app,
        page,
    }) => {
        await app.launch({ debts: A_AND_B });
        await app.open('rung', 'A');
        await app.press('Log payment');
        await stopClock(page);
        await clickNow(page, app.control('Save'));
        await app.shows('toast', 'Badge unlocked');
        await page.clock.runFor(100);
        const point = await pointOn(app.byId('toast'));
        const takers = () =>
            page.evaluate(
                ([x, y]) => document.elementsFromPoint(x, y).map(({ dataset }) => dataset.testid),
                point,
            );
        expect(await takers()).not.toContain('toast');
        await page.clock.runFor(4800);
        await expect.poll(takers).toContain('toast');
        await page.clock.runFor(200);
        await app.shows('toast');
        expect(await takers()).toContain('tap shield');
        await clickNow(page, app.control('Back'));
        await app.sees('Payoff order');
    });
});
