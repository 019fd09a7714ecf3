import { useState } from 'react';
import { Button } from '../../components/controls/Button';
import { Wrap } from '../../components/frame/layout';
import { SwitchRow } from '../../components/controls/SwitchRow';
import { DEBT_TYPES } from '../../constants/catalog';
import { CHANGE_KINDS, MAX_CHANGES_TO_COME } from '../../engine';
import { AmountField } from '../../forms/fields/AmountField';
import { ChoiceField } from '../../forms/fields/ChoiceField';
import { Pair } from '../../forms/fields/Pair';
import { TextField } from '../../forms/fields/TextField';
import { Caption } from '../../components/display/text';
import { TOO_MANY_CHANGES } from '../../store/refusals';
import { QUOTES_COMPOUNDED_RATES } from '../../utils/regions';
import { ChangeCard, PastChange } from './ChangeCard';

const BASES = [
    {
        value: 'nominal',
        label: 'Nominal',
        hint: 'A twelfth of it is charged each month, as in the US.',
    },
    {
        value: 'effective',
        label: 'Effective',
        hint: 'It includes compounding, as UK and EU loans and cards do.',
    },
    {
        value: 'halfYearly',
        label: 'Half-yearly',
        hint: 'It compounds twice a year, as Canadian mortgages do.',
    },
];

const CHARGING = [
    { value: false, label: 'By the day', hint: 'Paying early costs less, and paying late more.' },
    {
        value: true,
        label: 'By the month',
        hint: 'Each bill bears one month’s interest, whenever you pay. Most US mortgages do.',
    },
];

const FORMULAS = [
    { value: 'fixed', label: 'Fixed', hint: 'You pay the same each month.' },
    {
        value: 'plusInterest',
        label: 'Percent + interest',
        hint: 'A falling minimum: a share of the balance, plus the month’s interest.',
    },
    {
        value: 'share',
        label: 'Percent of balance',
        hint: 'A falling minimum: a share of the balance, with interest taken out of it.',
    },
];

const ADD_LABELS = {
    offer: '0% until…',
    fixedRate: 'Fixed rate ends…',
    interestOnly: 'Interest only until…',
    change: 'Other change…',
};

const Minimum = ({ field, falling }) => (
    <>
        <ChoiceField label="Monthly payment" options={FORMULAS} {...field('formula')} />
        {falling && (
            <Pair>
                <TextField
                    label="Share of balance"
                    inputMode="decimal"
                    unit="%"
                    {...field('share')}
                />
                <AmountField label="At least" {...field('floor')} />
            </Pair>
        )}
    </>
);

const Additions = ({ kinds, onAdd, onMore }) => (
    <Wrap>
        {CHANGE_KINDS.filter((kind) => kinds.includes(kind)).map((kind) => (
            <Button key={kind} icon="add" label={ADD_LABELS[kind]} onPress={() => onAdd(kind)} />
        ))}
        {onMore && (
            <Button kind="quiet" icon="options-outline" label="More terms" onPress={onMore} />
        )}
    </Wrap>
);

/** The terms that a type usually has, and any that this debt does. The rest wait to be asked for. */
export const Terms = ({ form, money }) => {
    const { field, onChange, reading } = form;
    const { texts, typed, rows, past } = reading;
    const { apr } = texts;
    const [all, setAll] = useState(false);
    const { usualTerms, rollsOver, isCard } = DEBT_TYPES.get(texts.type);
    const shows = (term, inUse) => all || inUse || term in typed || usualTerms.includes(term);
    const falling = texts.formula !== 'fixed';
    return (
        <>
            {shows('rateBasis', QUOTES_COMPOUNDED_RATES || texts.rateBasis !== 'nominal') && (
                <ChoiceField label="The APR is" options={BASES} {...field('rateBasis')} />
            )}
            {shows('formula', falling) && <Minimum field={field} falling={falling} />}
            {shows('escrow', texts.escrow !== '') && (
                <AmountField
                    label="Escrow and fees"
                    placeholder="0"
                    hint="Tax, insurance or fees, paid on top of the payment. They repay nothing."
                    {...field('escrow')}
                />
            )}
            {shows('byMonth', texts.byMonth) && (
                <ChoiceField label="Interest is charged" options={CHARGING} {...field('byMonth')} />
            )}
            {(usualTerms.includes('spending') || texts.spending !== '') && (
                <AmountField label="New charges a month" placeholder="0" {...field('spending')} />
            )}
            {!falling && shows('balloon', texts.balloon !== '') && (
                <AmountField label="Balloon" placeholder="None" {...field('balloon')} />
            )}
            {isCard && shows('creditLimit', texts.creditLimit !== '') && (
                <AmountField
                    label="Credit limit"
                    placeholder="Optional"
                    {...field('creditLimit')}
                />
            )}
            <SwitchRow
                label="Autopay"
                hint="Each bill is logged for you on its due day."
                value={texts.autopay}
                onChange={(value) => onChange(value, 'autopay')}
            />
            {shows('leftOut', texts.leftOut) && (
                <SwitchRow
                    label="Leave out of the plan"
                    hint="It gets only its own payment, and is no part of your debt-free date."
                    value={texts.leftOut}
                    onChange={(value) => onChange(value, 'leftOut')}
                />
            )}
            {shows('rollsOver', texts.rollsOver !== rollsOver) && (
                <SwitchRow
                    label="Roll over"
                    hint="Once it is paid off, its payment goes to your other debts each month."
                    value={texts.rollsOver}
                    onChange={(value) => onChange(value, 'rollsOver')}
                />
            )}
            {past.map((change) => (
                <PastChange key={change.date} change={change} onChange={onChange} money={money} />
            ))}
            {rows.map((row) => (
                <ChangeCard key={row.key} row={row} form={form} />
            ))}
            {rows.length >= MAX_CHANGES_TO_COME && <Caption>{TOO_MANY_CHANGES}</Caption>}
            <Additions
                kinds={rows.length >= MAX_CHANGES_TO_COME ? [] : all ? CHANGE_KINDS : usualTerms}
                onAdd={(kind) => onChange({ kind, apr }, 'addChange')}
                onMore={all ? undefined : () => setAll(true)}
            />
        </>
    );
};
