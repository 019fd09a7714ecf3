import { useMemo, useState } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/layout';
import { Stat, Stats } from '../../components/Stat';
import { Caption, Heading } from '../../components/text';
import { TextField } from '../../forms/TextField';
import { MAX_EXTRA, projectDebt, savings, UNIT } from '../../engine';
import { useSave } from '../../hooks/useSave';
import { useVisibleSelector } from '../../hooks/useVisibleSelector';
import { extraAimed } from '../../store/changes';
import { selectExtra, selectTargetId } from '../../store/selectors';
import { extraText, readExtra } from '../../forms/fields';
import { payoffLabel } from '../../utils/wording';
import { ExtraSlider } from '../../components/ExtraSlider';

export const WhatIf = ({ debt, money, onExtra }) => {
    const [typed, setTyped] = useState({ text: '', extra: 0 });
    const { text, extra, error } = typed;
    const planExtra = useVisibleSelector(selectExtra);
    const isTarget = useVisibleSelector(selectTargetId) === debt.id;
    const save = useSave();

    const baseline = useMemo(() => projectDebt(debt), [debt]);
    const projection = projectDebt(debt, extra);
    const saved = savings(projection, baseline);
    const most = Math.ceil(Math.min(MAX_EXTRA, 2 * debt.payment) / UNIT);

    const type = (newText) => {
        const { value = extra, error: newError } = readExtra(newText);
        setTyped({ text: newText, extra: value, error: newError });
        onExtra(value);
    };
    return (
        <Card>
            <Heading>What if you pay more?</Heading>
            <TextField
                label="Extra each month"
                inputMode="decimal"
                placeholder="0"
                value={text}
                error={error}
                onChange={type}
            />
            <ExtraSlider
                value={Math.min(most, Math.round(extra / UNIT))}
                most={most}
                valueText={money(extra)}
                onChange={(units) => type(extraText(units * UNIT))}
            />
            <Stats>
                <Stat
                    label="Payoff date"
                    value={payoffLabel(projection)}
                    tone={projection.date ? 'text' : 'cost'}
                />
                {saved && <Stat label="Months saved" value={String(saved.months)} tone="gain" />}
                {saved && <Stat label="Interest saved" value={money(saved.interest)} tone="gain" />}
                {!saved && projection.date && (
                    <Stat label="Total interest" value={money(projection.totalInterest)} />
                )}
            </Stats>
            {isTarget && planExtra === extra ? (
                <Caption role="status" $tone="gain">
                    {`Your plan sends its extra of ${money(extra)} to this debt first.`}
                </Caption>
            ) : (
                <>
                    <Button
                        label="Apply as my extra"
                        disabled={extra === 0 || Boolean(error)}
                        onPress={() => save(extraAimed({ debtId: debt.id, extraMonthly: extra }))}
                    />
                    {planExtra > 0 && (
                        <Caption>{`This replaces your extra of ${money(planExtra)}.`}</Caption>
                    )}
                </>
            )}
        </Card>
    );
};
