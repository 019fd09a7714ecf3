import { DEBT_TYPES } from '../../constants/catalog';
import {
    dayIn,
    dayOfMonth,
    MAX_BALANCE,
    MAX_DUE_DAY,
    monthOf,
    offerBalance,
    sumOf,
} from '../../engine';
import { otherRateOf } from '../debt/crossChecks';
import { readDebtDraft } from '../debt/draft';
import { editDebtDraft } from '../debt/edits';
import { filledText } from '../debt/fieldAmounts';
import { amountText, readApr, readExtra, readName, readTerm } from '../readers';

export const readMonths = (text) => (text.trim() ? readTerm(text) : { error: 'Enter the months' });

export const readFeePercent = (text) => {
    const read = readApr(text.trim() || '0');
    return read.value >= 100 ? { error: 'This must be below 100' } : read;
};

const readFee = (typed, kind, moved) => {
    const { feePercent = '', feeAmount = '', feePaid = 'added' } = typed;
    // A card has no proceeds to take a fee from.
    const paid = kind === 'transfer' && feePaid === 'deducted' ? 'added' : feePaid;
    const [percent, amount] = [readFeePercent(feePercent).value, readExtra(feeAmount).value];
    return {
        texts: { feePercent, feeAmount, feePaid: paid },
        readable: percent !== undefined && amount !== undefined,
        hasFee: percent > 0 || amount > 0,
        ...offerBalance(moved, { percent, amount, paid }),
    };
};

/** The one loan that an offer replaces with another of its type, if that is what it does. */
const refinancedBy = (kind, moves) => {
    if (kind !== 'loan' || moves.length !== 1 || !moves[0].whole) return undefined;
    const { saved } = moves[0].debt;
    const { isCard, rollsOver } = DEBT_TYPES.get(saved.type);
    return !isCard && rollsOver && saved.type !== 'family' && saved.type !== 'medical'
        ? saved
        : undefined;
};

const usualName = (kind, refinanced) => {
    if (kind === 'transfer') return 'Transfer card';
    return (refinanced && readName(`New ${refinanced.name}`).value) ?? 'New loan';
};

/** A rate is taken to be quoted as the old one was. A refinance keeps the way that it is billed. */
const inherited = (refinanced, [first]) => {
    if (!refinanced) {
        return { rateBasis: first?.debt.saved.rateBasis === 'effective' ? 'effective' : 'nominal' };
    }
    const { type, rateBasis, byMonth, escrow } = refinanced;
    return { type, rateBasis, byMonth, escrow: escrow ? amountText(escrow) : '' };
};

const loanFields = ({ apr = '', months = '' }) => ({
    texts: { apr, months },
    editor: { type: 'personal', apr, term: months },
    readable: readApr(apr).value !== undefined && readMonths(months).value !== undefined,
});

const transferFields = (typed, today) => {
    const { introApr = '0', introMonths = '', aprAfter = '', formula = 'plusInterest' } = typed;
    const months = readMonths(introMonths).value;
    const card = { type: 'creditCard', formula, share: typed.share, floor: typed.floor };
    const dueDay = Math.min(MAX_DUE_DAY, dayOfMonth(today));
    return {
        texts: { introApr, introMonths, aprAfter },
        editor: {
            ...editDebtDraft(card, 'addChange', { kind: 'offer', apr: '0' }),
            apr: introApr,
            // A fixed payment is worked out to clear it within the offer.
            term: String(months ?? 1),
            new1Date: dayIn(monthOf(today) + (months ?? 1), dueDay),
            new1Apr: aprAfter,
        },
        readable: months !== undefined && readApr(aprAfter).value !== undefined,
    };
};

/**
 * The debt that an offer makes, as the editor would read it. It starts today, and its first bill
 * is a month away. `savedPaying(payment)` gives it with another, fixed payment.
 */
export const readNewDebt = (typed, moves, context) => {
    const { today } = context;
    const { kind = 'loan' } = typed;
    const moved = sumOf(moves, 'amount');
    const fee = readFee(typed, kind, moved);
    const refinanced = refinancedBy(kind, moves);
    const name = typed.name ?? usualName(kind, refinanced);
    const fields = kind === 'loan' ? loanFields(typed) : transferFields(typed, today);
    const forEditor = {
        ...fields.editor,
        ...(typed.payment?.trim() && { payment: typed.payment }),
        ...inherited(refinanced, moves),
        name: readName(name).value ?? usualName(kind),
        originalBalance: amountText(fee.balance),
        startDate: today,
        includesEscrow: false,
        leftOut: moves.length > 0 && moves.every(({ debt }) => debt.saved.leftOut),
    };

    const draft = readDebtDraft(forEditor, context);
    const { formula, share, floor } = draft.texts;
    const { balance, cashFee } = fee;
    const readable = [fields, fee, ...moves].every((part) => part.readable);
    const computed = readable ? draft.payment.computed : null;
    const computedText = computed ? filledText(computed, context) : '';
    const savedOf = ({ debt }) => ({ ...debt.saved, fromOffer: { moved, fee: fee.fee, cashFee } });
    return {
        texts: {
            ...{ kind, name, formula, share, floor },
            ...fee.texts,
            ...fields.texts,
            payment: typed.payment ?? computedText,
        },
        complete: readable && draft.complete,
        tooLarge: readable && balance > MAX_BALANCE,
        hasFee: fee.hasFee,
        computed,
        computedText,
        otherRate: readable && kind === 'loan' ? otherRateOf(draft) : null,
        debt: draft.debt,
        saved: savedOf(draft),
        savedPaying: (payment) =>
            savedOf(
                readDebtDraft(
                    { ...forEditor, formula: 'fixed', payment: amountText(payment) },
                    context,
                ),
            ),
    };
};
