import { useIsFocused, useNavigation } from '@react-navigation/native';
import { styled } from 'styled-components/native';
import { placeToInstall } from '../browser/eviction';
import { Touchable } from '../components/controls/Touchable';
import { Icon } from '../components/display/Icon';
import { Caption } from '../components/display/text';
import { color, space } from '../constants/theme';

const Strip = styled(Touchable)`
    flex-direction: row;
    align-items: center;
    gap: ${space.xs}px;
    padding: 0px ${space.sm}px;
    background-color: ${color.raised};
`;

/** One row over the tabs, for as long as the app runs in a browser that would erase its data. */
export const InstallReminder = () => {
    const navigation = useNavigation();
    const covered = !useIsFocused();
    const place = placeToInstall();
    if (!place) return null;
    const advice = `Add to ${place} to keep your data`;
    return (
        <Strip aria-label={advice} inert={covered} onPress={() => navigation.navigate('Install')}>
            <Caption $tone="highlight">{advice}</Caption>
            <Icon name="chevron-forward" size={16} />
        </Strip>
    );
};
