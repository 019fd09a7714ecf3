import { startTransition, useContext, useOptimistic, useRef } from 'react';
import { Platform, TextInput } from 'react-native';
import { FieldText } from './fieldText';

/** Shows a key at once. What follows from it is drawn next, and gives way to the next key. */
export const EchoingInput = ({ replaces, onType, onFocus, ...props }) => {
    const input = useRef(null);
    const [shown, show] = useOptimistic(useContext(FieldText));
    const type = (text) =>
        startTransition(() => {
            show(text);
            onType(text);
        });
    const focus = () => {
        onFocus();
        // On iOS, selectTextOnFocus works only when the focus comes from JavaScript.
        if (replaces && Platform.OS === 'ios') input.current.setSelection(0, shown.length);
    };
    return (
        <TextInput
            {...props}
            ref={input}
            value={shown}
            selectTextOnFocus={replaces}
            onFocus={focus}
            onChangeText={type}
        />
    );
};
