import { SplitBar } from '../../components/display/bars';
import { Card, Divider, Lines } from '../../components/frame/layout';
import { OutOfDate } from '../../components/messages/OutOfDate';
import { Stat, Stats } from '../../components/display/Stat';
import { Caption, Eyebrow } from '../../components/display/text';
import { useVisibleSelector } from '../../hooks/useVisibleSelector';
import {
    selectHousehold,
    selectLastPayment,
    selectMonthList,
    selectProjection,
    selectTotals,
} from '../../store/selectors';
import { formatDay } from '../../utils/dates';
import { inSentence, payoffLabel } from '../../utils/wording';
import { NeverShrinks } from './NeverShrinks';

const NO_SPLIT = { principalPart: 0, interestPart: 0, escrowPart: 0 };

/** It is there before the first payment too, or that payment would push the month's list down. */
const LastPayment = ({ last, money }) => (
    <Lines accessible testID={last ? 'Last payment' : undefined}>
        <Eyebrow numberOfLines={1}>
            {last ? `Last payment · ${inSentence(last.name)}` : 'Last payment'}
        </Eyebrow>
        <Caption $tone={last ? 'text' : 'muted'}>
            {last
                ? `${money(last.entry.amount)} on ${formatDay(last.entry.date)}${last.escrowPart > 0 ? ', with escrow' : ''}`
                : 'None logged yet'}
        </Caption>
        <SplitBar row={last ?? NO_SPLIT} money={money} />
    </Lines>
);

export const LadderSummary = ({ money }) => {
    const { balance, repaid } = useVisibleSelector(selectTotals);
    const { due } = useVisibleSelector(selectMonthList).summary;
    const { all, outOfDate } = useVisibleSelector(selectHousehold);
    const projection = useVisibleSelector(selectProjection);
    const last = useVisibleSelector(selectLastPayment);
    return (
        <NeverShrinks>
            <Card>
                <Lines>
                    <Stat hero label="Total balance" value={money(balance)} />
                    {all.length > 0 && (
                        <Caption testID="Repaid" $tone={repaid.amount > 0 ? 'gain' : 'muted'}>
                            {`${money(repaid.amount)} repaid in all (${repaid.percent}%)`}
                        </Caption>
                    )}
                </Lines>
                <Stats>
                    <Stat label="Due this month" value={money.due(due)} />
                    {balance > 0 && (
                        <Stat
                            label="Debt-free"
                            value={payoffLabel(projection)}
                            tone={outOfDate ? 'muted' : projection.date ? 'gain' : 'cost'}
                        />
                    )}
                </Stats>
                {outOfDate && <OutOfDate />}
                {all.length > 0 && <Divider />}
                {all.length > 0 && <LastPayment last={last} money={money} />}
            </Card>
        </NeverShrinks>
    );
};
