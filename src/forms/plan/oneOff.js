import { object } from 'yup';
import { comingMonthOf, monthKey, monthOf, sendingOf } from '../../engine';
import { oneOffSaved } from '../../store/actions';
import { extraText, optional, readName, readOneOff } from '../readers';
import { readable } from '../rules';

const readOptionalName = optional(readName);

export const ONE_OFF_SCHEMA = object({
    amount: readable(readOneOff),
    name: readable(readOptionalName),
});

export const newOneOff = (id, month) => ({
    id,
    month: monthKey(month),
    amount: 0,
    yearly: false,
    name: null,
    sent: [],
});

/** The action that makes a lump sum a one-off in the plan's first month. */
export const lumpSumPlanned = ({ startMonth }, { id, amount, name = null }) =>
    oneOffSaved({ ...newOneOff(id, startMonth), amount, name });

/**
 * A one-off with what was `typed` over it. The mark of being sent is for its `coming` month alone,
 * and moves with that month.
 */
export const readOneOffDraft = (household, before, typed) => {
    const sending = sendingOf(before, household);
    const texts = {
        amount: extraText(before.amount),
        name: before.name ?? '',
        month: before.month,
        yearly: before.yearly,
        isSent: Boolean(sending),
        ...typed,
    };
    const coming = comingMonthOf(texts, household);
    const on = sending?.on ?? monthKey(monthOf(household.today));
    const oneOff = {
        id: before.id,
        month: texts.month,
        amount: readOneOff(texts.amount).value,
        yearly: texts.yearly,
        name: readOptionalName(texts.name).value ?? null,
        sent: coming && texts.isSent ? [{ month: coming, on }] : [],
    };
    const item = oneOff.amount ? { ...oneOff, kind: 'oneOff' } : null;
    return { texts, coming, item, action: oneOffSaved(oneOff) };
};
