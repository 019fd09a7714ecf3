import { LinearGradient } from 'expo-linear-gradient';
import { Platform, useWindowDimensions } from 'react-native';
import { styled } from 'styled-components/native';
import { Icon } from '../components/display/Icon';
import { Touchable } from '../components/controls/Touchable';
import { color, font, radius, size, space } from '../constants/theme';

const Pill = styled.View`
    position: absolute;
    align-self: center;
    flex-direction: row;
    height: ${size.tabBar}px;
    padding: 5px;
    border: 1px solid ${color.outline};
    border-radius: ${radius.pill}px;
    background-color: ${color.ground};
`;

const Item = styled(Touchable)`
    flex: 1;
    align-items: center;
    border-radius: ${radius.pill}px;
`;

const Label = styled.Text`
    font-family: ${font.medium};
    font-size: 11px;
    color: ${({ $tone }) => color[$tone]};
`;

// Rows fade out behind the bar, so that none shows in pieces around it.
const FADE = { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' };

// iOS has no trait for a tab, so VoiceOver would not say that one can be pressed.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export const TabBar = ({ state, descriptors, navigation, insets }) => {
    const width = Math.min(useWindowDimensions().width - space.sm, 358);
    const bottom = Math.max(insets.bottom, 12);
    return (
        <>
            <LinearGradient
                colors={['transparent', color.ground]}
                locations={[0, 0.6]}
                style={[FADE, { height: bottom + size.tabBar + space.md }]}
            />
            <Pill role="tablist" style={{ width, bottom }}>
                {state.routes.map(({ key, name }, index) => {
                    const selected = index === state.index;
                    const tone = selected ? 'ground' : 'accent';
                    return (
                        <Item
                            key={key}
                            role={TAB_ROLE}
                            aria-label={name}
                            aria-selected={selected}
                            style={selected && { backgroundColor: color.accent }}
                            onPress={() => {
                                navigation.emit({ type: 'tabPress', target: key });
                                navigation.navigate(name);
                            }}
                        >
                            <Icon name={descriptors[key].options.icon} size={22} tone={tone} />
                            {width > 260 && (
                                <Label $tone={tone} maxFontSizeMultiplier={1.2}>
                                    {name}
                                </Label>
                            )}
                        </Item>
                    );
                })}
            </Pill>
        </>
    );
};
