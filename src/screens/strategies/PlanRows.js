import { useNavigation } from '@react-navigation/native';
import { styled } from 'styled-components/native';
import { LinkRow } from '../../components/controls/LinkRow';
import { Icon } from '../../components/display/Icon';
import { Card, Divider } from '../../components/frame/layout';
import { space } from '../../constants/theme';
import { itemsSummary } from './changes/itemWording';
import { cheaperSummary, orderSummary } from './order/orderWording';
import { useCheaperOrder } from './order/useCheaperOrder';
import { debtsSummary, rolloverSummary } from './switches/switchWording';

const Rows = styled(Card)`
    gap: 0px;
    padding: ${space.xs}px ${space.md}px;
`;

const ROW = { paddingVertical: 10 };

const PlanRow = ({ icon, route, first, ...words }) => {
    const navigation = useNavigation();
    return (
        <>
            {!first && <Divider />}
            <LinkRow
                {...words}
                mark={<Icon name={icon} />}
                style={ROW}
                onPress={() => navigation.navigate(route)}
            />
        </>
    );
};

const OrderRow = ({ outlook, money }) => {
    const cheaper = useCheaperOrder(outlook);
    return (
        <PlanRow
            testID="order"
            route="Order"
            icon="swap-vertical-outline"
            label="Order"
            aria-label="Change the order"
            hint={cheaper ? cheaperSummary(cheaper, money) : orderSummary(outlook)}
            tone={cheaper ? 'gain' : 'muted'}
        />
    );
};

/** The rest of the plan: each row says how it stands, and opens on a tap. */
export const PlanRows = ({ outlook, money }) => {
    const { household, plan } = outlook;
    const { debts, leftOut, paidOff } = household;
    return (
        <Rows>
            <PlanRow
                first
                testID="changes"
                route="PlanChanges"
                icon="calendar-outline"
                label="Changes and one-offs"
                hint={itemsSummary(household, plan, money)}
            />
            {debts.length > 1 && <OrderRow outlook={outlook} money={money} />}
            <PlanRow
                route="Goal"
                icon="flag-outline"
                label="Debt-free by a date"
                hint="Pick a month, get the amount"
            />
            {debts.length + paidOff.length > 1 && (
                <PlanRow
                    testID="rollover"
                    route="Rollover"
                    icon="sync-outline"
                    label="Rollover"
                    hint={rolloverSummary(household, plan, money)}
                />
            )}
            {debts.length + leftOut.length > 1 && (
                <PlanRow
                    testID="debts in the plan"
                    route="PlanDebts"
                    icon="layers-outline"
                    label="Debts in the plan"
                    hint={debtsSummary(household)}
                />
            )}
            <PlanRow
                route="Offer"
                icon="git-compare-outline"
                label="Compare an offer"
                hint="A transfer or a new loan"
            />
        </Rows>
    );
};
