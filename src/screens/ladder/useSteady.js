import { useEffect, useState } from 'react';

const SETTLE_MS = 500;

/** False for a moment after `meaning` changes, so that a double tap cannot undo its first tap. */
export const useSteady = (meaning) => {
    const [settled, setSettled] = useState(meaning);
    useEffect(() => {
        const timer = setTimeout(() => setSettled(meaning), SETTLE_MS);
        return () => clearTimeout(timer);
    }, [meaning]);
    return settled === meaning;
};
