import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, space } from '../constants/theme';

/** For a list's content. As a flex column, a browser lays out every item again when one changes. */
export const LIST_FLOW = Platform.select({ web: { display: 'block' }, default: {} });

/** The content style of a scrolling list, whose end clears the home bar and the floating tabs. */
export const useListStyle = ({ overTabs = false } = {}) => {
    const { bottom } = useSafeAreaInsets();
    const tabs = overTabs ? size.tabBar + space.md : 0;
    return { ...LIST_FLOW, paddingHorizontal: space.md, paddingBottom: bottom + tabs + space.lg };
};
