import { IconButton } from '../../components/controls/Button';
import { Screen } from '../../components/frame/Screen';
import { useBadgeToastHome } from '../../components/messages/toasts';
import { useVisibleSelector } from '../../hooks/useVisibleSelector';
import { selectToday } from '../../store/selectors';
import { Ladder } from './Ladder';
import { MarkingProvider } from './marking';
import { Still, useStillness } from './stillness';

const selectDebtCount = ({ data }) => data.debts.length;

const StillLadder = () => {
    const today = useVisibleSelector(selectToday);
    const debtCount = useVisibleSelector(selectDebtCount);
    const { isStill, hold, release } = useStillness(today, debtCount);
    return (
        <Still value={isStill}>
            <MarkingProvider onChange={hold}>
                <Ladder onAsk={release} />
            </MarkingProvider>
        </Still>
    );
};

const LadderScreen = ({ navigation }) => {
    useBadgeToastHome(navigation);
    const actions = (
        <>
            <IconButton
                icon="trophy-outline"
                label="Milestones"
                onPress={() => navigation.navigate('Milestones')}
            />
            <IconButton
                filled
                icon="add"
                label="Add a debt"
                onPress={() => navigation.navigate('DebtEditor')}
            />
        </>
    );
    return (
        <Screen title="Ladder" actions={actions}>
            <StillLadder />
        </Screen>
    );
};

export default LadderScreen;
