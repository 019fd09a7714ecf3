import { startTransition, useMemo, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Footer } from '../../components/Footer';
import { Stack } from '../../components/layout';
import { Screen } from '../../components/Screen';
import { TableList } from '../../components/TableList';
import { Caption, Heading } from '../../components/text';
import { useVisibleSelector } from '../../hooks/useVisibleSelector';
import { selectDebt, selectMoney } from '../../store/selectors';
import { isActive } from '../../store/standings';
import { DebtSummary } from './DebtSummary';
import { RecentLedger } from './RecentLedger';
import { scheduleTable } from './scheduleTable';
import { WhatIf } from './WhatIf';

const Details = ({ debt, money }) => {
    // The schedule follows the slider when there is time, so that it never holds up a drag.
    const [extra, setExtra] = useState(0);
    const table = useMemo(() => scheduleTable(debt, extra, money), [debt, extra, money]);
    const cards = useMemo(
        () => (
            <>
                <DebtSummary debt={debt} money={money} />
                {isActive(debt) && (
                    <WhatIf
                        debt={debt}
                        money={money}
                        onExtra={(cents) => startTransition(() => setExtra(cents))}
                    />
                )}
                <RecentLedger debt={debt} money={money} />
            </>
        ),
        [debt, money],
    );
    return (
        <TableList table={table}>
            <Stack>
                {cards}
                {isActive(debt) && (
                    <View>
                        <Heading>Schedule</Heading>
                        <Caption>
                            {extra > 0
                                ? `With ${money(extra)} extra each month.`
                                : 'On this debt’s own payment, with no extra.'}
                        </Caption>
                    </View>
                )}
            </Stack>
        </TableList>
    );
};

const DebtDetailScreen = ({ navigation, route: { params } }) => {
    const debt = useVisibleSelector((state) => selectDebt(state, params.debtId));
    const money = useVisibleSelector(selectMoney);
    if (!debt) return <Screen title="This debt has been deleted" back />;
    const edit = (
        <Button
            kind="quiet"
            label="Edit"
            onPress={() => navigation.navigate('DebtEditor', params)}
        />
    );
    return (
        <Screen title={debt.name} back actions={edit}>
            <Details key={debt.status} debt={debt} money={money} />
            {isActive(debt) && (
                <Footer>
                    <Button
                        kind="primary"
                        label="Log payment"
                        onPress={() => navigation.navigate('LogPayment', params)}
                    />
                </Footer>
            )}
        </Screen>
    );
};

export default DebtDetailScreen;
