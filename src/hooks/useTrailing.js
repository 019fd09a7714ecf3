import { startTransition, useEffect, useState } from 'react';

/** A value that catches up only after its owner has been drawn, and gives way to any input. */
export const useTrailing = (value) => {
    const [trailing, setTrailing] = useState(value);
    useEffect(() => startTransition(() => setTrailing(value)), [value]);
    return trailing;
};
