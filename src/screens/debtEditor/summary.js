import { isPaidOff, nextBill, usualPayment } from '../../engine';
import { effectsOf } from '../../forms/debt/effects';
import { payoffPhrase } from '../../utils/wording';

/** What a debt's own projection is paid with, as against the plan's. */
const ownPaymentPhrase = ({ saved }) =>
    saved.minimum ? 'on the minimum alone' : 'on this payment alone';

/** The line above Save: whatever saving would move, then the payment and where it leads. */
export const summaryOf = (reading, preview, money) => {
    const { debt, complete, rate, escrow } = reading;
    const effects = effectsOf(reading, money);
    if (complete && isPaidOff(debt)) return [...effects, 'This debt is paid off'].join(' ');
    if (!preview) {
        if (escrow.isInDoubt)
            return 'Does the payment include escrow? Answer under “Escrow and fees”.';
        if (escrow.asks && !escrow.readable) return 'The payoff shows once the escrow is known';
        return `The ${rate.isWorkedOut ? 'payoff' : 'payment'} shows here as you type`;
    }
    const bill = nextBill(debt, preview.startMonth);
    const payment = `${bill.minimum ? 'About ' : ''}${money(usualPayment(debt, bill))}`;
    const often = debt.saved.minimum ? 'at first' : 'a month';
    return [
        ...effects,
        `${payment} ${often} · ${payoffPhrase(preview)}\n${ownPaymentPhrase(debt)}`,
    ].join(' ');
};
