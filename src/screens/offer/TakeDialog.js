import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../../components/controls/Button';
import { Chips } from '../../components/controls/Chips';
import { Figure } from '../../components/display/Figure';
import { Caption, Strong } from '../../components/display/text';
import { Dialog } from '../../components/frame/Dialog';
import { Lines, Spread } from '../../components/frame/layout';
import { ErrorLine } from '../../components/messages/ErrorLine';
import { together } from '../../store/actions';
import { previewOf } from '../../store/preview';
import { selectExactMoney } from '../../store/selectors';
import { changedFigures, changeLines } from './changes';
import { lastWarnings } from './notes';
import { verdictOf } from './verdict';

const WAYS = [
    { value: 'take', label: 'Same total' },
    { value: 'payLess', label: 'Pay less' },
];

const AT_END = { alignItems: 'flex-end' };

const Changed = ({ label, baseline = 'Today', was, becomes }) => (
    <Spread accessible testID="offer change">
        <Caption>{label}</Caption>
        <View style={AT_END}>
            <Figure>{becomes}</Figure>
            {was && was !== becomes && <Caption>{`${baseline}: ${was}`}</Caption>}
        </View>
    </Spread>
);

const WhatChanges = ({ reading, preview, now, money }) => (
    <>
        <Lines>
            {changedFigures(reading, preview, now, money).map((figure) => (
                <Changed key={figure.label} {...figure} />
            ))}
        </Lines>
        <Lines>
            {changeLines(reading, preview, money).map((line) => (
                <Caption key={line}>{line}</Caption>
            ))}
            {lastWarnings(reading, money).map((line) => (
                <Caption key={line} $tone="highlight">
                    {line}
                </Caption>
            ))}
        </Lines>
    </>
);

/** Says what will change. Nothing is stored before "Record it". */
export const TakeDialog = ({ form, onClose }) => {
    const { reading } = form;
    const {
        columns,
        texts: { way },
    } = reading;
    const money = useSelector(selectExactMoney);
    const { stay } = columns;
    const against = stay.raise > 0 ? `staying at ${money(stay.total)} a month` : 'staying';
    const { first, text, tone } = verdictOf({ stay, take: columns[way] }, money, against);
    // The reading's own data, which stays as it was while the offer is being stored.
    const { data, household } = reading.context;
    const state = { data, session: { today: household.today } };
    const preview = previewOf(state, reading.action);
    const error = form.saveError ?? preview.error;
    return (
        <Dialog title="Take this offer?" onClose={onClose}>
            {columns.payLess && (
                <Chips
                    label="Each month"
                    options={WAYS}
                    value={way}
                    onChange={(chosen) => form.onChange(chosen, 'way')}
                />
            )}
            {first && <Strong $tone="highlight">{first}</Strong>}
            <Strong testID="chosen verdict" $tone={tone}>
                {text}
            </Strong>
            {!preview.error && (
                <WhatChanges
                    reading={reading}
                    preview={preview}
                    money={money}
                    now={previewOf(state, together([]))}
                />
            )}
            {error && <ErrorLine>{error}</ErrorLine>}
            <Button kind="primary" label="Record it" disabled={form.busy} onPress={form.submit} />
            <Button label="Cancel" disabled={form.busy} onPress={onClose} />
        </Dialog>
    );
};
