import { styled } from 'styled-components/native';
import { Touchable } from '../../components/controls/Touchable';
import { Figure } from '../../components/display/Figure';
import { Icon } from '../../components/display/Icon';
import { Caption } from '../../components/display/text';
import { CARD_INSET, Row, Wrap } from '../../components/frame/layout';
import { color, radius, size, space } from '../../constants/theme';
import { useTextRoom } from '../../hooks/useTextRoom';
import { wordsFitted } from './captionFit';
import { KeepsHeight } from './stillness';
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

const Tick = styled(Touchable)`
    align-items: center;
    border: 1px solid ${color.accent};
    border-radius: ${radius.pill}px;
`;

const Controls = ({ name, entryCount, onTick, onUndo }) => {
    const steady = useSteady(`${entryCount} ${Boolean(onTick)}`);
    return (
        <>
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
        </>
    );
};

const hintOf = (canTick, entryId) => {
    if (canTick) return 'Logs another amount or date';
    return entryId ? 'Edit or delete this payment' : 'Opens this debt';
};

/** A bill on its rung, from its BillWords. */
export const BillLine = (props) => {
    const { debtId, slot, name, entryCount, canUndo, onOpen, onTick, onUndo } = props;
    const { look, amount, status, detail, advice, canTick, entryId } = props;
    const { room, fontScale, cramped } = useTextRoom();
    const { icon, tone } = LOOKS[look];
    const textRoom = room - CARD_INSET - size.touch;
    const minHeight = LEAST_HEIGHT * fontScale * (cramped ? 1.6 : 1);
    return (
        <KeepsHeight style={[LINE, { minHeight }]}>
            <Touchable
                testID={`${slot} row`}
                style={{ flex: 1, alignSelf: 'stretch', paddingVertical: canTick ? 6 : 0 }}
                aria-label={[name, amount, status, detail, advice].filter(Boolean).join(', ')}
                accessibilityHint={hintOf(canTick, entryId)}
                onPress={() => onOpen(debtId, slot, { canTick, entryId })}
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
                onTick={canTick && (() => onTick(debtId, slot))}
                onUndo={canUndo && (() => onUndo(debtId, slot))}
            />
        </KeepsHeight>
    );
};
