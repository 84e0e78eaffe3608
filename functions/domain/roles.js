/** The custom claims that open the content editor. */
export const STAFF_ROLES = ['editor', 'moderator'];

/** The custom claim of an account that a store's unpaid test purchase entitles. */
export const TESTER_ROLE = 'tester';
