// How formats 1 and 2 read a ledger's entries, which had no `kind`.

export const isPayment = (entry) => entry.amount !== undefined;

export const openingOf = (entries) => entries.find(({ opening }) => opening);

/** By date, and then in the order entered. */
export const inDateOrder = (entries) =>
    entries
        .map((entry, index) => ({ entry, index }))
        .sort((a, b) => {
            if (a.entry.date === b.entry.date) return a.index - b.index;
            return a.entry.date < b.entry.date ? -1 : 1;
        })
        .map(({ entry }) => entry);

/** Each debt's entries, by its id. */
export const entriesByDebt = (debts, entries) => {
    const byDebt = new Map(debts.map(({ id }) => [id, []]));
    for (const entry of entries) byDebt.get(entry.debtId).push(entry);
    return byDebt;
};
