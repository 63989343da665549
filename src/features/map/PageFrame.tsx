import { type ReactElement, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { WebView, type WebViewNavigation } from 'react-native-webview';

import { MAP_PAGE } from './page.generated';
import type { SurfaceProps } from './surface';

/** The page's worker needs an origin. This name can never resolve, and is never asked for. */
const BASE_URL = 'https://map.invalid/';
const SOURCE = { html: MAP_PAGE, baseUrl: BASE_URL };
/** A link outside this list would open in the system browser, unasked. */
const EVERY_ORIGIN = ['*'];

const isThePage = ({ url }: WebViewNavigation): boolean =>
  url === BASE_URL || url === 'about:blank';

export function PageFrame({ ref, onMessage, onDeath }: SurfaceProps): ReactElement {
  const webView = useRef<WebView>(null);
  useImperativeHandle(ref, () => ({ post: (text) => webView.current?.postMessage(text) }), []);
  return (
    <WebView
      ref={webView}
      style={styles.page}
      source={SOURCE}
      originWhitelist={EVERY_ORIGIN}
      onShouldStartLoadWithRequest={isThePage}
      onMessage={(event) => onMessage(event.nativeEvent.data)}
      onRenderProcessGone={onDeath}
      onContentProcessDidTerminate={onDeath}
      onError={onDeath}
      scrollEnabled={false}
      nestedScrollEnabled
      bounces={false}
      overScrollMode="never"
      automaticallyAdjustContentInsets={false}
      setBuiltInZoomControls={false}
      allowsLinkPreview={false}
      dataDetectorTypes={['none']}
      textInteractionEnabled={false}
      textZoom={100}
    />
  );
}

const styles = StyleSheet.create({ page: { backgroundColor: 'transparent' } });
