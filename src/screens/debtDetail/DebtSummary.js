import { ProgressBar } from '../../components/display/bars';
import { Card, Divider, Lines } from '../../components/frame/layout';
import { NeverClears } from '../../components/messages/NeverClears';
import { IconCaption } from '../../components/messages/IconCaption';
import { OutOfDate } from '../../components/messages/OutOfDate';
import { Stat, Stats } from '../../components/display/Stat';
import { Caption } from '../../components/display/text';
import { DEBT_TYPES } from '../../constants/catalog';
import {
    askedByBill,
    billState,
    isOutOfDate,
    isActive,
    nextBill,
    paidOffOn,
    projectDebt,
    repaidOf,
    usualPayment,
} from '../../engine';
import { useVisibleSelector } from '../../hooks/useVisibleSelector';
import { selectRungs } from '../../store/selectors';
import { formatDay } from '../../utils/dates';
import { ratePhrase, unpaidPhrase } from '../../utils/termsWording';
import { payoffLabel } from '../../utils/wording';

const PayoffStat = ({ label, payoff }) => (
    <Stat label={label} value={payoffLabel(payoff)} tone={payoff.date ? 'gain' : 'cost'} />
);

const Outlook = ({ debt, money }) => {
    const payoff = useVisibleSelector(
        (state) => selectRungs(state).find((rung) => rung.debt.id === debt.id)?.payoff,
    );
    const own = projectDebt(debt);
    const bill = nextBill(debt);
    const overdue = billState(debt, bill, debt.today) === 'overdue';
    return (
        <>
            <Stats>
                <Stat
                    label={debt.saved.minimum ? 'Minimum' : 'Each month'}
                    value={money.due(usualPayment(debt, bill))}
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
            <Divider />
            <Stats>
                {payoff && <PayoffStat label="With your plan" payoff={payoff} />}
                <PayoffStat label="On its own" payoff={own} />
            </Stats>
            <NeverClears debt={debt} own={own} payoff={payoff} money={money} standing />
            {isOutOfDate(debt) && <OutOfDate />}
        </>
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
                <Outlook debt={debt} money={money} />
            ) : (
                <Stat label="Paid off" value={formatDay(paidOffOn(debt))} tone="gain" />
            )}
        </Card>
    );
};
