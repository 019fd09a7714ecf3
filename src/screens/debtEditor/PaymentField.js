import { Figure } from '../../components/display/Figure';
import { isActive, nextBill } from '../../engine';
import { otherRateOf, otherTermOf } from '../../forms/debt/crossChecks';
import { AmountField } from '../../forms/fields/AmountField';
import { FieldFrame } from '../../forms/fields/FieldFrame';
import { formatApr } from '../../utils/money';
import { counted } from '../../utils/wording';
import { Suggestion } from './Suggestion';

const NextMinimum = ({ reading: { debt, complete }, needs, money }) => {
    const bill = complete && !needs.lacksInstalment && isActive(debt) && nextBill(debt);
    const hint = bill?.minimum
        ? `${money(bill.minimum)}, plus a little in case of a long month`
        : 'Check it against your statement.';
    return (
        <FieldFrame label="Next minimum" hint={hint}>
            <Figure size={20}>
                {bill ? `${bill.minimum ? 'About ' : ''}${money(bill.payment)}` : '–'}
            </Figure>
        </FieldFrame>
    );
};

export const PaymentField = ({ form: { field, reading, needs }, hint, money }) => {
    const { debt, payment } = reading;
    if (debt.saved.minimum) return <NextMinimum reading={reading} needs={needs} money={money} />;
    return (
        <AmountField
            label="Payment"
            hint={hint}
            placeholder={needs.withheld.includes('payment') ? '' : payment.usualText}
            replaces={!payment.isManual}
            {...field('payment')}
        />
    );
};

/** Where the payment is not what the terms give: the computed one, and the rate or term that fits. */
export const PaymentNotes = ({ form: { reading, needs, onChange }, money }) => {
    const { payment, escrow, rate, debt } = reading;
    const { computed } = payment;
    if (!computed || debt.saved.minimum || rate.isWorkedOut || payment.offersComputed) return null;
    if (!payment.isManual && computed === payment.amount) return null;
    const isSound = !needs.lacksInstalment;
    const [otherRate, otherTerm] = [otherRateOf(reading), otherTermOf(reading)];
    return (
        <>
            {isSound && !escrow.isWorkedOut && (
                <Suggestion label="Use computed" name="payment" value={null} onChange={onChange}>
                    {`Computed: ${money(computed)}`}
                </Suggestion>
            )}
            {isSound && otherRate !== null && (
                <Suggestion label="Use that rate" name="apr" value={null} onChange={onChange}>
                    {`This payment and term imply ${formatApr(otherRate)}.`}
                </Suggestion>
            )}
            {otherTerm !== null && (
                <Suggestion
                    label="Use that term"
                    name="term"
                    value={String(otherTerm)}
                    onChange={onChange}
                >
                    {`This payment takes ${counted(otherTerm, 'month')}.`}
                </Suggestion>
            )}
        </>
    );
};
