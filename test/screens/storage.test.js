import { act, fireEvent, screen } from '@testing-library/react-native';
import formatOne from '../fixtures/format-1.json';
import formatTwo from '../fixtures/format-2.json';
import { fill, LOAN_FIELDS } from '../journeys/steps';
import { diskFailure } from '../support/memoryBackend';
import { app, control, disk, settle } from '../support/phoneApp';
import { A_AND_B, LOAN, storedData } from '../support/storedData';
import { valuesOf } from '../support/stores';

const SAVE_FAILED = "Couldn't save; try again";

const fillNewDebt = async () => {
    await app.launch({});
    await app.press('Add a debt');
    await fill(app, { ...LOAN_FIELDS, 'Current balance': '9000' });
};

const doubleTap = async (name) => {
    const button = control(name);
    await act(async () => [fireEvent.press(button), fireEvent.press(button)]);
    await settle();
};

/** Holds every write until the function it returns is called. */
const slowDisk = () => {
    let release;
    const held = new Promise((resolve) => (release = resolve));
    disk.beforeWrite = () => held;
    return async () => {
        release();
        await settle();
    };
};

test('a failed write keeps the form, and the retry makes one debt', async () => {
    await fillNewDebt();
    disk.beforeWrite = diskFailure;
    await app.press('Save');
    await app.sees(SAVE_FAILED);
    await app.holds('Original balance', '10,000');
    disk.beforeWrite = null;
    await app.press('Save');
    await app.relaunch();
    await app.shows('rung', '$9,000.00');
});

test('a slow write keeps Save disabled and the form open until it settles', async () => {
    await fillNewDebt();
    const finish = slowDisk();
    await app.press('Save');
    expect(control('Save')).toBeDisabled();
    await app.press('Back');
    await app.holds('Name', 'Loan');
    await finish();
    await app.shows('rung', '$9,000.00');
});

test('a double tap on Save makes one debt, or one payment', async () => {
    await fillNewDebt();
    await doubleTap('Save');
    await app.shows('rung', 'Loan');
    await app.open('rung', 'Loan');
    await app.press('Log payment');
    await doubleTap('Save');
    await app.shows('ledger row', 'Principal', 'Opening balance');
    await app.shows('toast', 'First payment');
});

test('the extra shows at once on a slow disk, and is withdrawn if its write fails', async () => {
    await app.launch({ debts: A_AND_B });
    await app.press('Strategies');
    const finish = slowDisk();
    await app.type('Monthly extra', '1');
    await app.type('Monthly extra', '100');
    await app.shows('Avalanche', '$103.03');
    await finish();
    await app.holds('Monthly extra', '100');

    disk.beforeWrite = diskFailure;
    await app.type('Monthly extra', '');
    await app.sees(SAVE_FAILED);
    await app.shows('Avalanche', '$103.03');
    disk.beforeWrite = null;
    await app.press('Try again');
    await app.shows('Avalanche', '$325.62');
    await app.lacks(SAVE_FAILED);
});

test('a setting that cannot be stored says so and stays as it was', async () => {
    await app.launch({});
    await app.press('Settings');
    disk.beforeWrite = diskFailure;
    await app.press('Hide cents');
    await app.shows('toast', SAVE_FAILED);
    expect(control('Hide cents')).not.toBeChecked();
});

test('damaged data is left alone until erasing is confirmed', async () => {
    const values = { ...storedData({ debts: [LOAN] }), payments: '{"format":1,"da' };
    await app.launch(null, { ...values });
    await app.sees('Your saved data is damaged');
    await app.press('Try again');
    await app.press('Erase all data');
    expect(disk.values).toEqual(values);
    await app.press('Erase everything');
    await app.sees('Got it');
});

test('what was unreadable is named, and "Continue with the rest" opens the debts', async () => {
    const values = storedData({ debts: A_AND_B, settings: { hideCents: undefined } });
    const debts = values.debts.replace('"aprPercent":25', '"aprPercent":"25"');
    await app.launch(null, { ...values, debts });
    await app.shows('unreadable', 'The debt “A”', 'The setting that hides cents');
    await app.press('Continue with the rest');
    await app.shows('rung', '$500.00');
    await app.relaunch();
    await app.shows('rung', '$500.00');
    expect(Object.values(disk.values)).toContain(debts);
});

test('data from format 1 opens on the Ladder', async () => {
    await app.launch(null, valuesOf(formatOne));
    await app.shows('rung', 'Visa', 'Home', 'Store card', 'Dentist');
});

test('data from format 2 opens on the Ladder', async () => {
    await app.launch(null, valuesOf(formatTwo));
    await app.shows('rung', '€9,500', '€1,150', '€18,000', '€149,486', 'Dentist');
});

test('a failed read is not an empty app, and "Try again" opens the data', async () => {
    await app.launch({ debts: [LOAN] });
    disk.beforeRead = diskFailure;
    await app.relaunch();
    await app.sees('Couldn’t read your data');
    disk.beforeRead = null;
    await app.press('Try again');
    await app.shows('rung', 'Loan');
});

test('opening a debt months later and saving changes nothing', async () => {
    await fillNewDebt();
    await app.press('Save');
    const values = { ...disk.values };
    jest.setSystemTime(new Date(2027, 4, 20, 12));
    await app.relaunch();
    await app.open('rung', 'Loan');
    await app.press('Edit');
    await app.holds('Months left', '9');
    await app.press('Save');
    expect(screen.queryByText('Edit debt')).toBeNull();
    expect(disk.values).toEqual(values);
});
