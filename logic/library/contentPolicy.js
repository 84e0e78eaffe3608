/** Markup after this tag runs no script, and loads only `https` images and media. */
export const CONTENT_POLICY_TAG = `<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'; font-src data:; img-src https:; media-src https:">`;
