import { memo, useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';
import { styled } from 'styled-components/native';
import useLatestCallback from 'use-latest-callback';
import { IconButton } from '../../../components/controls/Button';
import { DebtMark } from '../../../components/display/DebtMark';
import { Fill, Row } from '../../../components/frame/layout';
import { Caption, Strong } from '../../../components/display/text';
import { color, space } from '../../../constants/theme';
import { useTextRoom } from '../../../hooks/useTextRoom';

const Line = styled(Row)`
    flex-wrap: wrap;
    gap: 0px;
    padding-vertical: ${space.sm}px;
    border-bottom-width: 1px;
    border-bottom-color: ${color.hairline};
`;

const AT_END = { opacity: 0.3 };

// A browser keeps the focus on a button that moves, but not the button in view.
const follow = Platform.select({
    web: (button) => button.scrollIntoView({ block: 'nearest' }),
    default: (button) => AccessibilityInfo.sendAccessibilityEvent(button, 'focus'),
});

/** At the end of the list it is dimmed, not disabled: a disabled button would lose the focus. */
const MoveButton = ({ label, icon, place, atEnd, onMove }) => {
    const button = useRef(null);
    const pressed = useRef(false);
    useEffect(() => {
        if (pressed.current) follow(button.current);
        pressed.current = false;
    }, [place]);
    const move = useLatestCallback(() => {
        pressed.current = onMove();
    });
    return (
        <View style={atEnd && AT_END}>
            <IconButton ref={button} label={label} icon={icon} onPress={move} />
        </View>
    );
};

// In a longer list, a debt can go first in one move.
const SHORT_LIST = 5;

/** `onMove(place, way)` says whether the tap moved this row. */
export const OrderRow = memo(function OrderRow({ name, detail, color, place, count, onMove }) {
    const { cramped } = useTextRoom();
    return (
        <Line testID="order row">
            <View style={{ marginRight: 12 }}>
                <DebtMark number={place + 1} color={color} />
            </View>
            <Fill accessible style={{ minWidth: cramped ? '70%' : 0 }}>
                <Strong>{name}</Strong>
                <Caption>{detail}</Caption>
            </Fill>
            {count > SHORT_LIST && (
                <MoveButton
                    label={`Put ${name} first`}
                    icon="arrow-up-circle-outline"
                    place={place}
                    atEnd={place === 0}
                    onMove={() => onMove(place, 'first')}
                />
            )}
            <MoveButton
                label={`Move ${name} up`}
                icon="chevron-up"
                place={place}
                atEnd={place === 0}
                onMove={() => onMove(place, 'up')}
            />
            <MoveButton
                label={`Move ${name} down`}
                icon="chevron-down"
                place={place}
                atEnd={place === count - 1}
                onMove={() => onMove(place, 'down')}
            />
        </Line>
    );
});
