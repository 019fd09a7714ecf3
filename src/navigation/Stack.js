import { createStackNavigator } from '@react-navigation/stack';
import { View } from 'react-native';
import { useGuardedLayer } from '../components/controls/tapGuard';
import { withinBoundary } from './CrashBoundary';

export const Stack = createStackNavigator();

// In a browser, a card scrolls only once it is given the window's height.
const OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

const GuardedLayers = ({ state, children }) => {
    useGuardedLayer(state.routes[state.index].key);
    return children;
};

// VoiceOver's escape climbs the native views, so this one must stay a parent.
const escapable = (screen) => (
    <View
        style={{ flex: 1 }}
        collapsable={false}
        onAccessibilityEscape={() => screen.navigation.canGoBack() && screen.navigation.goBack()}
    >
        {withinBoundary(screen)}
    </View>
);

/** A stack whose every screen has the tap guard, a crash boundary and VoiceOver's way back. */
export const GuardedStack = ({ children }) => (
    <Stack.Navigator
        screenOptions={OPTIONS}
        layout={(props) => <GuardedLayers {...props} />}
        screenLayout={escapable}
    >
        {children}
    </Stack.Navigator>
);
