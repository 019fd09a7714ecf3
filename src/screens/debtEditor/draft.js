import { DEBT_TYPES } from '../../constants/catalog';
import { dayOfMonth, instalment, isDay, lastDueBefore, laterOf, MAX_DUE_DAY } from '../../engine';
import { amountText, rateText } from '../../utils/fields';
import { figuresOf } from './figures';

// A draft is the editor's text, with a note of which fields the user has typed in. The rest follow
// those. `context` is `{ debt, today }`, where `debt` is the one being edited, if any.

const FIRST_TYPE = 'personal';

const sameTerms = (figures, debt) =>
    figures.balance === debt.balance &&
    figures.aprPercent === debt.aprPercent &&
    figures.termMonths === debt.termMonths;

/** The instalment for what is on the screen, if that is enough to give one. */
export const computedPayment = ({ balance, aprPercent, termMonths }) =>
    balance && termMonths && aprPercent !== undefined
        ? Math.max(1, instalment({ balance, aprPercent, termMonths }))
        : undefined;

const defaultAsOf = (draft, { dueDay, balanceEntry }, today) => {
    if (balanceEntry?.date) return balanceEntry.date;
    if (!balanceEntry?.opening || !dueDay || !isDay(draft.startDate)) return today;
    return laterOf(draft.startDate, lastDueBefore(today, dueDay));
};

const followedPayment = (draft, figures, debt) => {
    const keepsSaved =
        debt && (figures.balance === 0 || (!draft.recompute && sameTerms(figures, debt)));
    const payment = keepsSaved ? debt.saved.payment : computedPayment(figures);
    return payment ? amountText(payment) : '';
};

const follow = (typedDraft, context) => {
    const { debt, today } = context;
    const draft = { ...typedDraft };
    const { typed } = draft;
    const typical = DEBT_TYPES.get(draft.type);
    if (!typed.apr) draft.apr = rateText(typical.aprPercent);
    if (!typed.term) draft.term = String(typical.termMonths);

    const figures = figuresOf(draft, context);
    if (!typed.currentBalance) {
        const hasLedger = debt?.entries.length > 0;
        draft.currentBalance = hasLedger ? amountText(figures.balance) : draft.originalBalance;
    }
    if (!typed.balanceAsOf) draft.balanceAsOf = defaultAsOf(draft, figures, today);
    if (!typed.payment) draft.payment = followedPayment(draft, figures, debt);
    return draft;
};

export const firstDraft = (context) => {
    const { debt, today } = context;
    const start = debt
        ? {
              name: debt.name,
              type: debt.type,
              originalBalance: amountText(debt.originalBalance),
              apr: rateText(debt.aprPercent),
              term: String(debt.termMonths),
              payment: amountText(debt.saved.payment),
              startDate: debt.startDate,
              dueDay: String(debt.dueDay),
              typed: { apr: true, term: true, payment: debt.paymentIsManual },
          }
        : {
              name: '',
              type: FIRST_TYPE,
              originalBalance: '',
              startDate: today,
              dueDay: String(Math.min(MAX_DUE_DAY, dayOfMonth(today))),
              typed: {},
          };
    return follow(start, context);
};

const FOLLOWERS = ['apr', 'term', 'currentBalance', 'balanceAsOf', 'payment'];

/** The draft after one field changes. Changing 'recompute' hands the payment back. */
export const editDraft = (draft, field, value, context) => {
    const typed = { ...draft.typed };
    if (FOLLOWERS.includes(field)) typed[field] = true;
    if (field === 'recompute') typed.payment = false;
    return follow({ ...draft, [field]: value, typed }, context);
};
