export const NOTE_LINE = 18;

// A little over the mean width of a caption's letters and digits.
const NOTE_LETTER = 7.2;

/** How many lines a note needs in `room` points, when it breaks between words. */
export const linesOf = (text, room) => {
    const most = Math.floor(room / NOTE_LETTER);
    let lines = 0;
    let left = 0;
    for (const { length } of text.split(' ')) {
        if (length >= left) {
            lines += Math.ceil(length / most);
            left = most - (length % most || most);
        } else left -= length + 1;
    }
    return Math.max(1, lines);
};
