import { isActive } from '../../engine';
import { monthName } from '../../utils/dates';

/** What the month's list will ask after an action, from its `previewOf` and the list as it is. */
export const monthWillAsk = ({ household, list }, now, money) => {
    if (!household.all.some(isActive)) return 'Nothing will be left to pay.';
    const [left, amount] = [`Left to pay in ${monthName(list.month)}`, money(list.leftToPay)];
    if (list.month !== now.month) return `${left} will be ${amount}.`;
    if (list.leftToPay === now.leftToPay) return `${left} stays at ${amount}.`;
    return `${left} goes from ${money(now.leftToPay)} to ${amount}.`;
};
