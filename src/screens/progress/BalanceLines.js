import { Figure } from '../../components/display/Figure';
import { Caption } from '../../components/display/text';
import { Lines, Spread } from '../../components/frame/layout';
import { balanceLines } from './accountLines';

/** From what an Account owed at its start, through each change, to what it owed at its end. */
export const BalanceLines = ({ account, endLabel = 'Owed today', money }) => (
    <Lines testID="balance lines">
        {balanceLines(account, endLabel, money).map(([label, text]) => (
            <Spread key={label} accessible>
                <Caption $tone={label === endLabel ? 'text' : 'muted'}>{label}</Caption>
                <Figure size={13}>{text}</Figure>
            </Spread>
        ))}
    </Lines>
);
