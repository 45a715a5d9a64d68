import { useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView as NativeWebView } from 'react-native-webview';

import type { WebViewProps } from '../interfaces/views';

function getOrigin(url: string): string | undefined {
  return /^https?:\/\/[^/?#]+/.exec(url)?.[0];
}

export function WebView({ ref, url, title, onMessage, onLoad, onError }: WebViewProps) {
  const webViewRef = useRef<NativeWebView>(null);
  const hasSameOrigin = (otherUrl: string) => getOrigin(otherUrl) === getOrigin(url);

  useImperativeHandle(ref, () => ({
    // The library's `postMessage` dispatches on `document` on Android and on `window` on iOS.
    postMessage(message) {
      const event = `new MessageEvent('message', ${JSON.stringify({ data: message })})`;
      webViewRef.current?.injectJavaScript(`window.dispatchEvent(${event}); true;`);
    },
  }));

  return (
    <View style={StyleSheet.absoluteFill}>
      <NativeWebView
        // The key reloads the page when only the URL's fragment changes.
        key={url}
        ref={webViewRef}
        source={{ uri: url }}
        accessibilityLabel={title}
        setSupportMultipleWindows={false}
        // The page applies the font scale itself, on both platforms.
        textZoom={100}
        style={styles.webView}
        onShouldStartLoadWithRequest={request => hasSameOrigin(request.url)}
        onMessage={({ nativeEvent }) => {
          if (hasSameOrigin(nativeEvent.url)) {
            onMessage(nativeEvent.data);
          }
        }}
        onLoad={onLoad}
        onError={onError}
        onHttpError={onError}
        onContentProcessDidTerminate={onError}
        onRenderProcessGone={onError}
      />
    </View>
  );
}

const styles = StyleSheet.create({ webView: { backgroundColor: 'transparent' } });
