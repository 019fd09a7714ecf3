import { inSentence } from '../../utils/wording';

const HEAD = 10;
const TAIL = 8;

/** A debt's name for a line that cannot wrap. The middle goes, as like names differ at the end. */
export const shortName = ({ saved: { name } }) => {
    const letters = Array.from(name);
    if (letters.length <= HEAD + TAIL + 1) return inSentence(name);
    return inSentence([...letters.slice(0, HEAD), '…', ...letters.slice(-TAIL)].join(''));
};
