import { FlatList } from 'react-native';
import { Screen } from '../../components/frame/Screen';
import { useListStyle } from '../../hooks/useListStyle';
import { useVisibleSelector } from '../../hooks/useVisibleSelector';
import { selectDebt, selectMoney } from '../../store/selectors';
import { inSentence } from '../../utils/wording';
import { ledgerLinesOf } from './ledgerLines';
import { LedgerRow } from './LedgerRow';

const LedgerScreen = ({ route: { params } }) => {
    const debt = useVisibleSelector((state) => selectDebt(state, params.debtId));
    const money = useVisibleSelector(selectMoney);
    const listStyle = useListStyle();
    if (!debt) return <Screen title="This debt has been deleted" back />;
    return (
        <Screen title={`Ledger of ${inSentence(debt.saved.name)}`} back>
            <FlatList
                data={ledgerLinesOf(debt)}
                renderItem={({ item }) => <LedgerRow debtId={debt.id} line={item} money={money} />}
                windowSize={5}
                contentContainerStyle={listStyle}
            />
        </Screen>
    );
};

export default LedgerScreen;
