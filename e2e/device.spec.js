import { addDebt, LOAN_FIELDS, logPayment } from '../test/journeys/steps';
import { LOAN } from '../test/support/storedData';
import { browserApp, test } from './browserApp';

// Each loan is 10,000 at 12%, which earns 3.2854 a day.
for (const [timezoneId, now, startDate, row] of [
    [
        'Pacific/Pago_Pago',
        '2027-01-31T23:58:00-11:00',
        '2027-01-01',
        'Jan 31, 2027 $888.49 Principal $789.93',
    ],
    [
        'Pacific/Pago_Pago',
        '2028-02-29T00:01:00-11:00',
        '2028-01-31',
        'Feb 29, 2028 $888.49 Principal $793.21',
    ],
    [
        'Pacific/Tongatapu',
        '2027-01-31T00:01:00+13:00',
        '2027-01-01',
        'Jan 31, 2027 $888.49 Principal $789.93',
    ],
    [
        'Pacific/Tongatapu',
        '2028-02-29T23:58:00+13:00',
        '2028-01-31',
        'Feb 29, 2028 $888.49 Principal $793.21',
    ],
    [
        'America/New_York',
        '2027-03-15T00:01:00-04:00',
        '2027-02-13',
        'Mar 15, 2027 $888.49 Principal $789.93',
    ],
    [
        'America/Santiago',
        '2027-09-05T01:01:00-03:00',
        '2027-08-06',
        'Sep 5, 2027 $888.49 Principal $789.93',
    ],
]) {
    test.describe(`${timezoneId} at ${now}`, () => {
        test.use({ timezoneId });
        test('today is accepted, and the days are counted right', async ({ app }) => {
            await app.launch({ debts: [{ ...LOAN, startDate }] }, now);
            await addDebt(app, { ...LOAN_FIELDS, Name: 'Begun today' });
            await app.shows('Total balance', '$20,000.00');
            await app.open('rung', 'Loan');
            await logPayment(app, '888.49');
            await app.shows('ledger row', row);
        });
    });
}

test.describe('in Germany', () => {
    test.use({ locale: 'de-DE' });
    test('the currency, marks and dates are local', async ({ app }) => {
        await app.launch();
        await app.press('Got it');
        await addDebt(app, LOAN_FIELDS);
        await app.sees('This has more than two decimals');
        await app.type('Original balance', '10.000');
        await app.holds('Payment', '888,49');
        await app.press('Save');
        await app.shows('rung', '10.000,00 € 0% repaid Clears Jan. 2028');
    });
});

test('the system’s reduce-motion setting stills the background', async ({ app, page }) => {
    await app.launch({});
    await app.shows('motion', '');
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await app.shows('motion');
});

test('a debt can be added where the browser withholds randomUUID', async ({ app, page }) => {
    await page.addInitScript(() => delete Crypto.prototype.randomUUID);
    await app.launch({});
    await addDebt(app, LOAN_FIELDS);
    await app.shows('rung', 'Loan');
});

test('two browser tabs keep each other’s debts', async ({ app, context }) => {
    await app.launch({});
    const otherPage = await context.newPage();
    await otherPage.goto('/');
    const other = browserApp(otherPage);
    await addDebt(app, { ...LOAN_FIELDS, Name: 'First' });
    await other.shows('rung', 'First');
    await addDebt(other, { ...LOAN_FIELDS, Name: 'Second' });
    await app.shows('rung', 'First', 'Second');
});
