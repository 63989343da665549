import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, renameSync, rmSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { Refusal } from '../../src/core/refusal';

export const ROOT = join(__dirname, '..', '..');
/** Where the preview serves its download host. */
export const HOST_PATH = '/host';
/** The web build that an installed package comes with. */
export const PACKED_SITE = join(ROOT, 'dist');

const BUILDS = join(ROOT, '.cache', 'preview');
const SOURCE_FOLDERS = ['app', 'areas', 'assets', 'map-page', 'src'];
const SOURCE_FILES = [
  'app.config.ts',
  'index.ts',
  'metro.config.js',
  'package-lock.json',
  'tools/mapPage.js',
];
const KEPT_MS = 60 * 60 * 1000;

function fingerprint(): string {
  const inFolders = SOURCE_FOLDERS.filter((folder) => existsSync(join(ROOT, folder))).flatMap(
    (folder) =>
      readdirSync(join(ROOT, folder), { recursive: true, encoding: 'utf8' }).map((name) =>
        join(folder, name),
      ),
  );
  const hash = createHash('sha256');
  for (const name of [...SOURCE_FILES, ...inFolders].sort()) {
    const stat = statSync(join(ROOT, name));
    if (stat.isFile() && !/\.(test|generated)\./.test(name))
      hash.update(`${name} ${stat.mtimeMs}\n`);
  }
  return hash.digest('hex').slice(0, 16);
}

function removeOldBuilds(): void {
  for (const build of readdirSync(BUILDS).map((name) => join(BUILDS, name)))
    if (statSync(build).mtimeMs < Date.now() - KEPT_MS)
      rmSync(build, { recursive: true, force: true });
}

/** The folder of a web build of the sources as they are now, made if there is none yet. */
export function buildSite(): string {
  const site = join(BUILDS, fingerprint());
  if (existsSync(site)) return site;
  mkdirSync(BUILDS, { recursive: true });
  removeOldBuilds();

  console.error('Building the app for the browser. The first build takes a minute or two.');
  const draft = `${site}.${process.pid}`;
  const expo = [
    require.resolve('expo/bin/cli'),
    'export',
    '--platform',
    'web',
    '--output-dir',
    draft,
  ];
  const env = {
    ...process.env,
    CI: '1',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_NO_DOTENV: '1',
    EXPO_PUBLIC_AREA_HOST: HOST_PATH,
  };
  const { status, stderr } = spawnSync(process.execPath, expo, {
    cwd: ROOT,
    env,
    encoding: 'utf8',
  });
  if (status !== 0) {
    console.error(stderr);
    throw new Refusal('The app did not build.');
  }
  if (!existsSync(site)) renameSync(draft, site);
  return site;
}
