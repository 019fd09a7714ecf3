import { useSelector } from 'react-redux';
import { Card } from '../../components/frame/layout';
import { Page, Screen } from '../../components/frame/Screen';
import { MessageCard } from '../../components/messages/MessageCard';
import { selectProgress, selectRepaid } from '../../store/progress';
import { selectMoney } from '../../store/selectors';
import { CreditUse } from './CreditUse';
import { OwedChart } from './OwedChart';
import { PaidSoFar } from './PaidSoFar';
import { Repaid } from './Repaid';
import { StartAfresh } from './StartAfresh';
import { Verdict } from './Verdict';

const ProgressScreen = () => {
    const progress = useSelector(selectProgress);
    const repaid = useSelector(selectRepaid);
    const money = useSelector(selectMoney);
    return (
        <Screen title="Progress" back>
            <Page>
                {progress ? (
                    <>
                        <Verdict progress={progress} money={money} />
                        <OwedChart progress={progress} money={money} />
                        <PaidSoFar history={progress.history} repaid={repaid} money={money} />
                        {progress.credit && <CreditUse credit={progress.credit} money={money} />}
                        {progress.starting && <StartAfresh progress={progress} />}
                    </>
                ) : (
                    <MessageCard
                        icon="trending-down-outline"
                        title="No payment logged yet"
                        message="Mark a bill paid on the Ladder. You will then see here how your balance falls, what you have paid in principal and interest, and whether you are on track."
                    />
                )}
                {!progress && repaid.amount > 0 && (
                    <Card>
                        <Repaid repaid={repaid} money={money} />
                    </Card>
                )}
            </Page>
        </Screen>
    );
};

export default ProgressScreen;
