import { Caption, Heading } from '../../components/display/text';
import { Lines } from '../../components/frame/layout';
import { earlierBalanceDay } from '../../forms/debt/balanceFields';
import { Pair } from '../../forms/fields/Pair';
import { formatDay } from '../../utils/dates';
import { counted } from '../../utils/wording';
import {
    BalanceDetails,
    CardBalanceField,
    GrownBalance,
    OriginalBalanceField,
} from './BalanceFields';
import { NextPaymentField, OtherDates } from './DateFields';
import { PaymentField, PaymentNotes } from './PaymentField';
import { RateDetails, RateLine, TermField } from './RateFields';
import { MinimumFields, SpendingField } from './TermFields';

const paymentHint = ({ payment, debt, context }) => {
    if (context.debt || payment.isManual) return 'What you pay a month';
    const spread = `Spread over ${counted(debt.saved.termMonths, 'month')}`;
    return debt.saved.spending > 0 ? `${spread}, plus new charges` : spread;
};

// On a small phone the balance is out of sight by the time that this date moves its day.
const balanceDayHint = (reading) => {
    const day = earlierBalanceDay(reading);
    return day && `The balance above is as of ${formatDay(day)}`;
};

/** What a card's statement shows. */
export const CardFields = ({ form, money }) => {
    const { field, reading } = form;
    return (
        <>
            <RateLine
                wide
                form={form}
                hint={reading.rate.isTypical ? 'Typical. Use your own.' : 'On purchases'}
                before={<CardBalanceField form={form} />}
            />
            <GrownBalance form={form} />
            {reading.context.debt && <BalanceDetails form={form} money={money} />}
            <RateDetails form={form} />
            <Pair wide>
                <PaymentField form={form} money={money} hint={paymentHint(reading)} />
                <NextPaymentField form={form} hint={balanceDayHint(reading)} />
            </Pair>
            <PaymentNotes form={form} money={money} />
            <MinimumFields form={form} />
            <SpendingField {...field('spending')} />
        </>
    );
};

/** The inputs that a card has like any debt, though its statement shows none of them. */
export const OptionalCardFields = ({ form, money }) => (
    <>
        <Lines>
            <Heading>Optional</Heading>
            <Caption>
                These fill in by themselves. Progress is counted from the original balance.
            </Caption>
        </Lines>
        <Pair wide>
            <OriginalBalanceField form={form} />
            <TermField form={form} hint="Your goal. It sets the computed payment." />
        </Pair>
        {!form.reading.context.debt && <BalanceDetails form={form} money={money} />}
        <OtherDates form={form} />
    </>
);
