import { View } from 'react-native';
import { styled } from 'styled-components/native';
import { space } from '../../constants/theme';
import { useTextRoom } from '../../hooks/useTextRoom';
import { Figure } from './Figure';
import { CARD_INSET, Spread } from '../frame/layout';
import { Eyebrow } from './text';

export const Stats = styled(Spread)`
    row-gap: ${space.sm}px;
`;

/** Small capitals over a `value`, in a card. `hero` makes it the screen's main one. */
export const Stat = ({ label, value, tone, hero, ...rest }) => {
    const { room } = useTextRoom();
    return (
        <View accessible testID={label} {...rest}>
            <Eyebrow>{label}</Eyebrow>
            <Figure size={hero ? 36 : 17} room={room - CARD_INSET} tone={tone}>
                {value}
            </Figure>
        </View>
    );
};
