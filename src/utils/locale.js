import { getLocales } from 'expo-localization';

// Read once: a number must not change its meaning while it is being typed.
const { languageTag, regionCode, decimalSeparator } = getLocales()[0];

export const LANGUAGE = languageTag;
export const REGION = regionCode;
export const DECIMAL_MARK = decimalSeparator === ',' ? ',' : '.';
export const GROUPING_MARK = decimalSeparator === ',' ? '.' : ',';
