import { Body, Caption, Title } from '../../components/display/text';
import { Card } from '../../components/frame/layout';
import { OutOfDate } from '../../components/messages/OutOfDate';
import { space } from '../../constants/theme';
import { namesOf, verdictOf } from './verdictWording';

export const Verdict = ({ progress, money }) => {
    const { headline, tone, lines, advice } = verdictOf(progress, money);
    const { leftOut, debts, outOfDate } = progress.household;
    const leftOutNames = leftOut.map(({ saved }) => saved.name);
    return (
        <Card testID="verdict" style={{ gap: space.sm }}>
            <Title role="heading" aria-level={2} $tone={tone}>
                {headline}
            </Title>
            {lines.length > 0 && <Body $tone="muted">{lines.join(' ')}</Body>}
            {advice && <Body $tone="highlight">{advice}</Body>}
            {leftOut.length > 0 && (debts.length > 0 || tone === 'gain') && (
                <Caption>{`This leaves out ${namesOf(leftOutNames)}.`}</Caption>
            )}
            {outOfDate && <OutOfDate />}
        </Card>
    );
};
