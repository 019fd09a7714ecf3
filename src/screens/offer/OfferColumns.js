import { View } from 'react-native';
import { Figure } from '../../components/display/Figure';
import { Caption } from '../../components/display/text';
import {
    COLUMN_HEAD,
    ColumnHint,
    ColumnName,
    ColumnResults,
    Columns,
} from '../../components/table/columns';
import { space } from '../../constants/theme';
import { useTextRoom } from '../../hooks/useTextRoom';
import { payoffLabel } from '../../utils/wording';
import { legibleMoney } from '../strategies/legibleMoney';

const HEADS = {
    stay: { name: 'Stay', does: 'No new debt' },
    take: { name: 'Take', does: 'Same money' },
    payLess: { name: 'Pay less', does: 'Lower total' },
};

const headsOf = ({ take }) => ({
    ...HEADS,
    ...(take.balloons.length > 0 && { stay: { ...HEADS.stay, does: 'With balloon' } }),
    ...(!take.isSameMoney && { take: { ...HEADS.take, does: 'Same total' } }),
});

const APART = { marginTop: space.sm };

const Column = ({ head: { name, does }, column, cheapest, room, money }) => (
    <>
        <View style={COLUMN_HEAD}>
            <ColumnName>{name}</ColumnName>
            <ColumnHint>{does}</ColumnHint>
        </View>
        <ColumnResults testID={name} cheapest={cheapest}>
            <Figure size={16} room={room} tone={column.date ? 'text' : 'cost'}>
                {payoffLabel(column)}
            </Figure>
            <Caption style={APART}>A month</Caption>
            <Figure room={room}>{money.due(column.total)}</Figure>
            {column.date && (
                <>
                    <Caption style={APART}>Cost</Caption>
                    <Figure room={room} tone={cheapest ? 'gain' : 'text'}>
                        {money(column.cost)}
                    </Figure>
                </>
            )}
        </ColumnResults>
    </>
);

/** Stay, Take and any Pay less, each with its debt-free date, monthly total and cost. */
export const OfferColumns = ({ columns, money }) => {
    const { room: whole, cramped } = useTextRoom();
    const ways = Object.keys(HEADS).filter((way) => columns[way]);
    const room = whole / (cramped ? 1 : ways.length) - 6;
    const costs = ways.map((way) => columns[way].cost).filter((cost) => cost !== null);
    const format = legibleMoney(money, Math.max(columns.stay.total, ...costs), room);
    return (
        <Columns style={!cramped && { flexDirection: 'row' }}>
            {ways.map((way) => (
                <View key={way} style={!cramped && { flex: 1 }}>
                    <Column
                        head={headsOf(columns)[way]}
                        column={columns[way]}
                        cheapest={
                            !columns.take.byDaysAlone && columns[way].cost === Math.min(...costs)
                        }
                        room={room}
                        money={format}
                    />
                </View>
            ))}
        </Columns>
    );
};
