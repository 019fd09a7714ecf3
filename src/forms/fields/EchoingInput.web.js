import { useContext, useLayoutEffect, useRef } from 'react';
import { TextInput } from 'react-native';
import { hasUnansweredKey, listenToTyping } from '../../browser/typing';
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
    useLayoutEffect(() => listenToTyping(input.current, onType), [onType]);
    useLayoutEffect(() => {
        if (hasUnansweredKey(input.current) || input.current.value === value) return;
        input.current.value = value;
        if (replaces && input.current.isFocused()) input.current.select();
    }, [value, replaces]);

    const focus = () => {
        onFocus();
        // selectTextOnFocus waits a tick, and so can swallow a first digit.
        if (replaces) input.current.select();
    };
    // After each key Chrome's autofill reads the input's whole form, or without one the whole page.
    return (
        <form onSubmit={(event) => event.preventDefault()}>
            <TextInput {...props} ref={input} style={[style, CONTAINED]} onFocus={focus} />
        </form>
    );
};
