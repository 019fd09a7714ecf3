import { useState } from 'react';
import { View } from 'react-native';

/** Keeps the greatest height it has had, so that what is below does not move under a finger. */
export const NeverShrinks = ({ children }) => {
    const [tallest, setTallest] = useState({ width: 0, height: 0 });
    const measure = ({ nativeEvent: { layout } }) => {
        // A browser reports a hidden screen's size as 0. Another width starts afresh.
        const resized = layout.width > 0 && layout.width !== tallest.width;
        if (resized || layout.height > tallest.height) setTallest(layout);
    };
    return (
        <View style={{ minHeight: tallest.height }}>
            <View onLayout={measure}>{children}</View>
        </View>
    );
};
