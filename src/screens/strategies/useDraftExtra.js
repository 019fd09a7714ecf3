import { useCallback, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { useVisibleSelector } from '../../hooks/useVisibleSelector';
import { planChanged } from '../../store/changes';
import { selectExtra } from '../../store/selectors';

/**
 * The extra to show results for. It is the typed one while that is being stored, so that results
 * never wait for the disk, and the stored one again if the write fails.
 */
export const useDraftExtra = () => {
    const dispatch = useDispatch();
    const stored = useVisibleSelector(selectExtra);
    const [pending, setPending] = useState(null);
    const lastWrite = useRef(null);

    const saveExtra = useCallback(
        async (extraMonthly) => {
            setPending(extraMonthly);
            const write = dispatch(planChanged({ extraMonthly }));
            lastWrite.current = write;
            const { error } = await write;
            if (lastWrite.current === write) setPending(null);
            return error;
        },
        [dispatch],
    );
    return [pending ?? stored, saveExtra];
};
