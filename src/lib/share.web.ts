import type { GpxFile } from '@core/gpx';

let lastUrl = '';

export function removeExportedFiles(): void {
  URL.revokeObjectURL(lastUrl);
}

/** A browser downloads the file. */
export async function shareGpx({ fileName, text }: GpxFile): Promise<void> {
  removeExportedFiles();
  lastUrl = URL.createObjectURL(new Blob([text], { type: 'application/gpx+xml' }));
  Object.assign(document.createElement('a'), { href: lastUrl, download: fileName }).click();
}
