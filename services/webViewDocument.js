/**
 * Sends each text node outside a link once its element is visible, and wraps
 * the `links` of the reply in anchors.
 */
const TEXT_LINK_SCRIPT = `
  const textNodes = [];
  const observer = new IntersectionObserver((entries) => {
    for (const {target} of entries.filter((entry) => entry.isIntersecting)) {
      observer.unobserve(target);
      for (const node of target.childNodes) {
        if (node.nodeType === Node.TEXT_NODE && node.data.trim()) {
          postEvent({type: 'text', index: textNodes.length, text: node.data});
          textNodes.push(node);
        }
      }
    }
  });
  addEventListener('DOMContentLoaded', () => {
    for (const element of document.body.querySelectorAll('*')) {
      if (!element.closest('a')) {
        observer.observe(element);
      }
    }
  });
  // Android dispatches a message to the document, and it does not bubble.
  addEventListener('message', (event) => {
    const {index, links = []} = JSON.parse(event.data);
    for (const {href, startIndex, endIndex} of links.reverse()) {
      const range = new Range();
      range.setStart(textNodes[index], startIndex);
      range.setEnd(textNodes[index], endIndex);
      range.surroundContents(Object.assign(document.createElement('a'), {href}));
    }
  }, {capture: true});`;

/**
 * Returns a document around `html` that reports link presses, visible text and video
 * errors through `postStatement`, JavaScript that sends the variable `message`. The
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
      ${TEXT_LINK_SCRIPT}
    </script>
    ${html}`;
}

/**
 * Calls the handler of a `message` from a document of `createDocument`.
 * `findLinks(text)` returns ordered `{href, startIndex, endIndex}` items, and
 * `postReply` sends a string to the document.
 */
export function dispatchMessage(
  message,
  {findLinks, postReply, onOpenLink, onError},
) {
  const {type, href, index, text} = JSON.parse(message);
  if (type === 'link') {
    onOpenLink(href);
  } else if (type === 'text') {
    postReply(JSON.stringify({index, links: findLinks?.(text) ?? []}));
  } else if (type === 'error') {
    onError();
  }
}
