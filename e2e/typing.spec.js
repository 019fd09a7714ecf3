import { FAMILY, LOAN } from '../test/support/storedData';
import { expect, test } from './browserApp';

test('keys that come faster than their results are all kept, in their places', async ({
    app,
    page,
}) => {
    await app.launch(FAMILY);
    await app.press('Add a debt');
    await app.type('Months left', '12');
    const devtools = await page.context().newCDPSession(page);
    await devtools.send('Emulation.setCPUThrottlingRate', { rate: 6 });
    await app.field('Original balance').pressSequentially('000.00', { delay: 15 });
    await page.keyboard.press('Home');
    await page.keyboard.type('10,', { delay: 15 });
    await app.holds('Payment', '888.49');
    await app.holds('Original balance', '10,000.00');
});

test('a field that has just been filled in is replaced by typing', async ({ app, page }) => {
    await app.launch({});
    await app.press('Add a debt');
    await app.field('Original balance').pressSequentially('5000');
    await page.keyboard.press('Tab');
    await app.holds('Current balance', '5000');
    await page.keyboard.type('42');
    await app.holds('Current balance', '42');
});

test('a click selects a filled-in value, and a second one places the cursor', async ({
    app,
    page,
}) => {
    await app.launch({ debts: [LOAN] });
    await app.open('month row', 'due');
    await app.type('Amount', '5');
    await app.press('Plan’s $888.49');
    await app.holds('Amount', '888.49');
    await app.field('Amount').click();
    await page.keyboard.type('42');
    await app.holds('Amount', '42');

    await app.press('Plan’s $888.49');
    await app.field('Amount').click();
    await app.field('Amount').click();
    await page.keyboard.press('Backspace');
    await app.holds('Amount', '888.4');
});

/** Types, then acts on `next` in the same task, so before another frame is drawn. */
const typeThen = (text, action, next) =>
    next.evaluate(
        (element, [key, method]) => {
            document.execCommand('insertText', false, key);
            element[method]();
        },
        [text, action],
    );

test('a tap on Save straight after the last key saves that key too', async ({ app }) => {
    await app.launch({});
    await app.press('Add a debt');
    await app.type('Name', 'Loan');
    await app.type('Original balance', '500');
    await typeThen('7', 'click', app.control('Save'));
    await app.shows('rung', '$5,007.00');
});

test('a field that is left at once is checked with its last key', async ({ app }) => {
    await app.launch({});
    await app.press('Add a debt');
    await app.type('Due day', '4');
    await typeThen('0', 'focus', app.field('Name'));
    await app.sees('Use 1 to 28');
});

test('the error of a field that a click leaves waits for that click to land', async ({
    app,
    page,
}) => {
    await app.launch({});
    await app.press('Add a debt');
    await app.field('Name').click();
    const chip = app.control('Mortgage');
    const before = await chip.boundingBox();
    await chip.hover({ position: { x: 20, y: 4 } });
    await page.mouse.down();
    await expect(app.field('Name')).not.toBeFocused();
    expect(await chip.boundingBox()).toEqual(before);
    await page.mouse.up();
    await app.isChosen('Mortgage');
    await expect(app.field('Name')).toHaveAttribute('aria-invalid', 'true');
});

test('Enter leaves the field, and keeps the page and its text', async ({ app, page }) => {
    const leaving = [];
    page.on('dialog', (dialog) => {
        leaving.push(dialog.type());
        dialog.dismiss();
    });
    await app.launch({});
    await app.press('Add a debt');
    await app.field('Original balance').pressSequentially('5000');
    await page.keyboard.press('Enter');
    await expect(app.field('Original balance')).not.toBeFocused();
    await app.holds('Current balance', '5000');
    expect(leaving).toEqual([]);
});
