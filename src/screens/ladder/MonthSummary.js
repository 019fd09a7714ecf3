import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Touchable } from '../../components/controls/Touchable';
import { Icon } from '../../components/display/Icon';
import { Stat } from '../../components/display/Stat';
import { Caption } from '../../components/display/text';
import { CARD_INSET, Fill, Row } from '../../components/frame/layout';
import { IconCaption } from '../../components/messages/IconCaption';
import { size, space } from '../../constants/theme';
import { useTextRoom } from '../../hooks/useTextRoom';
import { useVisibleSelector } from '../../hooks/useVisibleSelector';
import { selectMonth } from '../../store/ladderSelectors';
import { selectMarkedWithAll } from '../../store/marks';
import { fitsOneLine } from './captionFit';
import { useMarking } from './marking';
import { MonthSumDialog } from './MonthSumDialog';
import { comingLine, headerNotes, sumLine } from './monthWording';
import { KeepsHeight, useHeldNotes } from './stillness';
import { useSteady } from './useSteady';

const CHEVRON = 16;
const ABREAST = {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.sm,
};

const selectHasRows = (state) => selectMonth(state).rows.length > 0;
const selectDue = (state) => selectMonth(state).sum.due;
const selectLeft = (state) => selectMonth(state).sum.left;
const selectCanUndoAll = (state) => selectMarkedWithAll(state).length > 0;

const Coming = () => {
    const month = useVisibleSelector(selectMonth);
    const canUndoAll = useVisibleSelector(selectCanUndoAll);
    const { onMarkAll, onUndoAll } = useMarking();
    const { rows, leftToPay } = month;
    const { cramped } = useTextRoom();
    const steady = useSteady(leftToPay === 0);
    const { text, isOverdue } = comingLine(month);
    // Earlier months have their own question, and one tick each would not finish them.
    const canMarkAll =
        leftToPay > 0 && rows.length > 1 && rows.every(({ earlier }) => earlier.length === 0);
    const line = !cramped && { flexDirection: 'row', alignItems: 'center', gap: space.sm };
    return (
        <KeepsHeight style={[{ minHeight: size.touch, justifyContent: 'space-between' }, line]}>
            <Caption
                testID={leftToPay === 0 ? 'month finished' : 'next bill'}
                numberOfLines={cramped ? undefined : 2}
                $tone={isOverdue ? 'cost' : leftToPay === 0 ? 'gain' : 'text'}
            >
                {text}
            </Caption>
            {canMarkAll ? (
                <Button kind="quiet" label="Mark all paid" busy={!steady} onPress={onMarkAll} />
            ) : (
                canUndoAll && (
                    <Button kind="quiet" label="Undo all" busy={!steady} onPress={onUndoAll} />
                )
            )}
        </KeepsHeight>
    );
};

const Notes = ({ money }) =>
    useHeldNotes(headerNotes(useVisibleSelector(selectMonth), money)).map(([name, words]) => (
        <IconCaption key={name} icon="information-circle-outline">
            {words}
        </IconCaption>
    ));

const Due = ({ money }) => (
    <Stat label="Due this month" value={money(useVisibleSelector(selectDue))} />
);

const Left = ({ money, style }) => {
    const left = useVisibleSelector(selectLeft);
    return (
        <Stat
            label="Left to pay"
            value={money(left)}
            tone={left === 0 ? 'gain' : 'highlight'}
            style={style}
        />
    );
};

const SumLine = ({ money }) => {
    const month = useVisibleSelector(selectMonth);
    const { room, cramped } = useTextRoom();
    const lineRoom = room - CARD_INSET - CHEVRON - space.sm;
    return (
        <Caption numberOfLines={cramped ? undefined : 1}>
            {sumLine(month, money, (words) => fitsOneLine(words, lineRoom))}
        </Caption>
    );
};

/** The month, told once: what is due, what leads from there to what is left, and the next bill. */
export const MonthSummary = ({ money, onAsk }) => {
    const hasRows = useVisibleSelector(selectHasRows);
    const [isOpen, setOpen] = useState(false);
    const { cramped } = useTextRoom();
    if (!hasRows) {
        return (
            <View style={{ paddingBottom: 12 }}>
                <Due money={money} />
            </View>
        );
    }
    const open = () => {
        onAsk();
        setOpen(true);
    };
    return (
        <>
            <Touchable
                testID="month sum"
                accessibilityHint="Shows the full sum, and lets you skip this month’s extra"
                onPress={open}
            >
                <KeepsHeight style={{ gap: space.xs }}>
                    <View style={!cramped && ABREAST}>
                        <Due money={money} />
                        <Left money={money} style={!cramped && { alignItems: 'flex-end' }} />
                    </View>
                    <Row>
                        <Fill>
                            <SumLine money={money} />
                        </Fill>
                        <Icon name="chevron-forward" size={CHEVRON} />
                    </Row>
                    <Notes money={money} />
                </KeepsHeight>
            </Touchable>
            <Coming />
            {isOpen && <MonthSumDialog money={money} onClose={() => setOpen(false)} />}
        </>
    );
};
