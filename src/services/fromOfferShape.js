import { cents, centsOrNone, shape } from './shapes';

export const fromOffer = shape({ moved: cents, fee: centsOrNone, cashFee: centsOrNone });
