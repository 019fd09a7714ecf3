import { NoOpenDebts } from '../../components/messages/NoOpenDebts';
import { Page, Screen } from '../../components/frame/Screen';
import { useVisibleSelector } from '../../hooks/useVisibleSelector';
import { selectHousehold } from '../../store/selectors';
import { Plan } from './Plan';

const StrategiesScreen = () => {
    const household = useVisibleSelector(selectHousehold);
    if (household.debts.length > 0) return <Plan household={household} />;
    return (
        <Screen title="Strategies">
            <Page overTabs>
                <NoOpenDebts allPaid={household.all.length > 0} />
            </Page>
        </Screen>
    );
};

export default StrategiesScreen;
