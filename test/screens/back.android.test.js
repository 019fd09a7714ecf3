import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, Modal } from 'react-native';
import { app, settle } from '../support/phoneApp';
import { LOAN } from '../support/storedData';

const QUESTION = 'Discard your changes?';

/** Android gives Back to an open Modal, and otherwise to React Native's own BackHandler. */
const pressBack = async () => {
    const dialog = screen.UNSAFE_queryByType(Modal);
    await act(async () =>
        dialog ? fireEvent(dialog, 'requestClose') : DeviceEventEmitter.emit('hardwareBackPress'),
    );
    await settle();
};

test.each([
    ['the editor', 'Edit', 'Name', 'Edit debt'],
    ['a sheet', 'Log payment', 'Note', 'Log payment to'],
])('Back asks before it drops what was typed in %s', async (_, opener, field, title) => {
    await app.launch({ debts: [LOAN] });
    await app.open('rung', 'Loan');
    await app.press(opener);
    await app.type(field, 'Half written');

    await pressBack();
    await app.sees(QUESTION);
    await pressBack();
    await app.lacks(QUESTION);
    await app.holds(field, 'Half written');

    await pressBack();
    await app.press('Discard');
    await app.lacks(title);
    await app.lacks('Half written');
    await app.sees('Log payment');
});

test('Back closes an untouched form at once, and leaves the app only from the Ladder', async () => {
    const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});
    await app.launch({});
    await app.press('Add a debt');
    await pressBack();
    await app.lacks('New debt');
    await app.lacks(QUESTION);
    expect(exitApp).not.toHaveBeenCalled();
    await pressBack();
    expect(exitApp).toHaveBeenCalledTimes(1);
});

test('a tab that comes up without a tap on the bar is guarded', async () => {
    await app.launch({});
    await app.press('Settings');
    await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
    await app.press('Add a debt');
    await app.lacks('New debt');
    await app.press('Add a debt');
    await app.sees('New debt');
});
