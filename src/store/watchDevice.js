import { AccessibilityInfo, AppState } from 'react-native';
import { onOutsideChange } from '../services/outsideChanges';
import { localDay } from '../utils/dates';
import { loadRequested, sessionChanged } from './session';

/** Keeps the store in step with the calendar, the system's motion setting and other tabs. */
export const watchDevice = ({ dispatch }) => {
    let midnightTimer;
    const refreshToday = () => {
        const now = new Date();
        dispatch(sessionChanged({ today: localDay(now) }));
        const midnight = new Date(now.getFullYear(), now.getMonth(), now.getDate() + 1);
        clearTimeout(midnightTimer);
        midnightTimer = setTimeout(refreshToday, midnight - now);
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
        clearTimeout(midnightTimer);
        subscriptions.forEach((subscription) => subscription.remove());
    };
};
