/**
 * A function of an object that never changes, and of one more value, worked out once for each pair.
 * Its results are shared, so no caller may alter one.
 */
export const remembered = (compute) => {
    const results = new WeakMap();
    return (object, value) => {
        if (!results.has(object)) results.set(object, new Map());
        const known = results.get(object);
        if (!known.has(value)) known.set(value, compute(object, value));
        return known.get(value);
    };
};
