import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { color } from '../constants/theme';
import StorageProblemScreen from '../screens/StorageProblemScreen';
import WelcomeScreen from '../screens/WelcomeScreen';
import { selectSettings, selectStatus } from '../store/selectors';
import { AppStack, Stack, STACK_OPTIONS } from './AppStack';

const THEME = {
    ...DarkTheme,
    colors: { ...DarkTheme.colors, background: color.ground, primary: color.accent },
};
const PAGE_TITLE = { formatter: () => 'Debt Ladder' };

/** The app opens only on data that was read whole, and after the notice is accepted. */
export const LaunchGate = () => {
    const status = useSelector(selectStatus);
    const accepted = useSelector((state) => selectSettings(state).disclaimerAccepted);
    if (status === 'loading') return null;
    const gate = status === 'ready' ? !accepted && WelcomeScreen : StorageProblemScreen;
    return (
        <NavigationContainer key={gate ? 'gate' : 'app'} theme={THEME} documentTitle={PAGE_TITLE}>
            {gate ? (
                <Stack.Navigator screenOptions={STACK_OPTIONS}>
                    <Stack.Screen name="Gate" component={gate} />
                </Stack.Navigator>
            ) : (
                <AppStack />
            )}
        </NavigationContainer>
    );
};
