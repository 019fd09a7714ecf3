import { memo, useState } from 'react';
import { Platform, TextInput } from 'react-native';
import { color } from '../constants/theme';
import { FieldFrame, inputLook } from './FieldFrame';

const IN_BROWSER = Platform.OS === 'web';

/** `inputMode` picks the keypad. With `replaces`, typing replaces the text that was filled in. */
export const TextField = memo(function TextField(props) {
    const { name, label, error, hint, onChange, onBlur, replaces, ...input } = props;
    const [focused, setFocused] = useState(false);
    return (
        <FieldFrame label={label} error={error} hint={hint} focused={focused}>
            <TextInput
                aria-label={label}
                aria-invalid={Boolean(error)}
                accessibilityHint={error ?? hint}
                autoComplete="off"
                keyboardAppearance="dark"
                returnKeyType="done"
                selectTextOnFocus={replaces && !IN_BROWSER}
                placeholderTextColor={color.muted}
                selectionColor={color.accent}
                style={inputLook(error, focused)}
                onChangeText={(text) => onChange(text, name)}
                onFocus={({ target }) => {
                    setFocused(true);
                    // A browser's selectTextOnFocus waits a tick, and so can swallow a first digit.
                    if (replaces && IN_BROWSER) target.select();
                }}
                onBlur={() => {
                    setFocused(false);
                    onBlur?.(name);
                }}
                {...input}
            />
        </FieldFrame>
    );
});
