import {fireEvent, render, screen} from '@testing-library/react-native';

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

test('a remote page gets no message channel', () => {
  const webView = renderWebView({source: {uri: 'https://example.com/'}});

  expect(webView.props.onMessage).toBeUndefined();
});
