/** Keeps the address that the page was opened at, which the signed-out screens replace. */
export function createLaunchLink() {
  let path = window.location.pathname + window.location.search;
  return {
    getPath: () => path,
    clearPath() {
      path = null;
    },
  };
}
