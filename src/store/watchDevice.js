import { AccessibilityInfo, AppState } from 'react-native';
import { onOutsideChange } from '../services/outsideChanges';
import { localDay } from '../utils/dates';
import { loadRequested, sessionChanged } from './session';

// Midnight falls on a quarter of an hour in every zone, whichever the device has moved to.
const QUARTER_HOUR = 900_000;

/** Keeps the store in step with the calendar, the system's motion setting and other tabs. */
export const watchDevice = ({ dispatch }) => {
    let timer;
    const refreshToday = () => {
        const now = new Date();
        dispatch(sessionChanged({ today: localDay(now) }));
        clearTimeout(timer);
        timer = setTimeout(refreshToday, QUARTER_HOUR - (now % QUARTER_HOUR));
    };
    const setReduceMotion = (reduceMotion) => dispatch(sessionChanged({ reduceMotion }));

    refreshToday();
    AccessibilityInfo.isReduceMotionEnabled().then(setReduceMotion);
    const subscriptions = [
        AppState.addEventListener('change', refreshToday),
        AccessibilityInfo.addEventListener('reduceMotionChanged', setReduceMotion),
        { remove: onOutsideChange(() => dispatch(loadRequested())) },
    ];
    return () => {
        clearTimeout(timer);
        subscriptions.forEach((subscription) => subscription.remove());
    };
};
