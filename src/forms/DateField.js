import { memo } from 'react';
import { DateInput } from './DateInput';
import { FieldFrame, inputLook } from './FieldFrame';

/** A calendar day up to `latest`. */
export const DateField = memo(function DateField(props) {
    const { name, label, value, latest, error, hint, onChange, onBlur } = props;
    return (
        <FieldFrame label={label} error={error} hint={hint}>
            <DateInput
                label={label}
                value={value}
                latest={latest}
                look={inputLook(error)}
                onChange={(day) => onChange(day, name, { complete: true })}
                onDone={() => onBlur(name)}
            />
        </FieldFrame>
    );
});
