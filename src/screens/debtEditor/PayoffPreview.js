import { Card } from '../../components/frame/layout';
import { NeverClears } from '../../components/messages/NeverClears';
import { OutOfDate } from '../../components/messages/OutOfDate';
import { Readout } from '../../components/Readout';
import { Stat, Stats } from '../../components/display/Stat';
import { Caption } from '../../components/display/text';
import { isOutOfDate, paidIn } from '../../engine';
import { payoffLabel } from '../../utils/wording';

const textsOf = (preview, money) => ({
    date: payoffLabel(preview),
    interest: preview.date && money(preview.totalInterest),
    final: preview.date && money(paidIn(preview.schedule, preview.months)),
});

const Figures = ({ ends }) => (
    <Stats>
        <Stat label="Payoff date" slot="date" tone={ends ? 'gain' : 'cost'} />
        {ends && <Stat label="Total interest" slot="interest" />}
        {ends && <Stat label="Final payment" slot="final" />}
    </Stats>
);

export const PayoffPreview = ({ reading: { debt }, preview, money }) => (
    <Readout slots={textsOf(preview, money)}>
        <Card>
            <Figures ends={preview.date !== null} />
            {!preview.date && <NeverClears debt={debt} own={preview} money={money} standing />}
            {debt.ledger.hasFlatFee && (
                <Caption>This one payment clears it. The difference is its interest.</Caption>
            )}
            {debt.roundUpTen && <Caption>Planned to the next 10, as rounding up is on.</Caption>}
            {isOutOfDate(debt) && <OutOfDate />}
        </Card>
    </Readout>
);
