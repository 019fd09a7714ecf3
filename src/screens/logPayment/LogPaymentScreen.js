import { useState } from 'react';
import { useSelector } from 'react-redux';
import { DangerButton } from '../../components/controls/DangerButton';
import { Sheet } from '../../components/frame/Sheet';
import { showBadgeToast } from '../../components/messages/toasts';
import { monthKey, movedToId } from '../../engine';
import { AmountField } from '../../forms/fields/AmountField';
import { DateField } from '../../forms/fields/DateField';
import { Form } from '../../forms/Form';
import { Pair } from '../../forms/fields/Pair';
import { editPaymentDraft, readPaymentDraft } from '../../forms/payment/draft';
import { comingOneOffs, paymentsDeleted } from '../../forms/payment/oneOffs';
import { paymentSchema } from '../../forms/payment/schema';
import { TextField } from '../../forms/fields/TextField';
import { useSavingForm } from '../../forms/useSavingForm';
import { useOpenedDebt } from '../../hooks/useOpenedDebt';
import { billsMarked } from '../../store/actions';
import {
    selectExactMoney,
    selectHousehold,
    selectMonthList,
    selectPlan,
} from '../../store/selectors';
import { formatDay } from '../../utils/dates';
import { newId } from '../../utils/newId';
import { inSentence } from '../../utils/wording';
import { Button } from '../../components/controls/Button';
import { Wrap } from '../../components/frame/layout';
import { PaymentQuestions } from './PaymentQuestions';
import { SplitPreview } from './SplitPreview';

/**
 * Its params are the `debtId`, and the `entryId` of a payment to edit. The Ladder adds `fromList`,
 * and the `draftId` under which it will look for the new payment, or the day it was `paidOffOn`.
 */
const LogPaymentScreen = ({ navigation, route: { params } }) => {
    const money = useSelector(selectExactMoney);
    const debt = useOpenedDebt(params.debtId);
    const { rows } = useSelector(selectMonthList);
    // Made once, so that a retry saves the same payment again, not a second one.
    const [id] = useState(() => params.entryId ?? params.draftId ?? newId());
    const household = useSelector(selectHousehold);
    const plan = useSelector(selectPlan);
    const context = {
        debt,
        id,
        listed: rows.find((row) => row.debt === debt),
        fromList: params.fromList,
        paidOffOn: params.paidOffOn,
        coming: comingOneOffs(household, plan),
        money,
    };

    const form = useSavingForm({
        read: (typed) => readPaymentDraft(typed, context),
        schema: paymentSchema,
        edit: editPaymentDraft,
        onSaved: ({ unlocked }) => {
            navigation.goBack();
            showBadgeToast(unlocked);
        },
    });
    const { field, onChange, reading } = form;
    const { entry, overdue, planned, automatic, texts } = reading;
    const isUndecided =
        texts.isPayoff === undefined || (automatic && texts.isAutomatic === undefined);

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
                    <DateField
                        label="Date"
                        latest={debt.today}
                        hint={reading.isOnTimeByDefault && 'As if paid on time'}
                        {...field('date')}
                    />
                </Pair>
                <Wrap>
                    {planned.length > 0 && (
                        <Button
                            label={`Plan’s ${planned.map(({ amount }) => money(amount)).join(' + ')}`}
                            onPress={() => onChange('plan', 'fill')}
                        />
                    )}
                    <Button
                        label="Pay in full"
                        disabled={Boolean(reading.includedIn)}
                        onPress={() => onChange('full', 'fill')}
                    />
                </Wrap>
                <PaymentQuestions form={form} money={money} />
                {reading.row && !reading.includedIn?.opening && !isUndecided && (
                    <SplitPreview reading={reading} money={money} />
                )}
                <Pair>
                    <TextField label="Note" placeholder="Optional" {...field('note')} />
                    <AmountField
                        label="Interest charged"
                        placeholder="Optional"
                        hint="If your statement differs"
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
                        message={`The balance and every later split are worked out again without it.${movedToId(debt) ? ' What moved to another debt stays as it is.' : ''}`}
                        action="Delete"
                        onConfirm={() => form.save(paymentsDeleted([id], household.all, plan))}
                    />
                )}
            </Form>
        </Sheet>
    );
};

export default LogPaymentScreen;
