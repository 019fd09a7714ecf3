import Slider from '@react-native-community/slider';
import { color, size } from '../constants/theme';

// The slider builds an array of its steps on each render, and no finger can tell more apart.
const MOST_STEPS = 10_000;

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
    };
    // A browser gets no keys from the slider itself.
    const onKeyDown = (event) => {
        if (!moves[event.key]) return;
        event.preventDefault();
        onChange(Math.min(most, Math.max(0, value + moves[event.key])));
    };
    return (
        <Slider
            testID="slider"
            accessibilityLabel="Extra payment"
            aria-valuemin={0}
            aria-valuemax={most}
            aria-valuenow={value}
            aria-valuetext={valueText}
            tabIndex={0}
            onKeyDown={onKeyDown}
            style={{ height: size.touch }}
            minimumValue={0}
            maximumValue={most}
            step={Math.ceil(most / MOST_STEPS)}
            value={value}
            tapToSeek
            onValueChange={(units) => onChange(Math.round(units))}
            minimumTrackTintColor={color.accent}
            maximumTrackTintColor={color.outline}
            thumbTintColor={color.highlight}
        />
    );
};
