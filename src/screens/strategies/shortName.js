import { inSentence } from '../../utils/wording';

const ROOM = 20;

/**
 * A debt's name for a short line. Whole words go from the middle, as like names differ at the end.
 * The first and last always stay.
 */
export const shortName = ({ saved: { name } }) => {
    const [first, ...rest] = name.split(/\s+/);
    let short = name;
    while (short.length > ROOM && rest.length > 1) {
        rest.shift();
        short = [first, '…', ...rest].join(' ');
    }
    return inSentence(short.length < name.length ? short : name);
};

/** "Home", "Home and Car", or "Home and 2 more". */
export const shortNames = ([first, ...rest]) =>
    rest.length === 0
        ? shortName(first)
        : `${shortName(first)} and ${rest.length > 1 ? `${rest.length} more` : shortName(rest[0])}`;
