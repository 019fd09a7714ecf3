import { ProgressBar } from '../../components/display/bars';
import { Body, Caption, Heading } from '../../components/display/text';
import { Card } from '../../components/frame/layout';
import { space } from '../../constants/theme';
import { monthName } from '../../utils/dates';
import { namesOf } from './verdictWording';

const outlookOf = ({ isLow, lowIn, lowPercent, percent }) => {
    if (isLow && percent === lowPercent) return `That is just under ${lowPercent}%.`;
    if (isLow) return `That is under ${lowPercent}%, which lenders like to see.`;
    if (lowIn === null) return `Your plan does not bring it under ${lowPercent}%.`;
    return `Your plan brings it under ${lowPercent}% in ${monthName(lowIn)}.`;
};

export const CreditUse = ({ credit, money }) => {
    const { cards, used, limit, percent } = credit;
    const names = namesOf(cards.map(({ saved }) => saved.name));
    return (
        <Card testID="credit use" style={{ gap: space.sm }}>
            <Heading>{`${percent}% of your credit is used`}</Heading>
            <ProgressBar percent={Math.min(100, percent)} />
            <Caption>{`${money(used)} of ${money(limit)}, on ${names}`}</Caption>
            <Body>{outlookOf(credit)}</Body>
        </Card>
    );
};
