import { Modal, ScrollView } from 'react-native';
import { styled } from 'styled-components/native';
import { useClosedByBack } from '../../browser/history';
import { color, space } from '../../constants/theme';
import { Button } from '../controls/Button';
import { Card } from './layout';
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
    return (
        <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={onClose}>
            <ScrollView style={{ backgroundColor: color.scrim }} contentContainerStyle={CENTRED}>
                <Box>
                    <Heading>{title}</Heading>
                    {children}
                </Box>
            </ScrollView>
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
