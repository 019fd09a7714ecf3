import equal from 'fast-deep-equal';
import { formerBillsFor, isActive, isEnoughForTerm, isOutOfDate } from '../../engine';
import { draftOn } from './draftOn';

// The saved fields that nobody types, but that an edit brings about.

const isUntouched = (saved, { debt }) =>
    Boolean(debt) && equal({ ...saved, name: debt.saved.name }, debt.saved);

const interestOnlyPeriods = ({ changes }) =>
    changes.filter(({ kind }) => kind === 'interestOnly').length;

/** Balances from before a formula was chosen must not raise its budget. */
export const withFormulaSince = (saved, { debt, today }) => {
    const isChosen =
        debt &&
        ((saved.minimum && !equal(saved.minimum, debt.saved.minimum)) ||
            interestOnlyPeriods(saved) > interestOnlyPeriods(debt.saved));
    return isChosen ? { ...saved, formulaSince: today } : saved;
};

export const withFormerBills = (saved, entries, context) => {
    if (!context.debt || isUntouched(saved, context)) return saved;
    const after = draftOn({ ...saved, formerBills: [] }, entries, context);
    return { ...saved, formerBills: formerBillsFor(context.debt, after) };
};

/** Only a payment that is enough for its term may fold a few days of interest into its last. */
export const withClearsInTerm = (saved, entries, context, allComputed) => {
    if (isUntouched(saved, context)) return saved;
    const draft = draftOn(saved, entries, { today: context.today });
    if (!isActive(draft) || isOutOfDate(draft)) return saved;
    return { ...saved, clearsInTerm: allComputed || isEnoughForTerm(draft, context.debt) };
};
