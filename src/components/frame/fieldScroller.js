import { createContext } from 'react';

const MARGIN = 16;

/** Gives a field the scroller of the form or list that it stands in. */
export const FieldScroller = createContext(null);

/** Scrolls to the field being typed in when the keyboard opens, or to its first error. */
export const createFieldScroller = () => {
    const focused = new Set();
    const invalid = new Set();
    const view = { offset: 0, height: 0 };

    const mark = (fields) => (field) => {
        fields.add(field);
        return () => fields.delete(field);
    };

    const place = (field) =>
        new Promise((resolve) =>
            field.measureLayout(view.content, (x, top, width, height) => resolve({ top, height })),
        );

    const showFirst = async (fields) => {
        const places = await Promise.all([...fields].map(place));
        const [first] = places.sort((a, b) => a.top - b.top);
        if (!first) return;
        const highest = first.top + first.height + MARGIN - view.height;
        const y = Math.max(0, Math.min(first.top - MARGIN, Math.max(view.offset, highest)));
        view.scrollView.scrollTo({ y, animated: false });
    };

    return {
        markFocused: (field) => {
            const unmark = mark(focused)(field);
            // The keyboard may be up already, and then no new layout follows.
            showFirst(focused);
            return unmark;
        },
        markInvalid: mark(invalid),
        showFirstInvalid: () => showFirst(invalid),
        attach: (scrollView, content) => {
            Object.assign(view, { scrollView, content });
        },
        onScroll: ({ nativeEvent }) => {
            view.offset = nativeEvent.contentOffset.y;
        },
        onLayout: ({ nativeEvent }) => {
            view.height = nativeEvent.layout.height;
            showFirst(focused);
        },
    };
};
