export { receiptsIn } from '../plan/receipts';
