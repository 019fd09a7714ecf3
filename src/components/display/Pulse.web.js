import { StyleSheet, View } from 'react-native';

// In a browser, Animated runs JavaScript on every frame. A CSS animation runs none.
const { fading } = StyleSheet.create({
    fading: {
        animationKeyframes: [{ '50%': { opacity: 0.45 } }],
        animationIterationCount: 'infinite',
        // Steps too small to see, which spare the browser most of its redrawing.
        animationTimingFunction: 'steps(24)',
    },
});

export const Pulse = ({ seconds, style, children }) => (
    <View testID="motion" style={[style, fading, { animationDuration: `${seconds}s` }]}>
        {children}
    </View>
);
