import {
    debtOn,
    extraPaidIn,
    hasSpareMoney,
    holdsOneOff,
    monthKey,
    monthOf,
    monthsOfOneOff,
    sumOf,
} from '../../engine';
import { entriesDeleted, oneOffSaved, together } from '../../store/actions';

// A one-off that is sent before its month must not be asked for again, unless that payment goes.

const MOST_MONTHS_EARLY = 6;

const isAbout = (amount, planned) => Math.abs(amount - planned) * 10 <= planned;

/** Each one-off's next sending after the plan's first month, as `{ oneOff, month }`, soonest first. */
export const comingOneOffs = (household, plan) => {
    const { startMonth } = household;
    const isSoon = (month) => month > startMonth && month <= startMonth + MOST_MONTHS_EARLY;
    return (hasSpareMoney(plan) ? plan.oneOffs : [])
        .flatMap((oneOff) =>
            monthsOfOneOff(oneOff, household)
                .filter(isSoon)
                .map((month) => ({ oneOff, month })),
        )
        .filter(({ oneOff, month }) => !oneOff.sent.some((sent) => monthOf(sent.month) === month))
        .sort((a, b) => a.month - b.month);
};

/**
 * The coming one-off that a payment's ledger row looks like. It `isWhole` where the payment is that
 * one-off alone, and not the one-off on top of the bill or the month's extra.
 */
export const oneOffLike = ({ entry, extraPart }, { coming = [], listed }) => {
    const readings = [
        { amount: entry.amount, isWhole: true },
        { amount: extraPart, isWhole: false },
        { amount: extraPart - (listed?.spare ?? 0), isWhole: false },
    ];
    for (const sending of extraPart > 0 ? coming : []) {
        const gapOf = ({ amount }) => Math.abs(amount - sending.oneOff.amount);
        const [nearest] = [...readings].sort((a, b) => gapOf(a) - gapOf(b));
        if (isAbout(nearest.amount, sending.oneOff.amount))
            return { ...sending, isWhole: nearest.isWhole };
    }
    return undefined;
};

export const oneOffSent = ({ oneOff, month }, row) =>
    oneOffSaved({
        ...oneOff,
        sent: [...oneOff.sent, { month: monthKey(month), on: monthKey(row.month) }],
    });

/** The action that deletes payments, and plans again each one-off that was sent with them. */
export const paymentsDeleted = (ids, debts, { oneOffs }) => {
    const without = (debt) => {
        const kept = debt.entries.filter(({ id }) => !ids.includes(id));
        return kept.length < debt.entries.length ? debtOn(debt.saved, kept, debt) : debt;
    };
    const reopened = oneOffs.flatMap((oneOff) => {
        const holdsIt = (some, { on }) => {
            const extra = sumOf(some, (debt) => extraPaidIn(debt, monthOf(on)));
            return holdsOneOff(extra, oneOff.amount);
        };
        const sent = oneOff.sent.filter(
            (each) => !holdsIt(debts, each) || holdsIt(debts.map(without), each),
        );
        return sent.length < oneOff.sent.length ? oneOffSaved({ ...oneOff, sent }) : [];
    });
    return together([entriesDeleted(ids), ...reopened]);
};
