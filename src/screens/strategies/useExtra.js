import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useDispatch } from 'react-redux';
import { useAskBeforeUnload } from '../../browser/history';
import { showErrorToast } from '../../components/messages/toasts';
import { planChanged } from '../../store/actions';

// Longer than the gap between two keys, or two steps of a drag.
const SETTLE_MS = 500;

const writeNow = (waiting) => {
    const { timer, write } = waiting.current;
    clearTimeout(timer);
    waiting.current = {};
    write?.();
};

/**
 * The extra to show figures for. Once `set`, it runs ahead of the `stored` one, and falls back to
 * that if the write fails. It is written when it settles, or on leaving the screen or the app.
 */
export const useExtra = (stored) => {
    const dispatch = useDispatch();
    const navigation = useNavigation();
    // `{ value }` until it is written, then any `{ error }` with the value that `failed`.
    const [unsaved, setUnsaved] = useState(null);
    const waiting = useRef({});

    // A closing page cannot wait for its turn to write.
    useAskBeforeUnload(unsaved?.value !== undefined);
    useFocusEffect(
        useCallback(() => {
            const watch = AppState.addEventListener('change', () => writeNow(waiting));
            return () => {
                watch.remove();
                writeNow(waiting);
            };
        }, []),
    );

    const set = (value, slid) => {
        const mine = { value, slid };
        const write = async () => {
            const { error } = await dispatch(planChanged({ extraMonthly: value }));
            if (error && !navigation.isFocused()) showErrorToast(error);
            setUnsaved((latest) => (latest === mine ? { error, failed: value } : latest));
        };
        setUnsaved(mine);
        clearTimeout(waiting.current.timer);
        waiting.current = { write, timer: setTimeout(writeNow, SETTLE_MS, waiting) };
    };

    const drop = () => {
        clearTimeout(waiting.current.timer);
        waiting.current = {};
        setUnsaved(null);
    };

    // An extra that is set elsewhere ends the error.
    const [seen, setSeen] = useState(stored);
    if (stored !== seen) {
        setSeen(stored);
        if (unsaved?.error) setUnsaved(null);
    }
    return {
        value: unsaved?.value ?? stored,
        /** A slider follows its own moves at once, and typing only when that has settled. */
        onSlider: unsaved?.slid ? unsaved.value : stored,
        saveError: unsaved?.error,
        set,
        drop,
        retry: () => set(unsaved?.failed),
    };
};
