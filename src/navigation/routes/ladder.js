export const LADDER_ROUTES = [];
