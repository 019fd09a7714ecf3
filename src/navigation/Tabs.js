import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useRef } from 'react';
import { guardWindow } from '../components/controls/tapGuard';
import LadderScreen from '../screens/ladder/LadderScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import StrategiesScreen from '../screens/strategies/StrategiesScreen';
import TipsScreen from '../screens/tips/TipsScreen';
import { withinBoundary } from './CrashBoundary';
import { InstallReminder } from './InstallReminder';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

/** A tab opened from the bar needs no tap guard, as the bar is still what lies under the finger. */
const useTabGuard = () => {
    const pressed = useRef(null);
    return {
        tabPress: ({ target }) => {
            pressed.current = target;
        },
        focus: ({ target }) => {
            if (pressed.current !== target) guardWindow();
            pressed.current = null;
        },
    };
};

export const Tabs = () => (
    <>
        <InstallReminder />
        <Tab.Navigator
            screenLayout={withinBoundary}
            screenListeners={useTabGuard()}
            screenOptions={{ headerShown: false }}
            tabBar={(props) => <TabBar {...props} />}
        >
            <Tab.Screen
                name="Ladder"
                component={LadderScreen}
                options={{ icon: 'podium-outline' }}
            />
            <Tab.Screen
                name="Strategies"
                component={StrategiesScreen}
                options={{ icon: 'trending-down-outline' }}
            />
            <Tab.Screen name="Tips" component={TipsScreen} options={{ icon: 'bulb-outline' }} />
            <Tab.Screen
                name="Settings"
                component={SettingsScreen}
                options={{ icon: 'options-outline' }}
            />
        </Tab.Navigator>
    </>
);
