import { ErrorBoundary } from 'react-error-boundary';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../components/controls/Button';
import { MessageCard } from '../components/messages/MessageCard';
import { Page } from '../components/frame/Screen';
import { useGuardedLayer } from '../components/controls/tapGuard';
import { color, size } from '../constants/theme';

const COLUMN = { flex: 1, width: '100%', maxWidth: size.content, alignSelf: 'center' };

// No Screen here: it needs a navigator and the store, and either may be what failed.
const Crashed = ({ navigation, onRetry }) => {
    const paddingTop = useSafeAreaInsets().top + size.header;
    useGuardedLayer();
    return (
        <View style={{ flex: 1, backgroundColor: color.ground }}>
            <View role="alert" style={[COLUMN, { paddingTop }]}>
                <Page overTabs>
                    <MessageCard
                        icon="warning-outline"
                        title="This screen couldn’t be shown"
                        message="Something went wrong in the app. Everything you saved is still on this device."
                    />
                    <Button kind="primary" label="Try again" onPress={onRetry} />
                    {navigation?.canGoBack() && (
                        <Button label="Go back" onPress={() => navigation.goBack()} />
                    )}
                </Page>
            </View>
        </View>
    );
};

/** Puts a message and a way on in place of content that throws while it renders. */
export const CrashBoundary = ({ navigation, children }) => (
    <ErrorBoundary
        fallbackRender={({ resetErrorBoundary }) => (
            <Crashed navigation={navigation} onRetry={resetErrorBoundary} />
        )}
    >
        {children}
    </ErrorBoundary>
);

/** A navigator's `screenLayout`, so that a screen that throws takes no other with it. */
export const withinBoundary = ({ navigation, children }) => (
    <CrashBoundary navigation={navigation}>{children}</CrashBoundary>
);
