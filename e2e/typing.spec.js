import { FAMILY } from '../test/support/storedData';
import { test } from './browserApp';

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

test('a field that is filled in just after it is entered is still replaced by typing', async ({
    app,
    page,
}) => {
    await app.launch({});
    await app.press('Add a debt');
    await app.field('Original balance').focus();
    await app.field('Current balance').evaluate((next) => {
        document.execCommand('insertText', false, '5000');
        next.focus();
    });
    await app.holds('Current balance', '5000');
    await page.keyboard.type('42');
    await app.holds('Current balance', '42');
});
