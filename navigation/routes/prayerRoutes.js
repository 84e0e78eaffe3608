export const PRAYER_ROUTES = [];
