import { memo, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { styled } from 'styled-components/native';
import { Strong } from '../components/text';
import { color, space } from '../constants/theme';
import { EchoingInput } from './EchoingInput';
import { FieldFrame, INPUT_HEIGHT, INPUT_PADDING, inputLook } from './FieldFrame';

// It lies over the input's padding, so a tap on it lands in the input.
const UnitSlot = styled.View`
    position: absolute;
    top: 0px;
    bottom: 0px;
    justify-content: center;
    pointer-events: none;
`;

// A browser's selectTextOnFocus waits a tick, and so can swallow a first digit. On iOS it works
// only when the focus comes from JavaScript, not from a tap.
const selectAll = Platform.select({
    web: (input) => input.select(),
    ios: (input, text) => input.setSelection(0, text.length),
});

// Android paints the selection over the text in exactly this colour. iOS thins it by itself.
const SELECTION = Platform.OS === 'android' ? color.selection : color.accent;

// A browser then lays out the input alone after a key, and not the whole page around it.
const { box, contained } = StyleSheet.create(
    Platform.select({
        web: {
            box: { height: INPUT_HEIGHT },
            contained: { position: 'absolute', inset: 0, width: '100%', contain: 'strict' },
        },
        default: {},
    }),
);

/**
 * `inputMode` picks the keypad. With `replaces`, typing replaces the text that was filled in.
 * `unit` is drawn inside the field, on the right unless `unitOnLeft`.
 */
export const TextField = memo(function TextField(props) {
    const { name, label, error, hint, onChange, onBlur, replaces, unit, unitOnLeft, ...rest } =
        props;
    const input = useRef(null);
    const [focused, setFocused] = useState(false);
    const [unitWidth, setUnitWidth] = useState(0);
    const unitRoom = INPUT_PADDING + unitWidth + space.xs;
    return (
        <FieldFrame label={label} error={error} hint={hint} focused={focused}>
            <View style={box}>
                <EchoingInput
                    ref={input}
                    aria-label={label}
                    aria-invalid={Boolean(error)}
                    accessibilityHint={error ?? hint}
                    spellCheck={!rest.inputMode}
                    autoComplete="off"
                    keyboardAppearance="dark"
                    returnKeyType="done"
                    selectTextOnFocus={replaces && Platform.OS !== 'web'}
                    placeholderTextColor={color.muted}
                    selectionColor={SELECTION}
                    cursorColor={color.accent}
                    selectionHandleColor={color.accent}
                    style={[
                        inputLook(error, focused),
                        contained,
                        unit &&
                            (unitOnLeft ? { paddingLeft: unitRoom } : { paddingRight: unitRoom }),
                    ]}
                    onType={(text) => onChange(text, name)}
                    onFocus={() => {
                        setFocused(true);
                        if (replaces) selectAll?.(input.current, rest.value);
                    }}
                    onBlur={() => {
                        setFocused(false);
                        onBlur?.(name);
                    }}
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
