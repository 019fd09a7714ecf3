import { StyleSheet } from 'react-native';
import { Touchable } from '../../components/controls/Touchable';
import { Figure } from '../../components/display/Figure';
import { Icon } from '../../components/display/Icon';
import { Caption } from '../../components/display/text';
import { CARD_INSET } from '../../components/frame/layout';
import { color, size, space } from '../../constants/theme';
import { useTextRoom } from '../../hooks/useTextRoom';
import { BillControls } from './BillControls';
import { wordsFitted } from './captionFit';
import { useMarking } from './marking';
import { KeepsHeight } from './stillness';

const LOOKS = {
    due: { icon: 'calendar-outline', tone: 'text' },
    partPaid: { icon: 'contrast-outline', tone: 'highlight' },
    overdue: { icon: 'alert-circle', tone: 'cost' },
    paid: { icon: 'checkmark-circle', tone: 'gain' },
    automatic: { icon: 'sync-outline', tone: 'teal' },
    idle: { tone: 'muted' },
};

const ICON = 15;
const GAP = 6;

const styles = StyleSheet.create({
    line: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.xs,
        marginLeft: space.md,
        marginRight: 12,
        borderTopWidth: 1,
        borderTopColor: color.raised,
    },
    words: {
        flex: 1,
        alignSelf: 'stretch',
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'flex-start',
        alignItems: 'center',
        alignContent: 'center',
        columnGap: GAP,
    },
    asking: { paddingVertical: 6 },
    // A whole number of points, as a browser rounds the height that a line is held at.
    amount: { minHeight: 20 },
    ownLine: { width: '100%' },
});

// Room for three lines of text, so that what a tick has to say fits where the bill was.
const LEAST_HEIGHT = 60;

const hintOf = ({ canTick, entryId, paidOffOn }) => {
    if (paidOffOn) return 'Logs a payoff within the offer';
    if (canTick) return 'Logs another amount or date';
    return entryId ? 'Edit or delete this payment' : 'Opens this debt';
};

/** A bill on its rung, from its BillWords. */
export const BillLine = (props) => {
    const { debtId, slot, name, entryCount, canUndo } = props;
    const { look, amount, status, detail, advice, canTick, ticksAgain, entryId, paidOffOn } = props;
    const { onOpen, onTick, onUndo } = useMarking();
    const { room, fontScale, cramped } = useTextRoom();
    const { icon, tone } = LOOKS[look];
    const textRoom = room - CARD_INSET - size.touch;
    const minHeight = LEAST_HEIGHT * fontScale * (cramped ? 1.6 : 1);
    return (
        <KeepsHeight style={[styles.line, { minHeight }]}>
            <Touchable
                testID={`${slot} row`}
                style={[styles.words, (canTick || paidOffOn) && styles.asking]}
                aria-label={[name, amount, status, detail, advice].filter(Boolean).join(', ')}
                accessibilityHint={hintOf(props)}
                onPress={() => onOpen(debtId, slot, { canTick, entryId, paidOffOn })}
            >
                {amount && !cramped && <Icon name={icon} size={ICON} tone={tone} />}
                {amount && (
                    <Figure
                        room={textRoom - (cramped ? 0 : ICON + GAP)}
                        tone={tone}
                        style={styles.amount}
                    >
                        {amount}
                    </Figure>
                )}
                <Caption $tone={tone}>{status}</Caption>
                {detail && (
                    <Caption style={[styles.ownLine, cramped && wordsFitted(detail, textRoom)]}>
                        {detail}
                    </Caption>
                )}
                {advice && (
                    <Caption $tone={canTick ? 'muted' : 'highlight'} style={styles.ownLine}>
                        {advice}
                    </Caption>
                )}
            </Touchable>
            <BillControls
                name={name}
                entryCount={entryCount}
                ticksAgain={ticksAgain}
                onTick={canTick && (() => onTick(debtId, slot))}
                onUndo={canUndo && (() => onUndo(debtId, slot))}
            />
        </KeepsHeight>
    );
};
