import AboutScreen from '../screens/settings/AboutScreen';
import CurrencyScreen from '../screens/settings/CurrencyScreen';
import DebtDetailScreen from '../screens/debtDetail/DebtDetailScreen';
import LedgerScreen from '../screens/debtDetail/LedgerScreen';
import DebtEditorScreen from '../screens/debtEditor/DebtEditorScreen';
import InstallScreen from '../screens/install/InstallScreen';
import LogPaymentScreen from '../screens/logPayment/LogPaymentScreen';
import MilestonesScreen from '../screens/milestones/MilestonesScreen';
import TipDetailScreen from '../screens/tips/TipDetailScreen';
import UpdateBalanceScreen from '../screens/updateBalance/UpdateBalanceScreen';
import { LADDER_ROUTES } from './routes/ladder';
import { OFFER_ROUTES } from './routes/offer';
import { PLAN_ROUTES } from './routes/plan';
import { PROGRESS_ROUTES } from './routes/progress';
import { SHEET } from './routes/sheet';
import { GuardedStack, Stack } from './Stack';
import { Tabs } from './Tabs';

export const AppStack = () => (
    <GuardedStack>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="DebtEditor" component={DebtEditorScreen} />
        <Stack.Screen
            name="DebtDetail"
            component={DebtDetailScreen}
            // The usual 50 pt for iOS's swipe back would reach over the slider's thumb.
            options={{ gestureResponseDistance: 20 }}
        />
        <Stack.Screen name="Ledger" component={LedgerScreen} />
        <Stack.Screen name="LogPayment" component={LogPaymentScreen} options={SHEET} />
        <Stack.Screen name="UpdateBalance" component={UpdateBalanceScreen} options={SHEET} />
        <Stack.Screen name="Milestones" component={MilestonesScreen} />
        <Stack.Screen name="TipDetail" component={TipDetailScreen} />
        <Stack.Screen name="Currency" component={CurrencyScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="Install" component={InstallScreen} />
        {[...LADDER_ROUTES, ...PLAN_ROUTES, ...OFFER_ROUTES, ...PROGRESS_ROUTES].map((route) => (
            <Stack.Screen key={route.name} {...route} />
        ))}
    </GuardedStack>
);
