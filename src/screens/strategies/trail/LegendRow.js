import { styled } from 'styled-components/native';
import { Touchable } from '../../../components/controls/Touchable';
import { DebtMark } from '../../../components/display/DebtMark';
import { Figure } from '../../../components/display/Figure';
import { Caption, Strong } from '../../../components/display/text';
import { Fill, Spread } from '../../../components/frame/layout';
import { color as theme, radius, space } from '../../../constants/theme';

const Line = styled(Touchable)`
    flex-direction: row;
    align-items: flex-start;
    gap: ${space.sm}px;
    margin-horizontal: -6px;
    padding: 3px 6px;
    border-radius: ${radius.control}px;
`;

/** One debt of the chart: when it is retired, and how it stands in the chosen month. */
export const LegendRow = (props) => {
    const { id, name, number, color, retirement, gets, boosted, owes, alone, onAlone } = props;
    return (
        <Line
            testID="legend row"
            aria-pressed={alone}
            accessibilityState={{ selected: alone }}
            accessibilityHint="Shows this debt alone on the chart and in the table"
            style={alone && { backgroundColor: theme.raised }}
            onPress={() => onAlone(alone ? null : id)}
        >
            <DebtMark number={number} color={color} />
            <Fill>
                <Spread style={{ alignItems: 'baseline' }}>
                    <Strong style={{ flexBasis: 96, flexGrow: 1 }}>{name}</Strong>
                    <Figure size={14}>{owes}</Figure>
                </Spread>
                <Spread>
                    <Caption>{retirement}</Caption>
                    {gets && <Caption $tone={boosted ? 'highlight' : 'text'}>{gets}</Caption>}
                </Spread>
            </Fill>
        </Line>
    );
};
