import { memo, useState } from 'react';
import { Button } from '../../components/controls/Button';
import { Caption } from '../../components/display/text';
import { Wrap } from '../../components/frame/layout';
import { DEBT_TYPES } from '../../constants/catalog';
import { CHANGE_KINDS, MAX_CHANGES_TO_COME } from '../../engine';
import { AmountField } from '../../forms/fields/AmountField';
import { SwitchField } from '../../forms/fields/SwitchField';
import { TOO_MANY_CHANGES } from '../../store/refusals';
import { ChangeCard, PastChange } from './ChangeCard';
import {
    ChargingField,
    EscrowField,
    EscrowQuestion,
    MinimumFields,
    RateBasisField,
    SpendingField,
} from './TermFields';
import { leadsWith } from './usualTerms';

const ADD_LABELS = {
    offer: '0% until…',
    fixedRate: 'Fixed rate ends…',
    interestOnly: 'Interest only until…',
    change: 'Other change…',
};

const Additions = memo(function Additions({ kinds, apr, offersBalloon, onChange, onMore }) {
    return (
        <Wrap>
            {CHANGE_KINDS.filter((kind) => kinds.includes(kind)).map((kind) => (
                <Button
                    key={kind}
                    icon="add"
                    label={ADD_LABELS[kind]}
                    onPress={() => onChange({ kind, apr }, 'addChange')}
                />
            ))}
            {offersBalloon && (
                <Button icon="add" label="Balloon…" onPress={() => onChange('', 'balloon')} />
            )}
            {onMore && (
                <Button kind="quiet" icon="options-outline" label="More terms" onPress={onMore} />
            )}
        </Wrap>
    );
});

/** Any terms that this debt has beyond its type's main fields. The rest wait to be asked for. */
export const Terms = ({ form, money }) => {
    const { field, onChange, reading } = form;
    const { texts, typed, rows, past } = reading;
    const [all, setAll] = useState(false);
    const showAll = () => setAll(true);
    const { usualTerms, rollsOver, isCard } = DEBT_TYPES.get(texts.type);
    const isWanted = (term, inUse) => all || inUse || term in typed;
    const shows = (term, inUse) => !leadsWith(reading, term) && isWanted(term, inUse);
    const isFilled = (term) => texts[term] !== '' || term in typed;
    const hasTerm = texts.formula === 'fixed';
    const hasBalloon = hasTerm && (isFilled('balloon') || (all && !isCard));
    const isFull = rows.length >= MAX_CHANGES_TO_COME;
    return (
        <>
            <SwitchField
                label="Autopay"
                hint="If your bank pays each bill, the app logs it for you on its due day."
                {...field('autopay')}
            />
            {shows('rateBasis', texts.rateBasis !== 'nominal') && (
                <RateBasisField {...field('rateBasis')} />
            )}
            {shows('formula', !hasTerm) && <MinimumFields form={form} />}
            {!leadsWith(reading, 'spending') && isFilled('spending') && (
                <SpendingField {...field('spending')} />
            )}
            {shows('escrow', isFilled('escrow')) && (
                <>
                    <EscrowField form={form} />
                    <EscrowQuestion form={form} money={money} />
                </>
            )}
            {shows('byMonth', texts.byMonth) && <ChargingField {...field('byMonth')} />}
            {(isFilled('creditLimit') || (all && isCard)) && (
                <AmountField
                    label="Credit limit"
                    placeholder="Optional"
                    {...field('creditLimit')}
                />
            )}
            {isWanted('rollsOver', !rollsOver || !texts.rollsOver) && (
                <SwitchField
                    label="Roll over"
                    hint="Once it is paid off, its payment goes to your other debts each month."
                    {...field('rollsOver')}
                />
            )}
            {isWanted('leftOut', texts.leftOut) && (
                <SwitchField
                    label="Leave out of the plan"
                    hint="It gets only its own payment, and is no part of your debt-free date."
                    {...field('leftOut')}
                />
            )}
            {hasBalloon && (
                <AmountField
                    label="Balloon"
                    placeholder="None"
                    hint="A large last payment, in full. Count it as one of the months left."
                    {...field('balloon')}
                />
            )}
            {past.map((change) => (
                <PastChange key={change.date} change={change} onChange={onChange} money={money} />
            ))}
            {rows.map((row) => (
                <ChangeCard key={row.key} row={row} form={form} money={money} />
            ))}
            {isFull && <Caption>{TOO_MANY_CHANGES}</Caption>}
            <Additions
                kinds={isFull ? [] : all ? CHANGE_KINDS : usualTerms}
                apr={texts.apr}
                offersBalloon={hasTerm && !hasBalloon && usualTerms.includes('balloon')}
                onChange={onChange}
                onMore={all ? undefined : showAll}
            />
        </>
    );
};
