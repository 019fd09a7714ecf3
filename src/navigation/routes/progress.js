export const PROGRESS_ROUTES = [];
