import { useState } from 'react';
import { useSelector } from 'react-redux';
import { Chips } from '../../../components/controls/Chips';
import { Caption } from '../../../components/display/text';
import { AmountField } from '../../../forms/fields/AmountField';
import {
    BUDGET_CHANGE_SCHEMA,
    newBudgetChange,
    readBudgetChange,
} from '../../../forms/plan/budgetChange';
import { useSavingForm } from '../../../forms/useSavingForm';
import { budgetChangeDeleted } from '../../../store/actions';
import { selectHousehold, selectMoney, selectPlan } from '../../../store/selectors';
import { newId } from '../../../utils/newId';
import { DeleteItem, ItemMonth, ItemSheet } from './ItemSheet';
import { itemTitle } from './itemWording';
import { storedMonthName } from '../planWording';

const HELD = [
    { value: 'extra', label: 'Monthly extra' },
    { value: 'total', label: 'Monthly total' },
];

const BudgetChangeScreen = ({ navigation, route }) => {
    const household = useSelector(selectHousehold);
    const plan = useSelector(selectPlan);
    const money = useSelector(selectMoney);
    const [saved] = useState(() => plan.budgetChanges.find(({ id }) => id === route.params?.id));
    const [before] = useState(() => saved ?? newBudgetChange(newId(), household, plan));
    const form = useSavingForm({
        read: (typed) => readBudgetChange(plan, before, typed),
        schema: BUDGET_CHANGE_SCHEMA,
        onSaved: () => navigation.goBack(),
    });
    const { texts, replaces } = form.reading;
    return (
        <ItemSheet title={saved ? 'Edit the change' : 'A new amount'} form={form}>
            <Chips
                label="What to set"
                options={HELD}
                value={texts.holds}
                onChange={(holds) => form.onChange(holds, 'holds')}
            />
            <AmountField label="New amount" replaces {...form.field('amount')} />
            <ItemMonth form={form} earliest={household.startMonth + 1} />
            <Caption>
                {replaces
                    ? `This replaces “${itemTitle({ ...replaces, kind: 'change' }, money)}”.`
                    : `Every month from ${storedMonthName(texts.month)} on.`}
            </Caption>
            {saved && (
                <DeleteItem
                    noun="change"
                    item={{ ...saved, kind: 'change' }}
                    onConfirm={() => form.save(budgetChangeDeleted(saved.id))}
                />
            )}
        </ItemSheet>
    );
};

export default BudgetChangeScreen;
