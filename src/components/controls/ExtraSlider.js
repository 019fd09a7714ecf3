import Slider from '@react-native-community/slider';
import { Platform, View } from 'react-native';
import { color, size } from '../../constants/theme';

// The slider builds an array of its steps on each render, and no finger can tell more apart.
const MOST_STEPS = 10_000;
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Whole units from 0 to `most`, by finger, keyboard or screen reader. */
export const ExtraSlider = ({ value, most, valueText, onChange }) => {
    const tenth = Math.ceil(most / 10);
    const moves = {
        ArrowRight: 1,
        ArrowUp: 1,
        ArrowLeft: -1,
        ArrowDown: -1,
        PageUp: tenth,
        PageDown: -tenth,
        Home: -most,
        End: most,
        increment: tenth,
        decrement: -tenth,
    };
    const move = (name) => onChange(Math.min(most, Math.max(0, value + moves[name])));
    const described = {
        accessibilityLabel: 'Extra payment',
        'aria-valuemin': 0,
        'aria-valuemax': most,
        'aria-valuenow': value,
        'aria-valuetext': valueText,
    };
    const track = {
        testID: 'slider',
        minimumValue: 0,
        maximumValue: most,
        step: Math.ceil(most / MOST_STEPS),
        value,
        tapToSeek: true,
        onValueChange: (units) => onChange(Math.round(units)),
        minimumTrackTintColor: color.accent,
        maximumTrackTintColor: color.outline,
        thumbTintColor: color.highlight,
    };

    if (Platform.OS === 'web') {
        // A browser gets no keys from the slider itself.
        const onKeyDown = (event) => {
            if (!moves[event.key]) return;
            event.preventDefault();
            move(event.key);
        };
        return (
            <Slider
                {...track}
                {...described}
                tabIndex={0}
                onKeyDown={onKeyDown}
                style={{ height: size.touch }}
            />
        );
    }
    // The native slider tells a screen reader no value and takes no swipe, so a wrapper does both.
    return (
        <View
            {...described}
            accessible
            accessibilityRole="adjustable"
            accessibilityActions={ACTIONS}
            onAccessibilityAction={({ nativeEvent }) => move(nativeEvent.actionName)}
        >
            <Slider
                {...track}
                importantForAccessibility="no"
                // The style reaches only the library's own wrapper. As a row it passes its height on.
                style={{ height: size.touch, flexDirection: 'row' }}
            />
        </View>
    );
};
