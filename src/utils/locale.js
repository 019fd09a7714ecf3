import { getLocales } from 'expo-localization';

// Read once: a number must not change its meaning while it is being typed.
const { languageTag, regionCode, decimalSeparator } = getLocales()[0];

// Systems report tags that Intl throws on, such as en-US@posix, de_DE.UTF-8 and C. Only the
// language, script, region and digits matter here.
const TAG_START = /^[a-z]{2,3}(?:-[a-z]{4})?(?:-([a-z]{2}|\d{3}))?\b/i;
const [language = 'en-US', region] = TAG_START.exec(languageTag.replace(/_/g, '-')) ?? [];
const [digits = ''] = /-nu-[a-z]{3,8}\b/.exec(languageTag) ?? [];

/** The calendar is in the tag because Hermes on iOS ignores `calendar: 'gregory'`. */
export const DATE_LANGUAGE = `${language}-u-ca-gregory${digits}`;
export const LANGUAGE = digits ? `${language}-u${digits}` : language;
export const REGION = regionCode ?? region?.toUpperCase();

const usesComma = (decimalSeparator ?? (1.1).toLocaleString(LANGUAGE)[1]) === ',';
export const DECIMAL_MARK = usesComma ? ',' : '.';
export const GROUPING_MARK = usesComma ? '.' : ',';
