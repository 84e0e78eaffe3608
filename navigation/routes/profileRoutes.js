export const PROFILE_ROUTES = [];
