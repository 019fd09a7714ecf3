import { View } from 'react-native';
import { styled } from 'styled-components/native';
import { Figure } from '../../components/Figure';
import { Card, CARD_INSET, Row } from '../../components/layout';
import { OutOfDate } from '../../components/OutOfDate';
import { Stat } from '../../components/Stat';
import { Caption, Eyebrow } from '../../components/text';
import { color, radius, space } from '../../constants/theme';
import { dwarfingDebt, payoffWithout, savings } from '../../engine';
import { useLive } from '../../hooks/useLive';
import { useTextRoom } from '../../hooks/useTextRoom';
import { duration, payoffLabel } from '../../utils/wording';
import { shortName } from './shortName';
import { useLegibleMoney } from './useLegibleMoney';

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

const Interest = ({ label, cents, tone, room, money }) => {
    const format = useLegibleMoney(money, cents, room);
    return (
        <View accessible testID={label}>
            <Eyebrow>{label}</Eyebrow>
            <Figure size={24} room={room} tone={tone}>
                {format(cents)}
            </Figure>
        </View>
    );
};

/** What the plan gains on minimum-only, or else what it costs. */
const Gain = ({ outlook: { active, columns, plan, hasOwnOrder }, money }) => {
    const { room, fontScale, cramped } = useTextRoom();
    const saved = savings(active, columns.minimum);
    const sooner = saved?.months > 0;
    const interest =
        saved?.interest > 0
            ? { label: 'Interest saved', cents: saved.interest, tone: 'gain' }
            : { label: 'Interest in all', cents: active.totalInterest };
    const wayOut =
        plan.strategy === 'minimum'
            ? 'Raise a payment, or choose another strategy, to finish.'
            : `Raise the extra or a payment${hasOwnOrder ? ', or change your order,' : ''} to finish.`;
    return (
        <Row
            style={[
                { minHeight: GAIN_HEIGHT * fontScale, justifyContent: 'space-between' },
                cramped && { flexDirection: 'column', alignItems: 'flex-start' },
            ]}
        >
            {active.date ? (
                <Interest
                    {...interest}
                    money={money}
                    room={room - CARD_INSET - (sooner && !cramped ? PILL_ROOM : 0)}
                />
            ) : (
                <Caption $tone="cost">{wayOut}</Caption>
            )}
            {sooner && (
                <Pill testID="sooner" $tone="gain" $centred>
                    {`${duration(saved.months)}\nsooner`}
                </Pill>
            )}
        </Row>
    );
};

const Others = ({ largest, payoff, wraps }) => (
    <Caption testID="all but the largest" $tone="text" numberOfLines={wraps ? undefined : 1}>
        {`All but ${shortName(largest)}: ${payoffLabel(payoff)}`}
    </Caption>
);

export const Hero = ({ outlook, money }) => {
    const { household, active, hasOwnOrder } = outlook;
    const largest = dwarfingDebt(household.debts);
    const date = payoffLabel(active);
    const { cramped } = useTextRoom();
    return (
        <Card style={{ gap: space.sm }}>
            <Stat
                hero
                label="Debt-free date"
                value={date}
                {...useLive(`Debt-free date: ${date}`)}
            />
            {hasOwnOrder && (
                <Caption $tone="highlight" style={!cramped && CORNER}>
                    With your own order
                </Caption>
            )}
            {largest && (
                <Others
                    wraps={cramped}
                    largest={largest}
                    payoff={payoffWithout(largest, household, active)}
                />
            )}
            <Gain outlook={outlook} money={money} />
            {household.outOfDate && <OutOfDate />}
        </Card>
    );
};
