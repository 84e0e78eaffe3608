export const READING_PLAN_ROUTES = [];
