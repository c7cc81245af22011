import { render } from '@testing-library/react-native';
import { createRef } from 'react';
import { BackHandler, Linking } from 'react-native';

import { PhoneWebPage } from '../../src/infrastructures/reading/PhoneWebPage';

const mockGoBack = jest.fn();
let mockWebViewProps;
jest.mock('react-native-webview', () => ({
  WebView: ({ ref, ...props }) => {
    mockWebViewProps = props;
    ref.current = { goBack: mockGoBack };
    return null;
  },
}));
jest.mock('@react-navigation/native', () => ({ useFocusEffect: require('react').useEffect }));

const renderWebPage = () => {
  jest.clearAllMocks();
  const page = {
    ref: createRef(),
    onProgress: jest.fn(),
    onNavigate: jest.fn(),
    onFailure: jest.fn(),
    onHandOver: jest.fn(),
  };
  render(<PhoneWebPage url="https://campus.example/1" label="Original page" {...page} />);
  return { page, webView: mockWebViewProps };
};

test.each([
  [{ url: 'https://campus.example/list.do?file=a.hwp' }, true, false],
  [{ url: 'https://files.zip/' }, true, false],
  [{ url: 'about:blank' }, true, false],
  [{ url: 'https://campus.example/form.HWP?v=2' }, false, true],
  [{ url: 'tel:024500000', isTopFrame: true }, false, true],
  [{ url: 'https://campus.example/guide.pdf', isTopFrame: false }, true, false],
  [{ url: 'tel:024500000', isTopFrame: false }, false, false],
])('%j loads: %s, opens externally: %s', (request, loads, opensExternally) => {
  const { page, webView } = renderWebPage();
  expect(webView.onShouldStartLoadWithRequest(request)).toBe(loads);
  expect(page.onHandOver.mock.calls).toEqual(opensExternally ? [[request.url]] : []);
});

test('the library never passes a URL to the system by itself', () => {
  const { webView } = renderWebPage();
  expect(webView.originWhitelist).toEqual(['*']);
  expect(webView.onShouldStartLoadWithRequest({ url: 'intent://scan' })).toBe(false);
  expect(Linking.openURL).not.toHaveBeenCalled();
});

test.each([
  ['onLoadProgress', 'onProgress', { progress: 0.4 }, [0.4]],
  ['onHttpError', 'onFailure', { statusCode: 404 }, [404]],
  ['onError', 'onFailure', { code: -1009 }, []],
  ['onRenderProcessGone', 'onFailure', { didCrash: true }, []],
  ['onFileDownload', 'onHandOver', { downloadUrl: 'https://campus.example/1.do' }, ['https://campus.example/1.do']],
  ['onOpenWindow', 'onHandOver', { targetUrl: 'https://forms.example/' }, ['https://forms.example/']],
])('%s is forwarded to %s', (eventName, callbackName, nativeEvent, expectedArguments) => {
  const { page, webView } = renderWebPage();
  webView[eventName]({ nativeEvent });
  expect(page[callbackName].mock.calls).toEqual([expectedArguments]);
});

test('Android’s back button goes back through the site before it leaves the screen', () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const { page, webView } = renderWebPage();
  const pressBack = addListener.mock.calls[0][1];
  expect(pressBack()).toBe(false);

  webView.onNavigationStateChange({ url: 'https://campus.example/2', canGoBack: true, title: '목록' });
  expect(page.onNavigate).toHaveBeenCalledWith({ url: 'https://campus.example/2', canGoBack: true });
  expect(pressBack()).toBe(true);
  page.ref.current.goBack();
  expect(mockGoBack).toHaveBeenCalledTimes(2);
});
