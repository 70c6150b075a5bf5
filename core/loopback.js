/** Whether the text holds a link that opens only on the server's own machine. */
export const isLoopbackLink = (text) =>
  /https?:\/\/(([\w-]+\.)*localhost|127(\.\d+){3}|0\.0\.0\.0|\[::1?\])(?![\w.-])/i.test(text);
