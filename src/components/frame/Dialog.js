import { Modal } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';
import { useClosedByBack } from '../../browser/history';
import { color, space } from '../../constants/theme';
import { Button } from '../controls/Button';
import { Card } from './layout';
import { ScrollWithCue } from './ScrollWithCue';
import { TapShield, useGuardedLayer } from '../controls/tapGuard';
import { Body, Heading } from '../display/text';

const CENTRED = { flexGrow: 1, justifyContent: 'center', alignItems: 'center', padding: space.md };

const Box = styled(Card)`
    width: 100%;
    max-width: 360px;
    border-color: ${color.outline};
`;

export const Dialog = ({ title, onClose, children }) => {
    useGuardedLayer();
    useClosedByBack(onClose);
    const { top, bottom } = useSafeAreaInsets();
    const clearOfBars = { paddingTop: top + space.md, paddingBottom: bottom + space.md };
    return (
        <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={onClose}>
            <ScrollWithCue
                scrollEventThrottle={16}
                keyboardShouldPersistTaps="handled"
                style={{ backgroundColor: color.scrim }}
                contentContainerStyle={[CENTRED, clearOfBars]}
            >
                {/* VoiceOver's escape climbs the native views, so this one must stay a parent. */}
                <Box collapsable={false} onAccessibilityEscape={onClose}>
                    <Heading>{title}</Heading>
                    {children}
                </Box>
            </ScrollWithCue>
            <TapShield />
        </Modal>
    );
};

/** The question before anything is lost. */
export const ConfirmDialog = ({
    title,
    message,
    action,
    cancel = 'Cancel',
    onConfirm,
    onCancel,
}) => (
    <Dialog title={title} onClose={onCancel}>
        <Body $tone="muted">{message}</Body>
        <Button label={cancel} onPress={onCancel} />
        <Button
            kind="danger"
            label={action}
            onPress={() => {
                onCancel();
                onConfirm();
            }}
        />
    </Dialog>
);
