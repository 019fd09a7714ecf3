const CAPTION_SIZE = 13;

// The mean width of a caption's letters and digits, rounded up.
const EMS_PER_LETTER = 0.54;

/** The size, a caption's at most, at which some text stays on one line. */
export const sizeToFit = (text, room) =>
    Math.min(CAPTION_SIZE, room / (text.length * EMS_PER_LETTER));

export const fitsOneLine = (text, room) => sizeToFit(text, room) === CAPTION_SIZE;

/** The style under which a caption may wrap, but breaks inside no word or sum. */
export const wordsFitted = (text, room) => ({
    fontSize: Math.min(...text.split(' ').map((word) => sizeToFit(word, room))),
});
