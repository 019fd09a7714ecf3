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

/** One cell for each of the `columns`. Without `figure`, each has its column's name. */
export const ColumnCells = ({ columns, shape: { cells, fontScale }, figure }) =>
    columns.map((column, i) => (
        <View key={column} style={{ width: cells[i] * fontScale, alignItems: 'flex-end' }}>
            {figure ? figure(i) : <Caption>{column}</Caption>}
        </View>
    ));

/**
 * A row of `figures` under `columns`, laid out by a `tableShape`. Without figures it is a heading,
 * and names the columns. It has one short `note`, or `notes` that each have a `text` and `tone`.
 */
export const TableRow = (props) => {
    const { title, note, tone, columns, figures, shape, height, onPress } = props;
    const { mode, cells, noteLines } = shape;
    const notes = props.notes ?? (note ? [{ text: note, tone }] : []);
    const heading = !figures;

    const figure = (i) => (
        <Figure size={13} room={cells[i] - space.xs}>
            {figures[i]}
        </Figure>
    );
    const inColumns = <ColumnCells columns={columns} shape={shape} figure={!heading && figure} />;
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
    const remarks = notes.map(({ text, tone: itsTone }, i) => (
        <Caption key={i} numberOfLines={note ? 1 : noteLines(text)} $tone={itsTone}>
            {text}
        </Caption>
    ));

    const spoken = [
        title,
        ...notes.map(({ text }) => text),
        ...(figures ?? []).map((text, i) => `${columns[i]} ${text}`),
    ];
    const Frame = onPress ? Touchable : View;
    return (
        <Frame
            accessible
            testID="table row"
            role={onPress ? 'button' : 'group'}
            aria-label={spoken.join(', ')}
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
                    {remarks}
                </>
            )}
            {mode === 'below' && (
                <>
                    <Row>
                        {name}
                        <Fill>{remarks}</Fill>
                    </Row>
                    <Cells style={{ marginTop: 2 }}>{inColumns}</Cells>
                </>
            )}
            {mode === 'stacked' && (
                <>
                    {name}
                    {remarks}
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
