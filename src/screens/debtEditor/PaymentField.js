import { Button } from '../../components/controls/Button';
import { Card, Spread, Wrap } from '../../components/frame/layout';
import { Figure } from '../../components/display/Figure';
import { Caption } from '../../components/display/text';
import { isActive, nextBill } from '../../engine';
import { AmountField } from '../../forms/fields/AmountField';
import { FieldFrame } from '../../forms/fields/FieldFrame';

export const PaymentField = ({ form: { field, reading }, money }) => {
    const { debt, payment, complete } = reading;
    if (!debt.saved.minimum) {
        return (
            <AmountField
                label="Payment"
                hint={debt.saved.type === 'mortgage' ? 'Without escrow' : undefined}
                replaces={!payment.paymentIsManual}
                {...field('payment')}
            />
        );
    }
    return (
        <FieldFrame label="Next minimum" hint="Check it against your statement.">
            <Figure size={20}>
                {complete && isActive(debt) ? money(nextBill(debt).payment) : '–'}
            </Figure>
        </FieldFrame>
    );
};

/** What the terms give where the payment differs, and whether the difference is escrow. */
export const PaymentNotes = ({ form: { reading, onChange }, money }) => {
    const { payment, computed, paymentIsManual, mayHoldEscrow } = reading.payment;
    if (!computed || reading.debt.saved.minimum) return null;
    if (!paymentIsManual && computed === payment) return null;
    return (
        <>
            <Spread>
                <Caption>{`Computed: ${money(computed)}`}</Caption>
                <Button label="Use computed" onPress={() => onChange(null, 'payment')} />
            </Spread>
            {mayHoldEscrow && (
                <Card>
                    <Caption $tone="text">
                        {`That is ${money(mayHoldEscrow)} above the computed payment. Does it include escrow for tax or insurance?`}
                    </Caption>
                    <Wrap>
                        <Button
                            label="Yes, that is escrow"
                            onPress={() => onChange({ payment, computed }, 'splitEscrow')}
                        />
                        <Button
                            label="No, it all repays"
                            onPress={() => onChange(true, 'noEscrow')}
                        />
                    </Wrap>
                </Card>
            )}
        </>
    );
};
