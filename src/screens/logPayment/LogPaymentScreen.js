import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { DangerButton } from '../../components/DangerButton';
import { DateField } from '../../forms/DateField';
import { Form } from '../../forms/Form';
import { TextField } from '../../forms/TextField';
import { showBadgeToast } from '../../components/toasts';
import { useSavingForm } from '../../forms/useSavingForm';
import { entryDeleted, paymentSaved } from '../../store/changes';
import { selectDebt, selectExactMoney, selectToday } from '../../store/selectors';
import { newId } from '../../utils/newId';
import { inSentence } from '../../utils/wording';
import {
    editDraft,
    firstDraft,
    includedIn,
    paymentOf,
    paymentSchema,
    replayWith,
} from './paymentDraft';
import { Sheet } from '../../components/Sheet';
import { SplitPreview } from './SplitPreview';

const LogPaymentScreen = ({ navigation, route: { params } }) => {
    const today = useSelector(selectToday);
    const money = useSelector(selectExactMoney);
    // The draft is checked against the ledger as it was opened.
    const [debt] = useState(useSelector((state) => selectDebt(state, params.debtId)));
    // Made once, so that a retry or a double tap saves the same payment again, not a second one.
    const [id] = useState(() => params.entryId ?? newId());
    const context = useMemo(
        () => ({ debt, id, today, entry: debt.entries.find((entry) => entry.id === id) }),
        [debt, id, today],
    );

    const form = useSavingForm({
        context,
        firstDraft,
        editDraft,
        validationSchema: useMemo(() => paymentSchema(context, money), [context, money]),
        toChange: (draft) => paymentSaved(paymentOf(draft, context)),
        onSaved: ({ unlocked }) => {
            navigation.goBack();
            showBadgeToast(unlocked);
        },
    });
    const replay = replayWith(form.values, context);
    const laterBalance = includedIn(form.values.date, context);

    return (
        <Sheet
            title={`${context.entry ? 'Edit' : 'Log'} payment to ${inSentence(debt.name)}`}
            onClose={() => navigation.goBack()}
        >
            <Form form={form}>
                <TextField
                    label="Amount"
                    inputMode="decimal"
                    replaces={Boolean(form.values.follows)}
                    {...form.field('amount')}
                />
                {replay && !replay.refused && (
                    <SplitPreview {...replay} laterBalance={laterBalance} money={money} />
                )}
                <Button
                    label="Pay in full"
                    disabled={Boolean(laterBalance)}
                    onPress={() => form.onChange('full', 'follows')}
                />
                <DateField label="Date" latest={today} {...form.field('date')} />
                <TextField label="Note" placeholder="Optional" {...form.field('note')} />
                {context.entry && (
                    <DangerButton
                        label="Delete payment"
                        title="Delete this payment?"
                        message="The balance and every later split are worked out again without it."
                        action="Delete"
                        onConfirm={() => form.save(entryDeleted(id))}
                    />
                )}
            </Form>
        </Sheet>
    );
};

export default LogPaymentScreen;
