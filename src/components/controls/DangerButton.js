import { useState } from 'react';
import { Button } from './Button';
import { ConfirmDialog } from '../frame/Dialog';

/** A button that asks before it acts. The other props are the dialog's. */
export const DangerButton = ({ label, icon = 'trash-outline', ...question }) => {
    const [asking, setAsking] = useState(false);
    return (
        <>
            <Button kind="danger" icon={icon} label={label} onPress={() => setAsking(true)} />
            {asking && <ConfirmDialog {...question} onCancel={() => setAsking(false)} />}
        </>
    );
};
