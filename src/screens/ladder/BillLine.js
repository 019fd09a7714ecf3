import { View } from 'react-native';
import { styled } from 'styled-components/native';
import { Touchable } from '../../components/controls/Touchable';
import { Figure } from '../../components/display/Figure';
import { Icon } from '../../components/display/Icon';
import { Caption } from '../../components/display/text';
import { CARD_INSET, Row, Wrap } from '../../components/frame/layout';
import { color, radius, size, space } from '../../constants/theme';
import { useTextRoom } from '../../hooks/useTextRoom';
import { wordsFitted } from './captionFit';
import { KeepsHeight, useHeld } from './stillness';
import { useSteady } from './useSteady';

const LOOKS = {
    due: { icon: 'calendar-outline', tone: 'text' },
    partPaid: { icon: 'contrast-outline', tone: 'highlight' },
    overdue: { icon: 'alert-circle', tone: 'cost' },
    paid: { icon: 'checkmark-circle', tone: 'gain' },
    automatic: { icon: 'sync-outline', tone: 'teal' },
    idle: { tone: 'muted' },
};

const LINE = {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    marginLeft: space.md,
    marginRight: 12,
    borderTopWidth: 1,
    borderTopColor: color.raised,
};

// A whole number of points, as a browser rounds the height that a line is held at.
const AMOUNT = { gap: 6, minHeight: 20 };

// Room for three lines of text, so that what a tick has to say fits where the bill was.
const LEAST_HEIGHT = 60;

// Where one tick follows another, Undo comes under it. Beside it, the words would wrap anew.
const STACKED = {
    alignSelf: 'flex-start',
    flexDirection: 'column-reverse',
    justifyContent: 'flex-end',
    minHeight: 2 * size.touch,
    marginTop: 6,
};
const ABREAST = { flexDirection: 'row', gap: space.xs };

const Tick = styled(Touchable)`
    align-items: center;
    border: 1px solid ${color.accent};
    border-radius: ${radius.pill}px;
`;

const Controls = ({ name, entryCount, ticksAgain, onTick, onUndo }) => {
    const isStacked = useHeld(ticksAgain);
    const steady = useSteady(`${entryCount} ${Boolean(onTick)}`);
    return (
        <View style={isStacked ? STACKED : ABREAST}>
            {onUndo && (
                <Touchable aria-label={`Undo ${name}`} disabled={!steady} onPress={onUndo}>
                    <Caption $tone="highlight" $centred maxFontSizeMultiplier={1.3}>
                        Undo
                    </Caption>
                </Touchable>
            )}
            {onTick && (
                <Tick aria-label={`Mark ${name} paid`} disabled={!steady} onPress={onTick}>
                    <Icon name="checkmark" size={22} />
                </Tick>
            )}
        </View>
    );
};

const hintOf = ({ canTick, entryId, paidOffOn }) => {
    if (paidOffOn) return 'Logs a payoff within the offer';
    if (canTick) return 'Logs another amount or date';
    return entryId ? 'Edit or delete this payment' : 'Opens this debt';
};

/** A bill on its rung, from its BillWords. */
export const BillLine = (props) => {
    const { debtId, slot, name, entryCount, canUndo, onOpen, onTick, onUndo } = props;
    const { look, amount, status, detail, advice, canTick, ticksAgain, entryId, paidOffOn } = props;
    const { room, fontScale, cramped } = useTextRoom();
    const { icon, tone } = LOOKS[look];
    const textRoom = room - CARD_INSET - size.touch;
    const minHeight = LEAST_HEIGHT * fontScale * (cramped ? 1.6 : 1);
    return (
        <KeepsHeight style={[LINE, { minHeight }]}>
            <Touchable
                testID={`${slot} row`}
                style={{
                    flex: 1,
                    alignSelf: 'stretch',
                    paddingVertical: canTick || paidOffOn ? 6 : 0,
                }}
                aria-label={[name, amount, status, detail, advice].filter(Boolean).join(', ')}
                accessibilityHint={hintOf(props)}
                onPress={() => onOpen(debtId, slot, { canTick, entryId, paidOffOn })}
            >
                <Wrap style={{ columnGap: 6, rowGap: 0 }}>
                    {amount && (
                        <Row style={AMOUNT}>
                            {!cramped && <Icon name={icon} size={15} tone={tone} />}
                            <Figure room={textRoom} tone={tone}>
                                {amount}
                            </Figure>
                        </Row>
                    )}
                    <Caption $tone={tone}>{status}</Caption>
                </Wrap>
                {detail && (
                    <Caption style={cramped && wordsFitted(detail, textRoom)}>{detail}</Caption>
                )}
                {advice && <Caption $tone={canTick ? 'muted' : 'highlight'}>{advice}</Caption>}
            </Touchable>
            <Controls
                name={name}
                entryCount={entryCount}
                ticksAgain={ticksAgain}
                onTick={canTick && (() => onTick(debtId, slot))}
                onUndo={canUndo && (() => onUndo(debtId, slot))}
            />
        </KeepsHeight>
    );
};
