/**
 * An error's text with nothing left that could place the user. A position can be written in too
 * many ways to recognize (degrees, microdegrees, a tile, a package's name), so every number goes,
 * along with addresses and the names that the app's own messages put in curly quotes.
 */
export function withoutPlaces(text: string): string {
  return text
    .replace(/\b[a-z][a-z\d+.-]{0,20}:\/\/\S*/gi, '<address>')
    .replace(/“[^]*”/g, '“…”')
    .replace(/\d+(?:\.\d+)?/g, '#');
}

/** A stack frame's file without its folders, which on iOS identify the installation. */
export function bareFileName(path: string): string {
  return withoutPlaces(path.slice(path.lastIndexOf('/') + 1));
}
