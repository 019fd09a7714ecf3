import { Body, Caption, Subtitle, Title } from '../../components/display/text';
import { Card } from '../../components/frame/layout';
import { space } from '../../constants/theme';
import { useTextRoom } from '../../hooks/useTextRoom';
import { verdictOf } from './verdictWording';

export const Verdict = ({ progress, money }) => {
    const { headline, tone, lines, advice, scope } = verdictOf(progress, money);
    // Under large text, a sum in the title's size would be wider than the card.
    const Headline = useTextRoom().cramped ? Subtitle : Title;
    return (
        <Card testID="verdict" style={{ gap: space.sm }}>
            <Headline role="heading" aria-level={2} $tone={tone}>
                {headline}
            </Headline>
            {lines.length > 0 && <Body $tone="muted">{lines.join(' ')}</Body>}
            {advice && <Body $tone="highlight">{advice}</Body>}
            {scope && <Caption>{scope}</Caption>}
        </Card>
    );
};
