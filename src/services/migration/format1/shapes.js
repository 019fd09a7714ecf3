import { BADGES, CURRENCIES, DEBT_TYPES } from '../../../constants/catalog';
import { isDay } from '../../../engine/basics/calendar';
import {
    absent,
    cents,
    centsOrNone,
    either,
    flag,
    listOf,
    moment,
    orNull,
    percent,
    shape,
    text,
    whole,
} from '../../shapes';

const entry = { id: text, debtId: text, date: isDay };

/** What commit 683cc94 stores. */
export const FORMAT_1 = {
    debts: listOf(
        shape({
            id: text,
            name: text,
            type: (type) => DEBT_TYPES.has(type),
            originalBalance: cents,
            aprPercent: percent,
            termMonths: whole(1, 480),
            termStartsOn: isDay,
            payment: cents,
            paymentIsManual: flag,
            startDate: isDay,
            dueDay: whole(1, 28),
            createdAt: moment,
        }),
    ),
    payments: listOf(
        either(
            shape({ ...entry, amount: cents, contractual: cents, note: orNull(text) }),
            shape({ ...entry, setBalance: cents, opening: flag, amount: absent }),
        ),
    ),
    plan: shape({
        extraMonthly: centsOrNone,
        strategy: (strategy) => ['avalanche', 'snowball', 'minimum'].includes(strategy),
        targetId: orNull(text),
        stoppedRolloverIds: listOf(text),
    }),
    settings: shape({
        currencyCode: (code) => CURRENCIES.has(code),
        currencySymbol: text,
        hideCents: flag,
        roundUpTen: flag,
        motionEnabled: flag,
        disclaimerAccepted: flag,
    }),
    badges: listOf(
        shape({ badgeId: (id) => BADGES.has(id), debtId: orNull(text), unlockedAt: moment }),
    ),
};
