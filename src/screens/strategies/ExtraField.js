import { useState } from 'react';
import { AmountField } from '../../forms/fields/AmountField';
import { extraText, readExtra } from '../../forms/readers';

/** Holds the typed text, and passes on each amount that can be read from it. */
export const ExtraField = ({ value, saveError, onChange, money }) => {
    // `amount` is the last that could be read.
    const [typed, setTyped] = useState(null);
    const text = typed?.text ?? extraText(value);
    const error = typed?.error;

    // An extra from the slider or another screen replaces the text. Nothing else rewrites it.
    const [seen, setSeen] = useState(value);
    if (value !== seen) {
        setSeen(value);
        if (value !== typed?.amount && !saveError) setTyped(null);
    }

    const type = (newText) => {
        const read = readExtra(newText);
        setTyped((last) => ({
            text: newText,
            error: read.error,
            amount: read.value ?? last?.amount,
        }));
        if (!read.error) onChange(read.value);
    };
    return (
        <AmountField
            label="Monthly extra"
            placeholder="0"
            value={text}
            error={error ? `${error}. The figures use ${money(value)}.` : saveError}
            onChange={type}
        />
    );
};
