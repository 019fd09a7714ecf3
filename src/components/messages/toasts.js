import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { styled } from 'styled-components/native';
import { BADGES } from '../../constants/catalog';
import { color, size, space } from '../../constants/theme';
import { useTextRoom } from '../../hooks/useTextRoom';
import { BadgeMedal } from '../display/BadgeMedal';
import { Icon } from '../display/Icon';
import { Card, Fill } from '../frame/layout';
import { GUARD_MS, guardArea } from '../controls/tapGuard';
import { Eyebrow, Strong } from '../display/text';

const Box = styled(Card)`
    flex-direction: row;
    align-items: center;
    width: 92%;
    max-width: 420px;
    border-color: ${color.accent};
    background-color: ${color.raised};
`;

const UNDER_TITLE = { marginTop: size.header + space.xs };
const LADDER_BUTTONS = 2 * (size.touch + space.xs);

/** On the Ladder a badge takes the title's place, clear of the figures that have just changed. */
const inTitle = (width) => ({
    width: width - LADDER_BUTTONS,
    maxWidth: '100%',
    marginRight: LADDER_BUTTONS,
    marginTop: space.xs,
    paddingVertical: 3,
    paddingHorizontal: 12,
    gap: space.sm,
});

const useToastTop = () => useSafeAreaInsets().top;

// The Ladder's navigation, and how to take the badge toast away once it has been seen.
const current = { ladder: null, dismiss: null };

/** For the Ladder, which is always mounted: a badge toast stays on the screen that it came on. */
export const useBadgeToastHome = (navigation) =>
    useEffect(() => {
        current.ladder = navigation;
        return navigation.getParent().addListener('state', () => current.dismiss?.());
    }, [navigation]);

/** A tap belongs to what was there a moment before the toast came, or before it went. */
const Banner = ({ text1, text2, props, hide }) => {
    const { width, cramped } = useTextRoom();
    // Large text would be cut off beside the Ladder's buttons.
    const isInTitle = props.isOnLadder && !cramped;
    const top = useToastTop();
    const area = useRef(null);
    const [seen, setSeen] = useState(false);
    useLayoutEffect(() => {
        const timer = setTimeout(() => setSeen(true), GUARD_MS);
        return () => {
            clearTimeout(timer);
            guardArea('toast', area.current);
        };
    }, []);
    useEffect(() => {
        current.dismiss = seen && props.badgeIcon ? hide : null;
        return () => {
            current.dismiss = null;
        };
    }, [seen, props, hide]);
    const measure = ({ nativeEvent: { layout } }) => {
        area.current = {
            top: top + layout.y,
            left: layout.x,
            width: layout.width,
            height: layout.height,
        };
    };
    return (
        <Box
            role="alert"
            testID="toast"
            style={[
                isInTitle ? inTitle(width) : UNDER_TITLE,
                { pointerEvents: seen ? 'auto' : 'none' },
            ]}
            onLayout={measure}
        >
            {props.badgeIcon && !isInTitle ? (
                <BadgeMedal icon={props.badgeIcon} />
            ) : (
                <Icon
                    name={props.badgeIcon ?? 'alert-circle'}
                    size={24}
                    tone={props.badgeIcon ? 'accent' : 'cost'}
                />
            )}
            <Fill>
                {text2 && <Eyebrow $tone="highlight">{text2}</Eyebrow>}
                <Strong numberOfLines={isInTitle ? 1 : undefined}>{text1}</Strong>
            </Fill>
        </Box>
    );
};

// A dismissed toast is only moved off the screen, so its content is taken away here.
const CONFIG = { success: (toast) => toast.isVisible && <Banner key={toast.text1} {...toast} /> };
// Sliding in would carry the toast over Back, where it could take a tap meant for that.
const AT_ONCE = { type: 'timing', duration: 0 };

export const ToastHost = () => (
    <Toast
        config={CONFIG}
        topOffset={useToastTop()}
        visibilityTime={5000}
        animationConfig={AT_ONCE}
    />
);

const show = (toast) => {
    current.dismiss = null;
    Toast.show(toast);
    AccessibilityInfo.announceForAccessibility(
        [toast.text2, toast.text1].filter(Boolean).join(': '),
    );
};

export const showErrorToast = (message) => show({ text1: message });

/** One toast names them all: a second would replace the first before it was read. */
export const showBadgeToast = (unlocks) => {
    const badges = unlocks.map(({ badgeId }) => BADGES.get(badgeId));
    if (badges.length === 0) return;
    show({
        text1: badges.map(({ title }) => title).join(', '),
        text2: badges.length === 1 ? 'Badge unlocked' : `${badges.length} badges unlocked`,
        props: {
            badgeIcon: badges[badges.length - 1].icon,
            isOnLadder: current.ladder?.isFocused(),
        },
    });
};
