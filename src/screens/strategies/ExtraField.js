import { memo, useState } from 'react';
import { Button } from '../../components/Button';
import { TextField } from '../../forms/TextField';
import { useVisibleSelector } from '../../hooks/useVisibleSelector';
import { selectExtra } from '../../store/selectors';
import { extraText, readExtra } from '../../forms/fields';

export const ExtraField = memo(function ExtraField({ saveExtra, money, hint }) {
    const stored = useVisibleSelector(selectExtra);
    const [text, setText] = useState(() => extraText(stored));
    const [saveError, setSaveError] = useState();
    const [writes, setWrites] = useState(0);
    const { value, error } = readExtra(text);

    // The extra can also be set by a goal or on Debt Detail. Typed text is otherwise left alone.
    const [lastStored, setLastStored] = useState(stored);
    if (stored !== lastStored) {
        setLastStored(stored);
        if (writes === 0 && value !== stored) {
            setText(extraText(stored));
            setSaveError(undefined);
        }
    }

    const type = async (newText) => {
        setText(newText);
        const typed = readExtra(newText);
        if (typed.error) return;
        setWrites((count) => count + 1);
        setSaveError(await saveExtra(typed.value));
        setWrites((count) => count - 1);
    };
    return (
        <>
            <TextField
                label="Monthly extra"
                inputMode="decimal"
                placeholder="0"
                hint={hint}
                value={text}
                error={error ? `${error}. The figures use ${money(stored)}.` : saveError}
                onChange={type}
            />
            {saveError && !error && <Button label="Try again" onPress={() => type(text)} />}
        </>
    );
});
