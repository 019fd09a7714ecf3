import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, space } from '../constants/theme';

/** Padding for a scrolling list, so that its end clears the home bar and the floating tabs. */
export const useListPadding = ({ overTabs = false } = {}) => {
    const { bottom } = useSafeAreaInsets();
    const tabs = overTabs ? size.tabBar + space.md : 0;
    return { paddingHorizontal: space.md, paddingBottom: bottom + tabs + space.lg };
};
