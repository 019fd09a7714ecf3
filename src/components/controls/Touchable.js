import { Platform, Pressable, StyleSheet } from 'react-native';
import { size } from '../../constants/theme';
import { unlessGuarded } from './tapGuard';

const styles = StyleSheet.create({
    target: { minHeight: size.touch, minWidth: size.touch, justifyContent: 'center' },
    dimmed: { opacity: 0.55 },
    busy: { pointerEvents: 'none' },
});

// In a browser Pressable answers Space only on a button, though the other roles are worked by it too.
const pressOnSpace = (onPress) => (event) => {
    if (event.key !== ' ' || event.target !== event.currentTarget) return;
    event.preventDefault();
    if (!event.repeat) onPress?.(event);
};

/**
 * Whatever can be tapped: large enough for a thumb, and dimmed while it is pressed. A `busy` one
 * takes no press for the moment, but unlike a `disabled` one it keeps the keyboard's focus.
 */
export const Touchable = ({ style, role = 'button', disabled, busy, onPress, ...rest }) => (
    <Pressable
        {...rest}
        role={role}
        disabled={disabled}
        aria-busy={busy}
        onPress={busy ? undefined : unlessGuarded(onPress)}
        onKeyDown={
            Platform.OS === 'web' && role !== 'button' && !disabled && !busy
                ? pressOnSpace(onPress)
                : undefined
        }
        style={({ pressed }) => [
            styles.target,
            style,
            (pressed || disabled) && styles.dimmed,
            busy && styles.busy,
        ]}
    />
);
