import { View } from 'react-native';
import { Slots } from './Slot';

/** A block of results that follow typing. `slots` fills the Slots within it. */
export const Readout = ({ slots, width, children }) => (
    <Slots value={slots}>
        <View style={{ width }}>{children}</View>
    </Slots>
);
