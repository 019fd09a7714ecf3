import BudgetChangeScreen from '../../screens/strategies/changes/BudgetChangeScreen';
import ChangesScreen from '../../screens/strategies/changes/ChangesScreen';
import OneOffScreen from '../../screens/strategies/changes/OneOffScreen';
import SkipScreen from '../../screens/strategies/changes/SkipScreen';
import GoalScreen from '../../screens/strategies/GoalScreen';
import OrderScreen from '../../screens/strategies/order/OrderScreen';
import PlanDebtsScreen from '../../screens/strategies/switches/PlanDebtsScreen';
import RolloverScreen from '../../screens/strategies/switches/RolloverScreen';
import { SHEET } from './sheet';

export const PLAN_ROUTES = [
    { name: 'Order', component: OrderScreen },
    { name: 'PlanChanges', component: ChangesScreen },
    { name: 'PlanDebts', component: PlanDebtsScreen },
    { name: 'Rollover', component: RolloverScreen },
    { name: 'OneOff', component: OneOffScreen, options: SHEET },
    { name: 'BudgetChange', component: BudgetChangeScreen, options: SHEET },
    { name: 'Skip', component: SkipScreen, options: SHEET },
    { name: 'Goal', component: GoalScreen, options: SHEET },
];
