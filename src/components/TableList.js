import { useImperativeHandle, useRef, useState } from 'react';
import { View, VirtualizedList } from 'react-native';
import { useListPadding } from './Screen';
import { TableRow, useTableShape } from './TableRow';

// The end of the header, which may show above a short table's last rows.
const HEADER_TAIL = 400;

const countOf = (table) => table.rowCount;
const indexOf = (_, index) => index;

/**
 * A screen's content followed by a long table, of which only the rows near view exist. `table` is
 * `{ columns, rowCount, rowAt }`, and `rowAt(index)` gives a TableRow's props.
 */
export const TableList = ({ ref, table, overTabs, onHeaderInView, children }) => {
    const list = useRef(null);
    const [headerHeight, setHeaderHeight] = useState(null);
    const { height } = useTableShape(table.columns.length);
    const offsetOf = (index) => headerHeight + index * height;

    useImperativeHandle(ref, () => {
        const scrollTo = (offset) => list.current.scrollToOffset({ offset, animated: false });
        return { scrollTo, scrollToTop: () => scrollTo(0), showRow: (i) => scrollTo(offsetOf(i)) };
    });

    return (
        <VirtualizedList
            ref={list}
            testID="table"
            data={table}
            getItemCount={countOf}
            getItem={indexOf}
            keyExtractor={String}
            getItemLayout={(_, index) => ({ index, length: height, offset: offsetOf(index) })}
            renderItem={({ index }) => <TableRow columns={table.columns} {...table.rowAt(index)} />}
            initialNumToRender={3}
            maxToRenderPerBatch={24}
            windowSize={3}
            onScroll={({ nativeEvent }) => {
                if (nativeEvent.contentOffset.y < headerHeight - HEADER_TAIL) onHeaderInView?.();
            }}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={useListPadding({ overTabs })}
            ListHeaderComponent={
                <View onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}>
                    {children}
                </View>
            }
        />
    );
};
