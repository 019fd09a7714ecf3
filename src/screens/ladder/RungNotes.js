import { Icon } from '../../components/display/Icon';
import { Caption } from '../../components/display/text';
import { Row, Wrap } from '../../components/frame/layout';
import { ErrorLine } from '../../components/messages/ErrorLine';
import { IconCaption } from '../../components/messages/IconCaption';
import { NeverClears } from '../../components/messages/NeverClears';
import { space } from '../../constants/theme';
import { changesToCome, laterFirstBill, needsStatement, projectDebt } from '../../engine';
import { badgesOf } from '../../store/badges';
import { formatDay } from '../../utils/dates';
import { changeHeadline, namedDayOf, unpaidPhrase } from '../../utils/termsWording';
import { useHeld } from './stillness';

const Note = ({ children, ...look }) => children && <IconCaption {...look}>{children}</IconCaption>;

/** A line for each thing that is about to happen to an open debt, or that stands in its way. */
export const Outlook = ({ debt, payoff, offerEndsOn, offerLine, balloonLine, money }) => {
    const [change] = changesToCome(debt);
    const firstBill = laterFirstBill(debt);
    return (
        <>
            <Note icon="exit-outline">{debt.saved.leftOut && 'Left out of the plan'}</Note>
            <Note icon="add-circle-outline" tone="cost">
                {unpaidPhrase(debt, money)}
            </Note>
            <Note icon="pause-circle-outline">
                {firstBill && `No bill until ${formatDay(firstBill.due)}`}
            </Note>
            <Note icon="hourglass-outline" tone="highlight">
                {change && namedDayOf(change) !== offerEndsOn && changeHeadline(change)}
            </Note>
            <Note testID="offer warning" icon="hourglass-outline" tone="cost">
                {offerLine}
            </Note>
            <Note icon="balloon-outline" tone="highlight">
                {balloonLine}
            </Note>
            <Note icon="document-text-outline" tone="highlight">
                {needsStatement(debt) &&
                    'New charges are estimated. Tap to update the balance from a statement.'}
            </Note>
            <NeverClears
                debt={debt}
                own={projectDebt(debt)}
                payoff={payoff}
                money={money}
                standing
            />
        </>
    );
};

export const LedgerFault = ({ debt }) =>
    debt.ledger.refused.length > 0 && (
        <ErrorLine standing>Part of its ledger is not counted. Tap to mend it.</ErrorLine>
    );

export const Badges = ({ debt, unlocks, tone }) => {
    // A new badge takes room, so it waits.
    const badges = badgesOf(debt, useHeld(unlocks));
    return (
        badges.length > 0 && (
            <Wrap style={{ rowGap: 0 }}>
                {badges.map(({ id, icon, title }) => (
                    <Row key={id} style={{ gap: space.xs, maxWidth: '100%' }}>
                        <Icon name={icon} size={14} tone={tone} />
                        <Caption>{title}</Caption>
                    </Row>
                ))}
            </Wrap>
        )
    );
};
