import { useRef } from 'react';

// In a browser selectTextOnFocus waits a tick, and so can swallow a first digit.
export const useSelectOnFocus = ({ replaces, onFocus }) => {
    const clickGaveFocus = useRef(false);
    return {
        onFocus: ({ target }) => {
            onFocus();
            if (replaces) target.select();
        },
        onMouseDown: ({ target }) => {
            clickGaveFocus.current = target !== document.activeElement;
        },
        // WebKit drops the selection when that click ends.
        onMouseUp: (event) => {
            if (replaces && clickGaveFocus.current) event.preventDefault();
        },
    };
};
