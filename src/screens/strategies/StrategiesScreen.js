import { Page, Screen } from '../../components/frame/Screen';
import { NoOpenDebts } from '../../components/messages/NoOpenDebts';
import { useVisibleSelector } from '../../hooks/useVisibleSelector';
import { selectHousehold } from '../../store/selectors';
import { Plan } from './Plan';
import { OnlyLeftOut } from './switches/OnlyLeftOut';

const StrategiesScreen = () => {
    const household = useVisibleSelector(selectHousehold);
    const { all, debts, leftOut } = household;
    if (debts.length > 0) return <Plan household={household} />;
    return (
        <Screen title="Strategies">
            <Page overTabs>
                {leftOut.length > 0 ? (
                    <OnlyLeftOut debts={leftOut} />
                ) : (
                    <NoOpenDebts allPaid={all.length > 0} />
                )}
            </Page>
        </Screen>
    );
};

export default StrategiesScreen;
