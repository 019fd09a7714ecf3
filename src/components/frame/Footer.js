import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';
import { color, space } from '../../constants/theme';

const Bar = styled.View`
    gap: ${space.sm}px;
    padding: ${space.sm}px ${space.md}px;
    border-top-width: 1px;
    border-top-color: ${color.hairline};
    background-color: ${color.ground};
`;

/** Holds a screen's main action under its scrolling content. */
export const Footer = ({ children }) => {
    const { bottom } = useSafeAreaInsets();
    return <Bar style={{ paddingBottom: Math.max(bottom, 12) }}>{children}</Bar>;
};
