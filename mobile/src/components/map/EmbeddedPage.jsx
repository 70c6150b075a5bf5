import { useEffect, useRef } from 'react';
import { Linking } from 'react-native';
import { WebView } from 'react-native-webview';

/** One of the server's pages. Each new `message`, a JSON text, is posted to it. */
export default function EmbeddedPage({ url, title, message, onMessage }) {
  const view = useRef(null);
  const reload = () => view.current.reload();

  useEffect(() => {
    if (message) view.current.injectJavaScript(`window.postMessage(${message}, '*'); true;`);
  }, [message]);

  return (
    <WebView
      ref={view}
      source={{ uri: url }}
      accessibilityLabel={title}
      scrollEnabled={false}
      onMessage={({ nativeEvent }) => onMessage(JSON.parse(nativeEvent.data))}
      onOpenWindow={({ nativeEvent }) => Linking.openURL(nativeEvent.targetUrl)}
      // iOS ends a web view's process while the app waits behind a navigation app.
      onContentProcessDidTerminate={reload}
    />
  );
}
