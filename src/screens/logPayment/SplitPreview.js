import { SplitBar } from '../../components/bars';
import { Lines } from '../../components/layout';
import { Caption } from '../../components/text';
import { formatDay } from '../../utils/dates';
import { counted } from '../../utils/wording';

export const SplitPreview = ({ row, currentBalance, laterBalance, money }) => (
    <Lines accessible testID="Split">
        <SplitBar row={row} money={money} />
        <Caption>
            {`Interest for ${counted(row.days, 'day')}, since ${formatDay(row.since)}. `}
            {currentBalance === 0
                ? 'The debt is then paid off.'
                : `You then owe ${money(currentBalance)}.`}
        </Caption>
        {laterBalance && (
            <Caption $tone="highlight">{`The balance you gave for ${formatDay(laterBalance.date)} already includes this payment.`}</Caption>
        )}
        {row.principalPart === 0 && (
            <Caption $tone="cost">This payment covers interest only.</Caption>
        )}
    </Lines>
);
