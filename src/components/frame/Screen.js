import { useIsFocused, useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { KeyboardAvoidingView, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';
import { color, size, space } from '../../constants/theme';
import { useListStyle } from '../../hooks/useListStyle';
import { useTextRoom } from '../../hooks/useTextRoom';
import { AmbientGlow } from './AmbientGlow';
import { IconButton } from '../controls/Button';
import { Fill, Row, Stack } from './layout';
import { Subtitle, Title } from '../display/text';

const Ground = styled(KeyboardAvoidingView)`
    flex: 1;
    background-color: ${color.ground};
`;

const Column = styled.View`
    flex: 1;
    width: 100%;
    max-width: ${size.content}px;
    align-self: center;
`;

const Bar = styled(Row)`
    gap: ${space.xs}px;
    min-height: ${size.header}px;
    padding: ${space.xs}px ${space.md}px;
`;

const Header = memo(function Header({ title, back, actions }) {
    const navigation = useNavigation();
    const Name = useTextRoom().cramped ? Subtitle : Title;
    return (
        <Bar style={back && { paddingLeft: space.xs }}>
            {back && (
                <IconButton icon="arrow-back" label="Back" onPress={() => navigation.goBack()} />
            )}
            <Fill>
                <Name role="heading" numberOfLines={2} maxFontSizeMultiplier={1.4}>
                    {title}
                </Name>
            </Fill>
            {actions}
        </Bar>
    );
});

/** A screen's frame: glow, title bar, and a column that keeps a readable width. */
export const Screen = ({ children, ...header }) => {
    const { top, left, right } = useSafeAreaInsets();
    // In a browser a hidden screen stays in the page, where the Tab key would still find it.
    const hidden = !useIsFocused();
    return (
        <Ground behavior="padding" inert={hidden}>
            <AmbientGlow />
            <Column style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}>
                <Header {...header} />
                {children}
            </Column>
        </Ground>
    );
};

/** Short content that scrolls when it must, by keyboard too. */
export const Page = ({ overTabs, children }) => (
    <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={useListStyle({ overTabs })}
    >
        <Stack>{children}</Stack>
    </ScrollView>
);
