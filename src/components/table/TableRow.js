import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { color, space } from '../../constants/theme';
import { Figure } from '../display/Figure';
import { Fill, Row, Spread } from '../frame/layout';
import { Caption, Strong } from '../display/text';
import { Touchable } from '../controls/Touchable';

const styles = StyleSheet.create({
    row: { justifyContent: 'center', borderBottomWidth: 1, borderBottomColor: color.raised },
    heading: { borderBottomColor: color.outline },
    cells: { flexDirection: 'row', alignItems: 'center' },
    lower: { marginTop: 2 },
    fills: { flex: 1 },
    whole: { flexShrink: 0 },
});

const cellOf = ({ cells, fontScale }, i) => ({
    width: cells[i] * fontScale,
    flexShrink: 0,
    textAlign: 'right',
});

export const ColumnNames = ({ columns, shape }) =>
    columns.map((column, i) => (
        <Caption key={column} style={cellOf(shape, i)}>
            {column}
        </Caption>
    ));

const RowTitle = memo(function RowTitle({ title, isHeading, fills }) {
    const Name = isHeading ? Strong : Caption;
    return (
        <Name
            numberOfLines={isHeading ? 2 : 1}
            $tone={isHeading ? 'highlight' : 'text'}
            style={fills ? styles.fills : styles.whole}
        >
            {title}
        </Name>
    );
});

const Remark = memo(function Remark({ text, tone, lines }) {
    return (
        <Caption numberOfLines={lines} $tone={tone}>
            {text}
        </Caption>
    );
});

/**
 * A row of `figures` under `columns`, laid out by a `tableShape`. Without figures it is a heading,
 * and names the columns. It has one short `note`, or `notes` that each have a `text` and `tone`.
 */
export const TableRow = (props) => {
    const { title, note, tone, columns, figures, shape, height, onPress } = props;
    const { mode, cells, noteLines } = shape;
    const notes = props.notes ?? (note ? [{ text: note, tone }] : []);
    const isHeading = !figures;

    const figure = (i, style) => (
        <Figure key={columns[i]} size={13} room={cells[i] - space.xs} style={style}>
            {figures[i]}
        </Figure>
    );
    const inColumns = isHeading ? (
        <ColumnNames columns={columns} shape={shape} />
    ) : (
        columns.map((_, i) => figure(i, cellOf(shape, i)))
    );
    const name = <RowTitle title={title} isHeading={isHeading} fills={mode === 'beside'} />;
    const remarks = notes.map(({ text, tone: itsTone }, i) => (
        <Remark key={i} text={text} tone={itsTone} lines={note ? 1 : noteLines(text)} />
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
            style={[styles.row, isHeading && styles.heading, { height }]}
        >
            {mode === 'beside' && (
                <>
                    <View style={styles.cells}>
                        {name}
                        {inColumns}
                    </View>
                    {remarks}
                </>
            )}
            {mode === 'below' && (
                <>
                    <Row>
                        {name}
                        <Fill>{remarks}</Fill>
                    </Row>
                    <View style={[styles.cells, styles.lower]}>{inColumns}</View>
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
