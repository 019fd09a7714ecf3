import { daysBetween, laterOf, monthOf } from '../basics/calendar';
import { sumOf } from '../basics/sums';
import { repaidOf } from '../ledger/debt';
import { isBalanceEntry, isTransfer } from '../ledger/entries';

/**
 * What happened to some debts over some time. `start` and the BALANCE_PARTS, each with its sign,
 * add up to `end`. The `interest`, `escrow` and `cashFees` that were paid move no balance.
 *
 * @typedef {object} Account
 * @property {number} principal Paid, and so below 0.
 * @property {number} added Debts that came after the start.
 * @property {number} charges
 * @property {number} joined Interest that joined a balance, or moved with it.
 * @property {number} fees Those of an offer that are part of its balance.
 * @property {number} corrections The differences that balance entries made.
 * @property {number} moved From other debts, or below 0 to them.
 */
export const BALANCE_PARTS = [
    'principal',
    'added',
    'charges',
    'joined',
    'fees',
    'corrections',
    'moved',
];
const PARTS = [...BALANCE_PARTS, 'interest', 'escrow', 'cashFees'];

const noParts = () => Object.fromEntries(PARTS.map((part) => [part, 0]));

// The editor dates a new balance at the last due day unless it is told otherwise.
const DAYS_DATED_BACK = 31;

/** The day from which a debt counts, its `balance` then, and the `rows` that came after. */
const firstKnown = ({ saved, ledger }) => {
    const at = ledger.rows.findIndex(({ entry }) => entry.opening);
    const opening = ledger.rows[at];
    const rows = opening ? ledger.rows.filter((row) => row !== opening) : ledger.rows;
    const date = opening?.entry.date ?? saved.startDate;
    const isAsEntered =
        daysBetween(date, saved.enteredOn) <= DAYS_DATED_BACK &&
        !(rows[0]?.entry.date < saved.enteredOn);
    // An opening balance includes whatever was logged before it on its own day.
    const included = sumOf(
        rows.slice(0, Math.max(0, at)),
        (row) => row.balanceBefore - row.balanceAfter,
    );
    return {
        day: isAsEntered ? laterOf(date, saved.enteredOn) : date,
        balance: opening ? opening.balanceAfter + included : saved.originalBalance,
        rows,
        joined: ledger.joined.filter((each) => !opening || each.date > date),
    };
};

/** Calls `add(day, part, amount)` for all that a ledger holds. `arrived` came from other debts. */
const walkLedger = (debt, arrived, add) => {
    const { day, balance, rows, joined } = firstKnown(debt);
    const { fee = 0, cashFee = 0 } = debt.saved.fromOffer ?? {};
    const own = balance - arrived - (fee - cashFee);
    add(day, own < 0 ? 'corrections' : 'added', own);
    add(day, 'moved', arrived);
    add(day, 'fees', fee - cashFee);
    add(day, 'cashFees', cashFee);
    for (const { date, amount } of joined) add(laterOf(date, day), 'joined', amount);
    for (const row of rows) {
        const { entry } = row;
        if (isBalanceEntry(entry)) {
            add(entry.date, 'corrections', row.balanceAfter - row.balanceBefore);
            continue;
        }
        add(entry.date, 'charges', row.charges);
        if (isTransfer(entry)) {
            add(entry.date, 'joined', row.interestPart);
            add(entry.date, 'moved', -entry.amount);
        } else {
            add(entry.date, 'principal', -row.principalPart);
            add(entry.date, 'interest', row.interestPart);
            add(entry.date, 'escrow', row.escrowPart);
        }
    }
};

const COSTS = ['interest', 'joined', 'fees', 'cashFees'];

/** The interest and fees that a debt has borne, from a day on. */
export const costOf = (debt, from = '') => {
    let cost = 0;
    walkLedger(debt, 0, (day, part, amount) => {
        if (day >= from && COSTS.includes(part)) cost += amount;
    });
    return cost;
};

const arrivalsOf = (debts) => {
    const arrivals = new Map();
    for (const { ledger } of debts) {
        for (const { entry } of ledger.rows) {
            if (!isTransfer(entry)) continue;
            arrivals.set(entry.toDebtId, (arrivals.get(entry.toDebtId) ?? 0) + entry.amount);
        }
    }
    return arrivals;
};

/** An Account that starts at `start`, and with the debts that were `there` from its beginning. */
const accountOf = (parts, start, there) => ({
    ...parts,
    start: start + there,
    added: parts.added - there,
    end: start + sumOf(BALANCE_PARTS, (part) => parts[part]),
});

const MOVES_BALANCE = new Set(BALANCE_PARTS);

/**
 * What the ledgers say of the time so far. `owed[0]` is the total as it was first known, in
 * `firstMonth`; then comes the total at each month's end, the last being today's. There is an
 * Account of it `all`, of each year in which anything happened, and of each debt.
 */
export const historyOf = ({ all: debts, today }) => {
    const thisMonth = monthOf(today);
    const arrivals = arrivalsOf(debts);
    const [all, years, changes, added] = [noParts(), new Map(), new Map(), new Map()];
    const count = (sums, month, amount) => sums.set(month, (sums.get(month) ?? 0) + amount);
    const byDebt = debts.map((debt) => {
        const parts = noParts();
        walkLedger(debt, arrivals.get(debt.id) ?? 0, (day, part, amount) => {
            if (amount === 0) return;
            const month = Math.min(thisMonth, monthOf(day));
            const year = Math.floor(month / 12);
            if (!years.has(year)) years.set(year, noParts());
            years.get(year)[part] += amount;
            parts[part] += amount;
            all[part] += amount;
            if (MOVES_BALANCE.has(part)) count(changes, month, amount);
            if (part === 'added') count(added, month, amount);
        });
        return { debt, ...accountOf(parts, 0, parts.added) };
    });

    const firstMonth = Math.min(thisMonth, ...changes.keys());
    const atFirst = added.get(firstMonth) ?? 0;
    const owed = [atFirst];
    let total = 0;
    for (let month = firstMonth; month <= thisMonth; month++) {
        owed.push((total += changes.get(month) ?? 0));
    }
    const byYear = [...years]
        .sort(([a], [b]) => a - b)
        .map(([year, parts]) => {
            const before = year * 12 - firstMonth;
            const opens = before > 0 ? [owed[before], 0] : [0, atFirst];
            return { year, ...accountOf(parts, ...opens) };
        });
    return { firstMonth, owed, all: accountOf(all, 0, atFirst), byYear, byDebt };
};

/**
 * The `amount` that `repaidOf` gives, and the parts that add up to it, each with its sign: the
 * `principal` paid, what was repaid `earlier` than the history, balance `updates`, and the `growth`
 * by new charges and interest. Where the amount stops at 0 they do not add up, and are left out.
 */
export const repaidPartsOf = ({ all, byDebt }) => {
    const debts = byDebt.map(({ debt }) => debt);
    const { amount } = repaidOf(debts);
    if (amount === 0) return { amount, parts: {} };
    const earlier = sumOf(debts, (debt) => debt.saved.originalBalance - firstKnown(debt).balance);
    const known = { principal: -all.principal, earlier, updates: -all.corrections };
    return { amount, parts: { ...known, growth: amount - sumOf(Object.values(known), Number) } };
};
