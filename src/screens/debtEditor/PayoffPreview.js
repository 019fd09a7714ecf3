import { Card } from '../../components/frame/layout';
import { NeverClears } from '../../components/messages/NeverClears';
import { OutOfDate } from '../../components/messages/OutOfDate';
import { Stat, Stats } from '../../components/display/Stat';
import { Caption } from '../../components/display/text';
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
        {debt.roundUpTen && <Caption>Planned to the next 10, as rounding up is on.</Caption>}
        {isOutOfDate(debt) && <OutOfDate />}
    </Card>
);
