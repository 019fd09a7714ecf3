import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { openStrategies, WITH_EXTRA, withPlan } from '../journeys/planSteps';
import { diskFailure } from '../support/memoryBackend';
import { app, control, disk, settle } from '../support/phoneApp';
import { storedPlan, A_AND_B, LOAN } from '../support/storedData';

// Unlike the driver's steps, these let no time pass.
const atOnce = (element, ...event) => act(async () => void fireEvent(element, ...event));
const typeAtOnce = (text) => atOnce(screen.getByLabelText('Monthly extra'), 'changeText', text);

test('a drag shows each step, and is written once', async () => {
    await openStrategies(app, { debts: A_AND_B });
    const written = [];
    disk.beforeWrite = (key) => written.push(key);
    for (let notch = 1; notch <= 50; notch++) {
        await atOnce(screen.getByTestId('slider'), 'valueChange', notch);
        await act(() => jest.advanceTimersByTimeAsync(30));
    }
    await app.shows('Avalanche', '$103.03');
    await settle();
    expect(written.filter((key) => key === 'plan')).toHaveLength(1);
    await app.stores('plan', storedPlan(WITH_EXTRA.plan));
});

test('an extra just typed is written on leaving the screen, or the app', async () => {
    await openStrategies(app, { debts: A_AND_B });
    await typeAtOnce('40');
    await act(async () => {
        for (const [, listener] of AppState.addEventListener.mock.calls) listener('background');
    });
    await app.stores('plan', storedPlan({ extraMonthly: 4000 }));
    await typeAtOnce('45');
    await atOnce(control('Tips'), 'press');
    await app.stores('plan', storedPlan({ extraMonthly: 4500 }));
});

test('a write that fails after leaving is still told', async () => {
    await openStrategies(app, WITH_EXTRA);
    disk.beforeWrite = diskFailure;
    await typeAtOnce('45');
    await app.press('Tips');
    await app.shows('toast', "Couldn't save; try again");
    await app.press('Strategies');
    await app.holds('Monthly extra', '45');
    await app.shows('Avalanche', '$103.03');
});

test('typed text is not rewritten once it is stored', async () => {
    await openStrategies(app, WITH_EXTRA);
    await app.type('Monthly extra', '1,200.');
    await app.stores('plan', storedPlan({ extraMonthly: 120000 }));
    await app.holds('Monthly extra', '1,200.');
});

test('moves build on each other ahead of a slow write, and are withdrawn if it fails', async () => {
    await openStrategies(app, { debts: [...A_AND_B, LOAN] });
    await app.press('Change the order');
    let fail;
    const stalled = new Promise((_, reject) => (fail = reject));
    disk.beforeWrite = () => stalled;
    await app.press('Move B up');
    await app.press('Move B up');
    await app.shows('order row', '1 B', '2 A', '3 Loan');
    fail(new Error('Disk failure'));
    await settle();
    await app.shows('order row', '1 A', '2 Loan', '3 B');
    await app.shows('toast', "Couldn't save; try again");
});

test('two quick taps on an arrow move that debt twice', async () => {
    await openStrategies(app, { debts: [...A_AND_B, LOAN] });
    await app.press('Change the order');
    await atOnce(control('Move B up'), 'press');
    await atOnce(control('Move Loan up'), 'press');
    await app.shows('order row', '1 B', '2 A', '3 Loan');
});

test('no column is lit under an order', async () => {
    await openStrategies(app, withPlan(WITH_EXTRA, { order: ['B', 'A'] }));
    for (const name of ['Avalanche', 'Snowball', 'Minimum-only'])
        expect(control(name)).not.toBeChecked();
});
