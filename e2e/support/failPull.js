/** Makes the pull of `collection` fail, by requesting a collection that has no read rule. */
export async function failPull(page, collection) {
  await page.route('**/Listen/channel*', (route) =>
    route.fallback({
      postData: route
        .request()
        .postData()
        ?.replaceAll(collection, 'unreadable'),
    }),
  );
}
