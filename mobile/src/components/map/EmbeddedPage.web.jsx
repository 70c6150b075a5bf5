import { useEffect, useRef } from 'react';

const FILL = { flex: 1, width: '100%', border: 0 };

/** One of the server's pages. Each new `message`, a JSON text, is posted to it. */
export default function EmbeddedPage({ url, title, message, onMessage }) {
  const frame = useRef(null);

  useEffect(() => {
    if (message) frame.current.contentWindow.postMessage(JSON.parse(message), location.origin);
  }, [message]);

  useEffect(() => {
    function receive({ source, data }) {
      if (source === frame.current?.contentWindow) onMessage(JSON.parse(data));
    }
    window.addEventListener('message', receive);
    return () => window.removeEventListener('message', receive);
  }, [onMessage]);

  return <iframe ref={frame} src={url} title={title} style={FILL} />;
}
