import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useDispatch } from 'react-redux';
import { showErrorToast } from '../../components/toasts';
import { extraText, readExtra } from '../../forms/fields';
import { planChanged } from '../../store/changes';

// Longer than the gap between two keys, or two steps of a drag.
const SETTLE_MS = 300;

const writeNow = (waiting) => {
    const { timer, write } = waiting.current;
    clearTimeout(timer);
    waiting.current = {};
    write?.();
};

/**
 * The extra as it is typed. Its `value` runs ahead of the `stored` one, and falls back to that if
 * the write fails. It is written once typing settles, or at once on leaving the screen or the app.
 */
export const useTypedExtra = (stored) => {
    const dispatch = useDispatch();
    const navigation = useNavigation();
    const focused = useIsFocused();
    const [typed, setTyped] = useState(null);
    // `{ value }` until it is written, and `{ error }` if that fails.
    const [unsaved, setUnsaved] = useState(null);
    const [known, setKnown] = useState(stored);
    const waiting = useRef({});

    useEffect(() => {
        if (!focused) return undefined;
        const watch = AppState.addEventListener('change', () => writeNow(waiting));
        return () => {
            watch.remove();
            writeNow(waiting);
        };
    }, [focused]);

    const type = (text) => {
        setTyped(text);
        const read = readExtra(text);
        if (read.error) return;
        const write = async () => {
            const { error } = await dispatch(planChanged({ extraMonthly: read.value }));
            if (error && !navigation.isFocused()) showErrorToast(error);
            if (!error) setKnown(read.value);
            setUnsaved((latest) => (latest === read ? error && { error } : latest));
        };
        setUnsaved(read);
        clearTimeout(waiting.current.timer);
        waiting.current = { write, timer: setTimeout(writeNow, SETTLE_MS, waiting) };
    };

    const drop = () => {
        clearTimeout(waiting.current.timer);
        waiting.current = {};
        setTyped(null);
        setUnsaved(null);
    };

    // An extra that this field did not write replaces the text, and any error with it.
    if (stored !== known) {
        setKnown(stored);
        if (unsaved?.value === undefined) {
            setTyped(null);
            setUnsaved(null);
        }
    }

    const text = typed ?? extraText(stored);
    return {
        text,
        value: unsaved?.value ?? stored,
        error: readExtra(text).error,
        saveError: unsaved?.error,
        type,
        drop,
    };
};
