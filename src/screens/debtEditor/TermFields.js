import { AmountField } from '../../forms/fields/AmountField';
import { ChoiceField } from '../../forms/fields/ChoiceField';
import { Pair } from '../../forms/fields/Pair';
import { TextField } from '../../forms/fields/TextField';

// The terms that some types show among their main fields, and the others under "More terms".

const BASES = [
    {
        value: 'nominal',
        label: 'Nominal',
        hint: 'As in the US. UK and EU loans quote an effective rate, and Canadian mortgages a half-yearly one.',
    },
    {
        value: 'effective',
        label: 'Effective',
        hint: 'With compounding, as on UK and EU loans and cards.',
    },
    {
        value: 'halfYearly',
        label: 'Half-yearly',
        hint: 'Compounded twice a year: Canadian mortgages.',
    },
];

const CHARGING = [
    {
        value: false,
        label: 'By the day',
        hint: 'By the day, paying later costs more. For most US mortgages, choose “By the month”.',
    },
    {
        value: true,
        label: 'By the month',
        hint: 'By the month, the interest is the same whichever day you pay.',
    },
];

const FORMULAS = [
    { value: 'fixed', label: 'Fixed', hint: 'You pay the same each month.' },
    {
        value: 'plusInterest',
        label: 'Percent + interest',
        hint: 'A falling minimum: a share of the balance, plus the month’s interest.',
    },
    {
        value: 'share',
        label: 'Percent of balance',
        hint: 'A falling minimum: a share of the balance, with interest taken out of it.',
    },
];

const ESCROW = [
    { value: true, label: 'Yes, it includes escrow' },
    { value: false, label: 'No, it all repays' },
];

export const RateBasisField = (props) => (
    <ChoiceField label="The APR is" options={BASES} {...props} />
);

export const ChargingField = (props) => (
    <ChoiceField label="How does your lender charge interest?" options={CHARGING} {...props} />
);

export const SpendingField = (props) => (
    <AmountField
        label="New charges a month"
        placeholder="0"
        hint="What you still put on it in a usual month."
        {...props}
    />
);

export const MinimumFields = ({ form: { field, reading } }) => (
    <>
        <ChoiceField label="How the payment is set" options={FORMULAS} {...field('formula')} />
        {reading.texts.formula !== 'fixed' && (
            <Pair>
                <TextField
                    label="Share of balance"
                    inputMode="decimal"
                    unit="%"
                    {...field('share')}
                />
                <AmountField label="At least" {...field('floor')} />
            </Pair>
        )}
    </>
);

export const EscrowField = ({ form: { field, reading } }) => {
    const { escrow, texts } = reading;
    const hint = escrow.isWorkedOut ? 'The rest of your bill' : 'Tax and insurance';
    return (
        <AmountField
            label="Escrow and fees"
            placeholder={texts.includesEscrow && escrow.asks ? undefined : '0'}
            hint={hint}
            replaces={escrow.isWorkedOut}
            {...field('escrow')}
        />
    );
};

const escrowHint = ({ reading: { texts, escrow, schedule }, needs }, money) => {
    if (!texts.includesEscrow || needs.withheld.includes('escrow')) return undefined;
    if (escrow.deducted > 0) {
        return `${money(escrow.repays)} repays the debt, and ${money(escrow.deducted)} is escrow.`;
    }
    return `Type the escrow on your statement${schedule.isTypical ? ', or the months left' : ''}.`;
};

export const EscrowQuestion = ({ form: { field, reading, needs }, money }) =>
    reading.escrow.asks && (
        <ChoiceField
            label={`Does the ${money(reading.payment.amount)} include escrow or fees?`}
            options={ESCROW}
            hint={escrowHint({ reading, needs }, money)}
            {...field('includesEscrow')}
        />
    );
