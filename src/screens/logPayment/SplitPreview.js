import { SplitBar } from '../../components/display/bars';
import { Lines } from '../../components/frame/layout';
import { Caption } from '../../components/display/text';
import { closingRow, isPaidOff, leftOnBill, movedToId } from '../../engine';
import { formatDay } from '../../utils/dates';
import { formatNearDay } from '../../utils/nearDay';
import { counted } from '../../utils/wording';

const billOutcome = (bill, today, money) => {
    const name = `${formatNearDay(bill.due, today)} bill`;
    return leftOnBill(bill) === 0
        ? `The ${name} is then paid.`
        : `${money(leftOnBill(bill))} of the ${name} is then left.`;
};

const debtOutcome = (debt, money) => {
    if (movedToId(debt)) {
        const { entry, principalPart } = closingRow(debt);
        return `The ${money(entry.amount)} that moved to another debt on ${formatDay(entry.date)} stays as it is. The balance that it closed is then ${money(principalPart)}, and the difference counts as interest. If the lender refunded it or paid off less, update the new debt’s balance.`;
    }
    if (isPaidOff(debt)) return 'The debt is then paid off.';
    const { balance, unpaidInterest } = debt.ledger;
    const unpaid = unpaidInterest > 0 ? `, and ${money(unpaidInterest)} of unpaid interest` : '';
    return `You then owe ${money(balance)}${unpaid}.`;
};

const outcomeOf = ({ row, after, besides, rounding, extra }, money) => {
    const bills = row.balanceAfter > 0 ? row.bills : [];
    return [
        row.charges > 0 && `An estimated ${money(row.charges)} of new charges joins the balance.`,
        row.escrowPart > 0 && `${money(row.escrowPart)} is escrow and fees.`,
        ...bills.map((bill) => billOutcome(bill, after.today, money)),
        bills.length > 0 && rounding > 0 && `${money(rounding)} rounds it up.`,
        bills.length > 0 && extra > 0 && `${money(extra)} is extra.`,
        besides && `This month’s extra of ${money(besides.amount)} is logged too, dated today.`,
        debtOutcome(after, money),
    ]
        .filter(Boolean)
        .join(' ');
};

export const SplitPreview = ({ reading, money }) => {
    const { row, includedIn } = reading;
    const days =
        row.days === null
            ? ''
            : `Interest for ${counted(row.days, 'day')}, since ${formatDay(row.since)}. `;
    return (
        <Lines accessible testID="Split">
            <SplitBar row={row} money={money} />
            <Caption>{days + outcomeOf(reading, money)}</Caption>
            {includedIn && (
                <Caption $tone="highlight">{`The balance you gave for ${formatDay(includedIn.date)} already includes this payment.`}</Caption>
            )}
            {row.principalPart === 0 && row.interestPart > 0 && (
                <Caption $tone="cost">This payment covers interest only.</Caption>
            )}
        </Lines>
    );
};
