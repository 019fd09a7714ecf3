import {
    billIn,
    comingBill,
    isOpenBill,
    leastToMeet,
    leftOnBill,
    monthOf,
    nextBill,
    openBills,
} from '../../engine';

// The bills that Log Payment offers. `others` is the debt without the payment.

const OLDEST_CHOICES = 2;

/** The oldest open bills, those around the payment's date and today, and any `chosen` months. */
export const billChoices = (others, date, chosen) => {
    const thisMonth = monthOf(others.today);
    const bills = [
        ...openBills(others, thisMonth - 1).slice(0, OLDEST_CHOICES),
        ...openBills(others, monthOf(date), monthOf(date) - 1),
        comingBill(others),
        nextBill(others, thisMonth + 1),
        ...chosen.map((month) => month && billIn(others, monthOf(month))),
    ].filter(Boolean);
    return [...new Map(bills.map((bill) => [bill.month, bill])).values()].sort(
        (a, b) => a.month - b.month,
    );
};

/** The other open bills, oldest first, that what a payment leaves over its `bill` would meet. */
export const billsWithinReach = (others, { date, amount }, bill) => {
    if (!isOpenBill(others, bill)) return [];
    let over = amount - leftOnBill(bill);
    return openBills(others, monthOf(date)).filter((other) => {
        const isMet = other.month !== bill.month && over >= leastToMeet(other);
        if (isMet) over -= leftOnBill(other);
        return isMet;
    });
};
