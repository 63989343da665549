import { type AppMessage, type PageMessage, readAppMessages } from '../src/core/map/messages';

declare global {
  interface Window {
    ReactNativeWebView?: { postMessage(text: string): void };
  }
}

export function tell(message: PageMessage): void {
  const text = JSON.stringify(message);
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(text);
  else window.parent.postMessage(text, '*');
}

export function listen(hear: (messages: AppMessage[]) => void): void {
  // Android sends to the document and iOS to the window, without bubbling. Capturing gets both.
  window.addEventListener(
    'message',
    ({ source, data }) => {
      if (source === null || source === window.parent) hear(readAppMessages(data));
    },
    { capture: true },
  );
}
