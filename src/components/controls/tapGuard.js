import { useLayoutEffect, useSyncExternalStore } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { size } from '../../constants/theme';

/** The taps of a double tap are up to 300 ms apart. */
export const GUARD_MS = 350;

// The window's cover is drawn last, so a tap that lands on it also ends on it.
let covers = { toast: null, finger: null, window: null };
const timers = {};
const listeners = new Set();

const subscribe = (listener) => {
    listeners.add(listener);
    return () => listeners.delete(listener);
};

const setCover = (name, area) => {
    covers = { ...covers, [name]: area };
    listeners.forEach((listener) => listener());
};

/** For a moment, a tap on this area of the window does nothing. */
export const guardArea = (name, area) => {
    setCover(name, area);
    clearTimeout(timers[name]);
    timers[name] = setTimeout(() => setCover(name, null), GUARD_MS);
};

export const guardWindow = () => guardArea('window', StyleSheet.absoluteFill);

/** Guards the window when a layer appears, when its `identity` changes, and when it goes. */
export const useGuardedLayer = (identity) =>
    useLayoutEffect(() => {
        guardWindow();
        return guardWindow;
    }, [identity]);

// A third tap can come after the window's guard has ended, but it lands where the second did.
const guardFinger = ({ nativeEvent: { pageX, pageY } }) =>
    guardArea('finger', {
        left: pageX - size.touch,
        top: pageY - size.touch,
        width: 2 * size.touch,
        height: 2 * size.touch,
    });

/**
 * A phone picks a tap's target on another thread, so a tap can slip in before the shield is drawn.
 * In a browser none can, and a press that comes during the guard is the keyboard's.
 */
export const unlessGuarded = (onPress) => (event) => {
    if (Platform.OS === 'web' || !covers.window) onPress?.(event);
};

/** Invisible covers that take the guarded taps. The app and each Modal end with one. */
export const TapShield = () =>
    Object.entries(useSyncExternalStore(subscribe, () => covers)).map(
        ([name, area]) =>
            area && (
                <View
                    key={name}
                    testID="tap shield"
                    collapsable={false}
                    style={[{ position: 'absolute' }, area]}
                    onStartShouldSetResponder={() => true}
                    onResponderGrant={name === 'window' ? guardFinger : undefined}
                    // A stray click neither selects text nor takes the focus from a field.
                    onMouseDown={(event) => event.preventDefault()}
                />
            ),
    );
