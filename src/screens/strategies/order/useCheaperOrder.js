import { useIsFocused } from '@react-navigation/native';
import equal from 'fast-deep-equal';
import { useEffect, useState } from 'react';
import { cheaperOrder, searchOrders, simulatedPlan } from '../../../engine';

// The rest of the screen is drawn first.
const START_MS = 200;
// Well inside a frame, so that a key pressed meanwhile does not wait.
const SLICE_MS = 3;

const budgetOf = ({ strategy, order, ...budget }) => budget;

/**
 * The `cheaperOrder` for an outlook: undefined while the search runs, and null where there is none.
 * New money starts the search afresh.
 */
export const useCheaperOrder = (outlook) => {
    const { household, plan } = outlook;
    const focused = useIsFocused();
    const [last, setLast] = useState(null);
    const isCurrent = last?.household === household && equal(budgetOf(last.plan), budgetOf(plan));
    const wanted = focused && !isCurrent && household.debts.length > 1;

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

    if (household.debts.length < 2) return null;
    return isCurrent ? cheaperOrder(outlook, last.found) : undefined;
};
