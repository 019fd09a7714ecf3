import { Caption } from '../../components/display/text';
import { OfferWarning } from '../../components/messages/OfferWarnings';
import { offersAtRiskOn, wayToMeetOffer } from '../../engine';
import { useVisibleSelector } from '../../hooks/useVisibleSelector';
import { selectHousehold, selectPlan, selectProjection } from '../../store/selectors';

const adviceOn = ({ bills, payment, costsLess, saves, beyondPlan }, money) => {
    if (payment === null) return 'Pay it in full by then to avoid that.';
    if (!costsLess) return 'Clearing it in time would save nothing: your other debts would wait.';
    return [
        `${money.due(payment)} ${bills === 1 ? 'by then' : 'a month'} would clear it in time.`,
        beyondPlan > 0 &&
            `That is up to ${money.due(beyondPlan)} a month more than your plan pays.`,
        saves > 0 &&
            `It saves ${money(saves)} against spending the same money in your plan’s order.`,
    ]
        .filter(Boolean)
        .join(' ');
};

/** The first offer that the plan leaves unpaid on a debt, and whether it is worth meeting. */
export const OfferAtRisk = ({ debt, money }) => {
    const household = useVisibleSelector(selectHousehold);
    const plan = useVisibleSelector(selectPlan);
    const [offer] = offersAtRiskOn(debt, household, useVisibleSelector(selectProjection));
    if (!offer) return null;
    const way = wayToMeetOffer(household, plan, offer);
    return (
        <OfferWarning offer={offer} money={money}>
            <Caption $tone={way.costsLess ? 'gain' : 'muted'}>{adviceOn(way, money)}</Caption>
        </OfferWarning>
    );
};
