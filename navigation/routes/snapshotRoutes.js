export const SNAPSHOT_ROUTES = [];
