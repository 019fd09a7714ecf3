import { KeyboardAvoidingView, Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';
import { IconButton } from '../controls/Button';
import { Fill, Row } from './layout';
import { unlessGuarded } from '../controls/tapGuard';
import { Heading } from '../display/text';
import { color, radius, size, space } from '../../constants/theme';

const Scrim = styled(KeyboardAvoidingView)`
    flex: 1;
    justify-content: flex-end;
    background-color: ${color.scrim};
`;

const Panel = styled.View`
    flex-shrink: 1;
    width: 100%;
    max-width: ${size.content}px;
    align-self: center;
    border: 1px solid ${color.outline};
    border-bottom-width: 0px;
    border-top-left-radius: ${radius.sheet}px;
    border-top-right-radius: ${radius.sheet}px;
    background-color: ${color.ground};
`;

const TitleBar = styled(Row)`
    padding: ${space.sm}px ${space.sm}px 0px ${space.md}px;
`;

export const Sheet = ({ title, onClose, children }) => (
    <Scrim behavior="padding">
        <Pressable
            testID="scrim"
            aria-hidden
            tabIndex={-1}
            style={StyleSheet.absoluteFill}
            onPress={unlessGuarded(onClose)}
        />
        <Panel style={{ marginTop: useSafeAreaInsets().top + space.sm }}>
            <TitleBar>
                <Fill>
                    <Heading numberOfLines={2}>{title}</Heading>
                </Fill>
                <IconButton icon="close" label="Close" onPress={onClose} />
            </TitleBar>
            {children}
        </Panel>
    </Scrim>
);
