import { useFocusEffect } from '@react-navigation/native';
import { type ReactNode, useCallback, useImperativeHandle, useRef } from 'react';
import { BackHandler } from 'react-native';
import { WebView, type WebViewProps } from 'react-native-webview';

import { isWebAddress } from '../../entities/addresses';
import type { WebPageProps } from '../../repositories/readingPorts';

const FILE_ADDRESS = /^https?:\/\/[^/]+\/[^?#]*\.(hwpx?|pdf|docx?|xlsx?|pptx?|zip)([?#]|$)/i;

export const PhoneWebPage = (props: WebPageProps): ReactNode => {
  const { ref, url, label, onProgress, onNavigate, onFailure, onHandOver } = props;
  const webView = useRef<WebView>(null);
  const hasHistory = useRef(false);

  useImperativeHandle(ref, () => ({ goBack: () => webView.current?.goBack() }), []);

  useFocusEffect(
    useCallback(() => {
      const backButton = BackHandler.addEventListener('hardwareBackPress', () => {
        if (hasHistory.current) webView.current?.goBack();
        return hasHistory.current;
      });
      return () => backButton.remove();
    }, []),
  );

  const shouldLoad: WebViewProps['onShouldStartLoadWithRequest'] = (request) => {
    const isPage = isWebAddress(request.url) || request.url.startsWith('about:');
    // Only iOS asks about frames. One that embeds a file must not throw the student out of the app.
    if (request.isTopFrame === false) return isPage;
    if (isPage && !FILE_ADDRESS.test(request.url)) return true;
    onHandOver(request.url);
    return false;
  };

  return (
    <WebView
      ref={webView}
      aria-label={label}
      source={{ uri: url }}
      // The library gives any address outside this list straight to the system, without asking `shouldLoad`.
      originWhitelist={['*']}
      allowsBackForwardNavigationGestures
      decelerationRate={0.998}
      onShouldStartLoadWithRequest={shouldLoad}
      onOpenWindow={({ nativeEvent }) => onHandOver(nativeEvent.targetUrl)}
      onFileDownload={({ nativeEvent }) => onHandOver(nativeEvent.downloadUrl)}
      onLoadProgress={({ nativeEvent }) => onProgress(nativeEvent.progress)}
      onNavigationStateChange={(page) => {
        hasHistory.current = page.canGoBack;
        if (isWebAddress(page.url)) onNavigate({ url: page.url, canGoBack: page.canGoBack });
      }}
      onHttpError={({ nativeEvent }) => onFailure(nativeEvent.statusCode)}
      onError={() => onFailure()}
      onRenderProcessGone={() => onFailure()}
      onContentProcessDidTerminate={() => webView.current?.reload()}
    />
  );
};
