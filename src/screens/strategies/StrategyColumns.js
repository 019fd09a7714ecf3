import { View } from 'react-native';
import { Figure } from '../../components/display/Figure';
import { Caption } from '../../components/display/text';
import { Touchable } from '../../components/controls/Touchable';
import {
    COLUMN_HEAD,
    ColumnHint,
    ColumnName,
    ColumnResults,
    Columns,
} from '../../components/table/columns';
import { STRATEGY_LABELS } from '../../constants/catalog';
import { color, space } from '../../constants/theme';
import { STRATEGIES } from '../../engine';
import { useTextRoom } from '../../hooks/useTextRoom';
import { counted, payoffLabel } from '../../utils/wording';
import { OwnOrderStrip } from './order/OwnOrderStrip';

const WHAT_IT_DOES = {
    avalanche: 'Highest rate first',
    snowball: 'Smallest debt first',
    minimum: 'No extra or rollover',
};
// With less room in a column, those take two lines.
const ONE_LINE = 112;

const Choice = ({ strategy, chosen, room, onChoose }) => {
    const does = WHAT_IT_DOES[strategy];
    return (
        <Touchable
            role="radio"
            aria-label={STRATEGY_LABELS[strategy]}
            accessibilityHint={does}
            aria-checked={chosen}
            style={[COLUMN_HEAD, chosen && { backgroundColor: color.accent }]}
            onPress={() => onChoose({ strategy, order: [] })}
        >
            <ColumnName $tone={chosen ? 'ground' : 'text'}>{STRATEGY_LABELS[strategy]}</ColumnName>
            <ColumnHint $tone={chosen ? 'ground' : 'muted'}>
                {room < ONE_LINE ? does.replace(/ (\w+)$/, '\n$1') : does}
            </ColumnHint>
        </Touchable>
    );
};

const Outcome = ({ name, payoff, cheapest, room, money }) => (
    <ColumnResults testID={name} cheapest={cheapest}>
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
    </ColumnResults>
);

const Column = ({ strategy, payoff, chosen, cheapest, room, money, onChoose }) => (
    <View style={!useTextRoom().cramped && { flex: 1 }}>
        <Choice {...{ strategy, chosen, room, onChoose }} />
        <Outcome name={STRATEGY_LABELS[strategy]} {...{ payoff, cheapest, room, money }} />
    </View>
);

/** The three results side by side. Their headings are the choice, and none is lit under an order. */
export const StrategyColumns = ({ outlook, room, money, onChoose, onUndo }) => {
    const { columns, cheapest, plan, hasOwnOrder } = outlook;
    const { cramped } = useTextRoom();
    return (
        <Columns>
            <View
                role="radiogroup"
                aria-label="Strategy"
                style={!cramped && { flexDirection: 'row' }}
            >
                {STRATEGIES.map((strategy) => (
                    <Column
                        key={strategy}
                        strategy={strategy}
                        payoff={columns[strategy]}
                        chosen={!hasOwnOrder && strategy === plan.strategy}
                        cheapest={cheapest.includes(strategy)}
                        room={room}
                        money={money}
                        onChoose={onChoose}
                    />
                ))}
            </View>
            {(hasOwnOrder || onUndo) && (
                <OwnOrderStrip outlook={outlook} money={money} onUndo={onUndo} />
            )}
        </Columns>
    );
};
