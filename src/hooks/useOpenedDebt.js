import { useState } from 'react';
import { useSelector } from 'react-redux';
import { selectDebt } from '../store/selectors';

/** The debt that a form is on. If it is deleted meanwhile, the form keeps it as it last was. */
export const useOpenedDebt = (debtId) => {
    const stored = useSelector((state) => selectDebt(state, debtId));
    const [lastSeen, setLastSeen] = useState(stored);
    if (stored && stored !== lastSeen) setLastSeen(stored);
    return stored ?? lastSeen;
};
