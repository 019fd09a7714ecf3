import { memo } from 'react';
import { Caption } from '../../components/display/text';
import { usePlanPreview } from '../../hooks/usePreview';
import { payoffLabel } from '../../utils/wording';

/** The date that the Ladder will show for a debt once `action` is saved, beside its `own`. */
export const PlanPayoff = memo(function PlanPayoff({ action, debtId, own }) {
    const payoff = usePlanPreview(action).projection?.payoffs.get(debtId);
    if (!payoff?.date || payoffLabel(payoff) === own) return null;
    return (
        <Caption testID="plan payoff" $tone="gain">
            {`In your plan it clears in ${payoffLabel(payoff)}, with extra and rollover. That is the date on the Ladder.`}
        </Caption>
    );
});
