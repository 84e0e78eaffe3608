export const JOURNAL_ROUTES = [];
