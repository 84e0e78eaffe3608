export const BILLING_ROUTES = [];
