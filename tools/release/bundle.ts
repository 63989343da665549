import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from '../preview/build';

// Bundles the app for iOS and Android, which catches imports that only a browser accepts, and
// checks by the source maps that no browser twin, simulator or test stand-in went in.
const OUT = join(ROOT, '.cache', 'phones');
const NOT_FOR_PHONES = /^\/(testing\/|src\/.*(\.web\.|simulat|\/local))/i;

rmSync(OUT, { recursive: true, force: true });
const options = [
  '--platform',
  'ios',
  '--platform',
  'android',
  '--source-maps',
  '--output-dir',
  OUT,
];
// The bytecode compiler has no build for Linux on Arm.
if (process.platform === 'linux' && process.arch === 'arm64') options.push('--no-bytecode');
execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', ...options], {
  cwd: ROOT,
  stdio: ['ignore', 'ignore', 'inherit'],
});

for (const platform of ['ios', 'android']) {
  const folder = join(OUT, '_expo', 'static', 'js', platform);
  const map = readdirSync(folder).find((name) => name.endsWith('.map'))!;
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(join(folder, map), 'utf8'));
  const own = sources.filter((source) => /^\/(src|testing)\//.test(source));
  const strays = own.filter((source) => NOT_FOR_PHONES.test(source));
  if (own.length === 0)
    throw new Error(`The ${platform} source map names none of the app's files.`);
  if (strays.length > 0) throw new Error(`The ${platform} bundle holds ${strays.join(', ')}.`);
  console.log(`${platform}: bundled ${own.length} of the app's files, none meant for the browser`);
}
