import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import LadderScreen from '../screens/ladder/LadderScreen';
import SettingsScreen from '../screens/SettingsScreen';
import StrategiesScreen from '../screens/strategies/StrategiesScreen';
import TipsScreen from '../screens/tips/TipsScreen';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

export const Tabs = () => (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
        <Tab.Screen name="Ladder" component={LadderScreen} options={{ icon: 'podium-outline' }} />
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
);
