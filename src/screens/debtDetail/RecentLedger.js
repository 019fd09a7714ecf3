import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Caption, Heading } from '../../components/display/text';
import { formatCount } from '../../utils/money';
import { ledgerLinesOf } from './ledgerLines';
import { LedgerRow } from './LedgerRow';

const SHOWN = 5;

export const RecentLedger = ({ debt, money }) => {
    const navigation = useNavigation();
    const lines = ledgerLinesOf(debt);
    return (
        <View>
            <Heading>Ledger</Heading>
            {lines.length === 0 && (
                <Caption>Payments you log show here, split into principal and interest.</Caption>
            )}
            {lines.slice(0, SHOWN).map((line) => (
                <LedgerRow key={line.key} debtId={debt.id} line={line} money={money} />
            ))}
            {lines.length > SHOWN && (
                <Button
                    kind="quiet"
                    label={`Show all ${formatCount(lines.length)} entries`}
                    onPress={() => navigation.navigate('Ledger', { debtId: debt.id })}
                />
            )}
        </View>
    );
};
