import { View } from 'react-native';
import { Stat, Stats } from '../../../components/display/Stat';
import { Stepper } from '../../../components/controls/Stepper';
import { Caption, Strong } from '../../../components/display/text';
import { monthTotals } from '../../../engine';
import { useLive } from '../../../hooks/useLive';
import { useTextRoom } from '../../../hooks/useTextRoom';
import { monthName } from '../../../utils/dates';
import { monthEvents } from './monthEvents';

/** The month under the chart's cursor, with a way to step it that needs no drag. */
export const MonthReadout = ({ trail, month, onMonth, money }) => {
    const { months, startMonth, trails } = trail;
    const { paid, balance } = monthTotals(trails, month);
    const { cramped } = useTextRoom();
    const title = monthName(startMonth + month - 1);
    const name = <Strong $centred>{title}</Strong>;
    const events = monthEvents(trail, month, money);
    return (
        <>
            {cramped && name}
            <Stepper
                testID="chart month"
                {...useLive(title)}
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
                <Stat label="To pay" value={money.due(paid)} />
                <Stat label="Still owed" value={money(balance)} />
            </Stats>
            {events.length > 0 && (
                <View accessible testID="month events">
                    {events.map(({ text, tone }, i) => (
                        <Caption key={i} $tone={tone}>
                            {text}
                        </Caption>
                    ))}
                </View>
            )}
        </>
    );
};
