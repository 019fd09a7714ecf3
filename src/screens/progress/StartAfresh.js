import { useState } from 'react';
import { Button } from '../../components/controls/Button';
import { ConfirmDialog } from '../../components/frame/Dialog';
import { useSave } from '../../components/messages/useSave';
import { startedAfresh } from '../../store/progress';
import { formatDay } from '../../utils/dates';

export const StartAfresh = ({ progress: { household, starting } }) => {
    const save = useSave();
    const [asking, setAsking] = useState(false);
    if (household.debts.length === 0) return null;
    return (
        <>
            <Button icon="refresh" label="Start afresh" onPress={() => setAsking(true)} />
            {asking && (
                <ConfirmDialog
                    title="Start afresh?"
                    message={`Today’s plan takes the place of your starting plan of ${formatDay(starting.on)}, which can’t be brought back. Your debts, payments and history stay as they are.`}
                    action="Measure from today"
                    onConfirm={() => save(startedAfresh(household.today))}
                    onCancel={() => setAsking(false)}
                />
            )}
        </>
    );
};
