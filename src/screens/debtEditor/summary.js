import { movedToId, nextBill, usualPayment } from '../../engine';
import { effectsOf } from '../../forms/debt/effects';
import { inSentence, payoffPhrase } from '../../utils/wording';
import { leadsWith } from './usualTerms';

/** What a debt's own projection is paid with, as against the plan's. */
const ownPaymentPhrase = ({ saved }) =>
    saved.minimum ? 'on the minimum alone' : 'on this payment alone';

const BASES = { nominal: 'a nominal', effective: 'an effective', halfYearly: 'a half-yearly' };

/** Where lenders quote rates in several ways, a figure says which it rests on. */
const basisPhrase = (reading) =>
    leadsWith(reading, 'rateBasis') ? `, at ${BASES[reading.texts.rateBasis]} APR` : '';

const endingOf = (debt, movedTo) =>
    movedToId(debt)
        ? `This debt moved to ${movedTo ? inSentence(movedTo) : 'another debt'}`
        : 'This debt is paid off';

/**
 * The line above Save: what is still needed, or else whatever saving would move, then the payment
 * and where it leads. `movedTo` names the debt that this one moved to.
 */
export const summaryOf = ({ reading, needs }, { preview, movedTo, money }) => {
    const { debt, complete, context, texts } = reading;
    const isBlank = !context.debt && !texts.originalBalance && !texts.currentBalance;
    if (needs.request && !isBlank) return `${needs.request} to see the payoff`;
    if (!complete) return 'The payment shows here as you type';
    const effects = effectsOf(reading, money);
    if (!preview) return [...effects, endingOf(debt, movedTo)].join(' ');
    const bill = nextBill(debt, preview.startMonth);
    const payment = `${bill.minimum ? 'About ' : ''}${money(usualPayment(debt, bill))}`;
    const often = debt.saved.minimum ? 'at first' : 'a month';
    return [
        ...effects,
        `${payment} ${often} · ${payoffPhrase(preview)}\n${ownPaymentPhrase(debt)}${basisPhrase(reading)}`,
    ].join(' ');
};
