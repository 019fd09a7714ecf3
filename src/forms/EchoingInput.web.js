import { startTransition, useContext, useLayoutEffect, useRef, useState } from 'react';
import { TextInput } from 'react-native';
import { FieldText } from './fieldText';

// The browser then lays out the input alone after a key, and not the whole page around it.
const CONTAINED = { position: 'absolute', inset: 0, width: '100%', contain: 'strict' };

/**
 * A browser shows a key by itself, so React is left out of that. The form's text is put into the
 * field only once every key has been answered, which keeps it from overwriting a newer one.
 */
export const EchoingInput = ({ replaces, onType, onFocus, style, ...props }) => {
    const value = useContext(FieldText);
    const input = useRef(null);
    const keys = useRef(0);
    const [answered, setAnswered] = useState(0);
    useLayoutEffect(() => {
        if (answered !== keys.current || input.current.value === value) return;
        input.current.value = value;
        if (replaces && input.current.isFocused()) input.current.select();
    }, [answered, value, replaces]);

    const type = (text) => {
        keys.current += 1;
        startTransition(() => {
            setAnswered(keys.current);
            onType(text);
        });
    };
    const focus = () => {
        onFocus();
        // selectTextOnFocus waits a tick, and so can swallow a first digit.
        if (replaces) input.current.select();
    };
    return (
        <TextInput
            {...props}
            ref={input}
            style={[style, CONTAINED]}
            onFocus={focus}
            onChangeText={type}
        />
    );
};
