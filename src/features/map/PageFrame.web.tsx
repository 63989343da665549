import { type ReactElement, useEffect, useImperativeHandle, useRef } from 'react';

import { MAP_PAGE } from './page.generated';
import type { SurfaceProps } from './surface';

const STYLE = { width: '100%', height: '100%', border: 0 };

export function PageFrame({ ref, onMessage }: SurfaceProps): ReactElement {
  const frame = useRef<HTMLIFrameElement>(null);
  useImperativeHandle(
    ref,
    // A sandboxed page has no origin to address.
    () => ({ post: (text) => frame.current?.contentWindow?.postMessage(text, '*') }),
    [],
  );
  useEffect(() => {
    const hear = ({ source, data }: MessageEvent): void => {
      if (source === frame.current?.contentWindow) onMessage(data);
    };
    window.addEventListener('message', hear);
    return () => window.removeEventListener('message', hear);
  }, [onMessage]);
  return (
    <iframe
      ref={frame}
      title="Map"
      sandbox="allow-scripts"
      srcDoc={MAP_PAGE}
      style={STYLE}
      tabIndex={-1}
    />
  );
}
