import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';

/** The app's own files that its entry and routes lead to, when these extensions are tried in turn. */
function reachedWith(extensions) {
  const routes = readdirSync('app', { recursive: true }).filter((name) => name.endsWith('.tsx'));
  const options = {
    entryPoints: ['index.ts', ...routes.map((name) => `app/${name}`)],
    bundle: true,
    packages: 'external',
    resolveExtensions: extensions,
    external: ['*.generated', '*.walkarea', '*.png'],
    outdir: 'unused',
    write: false,
    metafile: true,
  };
  // esbuild will not run among React Native's globals.
  const script = `const { metafile } = require('esbuild').buildSync(${JSON.stringify(options)});
    console.log(Object.keys(metafile.inputs).join('\\n'));`;
  return execFileSync(process.execPath, ['-e', script], { encoding: 'utf8' });
}

test('the simulated walker is reached in a browser and never on a phone', () => {
  expect(reachedWith(['.web.tsx', '.web.ts', '.tsx', '.ts'])).toMatch('lib/simulator/simulation');
  const phone = reachedWith(['.tsx', '.ts']);
  expect(phone).toMatch('LiveWalkScreen');
  expect(phone).not.toMatch('simulator/');
});
