import { monthKey } from '../../engine';
import { oneOffSaved } from '../../store/actions';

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
