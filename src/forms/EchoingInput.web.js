import { startTransition, useImperativeHandle, useLayoutEffect, useRef, useState } from 'react';
import { TextInput } from 'react-native';

/**
 * A browser shows a key by itself, so React is left out of that. `value` is put into the field only
 * once every key has been answered, which keeps it from overwriting a newer one.
 */
export const EchoingInput = ({ ref, value, onType, ...props }) => {
    const input = useRef(null);
    const keys = useRef(0);
    const [answered, setAnswered] = useState(0);
    useImperativeHandle(ref, () => input.current, []);

    useLayoutEffect(() => {
        if (answered === keys.current && input.current.value !== value) input.current.value = value;
    }, [answered, value]);

    const type = (text) => {
        keys.current += 1;
        startTransition(() => {
            setAnswered(keys.current);
            onType(text);
        });
    };
    return <TextInput {...props} ref={input} onChangeText={type} />;
};
