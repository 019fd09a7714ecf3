import { createContext, useCallback, useContext, useDeferredValue, useState } from 'react';

/** The keys of a list's items that are on the screen, or null until the list has said. */
export const InView = createContext(null);

/** The value for a list's InView, and the list's `onViewableItemsChanged`. */
export const useKeysInView = () => {
    const [keys, setKeys] = useState(null);
    // A list keeps the handler that it is first given.
    const onViewable = useCallback(
        ({ viewableItems }) => setKeys(new Set(viewableItems.map(({ key }) => key))),
        [],
    );
    return [keys, onViewable];
};

/** What a list's item is to draw. One that is off the screen gets it after those that are on it. */
export const useInViewFirst = (key, value) => {
    const deferred = useDeferredValue(value);
    return useContext(InView)?.has(key) === false ? deferred : value;
};
