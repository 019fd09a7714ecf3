import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { useSelector, useStore } from 'react-redux';

/** Like useSelector, but a hidden screen keeps the state it last showed, and so does no work. */
export const useVisibleSelector = (selector, isEqual) => {
    const store = useStore();
    const focused = useIsFocused();
    const lastShown = useMemo(() => (focused ? null : store.getState()), [focused, store]);
    return useSelector((state) => selector(lastShown ?? state), isEqual);
};
