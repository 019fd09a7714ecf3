import { useRef } from 'react';
import { Platform } from 'react-native';

/** Props for a TextInput whose `text` is selected on focus, if typing `replaces` it. */
export const useSelectOnFocus = ({ replaces, text, onFocus }) => {
    const input = useRef(null);
    return {
        ref: input,
        selectTextOnFocus: replaces,
        onFocus: () => {
            onFocus();
            // On iOS, selectTextOnFocus works only when the focus comes from JavaScript.
            if (replaces && Platform.OS === 'ios') input.current.setSelection(0, text.length);
        },
    };
};
