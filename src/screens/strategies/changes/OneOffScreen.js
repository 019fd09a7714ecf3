import { useState } from 'react';
import { useSelector } from 'react-redux';
import { SwitchRow } from '../../../components/controls/SwitchRow';
import { monthOf } from '../../../engine';
import { AmountField } from '../../../forms/fields/AmountField';
import { Pair } from '../../../forms/fields/Pair';
import { TextField } from '../../../forms/fields/TextField';
import { newOneOff, ONE_OFF_SCHEMA, readOneOffDraft } from '../../../forms/plan/oneOff';
import { useSavingForm } from '../../../forms/useSavingForm';
import { oneOffDeleted } from '../../../store/actions';
import { selectHousehold, selectPlan } from '../../../store/selectors';
import { newId } from '../../../utils/newId';
import { DeleteItem, ItemMonth, ItemSheet } from './ItemSheet';
import { storedMonthName } from '../planWording';

const OneOffScreen = ({ navigation, route }) => {
    const household = useSelector(selectHousehold);
    const { oneOffs } = useSelector(selectPlan);
    const thisMonth = monthOf(household.today);
    const [saved] = useState(() => oneOffs.find(({ id }) => id === route.params?.id));
    const [before] = useState(() => saved ?? newOneOff(newId(), thisMonth + 1));
    const form = useSavingForm({
        read: (typed) => readOneOffDraft(household, before, typed),
        schema: ONE_OFF_SCHEMA,
        onSaved: () => navigation.goBack(),
    });
    const { texts, coming } = form.reading;
    return (
        <ItemSheet title={saved ? 'Edit one-off' : 'New one-off'} form={form}>
            <Pair>
                <AmountField label="Amount" replaces {...form.field('amount')} />
                <TextField label="Name" placeholder="Optional" {...form.field('name')} />
            </Pair>
            {saved && coming && (
                <SwitchRow
                    label="Already sent"
                    hint={`Stops ${storedMonthName(coming)} asking for it again. Log the payment too.`}
                    value={texts.isSent}
                    onChange={(isSent) => form.onChange(isSent, 'isSent')}
                />
            )}
            <ItemMonth form={form} earliest={Math.min(thisMonth, monthOf(before.month))} />
            <SwitchRow
                label="Every year"
                hint="In the same month, until you are debt-free"
                value={texts.yearly}
                onChange={(yearly) => form.onChange(yearly, 'yearly')}
            />
            {saved && (
                <DeleteItem
                    noun="one-off"
                    item={{ ...saved, kind: 'oneOff' }}
                    onConfirm={() => form.save(oneOffDeleted(saved.id))}
                />
            )}
        </ItemSheet>
    );
};

export default OneOffScreen;
