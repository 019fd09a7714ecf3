import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { historyProps } from '../browser/history';
import { keepStorage } from '../browser/offline';
import { Launching } from '../components/frame/Launching';
import { color } from '../constants/theme';
import StorageProblemScreen from '../screens/launch/StorageProblemScreen';
import WelcomeScreen from '../screens/launch/WelcomeScreen';
import { selectSettings, selectStatus } from '../store/selectors';
import { AppStack } from './AppStack';
import { GuardedStack, Stack } from './Stack';

const THEME = {
    ...DarkTheme,
    colors: { ...DarkTheme.colors, background: color.ground, primary: color.accent },
};
const PAGE_TITLE = { formatter: () => 'Debt Ladder' };

/** The app opens only on data that was read whole, and after the notice is accepted. */
export const LaunchGate = () => {
    const status = useSelector(selectStatus);
    const accepted = useSelector((state) => selectSettings(state).disclaimerAccepted);
    // Firefox puts this to the user, who should first have read where the data lives.
    useEffect(() => {
        if (accepted) keepStorage();
    }, [accepted]);

    if (status === 'loading') return <Launching />;
    const gate = status === 'ready' ? !accepted && WelcomeScreen : StorageProblemScreen;
    return (
        <NavigationContainer
            key={gate ? 'gate' : 'app'}
            theme={THEME}
            documentTitle={PAGE_TITLE}
            {...historyProps}
        >
            {gate ? (
                <GuardedStack>
                    <Stack.Screen name="Gate" component={gate} />
                </GuardedStack>
            ) : (
                <AppStack />
            )}
        </NavigationContainer>
    );
};
