import { formatDay } from '../../utils/dates';
import { inSentence } from '../../utils/wording';
import { Icon } from '../display/Icon';
import { Card, Lines, Row } from '../frame/layout';
import { ShortList } from '../controls/ShortList';
import { Caption, Strong } from '../display/text';

const costOf = ({ deferred, interest }, money) => {
    if (interest === null) {
        const adds = deferred > 0 ? `That adds ${money(deferred)} of deferred interest. ` : '';
        return `${adds}It then never clears.`;
    }
    const costs = `That costs ${money(interest)} in interest`;
    return deferred > 0 ? `${costs}, of which ${money(deferred)} is deferred.` : `${costs}.`;
};

const wayOut = ({ bills, payment }, money) => {
    if (bills === 0) return 'Pay it in full by then to avoid that.';
    return `${money.due(payment)} ${bills === 1 ? 'on its next bill' : 'a month'} would clear it in time.`;
};

const OfferWarning = ({ offer, money }) => (
    <Lines accessible testID="offer warning">
        <Row>
            <Icon name="hourglass-outline" size={18} tone="cost" />
            <Strong>{`${inSentence(offer.debt.saved.name)}’s offer ends ${formatDay(offer.endsOn)}`}</Strong>
        </Row>
        <Caption $tone="text">
            {`Your plan leaves ${money(offer.balance)} on it. ${costOf(offer, money)}`}
        </Caption>
        <Caption $tone="gain">{wayOut(offer, money)}</Caption>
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
