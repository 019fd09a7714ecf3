import { isPayment } from '../engine';
import { formatDay } from '../utils/dates';
import { formatCount, moneyFormatter } from '../utils/money';
import { standingsOf } from './standings';

const MAX_DEBTS = 100;
const MAX_ENTRIES = 5000;

/** Why a ledger cannot stand, naming the entry at fault. */
export const ledgerRefusal = ({ cause, entry, payoff, earliest }, money) => {
    const what = isPayment(entry) ? `${money(entry.amount)} payment` : 'balance';
    const named = `the ${what} of ${formatDay(entry.date)}`;
    if (cause === 'overPayoff') {
        return `This would put ${named} over its payoff amount of ${money(payoff)}. Edit or delete that payment first.`;
    }
    const limit = cause === 'beforeStart' ? 'start date' : 'opening balance';
    return `This would put ${named} before the ${limit}, ${formatDay(earliest)}.`;
};

/** Why the data may not be stored, or null when it may. */
export const refusalOf = (data) => {
    if (data.debts.length > MAX_DEBTS) {
        return `The limit is ${MAX_DEBTS} debts. Delete one to add another.`;
    }
    if (data.payments.length > MAX_ENTRIES) {
        return `The limit is ${formatCount(MAX_ENTRIES)} ledger entries. Delete some, or a paid-off debt, to add more.`;
    }
    const debts = standingsOf(data);
    const owned = debts.reduce((count, { entries }) => count + entries.length, 0);
    if (owned < data.payments.length) return 'This debt has been deleted.';
    const broken = debts.find(({ refused }) => refused);
    return broken ? ledgerRefusal(broken.refused, moneyFormatter(data.settings)) : null;
};
