import { View } from 'react-native';
import { styled } from 'styled-components/native';
import { Figure } from '../../components/display/Figure';
import { Card, CARD_INSET, Row } from '../../components/frame/layout';
import { OutOfDate } from '../../components/messages/OutOfDate';
import { Stat } from '../../components/display/Stat';
import { Caption, Eyebrow } from '../../components/display/text';
import { color, radius, space } from '../../constants/theme';
import { dwarfingDebt, payoffWithout, savings } from '../../engine';
import { useLive } from '../../hooks/useLive';
import { useTextRoom } from '../../hooks/useTextRoom';
import { duration, payoffLabel } from '../../utils/wording';
import { legibleMoney } from './legibleMoney';
import { shortName } from './shortName';

// The widest pill, "49 years 11 months", and the gap before it.
const PILL_ROOM = 148;
// The height never follows the extra, or the slider below would move under the finger.
const GAIN_HEIGHT = 48;
const CORNER = { position: 'absolute', top: space.md - 1, right: space.md };

const Pill = styled(Caption)`
    flex-shrink: 0;
    padding: ${space.xs}px 12px;
    border: 1px solid ${color.gain};
    border-radius: ${radius.pill}px;
`;

const wayOutOf = ({ plan, hasOwnOrder }) =>
    plan.strategy === 'minimum'
        ? 'Raise a payment, or choose another strategy, to finish.'
        : `Raise the extra or a payment${hasOwnOrder ? ', or change your order,' : ''} to finish.`;

/** What the plan gains on minimum-only, or else what it costs, or the way out if it never ends. */
const Gain = ({ outlook, money }) => {
    const { active, columns } = outlook;
    const { room: whole, fontScale, cramped } = useTextRoom();
    const saved = savings(active, columns.minimum);
    const saves = saved?.interest > 0;
    const sooner = saved?.months > 0;
    const interest = saves ? saved.interest : active.totalInterest;
    const room = whole - CARD_INSET - (sooner && !cramped ? PILL_ROOM : 0);
    const label = saves ? 'Interest saved' : 'Interest in all';
    return (
        <Row
            style={[
                { minHeight: GAIN_HEIGHT * fontScale, justifyContent: 'space-between' },
                cramped && { flexDirection: 'column', alignItems: 'flex-start' },
            ]}
        >
            {!active.date ? (
                <Caption $tone="cost">{wayOutOf(outlook)}</Caption>
            ) : (
                <View accessible testID={label}>
                    <Eyebrow>{label}</Eyebrow>
                    <Figure size={24} room={room} tone={saves ? 'gain' : 'text'}>
                        {legibleMoney(money, interest, room)(interest)}
                    </Figure>
                </View>
            )}
            {sooner && (
                <Pill testID="sooner" $tone="gain" $centred>
                    {`${duration(saved.months)}\nsooner`}
                </Pill>
            )}
        </Row>
    );
};

export const Hero = ({ outlook, money }) => {
    const { household, active, hasOwnOrder } = outlook;
    const { cramped } = useTextRoom();
    const largest = dwarfingDebt(household.debts);
    const date = payoffLabel(active);
    const live = useLive(`Debt-free date: ${date}`);
    return (
        <Card style={{ gap: space.sm }}>
            <Stat hero label="Debt-free date" value={date} {...live} />
            {hasOwnOrder && (
                <Caption $tone="highlight" style={!cramped && CORNER}>
                    With your own order
                </Caption>
            )}
            {largest && (
                <Caption
                    testID="all but the largest"
                    $tone="text"
                    numberOfLines={cramped ? undefined : 1}
                >
                    {`All but ${shortName(largest)}: ${payoffLabel(payoffWithout(largest, active))}`}
                </Caption>
            )}
            <Gain outlook={outlook} money={money} />
            {household.outOfDate && <OutOfDate />}
        </Card>
    );
};
