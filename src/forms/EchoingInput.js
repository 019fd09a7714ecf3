import { startTransition, useOptimistic } from 'react';
import { TextInput } from 'react-native';

/** Shows a key at once. What follows from it is drawn next, and gives way to the next key. */
export const EchoingInput = ({ value, onType, ...input }) => {
    const [shown, show] = useOptimistic(value);
    const type = (text) =>
        startTransition(() => {
            show(text);
            onType(text);
        });
    return <TextInput {...input} value={shown} onChangeText={type} />;
};
