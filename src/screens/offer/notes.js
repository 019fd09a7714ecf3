import { hasSpareMoney } from '../../engine';
import { leftAtOfferEnd, whyHigherRateWins } from '../../forms/offer/findings';
import { formatDay, monthName } from '../../utils/dates';
import { namesOf } from '../../utils/debtNames';
import { formatApr } from '../../utils/money';
import { ratePhrase } from '../../utils/termsWording';
import { savedBy } from './verdict';

// What a lender would not say. Each gives a sentence, or nothing where it does not apply.

const lowerPayment = ({ columns: { stay, take, payLess } }, money) => {
    if (!payLess || !take.date) return null;
    if (!payLess.date) return 'On the lower payment alone, your debts don’t clear within 50 years.';
    const { interest } = savedBy(take, payLess, money);
    if (interest <= 0) return null;
    const overStay = savedBy(stay, payLess, money)?.interest;
    const also = overStay > 0 ? `, and ${money(overStay)} more than staying` : '';
    return `The lower payment costs ${money(interest)} more in the end than keeping your total${also}.`;
};

const offerEnd = (reading, money, way = 'take') => {
    const left = leftAtOfferEnd(reading, way);
    if (!left) return null;
    const rate = formatApr(reading.offer.saved.changes[0].aprPercent);
    return `${money(left.balance)} is left when the offer ends on ${formatDay(left.endsOn)}, and is then charged ${rate}.`;
};

const overTotal = ({ columns }, money, way = 'take') => {
    const { shortfall, startMonth } = columns[way];
    return (
        shortfall &&
        `From ${monthName(startMonth + shortfall.month - 1)} the bills would pass your monthly total by ${money.due(shortfall.amount)}.`
    );
};

const sameMoney = ({ columns: { stay } }, money) =>
    stay.raise > 0 &&
    `The offer asks ${money.due(stay.raise)} a month more than you pay now. Stay is given the same, which needs no new debt.`;

const cashFee = ({ offer: { saved } }, money) =>
    saved.fromOffer.cashFee > 0 &&
    `Stay puts the ${money(saved.fromOffer.cashFee)} that you would pay in cash toward your debts.`;

const higherRate = (reading, money) => {
    const { cause, debt, freed } = whyHigherRateWins(reading) ?? {};
    if (!cause) return null;
    const name = debt && namesOf([debt]);
    const reason = {
        newTerms: () => `the rate on ${name} is due to change`,
        frees: () =>
            `its payment frees ${money(freed)} a month for ${name}, at ${ratePhrase(debt)}`,
        order: () => 'it changes which debts your money reaches first',
    }[cause]();
    return `Its rate is higher than you pay now. It wins because ${reason}.`;
};

const keptPayment = ({ moves, offer, columns: { stay } }) => {
    const ending = moves.filter(({ debt, whole }) => whole && !debt.saved.rollsOver);
    const isKept =
        ending.length > 0 && !offer.saved.leftOut && stay.outlays.some(({ raise }) => raise > 0);
    return (
        isKept &&
        `Stay and Take both go on paying what ${namesOf(ending.map(({ debt }) => debt))} asks, although its rollover is off.`
    );
};

const measuredOn = ({ moves, offer }) => {
    const leftOut = moves.map(({ debt }) => debt).filter(({ saved }) => saved.leftOut);
    if (offer.saved.leftOut) return `This counts only ${namesOf(leftOut)}, outside your plan.`;
    return leftOut.length > 0 && `Each column brings ${namesOf(leftOut)} into your plan.`;
};

const asAvalanche = ({ offer, context }) =>
    !offer.saved.leftOut &&
    !hasSpareMoney(context.data.plan) &&
    'Minimum-only is compared as avalanche with no extra.';

const WARNINGS = [overTotal, lowerPayment, offerEnd];
const EXPLANATIONS = [higherRate, sameMoney, cashFee, keptPayment, measuredOn, asAvalanche];

/** Each note's `text`, and whether it `warns`. */
export const notesOf = (reading, money) =>
    [...WARNINGS, ...EXPLANATIONS]
        .map((note) => ({ text: note(reading, money), warns: WARNINGS.includes(note) }))
        .filter(({ text }) => text);

/** The warnings that are said again before the chosen way is recorded. */
export const lastWarnings = (reading, money) =>
    [overTotal, offerEnd].map((note) => note(reading, money, reading.texts.way)).filter(Boolean);
