export const SCRIPTURE_ROUTES = [];
