import italic from '@fontsource/figtree/files/figtree-latin-500-italic.woff2';
import medium from '@fontsource/figtree/files/figtree-latin-500-normal.woff2';
import bold from '@fontsource/figtree/files/figtree-latin-700-normal.woff2';
import italicExtra from '@fontsource/figtree/files/figtree-latin-ext-500-italic.woff2';
import mediumExtra from '@fontsource/figtree/files/figtree-latin-ext-500-normal.woff2';
import boldExtra from '@fontsource/figtree/files/figtree-latin-ext-700-normal.woff2';

import { FONTS } from './style/tones';

/** MapLibre draws each letter once and keeps it, so the faces must be in before the first label. */
export async function loadFonts(): Promise<void> {
  const faces = [
    ...[mediumExtra, medium].map((bytes) => new FontFace(FONTS.medium, bytes, { weight: '500' })),
    ...[boldExtra, bold].map((bytes) => new FontFace(FONTS.bold, bytes, { weight: '700' })),
    ...[italicExtra, italic].map((bytes) => new FontFace(FONTS.italic, bytes, { style: 'italic' })),
  ];
  for (const face of faces) document.fonts.add(await face.load());
}
