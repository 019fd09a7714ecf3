import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';
import { Slots } from './Slot';

// The browser lays such a box out without the page around it, unless it is a flex item.
const APART = { contain: 'size layout' };

/** In a browser the block is also laid out apart, so it has to be told its content's height. */
export const Readout = ({ slots, width, children }) => {
    const box = useRef(null);
    const fit = () => {
        // A hidden screen measures 0, and onLayout can arrive after the block has gone.
        const height = box.current?.firstChild.getBoundingClientRect().height;
        if (height) box.current.style.height = `${height}px`;
    };
    // onLayout alone would come a frame late.
    useLayoutEffect(fit);
    return (
        <Slots value={slots}>
            <div style={{ width }}>
                <div ref={box} data-readout="" style={APART}>
                    <View onLayout={fit}>{children}</View>
                </div>
            </div>
        </Slots>
    );
};
