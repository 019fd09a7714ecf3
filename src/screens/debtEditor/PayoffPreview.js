import { useDeferredValue } from 'react';
import { Card } from '../../components/frame/layout';
import { NeverClears } from '../../components/messages/NeverClears';
import { OutOfDate } from '../../components/messages/OutOfDate';
import { Stat, Stats } from '../../components/display/Stat';
import { Caption, Strong } from '../../components/display/text';
import { isOutOfDate, paidIn, roundsUp } from '../../engine';
import { payoffLabel } from '../../utils/wording';
import { PlanPayoff } from './PlanPayoff';

export const PayoffPreview = ({ reading: { debt, action }, preview, money }) => {
    // The whole plan is run again, so a key's own figures go first.
    const settled = useDeferredValue(action);
    const own = useDeferredValue(payoffLabel(preview));
    return (
        <Card>
            <Strong>{debt.saved.minimum ? 'On the minimum alone' : 'On this payment alone'}</Strong>
            <Stats>
                <Stat
                    label="Payoff date"
                    value={payoffLabel(preview)}
                    tone={preview.date ? 'gain' : 'cost'}
                />
                {preview.date && (
                    <>
                        <Stat label="Total interest" value={money(preview.totalInterest)} />
                        <Stat
                            label="Final payment"
                            value={money(paidIn(preview.schedule, preview.months))}
                        />
                    </>
                )}
            </Stats>
            {!preview.date && <NeverClears debt={debt} own={preview} money={money} standing />}
            {debt.ledger.hasFlatFee && (
                <Caption>This one payment clears it. The difference is its interest.</Caption>
            )}
            {roundsUp(debt) && <Caption>Planned to the next 10, as rounding up is on.</Caption>}
            {isOutOfDate(debt) && <OutOfDate />}
            <PlanPayoff action={settled} debtId={debt.id} own={own} />
        </Card>
    );
};
