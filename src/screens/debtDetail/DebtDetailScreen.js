import { View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Footer } from '../../components/frame/Footer';
import { Stack, Wrap } from '../../components/frame/layout';
import { Screen } from '../../components/frame/Screen';
import { TableList } from '../../components/table/TableList';
import { Caption, Heading } from '../../components/display/text';
import { isActive } from '../../engine';
import { useVisibleSelector } from '../../hooks/useVisibleSelector';
import { selectDebt, selectMoney } from '../../store/selectors';
import { DebtChoices } from './DebtChoices';
import { DebtSummary } from './DebtSummary';
import { DebtTerms } from './DebtTerms';
import { RecentLedger } from './RecentLedger';
import { scheduleCaption, scheduleTable } from './scheduleTable';
import { useAmount } from './useAmount';
import { WhatIf } from './WhatIf';

const HALF = { flexGrow: 1, flexBasis: 'auto' };

const Details = ({ debt, money }) => {
    const extra = useAmount();
    const lumpSum = useAmount();
    const more = { extra: extra.value, lumpSum: lumpSum.value };
    return (
        <TableList table={scheduleTable(debt, more, money)}>
            <Stack>
                <DebtSummary debt={debt} money={money} />
                {isActive(debt) && (
                    <WhatIf debt={debt} extra={extra} lumpSum={lumpSum} money={money} />
                )}
                {isActive(debt) && <DebtChoices debt={debt} />}
                <DebtTerms debt={debt} money={money} />
                <RecentLedger debt={debt} money={money} />
                {isActive(debt) && (
                    <View>
                        <Heading>Schedule</Heading>
                        <Caption>{scheduleCaption(debt, more, money)}</Caption>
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
    const open = (screen) => () => navigation.navigate(screen, { debtId: debt.id });
    return (
        <Screen
            title={debt.saved.name}
            back
            actions={<Button kind="quiet" label="Edit" onPress={open('DebtEditor')} />}
        >
            <Details key={isActive(debt)} debt={debt} money={money} />
            <Footer>
                <Wrap>
                    <View style={HALF}>
                        <Button label="Update balance" onPress={open('UpdateBalance')} />
                    </View>
                    {isActive(debt) && (
                        <View style={HALF}>
                            <Button
                                kind="primary"
                                label="Log payment"
                                onPress={open('LogPayment')}
                            />
                        </View>
                    )}
                </Wrap>
            </Footer>
        </Screen>
    );
};

export default DebtDetailScreen;
