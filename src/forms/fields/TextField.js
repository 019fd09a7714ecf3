import { memo, useState } from 'react';
import { Platform, TextInput, View } from 'react-native';
import { styled } from 'styled-components/native';
import { Strong } from '../../components/display/text';
import { color, space } from '../../constants/theme';
import { FieldFrame, INPUT_PADDING, inputLook } from './FieldFrame';
import { useSelectOnFocus } from './useSelectOnFocus';

// It lies over the input's padding, so a tap on it lands in the input.
const UnitSlot = styled.View`
    position: absolute;
    top: 0px;
    bottom: 0px;
    justify-content: center;
    pointer-events: none;
`;

// Android paints the selection over the text in exactly this colour. iOS thins it by itself.
const SELECTION = Platform.OS === 'android' ? color.selection : color.accent;

/**
 * `inputMode` picks the keypad. With `replaces`, typing replaces the text that was filled in.
 * `unit` is drawn inside the field, on the right unless `unitOnLeft`.
 */
export const TextField = memo(function TextField(props) {
    const {
        name,
        label,
        error,
        hint,
        below,
        onChange,
        onBlur,
        unit,
        unitOnLeft,
        replaces,
        ...rest
    } = props;
    const [focused, setFocused] = useState(false);
    const [unitWidth, setUnitWidth] = useState(0);
    const selecting = useSelectOnFocus({
        replaces,
        text: rest.value,
        onFocus: () => setFocused(true),
    });
    const unitRoom = INPUT_PADDING + unitWidth + space.xs;
    return (
        <FieldFrame label={label} error={error} hint={hint} below={below} focused={focused}>
            <View>
                <TextInput
                    aria-label={label}
                    aria-invalid={Boolean(error)}
                    accessibilityHint={error ?? hint}
                    spellCheck={!rest.inputMode}
                    autoComplete="off"
                    keyboardAppearance="dark"
                    returnKeyType="done"
                    placeholderTextColor={color.muted}
                    selectionColor={SELECTION}
                    cursorColor={color.accent}
                    selectionHandleColor={color.accent}
                    style={[
                        inputLook(error, focused),
                        unit &&
                            (unitOnLeft ? { paddingLeft: unitRoom } : { paddingRight: unitRoom }),
                    ]}
                    onChangeText={(text) =>
                        onChange(text, name, { was: rest.value, faulted: Boolean(error) })
                    }
                    onBlur={() => {
                        setFocused(false);
                        onBlur?.(name);
                    }}
                    {...selecting}
                    {...rest}
                />
                {unit ? (
                    <UnitSlot
                        aria-hidden
                        testID="unit"
                        style={unitOnLeft ? { left: INPUT_PADDING } : { right: INPUT_PADDING }}
                        onLayout={({ nativeEvent }) => setUnitWidth(nativeEvent.layout.width)}
                    >
                        <Strong $tone="muted">{unit}</Strong>
                    </UnitSlot>
                ) : null}
            </View>
        </FieldFrame>
    );
});
