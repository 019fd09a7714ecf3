import { Button } from '../../../components/controls/Button';
import { MessageCard } from '../../../components/messages/MessageCard';
import { useSave } from '../../../components/messages/useSave';
import { broughtIn } from '../../../forms/plan/leftOut';
import { shortNames } from '../shortName';

export const OnlyLeftOut = ({ debts }) => {
    const save = useSave();
    const them = debts.length === 1 ? 'it' : 'them';
    return (
        <MessageCard
            icon="flag-outline"
            title="Nothing is left in your plan"
            message={`You left out ${shortNames(debts)}. Bring ${them} in to send your extra there and get a new date.`}
        >
            <Button
                kind="primary"
                label={`Bring ${them} into the plan`}
                onPress={() => save(broughtIn(debts))}
            />
        </MessageCard>
    );
};
