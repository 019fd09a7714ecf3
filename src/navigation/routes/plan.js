import OneOffScreen from '../../screens/strategies/oneOffs/OneOffScreen';
import OrderScreen from '../../screens/strategies/order/OrderScreen';
import { SHEET } from './sheet';

export const PLAN_ROUTES = [
    { name: 'Order', component: OrderScreen },
    { name: 'OneOff', component: OneOffScreen, options: SHEET },
];
