import { memo } from 'react';
import { View } from 'react-native';
import { styled } from 'styled-components/native';
import { color, space } from '../constants/theme';
import { useTextRoom } from '../hooks/useTextRoom';
import { Figure } from './Figure';
import { Fill, Row, Spread } from './layout';
import { Caption, Strong } from './text';

const CELL = { least: 88, most: 104 };
const LEAST_TITLE = 96;

/**
 * Where a table's figures go: all 'beside' the title, 'split' with only the last beside it and the
 * rest below, or 'stacked' one to a line. One known height lets a list jump to any row.
 */
export const useTableShape = (columnCount) => {
    const { room, fontScale, cramped } = useTextRoom();
    const shape = (mode, cell, height) => ({ mode, cell, fontScale, height: height * fontScale });
    if (cramped) return shape('stacked', room * 0.6, 52 + 20 * columnCount);
    const beside = Math.min(CELL.most, (room - LEAST_TITLE) / columnCount);
    return beside >= CELL.least
        ? shape('beside', beside, 50)
        : shape('split', room / (columnCount - 1), 56);
};

const Frame = styled.View`
    justify-content: center;
    border-bottom-width: 1px;
    border-bottom-color: ${({ $heading }) => ($heading ? color.outline : color.raised)};
`;

const Cells = styled.View`
    flex-direction: row;
    align-items: center;
`;

/** A row of `figures` under `columns`. Without figures it is a heading, and names the columns. */
export const TableRow = memo(function TableRow({ title, note, tone, columns, figures }) {
    const { mode, cell, height, fontScale } = useTableShape(columns.length);
    const heading = !figures;
    const last = columns.length - 1;

    const figure = (i) => (
        <Figure
            size={13}
            room={cell - space.xs}
            tone={mode === 'split' && i < last ? 'muted' : i === 0 ? tone : 'text'}
        >
            {figures[i]}
        </Figure>
    );
    const cells = columns.map((column, i) => (
        <View key={column} style={{ width: cell * fontScale, alignItems: 'flex-end' }}>
            {heading ? <Caption>{column}</Caption> : figure(i)}
        </View>
    ));
    const Name = heading ? Strong : Caption;
    const naming = (
        <>
            <Name numberOfLines={1} $tone={heading ? 'highlight' : 'text'}>
                {title}
            </Name>
            {note && (
                <Caption numberOfLines={1} $tone={tone}>
                    {note}
                </Caption>
            )}
        </>
    );

    const spoken = [title, note, ...(figures ?? []).map((text, i) => `${columns[i]} ${text}`)];
    return (
        <Frame
            accessible
            role="group"
            aria-label={spoken.filter(Boolean).join(', ')}
            $heading={heading}
            style={{ height }}
        >
            {mode === 'beside' && (
                <Cells>
                    <Fill>{naming}</Fill>
                    {cells}
                </Cells>
            )}
            {mode === 'split' && (
                <>
                    <Cells>
                        <Row style={{ flex: 1 }}>{naming}</Row>
                        {cells[last]}
                    </Cells>
                    <Cells style={{ marginTop: 2 }}>{cells.slice(0, last)}</Cells>
                </>
            )}
            {mode === 'stacked' && naming}
            {mode === 'stacked' &&
                figures?.map((_, i) => (
                    <Spread key={columns[i]}>
                        <Caption>{columns[i]}</Caption>
                        {figure(i)}
                    </Spread>
                ))}
        </Frame>
    );
});
