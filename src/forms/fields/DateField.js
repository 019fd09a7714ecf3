import { memo } from 'react';
import { DateInput } from './DateInput';
import { FieldFrame, inputLook } from './FieldFrame';

/** A calendar day, or '' for none yet. `earliest` and `latest` bound the picker where given. */
export const DateField = memo(function DateField(props) {
    const { name, label, value, earliest, latest, error, hint, onChange, onBlur } = props;
    return (
        <FieldFrame label={label} error={error} hint={hint}>
            <DateInput
                label={label}
                value={value}
                earliest={earliest}
                latest={latest}
                look={inputLook(error)}
                onChange={(day) => onChange(day, name, { complete: true })}
                onDone={() => onBlur(name)}
            />
        </FieldFrame>
    );
});
