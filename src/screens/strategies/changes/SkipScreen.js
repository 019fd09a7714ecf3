import { useState } from 'react';
import { useSelector } from 'react-redux';
import { Button } from '../../../components/controls/Button';
import { Caption } from '../../../components/display/text';
import { nextToSkip, readSkip, SKIP_SCHEMA, skipEnded } from '../../../forms/plan/skip';
import { useSavingForm } from '../../../forms/useSavingForm';
import { selectHousehold, selectPlan } from '../../../store/selectors';
import { ItemMonth, ItemSheet } from './ItemSheet';

const SkipScreen = ({ navigation, route }) => {
    const household = useSelector(selectHousehold);
    const plan = useSelector(selectPlan);
    const saved = route.params?.id;
    const [month] = useState(() => saved ?? nextToSkip(household, plan));
    const form = useSavingForm({
        read: (typed) => readSkip({ month, saved }, typed),
        schema: SKIP_SCHEMA,
        onSaved: () => navigation.goBack(),
    });
    return (
        <ItemSheet title={saved ? 'Skipped month' : 'Month to skip'} form={form}>
            <Caption>Every bill is still paid. The extra and rollover stop for that month.</Caption>
            <ItemMonth form={form} earliest={household.startMonth} />
            {saved && <Button label="Don’t skip it" onPress={() => form.save(skipEnded(saved))} />}
        </ItemSheet>
    );
};

export default SkipScreen;
