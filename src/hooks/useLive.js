import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

// Long enough for a drag or a typed number to come to rest.
const PAUSE_MS = 600;

/** Props for a view whose changes are read out. iOS ignores aria-live, so there `words` are said. */
export const useLive = (words) => {
    const text = Platform.OS === 'ios' ? words : null;
    const said = useRef(text);
    useEffect(() => {
        if (text === said.current) return undefined;
        const timer = setTimeout(() => {
            said.current = text;
            AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
        }, PAUSE_MS);
        return () => clearTimeout(timer);
    }, [text]);
    return { 'aria-live': 'polite' };
};
