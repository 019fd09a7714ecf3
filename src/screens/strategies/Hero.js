import { View } from 'react-native';
import { styled } from 'styled-components/native';
import { Figure } from '../../components/display/Figure';
import { Card, CARD_INSET, Row } from '../../components/frame/layout';
import { OutOfDate } from '../../components/messages/OutOfDate';
import { Readout } from '../../components/Readout';
import { Slot } from '../../components/Slot';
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
// In a browser a Readout's views are static, and the corner needs this one to hold it.
const FRAME = { gap: space.sm, position: 'relative' };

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

/** What the plan gains on minimum-only, or else what it costs, or the `wayOut` if it never ends. */
const Gain = ({ wayOut, saves, sooner, room }) => {
    const { fontScale, cramped } = useTextRoom();
    const label = saves ? 'Interest saved' : 'Interest in all';
    return (
        <Row
            style={[
                { minHeight: GAIN_HEIGHT * fontScale, justifyContent: 'space-between' },
                cramped && { flexDirection: 'column', alignItems: 'flex-start' },
            ]}
        >
            {wayOut ? (
                <Caption $tone="cost">{wayOut}</Caption>
            ) : (
                <View accessible testID={label}>
                    <Eyebrow>{label}</Eyebrow>
                    <Figure slot="interest" size={24} room={room} tone={saves ? 'gain' : 'text'} />
                </View>
            )}
            {sooner && (
                <Pill testID="sooner" $tone="gain" $centred>
                    <Slot name="sooner" />
                </Pill>
            )}
        </Row>
    );
};

const Others = ({ wraps }) => (
    <Caption testID="all but the largest" $tone="text" numberOfLines={wraps ? undefined : 1}>
        <Slot name="others" />
    </Caption>
);

export const Hero = ({ outlook, money }) => {
    const { household, active, columns, hasOwnOrder } = outlook;
    const { room, cramped } = useTextRoom();
    const largest = dwarfingDebt(household.debts);
    const saved = savings(active, columns.minimum);
    const saves = saved?.interest > 0;
    const sooner = saved?.months > 0;
    const interest = saves ? saved.interest : active.totalInterest;
    const interestRoom = room - CARD_INSET - (sooner && !cramped ? PILL_ROOM : 0);
    const texts = {
        date: payoffLabel(active),
        others:
            largest &&
            `All but ${shortName(largest)}: ${payoffLabel(payoffWithout(largest, household, active))}`,
        interest: active.date && legibleMoney(money, interest, interestRoom)(interest),
        sooner: sooner && `${duration(saved.months)}\nsooner`,
    };
    const live = useLive(`Debt-free date: ${texts.date}`);
    return (
        <Readout slots={texts}>
            <Card style={FRAME}>
                <Stat hero label="Debt-free date" slot="date" {...live} />
                {hasOwnOrder && (
                    <Caption $tone="highlight" style={!cramped && CORNER}>
                        With your own order
                    </Caption>
                )}
                {largest && <Others wraps={cramped} />}
                <Gain
                    wayOut={!active.date && wayOutOf(outlook)}
                    saves={saves}
                    sooner={sooner}
                    room={interestRoom}
                />
                {household.outOfDate && <OutOfDate />}
            </Card>
        </Readout>
    );
};
