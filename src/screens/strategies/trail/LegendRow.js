import { styled } from 'styled-components/native';
import { Figure } from '../../../components/display/Figure';
import { Fill, Spread } from '../../../components/frame/layout';
import { Caption, Strong } from '../../../components/display/text';
import { Touchable } from '../../../components/controls/Touchable';
import { color, radius, space } from '../../../constants/theme';

const Line = styled(Touchable)`
    flex-direction: row;
    align-items: flex-start;
    gap: ${space.sm}px;
    padding: 6px;
    border-radius: ${radius.control}px;
`;

const Swatch = styled.View`
    min-width: 22px;
    min-height: 22px;
    padding-horizontal: 2px;
    align-items: center;
    justify-content: center;
    border-radius: ${radius.pill}px;
`;

const Key = ({ number, swatch }) => (
    <Swatch style={{ backgroundColor: swatch }}>
        <Figure size={11} tone="ground">
            {String(number)}
        </Figure>
    </Swatch>
);

/** One debt of the chart: when it is retired, and how it stands in the chosen month. */
export const LegendRow = (props) => {
    const { id, name, number, swatch, retirement, receives, boosted, owes, alone, onAlone } = props;
    return (
        <Line
            testID="legend row"
            aria-pressed={alone}
            accessibilityState={{ selected: alone }}
            accessibilityHint="Shows this debt alone on the chart and in the table"
            style={alone && { backgroundColor: color.raised }}
            onPress={() => onAlone(alone ? null : id)}
        >
            <Key number={number} swatch={swatch} />
            <Fill>
                <Spread style={{ alignItems: 'baseline' }}>
                    <Strong style={{ flexBasis: 96, flexGrow: 1 }}>{name}</Strong>
                    <Figure size={14}>{owes}</Figure>
                </Spread>
                {receives && <Caption $tone={boosted ? 'highlight' : 'text'}>{receives}</Caption>}
                <Caption>{retirement}</Caption>
            </Fill>
        </Line>
    );
};
