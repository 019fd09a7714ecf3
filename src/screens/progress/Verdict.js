import { Body, Caption, Subtitle, Title } from '../../components/display/text';
import { Card } from '../../components/frame/layout';
import { OutOfDate } from '../../components/messages/OutOfDate';
import { space } from '../../constants/theme';
import { useTextRoom } from '../../hooks/useTextRoom';
import { namesOf, verdictOf } from './verdictWording';

export const Verdict = ({ progress, money }) => {
    const { headline, tone, lines, advice } = verdictOf(progress, money);
    const { leftOut, debts, outOfDate } = progress.household;
    const leftOutNames = leftOut.map(({ saved }) => saved.name);
    // Under large text, a sum in the title's size would be wider than the card.
    const Headline = useTextRoom().cramped ? Subtitle : Title;
    return (
        <Card testID="verdict" style={{ gap: space.sm }}>
            <Headline role="heading" aria-level={2} $tone={tone}>
                {headline}
            </Headline>
            {lines.length > 0 && <Body $tone="muted">{lines.join(' ')}</Body>}
            {advice && <Body $tone="highlight">{advice}</Body>}
            {leftOut.length > 0 && (debts.length > 0 || tone === 'gain') && (
                <Caption>{`This leaves out ${namesOf(leftOutNames)}.`}</Caption>
            )}
            {outOfDate && <OutOfDate />}
        </Card>
    );
};
