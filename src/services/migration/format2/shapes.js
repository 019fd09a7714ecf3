import { isDay } from '../../../engine/basics/calendar';
import {
    absent,
    cents,
    centsOrNone,
    either,
    flag,
    listOf,
    month,
    optional,
    orNull,
    percent,
    shape,
    text,
} from '../../shapes';
import { FORMAT_1 } from '../format1/shapes';

const entry = { id: text, debtId: text, date: isDay };

const amountsByMonth = (value) =>
    typeof value === 'object' &&
    value !== null &&
    Object.entries(value).every(([key, amount]) => month(key) && centsOrNone(amount));

const change = shape({
    kind: (kind) => ['offer', 'fixedRate', 'interestOnly', 'change'].includes(kind),
    date: isDay,
    aprPercent: optional(percent),
    payment: optional(cents),
    paymentIsManual: optional(flag),
    deferredInterest: optional(centsOrNone),
    deferredFrom: optional(month),
});

const { extraMonthly, strategy } = FORMAT_1.plan.fields;

/** What commit 0f84db6 stores. */
export const FORMAT_2 = {
    ...FORMAT_1,
    debts: listOf(
        shape({
            ...FORMAT_1.debts.item.fields,
            rateBasis: (basis) => ['nominal', 'effective', 'halfYearly'].includes(basis),
            enteredOn: isDay,
            clearsInTerm: flag,
            byMonth: flag,
            escrow: centsOrNone,
            minimum: orNull(shape({ percent, plusInterest: flag, floor: cents })),
            rollsOver: flag,
            rolloverLapsed: optional(flag),
            changes: listOf(
                (value) =>
                    change(value) && (absent(value.deferredInterest) || month(value.deferredFrom)),
            ),
            pauses: listOf(shape({ from: month, until: month })),
            missedBills: listOf(month),
            billsFrom: orNull(isDay),
        }),
    ),
    payments: listOf(
        either(
            shape({
                ...entry,
                amount: cents,
                bill: orNull(month),
                note: orNull(text),
                statedInterest: optional(centsOrNone),
                escrow: optional(cents),
                settles: optional(amountsByMonth),
            }),
            shape({ ...entry, setBalance: centsOrNone, opening: flag, amount: absent }),
        ),
    ),
    plan: shape({
        extraMonthly,
        strategy,
        order: listOf(text),
        oneOffs: listOf(shape({ id: text, month, amount: cents, yearly: flag })),
    }),
};
