import { memo, useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';
import { styled } from 'styled-components/native';
import { IconButton } from '../../../components/controls/Button';
import { Figure } from '../../../components/display/Figure';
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

// A browser keeps the focus on a button that moves, but not the button in view.
const follow = Platform.select({
    web: (button) => button.scrollIntoView({ block: 'nearest' }),
    default: (button) => AccessibilityInfo.sendAccessibilityEvent(button, 'focus'),
});

/** At the end of the list it is dimmed, not disabled: a disabled button would lose the focus. */
const MoveButton = ({ label, icon, place, to, onMove }) => {
    const button = useRef(null);
    const pressed = useRef(false);
    useEffect(() => {
        if (pressed.current) follow(button.current);
        pressed.current = false;
    }, [place]);
    const move = () => {
        if (to === place) return;
        pressed.current = true;
        onMove(to);
    };
    return (
        <View style={to === place && { opacity: 0.3 }}>
            <IconButton ref={button} label={label} icon={icon} onPress={move} />
        </View>
    );
};

// In a longer list, a debt can go first in one move.
const SHORT_LIST = 5;

export const OrderRow = memo(function OrderRow({ id, name, detail, place, count, onMove }) {
    const { cramped } = useTextRoom();
    const moves = { place, onMove: (to) => onMove(id, to) };
    return (
        <Line testID="order row">
            <View style={{ minWidth: 30 }}>
                <Figure tone="accent">{String(place + 1)}</Figure>
            </View>
            <Fill accessible style={{ minWidth: cramped ? '75%' : 0 }}>
                <Strong>{name}</Strong>
                <Caption>{detail}</Caption>
            </Fill>
            {count > SHORT_LIST && (
                <MoveButton
                    {...moves}
                    label={`Put ${name} first`}
                    icon="arrow-up-circle-outline"
                    to={0}
                />
            )}
            <MoveButton
                {...moves}
                label={`Move ${name} up`}
                icon="chevron-up"
                to={Math.max(0, place - 1)}
            />
            <MoveButton
                {...moves}
                label={`Move ${name} down`}
                icon="chevron-down"
                to={Math.min(count - 1, place + 1)}
            />
        </Line>
    );
});
