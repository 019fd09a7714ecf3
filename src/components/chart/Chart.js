import { View } from 'react-native';
import { color } from '../../constants/theme';
import { Drawing } from './Drawing';
import { PLOT } from './plot';

const CURSOR = {
    position: 'absolute',
    top: PLOT.top - 4,
    height: PLOT.bottom - PLOT.top + 8,
    width: 2,
    backgroundColor: color.text,
    pointerEvents: 'none',
};

/**
 * Balances over months, with a cursor on one. A touch or a sideways drag picks a month; a vertical
 * one still scrolls. `summary` says what it shows to a screen reader.
 */
export const Chart = ({ picture, summary, month, onMonth }) => {
    const { monthAt, months, x } = picture.plot;
    const pick = ({ nativeEvent }) => onMonth(monthAt(nativeEvent.locationX));
    return (
        <View
            accessible
            role="img"
            aria-label={summary}
            testID="chart"
            style={{ touchAction: 'pan-y', userSelect: 'none' }}
            onStartShouldSetResponder={() => true}
            onResponderGrant={pick}
            onResponderMove={pick}
        >
            <Drawing picture={picture} />
            {month <= months && (
                <View style={[CURSOR, { transform: [{ translateX: x(month) - 1 }] }]} />
            )}
        </View>
    );
};
