const RIGHT_TO_LEFT = /[\u0590-\u08ff\u200f\u202b\u202e\ufb1d-\ufdff\ufe70-\ufefc]/;

/**
 * Keeps right-to-left text from reordering the sentence around it. The left-to-right mark is for
 * browsers, which take a line's direction from its first letter even when that is isolated.
 */
export const inSentence = (text) => (RIGHT_TO_LEFT.test(text) ? `\u200e\u2068${text}\u2069` : text);

export const DIRECTION_MARKS = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
