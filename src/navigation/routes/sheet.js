export const SHEET = { presentation: 'transparentModal' };
