import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { styled } from 'styled-components/native';
import { ConfirmDialog } from '../../components/Dialog';
import { Figure } from '../../components/Figure';
import { Icon } from '../../components/Icon';
import { Fill, Spread } from '../../components/layout';
import { Caption, Strong } from '../../components/text';
import { Touchable } from '../../components/Touchable';
import { color, space } from '../../constants/theme';
import { isPayment } from '../../engine';
import { useSave } from '../../hooks/useSave';
import { entryDeleted } from '../../store/changes';
import { formatDay } from '../../utils/dates';

const Line = styled(Touchable)`
    flex-direction: row;
    align-items: center;
    gap: 12px;
    padding-vertical: ${space.sm}px;
    border-bottom-width: 1px;
    border-bottom-color: ${color.raised};
`;

const Entry = ({ date, figure, icon, children, ...touch }) => (
    <Line testID="ledger row" {...touch}>
        <Fill>
            <Spread>
                <Strong>{formatDay(date)}</Strong>
                <Figure>{figure}</Figure>
            </Spread>
            {children}
        </Fill>
        <Icon name={icon} size={18} />
    </Line>
);

const PaymentEntry = ({ row: { entry, principalPart, interestPart, balanceAfter }, money }) => {
    const navigation = useNavigation();
    return (
        <Entry
            date={entry.date}
            figure={money(entry.amount)}
            icon="create-outline"
            accessibilityHint="Edit or delete this payment"
            onPress={() =>
                navigation.navigate('LogPayment', { debtId: entry.debtId, entryId: entry.id })
            }
        >
            <Spread>
                <Caption $tone="gain">{`Principal ${money(principalPart)}`}</Caption>
                <Caption $tone="cost">{`Interest ${money(interestPart)}`}</Caption>
            </Spread>
            <Caption>{`Balance after ${money(balanceAfter)}`}</Caption>
            {entry.note !== null && <Caption $tone="text">{entry.note}</Caption>}
        </Entry>
    );
};

const BalanceEntry = ({ row: { entry }, money }) => {
    const [asking, setAsking] = useState(false);
    const save = useSave();
    return (
        <>
            <Entry
                date={entry.date}
                figure={money(entry.setBalance)}
                icon="trash-outline"
                accessibilityHint="Delete this balance entry"
                onPress={() => setAsking(true)}
            >
                <Caption>{entry.opening ? 'Opening balance' : 'Balance updated'}</Caption>
            </Entry>
            {asking && (
                <ConfirmDialog
                    title="Delete this balance entry?"
                    message={
                        entry.opening
                            ? 'The ledger then starts from the original balance on the start date.'
                            : 'The balance is worked out again from the entries before it.'
                    }
                    action="Delete"
                    onConfirm={() => save(entryDeleted(entry.id))}
                    onCancel={() => setAsking(false)}
                />
            )}
        </>
    );
};

export const LedgerRow = memo(function LedgerRow(props) {
    return isPayment(props.row.entry) ? <PaymentEntry {...props} /> : <BalanceEntry {...props} />;
});
