import { memo } from 'react';
import { SwitchRow } from '../../components/controls/SwitchRow';

export const SwitchField = memo(function SwitchField({ name, label, hint, value, onChange }) {
    return (
        <SwitchRow
            label={label}
            hint={hint}
            value={value}
            onChange={(on) => onChange(on, name, { complete: true })}
        />
    );
});
