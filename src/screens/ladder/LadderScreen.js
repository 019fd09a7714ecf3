import { IconButton } from '../../components/controls/Button';
import { Screen } from '../../components/frame/Screen';
import { useBadgeToastHome } from '../../components/messages/toasts';
import { useVisibleSelector } from '../../hooks/useVisibleSelector';
import { selectToday } from '../../store/selectors';
import { Ladder } from './Ladder';
import { MarkingProvider } from './marking';
import { Still, useStillness } from './stillness';

const selectDebtCount = ({ data }) => data.debts.length;

const LadderScreen = ({ navigation }) => {
    const today = useVisibleSelector(selectToday);
    const debtCount = useVisibleSelector(selectDebtCount);
    const { isStill, hold, release } = useStillness(today, debtCount);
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
            <Still value={isStill}>
                <MarkingProvider onChange={hold}>
                    <Ladder onAsk={release} />
                </MarkingProvider>
            </Still>
        </Screen>
    );
};

export default LadderScreen;
