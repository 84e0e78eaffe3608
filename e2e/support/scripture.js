import {goOffline} from './network';

export function tapButton(page, name) {
  return page.getByRole('button', {name, exact: true}).tap();
}

export function getVerse(page, text) {
  return page.getByRole('link', {name: text});
}

export function searchBible(page, query) {
  return page.getByRole('searchbox', {name: 'Search the Bible'}).fill(query);
}

/** Disconnects `page` as a browser would be: books that it has not cached are unreachable. */
export async function goOfflineWithoutAssets(page) {
  await goOffline(page);
  await page.route('**/*.bible', (route) =>
    route.abort('internetdisconnected'),
  );
}

/** Returns an array that collects the URL of each book that `page` requests. */
export function recordBookRequests(page) {
  const urls = [];
  page.on('request', (request) => {
    if (request.url().endsWith('.bible')) {
      urls.push(request.url());
    }
  });
  return urls;
}
