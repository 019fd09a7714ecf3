import { hasSpareMoney, sumOf, termsToday } from '../../engine';
import { leftAtOfferEnd, whyHigherRateWins } from '../../forms/offer/findings';
import { formatDay, monthName } from '../../utils/dates';
import { namesOf } from '../../utils/debtNames';
import { formatApr } from '../../utils/money';
import { ratePhrase } from '../../utils/termsWording';
import { payoffLabel } from '../../utils/wording';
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

const balloon = ({ columns: { take } }) =>
    take.balloons.length > 0 &&
    `Stay pays the balloon on ${namesOf(take.balloons.map(({ debt }) => debt))} from outside its monthly total, so it spends more than Take that month. Its cost holds only if you have that sum then.`;

const otherRate = ({ offer, texts }) =>
    offer.otherRate !== null &&
    `This goes by ${formatApr(offer.saved.aprPercent)}, but the payment over ${texts.months} months implies ${formatApr(offer.otherRate)}. Ask the lender which is right.`;

const skippedBill = ({ columns: { take } }, money) =>
    take.skipped > 0 &&
    `The new debt has no bill in ${monthName(take.startMonth)}, so Take pays ${money.due(take.skipped)} less then, and its cost has the interest on that. Send it to the new debt to avoid this.`;

const daysAlone = ({ columns: { stay, take } }, money) =>
    take.byDaysAlone &&
    `The ${money(Math.abs(savedBy(take, stay, money).interest))} between Stay and Take is no more than moving the due day is worth.`;

const newCharges = ({ moves }, money) => {
    const spendingOf = (debt) => termsToday(debt).spending;
    const cards = moves
        .filter(({ debt, whole }) => whole && spendingOf(debt) > 0)
        .map(({ debt }) => debt);
    return (
        cards.length > 0 &&
        `Each column’s month includes ${money.due(sumOf(cards, spendingOf))} of new charges on ${namesOf(cards)}. After the move you pay them in full, besides the new payment.`
    );
};

const sameMoney = ({ columns: { stay }, offer, present }, money) => {
    if (stay.raise === 0) return null;
    const [ends, ended] = [stay, present].map(payoffLabel);
    const isSooner =
        !offer.saved.leftOut && stay.date && present.date > stay.date && ends !== ended;
    const sooner = isSooner ? `, and so ends in ${ends} and not ${ended}` : '';
    return `Taking it needs ${money.due(stay.raise)} a month more than you pay now. Stay is given the same, which needs no new debt${sooner}.`;
};

const ownEscrow = ({ columns, sides }, money) => {
    const dropped = columns.escrow - sumOf(sides.take.household.debts, ({ saved }) => saved.escrow);
    return (
        dropped > 0 &&
        `The new debt collects no escrow, so you would pay that ${money.due(dropped)} a month yourself.`
    );
};

const cashFee = ({ offer: { saved } }, money) =>
    saved.fromOffer.cashFee > 0 &&
    `Stay puts the ${money(saved.fromOffer.cashFee)} that you would pay in cash toward your debts.`;

const higherRate = (reading, money) => {
    const { cause, debt, freed } = whyHigherRateWins(reading) ?? {};
    if (!cause || reading.columns.take.byDaysAlone) return null;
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

const WARNINGS = [balloon, otherRate, skippedBill, overTotal, lowerPayment, offerEnd];
const EXPLANATIONS = [
    daysAlone,
    higherRate,
    newCharges,
    sameMoney,
    ownEscrow,
    cashFee,
    keptPayment,
    measuredOn,
    asAvalanche,
];

/** Each note's `text`, and whether it `warns`. The reading has the `present` plan’s projection. */
export const notesOf = (reading, money) =>
    [...WARNINGS, ...EXPLANATIONS]
        .map((note) => ({ text: note(reading, money), warns: WARNINGS.includes(note) }))
        .filter(({ text }) => text);

/** The warnings that are said again before the chosen way is recorded. */
export const lastWarnings = (reading, money) =>
    [otherRate, overTotal, offerEnd]
        .map((note) => note(reading, money, reading.texts.way))
        .filter(Boolean);
