import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, AppState } from 'react-native';
import * as projection from '../../src/engine/plan/projection';
import { app, disk, setWindow, settle } from '../support/phoneApp';
import { A_AND_B, LOAN } from '../support/storedData';

test('today moves on at midnight and on a return to the foreground', async () => {
    await app.launch({ debts: [{ ...LOAN, dueDay: 6 }] });
    await app.press('Settings');
    await app.press('Ambient motion');
    await app.press('Ladder');
    await app.shows('month row', 'due Jan 6');
    await act(() => jest.advanceTimersByTimeAsync(12 * 3600 * 1000));
    await app.shows('month row', 'overdue since Jan 6');

    jest.setSystemTime(new Date(2027, 2, 1));
    const listeners = AppState.addEventListener.mock.calls.filter(([event]) => event === 'change');
    await act(async () => listeners.at(-1)[1]('active'));
    await settle();
    // The bills of January, February and March.
    await app.shows('month row', '$888.49 overdue since Jan 6 1 later bill overdue too');
    await app.shows('Left to pay', '$2,665.47');
});

test('an editor left open over the due day’s midnight saves no change', async () => {
    const debt = { ...LOAN, dueDay: 6, termStartsOn: '2027-01-06', paymentIsManual: false };
    await app.launch({ debts: [debt], settings: { motionEnabled: false } });
    const values = { ...disk.values };
    await app.open('rung', 'Loan');
    await app.press('Edit');
    await act(() => jest.advanceTimersByTimeAsync(13 * 3600 * 1000));
    await app.press('Save');
    await app.shows('month row', 'overdue since Jan 6');
    expect(disk.values).toEqual(values);
});

test('the system’s reduce-motion setting stills everything', async () => {
    AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(true);
    await app.launch({ debts: [LOAN] });
    await app.open('rung', 'Loan');
    await app.press('Log payment');
    await app.press('Save');
    await app.shows('toast', 'First payment');
    await app.shows('motion');
});

test('an error is announced', async () => {
    await app.launch({});
    await app.press('Add a debt');
    await app.press('Save');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter a name');
});

test('at 200% text the three results stack, each with all its figures', async () => {
    setWindow({ fontScale: 2 });
    await app.launch({ debts: A_AND_B });
    await app.press('Strategies');
    expect(screen.getByLabelText('Strategy')).not.toHaveStyle({ flexDirection: 'row' });
    await app.shows('Minimum-only', 'Mar 2029 27 months Interest $330.27');
});

test('the chart has a text summary', async () => {
    await app.launch({ debts: A_AND_B, plan: { extraMonthly: 10000 } });
    await app.press('Strategies');
    expect(screen.getByTestId('chart')).toHaveAccessibleName(
        'Chart of 2 debts, from $1,500.00 today. A: Clears Aug 2027. B: Clears Oct 2027.',
    );
});

test('a hidden tab projects nothing', async () => {
    // With equal balances, no plan is projected for leaving the larger debt out.
    await app.launch({ debts: A_AND_B.map((debt) => ({ ...debt, balance: 50000 })) });
    await app.press('Strategies');
    const projectPlan = jest.spyOn(projection, 'projectPlan');
    await app.type('Monthly extra', '100');
    // Avalanche and snowball. Minimum-only does not depend on the extra.
    expect(projectPlan).toHaveBeenCalledTimes(2);
    await app.press('Settings');
    await app.press('Round payments up');
    expect(projectPlan).toHaveBeenCalledTimes(2);
    await app.press('Strategies');
    expect(projectPlan).toHaveBeenCalledTimes(5);
});
