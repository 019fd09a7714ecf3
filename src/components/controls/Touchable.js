import { Pressable } from 'react-native';
import { size } from '../../constants/theme';
import { unlessGuarded } from './tapGuard';

const TARGET = { minHeight: size.touch, minWidth: size.touch, justifyContent: 'center' };

/** Whatever can be tapped: large enough for a thumb, and dimmed while it is pressed. */
export const Touchable = ({ style, role = 'button', disabled, onPress, ...rest }) => (
    <Pressable
        {...rest}
        role={role}
        disabled={disabled}
        onPress={unlessGuarded(onPress)}
        style={({ pressed }) => [TARGET, style, (pressed || disabled) && { opacity: 0.55 }]}
    />
);
