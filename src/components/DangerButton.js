import { useState } from 'react';
import { Button } from './Button';
import { ConfirmDialog } from './Dialog';

/** A button that asks before it acts. The other props are the dialog's. */
export const DangerButton = ({ label, ...question }) => {
    const [asking, setAsking] = useState(false);
    return (
        <>
            <Button
                kind="danger"
                icon="trash-outline"
                label={label}
                onPress={() => setAsking(true)}
            />
            {asking && <ConfirmDialog {...question} onCancel={() => setAsking(false)} />}
        </>
    );
};
