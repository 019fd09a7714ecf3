import { useState } from 'react';
import { readExtra } from '../../forms/readers';

const EMPTY = { text: '', value: 0 };

/** A typed amount, and how to `type` it. Unreadable text leaves the `value` as it last was. */
export const useAmount = () => {
    const [typed, setTyped] = useState(EMPTY);
    const type = (text) => setTyped(({ value }) => ({ text, value, ...readExtra(text) }));
    return { ...typed, type };
};
