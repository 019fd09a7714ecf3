import { Card } from '../../components/layout';
import { Problem } from '../../components/Problem';
import { Stat, Stats } from '../../components/Stat';
import { Caption } from '../../components/text';
import { NEVER_CLEARS } from '../../constants/statements';
import { payoffLabel } from '../../utils/wording';

export const PayoffPreview = ({ preview, typedPayment, money }) => (
    <Card>
        <Stats>
            <Stat
                label="Payoff date"
                value={payoffLabel(preview)}
                tone={preview.date ? 'gain' : 'cost'}
            />
            {preview.date && <Stat label="Total interest" value={money(preview.totalInterest)} />}
            {preview.date && <Stat label="Final payment" value={money(preview.lastPayment)} />}
        </Stats>
        {preview.neverClears && <Problem>{NEVER_CLEARS}</Problem>}
        {preview.payment !== typedPayment && (
            <Caption>{`Planned at ${money(preview.payment)}, as rounding up is on.`}</Caption>
        )}
    </Card>
);
