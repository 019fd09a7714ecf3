import { MORE_PAYMENTS, parse } from './format';

// Deleting a debt must need no free room, so it is not staged. The list of debts is written first,
// naming the one that has gone, and the other keys then shrink in place. This works on the texts,
// so that it also frees room for a migration that had none.

const edited = (text, edit, more) => {
    const value = parse(text);
    const data = value?.data && edit(value.data);
    return data ? JSON.stringify({ format: value.format, data, ...more }) : text;
};

const without = (list, isGone) => Array.isArray(list) && list.filter((item) => !isGone(item));

/** The text of `debts` that deletes a debt. It is unchanged if it cannot be read as a list. */
export const markDeleted = (text, deleted) =>
    edited(text, (debts) => without(debts, (debt) => debt?.id === deleted), { deleted });

/** The texts that finish a deletion, in the order to write them; none if there is none to finish. */
export const finishDeletion = (texts) => {
    const deleted = texts.debts?.includes('],"deleted":') && parse(texts.debts)?.deleted;
    if (!deleted) return {};
    const ledger = (entries) => without(entries, (entry) => entry?.debtId === deleted);
    const plan = (data) =>
        Array.isArray(data.order) && {
            ...data,
            order: without(data.order, (id) => id === deleted),
        };
    return {
        payments: edited(texts.payments, ledger),
        [MORE_PAYMENTS]: edited(texts[MORE_PAYMENTS], ledger),
        plan: edited(texts.plan, plan),
        debts: edited(texts.debts, (debts) => debts),
    };
};
