import {useEffect, useRef} from 'react';

import {createDocument, dispatchMessage} from '../webViewDocument';

const POST_STATEMENT = "parent.postMessage(message, '*')";
const FRAME_STYLE = {flex: 1, width: '100%', minHeight: 0, border: 0};

/** Renders `source` in a sandboxed iframe. A browser reports no load error for a `uri`. */
export function WebView({source, title, findLinks, onOpenLink, onError}) {
  const frameRef = useRef(null);

  useEffect(() => {
    function handleMessage(event) {
      if (source.html && event.source === frameRef.current?.contentWindow) {
        dispatchMessage(event.data, {
          findLinks,
          postReply: (reply) => event.source.postMessage(reply, '*'),
          onOpenLink,
          onError,
        });
      }
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [source.html, findLinks, onOpenLink, onError]);

  // With allow-same-origin a remote page keeps its own origin, but srcDoc would get the app's.
  const sourceProps = source.uri
    ? {src: source.uri, sandbox: 'allow-scripts allow-same-origin'}
    : {
        srcDoc: createDocument({
          html: source.html,
          postStatement: POST_STATEMENT,
        }),
        sandbox: 'allow-scripts',
      };

  return (
    <iframe
      // Changing the source of a mounted iframe would add a history entry.
      key={source.uri ?? source.html}
      ref={frameRef}
      {...sourceProps}
      title={title}
      allow="autoplay *; fullscreen *"
      style={FRAME_STYLE}
    />
  );
}
