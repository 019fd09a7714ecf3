import { emsOf, LEAST_SIZE } from '../../components/display/Figure';

/** `money`, but without cents where they would make the `most` too small to read in its `room`. */
export const legibleMoney = (money, most, room) =>
    emsOf(money(most)) * LEAST_SIZE > room ? money.withoutCents() : money;
