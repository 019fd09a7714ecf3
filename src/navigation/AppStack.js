import DebtDetailScreen from '../screens/debtDetail/DebtDetailScreen';
import LedgerScreen from '../screens/debtDetail/LedgerScreen';
import DebtEditorScreen from '../screens/debtEditor/DebtEditorScreen';
import InstallScreen from '../screens/install/InstallScreen';
import LogPaymentScreen from '../screens/logPayment/LogPaymentScreen';
import MilestonesScreen from '../screens/milestones/MilestonesScreen';
import OfferScreen from '../screens/offer/OfferScreen';
import ProgressScreen from '../screens/progress/ProgressScreen';
import AboutScreen from '../screens/settings/AboutScreen';
import CurrencyScreen from '../screens/settings/CurrencyScreen';
import BudgetChangeScreen from '../screens/strategies/changes/BudgetChangeScreen';
import ChangesScreen from '../screens/strategies/changes/ChangesScreen';
import OneOffScreen from '../screens/strategies/changes/OneOffScreen';
import SkipScreen from '../screens/strategies/changes/SkipScreen';
import GoalScreen from '../screens/strategies/GoalScreen';
import OrderScreen from '../screens/strategies/order/OrderScreen';
import PlanDebtsScreen from '../screens/strategies/switches/PlanDebtsScreen';
import RolloverScreen from '../screens/strategies/switches/RolloverScreen';
import TipDetailScreen from '../screens/tips/TipDetailScreen';
import UpdateBalanceScreen from '../screens/updateBalance/UpdateBalanceScreen';
import { GuardedStack, Stack } from './Stack';
import { Tabs } from './Tabs';

const SHEET = { presentation: 'transparentModal' };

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
        <Stack.Screen name="Order" component={OrderScreen} />
        <Stack.Screen name="PlanChanges" component={ChangesScreen} />
        <Stack.Screen name="PlanDebts" component={PlanDebtsScreen} />
        <Stack.Screen name="Rollover" component={RolloverScreen} />
        <Stack.Screen name="OneOff" component={OneOffScreen} options={SHEET} />
        <Stack.Screen name="BudgetChange" component={BudgetChangeScreen} options={SHEET} />
        <Stack.Screen name="Skip" component={SkipScreen} options={SHEET} />
        <Stack.Screen name="Goal" component={GoalScreen} options={SHEET} />
        <Stack.Screen name="Offer" component={OfferScreen} />
        <Stack.Screen name="Progress" component={ProgressScreen} />
        <Stack.Screen name="TipDetail" component={TipDetailScreen} />
        <Stack.Screen name="Currency" component={CurrencyScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="Install" component={InstallScreen} />
    </GuardedStack>
);
