import { Caption } from '../../components/display/text';
import { Card, Divider } from '../../components/frame/layout';
import { STRATEGIES } from '../../engine';
import { FieldGroup } from '../../forms/fields/FieldGroup';
import { useTextRoom } from '../../hooks/useTextRoom';
import { Amounts } from './Amounts';
import { Hero } from './Hero';
import { legibleMoney } from './legibleMoney';
import { outlookOf } from './outlook';
import { StrategyColumns } from './StrategyColumns';
import { tradeOff } from './tradeOff';
import { useAmounts } from './useAmounts';

/** All that follows the extra or the total as it is typed, ahead of its write. */
export const Overview = ({ household, plan, money, onChoose, onUndo }) => {
    const amounts = useAmounts(household, plan);
    const outlook = outlookOf(household, amounts.plan);
    const { room, cramped } = useTextRoom();
    const columnRoom = room / (cramped ? 1 : 3) - 6;
    // The savings are differences between the columns, so they are rounded as those are.
    const most = Math.max(...STRATEGIES.map((name) => outlook.columns[name].totalInterest));
    const shown = legibleMoney(money, most, columnRoom);
    return (
        <FieldGroup>
            <Card>
                <Hero outlook={outlook} money={shown} />
                <Divider />
                <Amounts amounts={amounts} outlook={outlook} money={money} />
            </Card>
            <StrategyColumns
                outlook={outlook}
                room={columnRoom}
                money={shown}
                onChoose={onChoose}
                onUndo={onUndo}
            />
            <Caption testID="trade-off" $tone="text">
                {tradeOff(outlook, shown)}
            </Caption>
        </FieldGroup>
    );
};
