import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { View, VirtualizedList } from 'react-native';
import { createFieldScroller, FieldScroller } from '../frame/fieldScroller';
import { InView, useKeysInView } from '../../hooks/useInView';
import { useListStyle } from '../../hooks/useListStyle';
import { PINNED_HEIGHT, PinnedColumns } from './PinnedColumns';
import { ContentItem, RowItem } from './tableItems';

// Until it is measured, the content is taken to fill the screen, so that no row is drawn for it.
const UNMEASURED = 4000;
// The end of the content, which may show above a short table's last rows.
const CONTENT_TAIL = 400;

const countOf = (table) => 1 + table.rowCount;
const indexOf = (_, index) => index;

/**
 * The list under a TableList. The content is item 0, not a list header: while only a header is in
 * view, VirtualizedList finds no visible item and goes on to draw every row.
 */
export const TableScroller = ({ ref, table, shape, overTabs, onContentInView }) => {
    const list = useRef(null);
    const content = useRef(null);
    const [contentHeight, setContentHeight] = useState(UNMEASURED);
    const [inView, onViewable] = useKeysInView();
    const offsetOf = (row) => contentHeight + shape.topOf(row);
    // Stacked figures have their own labels.
    const pinnedHeight = shape.mode === 'stacked' ? 0 : PINNED_HEIGHT * shape.fontScale;
    const [pastHeading, setPastHeading] = useState(false);

    // iOS does not lift a focused field above the keyboard by itself.
    const [scroller] = useState(createFieldScroller);
    useEffect(() => scroller.attach(list.current.getScrollRef(), content.current), [scroller]);

    useImperativeHandle(ref, () => {
        const scrollTo = (offset) => list.current.scrollToOffset({ offset, animated: false });
        return {
            scrollToTop: () => scrollTo(0),
            showRow: (row) => scrollTo(offsetOf(row) - pinnedHeight),
            showPart: (view) => view.measureLayout(content.current, (_, top) => scrollTo(top)),
        };
    });

    const layoutOf = (_, index) =>
        index === 0
            ? { index, offset: 0, length: contentHeight }
            : { index, offset: offsetOf(index - 1), length: shape.heightOf(index - 1) };

    // A browser reports a hidden screen's height as 0.
    const measure = ({ nativeEvent }) => setContentHeight(nativeEvent.layout.height || UNMEASURED);

    const renderItem = ({ index }) =>
        index === 0 ? (
            <View ref={content} onLayout={measure}>
                <FieldScroller value={scroller}>
                    <ContentItem />
                </FieldScroller>
            </View>
        ) : (
            <RowItem listKey={String(index)} index={index - 1} />
        );

    return (
        <View style={{ flex: 1 }}>
            <InView value={inView}>
                <VirtualizedList
                    ref={list}
                    testID="table"
                    data={table}
                    getItemCount={countOf}
                    getItem={indexOf}
                    keyExtractor={String}
                    getItemLayout={layoutOf}
                    renderItem={renderItem}
                    // The first items stay mounted, so the content keeps its state far down the table.
                    initialNumToRender={1}
                    maxToRenderPerBatch={24}
                    windowSize={2}
                    removeClippedSubviews={false}
                    onViewableItemsChanged={onViewable}
                    onLayout={scroller.onLayout}
                    onScroll={({ nativeEvent }) => {
                        scroller.onScroll({ nativeEvent });
                        const { y } = nativeEvent.contentOffset;
                        setPastHeading(y > contentHeight);
                        if (y < contentHeight - CONTENT_TAIL) onContentInView();
                    }}
                    keyboardShouldPersistTaps="handled"
                    contentContainerStyle={useListStyle({ overTabs })}
                />
            </InView>
            {pastHeading && pinnedHeight > 0 && table.rowCount > 0 && (
                <PinnedColumns columns={table.columns} shape={shape} />
            )}
        </View>
    );
};
