/** A list with each of `items` in place of the one with its id, or at the end when it is new. */
export const withItems = (list, items) => {
    const added = new Map(items.map((item) => [item.id, item]));
    const kept = list.map((old) => {
        const item = added.get(old.id) ?? old;
        added.delete(old.id);
        return item;
    });
    return [...kept, ...added.values()];
};

export const withItem = (list, item) => withItems(list, [item]);

export const byId = (items, valueOf = (item) => item) => {
    const map = new Map();
    items.forEach((item) => map.set(item.id, valueOf(item)));
    return map;
};
