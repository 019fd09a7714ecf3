import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '../../components/controls/Button';
import { Dialog } from '../../components/frame/Dialog';
import { Card } from '../../components/frame/layout';
import { LinkRow } from '../../components/controls/LinkRow';
import { ShortList } from '../../components/controls/ShortList';
import { Body, Caption, Heading } from '../../components/display/text';
import { color } from '../../constants/theme';
import { catchUpPayments, earlierBills, monthKey, sumOf } from '../../engine';
import { useSave } from '../../components/messages/useSave';
import { useVisibleSelector } from '../../hooks/useVisibleSelector';
import { billsMarked, entriesSaved } from '../../store/actions';
import { selectHousehold } from '../../store/selectors';
import { formatDay } from '../../utils/dates';
import { newId } from '../../utils/newId';
import { counted, inSentence } from '../../utils/wording';

const datesOf = (bills) =>
    bills.length === 1
        ? `1 bill, due ${formatDay(bills[0].due)}`
        : `${bills.length} bills, due ${formatDay(bills[0].due)} to ${formatDay(bills.at(-1).due)}`;

/** The ways out for one debt's open bills. For several debts at once, the only one is "paid". */
const WaysOut = ({ debts, money, onClose }) => {
    const navigation = useNavigation();
    const store = useSave();
    const payments = debts.flatMap((debt) => catchUpPayments(debt, newId));
    const [debt] = debts;
    const save = (change) => {
        onClose();
        store(change);
    };
    const missed = () => {
        const bills = earlierBills(debt).map(({ month }) => monthKey(month));
        save(billsMarked({ debtId: debt.id, bills, missed: true }));
    };
    const restate = () => {
        onClose();
        navigation.navigate('UpdateBalance', { debtId: debt.id });
    };
    const alone = debts.length === 1;
    return (
        <Dialog
            title={
                alone ? `What happened with ${inSentence(debt.saved.name)}?` : 'Were they all paid?'
            }
            onClose={onClose}
        >
            <Body $tone="muted">
                {`If you paid on the due dates, this logs ${counted(payments.length, 'payment')}, ${money(sumOf(payments, 'amount'))} in all, with no extra.`}
            </Body>
            <Button
                kind="primary"
                label="Log as paid"
                onPress={() => save(entriesSaved(payments))}
            />
            {alone && (
                <>
                    <Caption>If you paid other amounts, take the balance from a statement.</Caption>
                    <Button label="Update balance" onPress={restate} />
                    <Caption>If you did not pay, the interest is still owed.</Caption>
                    <Button label="Close as missed" onPress={missed} />
                </>
            )}
            <Button kind="quiet" label="Cancel" onPress={onClose} />
        </Dialog>
    );
};

/** After a gap: the bills from earlier months that are neither paid nor missed yet. */
export const EarlierBills = ({ money }) => {
    const { debts } = useVisibleSelector(selectHousehold);
    const [askedIds, setAskedIds] = useState([]);
    const behind = debts
        .map((debt) => ({ debt, bills: earlierBills(debt) }))
        .filter(({ bills }) => bills.length > 0);
    if (behind.length === 0) return null;
    const count = sumOf(behind, ({ bills }) => bills.length);
    const asked = behind.map(({ debt }) => debt).filter(({ id }) => askedIds.includes(id));
    return (
        <Card testID="earlier bills" style={{ borderColor: color.accent }}>
            <Heading>
                {count === 1
                    ? '1 bill from an earlier month is open'
                    : `${count} bills from earlier months are open`}
            </Heading>
            <Caption>
                Tap a debt to log them as paid, update its balance or close them as missed.
            </Caption>
            <ShortList items={behind} noun="debts">
                {({ debt, bills }) => (
                    <LinkRow
                        key={debt.id}
                        testID="earlier bill"
                        label={debt.saved.name}
                        hint={datesOf(bills)}
                        onPress={() => setAskedIds([debt.id])}
                    />
                )}
            </ShortList>
            {behind.length > 1 && (
                <Button
                    label="Log all as paid"
                    onPress={() => setAskedIds(behind.map(({ debt }) => debt.id))}
                />
            )}
            {asked.length > 0 && (
                <WaysOut debts={asked} money={money} onClose={() => setAskedIds([])} />
            )}
        </Card>
    );
};
