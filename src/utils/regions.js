import { REGION } from './locale';

const EU = 'AT BE BG CY CZ DE DK EE ES FI FR GR HR HU IE IT LT LU LV MT NL PL PT RO SE SI SK';

/** Whether lenders where this device is quote effective or half-yearly rates. */
export const QUOTES_COMPOUNDED_RATES = ['GB', 'CA', ...EU.split(' ')].includes(REGION);
