import { useFocusEffect, useNavigation } from '@react-navigation/native';
import equal from 'fast-deep-equal';
import { useCallback, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useDispatch } from 'react-redux';
import useLatestCallback from 'use-latest-callback';
import { useAskBeforeUnload } from '../../browser/history';
import { showErrorToast } from '../../components/messages/toasts';
import { heldIn, holding } from '../../engine';
import { afterLeaving, heldForExtra, typedInto } from '../../forms/plan/amounts';
import { amountSet } from '../../store/actions';

// Longer than the gap between two keys, or two steps of a drag.
const SETTLE_MS = 500;

const writeNow = (waiting) => {
    const { timer, write } = waiting.current;
    clearTimeout(timer);
    waiting.current = {};
    write?.();
};

/**
 * The extra or total as it is typed or slid. The `plan` runs ahead of the `stored` one, and falls
 * back to that if the write fails. It is written when it settles, or on leaving the screen or app.
 */
export const useAmounts = (household, stored) => {
    const dispatch = useDispatch();
    const navigation = useNavigation();
    const month = household.startMonth;
    const [unsaved, setUnsaved] = useState(null);
    const [failure, setFailure] = useState(null);
    const [typed, setTyped] = useState(null);
    const waiting = useRef({});

    const plan = unsaved ? holding(stored, unsaved, month) : stored;
    const held = heldIn(plan, month);
    // An amount that is set elsewhere ends an error, and replaces the text.
    const failed = failure && equal(failure.over, held) ? failure : null;
    const wanted = failed ? failed.held : held;
    const typing = typed && equal(typed.held, wanted) ? typed : null;

    // A closing page cannot wait for its turn to write.
    useAskBeforeUnload(unsaved !== null);
    useFocusEffect(
        useCallback(() => {
            const watch = AppState.addEventListener('change', () => writeNow(waiting));
            return () => {
                watch.remove();
                writeNow(waiting);
                setTyped((last) => (last?.error ? null : afterLeaving(last)));
            };
        }, []),
    );

    const hold = (amount) => {
        const mine = { ...amount };
        const write = async () => {
            const { error } = await dispatch(amountSet({ ...mine, month }));
            if (error && !navigation.isFocused()) showErrorToast(error);
            setFailure(error ? { error, held: mine, over: heldIn(stored, month) } : null);
            setUnsaved((latest) => (latest === mine ? null : latest));
        };
        setUnsaved(mine);
        setFailure(null);
        clearTimeout(waiting.current.timer);
        waiting.current = { write, timer: setTimeout(writeNow, SETTLE_MS, waiting) };
    };

    const type = useLatestCallback((text, field) => {
        const next = typedInto(typing, held, field, text);
        setTyped(next);
        hold(next.held);
    });
    const slide = useLatestCallback((extra) => {
        setTyped(null);
        hold(heldForExtra(household, stored, extra));
    });
    const retry = useLatestCallback(() => hold(wanted));
    const leave = () => setTyped((last) => (last?.error ? last : afterLeaving(last)));
    return { plan, typing, saveError: failed?.error, type, leave, slide, retry };
};
