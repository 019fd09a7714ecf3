import { useDeferredValue, useState } from 'react';
import { useSelector } from 'react-redux';
import { object } from 'yup';
import { DangerButton } from '../../../components/controls/DangerButton';
import { MonthPicker } from '../../../components/controls/MonthPicker';
import { Sheet } from '../../../components/frame/Sheet';
import { SwitchRow } from '../../../components/controls/SwitchRow';
import { Strong } from '../../../components/display/text';
import { MAX_MONTHS, monthKey, monthOf, projectPlan, withItem } from '../../../engine';
import { AmountField } from '../../../forms/fields/AmountField';
import { extraText, readOneOff } from '../../../forms/readers';
import { Form } from '../../../forms/Form';
import { readable } from '../../../forms/rules';
import { useSavingForm } from '../../../forms/useSavingForm';
import { useLive } from '../../../hooks/useLive';
import { oneOffDeleted, oneOffSaved } from '../../../store/actions';
import { selectHousehold, selectMoney, selectPlan } from '../../../store/selectors';
import { newId } from '../../../utils/newId';
import { oneOffTitle, oneOffVerdict } from './oneOffWording';

const SCHEMA = object({ amount: readable(readOneOff) });
// Or a longer answer would lift the sheet, and the months with it.
const TWO_LINES = { minHeight: 44 };

const readOver = (before, typed) => {
    const texts = { ...before, amount: extraText(before.amount), ...typed };
    const oneOff = { ...texts, amount: readOneOff(texts.amount).value };
    return { texts, oneOff, action: oneOffSaved(oneOff) };
};

const verdictOn = (oneOff, household, stored, money) => {
    if (!oneOff.amount || household.debts.length === 0)
        return { tone: 'muted', text: 'Enter an amount to see what it saves' };
    const plan = { ...stored, oneOffs: withItem(stored.oneOffs, oneOff) };
    return oneOffVerdict(oneOff, { household, plan, active: projectPlan(household, plan) }, money);
};

const Preview = ({ oneOff, household, plan, money }) => {
    const { tone, text } = verdictOn(useDeferredValue(oneOff), household, plan, money);
    return (
        <Strong testID="one-off saving" $tone={tone} style={TWO_LINES} {...useLive(text)}>
            {text}
        </Strong>
    );
};

const OneOffScreen = ({ navigation, route }) => {
    const household = useSelector(selectHousehold);
    const plan = useSelector(selectPlan);
    const money = useSelector(selectMoney);
    const thisMonth = monthOf(household.today);
    const [before] = useState(
        () =>
            plan.oneOffs.find(({ id }) => id === route.params?.id) ?? {
                id: newId(),
                month: monthKey(thisMonth + 1),
                amount: 0,
                yearly: false,
                name: null,
                sent: [],
            },
    );
    const isNew = before.amount === 0;
    const close = () => navigation.goBack();
    const form = useSavingForm({
        read: (typed) => readOver(before, typed),
        schema: SCHEMA,
        onSaved: close,
    });
    const { oneOff } = form.reading;
    return (
        <Sheet title={isNew ? 'New one-off extra' : 'Edit one-off extra'} onClose={close}>
            <Form form={form} summary={<Preview {...{ oneOff, household, plan, money }} />}>
                <AmountField label="Amount" replaces {...form.field('amount')} />

                <MonthPicker
                    value={monthOf(oneOff.month)}
                    earliest={Math.min(thisMonth, monthOf(before.month))}
                    latest={thisMonth + MAX_MONTHS - 1}
                    onChange={(month) => form.onChange(monthKey(month), 'month')}
                />

                <SwitchRow
                    label="Every year"
                    hint="In the same month, until you are debt-free"
                    value={oneOff.yearly}
                    onChange={(yearly) => form.onChange(yearly, 'yearly')}
                />
                {!isNew && (
                    <DangerButton
                        label="Delete one-off"
                        title="Delete this one-off?"
                        message={`${oneOffTitle(before, money)} will leave your plan. Payments that you have logged stay.`}
                        action="Delete"
                        onConfirm={() => form.save(oneOffDeleted(before.id))}
                    />
                )}
            </Form>
        </Sheet>
    );
};

export default OneOffScreen;
