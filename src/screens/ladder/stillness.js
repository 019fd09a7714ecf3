import { useIsFocused } from '@react-navigation/native';
import { createContext, useContext, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

// From a first tick until the user turns to something else, nothing on the Ladder may move.

export const Still = createContext(false);

/** The Ladder is still from `hold` until `release`, or until it is left, resized or `facts` change. */
export const useStillness = (...facts) => {
    const { width, fontScale } = useWindowDimensions();
    const scene = [useIsFocused(), width, fontScale, ...facts].join();
    const [heldIn, setHeldIn] = useState(null);
    if (heldIn !== null && heldIn !== scene) setHeldIn(null);
    return {
        isStill: heldIn === scene,
        hold: () => setHeldIn(scene),
        release: () => setHeldIn(null),
    };
};

/** A value, or while the Ladder is still, what it was before. */
export const useHeld = (value) => {
    const isStill = useContext(Still);
    const [before, setBefore] = useState(value);
    if (!isStill && before !== value) setBefore(value);
    return isStill ? before : value;
};

/** Of some `[name, words]` notes, those to show. A new one would move the rungs, so it waits. */
export const useHeldNotes = (notes) => {
    const known = useHeld(notes.map(([name]) => name).join()).split(',');
    return notes.filter(([name]) => known.includes(name));
};

/** The `onLayout` and `style` of a view that does not shrink while the Ladder is still. */
export const useKeptHeight = () => {
    const [height, setHeight] = useState(0);
    const isKept = useContext(Still) && height > 0;
    return {
        onLayout: ({ nativeEvent }) => setHeight(nativeEvent.layout.height),
        style: isKept && { minHeight: height },
    };
};

export const KeepsHeight = ({ style, ...rest }) => {
    const kept = useKeptHeight();
    return <View {...rest} style={[style, kept.style]} onLayout={kept.onLayout} />;
};
