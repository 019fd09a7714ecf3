import { useState } from 'react';
import { useSelector } from 'react-redux';
import { DangerButton } from '../../components/controls/DangerButton';
import { Sheet } from '../../components/frame/Sheet';
import { SwitchRow } from '../../components/controls/SwitchRow';
import { showBadgeToast } from '../../components/messages/toasts';
import { monthKey } from '../../engine';
import { AmountField } from '../../forms/fields/AmountField';
import { ChoiceField } from '../../forms/fields/ChoiceField';
import { DateField } from '../../forms/fields/DateField';
import { Form } from '../../forms/Form';
import { Pair } from '../../forms/fields/Pair';
import { editPaymentDraft, EXTRA, readPaymentDraft } from '../../forms/payment/draft';
import { paymentSchema } from '../../forms/payment/schema';
import { TextField } from '../../forms/fields/TextField';
import { useSavingForm } from '../../forms/useSavingForm';
import { useOpenedDebt } from '../../hooks/useOpenedDebt';
import { billsMarked, entriesDeleted } from '../../store/actions';
import { selectExactMoney, selectMonthList } from '../../store/selectors';
import { formatDay, formatDayOfYear } from '../../utils/dates';
import { newId } from '../../utils/newId';
import { inSentence } from '../../utils/wording';
import { Button } from '../../components/controls/Button';
import { Wrap } from '../../components/frame/layout';
import { SplitPreview } from './SplitPreview';

const billOptions = (bills) => [
    ...bills.map(({ month, due }) => ({
        value: monthKey(month),
        label: `${formatDayOfYear(due)} bill`,
    })),
    { value: EXTRA, label: 'Extra' },
];

const LogPaymentScreen = ({ navigation, route: { params } }) => {
    const money = useSelector(selectExactMoney);
    const debt = useOpenedDebt(params.debtId);
    const { rows } = useSelector(selectMonthList);
    // Made once, so that a retry saves the same payment again, not a second one.
    const [id] = useState(() => params.entryId ?? newId());
    const listed = params.entryId ? null : rows.find((row) => row.debt === debt && row.left > 0);

    const form = useSavingForm({
        read: (typed) =>
            readPaymentDraft(typed, { debt, id, listed, fromList: params.fromList, money }),
        schema: paymentSchema,
        edit: editPaymentDraft,
        onSaved: ({ unlocked }) => {
            navigation.goBack();
            showBadgeToast(unlocked);
        },
    });
    const { field, onChange, reading } = form;
    const { entry, overdue, context } = reading;

    return (
        <Sheet
            title={`${entry ? 'Edit' : 'Log'} payment to ${inSentence(debt.saved.name)}`}
            onClose={() => navigation.goBack()}
        >
            <Form form={form}>
                <Pair wide>
                    <AmountField
                        label="Amount"
                        replaces={Boolean(reading.fill)}
                        {...field('amount')}
                    />
                    <DateField label="Date" latest={debt.today} {...field('date')} />
                </Pair>
                <Wrap>
                    {context.listed && (
                        <Button
                            label={`Plan’s ${money(context.listed.left)}`}
                            onPress={() => onChange('plan', 'fill')}
                        />
                    )}
                    <Button
                        label="Pay in full"
                        disabled={Boolean(reading.includedIn)}
                        onPress={() => onChange('full', 'fill')}
                    />
                </Wrap>
                {reading.mayBePayoff && (
                    <SwitchRow
                        label="This is my lender’s payoff"
                        hint="It clears the debt. The difference counts as interest."
                        value={reading.texts.isPayoff}
                        onChange={(value) => onChange(value, 'isPayoff')}
                    />
                )}
                <ChoiceField
                    label="Counts toward"
                    options={billOptions(reading.bills)}
                    {...field('bill')}
                />
                {reading.row && !reading.includedIn?.opening && (
                    <SplitPreview reading={reading} money={money} />
                )}
                <Pair>
                    <TextField label="Note" placeholder="Optional" {...field('note')} />
                    <AmountField
                        label="Stated interest"
                        placeholder="Optional"
                        hint="Your lender’s figure"
                        {...field('interest')}
                    />
                </Pair>
                {overdue && (
                    <DangerButton
                        icon="close-circle-outline"
                        label="Close as missed"
                        title={`Close the bill of ${formatDay(overdue.due)} as missed?`}
                        message="It is no longer asked for. Its interest is still owed."
                        action="Close bill"
                        onConfirm={() =>
                            form.save(
                                billsMarked({
                                    debtId: debt.id,
                                    bills: [monthKey(overdue.month)],
                                    missed: true,
                                }),
                            )
                        }
                    />
                )}
                {entry && (
                    <DangerButton
                        label="Delete payment"
                        title="Delete this payment?"
                        message="The balance and every later split are worked out again without it."
                        action="Delete"
                        onConfirm={() => form.save(entriesDeleted([id]))}
                    />
                )}
            </Form>
        </Sheet>
    );
};

export default LogPaymentScreen;
