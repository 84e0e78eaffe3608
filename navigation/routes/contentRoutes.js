export const CONTENT_ROUTES = [];
