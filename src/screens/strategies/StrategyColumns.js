import { View } from 'react-native';
import { styled } from 'styled-components/native';
import { Figure } from '../../components/display/Figure';
import { Caption } from '../../components/display/text';
import { Touchable } from '../../components/controls/Touchable';
import { STRATEGY_LABELS } from '../../constants/catalog';
import { color, font, radius, space } from '../../constants/theme';
import { STRATEGIES } from '../../engine';
import { useTextRoom } from '../../hooks/useTextRoom';
import { counted, payoffLabel } from '../../utils/wording';
import { Cheapest } from './Cheapest';
import { OwnOrderStrip } from './order/OwnOrderStrip';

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
    padding-vertical: ${space.sm}px;
`;

const Choice = ({ strategy, chosen, room, onChoose }) => {
    const does = WHAT_IT_DOES[strategy];
    return (
        <Segment
            role="radio"
            aria-label={STRATEGY_LABELS[strategy]}
            accessibilityHint={does}
            aria-checked={chosen}
            style={chosen && { backgroundColor: color.accent }}
            onPress={() => onChoose({ strategy, order: [] })}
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
                <Caption style={{ marginTop: space.xs }}>Interest</Caption>
                <Figure room={room} tone={cheapest ? 'gain' : 'text'}>
                    {money(payoff.totalInterest)}
                </Figure>
            </>
        )}
        {cheapest && <Cheapest />}
    </Results>
);

/** The three results side by side. Their headings are the choice, and none is lit under an order. */
export const StrategyColumns = ({ outlook, room, money, onChoose, onUndo }) => {
    const { columns, cheapest, plan, hasOwnOrder } = outlook;
    const { cramped } = useTextRoom();
    return (
        <Table>
            <View
                role="radiogroup"
                aria-label="Strategy"
                style={!cramped && { flexDirection: 'row' }}
            >
                {STRATEGIES.map((strategy) => (
                    <View key={strategy} style={!cramped && { flex: 1 }}>
                        <Choice
                            strategy={strategy}
                            chosen={!hasOwnOrder && strategy === plan.strategy}
                            room={room}
                            onChoose={onChoose}
                        />
                        <Outcome
                            name={STRATEGY_LABELS[strategy]}
                            payoff={columns[strategy]}
                            cheapest={cheapest.includes(strategy)}
                            room={room}
                            money={money}
                        />
                    </View>
                ))}
            </View>
            {(hasOwnOrder || onUndo) && (
                <OwnOrderStrip outlook={outlook} money={money} onUndo={onUndo} />
            )}
        </Table>
    );
};
