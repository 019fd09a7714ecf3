import { useDeferredValue } from 'react';
import { NoOpenDebts } from '../../components/NoOpenDebts';
import { Page, Screen } from '../../components/Screen';
import { useVisibleSelector } from '../../hooks/useVisibleSelector';
import {
    selectActiveDebts,
    selectFreed,
    selectMoney,
    selectPaidOffDebts,
    selectStrategy,
    selectTargetId,
} from '../../store/selectors';
import { Plan } from './Plan';
import { useDraftExtra } from './useDraftExtra';

const OpenPlan = ({ debts }) => {
    const [extra, saveExtra] = useDraftExtra();
    return (
        <Plan
            debts={debts}
            saveExtra={saveExtra}
            // Deferred, so that a typed character shows before its results.
            extra={useDeferredValue(extra)}
            money={useVisibleSelector(selectMoney)}
            strategy={useVisibleSelector(selectStrategy)}
            freed={useVisibleSelector(selectFreed)}
            targetId={useVisibleSelector(selectTargetId)}
        />
    );
};

const StrategiesScreen = () => {
    const debts = useVisibleSelector(selectActiveDebts);
    const paidOff = useVisibleSelector(selectPaidOffDebts);
    return (
        <Screen title="Strategies">
            {debts.length > 0 ? (
                <OpenPlan debts={debts} />
            ) : (
                <Page overTabs>
                    <NoOpenDebts allPaid={paidOff.length > 0} />
                </Page>
            )}
        </Screen>
    );
};

export default StrategiesScreen;
