// Unreadable texts are kept under `unreadable.1`, `unreadable.2` and so on, with no gaps.

const keyAt = (index) => `unreadable.${index + 1}`;

const textsAside = async (disk) => {
    const texts = [];
    for (let text; (text = await disk.get(keyAt(texts.length))) !== null;) texts.push(text);
    return texts;
};

/** Never overwrites, and keeps a text once however often a repair is tried. */
export const keepAside = async (disk, unreadable) => {
    // A phone reads an empty text as a missing key, which would be a gap.
    for (const text of unreadable.filter(Boolean)) {
        const kept = await textsAside(disk);
        if (!kept.includes(text)) await disk.put(keyAt(kept.length), text);
    }
};

export const removeAside = async (disk) => {
    const { length } = await textsAside(disk);
    for (let index = length - 1; index >= 0; index--) await disk.put(keyAt(index), null);
};
