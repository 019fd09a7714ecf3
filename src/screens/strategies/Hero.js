import { Button } from '../../components/Button';
import { Card, Spread } from '../../components/layout';
import { Stat } from '../../components/Stat';
import { Caption } from '../../components/text';
import { savings } from '../../engine';
import { useSave } from '../../hooks/useSave';
import { planChanged } from '../../store/changes';
import { duration, inSentence, payoffLabel } from '../../utils/wording';

const subline = ({ active, columns }, money) => {
    if (!active.date) return { tone: 'cost', text: 'Raise the extra or a payment to finish.' };
    const saved = savings(active, columns.minimum);
    const gains = [
        saved?.months > 0 && `${duration(saved.months)} sooner`,
        saved?.interest > 0 && `${money(saved.interest)} saved`,
    ].filter(Boolean);
    return gains.length > 0
        ? { tone: 'gain', text: gains.join(' · ') }
        : { tone: 'muted', text: `${duration(active.months)} of payments` };
};

export const Hero = ({ comparison, target, money }) => {
    const save = useSave();
    const { active } = comparison;
    const { tone, text } = subline(comparison, money);
    return (
        <Card style={{ gap: 0 }}>
            <Stat hero label="Debt-free date" value={payoffLabel(active)} />
            <Caption $tone={tone}>{text}</Caption>
            {target && (
                <Spread testID="Target">
                    <Caption $tone="text">
                        {`${inSentence(target.name)} goes first`}
                        {active.date && `: ${money(active.totalInterest)} interest in all`}
                    </Caption>
                    <Button
                        kind="quiet"
                        label="Clear target"
                        onPress={() => save(planChanged({ targetId: null }))}
                    />
                </Spread>
            )}
        </Card>
    );
};
