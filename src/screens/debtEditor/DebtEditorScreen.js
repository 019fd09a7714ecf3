import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { DangerButton } from '../../components/controls/DangerButton';
import { Screen } from '../../components/frame/Screen';
import { Caption } from '../../components/display/text';
import { showBadgeToast } from '../../components/messages/toasts';
import { isActive, isPaidOff, projectDebt } from '../../engine';
import { readDebtDraft } from '../../forms/debt/draft';
import { editDebtDraft } from '../../forms/debt/edits';
import { debtSchema } from '../../forms/debt/schema';
import { Form } from '../../forms/Form';
import { useSavingForm } from '../../forms/useSavingForm';
import { useOpenedDebt } from '../../hooks/useOpenedDebt';
import { debtDeleted } from '../../store/actions';
import { selectExactMoney, selectRoundUpTen, selectToday } from '../../store/selectors';
import { newId } from '../../utils/newId';
import { inSentence } from '../../utils/wording';
import { BalanceFields } from './BalanceFields';
import { LoanFields } from './LoanFields';
import { PayoffPreview } from './PayoffPreview';
import { summaryOf } from './summary';
import { Terms } from './Terms';
import { TextField } from '../../forms/fields/TextField';
import { TypePicker } from './TypePicker';

const deleteWarning = (debt) =>
    isPaidOff(debt) && debt.saved.rollsOver
        ? 'The debt and all its logged payments are removed, and its freed payment stops rolling over. This can’t be undone.'
        : 'The debt and all its logged payments are removed, and its payment leaves your plan. This can’t be undone.';

const DebtForm = ({ debtId }) => {
    const navigation = useNavigation();
    const today = useSelector(selectToday);
    const money = useSelector(selectExactMoney);
    const roundUpTen = useSelector(selectRoundUpTen);
    const debt = useOpenedDebt(debtId);
    const [opened] = useState(() => ({
        openedOn: today,
        fresh: { debtId: newId(), entryId: newId(), createdAt: new Date().toISOString() },
    }));

    const form = useSavingForm({
        read: (typed) => readDebtDraft(typed, { ...opened, debt, today, roundUpTen }),
        schema: debtSchema,
        edit: editDebtDraft,
        onSaved: ({ unlocked }) => {
            navigation.popTo('Tabs', { screen: 'Ladder' });
            showBadgeToast(unlocked);
        },
    });
    const { reading } = form;
    const preview = reading.complete && isActive(reading.debt) ? projectDebt(reading.debt) : null;

    // Over Save, so that the instalment stays in view above the keyboard.
    const summary = (
        <Caption $tone={preview ? 'text' : 'muted'} $centred>
            {summaryOf(reading, preview, money)}
        </Caption>
    );
    return (
        <Form form={form} summary={summary}>
            <TextField label="Name" placeholder="Such as Visa or Car" {...form.field('name')} />
            <TypePicker value={reading.texts.type} onChange={form.onChange} />
            <BalanceFields form={form} />
            <LoanFields form={form} money={money} />
            {preview && <PayoffPreview reading={reading} preview={preview} money={money} />}
            <Terms form={form} money={money} />
            {debt && (
                <DangerButton
                    label="Delete debt"
                    title={`Delete ${inSentence(debt.saved.name)}?`}
                    message={deleteWarning(debt)}
                    action="Delete"
                    onConfirm={() => form.save(debtDeleted(debt.id))}
                />
            )}
        </Form>
    );
};

const DebtEditorScreen = ({ route: { params } }) => (
    <Screen title={params?.debtId ? 'Edit debt' : 'New debt'} back>
        <DebtForm debtId={params?.debtId} />
    </Screen>
);

export default DebtEditorScreen;
