import { useEffect, useState } from 'react';
import { Animated } from 'react-native';

/** Fades its content in and out for as long as it is mounted, off the JavaScript thread. */
export const Pulse = ({ seconds, style, children }) => {
    const [opacity] = useState(() => new Animated.Value(1));
    useEffect(() => {
        const fade = (toValue) =>
            Animated.timing(opacity, { toValue, duration: seconds * 500, useNativeDriver: true });
        const loop = Animated.loop(Animated.sequence([fade(0.45), fade(1)]));
        loop.start();
        return () => loop.stop();
    }, [opacity, seconds]);
    return (
        <Animated.View testID="motion" style={[style, { opacity }]}>
            {children}
        </Animated.View>
    );
};
