import { useMemo } from 'react';
import { FlatList } from 'react-native';
import { Screen } from '../../components/Screen';
import { useListPadding } from '../../hooks/useListPadding';
import { useVisibleSelector } from '../../hooks/useVisibleSelector';
import { selectDebt, selectMoney } from '../../store/selectors';
import { LedgerRow } from './LedgerRow';

const LedgerScreen = ({ route }) => {
    const rows = useVisibleSelector((state) => selectDebt(state, route.params.debtId)?.rows);
    const money = useVisibleSelector(selectMoney);
    const newestFirst = useMemo(() => [...(rows ?? [])].reverse(), [rows]);
    return (
        <Screen title="Ledger" back>
            <FlatList
                data={newestFirst}
                keyExtractor={({ entry }) => entry.id}
                renderItem={({ item }) => <LedgerRow row={item} money={money} />}
                windowSize={5}
                contentContainerStyle={useListPadding()}
            />
        </Screen>
    );
};

export default LedgerScreen;
