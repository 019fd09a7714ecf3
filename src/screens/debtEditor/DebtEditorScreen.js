import { useNavigation } from '@react-navigation/native';
import { Screen } from '../../components/frame/Screen';
import { Caption } from '../../components/display/text';
import { showBadgeToast } from '../../components/messages/toasts';
import { DEBT_TYPES } from '../../constants/catalog';
import { isActive, projectDebt } from '../../engine';
import { readDebtDraft } from '../../forms/debt/draft';
import { editDebtDraft } from '../../forms/debt/edits';
import { debtSchema } from '../../forms/debt/schema';
import { useEditorContext } from '../../forms/debt/useEditorContext';
import { Form } from '../../forms/Form';
import { useSavingForm } from '../../forms/useSavingForm';
import { CardFields, OptionalCardFields } from './CardFields';
import { DeleteDebt } from './DeleteDebt';
import { LoanFields } from './LoanFields';
import { PayoffPreview } from './PayoffPreview';
import { summaryOf } from './summary';
import { Terms } from './Terms';
import { TextField } from '../../forms/fields/TextField';
import { TypePicker } from './TypePicker';

const DebtForm = ({ debtId }) => {
    const navigation = useNavigation();
    const { context, money } = useEditorContext(debtId);
    const { debt } = context;

    const form = useSavingForm({
        read: (typed) => readDebtDraft(typed, context),
        schema: debtSchema,
        edit: editDebtDraft,
        onSaved: ({ unlocked }) => {
            navigation.popTo('Tabs', { screen: 'Ladder' });
            showBadgeToast(unlocked);
        },
    });
    const { reading } = form;
    const { isCard } = DEBT_TYPES.get(reading.texts.type);
    const hasPayoff = reading.complete && !reading.escrow.isInDoubt && isActive(reading.debt);
    const preview = hasPayoff ? projectDebt(reading.debt) : null;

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
            {isCard ? (
                <CardFields form={form} money={money} />
            ) : (
                <LoanFields form={form} money={money} />
            )}
            {preview && <PayoffPreview reading={reading} preview={preview} money={money} />}
            <Terms form={form} money={money} />
            {isCard && <OptionalCardFields form={form} money={money} />}
            {debt && <DeleteDebt debt={debt} form={form} />}
        </Form>
    );
};

const DebtEditorScreen = ({ route: { params } }) => (
    <Screen title={params?.debtId ? 'Edit debt' : 'New debt'} back>
        <DebtForm debtId={params?.debtId} />
    </Screen>
);

export default DebtEditorScreen;
