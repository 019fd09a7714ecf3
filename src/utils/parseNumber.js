import { CURRENCIES } from '../constants/catalog';

// Where each script's ten digits start: Arabic, Persian, the Indic scripts, Thai, Lao, Tibetan,
// Burmese, Khmer and the full-width forms.
const ZEROS = [
    0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xe50, 0xed0,
    0xf20, 0x1040, 0x17e0, 0xff10,
];
const LOOKALIKES = { '，': ',', '．': '.', '。': '.', '٬': ' ', '’': ' ', '‘': ' ', "'": ' ' };
const ARABIC_DECIMAL = '٫';
const INVISIBLE = /[\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;
const NEGATIVE = /^[-−–]|[-−–]$|^\(.*\)$/;
// A dash in place of the cents: 500,- in Germany, 500/- in India, 500:- in Sweden.
const NO_CENTS = /(\d) ?(?:([.,])[-−–—]{1,2}|[/:][-−–—=])$/;
// Most keys leave this, which reads the same in every locale and needs no tidying.
const CLEAN = /^(\d+)(?:[.,](\d\d?))?$/;
const GROUPED = /^\d+$|^[1-9]\d{0,2}( \d{3})+$|^[1-9]\d?( \d\d)+ \d{3}$/;

const escapeSign = (sign) => sign.replace(/\.$/, '').replace(/[$.]/g, '\\$&');
const currencyNames = [...CURRENCIES.values()]
    .flatMap(({ code, symbol }) => [code, symbol])
    .filter((name) => name.length > 1 || /[A-Z]/.test(name))
    .sort((a, b) => b.length - a.length)
    .map((name) => `${escapeSign(name)}\\.?`);
const currencyWords = [...CURRENCIES.values()].map(({ name }) => `${name.split(' ').pop()}s?`);
const atEitherEnd = (sign) => new RegExp(`^(?:${sign}) ?| ?(?:${sign})$`, 'gi');

// Only a country's letters may lead a symbol, as in CA$. The k of "10k€" is not one.
const countries = [...CURRENCIES.keys()].map((code) => code.slice(0, 2));
const symbolWithCountry = `(?:${countries.join('|')}|UK|A|C|S)?[$£¥€](?: ?(?:${countries.join('|')})[A-Z]?)?`;

export const CURRENCY_SIGN = atEitherEnd(
    [
        symbolWithCountry,
        '[\u20a0-\u20cf฿৳￥＄元円]',
        '[DNS]kr',
        'S?Fr\\b\\.?',
        'kron[eo]r',
        'reais',
        ...currencyWords,
        ...currencyNames,
    ].join('|'),
);
export const PERCENT_SIGN = atEitherEnd('[%٪％]');

const plainCharacter = (character) => {
    const code = character.charCodeAt(0);
    const zero = ZEROS.find((start) => code >= start && code <= start + 9);
    return zero ? String(code - zero) : (LOOKALIKES[character] ?? character);
};

/**
 * The whole and fractional digits, with every grouping mark turned into a space. Null where the
 * mark could group thousands, but the digits before it are not grouped to match.
 */
const splitAtDecimal = (text, groupingMark) => {
    const [, before, mark, after] = /^(.*)([.,٫])([^.,٫]*)$/.exec(text) ?? [];
    if (!mark) return [text, ''];
    if (mark !== ARABIC_DECIMAL && before.includes(mark)) return [text.split(mark).join(' '), ''];
    const groupsThousands = mark === groupingMark && /^[1-9]\d*$/.test(before);
    if (groupsThousands && /^\d{3}$/.test(after)) {
        return before.length > 3 ? null : [before + after, ''];
    }
    return [before.replace(/[.,]/g, ' '), after];
};

// In an amount, "1.000" may have meant a thousand, so even zeros count as decimals.
const scaledBy = (decimals, whole, fraction = '') =>
    fraction.length > decimals
        ? { refused: 'tooPrecise' }
        : { scaled: Number(whole + fraction.padEnd(decimals, '0')) };

/**
 * Reads a number as people type or paste it. Gives `{ scaled }`, the number times 10^decimals, or
 * `{ refused }`: 'empty', 'negative', 'notNumber', 'unclear' or 'tooPrecise'. A lone mark before
 * three digits groups thousands only if it is `groupingMark`.
 */
export const parseNumber = (typed, { decimals, sign, groupingMark }) => {
    const clean = CLEAN.exec(typed);
    if (clean) return scaledBy(decimals, clean[1], clean[2]);

    const plain = Array.from(typed.replace(INVISIBLE, ''), plainCharacter).join('');
    const spaced = plain.replace(/\s+/g, ' ').trim();
    if (spaced === '') return { refused: 'empty' };
    const text = (sign ? spaced.replace(sign, '') : spaced).replace(NO_CENTS, '$1$2');
    if (NEGATIVE.test(text)) return { refused: 'negative' };

    const split = splitAtDecimal(text.replace(/ ?([.,]) ?/g, '$1'), groupingMark);
    if (!split) return { refused: 'unclear' };
    const [whole, fraction] = split;
    if (!/\d/.test(text) || !GROUPED.test(whole || '0') || !/^\d*$/.test(fraction)) {
        return { refused: 'notNumber' };
    }
    return scaledBy(decimals, whole.replace(/ /g, ''), fraction);
};
