export const OFFER_ROUTES = [];
