import { Stat, Stats } from '../../../components/Stat';
import { Stepper } from '../../../components/Stepper';
import { Caption, Strong } from '../../../components/text';
import { monthTotals } from '../../../engine';
import { useTextRoom } from '../../../hooks/useTextRoom';
import { monthNames } from './trailModel';

/** The month under the chart's cursor, with a way to step it that needs no drag. */
export const MonthReadout = ({ bands, month, months, onMonth, money }) => {
    const { paid, balance } = monthTotals(
        bands.map(({ trail }) => trail),
        month,
    );
    const { cramped } = useTextRoom();
    const name = <Strong $centred>{monthNames(bands, month).join(' – ')}</Strong>;
    return (
        <>
            {cramped && name}
            <Stepper
                testID="chart month"
                aria-live="polite"
                back={{
                    label: 'Month before',
                    disabled: month === 1,
                    onPress: () => onMonth(month - 1),
                }}
                forward={{
                    label: 'Month after',
                    disabled: month === months,
                    onPress: () => onMonth(month + 1),
                }}
            >
                {!cramped && name}
                <Caption $centred>
                    {cramped ? `${month} of ${months}` : `Month ${month} of ${months}`}
                </Caption>
            </Stepper>
            <Stats>
                <Stat label="Paid that month" value={money(paid)} />
                <Stat label="Still owed" value={money(balance)} />
            </Stats>
        </>
    );
};
