import { act, fireEvent, screen } from '@testing-library/react-native';
import { app, control } from '../support/phoneApp';
import { LOAN } from '../support/storedData';

const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Unlike `app.press`, this leaves no time for the screen to settle. */
const tap = async (target) => {
    await act(async () => void fireEvent.press(target));
    await wait(0);
};

test('a dialog ignores the second tap of a double tap, and answers within half a second', async () => {
    await app.launch({ debts: [LOAN] });
    await app.press('Settings');
    await tap(control('Erase all data'));
    await wait(300);
    await tap(control('Erase everything'));
    await app.sees('Erase all data?');
    await wait(200);
    await app.press('Erase everything');
    await app.sees('Got it');
});

test('what a dialog uncovers ignores it too', async () => {
    await app.launch({});
    await app.press('Settings');
    await app.press('Erase all data');
    await tap(control('Cancel'));
    await wait(300);
    await app.press('Hide cents');
    expect(control('Hide cents')).not.toBeChecked();
});

test('so do a new sheet and its scrim', async () => {
    await app.launch({ debts: [LOAN] });
    await app.open('rung', 'Loan');
    await tap(control('Log payment'));
    await wait(300);
    await tap(screen.getByTestId('scrim', { includeHiddenElements: true }));
    await app.press('Save');
    await app.sees('Log payment to');
});

test('so does the tab bar that the welcome gives way to', async () => {
    await app.launch();
    await tap(control('Got it'));
    await wait(300);
    await app.press('Settings');
    await app.lacks('Hide cents');
});

test('a tab can be used at once, and quick taps on it all count', async () => {
    await app.launch({});
    const switches = ['Hide cents', 'Round payments up'];
    for (const name of ['Settings', ...switches]) await tap(control(name));
    for (const name of switches) await app.isChosen(name);
});
