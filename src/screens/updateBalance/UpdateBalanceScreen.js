import { Sheet } from '../../components/frame/Sheet';
import { Caption } from '../../components/display/text';
import { NeverClears } from '../../components/messages/NeverClears';
import { showBadgeToast } from '../../components/messages/toasts';
import { isActive, movedToId, projectDebt } from '../../engine';
import { balanceSchema, readBalanceDraft } from '../../forms/balance/draft';
import { effectsOf } from '../../forms/debt/effects';
import { needsOf } from '../../forms/debt/needs';
import { useEditorContext } from '../../forms/debt/useEditorContext';
import { AmountField } from '../../forms/fields/AmountField';
import { BalanceDateField } from '../../forms/fields/BalanceDateField';
import { BalanceQuestions } from '../../forms/fields/BalanceQuestions';
import { Form } from '../../forms/Form';
import { useSavingForm } from '../../forms/useSavingForm';
import { inSentence } from '../../utils/wording';

const outcomeOf = (reading, request, money) => {
    const { context, debt, complete } = reading;
    const was = money(context.debt.ledger.balance);
    if (!complete) return `The app has ${was}. Type the balance on your statement.`;
    if (request) return `${request}.`;
    if (!isActive(debt) && !movedToId(debt)) return 'The debt is then paid off.';
    return effectsOf(reading, money).join(' ') || `The balance stays at ${was}.`;
};

const UpdateBalanceScreen = ({ navigation, route }) => {
    const { context, money } = useEditorContext(route.params.debtId);
    const form = useSavingForm({
        read: (typed) => readBalanceDraft(typed, { ...context, id: context.fresh.entryId }),
        schema: balanceSchema,
        onSaved: ({ unlocked }) => {
            navigation.goBack();
            showBadgeToast(unlocked);
        },
    });
    const { debt, complete } = form.reading;
    const { request } = needsOf(form.reading, balanceSchema);
    const summary = (
        <Caption testID="balance outcome" $tone="text" $centred>
            {outcomeOf(form.reading, request, money)}
        </Caption>
    );
    return (
        <Sheet
            title={`Update the balance of ${inSentence(debt.saved.name)}`}
            onClose={() => navigation.goBack()}
        >
            <Form form={form} summary={summary}>
                <AmountField label="New balance" {...form.field('balance')} />
                <BalanceDateField latest={context.today} {...form.field('date')} />
                <BalanceQuestions form={form} money={money} />
                {complete && !request && isActive(debt) && (
                    <NeverClears debt={debt} own={projectDebt(debt)} money={money} standing />
                )}
            </Form>
        </Sheet>
    );
};

export default UpdateBalanceScreen;
