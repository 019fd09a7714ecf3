import { createContext, memo, useContext } from 'react';
import { useInViewFirst } from '../../hooks/useInView';
import { TableRow } from './TableRow';

// A TableList's items read these themselves, so that a change does not redraw the list around them.
export const TableContent = createContext(null);
export const TableRows = createContext(null);

export const ContentItem = () => useContext(TableContent);

const RowAt = memo(function RowAt({ index, table, shape, onPress }) {
    // The list may still be as long as an earlier table.
    if (index >= table.rowCount) return null;
    const row = table.rowAt(index);
    return (
        <TableRow
            columns={table.columns}
            shape={shape}
            height={shape.heightOf(index)}
            onPress={onPress && row.figures && (() => onPress(row))}
            {...row}
        />
    );
});

export const RowItem = ({ listKey, index }) => (
    <RowAt index={index} {...useInViewFirst(listKey, useContext(TableRows))} />
);
