import { firstMonthUnder, nominalAprOn, paymentToEndOnTerm, termsToday } from '../../engine';
import { draftOn } from './draftOn';
import { filledText, payable } from './fieldAmounts';

/** What the bills will ask under a change, going by the ledger. */
export const askedUnder = (debt, { date }) => termsToday({ ...debt, today: date }).payment;

const withProposal = (row, amount, context) => {
    const { payment, proposed, ...change } = row.change;
    return {
        ...row,
        texts: { ...row.texts, payment: filledText(amount, context) },
        change: amount ? { ...change, payment: amount, proposed: true } : change,
    };
};

/**
 * The rows, each with the payment that clears the debt on time under its new terms, unless the user
 * has given one. `savedWith(rows)` is the debt as it would be saved.
 */
export const withProposedPayments = (rows, context, { savedWith, entries, proposes, newLoan }) => {
    let proposed = rows;
    let follows = newLoan;
    const draftWith = (someRows) => draftOn(savedWith(someRows), entries, { today: context.today });
    const dated = rows.filter(({ change }) => change);
    for (const row of dated.sort((a, b) => a.change.date.localeCompare(b.change.date))) {
        const { kind, change } = row;
        follows ||= row.edited;
        if (change.paymentIsManual || !follows) continue;
        const replace = (amount) =>
            proposed.map((each) =>
                each.key === row.key
                    ? withProposal(row, amount && payable(amount, context), context)
                    : each,
            );
        proposed = replace(null);
        if (!proposes || (kind !== 'interestOnly' && change.aprPercent === undefined)) continue;
        const draft = draftWith(proposed);
        const month = firstMonthUnder(draft.saved, change);
        const amount = paymentToEndOnTerm(draft, month, nominalAprOn(draft.saved, change.date));
        proposed = replace(amount);
        // Under a change that has already begun, the ledger knows the balance that it began with.
        if (amount && change.date <= context.today) {
            proposed = replace(askedUnder(draftWith(proposed), change));
        }
    }
    return proposed;
};
