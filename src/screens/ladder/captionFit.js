const CAPTION_SIZE = 13;

// The mean width of a caption's letters and digits, rounded up.
const EMS_PER_LETTER = 0.54;

/** The size, a caption's at most, at which some text stays on one line. */
export const sizeToFit = (text, room) =>
    Math.min(CAPTION_SIZE, room / (text.length * EMS_PER_LETTER));

export const fitsOneLine = (text, room) => sizeToFit(text, room) === CAPTION_SIZE;
