import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Caption, Heading } from '../../components/text';
import { formatCount } from '../../utils/money';
import { LedgerRow } from './LedgerRow';

const SHOWN = 5;

export const RecentLedger = ({ debt: { id, rows }, money }) => {
    const navigation = useNavigation();
    return (
        <View>
            <Heading>Ledger</Heading>
            {rows.length === 0 && (
                <Caption>Payments you log show here, split into principal and interest.</Caption>
            )}
            {rows
                .slice(-SHOWN)
                .reverse()
                .map((row) => (
                    <LedgerRow key={row.entry.id} row={row} money={money} />
                ))}
            {rows.length > SHOWN && (
                <Button
                    kind="quiet"
                    label={`Show all ${formatCount(rows.length)} entries`}
                    onPress={() => navigation.navigate('Ledger', { debtId: id })}
                />
            )}
        </View>
    );
};
