import { useWindowDimensions } from 'react-native';
import { size, space } from '../constants/theme';

/**
 * `width` is the content's width in points. `room` is that width as text meets it, so it halves
 * when text doubles. Where it is `cramped`, figures stack instead of standing side by side.
 */
export const useTextRoom = () => {
    const window = useWindowDimensions();
    const width = Math.min(window.width, size.content) - 2 * space.md;
    const room = width / window.fontScale;
    return { width, room, fontScale: window.fontScale, cramped: room < 270 };
};
