import { View } from 'react-native';
import { styled } from 'styled-components/native';
import { color, space } from '../../constants/theme';
import { Figure } from '../display/Figure';
import { Fill, Row, Spread } from '../frame/layout';
import { Caption, Strong } from '../display/text';
import { Touchable } from '../controls/Touchable';

const Cells = styled.View`
    flex-direction: row;
    align-items: center;
`;

/**
 * A row of `figures` under `columns`, laid out by a `tableShape`. Without figures it is a heading,
 * and names the columns. `tone` colours the note.
 */
export const TableRow = ({ title, note, tone, columns, figures, shape, onPress }) => {
    const { mode, cells, height, fontScale } = shape;
    const heading = !figures;

    const figure = (i) => (
        <Figure size={13} room={cells[i] - space.xs}>
            {figures[i]}
        </Figure>
    );
    const inColumns = columns.map((column, i) => (
        <View key={column} style={{ width: cells[i] * fontScale, alignItems: 'flex-end' }}>
            {heading ? <Caption>{column}</Caption> : figure(i)}
        </View>
    ));
    const Name = heading ? Strong : Caption;
    const name = (
        <Name
            numberOfLines={heading ? 2 : 1}
            $tone={heading ? 'highlight' : 'text'}
            style={{ flexShrink: 0 }}
        >
            {title}
        </Name>
    );
    const remark = note && (
        <Caption numberOfLines={1} $tone={tone}>
            {note}
        </Caption>
    );

    const spoken = [title, note, ...(figures ?? []).map((text, i) => `${columns[i]} ${text}`)];
    const Frame = onPress ? Touchable : View;
    return (
        <Frame
            accessible
            testID="table row"
            role={onPress ? 'button' : 'group'}
            aria-label={spoken.filter(Boolean).join(', ')}
            onPress={onPress}
            style={{
                height,
                justifyContent: 'center',
                borderBottomWidth: 1,
                borderBottomColor: heading ? color.outline : color.raised,
            }}
        >
            {mode === 'beside' && (
                <>
                    <Cells>
                        <Fill>{name}</Fill>
                        {inColumns}
                    </Cells>
                    {remark}
                </>
            )}
            {mode === 'below' && (
                <>
                    <Row>
                        {name}
                        {remark}
                    </Row>
                    <Cells style={{ marginTop: 2 }}>{inColumns}</Cells>
                </>
            )}
            {mode === 'stacked' && (
                <>
                    {name}
                    {remark}
                    {figures?.map((_, i) => (
                        <Spread key={columns[i]}>
                            <Caption>{columns[i]}</Caption>
                            {figure(i)}
                        </Spread>
                    ))}
                </>
            )}
        </Frame>
    );
};
