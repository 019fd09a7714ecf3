import { instalment } from '../basics/annuity';
import { byId } from '../basics/lists';
import { sumOf } from '../basics/sums';
import { hasSpareMoney } from '../simulation/budget';
import { simulatePlan } from '../simulation/simulatePlan';
import { heldAfter, offerBalance, orderAfter, paymentsEnding, weighOffer } from './offerRules';

const NEW_LOAN = 'the offer';

const withHeldAfter = (held, freed, paysLess) => {
    const holds = held.total === undefined ? 'extra' : 'total';
    return { ...held, [holds]: heldAfter(holds, held[holds] ?? 0, freed, paysLess) };
};

/** An offer's terms, and the whole run of each of its columns. */
export const runOffer = (loans, { moves, fee: feeTerms, ...terms }, given) => {
    const plan = hasSpareMoney(given) ? given : { strategy: 'avalanche', extra: 0 };
    const named = byId(loans);
    const amounts = byId(moves, ({ id, amount }) => amount ?? named.get(id).balance);
    const left = loans.map((loan) => ({
        ...loan,
        balance: loan.balance - (amounts.get(loan.id) ?? 0),
    }));
    const ending = left.filter(({ id, balance }) => amounts.has(id) && balance === 0);

    const moved = sumOf(moves, ({ id }) => amounts.get(id));
    const { balance, fee, cashFee } = offerBalance(moved, feeTerms);
    const payment = terms.payment ?? instalment({ ...terms, balance });
    const freed = paymentsEnding(ending) - payment;

    const loansAfter = [
        ...left.filter((loan) => !ending.includes(loan)),
        { ...terms, id: NEW_LOAN, balance, payment },
    ];
    const taking = (paysLess) => (leastOutlays) =>
        simulatePlan(loansAfter, {
            ...withHeldAfter(plan, freed, paysLess),
            budgetChanges: plan.budgetChanges?.map((held) => withHeldAfter(held, freed, paysLess)),
            order: orderAfter(plan.order ?? [], [...amounts.keys()], NEW_LOAN),
            paidOff: ending.map((loan) => ({ ...loan, rollsOver: false })),
            leastOutlays,
        });
    const columns = {
        stay: (leastOutlays) => simulatePlan(loans, { ...plan, leastOutlays }),
        take: taking(false),
        payLess: freed > 0 && taking(true),
    };
    return { balance, payment, fee, ...weighOffer(columns, { upfront: fee, cashFee }) };
};

const outline = (run) => run && { months: run.months, cost: run.cost };

/**
 * Staying, taking an offer at the same money, and paying less where its payment is the lower.
 * The offer is `{ moves: [{ id, amount }], fee: { percent, amount, paid } }` and a Loan's terms.
 */
export const compareOffer = (loans, offer, plan) => {
    const { stay, take, payLess, breakEvenMonth, ...figures } = runOffer(loans, offer, plan);
    return {
        ...figures,
        stay: outline(stay),
        take: outline(take),
        payLess: outline(payLess),
        breakEvenMonth,
    };
};
