import { memo } from 'react';
import { View } from 'react-native';
import { styled } from 'styled-components/native';
import { color, space } from '../constants/theme';
import { useTextRoom } from '../hooks/useTextRoom';
import { Figure } from './Figure';
import { Fill, Row, Spread } from './layout';
import { Caption, Strong } from './text';

const CELL = 104;
const LEAST_TITLE = 96;

/**
 * Where a table's figures go: 'beside' the title, 'below' it, or 'stacked' one to a line. Rows have
 * one known height, which lets a list jump to any of them.
 */
export const useTableShape = (columnCount) => {
    const { room, fontScale, cramped } = useTextRoom();
    if (cramped)
        return { mode: 'stacked', cell: room * 0.55, height: (52 + 20 * columnCount) * fontScale };
    const beside = Math.min(CELL, (room - LEAST_TITLE) / columnCount);
    return beside >= 88
        ? { mode: 'beside', cell: beside, height: 50 * fontScale, fontScale }
        : { mode: 'below', cell: room / columnCount, height: 54 * fontScale, fontScale };
};

const Frame = styled.View`
    justify-content: center;
    border-bottom-width: 1px;
    border-bottom-color: ${({ $heading }) => ($heading ? color.outline : color.raised)};
`;

const Cells = styled.View`
    flex-direction: row;
`;

/** A row of `figures` under `columns`. Without figures it is a heading, and names the columns. */
export const TableRow = memo(function TableRow({ title, note, tone, columns, figures }) {
    const { mode, cell, height, fontScale } = useTableShape(columns.length);
    const heading = !figures;
    const figure = (i) => (
        <Figure size={13} room={cell - space.sm} tone={i === 0 ? tone : undefined}>
            {figures[i]}
        </Figure>
    );
    const cells =
        mode === 'stacked' ? (
            figures?.map((_, i) => (
                <Spread key={i}>
                    <Caption>{columns[i]}</Caption>
                    {figure(i)}
                </Spread>
            ))
        ) : (
            <Cells>
                {columns.map((column, i) => (
                    <View key={i} style={{ width: cell * fontScale, alignItems: 'flex-end' }}>
                        {heading ? <Caption>{column}</Caption> : figure(i)}
                    </View>
                ))}
            </Cells>
        );
    const Name = heading ? Strong : Caption;
    const naming = (
        <>
            <Name numberOfLines={1} $tone={heading ? 'highlight' : 'text'}>
                {title}
            </Name>
            <Caption numberOfLines={1} $tone={tone}>
                {note}
            </Caption>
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
            {mode === 'beside' ? (
                <Cells style={{ alignItems: 'center' }}>
                    <Fill>{naming}</Fill>
                    {cells}
                </Cells>
            ) : (
                <>
                    {mode === 'below' ? <Row>{naming}</Row> : naming}
                    {cells}
                </>
            )}
        </Frame>
    );
});
