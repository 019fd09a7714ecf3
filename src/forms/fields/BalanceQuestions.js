import { Caption } from '../../components/display/text';
import { sumOf, termsToday } from '../../engine';
import { formatDay } from '../../utils/dates';
import { ChoiceField } from './ChoiceField';

const BILL = [
    { value: true, label: 'Bill is included' },
    { value: false, label: 'Not paid by then', hint: 'The bill stays open until you log it.' },
];

const EXTRA = [
    { value: true, label: 'Extra is included', hint: 'The Ladder won’t ask for it again.' },
    { value: false, label: 'Not sent yet' },
];

const PAYMENT = [
    { value: true, label: 'Payment is included' },
    { value: false, label: 'Paid afterwards', hint: 'It comes off this balance.' },
];

/** What a new balance must say of itself. `form` is the editor's or "Update balance"'s. */
export const BalanceQuestions = ({ form: { field, reading }, money }) => {
    const { balance, payment, context } = reading;
    if (!balance.restated) return null;
    const { bill, extra, payments } = balance.asks;
    return (
        <>
            {termsToday(context.debt).spending > 0 && (
                <Caption>This balance replaces the new charges estimated up to that day.</Caption>
            )}
            {payments.length > 0 && (
                <ChoiceField
                    label={`Does it include the ${money(sumOf(payments, 'amount'))} you paid that day?`}
                    options={PAYMENT}
                    {...field('includesPayment')}
                />
            )}
            {bill && (
                <ChoiceField
                    label={`Does it include your payment of the ${formatDay(bill.due)} bill?`}
                    options={BILL}
                    {...field('includesBill')}
                />
            )}
            {extra > 0 && (
                <ChoiceField
                    label={`Does it include this month’s ${money(extra)} of extra?`}
                    options={EXTRA}
                    {...field('includesExtra')}
                />
            )}
            {payment.offersComputed && (
                <ChoiceField
                    label="Your payment from now on"
                    options={[
                        { value: true, label: `Keep ${money(payment.inForce)}` },
                        {
                            value: false,
                            label: `Use ${money(payment.computed)}`,
                            hint: 'Computed to clear this balance in the months left.',
                        },
                    ]}
                    {...field('keepsPayment')}
                />
            )}
        </>
    );
};
