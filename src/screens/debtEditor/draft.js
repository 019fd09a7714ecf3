import { DEBT_TYPES } from '../../constants/catalog';
import {
    dayOfMonth,
    instalment,
    isDay,
    lastDueBefore,
    laterOf,
    MAX_DUE_DAY,
    termHasEnded,
} from '../../engine';
import { amountText, rateText } from '../../forms/fields';
import { figuresOf, loneOpening, statesBalance } from './figures';

// A draft is the editor's text, with a note of which fields the user has typed in. The rest follow
// those. `context` is `{ debt, today }`, where `debt` is the one being edited, if any.

const FIRST_TYPE = 'personal';

/** The instalment for what is on the screen, if that is enough to give one. */
export const computedPayment = ({ balance, aprPercent, termMonths }) =>
    balance && termMonths && aprPercent !== undefined
        ? Math.max(1, instalment({ balance, aprPercent, termMonths }))
        : undefined;

const defaultAsOf = (draft, { dueDay, balanceEntry }, { debt, today }) => {
    if (!balanceEntry || !dueDay || !isDay(draft.startDate)) return today;
    const opening = loneOpening(debt);
    if (balanceEntry === opening) return opening.date;
    if (!balanceEntry.opening && !opening) return today;
    return laterOf(opening?.date ?? draft.startDate, lastDueBefore(today, dueDay));
};

/** An instalment for a paid-off debt's last cents, or a term that has run out, would be no use. */
const keepsSavedPayment = (draft, figures, debt) => {
    if (figures.balance === 0) return true;
    if (draft.recompute) return false;
    if (debt.balance === 0 && !statesBalance(draft)) return true;
    if (figures.termMonths !== debt.termMonths) return false;
    const sameLoan = figures.balance === debt.balance && figures.aprPercent === debt.aprPercent;
    return sameLoan || termHasEnded(debt.saved, debt.firstDue);
};

const followedPayment = (draft, figures, debt) => {
    const keepsSaved = debt && keepsSavedPayment(draft, figures, debt);
    const payment = keepsSaved ? debt.saved.payment : computedPayment(figures);
    return payment ? amountText(payment) : '';
};

const follow = (typedDraft, context) => {
    const { debt } = context;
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
    if (!typed.balanceAsOf) draft.balanceAsOf = defaultAsOf(draft, figures, context);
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
