import { View } from 'react-native';
import { styled } from 'styled-components/native';
import { Figure } from '../../components/display/Figure';
import { Icon } from '../../components/display/Icon';
import { Row } from '../../components/frame/layout';
import { Caption } from '../../components/display/text';
import { Touchable } from '../../components/controls/Touchable';
import { STRATEGY_LABELS } from '../../constants/catalog';
import { color, font, radius, space } from '../../constants/theme';
import { STRATEGIES } from '../../engine';
import { useSave } from '../../components/messages/useSave';
import { useTextRoom } from '../../hooks/useTextRoom';
import { strategyChosen } from '../../store/actions';
import { counted, payoffLabel } from '../../utils/wording';
import { legibleMoney } from './legibleMoney';

const WHAT_IT_DOES = {
    avalanche: 'Highest rate first',
    snowball: 'Smallest debt first',
    minimum: 'No extra or rollover',
};
// With less room in a column, those take two lines.
const ONE_LINE = 112;

const Table = styled.View`
    overflow: hidden;
    border: 1px solid ${color.outline};
    border-radius: ${radius.card}px;
    background-color: ${color.surface};
`;

const Segment = styled(Touchable)`
    align-items: center;
    padding-vertical: 6px;
    border-bottom-width: 1px;
    border-bottom-color: ${color.outline};
`;

const Name = styled.Text`
    font-family: ${font.medium};
    font-size: 13px;
    line-height: 18px;
`;

const Does = styled.Text`
    font-family: ${font.regular};
    font-size: 11px;
    line-height: 14px;
    text-align: center;
`;

const Results = styled.View`
    flex-grow: 1;
    align-items: center;
    padding-vertical: 10px;
`;

const Choice = ({ strategy, chosen, room }) => {
    const save = useSave();
    const does = WHAT_IT_DOES[strategy];
    return (
        <Segment
            role="radio"
            aria-label={STRATEGY_LABELS[strategy]}
            accessibilityHint={does}
            aria-checked={chosen}
            style={chosen && { backgroundColor: color.accent }}
            onPress={() => save(strategyChosen(strategy))}
        >
            <Name style={{ color: chosen ? color.ground : color.text }}>
                {STRATEGY_LABELS[strategy]}
            </Name>
            <Does style={{ color: chosen ? color.ground : color.muted }}>
                {room < ONE_LINE ? does.replace(/ (\w+)$/, '\n$1') : does}
            </Does>
        </Segment>
    );
};

const Outcome = ({ name, payoff, cheapest, room, money }) => (
    <Results accessible testID={name} style={cheapest && { backgroundColor: color.raised }}>
        <Figure size={16} room={room} tone={payoff.months ? 'text' : 'cost'}>
            {payoffLabel(payoff)}
        </Figure>
        {payoff.months > 0 && (
            <>
                <Caption>{counted(payoff.months, 'month')}</Caption>
                <Caption style={{ marginTop: space.sm }}>Interest</Caption>
                <Figure room={room} tone={cheapest ? 'gain' : 'text'}>
                    {money(payoff.totalInterest)}
                </Figure>
            </>
        )}
        {cheapest && (
            <Row style={{ gap: space.xs, marginTop: space.xs }}>
                <Icon name="checkmark-circle" size={14} tone="gain" />
                <Caption $tone="gain">Cheapest</Caption>
            </Row>
        )}
    </Results>
);

/** The three results side by side. Their headings are the segmented choice. */
export const StrategyColumns = ({ outlook: { columns, cheapest, plan }, money }) => {
    const { room: whole, cramped } = useTextRoom();
    const room = whole / (cramped ? 1 : 3) - 6;
    const most = Math.max(...STRATEGIES.map((strategy) => columns[strategy].totalInterest));
    const format = legibleMoney(money, most, room);
    return (
        <Table role="radiogroup" aria-label="Strategy" style={!cramped && { flexDirection: 'row' }}>
            {STRATEGIES.map((strategy) => (
                <View key={strategy} style={!cramped && { flex: 1 }}>
                    <Choice strategy={strategy} chosen={strategy === plan.strategy} room={room} />
                    <Outcome
                        name={STRATEGY_LABELS[strategy]}
                        payoff={columns[strategy]}
                        cheapest={cheapest.includes(strategy)}
                        room={room}
                        money={format}
                    />
                </View>
            ))}
        </Table>
    );
};
