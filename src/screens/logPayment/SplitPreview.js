import { SplitBar } from '../../components/display/bars';
import { Lines } from '../../components/frame/layout';
import { Caption } from '../../components/display/text';
import { isPaidOff, leftOnBill } from '../../engine';
import { formatDay, formatDayOfYear } from '../../utils/dates';
import { counted } from '../../utils/wording';

const billOutcome = (bill, money) =>
    leftOnBill(bill) === 0
        ? `The ${formatDayOfYear(bill.due)} bill is then paid.`
        : `${money(leftOnBill(bill))} of the ${formatDayOfYear(bill.due)} bill is then left.`;

const outcomeOf = ({ row, after }, money) => {
    if (isPaidOff(after)) return 'The debt is then paid off.';
    const { balance, unpaidInterest } = after.ledger;
    const unpaid = unpaidInterest > 0 ? `, and ${money(unpaidInterest)} of unpaid interest` : '';
    return [
        row.escrowPart > 0 && `${money(row.escrowPart)} is escrow and fees.`,
        ...row.bills.map((bill) => billOutcome(bill, money)),
        row.bills.length > 0 && row.extraPart > 0 && `${money(row.extraPart)} is extra.`,
        `You then owe ${money(balance)}${unpaid}.`,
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
