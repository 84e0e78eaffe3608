import {fireEvent, render, screen} from '@testing-library/react-native';
import {View} from 'react-native';

import {WebView} from '../../../services/native/WebView';

jest.mock('react-native-webview', () => ({
  WebView: require('react-native').View,
}));

function renderWebView(props) {
  render(<WebView source={{html: '<p>Text</p>'}} title="Article" {...props} />);
  return screen.getByLabelText('Article');
}

test.each([
  ['https://example.com/', true],
  ['about:blank', true],
  ['http://example.com/', false],
  ['tel:123', false],
])('a request for %s is allowed: %s', (url, isExpected) => {
  expect(renderWebView().props.onShouldStartLoadWithRequest({url})).toBe(
    isExpected,
  );
});

test('a link message calls onOpenLink', () => {
  const onOpenLink = jest.fn();
  const data = JSON.stringify({type: 'link', href: 'scripture:John.3.16'});

  fireEvent(renderWebView({onOpenLink}), 'message', {nativeEvent: {data}});

  expect(onOpenLink).toHaveBeenCalledWith('scripture:John.3.16');
});

test('a text message is answered with the links of findLinks', () => {
  const links = [{href: 'scripture:John.3.16', startIndex: 4, endIndex: 13}];
  const postMessage = jest.fn();
  View.prototype.postMessage = postMessage;
  const data = JSON.stringify({type: 'text', index: 2, text: 'See John 3:16'});

  fireEvent(renderWebView({findLinks: () => links}), 'message', {
    nativeEvent: {data},
  });

  expect(postMessage).toHaveBeenCalledWith(JSON.stringify({index: 2, links}));
});

test('a remote page gets no message channel', () => {
  const webView = renderWebView({source: {uri: 'https://example.com/'}});

  expect(webView.props.onMessage).toBeUndefined();
});
