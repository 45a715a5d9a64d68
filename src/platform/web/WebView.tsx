import { useEffect, useImperativeHandle, useRef } from 'react';

import type { WebViewProps } from '../interfaces/views';
import { FILL_STYLE } from './styles';

export function WebView({ ref, url, title, onMessage, onLoad }: WebViewProps) {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const { origin } = new URL(url, window.location.href);

  useImperativeHandle(ref, () => ({
    postMessage: message => frameRef.current?.contentWindow?.postMessage(message, origin),
  }));

  useEffect(() => {
    function handleMessage(event: MessageEvent<unknown>) {
      const isFromFrame = event.source === frameRef.current?.contentWindow;
      if (isFromFrame && event.origin === origin && typeof event.data === 'string') {
        onMessage(event.data);
      }
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [origin, onMessage]);

  // The key reloads the page when only the URL's fragment changes.
  return (
    <iframe key={url} ref={frameRef} src={url} title={title} style={FILL_STYLE} onLoad={onLoad} />
  );
}
