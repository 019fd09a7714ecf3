import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { Screen } from '../../components/frame/Screen';
import { Caption } from '../../components/display/text';
import { showBadgeToast } from '../../components/messages/toasts';
import { DEBT_TYPES } from '../../constants/catalog';
import { isActive, movedToId, projectDebt } from '../../engine';
import { readDebtDraft } from '../../forms/debt/draft';
import { editDebtDraft } from '../../forms/debt/edits';
import { needsOf } from '../../forms/debt/needs';
import { debtSchema } from '../../forms/debt/schema';
import { useEditorContext } from '../../forms/debt/useEditorContext';
import { Form } from '../../forms/Form';
import { useSavingForm } from '../../forms/useSavingForm';
import { selectDebt } from '../../store/selectors';
import { CardFields, OptionalCardFields } from './CardFields';
import { DeleteDebt } from './DeleteDebt';
import { LoanFields } from './LoanFields';
import { PayoffPreview } from './PayoffPreview';
import { summaryOf } from './summary';
import { Terms } from './Terms';
import { TextField } from '../../forms/fields/TextField';
import { TypePicker } from './TypePicker';

/** The form with what it `needs`, and with no text in the fields that wait on that. */
const withNeeds = (form) => {
    const needs = needsOf(form.reading, debtSchema);
    const field = (name) => ({
        ...form.field(name),
        ...(needs.withheld.includes(name) && { value: '' }),
    });
    return { ...form, needs, field };
};

const DebtForm = ({ debtId }) => {
    const navigation = useNavigation();
    const { context, money } = useEditorContext(debtId);
    const { debt } = context;

    const saving = useSavingForm({
        read: (typed) => readDebtDraft(typed, context),
        schema: debtSchema,
        edit: editDebtDraft,
        onSaved: ({ unlocked }) => {
            navigation.popTo('Tabs', { screen: 'Ladder' });
            showBadgeToast(unlocked);
        },
    });
    const form = withNeeds(saving);
    const { reading, needs } = form;
    const movedTo = useSelector((state) => selectDebt(state, movedToId(reading.debt))?.saved.name);
    const { isCard } = DEBT_TYPES.get(reading.texts.type);
    const hasPayoff = reading.complete && !needs.request && isActive(reading.debt);
    const preview = hasPayoff ? projectDebt(reading.debt) : null;

    // Over Save, so that the instalment stays in view above the keyboard.
    const summary = (
        <Caption $tone={preview ? 'text' : 'muted'} $centred>
            {summaryOf(form, { preview, movedTo, money })}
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
