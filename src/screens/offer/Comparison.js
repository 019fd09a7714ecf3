import { Stat, Stats } from '../../components/display/Stat';
import { Caption, Eyebrow, Title } from '../../components/display/text';
import { Divider, Lines } from '../../components/frame/layout';
import { IconCaption } from '../../components/messages/IconCaption';
import { aprWithFees } from '../../forms/offer/findings';
import { monthName } from '../../utils/dates';
import { formatCount } from '../../utils/money';
import { notesOf } from './notes';
import { OfferColumns } from './OfferColumns';
import { verdictOf } from './verdict';

const breakEvenLabel = ({ breakEvenMonth, take }) =>
    breakEvenMonth === null ? 'Never' : monthName(take.startMonth + breakEvenMonth - 1);

/** The verdict, then the figures behind it. */
export const Comparison = ({ reading, money }) => {
    const { columns } = reading;
    const { text, tone } = verdictOf(columns, money);
    const apr = aprWithFees(reading);
    return (
        <>
            <Divider />
            <Lines accessible testID="verdict">
                <Eyebrow>Against staying</Eyebrow>
                <Title $tone={tone}>{text}</Title>
            </Lines>
            <Lines>
                <OfferColumns columns={columns} money={money} />
                <Caption $centred>Cost is all the interest and fees still to pay.</Caption>
            </Lines>
            <Stats>
                <Stat label="Break-even" value={breakEvenLabel(columns)} />
                {apr !== null && (
                    <Stat
                        label="APR with fees"
                        value={`${formatCount(Number(apr.toFixed(2)))}%`}
                        style={{ alignItems: 'flex-end' }}
                    />
                )}
            </Stats>
            {notesOf(reading, money).map(({ text: note, warns }, place) => (
                <IconCaption
                    key={place}
                    testID="offer note"
                    icon={warns ? 'alert-circle-outline' : 'information-circle-outline'}
                    tone={warns ? 'highlight' : 'muted'}
                >
                    {note}
                </IconCaption>
            ))}
        </>
    );
};
