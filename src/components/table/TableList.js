import { useDeferredValue } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useTextRoom } from '../../hooks/useTextRoom';
import { TableContent, TableRows } from './tableItems';
import { TableScroller } from './TableScroller';
import { tableShape } from './tableShape';

/**
 * A screen's content followed by a long table, of which only the rows near view exist. `table` is
 * `{ columns, rowCount, rowAt }`, and `rowAt(index)` gives a TableRow's props. `onRowPress` is
 * given those of a row that has figures. A table whose rows have `notes` says how much room they
 * need, with `notesByRow` for some rows and the `longestOtherNote`.
 *
 * A change is drawn in the content and the rows in view first. The list's length follows.
 */
export const TableList = ({ ref, table, overTabs, onContentInView, onRowPress, children }) => {
    const shape = tableShape(table, useTextRoom());
    const pressRow = useLatestCallback((row) => onRowPress(row));
    const noteContentInView = useLatestCallback(() => onContentInView?.());
    const rows = { table, shape, onPress: onRowPress && pressRow };
    const laidOut = useDeferredValue(rows);
    return (
        <TableContent value={children}>
            <TableRows value={rows}>
                <TableScroller
                    ref={ref}
                    table={laidOut.table}
                    shape={laidOut.shape}
                    overTabs={overTabs}
                    onContentInView={noteContentInView}
                />
            </TableRows>
        </TableContent>
    );
};
