import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { searchOrders, simulatedPlan } from '../../../engine';

// The rest of the screen is drawn first.
const START_MS = 200;
// Well inside a frame, so that a key pressed meanwhile does not wait.
const SLICE_MS = 3;

/** The cheapest order found for these figures, or null until then. Any change starts afresh. */
export const useCheapestOrder = (household, plan, settled) => {
    const focused = useIsFocused();
    const [last, setLast] = useState(null);
    const isCurrent = last?.household === household && last.plan === plan;
    const wanted = settled && focused && !isCurrent;

    useEffect(() => {
        if (!wanted) return undefined;
        const search = searchOrders(household.loans, simulatedPlan(household, plan));
        const slice = () => {
            const until = performance.now() + SLICE_MS;
            let step = search.next();
            while (!step.done && performance.now() < until) step = search.next();
            if (step.done) setLast({ household, plan, found: step.value });
            else timer = setTimeout(slice);
        };
        let timer = setTimeout(slice, START_MS);
        return () => clearTimeout(timer);
    }, [wanted, household, plan]);

    return settled && isCurrent ? last.found : null;
};
