import { useState } from 'react';
import { useSelector } from 'react-redux';
import { selectSurroundings } from '../../forms/debt/context';
import { TextField } from '../../forms/fields/TextField';
import { Form } from '../../forms/Form';
import { editOfferDraft, readOfferDraft } from '../../forms/offer/draft';
import { offerSchema } from '../../forms/offer/schema';
import { useSavingForm } from '../../forms/useSavingForm';
import { selectData, selectHousehold, selectMoney } from '../../store/selectors';
import { newId } from '../../utils/newId';
import { Comparison } from './Comparison';
import { DebtPicker } from './DebtPicker';
import { OfferFields } from './OfferFields';
import { OfferTips } from './OfferTips';
import { Summary } from './Summary';
import { TakeDialog } from './TakeDialog';

export const OfferForm = ({ debtId, kept, onRecorded }) => {
    const data = useSelector(selectData);
    const household = useSelector(selectHousehold);
    const surroundings = useSelector(selectSurroundings);
    const money = useSelector(selectMoney);
    const [confirming, setConfirming] = useState(false);
    const [fresh] = useState(() => ({
        debtId: newId(),
        entryId: newId(),
        createdAt: new Date().toISOString(),
    }));

    const form = useSavingForm({
        read: (typed) =>
            readOfferDraft(
                { ...kept, ...typed },
                { ...surroundings, data, household, debtId, fresh },
            ),
        schema: offerSchema,
        edit: editOfferDraft,
        onSaved: (_, { typed }) => onRecorded({ typed, recordedId: fresh.debtId }),
    });
    const { reading } = form;
    return (
        <Form
            form={form}
            summary={<Summary reading={reading} money={money} />}
            label="Take this offer"
            onSubmit={() => setConfirming(form.check())}
        >
            <DebtPicker form={form} />
            <OfferFields form={form} />
            {reading.columns && <Comparison reading={reading} money={money} />}
            <TextField
                label="Name"
                hint="For the new debt, if you take it"
                replaces={reading.typed.name === undefined}
                {...form.field('name')}
            />
            <OfferTips kind={reading.texts.kind} />
            {confirming && reading.columns && (
                <TakeDialog form={form} onClose={() => setConfirming(false)} />
            )}
        </Form>
    );
};
