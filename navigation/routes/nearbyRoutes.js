export const NEARBY_ROUTES = [];
