/**
 * Returns a document around `html` that reports link presses and video errors
 * through `postStatement`, JavaScript that sends the variable `message`. The
 * script precedes `html`, so a content security policy there does not block it.
 */
export function createDocument({html, postStatement}) {
  return `<!doctype html>
    <html lang="en">
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <script>
      function postEvent(event) {
        const message = JSON.stringify(event);
        ${postStatement};
      }
      addEventListener('click', (event) => {
        const link = event.target.closest('a[href]');
        if (link) {
          event.preventDefault();
          postEvent({type: 'link', href: link.getAttribute('href')});
        }
      });
      addEventListener('error', (event) => {
        if (event.target.tagName === 'VIDEO') {
          postEvent({type: 'error'});
        }
      }, {capture: true});
    </script>
    ${html}`;
}

/** Calls the handler of a `message` from a document of `createDocument`. */
export function dispatchMessage(message, {onOpenLink, onError}) {
  const {type, href} = JSON.parse(message);
  if (type === 'link') {
    onOpenLink(href);
  } else {
    onError();
  }
}
