import { LinearGradient } from 'expo-linear-gradient';
import { useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { styled } from 'styled-components/native';
import { color, space } from '../../constants/theme';
import { Icon } from '../display/Icon';

const FLEXIBLE = { flexGrow: 1, flexShrink: 1 };

const Cue = styled(LinearGradient)`
    position: absolute;
    left: 0px;
    right: 0px;
    bottom: 0px;
    padding-top: ${space.sm}px;
    align-items: center;
    pointer-events: none;
`;

/** A ScrollView that fades into a chevron while more than its padding lies below. */
export const ScrollWithCue = ({ onScroll, onLayout, ...rest }) => {
    const [hasMore, setHasMore] = useState(false);
    const extent = useRef({ offset: 0, height: Infinity, content: 0 });
    const note = (measured) => {
        const { offset, height, content } = Object.assign(extent.current, measured);
        setHasMore(content - offset - height > space.md);
    };
    return (
        <View style={FLEXIBLE}>
            <ScrollView
                {...rest}
                onContentSizeChange={(_, content) => note({ content })}
                onScroll={(event) => {
                    note({ offset: event.nativeEvent.contentOffset.y });
                    onScroll?.(event);
                }}
                onLayout={(event) => {
                    note({ height: event.nativeEvent.layout.height });
                    onLayout?.(event);
                }}
            />
            {hasMore && (
                <Cue
                    testID="more below"
                    colors={['transparent', color.ground]}
                    locations={[0, 0.7]}
                >
                    <Icon name="chevron-down" />
                </Cue>
            )}
        </View>
    );
};
