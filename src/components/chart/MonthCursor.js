import { View } from 'react-native';
import { space } from '../../constants/theme';
import { useLive } from '../../hooks/useLive';
import { useTextRoom } from '../../hooks/useTextRoom';
import { Stepper } from '../controls/Stepper';
import { Figure } from '../display/Figure';
import { Caption, Strong } from '../display/text';
import { CARD_INSET, Row, Spread, Wrap } from '../frame/layout';

const Reading = ({ label, value }) => {
    const { room } = useTextRoom();
    return (
        <Spread accessible testID={label} style={{ flexGrow: 1, maxWidth: '100%' }}>
            <Caption>{label}</Caption>
            <Figure size={14} room={room - CARD_INSET}>
                {value}
            </Figure>
        </Spread>
    );
};

/**
 * The month under a chart's cursor and its `readings`, each `{ label, value }`, with a way to step
 * through the `months` that needs no drag.
 */
export const MonthCursor = ({ title, caption, readings, month, months, onMonth }) => {
    const { room, cramped } = useTextRoom();
    const name = (
        <Row
            testID="chart month"
            style={[
                { justifyContent: 'center' },
                room < 340 && { flexDirection: 'column', gap: 0 },
            ]}
        >
            <Strong>{title}</Strong>
            <Caption>{caption}</Caption>
        </Row>
    );
    const spoken = [title, ...readings.map(({ label, value }) => `${label} ${value}`)].join(', ');
    return (
        <View {...useLive(spoken)}>
            {cramped && name}
            <Stepper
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
            </Stepper>
            <Wrap style={{ columnGap: space.lg, rowGap: 2 }}>
                {readings.map((reading) => (
                    <Reading key={reading.label} {...reading} />
                ))}
            </Wrap>
        </View>
    );
};
