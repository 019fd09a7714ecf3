import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/controls/Button';
import { Icon } from '../../components/display/Icon';
import { Caption, Strong } from '../../components/display/text';
import { Lines, Row } from '../../components/frame/layout';
import { offersAtRiskOn, wayToMeetOffer } from '../../engine';
import { useVisibleSelector } from '../../hooks/useVisibleSelector';
import { selectHousehold, selectPlan, selectProjection } from '../../store/selectors';
import { formatDay } from '../../utils/dates';
import { cheaperSummary } from '../strategies/order/orderWording';
import { useCheaperOrder } from '../strategies/order/useCheaperOrder';
import { outlookOf } from '../strategies/outlook';

const costOf = ({ deferred, interest, isEstimate }, exact) => {
    const money = isEstimate ? (cents) => `about ${exact(cents)}` : exact;
    if (interest === null) {
        const adds = deferred > 0 ? `That adds ${money(deferred)} of deferred interest. ` : '';
        return `${adds}It then never clears.`;
    }
    const costs = `That costs ${money(interest)} in interest`;
    return deferred > 0 ? `${costs}, of which ${money(deferred)} is deferred.` : `${costs}.`;
};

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

/** The way to meet an offer: a cheaper order, which takes no more money, or else a higher payment. */
const WayOut = ({ offer, household, plan, money }) => {
    const navigation = useNavigation();
    const { debt, endsOn } = offer;
    const cheaper = useCheaperOrder(outlookOf(household, plan));
    const meetsIt =
        cheaper &&
        !offersAtRiskOn(debt, household, cheaper.projection).some((each) => each.endsOn === endsOn);
    const way = wayToMeetOffer(household, plan, offer);
    if (meetsIt) {
        return (
            <>
                <Caption $tone="gain">
                    {`${cheaperSummary(cheaper, money)}, and clears this in time on the same money.`}
                </Caption>
                <Button
                    label="See the cheapest order"
                    onPress={() => navigation.navigate('Order')}
                />
            </>
        );
    }
    return (
        <>
            <Caption $tone={way.costsLess ? 'gain' : 'muted'}>{adviceOn(way, money)}</Caption>
            {way.costsLess && (
                <Button
                    label="Change its payment"
                    onPress={() => navigation.navigate('DebtEditor', { debtId: debt.id })}
                />
            )}
        </>
    );
};

/** The first offer that the plan leaves unpaid on a debt, and whether it is worth meeting. */
export const OfferAtRisk = ({ debt, money }) => {
    const household = useVisibleSelector(selectHousehold);
    const plan = useVisibleSelector(selectPlan);
    const [offer] = offersAtRiskOn(debt, household, useVisibleSelector(selectProjection));
    if (!offer) return null;
    return (
        <Lines testID="offer warning">
            <Row>
                <Icon name="hourglass-outline" size={18} tone="cost" />
                <Strong>{`Its offer ends ${formatDay(offer.endsOn)}`}</Strong>
            </Row>
            <Caption $tone="text">
                {`Your plan leaves ${money(offer.balance)} on it. ${costOf(offer, money)}`}
            </Caption>
            <WayOut offer={offer} household={household} plan={plan} money={money} />
        </Lines>
    );
};
