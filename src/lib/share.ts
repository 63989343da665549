import type { GpxFile } from '@core/gpx';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const outbox = (): Directory => new Directory(Paths.cache, 'exports');

/** Removes the copy that the last export left behind. */
export function removeExportedFiles(): void {
  const folder = outbox();
  if (folder.exists) folder.delete();
}

/** The file stays until the next export: on Android its receiver may read it after the sheet closes. */
export async function shareGpx({ fileName, text }: GpxFile): Promise<void> {
  removeExportedFiles();
  const folder = outbox();
  folder.create();
  const file = new File(folder, fileName);
  file.write(text);
  await shareAsync(file.uri, {
    dialogTitle: 'Export GPX',
    mimeType: 'application/gpx+xml',
  });
}
