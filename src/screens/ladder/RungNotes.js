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
import { useHeld, useHeldNotes } from './stillness';

const LOOKS = {
    leftOut: { icon: 'exit-outline' },
    unpaid: { icon: 'add-circle-outline', tone: 'cost' },
    pause: { icon: 'pause-circle-outline' },
    change: { icon: 'hourglass-outline', tone: 'highlight' },
    offer: { icon: 'hourglass-outline', tone: 'cost', testID: 'offer warning' },
    balloon: { icon: 'balloon-outline', tone: 'highlight' },
    estimate: { icon: 'document-text-outline', tone: 'highlight' },
};

/** A line for each thing that is about to happen to an open debt, or that stands in its way. */
export const Outlook = ({ debt, payoff, offerEndsOn, offerLine, balloonLine, money }) => {
    const [change] = changesToCome(debt);
    const firstBill = laterFirstBill(debt);
    const notes = useHeldNotes(
        Object.entries({
            leftOut: debt.saved.leftOut && 'Left out of the plan',
            unpaid: unpaidPhrase(debt, money),
            pause: firstBill && `No bill until ${formatDay(firstBill.due)}`,
            change: change && namedDayOf(change) !== offerEndsOn && changeHeadline(change),
            offer: offerLine,
            balloon: balloonLine,
            estimate:
                needsStatement(debt) &&
                'New charges are estimated. Tap to update the balance from a statement.',
        }).filter(([, words]) => words),
    );
    return (
        <>
            {notes.map(([name, words]) => (
                <IconCaption key={name} {...LOOKS[name]}>
                    {words}
                </IconCaption>
            ))}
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
