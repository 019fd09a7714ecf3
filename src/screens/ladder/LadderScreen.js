import { FlatList } from 'react-native';
import { IconButton } from '../../components/controls/Button';
import { Stack } from '../../components/frame/layout';
import { NoOpenDebts } from '../../components/messages/NoOpenDebts';
import { OfferWarnings } from '../../components/messages/OfferWarnings';
import { Screen } from '../../components/frame/Screen';
import { Heading } from '../../components/display/text';
import { space } from '../../constants/theme';
import { useListPadding } from '../../hooks/useListPadding';
import { useVisibleSelector } from '../../hooks/useVisibleSelector';
import {
    selectMoney,
    selectOffersAtRisk,
    selectPaidOffDebts,
    selectRungs,
    selectUnlocks,
} from '../../store/selectors';
import { EarlierBills } from './EarlierBills';
import { LadderSummary } from './LadderSummary';
import { MonthList } from './MonthList';
import { Rung } from './Rung';

const LadderScreen = ({ navigation }) => {
    const rungs = useVisibleSelector(selectRungs);
    const paidOff = useVisibleSelector(selectPaidOffDebts);
    const unlocks = useVisibleSelector(selectUnlocks);
    const offers = useVisibleSelector(selectOffersAtRisk);
    const money = useVisibleSelector(selectMoney);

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
            <FlatList
                data={[...rungs, ...paidOff.map((debt) => ({ debt }))]}
                keyExtractor={({ debt }) => debt.id}
                renderItem={({ item: { payoff, ...rung } }) => (
                    <Rung
                        {...rung}
                        outcome={payoff?.outcome}
                        date={payoff?.date}
                        unlocks={unlocks}
                        money={money}
                    />
                )}
                initialNumToRender={6}
                windowSize={5}
                contentContainerStyle={useListPadding({ overTabs: true })}
                ListHeaderComponent={
                    <Stack style={{ marginBottom: space.sm }}>
                        <LadderSummary money={money} />
                        <EarlierBills money={money} />
                        <MonthList money={money} />
                        <OfferWarnings offers={offers} money={money} />
                        {rungs.length > 0 ? (
                            <Heading>Payoff order</Heading>
                        ) : (
                            <NoOpenDebts allPaid={paidOff.length > 0} />
                        )}
                    </Stack>
                }
            />
        </Screen>
    );
};

export default LadderScreen;
