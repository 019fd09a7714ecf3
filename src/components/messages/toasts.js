import { useLayoutEffect, useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { styled } from 'styled-components/native';
import { BADGES } from '../../constants/catalog';
import { color, size, space } from '../../constants/theme';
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

const useToastTop = () => useSafeAreaInsets().top + size.header + space.xs;

/** A tap belongs to what was there a moment before the toast came, or before it went. */
const Banner = ({ text1, text2, props }) => {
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
    const measure = ({ nativeEvent: { layout } }) => {
        area.current = { top, left: layout.x, width: layout.width, height: layout.height };
    };
    return (
        <Box
            role="alert"
            testID="toast"
            style={{ pointerEvents: seen ? 'auto' : 'none' }}
            onLayout={measure}
        >
            {props.badgeIcon ? (
                <BadgeMedal icon={props.badgeIcon} />
            ) : (
                <Icon name="alert-circle" size={24} tone="cost" />
            )}
            <Fill>
                {text2 && <Eyebrow $tone="highlight">{text2}</Eyebrow>}
                <Strong>{text1}</Strong>
            </Fill>
        </Box>
    );
};

// A dismissed toast is only moved off the screen, so its content is taken away here.
const CONFIG = { success: (toast) => toast.isVisible && <Banner {...toast} /> };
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
        props: { badgeIcon: badges[badges.length - 1].icon },
    });
};
