const fs = require('node:fs');
const path = require('node:path');
const esbuild = require('esbuild');

const ROOT = path.join(__dirname, '..');
const OUTPUT = path.join(ROOT, 'src/features/map/page.generated.js');

/** The page may run its own script and worker, and load nothing from anywhere. */
const POLICY = [
  "default-src 'none'",
  "script-src 'unsafe-inline'",
  "style-src 'unsafe-inline'",
  'worker-src blob:',
  'child-src blob:',
  "base-uri 'none'",
  "form-action 'none'",
].join('; ');

function buildMapPage() {
  const { outputFiles } = esbuild.buildSync({
    entryPoints: [path.join(ROOT, 'map-page/main.ts')],
    outdir: 'page',
    write: false,
    bundle: true,
    minify: true,
    // MapLibre makes its worker from the source text of its own functions, so they must not be
    // rewritten to call helpers that older targets need.
    target: 'es2020',
    loader: { '.woff2': 'binary' },
  });
  const text = (extension) => outputFiles.find((file) => file.path.endsWith(extension)).text;
  return [
    '<!doctype html><html lang="en"><head><meta charset="utf-8"><title>Map</title>',
    `<meta http-equiv="Content-Security-Policy" content="${POLICY}">`,
    '<meta name="viewport" content="width=device-width,initial-scale=1,maximum-scale=1">',
    `<style>${text('.css')}</style></head>`,
    `<body><div id="map" aria-hidden="true"></div><script>${text('.js')}</script></body></html>`,
  ].join('');
}

/** Bundles map-page/ into one string for the app to import. */
function writeMapPage() {
  const source = `export const MAP_PAGE = ${JSON.stringify(buildMapPage())};\n`;
  // An untouched file keeps Metro's cache warm.
  if (fs.existsSync(OUTPUT) && fs.readFileSync(OUTPUT, 'utf8') === source) return;
  fs.writeFileSync(OUTPUT, source);
}

module.exports = { buildMapPage, writeMapPage };
