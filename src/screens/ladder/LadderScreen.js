import { useMemo } from 'react';
import { FlatList } from 'react-native';
import { IconButton } from '../../components/Button';
import { Stack } from '../../components/layout';
import { NoOpenDebts } from '../../components/NoOpenDebts';
import { Screen } from '../../components/Screen';
import { Heading } from '../../components/text';
import { space } from '../../constants/theme';
import { useListPadding } from '../../hooks/useListPadding';
import { useVisibleSelector } from '../../hooks/useVisibleSelector';
import {
    selectLadder,
    selectMoney,
    selectPaidOffDebts,
    selectUnlocks,
} from '../../store/selectors';
import { LadderSummary } from './LadderSummary';
import { Rung } from './Rung';

const LadderScreen = ({ navigation }) => {
    const { rungs, projection } = useVisibleSelector(selectLadder);
    const paidOff = useVisibleSelector(selectPaidOffDebts);
    const unlocks = useVisibleSelector(selectUnlocks);
    const money = useVisibleSelector(selectMoney);
    const all = useMemo(() => [...rungs, ...paidOff.map((debt) => ({ debt }))], [rungs, paidOff]);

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
                data={all}
                keyExtractor={({ debt }) => debt.id}
                renderItem={({ item }) => <Rung {...item} unlocks={unlocks} money={money} />}
                initialNumToRender={6}
                windowSize={5}
                contentContainerStyle={useListPadding({ overTabs: true })}
                ListHeaderComponent={
                    <Stack style={{ marginBottom: space.sm }}>
                        <LadderSummary projection={projection} money={money} />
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
