import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useSave } from '../../../components/messages/useSave';
import { debtsGoingFirst } from '../../../engine';
import { planChanged } from '../../../store/actions';

/**
 * A plan whose `{ strategy, order }` shows ahead of its write, so that the next move builds on it.
 * Once `reorder` has ended an order there is an `undo`, until the screen is left.
 */
export const useOrdering = (household, stored) => {
    const save = useSave();
    const [unsaved, setUnsaved] = useState(null);
    const [ended, setEnded] = useState(null);
    const plan = unsaved ? { ...stored, ...unsaved } : stored;
    useFocusEffect(useCallback(() => () => setEnded(null), []));

    const reorder = useLatestCallback(async (ordering) => {
        if (ordering.order.length > 0) setEnded(null);
        else if (debtsGoingFirst(household, plan).length > 0)
            setEnded({ strategy: plan.strategy, order: plan.order });
        setUnsaved(ordering);
        await save(planChanged(ordering));
        setUnsaved((latest) => (latest === ordering ? null : latest));
    });
    return { plan, reorder, undo: ended && (() => reorder(ended)) };
};
