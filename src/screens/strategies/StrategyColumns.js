import { memo } from 'react';
import { View } from 'react-native';
import { styled } from 'styled-components/native';
import { Figure } from '../../components/Figure';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/layout';
import { Caption } from '../../components/text';
import { Touchable } from '../../components/Touchable';
import { STRATEGY_LABELS } from '../../constants/catalog';
import { color, font, radius, space } from '../../constants/theme';
import { STRATEGIES } from '../../engine';
import { useSave } from '../../hooks/useSave';
import { useTextRoom } from '../../hooks/useTextRoom';
import { strategyChosen } from '../../store/changes';
import { counted, payoffLabel } from '../../utils/wording';

const Table = styled.View`
    overflow: hidden;
    border: 1px solid ${color.outline};
    border-radius: ${radius.card}px;
    background-color: ${color.surface};
`;

const Segment = styled(Touchable)`
    align-items: center;
    border-bottom-width: 1px;
    border-bottom-color: ${color.outline};
`;

const Name = styled.Text`
    font-family: ${font.medium};
    font-size: 13px;
`;

const Results = styled.View`
    flex-grow: 1;
    align-items: center;
    padding-vertical: 10px;
`;

const Choice = memo(function Choice({ strategy, chosen }) {
    const save = useSave();
    return (
        <Segment
            role="radio"
            aria-checked={chosen}
            style={chosen && { backgroundColor: color.accent }}
            onPress={() => save(strategyChosen(strategy))}
        >
            <Name style={{ color: chosen ? color.ground : color.text }}>
                {STRATEGY_LABELS[strategy]}
            </Name>
        </Segment>
    );
});

const Outcome = memo(function Outcome({ name, date, months, interest, cheapest, room }) {
    return (
        <Results accessible testID={name} style={cheapest && { backgroundColor: color.raised }}>
            <Figure size={16} room={room} tone={months ? 'text' : 'cost'}>
                {date}
            </Figure>
            {months && (
                <>
                    <Caption>{counted(months, 'month')}</Caption>
                    <Caption style={{ marginTop: space.sm }}>Interest</Caption>
                    <Figure room={room} tone={cheapest ? 'gain' : 'text'}>
                        {interest}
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
});

/** The three results side by side. Their headings are the segmented choice. */
export const StrategyColumns = ({ comparison: { columns, cheapest }, strategy: chosen, money }) => {
    const { room, cramped } = useTextRoom();
    return (
        <Table role="radiogroup" aria-label="Strategy" style={!cramped && { flexDirection: 'row' }}>
            {STRATEGIES.map((strategy) => {
                const result = columns[strategy];
                return (
                    <View key={strategy} style={!cramped && { flex: 1 }}>
                        <Choice strategy={strategy} chosen={strategy === chosen} />
                        <Outcome
                            name={STRATEGY_LABELS[strategy]}
                            date={payoffLabel(result)}
                            months={result.months}
                            interest={result.months && money(result.totalInterest)}
                            cheapest={cheapest.includes(strategy)}
                            room={room / (cramped ? 1 : 3) - 6}
                        />
                    </View>
                );
            })}
        </Table>
    );
};
