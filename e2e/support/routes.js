/* eslint-env browser */
import {readdirSync} from 'node:fs';
import path from 'node:path';

const ROUTES_DIRECTORY = path.resolve(__dirname, '../../navigation/routes');

/** Returns every route that a file of `navigation/routes/` exports. */
export function listRoutes() {
  return readdirSync(ROUTES_DIRECTORY).flatMap((fileName) =>
    Object.values(require(path.join(ROUTES_DIRECTORY, fileName))).flat(),
  );
}

/** Returns the URL path of `route` for `params`. */
export function formatRoutePath(route, params = {}) {
  const relativePath = route.path.replace(/:(\w+)/g, (_, key) => {
    if (!(key in params)) {
      throw new Error(`params.${key} is required by the route ${route.name}`);
    }
    return params[key];
  });
  return `/${relativePath}`;
}

/** Opens `urlPath` in the running app, without a page load. */
export function navigateInApp(page, urlPath) {
  return page.evaluate((url) => {
    history.replaceState(null, '', url);
    window.dispatchEvent(new PopStateEvent('popstate'));
  }, urlPath);
}
