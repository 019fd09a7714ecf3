import { useSelector } from 'react-redux';
import { Caption } from '../../components/display/text';
import { asPlanned } from '../../engine';
import { AmountField } from '../../forms/fields/AmountField';
import { ChoiceField } from '../../forms/fields/ChoiceField';
import { Pair } from '../../forms/fields/Pair';
import { TextField } from '../../forms/fields/TextField';
import { rateText } from '../../forms/readers';
import { selectExactMoney } from '../../store/selectors';
import { formatApr } from '../../utils/money';
import { counted } from '../../utils/wording';
import { Suggestion } from '../debtEditor/Suggestion';
import { MinimumFields } from '../debtEditor/TermFields';

const KINDS = [
    { value: 'loan', label: 'Loan or refinance' },
    { value: 'transfer', label: 'Balance transfer' },
];

const ADDED = { value: 'added', label: 'Added', hint: 'It joins what you owe.' };
const DEDUCTED = {
    value: 'deducted',
    label: 'Deducted',
    hint: 'It is taken from the loan, so you borrow more.',
};
const CASH = { value: 'cash', label: 'Paid in cash', hint: 'You pay it now, from your own money.' };
const FEE_WAYS = { loan: [ADDED, DEDUCTED, CASH], transfer: [ADDED, CASH] };

const BASIS_HINTS = {
    effective: 'Effective, as your old rate is',
    halfYearly: 'Half-yearly, as your old rate is',
};

const PercentField = (props) => <TextField inputMode="decimal" unit="%" {...props} />;

const LoanRate = ({ field, hint }) => (
    <Pair>
        <PercentField label="APR" hint={hint} {...field('apr')} />
        <TextField label="Months" inputMode="numeric" {...field('months')} />
    </Pair>
);

const TransferRates = ({ field, hint }) => (
    <>
        <Pair>
            <PercentField label="APR" hint="During the offer" replaces {...field('introApr')} />
            <TextField
                label="Months"
                inputMode="numeric"
                hint="At that rate"
                {...field('introMonths')}
            />
        </Pair>
        <PercentField label="APR after" hint={hint} {...field('aprAfter')} />
    </>
);

const Fee = ({ form: { field, reading } }) => (
    <>
        <Pair>
            <PercentField label="Percent fee" placeholder="0" {...field('feePercent')} />
            <AmountField label="Flat fee" placeholder="0" {...field('feeAmount')} />
        </Pair>
        {reading.offer.hasFee && (
            <ChoiceField
                label="The fee is"
                options={FEE_WAYS[reading.texts.kind]}
                {...field('feePaid')}
            />
        )}
    </>
);

const paymentHint = ({ offer: { saved, debt }, alone }, money) => {
    if (!alone?.months) return 'Worked out for you, or type the lender’s own';
    const planned = asPlanned(debt, saved.payment);
    const repays =
        planned > saved.payment ? `Rounded up to ${money(planned)}, it repays` : 'Repays';
    return `${repays} ${money(saved.originalBalance)} in ${counted(alone.months, 'month')}`;
};

const Payment = ({ form: { field, onChange, reading } }) => {
    const money = useSelector(selectExactMoney);
    const { computed, computedText, otherRate, saved } = reading.offer;
    if (saved.minimum) {
        return computed && <Caption $tone="text">{`First minimum: ${money(computed)}`}</Caption>;
    }
    return (
        <>
            <AmountField
                label="Payment"
                placeholder={computedText}
                hint={paymentHint(reading, money)}
                replaces={reading.typed.payment === undefined}
                {...field('payment')}
            />
            {computed && saved.paymentIsManual && computed !== saved.payment && (
                <Suggestion
                    label="Use computed"
                    name="payment"
                    value={null}
                    onChange={onChange}
                >{`Computed: ${money(computed)}`}</Suggestion>
            )}
            {otherRate !== null && (
                <Suggestion
                    label="Use that rate"
                    name="apr"
                    value={rateText(otherRate)}
                    onChange={onChange}
                >{`This payment and term imply ${formatApr(otherRate)}.`}</Suggestion>
            )}
        </>
    );
};

/** The lender's terms. */
export const OfferFields = ({ form }) => {
    const { texts, offer } = form.reading;
    const Rates = texts.kind === 'loan' ? LoanRate : TransferRates;
    return (
        <>
            <ChoiceField label="The offer" options={KINDS} {...form.field('kind')} />
            <Rates field={form.field} hint={BASIS_HINTS[offer.saved.rateBasis]} />
            <Fee form={form} />
            {texts.kind === 'transfer' && <MinimumFields form={form} />}
            <Payment form={form} />
        </>
    );
};
