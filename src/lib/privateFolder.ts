import { DocumentDirectoryPath, mkdir } from '@dr.pogodin/react-native-fs';

/**
 * The file URI of the folder that holds everything the app stores, kept out of iCloud backups.
 * Android's backup is off for the whole app. The URI changes with updates on iOS: never store it.
 */
export async function privateFolder(): Promise<string> {
  const path = `${DocumentDirectoryPath}/private`;
  await mkdir(path, { NSURLIsExcludedFromBackupKey: true });
  return `file://${path}`;
}
