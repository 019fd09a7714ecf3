import {
    asPlanned,
    comparedPlan,
    hasSpareMoney,
    moneyOfSide,
    nextBill,
    standInId,
    usualPayment,
} from '../../engine';
import { firstMonthId } from '../../forms/offer/putBack';
import { formatDay, monthName } from '../../utils/dates';
import { namesOf } from '../../utils/debtNames';
import { ratePhrase } from '../../utils/termsWording';
import { payoffLabel } from '../../utils/wording';

// What recording an offer will change, in the way chosen. `preview` is the store's `previewOf` it.

const newDebtIn = ({ household }, { offer }) =>
    household.all.find(({ id }) => id === offer.saved.id);

const moveLines = ({ moves }, money) => {
    const closing = moves.filter(({ whole }) => whole).map(({ debt }) => debt);
    const kept =
        closing.length > 1 ? 'close, and keep their ledgers' : 'closes, and keeps its ledger';
    return [
        closing.length > 0 && `${namesOf(closing)} ${kept}.`,
        ...moves
            .filter(({ whole }) => !whole)
            .map(({ debt, stays }) => `${namesOf([debt])} falls to ${money(stays)}.`),
    ];
};

const newDebtLines = (debt, { offer }, money) => {
    const { saved } = debt;
    const bill = nextBill(debt);
    const { cashFee } = saved.fromOffer;
    const planned = asPlanned(debt, saved.payment);
    const asks = `${saved.minimum ? 'about ' : ''}${money(usualPayment(debt, bill))}`;
    return [
        `${namesOf([debt])} opens with ${money(saved.originalBalance)} at ${ratePhrase(debt)}. Its first bill is ${asks}, on ${formatDay(bill.due)}.`,
        saved.escrow > 0 && `That includes your ${money(saved.escrow)} of escrow.`,
        saved.payment !== offer.saved.payment &&
            `Its payment is set to what you pay now. The lender asks ${money(offer.saved.payment)}.`,
        planned > saved.payment &&
            saved.payment === offer.saved.payment &&
            !saved.minimum &&
            `The lender asks ${money(saved.payment)}, and you round payments up.`,
        cashFee > 0 && `You pay ${money(cashFee)} in cash.`,
    ];
};

const planLines = (debt, { plan, household }, { moves, context }, money) => {
    if (debt.saved.leftOut) return ['It stays out of your plan.'];
    const isEvener = ({ id }) => id === firstMonthId(debt.id);
    const [oneOff, later] = [plan.oneOffs.find(isEvener), plan.budgetChanges.find(isEvener)];
    const standIn = plan.oneOffs.find(({ id }) => id === standInId(debt.id));
    const month = monthName(household.startMonth);
    const joining = moves.map((move) => move.debt).filter(({ saved }) => saved.leftOut);
    return [
        !hasSpareMoney(context.data.plan) && 'Your plan switches from minimum-only to avalanche.',
        joining.length > 0 && `What you owe on ${namesOf(joining)} joins your plan.`,
        standIn &&
            `It has no bill in ${month}, so your plan sends it a one-off of ${money(standIn.amount)} in place of what you skip.`,
        oneOff && `A one-off of ${money(oneOff.amount)} keeps your total for ${month} as it is.`,
        later && `The new ${later.holds} starts after ${month}, so that month asks no more.`,
    ];
};

export const changeLines = (reading, preview, money) => {
    const debt = newDebtIn(preview, reading);
    return [
        ...moveLines(reading, money),
        ...newDebtLines(debt, reading, money),
        ...planLines(debt, preview, reading, money),
    ].filter(Boolean);
};

/**
 * The figures that the screens show, each with its `label` and what it `was` and `becomes`.
 * The date is set beside Stay's, as the verdict is.
 */
export const changedFigures = ({ sides, columns, texts, offer }, preview, now, money) => {
    const leftToPay = {
        label: `Left to pay in ${monthName(preview.list.month)}`,
        was: now.list.month === preview.list.month && money(now.list.leftToPay),
        becomes: money(preview.list.leftToPay),
    };
    if (offer.saved.leftOut) return [leftToPay];
    const was = moneyOfSide({ household: now.household, plan: comparedPlan(now.plan) });
    const becomes = moneyOfSide(sides[texts.way]);
    const inAll = columns[texts.way].total;
    return [
        { label: 'Monthly total', was: money(was.total), becomes: money(becomes.total) },
        { label: 'Monthly extra', was: money(was.extra), becomes: money(becomes.extra) },
        ...(inAll > becomes.total
            ? [
                  {
                      label: 'A month in all',
                      was: money(was.withCharges + was.escrow),
                      becomes: money(inAll),
                  },
              ]
            : []),
        leftToPay,
        {
            label: 'Debt-free',
            baseline: 'If you stay',
            was: payoffLabel(columns.stay),
            becomes: payoffLabel(preview.projection),
        },
    ];
};
