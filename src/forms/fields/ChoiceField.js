import { memo } from 'react';
import { Chips } from '../../components/controls/Chips';
import { FieldFrame } from './FieldFrame';

/** One choice among a few. An option's own `hint` explains it while it is chosen. */
export const ChoiceField = memo(function ChoiceField({
    name,
    label,
    options,
    value,
    hint,
    error,
    onChange,
}) {
    return (
        <FieldFrame
            label={label}
            error={error}
            hint={options.find((option) => option.value === value)?.hint ?? hint}
        >
            <Chips
                label={label}
                options={options}
                value={value}
                onChange={(chosen) => onChange(chosen, name, { complete: true })}
            />
        </FieldFrame>
    );
});
