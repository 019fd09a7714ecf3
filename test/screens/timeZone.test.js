import { getCalendars } from 'expo-localization';
import { AccessibilityInfo, AppState } from 'react-native';
import { watchDevice } from '../../src/store/watchDevice';
import { localDay, localNoon } from '../../src/utils/dates';

// As on Hermes after travel, Date stays in the zone that the process started in.
const travelTo = (timeZone) => getCalendars.mockReturnValue([{ timeZone }]);

test('today follows the system’s zone after travel, and turns at its midnight', () => {
    jest.useFakeTimers({ now: new Date('2027-01-06T10:20:00Z') });
    AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(false);
    const session = {};
    const returnIn = (timeZone) => {
        travelTo(timeZone);
        AppState.addEventListener.mock.lastCall[1]('active');
        return session.today;
    };
    const stop = watchDevice({ dispatch: ({ payload }) => Object.assign(session, payload) });
    expect(returnIn('Pacific/Kiritimati')).toBe('2027-01-07');
    expect(returnIn('Pacific/Pago_Pago')).toBe('2027-01-05');
    expect(returnIn('Asia/Kathmandu')).toBe('2027-01-06');

    jest.advanceTimersByTime(Date.parse('2027-01-07T00:00:00+05:45') - Date.now() - 1);
    expect(session.today).toBe('2027-01-06');
    jest.advanceTimersByTime(1);
    expect(session.today).toBe('2027-01-07');
    stop();
});

test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago', 'America/Santiago'])(
    'the picker is given a moment that is on the same day in %s',
    (timeZone) => {
        travelTo(timeZone);
        const days = ['2026-12-31', '2027-09-05', '2028-02-29'];
        const seen = days.map((day) => localNoon(day).toLocaleDateString('sv-SE', { timeZone }));
        expect(seen).toEqual(days);
    },
);

test.each(['Etc/Unknown', null])('the zone %s falls back on the engine’s own', (timeZone) => {
    travelTo(timeZone);
    expect(localDay(new Date(2027, 0, 6, 23, 59))).toBe('2027-01-06');
});
