import { formatDay } from '../../utils/dates';
import { inSentence } from '../../utils/wording';
import { Icon } from '../display/Icon';
import { Card, Lines, Row } from '../frame/layout';
import { ShortList } from '../controls/ShortList';
import { Caption, Strong } from '../display/text';

const costOf = ({ deferred, interest, isEstimate }, exact) => {
    const money = isEstimate ? (cents) => `about ${exact(cents)}` : exact;
    if (interest === null) {
        const adds = deferred > 0 ? `That adds ${money(deferred)} of deferred interest. ` : '';
        return `${adds}It then never clears.`;
    }
    const costs = `That costs ${money(interest)} in interest`;
    return deferred > 0 ? `${costs}, of which ${money(deferred)} is deferred.` : `${costs}.`;
};

/** What one of the engine's `offersAtRisk` will cost, above any advice on it. */
export const OfferWarning = ({ offer, money, children }) => (
    <Lines accessible testID="offer warning">
        <Row>
            <Icon name="hourglass-outline" size={18} tone="cost" />
            <Strong>{`${inSentence(offer.debt.saved.name)}’s offer ends ${formatDay(offer.endsOn)}`}</Strong>
        </Row>
        <Caption $tone="text">
            {`Your plan leaves ${money(offer.balance)} on it. ${costOf(offer, money)}`}
        </Caption>
        {children}
    </Lines>
);

/** What each offer that the plan leaves unpaid will cost. `offers` come from `offersAtRisk`. */
export const OfferWarnings = ({ offers, money }) =>
    offers.length > 0 && (
        <Card>
            <ShortList items={offers} noun="offers">
                {(offer) => (
                    <OfferWarning key={offer.debt.id + offer.endsOn} offer={offer} money={money} />
                )}
            </ShortList>
        </Card>
    );
