import {useReducer, useRef} from 'react';
import {StyleSheet} from 'react-native';
import {WebView as NativeWebView} from 'react-native-webview';

import {isHttpsUrl} from '../../logic/library/addresses';
import {createDocument, dispatchMessage} from '../webViewDocument';

// The library passes a URL outside this list to Linking without asking.
const ORIGIN_WHITELIST = ['*'];
// Embedded players identify an app by a Referer that holds its bundle ID.
const HEADERS = {Referer: 'https://app.streamside.mobile'};
const POST_STATEMENT = 'ReactNativeWebView.postMessage(message)';

function isAllowedRequest({url}) {
  return url === 'about:blank' || isHttpsUrl(url);
}

/**
 * Renders `source`: an `https` `{uri}`, or `{html}`, whose links go to `onOpenLink`
 * and whose visible text gets the links of `findLinks(text)`.
 */
export function WebView({source, title, findLinks, onOpenLink, onError}) {
  const webViewRef = useRef(null);
  // A web view whose process the system ended stays blank until it is replaced.
  const [instanceKey, replaceInstance] = useReducer((key) => key + 1, 0);
  const sourceProps = source.uri
    ? {source: {uri: source.uri, headers: HEADERS}}
    : {
        source: {
          html: createDocument({
            html: source.html,
            postStatement: POST_STATEMENT,
          }),
        },
        // The HTML already applies the system's font scale.
        textZoom: 100,
        style: styles.document,
        onMessage: ({nativeEvent}) =>
          dispatchMessage(nativeEvent.data, {
            findLinks,
            postReply: (reply) => webViewRef.current?.postMessage(reply),
            onOpenLink,
            onError,
          }),
      };

  return (
    <NativeWebView
      key={instanceKey}
      ref={webViewRef}
      {...sourceProps}
      accessibilityLabel={title}
      originWhitelist={ORIGIN_WHITELIST}
      onShouldStartLoadWithRequest={isAllowedRequest}
      onError={onError}
      onHttpError={onError}
      onContentProcessDidTerminate={replaceInstance}
      onRenderProcessGone={replaceInstance}
      allowsFullscreenVideo
      allowsInlineMediaPlayback
      allowsLinkPreview={false}
      mediaPlaybackRequiresUserAction={false}
    />
  );
}

const styles = StyleSheet.create({
  // The default white would flash in dark mode.
  document: {backgroundColor: 'transparent'},
});
