import { Caption } from '../../components/display/text';
import { isPaidOff } from '../../engine';
import { ChoiceField } from '../../forms/fields/ChoiceField';
import { DateField } from '../../forms/fields/DateField';
import { FieldGroup } from '../../forms/fields/FieldGroup';
import { Pair, useStacked } from '../../forms/fields/Pair';
import { TextField } from '../../forms/fields/TextField';
import { Suggestion } from './Suggestion';
import { RateBasisField } from './TermFields';
import { leadsWith } from './usualTerms';

const RATE_WAS = [
    { value: 'changed', label: 'Changed on a date', hint: 'Payments before it stay as they are.' },
    {
        value: 'wrong',
        label: 'Wrong from the start',
        hint: 'Every logged payment is split again at the new rate.',
    },
];

const AprField = ({ form: { field, reading }, hint }) => (
    <TextField
        label="APR"
        inputMode="decimal"
        unit="%"
        hint={hint}
        replaces={reading.rate.isTypical || reading.rate.isWorkedOut}
        {...field('apr')}
    />
);

/**
 * The APR, paired with the field `before` or `after` it. How it is quoted stands right under it,
 * and comes into view with it.
 */
export const RateLine = ({ form, hint, wide, before, after }) => {
    const stacked = useStacked(wide);
    return (
        <>
            {stacked && before}
            <FieldGroup>
                <Pair wide={wide}>
                    {!stacked && before}
                    <AprField form={form} hint={hint} />
                    {!stacked && after}
                </Pair>
                {leadsWith(form.reading, 'rateBasis') && (
                    <RateBasisField {...form.field('rateBasis')} />
                )}
            </FieldGroup>
            {stacked && after}
        </>
    );
};

export const TermField = ({ form: { field, reading }, hint }) =>
    !reading.debt.saved.minimum && (
        <TextField
            label="Months left"
            inputMode="numeric"
            hint={hint}
            replaces={reading.schedule.isTypical}
            {...field('term')}
        />
    );

const typicalLead = ({ rate, schedule }) => {
    if (rate.isTypical) return schedule.isTypical ? 'Typical figures. ' : 'A typical rate. ';
    return schedule.isTypical ? 'A typical term. ' : '';
};

const wantedRate = (reading) =>
    leadsWith(reading, 'rateBasis')
        ? 'Type the rate as your lender quotes it.'
        : 'Use your interest rate, not an APR with fees.';

/** Under a loan's rate and term: what the APR field wants, or the offer to work it out. */
export const RateHelp = ({ form: { field, reading, onChange } }) => {
    if (reading.debt.saved.minimum || isPaidOff(reading.debt)) return null;
    if (reading.rate.isWorkedOut) {
        return (
            <Caption $tone="highlight">
                {field('apr').value
                    ? 'The rate is worked out from the balance, months left and payment. Type over it to use another.'
                    : 'Type the balance, months left and payment, and the rate shows here.'}
            </Caption>
        );
    }
    return (
        <Suggestion
            kind="quiet"
            label="Work out the rate"
            name="apr"
            value={null}
            onChange={onChange}
        >
            {`${typicalLead(reading)}${wantedRate(reading)}`}
        </Suggestion>
    );
};

/** Since when a new rate holds. */
export const RateDetails = ({ form: { field, reading } }) => (
    <>
        {reading.rate.asksWhen && (
            <ChoiceField label="The rate" options={RATE_WAS} {...field('rateWas')} />
        )}
        {reading.rate.dated && (
            <DateField
                label="Rate changed on"
                latest={reading.context.today}
                {...field('rateDate')}
            />
        )}
    </>
);
