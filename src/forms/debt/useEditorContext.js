import { useState } from 'react';
import { useSelector } from 'react-redux';
import { useOpenedDebt } from '../../hooks/useOpenedDebt';
import { selectExactMoney } from '../../store/selectors';
import { newId } from '../../utils/newId';
import { selectSurroundings } from './context';

/** The EditorContext for a debt, or for a new one, and the `money` format that goes with its fields. */
export const useEditorContext = (debtId) => {
    const surroundings = useSelector(selectSurroundings);
    const exact = useSelector(selectExactMoney);
    const debt = useOpenedDebt(debtId);
    const [opened] = useState(() => ({
        openedOn: surroundings.today,
        fresh: { debtId: newId(), entryId: newId(), createdAt: new Date().toISOString() },
    }));
    return {
        context: { ...surroundings, ...opened, debt },
        money: surroundings.wholeUnits ? exact.withoutCents() : exact,
    };
};
