import { View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { MessageCard } from '../../components/messages/MessageCard';
import { NoOpenDebts } from '../../components/messages/NoOpenDebts';
import { useSave } from '../../components/messages/useSave';
import { broughtIn } from '../../forms/plan/leftOut';
import { useVisibleSelector } from '../../hooks/useVisibleSelector';
import { selectHousehold } from '../../store/selectors';
import { namesOf } from './monthWording';

/** What to do next when the plan holds no open debt. */
export const NothingToPlan = ({ onAsk }) => {
    const { all, leftOut } = useVisibleSelector(selectHousehold);
    const save = useSave();
    const bringIn = () => {
        onAsk();
        save(broughtIn(leftOut));
    };
    return (
        <View style={{ marginTop: 12 }}>
            {leftOut.length === 0 ? (
                <NoOpenDebts allPaid={all.length > 0} />
            ) : (
                <MessageCard
                    icon="enter-outline"
                    title="Nothing is left in your plan"
                    message={`You left out ${namesOf(leftOut)}. In the plan, a debt gets your extra and rollover.`}
                >
                    <Button
                        kind="primary"
                        label={`Bring ${leftOut.length === 1 ? 'it' : 'them'} into the plan`}
                        onPress={bringIn}
                    />
                </MessageCard>
            )}
        </View>
    );
};
