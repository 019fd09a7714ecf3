import { Card } from '../../components/layout';
import { NeverClears } from '../../components/NeverClears';
import { OutOfDate } from '../../components/OutOfDate';
import { Stat, Stats } from '../../components/Stat';
import { Caption } from '../../components/text';
import { isOutOfDate, paidIn } from '../../engine';
import { payoffLabel } from '../../utils/wording';

export const PayoffPreview = ({ reading: { debt }, preview, money }) => (
    <Card>
        <Stats>
            <Stat
                label="Payoff date"
                value={payoffLabel(preview)}
                tone={preview.date ? 'gain' : 'cost'}
            />
            {preview.date && <Stat label="Total interest" value={money(preview.totalInterest)} />}
            {preview.date && (
                <Stat
                    label="Final payment"
                    value={money(paidIn(preview.schedule, preview.months))}
                />
            )}
        </Stats>
        <NeverClears debt={debt} own={preview} money={money} standing />
        {debt.ledger.hasFlatFee && (
            <Caption>This one payment clears it. The difference is its interest.</Caption>
        )}
        {debt.roundUpTen && <Caption>Planned to the next 10, as rounding up is on.</Caption>}
        {isOutOfDate(debt) && <OutOfDate />}
    </Card>
);
