import { useSave } from '../messages/useSave';
import { eraseRequested } from '../../store/session';
import { DangerButton } from './DangerButton';

export const EraseButton = () => {
    const save = useSave();
    return (
        <DangerButton
            label="Erase all data"
            title="Erase all data?"
            message="Every debt, payment, badge and setting is removed from this device. There is no backup, so this can’t be undone."
            action="Erase everything"
            onConfirm={() => save(eraseRequested())}
        />
    );
};
