import { ProgressBar } from '../../components/display/bars';
import { Stat, Stats } from '../../components/display/Stat';
import { Caption } from '../../components/display/text';
import { Card, Divider, Lines } from '../../components/frame/layout';
import { IconCaption } from '../../components/messages/IconCaption';
import { NeverClears } from '../../components/messages/NeverClears';
import { OutOfDate } from '../../components/messages/OutOfDate';
import { DEBT_TYPES } from '../../constants/catalog';
import {
    askedByBill,
    billState,
    isActive,
    isBalloonMonth,
    isOnAutopay,
    isOutOfDate,
    movedToId,
    needsStatement,
    nextBill,
    paidOffOn,
    projectDebt,
    repaidOf,
    usualPayment,
} from '../../engine';
import { useVisibleSelector } from '../../hooks/useVisibleSelector';
import { selectDebt, selectProjection } from '../../store/selectors';
import { formatDay } from '../../utils/dates';
import { ratePhrase, unpaidPhrase } from '../../utils/termsWording';
import { inSentence, payoffLabel } from '../../utils/wording';
import { OfferAtRisk } from './OfferAtRisk';

const billLabel = ({ saved }, bill) => {
    if (isBalloonMonth(saved, bill.month)) return 'Balloon';
    return saved.minimum ? 'Minimum' : 'Each month';
};

const NextBill = ({ debt, money }) => {
    const bill = nextBill(debt);
    const overdue = billState(debt, bill, debt.today) === 'overdue';
    return (
        <>
            <Stats>
                <Stat
                    label={billLabel(debt, bill)}
                    value={(bill.minimum ? 'about ' : '') + money.due(usualPayment(debt, bill))}
                />
                <Stat
                    label="Next due"
                    value={formatDay(bill.due)}
                    tone={overdue ? 'cost' : 'text'}
                />
            </Stats>
            {(overdue || bill.paid > 0) && (
                <IconCaption
                    icon={overdue ? 'alert-circle' : 'contrast-outline'}
                    tone={overdue ? 'cost' : 'highlight'}
                >
                    {`${overdue ? 'Overdue' : 'Part paid'}: ${money.due(askedByBill(debt, bill))} of that bill is left.`}
                </IconCaption>
            )}
            {isOnAutopay(debt.saved, bill.month) && (
                <IconCaption icon="sync-outline">Autopay: logged for you on that day.</IconCaption>
            )}
        </>
    );
};

const PayoffStat = ({ label, payoff }) => (
    <Stat label={label} value={payoffLabel(payoff)} tone={payoff.date ? 'gain' : 'cost'} />
);

const Outlook = ({ debt, money }) => {
    const payoff = useVisibleSelector(selectProjection).payoffs.get(debt.id);
    const own = projectDebt(debt);
    return (
        <>
            <Lines>
                {payoff ? (
                    <PayoffStat label="Clears with your plan" payoff={payoff} />
                ) : (
                    <PayoffStat label="Clears" payoff={own} />
                )}
                {!payoff && <Caption>Left out of your plan: you pay only its bills.</Caption>}
                {payoff && payoffLabel(payoff) !== payoffLabel(own) && (
                    <Caption testID="bills only">{`Paying only its bills: ${payoffLabel(own)}`}</Caption>
                )}
            </Lines>
            <NeverClears debt={debt} own={own} payoff={payoff} money={money} standing />
            <OfferAtRisk debt={debt} money={money} />
            {needsStatement(debt) && (
                <IconCaption icon="document-text-outline" tone="highlight">
                    New charges have been estimated for three bills or more. Update the balance from
                    your latest statement.
                </IconCaption>
            )}
            {isOutOfDate(debt) && <OutOfDate />}
        </>
    );
};

const Ending = ({ debt }) => {
    const toId = movedToId(debt);
    const name = useVisibleSelector((state) => selectDebt(state, toId)?.saved.name);
    const day = formatDay(paidOffOn(debt));
    if (toId === undefined) return <Stat label="Paid off" value={day} tone="gain" />;
    return (
        <IconCaption testID="moved" icon="arrow-forward" tone="text">
            {`Moved to ${name ? inSentence(name) : 'another debt'} on ${day}`}
        </IconCaption>
    );
};

export const DebtSummary = ({ debt, money }) => {
    const { label, icon } = DEBT_TYPES.get(debt.saved.type);
    const { percent, original } = repaidOf([debt]);
    const unpaid = unpaidPhrase(debt, money);
    return (
        <Card>
            <Lines>
                <Stat hero label="Balance" value={money(debt.ledger.balance)} />
                {unpaid && <Caption $tone="cost">{unpaid}</Caption>}
                <ProgressBar percent={percent} />
                <Caption>{`${percent}% of ${money(original)} repaid`}</Caption>
                <IconCaption icon={icon}>{`${label} · ${ratePhrase(debt)}`}</IconCaption>
            </Lines>
            {isActive(debt) ? (
                <>
                    <NextBill debt={debt} money={money} />
                    <Divider />
                    <Outlook debt={debt} money={money} />
                </>
            ) : (
                <Ending debt={debt} />
            )}
        </Card>
    );
};
