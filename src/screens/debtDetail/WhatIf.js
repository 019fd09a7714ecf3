import { useState } from 'react';
import { ExtraSlider } from '../../components/controls/ExtraSlider';
import { Card } from '../../components/frame/layout';
import { Stat, Stats } from '../../components/display/Stat';
import { Heading } from '../../components/display/text';
import { MAX_EXTRA, projectDebt, savings, UNIT, usualPayment } from '../../engine';
import { AmountField } from '../../forms/fields/AmountField';
import { FieldGroup } from '../../forms/fields/FieldGroup';
import { extraText, readExtra } from '../../forms/readers';
import { Pair } from '../../forms/fields/Pair';
import { payoffLabel } from '../../utils/wording';
import { ApplyExtra } from './ApplyExtra';

const EMPTY = { text: '', value: 0 };

export const WhatIf = ({ debt, money, onChange }) => {
    const [typed, setTyped] = useState({ extra: EMPTY, lumpSum: EMPTY });
    const extra = typed.extra.value;
    const projection = projectDebt(debt, extra, typed.lumpSum.value);
    const saved = savings(projection, projectDebt(debt));
    const most = Math.ceil(Math.min(MAX_EXTRA, 2 * usualPayment(debt, null)) / UNIT);

    // Unreadable text leaves the figures on its last good value.
    const type = (text, name) => {
        const next = { ...typed, [name]: { text, value: typed[name].value, ...readExtra(text) } };
        setTyped(next);
        onChange({ extra: next.extra.value, lumpSum: next.lumpSum.value });
    };
    const field = (name) => ({
        name,
        placeholder: '0',
        value: typed[name].text,
        error: typed[name].error,
        onChange: type,
    });
    return (
        <Card>
            <Heading>What if you pay more?</Heading>
            <FieldGroup>
                <Pair>
                    <AmountField label="Extra each month" {...field('extra')} />
                    <AmountField label="Lump sum" {...field('lumpSum')} />
                </Pair>
                <ExtraSlider
                    value={Math.min(most, Math.round(extra / UNIT))}
                    most={most}
                    valueText={money(extra)}
                    onChange={(units) => type(extraText(units * UNIT), 'extra')}
                />
                <Stats>
                    <Stat
                        label="Payoff date"
                        value={payoffLabel(projection)}
                        tone={projection.date ? 'text' : 'cost'}
                    />
                    {saved && (
                        <Stat label="Months saved" value={String(saved.months)} tone="gain" />
                    )}
                    {saved && (
                        <Stat label="Interest saved" value={money(saved.interest)} tone="gain" />
                    )}
                    {!saved && projection.date && (
                        <Stat label="Total interest" value={money(projection.totalInterest)} />
                    )}
                </Stats>
            </FieldGroup>
            <ApplyExtra debt={debt} extra={typed.extra.error ? 0 : extra} money={money} />
        </Card>
    );
};
