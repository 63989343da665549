import type { Ref } from 'react';

export interface Surface {
  post(text: string): void;
}

/** The web view, the iframe and the plain map all take and send the same messages. */
export interface SurfaceProps {
  ref: Ref<Surface>;
  onMessage(text: unknown): void;
  onDeath(): void;
}
