import { memo } from 'react';
import { View } from 'react-native';
import { useTextRoom } from '../hooks/useTextRoom';
import { Figure } from './Figure';
import { CARD_INSET } from './layout';
import { Eyebrow } from './text';

/** Small capitals over a figure, in a card. `hero` makes it the screen's main one. */
export const Stat = memo(function Stat({ label, value, tone, hero }) {
    const { room } = useTextRoom();
    return (
        <View accessible testID={label}>
            <Eyebrow>{label}</Eyebrow>
            <Figure size={hero ? 36 : 17} room={room - CARD_INSET} tone={tone}>
                {value}
            </Figure>
        </View>
    );
});
