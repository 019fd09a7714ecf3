import { SplitBar } from '../../components/bars';
import { Card, Divider, Lines } from '../../components/layout';
import { Stat, Stats } from '../../components/Stat';
import { Caption, Eyebrow } from '../../components/text';
import { useVisibleSelector } from '../../hooks/useVisibleSelector';
import { selectLastPayment, selectTotals } from '../../store/selectors';
import { formatDay } from '../../utils/dates';
import { inSentence, payoffLabel } from '../../utils/wording';

export const LadderSummary = ({ projection, money }) => {
    const { balance, due } = useVisibleSelector(selectTotals);
    const last = useVisibleSelector(selectLastPayment);
    return (
        <Card>
            <Stat hero label="Total balance" value={money(balance)} />
            <Stats>
                <Stat label="Due this month" value={money(due)} />
                {balance > 0 && (
                    <Stat
                        label="Debt-free"
                        value={payoffLabel(projection)}
                        tone={projection.date ? 'gain' : 'cost'}
                    />
                )}
            </Stats>
            {last && (
                <>
                    <Divider />
                    <Lines accessible testID="Last payment">
                        <Eyebrow>Last payment</Eyebrow>
                        <Caption $tone="text">
                            {`${money(last.entry.amount)} to ${inSentence(last.name)} on ${formatDay(last.entry.date)}`}
                        </Caption>
                        <SplitBar row={last} money={money} />
                    </Lines>
                </>
            )}
        </Card>
    );
};
