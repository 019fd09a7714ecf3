import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Caption, Strong } from '../../../components/display/text';
import { Footer } from '../../../components/frame/Footer';
import { Card } from '../../../components/frame/layout';
import { Page, Screen } from '../../../components/frame/Screen';
import { hasSpareMoney, minimumPayments, standingMoney } from '../../../engine';
import { useLive } from '../../../hooks/useLive';
import {
    selectHousehold,
    selectMoney,
    selectPlan,
    selectProjection,
} from '../../../store/selectors';
import { projectionLine } from '../planWording';

const Result = () => {
    const household = useSelector(selectHousehold);
    const plan = useSelector(selectPlan);
    const projection = useSelector(selectProjection);
    const money = useSelector(selectMoney);
    const isEmpty = household.debts.length === 0;
    const text = isEmpty ? 'No debt is in the plan' : projectionLine(projection, money);
    const total = hasSpareMoney(plan)
        ? standingMoney(household, plan).total
        : minimumPayments(household);
    return (
        <View accessible testID="plan result" {...useLive(text)}>
            <Strong>{text}</Strong>
            {!isEmpty && <Caption>{`Monthly total ${money.due(total)}`}</Caption>}
        </View>
    );
};

/** A list of switches, over the plan that they make. */
export const Switches = ({ title, intro, children }) => (
    <Screen back title={title}>
        <Page>
            <Caption>{intro}</Caption>
            <Card>{children}</Card>
        </Page>
        <Footer>
            <Result />
        </Footer>
    </Screen>
);
