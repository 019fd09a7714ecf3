import { Chips } from './Chips';
import { Figure } from '../display/Figure';
import { Stepper } from './Stepper';
import { dayIn } from '../../engine';
import { formatMonthName } from '../../utils/dates';

const CHIP = { flexBasis: '21%', minWidth: 56 };

/** A year stepper over twelve months. `value`, `earliest` and `latest` are month counts. */
export const MonthPicker = ({ value, earliest, latest, onChange }) => {
    const january = value - (value % 12);
    const options = Array.from({ length: 12 }, (_, i) => ({
        value: january + i,
        label: formatMonthName(dayIn(january + i, 1)),
        disabled: january + i < earliest || january + i > latest,
    }));
    const move = (months) => onChange(Math.min(latest, Math.max(earliest, value + months)));
    return (
        <>
            <Stepper
                back={{
                    label: 'A year earlier',
                    disabled: january <= earliest,
                    onPress: () => move(-12),
                }}
                forward={{
                    label: 'A year later',
                    disabled: january + 11 >= latest,
                    onPress: () => move(12),
                }}
            >
                <Figure size={20}>{String(january / 12)}</Figure>
            </Stepper>
            <Chips
                label="Month"
                options={options}
                value={value}
                chipStyle={CHIP}
                onChange={onChange}
            />
        </>
    );
};
