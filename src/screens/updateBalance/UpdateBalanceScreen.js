import { useState } from 'react';
import { useSelector } from 'react-redux';
import { Sheet } from '../../components/frame/Sheet';
import { Caption } from '../../components/display/text';
import { showBadgeToast } from '../../components/messages/toasts';
import { isPaidOff } from '../../engine';
import { AmountField } from '../../forms/fields/AmountField';
import { BalanceDateField } from '../../forms/fields/BalanceDateField';
import { balanceSchema, readBalanceDraft } from '../../forms/balance/draft';
import { Form } from '../../forms/Form';
import { useSavingForm } from '../../forms/useSavingForm';
import { useOpenedDebt } from '../../hooks/useOpenedDebt';
import { selectExactMoney } from '../../store/selectors';
import { formatDay } from '../../utils/dates';
import { newId } from '../../utils/newId';
import { inSentence } from '../../utils/wording';

const closing = (bills) =>
    bills.length === 1
        ? `This closes the bill of ${formatDay(bills[0].due)}.`
        : `This closes ${bills.length} open bills.`;

const outcomeOf = ({ debt, after, closes, complete }, money) => {
    const was = money(debt.ledger.balance);
    if (!complete) return `The ledger has ${was}. Type the balance on your statement.`;
    if (isPaidOff(after)) return 'The debt is then paid off.';
    const moves = `The balance goes from ${was} to ${money(after.ledger.balance)}.`;
    return closes.length > 0 ? `${moves} ${closing(closes)}` : moves;
};

const UpdateBalanceScreen = ({ navigation, route }) => {
    const money = useSelector(selectExactMoney);
    const debt = useOpenedDebt(route.params.debtId);
    const [id] = useState(newId);
    const form = useSavingForm({
        read: (typed) => readBalanceDraft(typed, { debt, id }),
        schema: balanceSchema,
        onSaved: ({ unlocked }) => {
            navigation.goBack();
            showBadgeToast(unlocked);
        },
    });
    return (
        <Sheet
            title={`Update the balance of ${inSentence(debt.saved.name)}`}
            onClose={() => navigation.goBack()}
        >
            <Form form={form}>
                <AmountField label="New balance" {...form.field('balance')} />
                <BalanceDateField latest={debt.today} {...form.field('date')} />
                <Caption testID="balance outcome" $tone="text">
                    {outcomeOf(form.reading, money)}
                </Caption>
            </Form>
        </Sheet>
    );
};

export default UpdateBalanceScreen;
