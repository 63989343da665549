import { privateFolder } from '@lib/privateFolder';
import { Asset } from 'expo-asset';
import { Directory, File } from 'expo-file-system';

/** Where package files are kept. Each is named by its checksum, so areas share them. */
export interface AreaFiles {
  names(): Promise<string[]>;
  read(name: string): Promise<Uint8Array<ArrayBuffer>>;
  /** The name never holds part of a file. A killed write can leave another name behind. */
  write(name: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  remove(name: string): Promise<void>;
  readAsset(module: number): Promise<Uint8Array<ArrayBuffer>>;
}

async function folder(): Promise<Directory> {
  const directory = new Directory(await privateFolder(), 'areas');
  directory.create({ idempotent: true });
  return directory;
}

export const areaFiles: AreaFiles = {
  names: async () => (await folder()).list().map(({ name }) => name),
  read: async (name) => new File(await folder(), name).bytes(),
  async write(name, bytes) {
    const directory = await folder();
    const draft = new File(directory, `${name}.part`);
    await draft.write(bytes);
    // On Android a write that fills the disk can stop short with no error.
    if (draft.size !== bytes.length) throw new Error('The file was not written whole.');
    await draft.move(new File(directory, name), { overwrite: true });
  },
  remove: async (name) => new File(await folder(), name).delete(),
  async readAsset(module) {
    const { localUri } = await Asset.fromModule(module).downloadAsync();
    return new File(localUri!).bytes();
  },
};
