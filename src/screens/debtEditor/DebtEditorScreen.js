import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { DangerButton } from '../../components/DangerButton';
import { Form } from '../../forms/Form';
import { Screen } from '../../components/Screen';
import { Caption } from '../../components/text';
import { useSavingForm } from '../../forms/useSavingForm';
import { debtDeleted } from '../../store/changes';
import { selectDebt, selectExactMoney, selectRoundUpTen, selectToday } from '../../store/selectors';
import { newId } from '../../utils/newId';
import { inSentence, payoffPhrase } from '../../utils/wording';
import { DebtFields } from './DebtFields';
import { editDraft, firstDraft } from './draft';
import { figuresOf } from './figures';
import { PayoffPreview } from './PayoffPreview';
import { changeFor, previewOf } from './result';
import { debtSchema } from './schema';

const DebtEditorScreen = ({ navigation, route }) => {
    const today = useSelector(selectToday);
    const money = useSelector(selectExactMoney);
    const roundUpTen = useSelector(selectRoundUpTen);
    // The draft is compared with the debt as it was opened.
    const [debt] = useState(useSelector((state) => selectDebt(state, route.params?.debtId)));
    // Made once, so that a retry or a double tap saves the same debt again, not a second one.
    const [fresh] = useState(() => ({
        debtId: newId(),
        entryId: newId(),
        createdAt: new Date().toISOString(),
    }));
    const context = useMemo(() => ({ debt, today }), [debt, today]);

    const form = useSavingForm({
        context,
        firstDraft,
        editDraft,
        validationSchema: useMemo(() => debtSchema(context), [context]),
        toChange: (draft) => changeFor(draft, context, fresh),
        onSaved: () => navigation.popTo('Tabs', { screen: 'Ladder' }),
    });
    const figures = figuresOf(form.values, context);
    const preview = previewOf(form.values, figures, context, roundUpTen);

    // Over Save, so that the instalment stays in view above the keyboard.
    const summary = (
        <Caption $tone={preview ? 'text' : 'muted'} $centred>
            {preview
                ? `${money(preview.payment)} a month · ${payoffPhrase(preview)}`
                : figures.balance === 0
                  ? 'This debt is paid off'
                  : 'The payment shows here as you type'}
        </Caption>
    );
    return (
        <Screen title={debt ? 'Edit debt' : 'New debt'} back>
            <Form form={form} summary={summary}>
                <DebtFields
                    {...{ form, figures, today, money }}
                    preview={
                        preview && (
                            <PayoffPreview
                                preview={preview}
                                typedPayment={figures.payment}
                                money={money}
                            />
                        )
                    }
                />
                {debt && (
                    <DangerButton
                        label="Delete debt"
                        title={`Delete ${inSentence(debt.name)}?`}
                        message="The debt and all its logged payments are removed. This can’t be undone."
                        action="Delete"
                        onConfirm={() => form.save(debtDeleted(debt.id))}
                    />
                )}
            </Form>
        </Screen>
    );
};

export default DebtEditorScreen;
