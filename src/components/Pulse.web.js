import { StyleSheet, View } from 'react-native';

// In a browser, Animated runs JavaScript on every frame. A CSS animation runs none.
const { fading } = StyleSheet.create({
    fading: {
        animationKeyframes: [{ '50%': { opacity: 0.45 } }],
        animationIterationCount: 'infinite',
        animationTimingFunction: 'ease-in-out',
    },
});

export const Pulse = ({ seconds, style, children }) => (
    <View testID="motion" style={[style, fading, { animationDuration: `${seconds}s` }]}>
        {children}
    </View>
);
