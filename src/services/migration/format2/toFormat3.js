import { monthKey, monthOf } from '../../../engine/basics/calendar';
import { entriesByDebt, isPayment } from '../entries';
import { rowsShown } from './ledger';
import { deferringOffers, dueIn, paymentIn } from './terms';

const NEW_TERMS = {
    balloon: 0,
    spending: 0,
    creditLimit: null,
    leftOut: false,
    autopayFrom: null,
    fromOffer: null,
};

const CARDS = ['creditCard', 'storeCard'];

const withProposals = ({ type, changes }, today) =>
    changes.map((change) => {
        const wasWorkedOut = 'payment' in change && !change.paymentIsManual;
        const follows = wasWorkedOut && change.date > today && !CARDS.includes(type);
        return follows ? { ...change, proposed: true } : change;
    });

const followsBalance = ({ minimum, changes }) =>
    minimum !== null || changes.some(({ kind, proposed }) => proposed || kind === 'interestOnly');

/** What each bill that has had a payment asked, wherever format 3 might ask for something else. */
const formerBillsOf = (debt, rows) => {
    const asked = new Map();
    for (const { reached = [], balanceAfter } of rows) {
        for (const { month, payment, escrow } of reached) {
            const usual = paymentIn(debt, month);
            // The bill that a payoff met must ask in full again if that payoff is deleted.
            const isMet = balanceAfter === 0;
            const mayRise = !isMet && (payment < usual || followsBalance(debt));
            if (mayRise || escrow !== debt.escrow) {
                asked.set(month, { payment: isMet ? Math.max(payment, usual) : payment, escrow });
            } else {
                asked.delete(month);
            }
        }
    }
    const spans = [];
    for (const [month, { payment, escrow }] of [...asked].sort(([a], [b]) => a - b)) {
        const [from, until] = [monthKey(month), monthKey(month + 1)];
        const last = spans[spans.length - 1];
        if (last?.until === from && last.payment === payment && last.escrow === escrow)
            last.until = until;
        else spans.push({ from, until, payment, escrow });
    }
    return spans;
};

/** The days on which format 3 joins interest to the balance, where format 2 kept it apart. */
const joiningDays = (debt) => [
    ...deferringOffers(debt).map(({ date }) => date),
    ...debt.pauses.map(({ until }) => dueIn(debt, monthOf(until) - 1)),
];

/**
 * Whether format 3 might take another part of a payment for escrow. It takes none from a payoff,
 * and where bills now ask less, what does not just complete one bill divides differently.
 */
const escrowMayMove = ({ entry, reached, escrowPart, balanceBefore, balanceAfter }, asksVary) => {
    if (!reached.some(({ escrow }) => escrow > 0)) return false;
    if (entry.amount >= balanceBefore) return escrowPart > 0 || balanceAfter > 0;
    return asksVary && (reached.length > 1 || escrowPart < reached[0].escrow);
};

/**
 * By the month, format 3 counts the days of a payoff, adds nothing to a flat fee, and takes a
 * payment as all principal where its bill now asks for nothing more.
 */
const interestMayMove = ({ byMonth }, { entry, topsUp, hasFlatFee, balanceBefore }, asksVary) =>
    byMonth && (entry.amount >= balanceBefore || hasFlatFee || (asksVary && topsUp));

/** What format 3 must be told for a payment to come out as it did. */
const fieldsFor = (debt, row, asksVary) => {
    const { entry, reached, interest, heldBack, escrowPart, balanceAfter, balanceDate } = row;
    const alsoBills = reached
        .map(({ month }) => monthKey(month))
        .filter((bill) => bill !== entry.bill);
    const hasJoined = joiningDays(debt).some((day) => balanceDate < day && day <= entry.date);
    const fields = {};
    if (alsoBills.length > 0) fields.alsoBills = alsoBills;
    if (escrowMayMove(row, asksVary)) fields.statedEscrow = escrowPart;
    if (hasJoined && balanceAfter === 0) fields.payoff = 'lenders';
    else if (interestMayMove(debt, row, asksVary))
        fields.statedInterest = entry.statedInterest ?? interest - heldBack;
    return fields;
};

const migrateDebt = ({ rolloverLapsed = false, ...old }, entries, today) => {
    const rows = rowsShown(old, entries);
    const debt = { ...old, changes: withProposals(old, today) };
    const isUnusual = ({ month, payment }) => payment !== paymentIn(debt, month);
    const asksVary = followsBalance(debt) || rows.some(({ reached }) => reached?.some(isUnusual));
    const lastBalance = rows.findLast(({ entry }) => !isPayment(entry))?.entry;
    return {
        debt: {
            ...debt,
            ...NEW_TERMS,
            rollsOver: old.rollsOver || rolloverLapsed,
            rolloverLapsed,
            // An earlier balance may be from before the formula was chosen.
            formulaSince: followsBalance(debt) && lastBalance ? lastBalance.date : null,
            formerBills: formerBillsOf(debt, rows),
        },
        gains: rows
            .filter(({ entry }) => isPayment(entry))
            .map((row) => [row.entry, fieldsFor(debt, row, asksVary)]),
    };
};

export const toFormat3 = ({ debts = [], payments = [], plan = {} }, today) => {
    const entriesOf = entriesByDebt(debts, payments);
    const migrated = debts.map((debt) => migrateDebt(debt, entriesOf.get(debt.id), today));
    const gains = new Map(migrated.flatMap((each) => each.gains));
    const migrateEntry = (old) => {
        const { escrow, settles, ...entry } = old;
        return { kind: isPayment(old) ? 'payment' : 'balance', ...entry, ...gains.get(old) };
    };
    return {
        debts: migrated.map(({ debt }) => debt),
        payments: payments.map(migrateEntry),
        plan: {
            ...plan,
            oneOffs: (plan.oneOffs ?? []).map((oneOff) => ({ ...oneOff, name: null, sent: [] })),
            monthlyTotal: null,
            budgetChanges: [],
            skips: [],
            startingPlan: payments.some(isPayment) ? { on: today } : null,
        },
    };
};
