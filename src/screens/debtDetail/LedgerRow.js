import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { styled } from 'styled-components/native';
import { ConfirmDialog } from '../../components/frame/Dialog';
import { Figure } from '../../components/display/Figure';
import { Icon } from '../../components/display/Icon';
import { Fill, Spread } from '../../components/frame/layout';
import { ErrorLine } from '../../components/messages/ErrorLine';
import { Caption, Strong } from '../../components/display/text';
import { Touchable } from '../../components/controls/Touchable';
import { color, space } from '../../constants/theme';
import { isPayment, isTransfer, monthKey } from '../../engine';
import { useSave } from '../../components/messages/useSave';
import { billsMarked, entriesDeleted } from '../../store/actions';
import { selectDebt } from '../../store/selectors';
import { formatDay } from '../../utils/dates';
import { formatNearDay } from '../../utils/nearDay';
import { inSentence } from '../../utils/wording';

const LINE = `
    flex-direction: row;
    align-items: center;
    gap: 12px;
    padding-vertical: ${space.sm}px;
    border-bottom-width: 1px;
    border-bottom-color: ${color.raised};
`;
const TappedLine = styled(Touchable)`
    ${LINE}
`;
const PlainLine = styled.View`
    ${LINE}
`;

const ICON = 18;

/** With no `icon`, a line is only to be read. */
const Entry = ({ date, figure, icon, children, ...touch }) => {
    const Line = icon ? TappedLine : PlainLine;
    return (
        <Line accessible testID="ledger row" {...touch}>
            <Fill>
                <Spread>
                    <Strong>{formatDay(date)}</Strong>
                    <Figure>{figure}</Figure>
                </Spread>
                {children}
            </Fill>
            <View style={{ width: ICON }}>{icon && <Icon name={icon} size={ICON} />}</View>
        </Line>
    );
};

/** A line whose tap makes one `change`, after the `question`. */
const AskingEntry = ({ question, change, ...line }) => {
    const [asking, setAsking] = useState(false);
    const save = useSave();
    return (
        <>
            <Entry {...line} accessibilityHint={question.title} onPress={() => setAsking(true)} />
            {asking && (
                <ConfirmDialog
                    {...question}
                    onConfirm={() => save(change)}
                    onCancel={() => setAsking(false)}
                />
            )}
        </>
    );
};

const PaymentEntry = ({ entry, money, children }) => {
    const navigation = useNavigation();
    return (
        <Entry
            date={entry.date}
            figure={money(entry.amount)}
            icon="create-outline"
            accessibilityHint="Edit or delete this payment"
            onPress={() =>
                navigation.navigate('LogPayment', { debtId: entry.debtId, entryId: entry.id })
            }
        >
            {children}
            {entry.note !== null && <Caption $tone="text">{entry.note}</Caption>}
        </Entry>
    );
};

const Split = ({ row, money }) => {
    const { entry, principalPart, interestPart, escrowPart, charges, bills, balanceAfter } = row;
    const [principal, interest, escrow] = money.parts([principalPart, interestPart, escrowPart]);
    const toward = [
        bills.map(({ due }) => `${formatNearDay(due, entry.date)} bill`).join(', ') || 'Extra',
        entry.automatic && 'automatic',
        entry.payoff === 'lenders' && 'lender’s payoff',
    ]
        .filter(Boolean)
        .join(' · ');
    return (
        <>
            <Spread>
                <Caption $tone="gain">{`Principal ${principal}`}</Caption>
                <Caption $tone="cost">{`Interest ${interest}`}</Caption>
                {escrowPart > 0 && <Caption>{`Escrow ${escrow}`}</Caption>}
            </Spread>
            {charges > 0 && <Caption>{`New charges of about ${money(charges)} added`}</Caption>}
            <Spread>
                <Caption>{`Balance after ${money(balanceAfter)}`}</Caption>
                <Caption>{toward}</Caption>
            </Spread>
        </>
    );
};

const BalanceEntry = ({ entry, money, children }) => (
    <AskingEntry
        date={entry.date}
        figure={money(entry.setBalance)}
        icon="trash-outline"
        change={entriesDeleted([entry.id])}
        question={{
            title: 'Delete this balance entry?',
            message: entry.opening
                ? 'The ledger then starts from the original balance on the start date.'
                : 'The balance is worked out again from the entries before it.',
            action: 'Delete',
        }}
    >
        <Caption>{entry.opening ? 'Opening balance' : 'Balance updated'}</Caption>
        {children}
    </AskingEntry>
);

/** A transfer is one side of taking an offer, so it cannot be changed alone. */
const TransferEntry = ({ entry, money, children }) => {
    const name = useSelector((state) => selectDebt(state, entry.toDebtId)?.saved.name);
    return (
        <Entry date={entry.date} figure={money(entry.amount)}>
            <Caption $tone="text">{`Moved to ${name ? inSentence(name) : 'a debt since deleted'}`}</Caption>
            {name && <Caption>To put it back, delete that debt.</Caption>}
            {children}
        </Entry>
    );
};

/** What moved is a fact, so where it closed the debt, any gap to the balance is interest. */
const MovedSplit = ({ row: { principalPart, interestPart, balanceAfter }, money }) => (
    <>
        {interestPart !== 0 && (
            <Caption>
                {`It closed a balance of ${money(principalPart)}. The ${money(Math.abs(interestPart))} ${interestPart > 0 ? 'above that counts as interest' : 'short of that comes off the interest paid'}.`}
            </Caption>
        )}
        <Caption>{`Balance after ${money(balanceAfter)}`}</Caption>
    </>
);

const JoinedInterest = ({ joined: { date, amount, month }, money }) => (
    <Entry date={date} figure={`+ ${money(amount)}`}>
        <Caption $tone="cost">
            {month === undefined
                ? 'Interest from the months with no bill joined the balance'
                : 'Deferred interest joined the balance'}
        </Caption>
    </Entry>
);

const KINDS = { payment: PaymentEntry, balance: BalanceEntry, transfer: TransferEntry };

const whyLeftOut = ({ cause, payoff, earliest }, money) =>
    cause === 'overPayoff'
        ? `Not counted: it is above the payoff amount of ${money(payoff)}.`
        : `Not counted: it is dated before ${formatDay(earliest)}, when the ledger starts.`;

export const LedgerRow = ({ debtId, line: { row, refused, missed, joined }, money }) => {
    if (joined) return <JoinedInterest joined={joined} money={money} />;
    if (missed) {
        return (
            <AskingEntry
                date={missed.due}
                figure="Missed"
                icon="arrow-undo-outline"
                change={billsMarked({ debtId, bills: [monthKey(missed.month)], missed: false })}
                question={{
                    title: 'Open this bill again?',
                    message: 'It is then overdue until you log a payment toward it.',
                    action: 'Open it',
                }}
            />
        );
    }
    const { entry } = row ?? refused;
    const Kind = KINDS[entry.kind];
    return (
        <Kind entry={entry} money={money}>
            {refused && <ErrorLine standing>{whyLeftOut(refused, money)}</ErrorLine>}
            {row && isPayment(entry) && <Split row={row} money={money} />}
            {row && isTransfer(entry) && <MovedSplit row={row} money={money} />}
        </Kind>
    );
};
