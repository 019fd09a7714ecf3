import { createStackNavigator } from '@react-navigation/stack';
import { useGuardedLayer } from '../components/controls/tapGuard';
import { withinBoundary } from './CrashBoundary';

export const Stack = createStackNavigator();

// In a browser, a card scrolls only once it is given the window's height.
const OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

const GuardedLayers = ({ state, children }) => {
    useGuardedLayer(state.routes[state.index].key);
    return children;
};

/** A stack whose every screen has the tap guard and a crash boundary. */
export const GuardedStack = ({ children }) => (
    <Stack.Navigator
        screenOptions={OPTIONS}
        layout={(props) => <GuardedLayers {...props} />}
        screenLayout={withinBoundary}
    >
        {children}
    </Stack.Navigator>
);
