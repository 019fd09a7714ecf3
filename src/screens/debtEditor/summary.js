import { isPaidOff, nextBill, usualPayment } from '../../engine';
import { payoffPhrase } from '../../utils/wording';

/** The editor's one line: the payment and where it leads, and any balance that saving would move. */
export const summaryOf = ({ debt, context, complete }, preview, money) => {
    const [was, now] = [context.debt?.ledger.balance, debt.ledger.balance];
    const moves = complete && context.debt && was !== now;
    const lead = moves ? `The balance goes from ${money(was)} to ${money(now)}. ` : '';
    if (complete && isPaidOff(debt)) return `${lead}This debt is paid off`;
    if (!preview) return 'The payment shows here as you type';
    const payment = money(usualPayment(debt, nextBill(debt, preview.startMonth)));
    return `${lead}${payment} ${debt.saved.minimum ? 'at first' : 'a month'} · ${payoffPhrase(preview)}`;
};
