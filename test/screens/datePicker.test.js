import DateTimePicker from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Platform } from 'react-native';
import { useGuardedLayer } from '../../src/components/controls/tapGuard';
import { DateField } from '../../src/forms/fields/DateField';
import { localDay, localNoon } from '../../src/utils/dates';

// The picker's own JavaScript runs here, over stand-ins for Android's dialog and iOS's wheels.
const mockDialog = { open: jest.fn(), dismiss: jest.fn() };
jest.unmock('@react-native-community/datetimepicker');
jest.mock(
    '@react-native-community/datetimepicker/src/specs/DateTimePickerNativeComponent',
    () => 'Wheels',
);
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
    const registry = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
    const dialog = {
        open: (options) => mockDialog.open(options),
        dismiss: () => mockDialog.dismiss(),
    };
    return {
        ...registry,
        getEnforcing: (name) => (/^RNC.*Picker$/.test(name) ? dialog : registry.getEnforcing(name)),
    };
});

const wait = () => act(() => jest.advanceTimersByTimeAsync(1000));
const press = async (name) => {
    await wait();
    fireEvent.press(screen.getByRole('button', { name }));
    await wait();
};

let answerDialog;
const answer = (result) => act(async () => answerDialog(result));
const wheels = () => screen.UNSAFE_getByType('Wheels');

const picker = Platform.select({
    android: {
        options: () => mockDialog.open.mock.lastCall[0],
        confirm: (day) =>
            answer({
                action: 'dateSetAction',
                timestamp: day ? localNoon(day).getTime() : picker.options().value,
            }),
        cancel: () => answer({ action: 'dismissedAction' }),
    },
    ios: {
        options: () => ({ ...wheels().props, value: wheels().props.date }),
        confirm: async (day) => {
            if (day) {
                const nativeEvent = { timestamp: localNoon(day).getTime() };
                act(() => wheels().props.onChange({ nativeEvent }));
            }
            await press('Done');
        },
        cancel: () => act(() => wheels().props.onPickerDismiss()),
    },
});

const daysOffered = () => {
    const { minimumDate, value, maximumDate } = picker.options();
    return [minimumDate, value, maximumDate].map((time) => time && localDay(new Date(time)));
};

const onBlur = jest.fn();
const Field = ({ first, ...bounds }) => {
    // As a screen does. It also ends a guard that the test before left up.
    useGuardedLayer();
    const [value, setValue] = useState(first);
    return (
        <DateField
            {...bounds}
            name="day"
            label="Day"
            value={value}
            onChange={(day) => setValue(day)}
            onBlur={onBlur}
        />
    );
};

const openField = async (props) => {
    render(<Field {...props} />);
    await press('Day');
};
const expectText = (text) =>
    expect(screen.getByRole('button', { name: 'Day' })).toHaveAccessibilityValue({ text });

beforeEach(() => {
    jest.useFakeTimers({ now: localNoon('2027-01-06') });
    onBlur.mockClear();
    mockDialog.open
        .mockReset()
        .mockImplementation(() => new Promise((resolve) => (answerDialog = resolve)));
});

test('a chosen day fills the field, and the picker closes for good', async () => {
    await openField({ first: '2027-01-02', earliest: '2026-12-01', latest: '2027-01-06' });
    expect(daysOffered()).toEqual(['2026-12-01', '2027-01-02', '2027-01-06']);
    await picker.confirm('2026-12-31');
    expectText('Dec 31, 2026');
    expect(onBlur.mock.calls).toEqual([['day']]);
    expect(screen.UNSAFE_queryByType('Wheels')).toBeNull();
    expect(mockDialog.open).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

test('the second tap of a double tap on the picker does not reach the form', async () => {
    await openField({ first: '2027-01-02' });
    await picker.cancel();
    await act(() => jest.advanceTimersByTimeAsync(300));
    fireEvent.press(screen.getByRole('button', { name: 'Day' }));
    expect(screen.UNSAFE_queryByType(DateTimePicker)).toBeNull();
    await press('Day');
    expect(screen.UNSAFE_queryByType(DateTimePicker)).not.toBeNull();
});

test('an empty field offers today, stays empty when dismissed, and opens again', async () => {
    await openField({ first: '' });
    expect(daysOffered()).toEqual([undefined, '2027-01-06', undefined]);
    await picker.cancel();
    expectText('Choose a date');
    await press('Day');
    await picker.confirm('2028-02-29');
    expectText('Feb 29, 2028');
});

test.each([
    [{ earliest: '2027-03-01' }, 'Mar 1, 2027'],
    [{ latest: '2026-11-30' }, 'Nov 30, 2026'],
])('confirming an untouched picker within %j takes the day it shows', async (bounds, text) => {
    await openField({ first: '', ...bounds });
    await picker.confirm();
    expectText(text);
});
