import { Lines } from '../../components/frame/layout';
import { Pair } from '../../forms/fields/Pair';
import {
    BalanceDetails,
    CurrentBalanceField,
    earlierBalanceHint,
    GrownBalance,
    OriginalBalanceField,
} from './BalanceFields';
import { NextPaymentField, OtherDates } from './DateFields';
import { PaymentField, PaymentNotes } from './PaymentField';
import { RateDetails, RateHelp, RateLine, TermField } from './RateFields';
import { ChargingField, EscrowField, EscrowQuestion, SpendingField } from './TermFields';
import { leadsWith } from './usualTerms';

/** A loan's main fields, in the spec's order. */
export const LoanFields = ({ form, money }) => {
    const { field, reading } = form;
    const hasEscrow = leadsWith(reading, 'escrow');
    return (
        <>
            <Pair wide>
                <OriginalBalanceField form={form} />
                <CurrentBalanceField form={form} hint={earlierBalanceHint(reading)} />
            </Pair>
            <GrownBalance form={form} />
            <BalanceDetails form={form} money={money} />
            <Lines>
                <RateLine form={form} after={<TermField form={form} />} />
                <RateHelp form={form} />
            </Lines>
            <RateDetails form={form} />
            <Pair wide>
                <PaymentField form={form} money={money} />
                <NextPaymentField form={form} />
            </Pair>
            {leadsWith(reading, 'byMonth') && <ChargingField {...field('byMonth')} />}
            {hasEscrow && <EscrowField form={form} />}
            {hasEscrow && <EscrowQuestion form={form} money={money} />}
            <PaymentNotes form={form} money={money} />
            {leadsWith(reading, 'spending') && <SpendingField {...field('spending')} />}
            <OtherDates form={form} />
        </>
    );
};
