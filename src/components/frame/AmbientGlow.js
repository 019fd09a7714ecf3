import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { color } from '../../constants/theme';
import { selectMotion } from '../../store/selectors';
import { Pulse } from '../display/Pulse';

const PLACE = { position: 'absolute', top: 0, left: 0, right: 0, height: 260 };

export const AmbientGlow = memo(function AmbientGlow() {
    const motion = useSelector(selectMotion);
    const focused = useIsFocused();
    const glow = <LinearGradient colors={[color.glow, color.ground]} style={{ flex: 1 }} />;
    return motion && focused ? (
        <Pulse seconds={9} style={PLACE}>
            {glow}
        </Pulse>
    ) : (
        <View style={PLACE}>{glow}</View>
    );
});
