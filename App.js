import { SpaceGrotesk_400Regular } from '@expo-google-fonts/space-grotesk/400Regular';
import { SpaceGrotesk_500Medium } from '@expo-google-fonts/space-grotesk/500Medium';
import { SpaceGrotesk_700Bold } from '@expo-google-fonts/space-grotesk/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { keepListsDrawing } from './src/browser/lists';
import { cacheApp } from './src/browser/offline';
import { Launching } from './src/components/frame/Launching';
import { TapShield } from './src/components/controls/tapGuard';
import { ToastHost } from './src/components/messages/toasts';
import { color } from './src/constants/theme';
import { CrashBoundary } from './src/navigation/CrashBoundary';
import { LaunchGate } from './src/navigation/LaunchGate';
import { createStore } from './src/store/createStore';
import { loadRequested } from './src/store/session';
import { watchDevice } from './src/store/watchDevice';

const FONTS = {
    SpaceGrotesk_400Regular,
    SpaceGrotesk_500Medium,
    SpaceGrotesk_700Bold,
    ...Ionicons.font,
};

const App = () => {
    const [store] = useState(() => createStore(AsyncStorage));
    const [fontsLoaded, fontError] = useFonts(FONTS);

    useEffect(() => {
        store.dispatch(loadRequested());
        return watchDevice(store);
    }, [store]);
    useEffect(cacheApp, []);
    useEffect(keepListsDrawing, []);

    return (
        <GestureHandlerRootView style={{ flex: 1, backgroundColor: color.ground }}>
            <SafeAreaProvider>
                <Provider store={store}>
                    <StatusBar style="light" />
                    <CrashBoundary>
                        {fontsLoaded || fontError ? <LaunchGate /> : <Launching />}
                    </CrashBoundary>
                    <ToastHost />
                    <TapShield />
                </Provider>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
};

export default App;
