import { useDeferredValue } from 'react';
import { useSelector } from 'react-redux';
import { Stat, Stats } from '../../components/display/Stat';
import { Caption, Eyebrow, Strong, Title } from '../../components/display/text';
import { Divider, Lines } from '../../components/frame/layout';
import { IconCaption } from '../../components/messages/IconCaption';
import { aprWithFees } from '../../forms/offer/findings';
import { selectProjection } from '../../store/selectors';
import { monthName } from '../../utils/dates';
import { formatCount } from '../../utils/money';
import { notesOf } from './notes';
import { OfferColumns } from './OfferColumns';
import { verdictOf } from './verdict';

const breakEvenLabel = ({ breakEvenMonth, take }) => {
    if (take.byDaysAlone) return 'No real gain';
    return breakEvenMonth === null ? 'Never' : monthName(take.startMonth + breakEvenMonth - 1);
};

const escrowLine = ({ escrow }, money) =>
    escrow > 0 ? ` Each month includes ${money.due(escrow)} of escrow.` : '';

const Figures = ({ reading, money }) => {
    const { columns } = reading;
    const present = useSelector(selectProjection);
    const apr = aprWithFees(reading);
    return (
        <>
            <Lines>
                <OfferColumns columns={columns} money={money} />
                <Caption $centred>
                    {`Cost is all the interest and fees still to pay.${escrowLine(columns, money)}`}
                </Caption>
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
            {notesOf({ ...reading, present }, money).map(({ text: note, warns }, place) => (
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

/** The verdict, then the figures behind it, which give way to a key. */
export const Comparison = ({ reading, money }) => {
    const { first, text, tone } = verdictOf(reading.columns, money);
    const settled = useDeferredValue(reading);
    return (
        <>
            <Divider />
            <Lines accessible testID="verdict">
                {first && <Strong $tone="highlight">{first}</Strong>}
                <Eyebrow>Against staying</Eyebrow>
                <Title $tone={tone}>{text}</Title>
            </Lines>
            <Figures reading={settled} money={money} />
        </>
    );
};
