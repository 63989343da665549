import fc from 'fast-check';
import index from '../../../areas/index.json';
import { Refusal } from '../refusal';
import { filesOf, MAX_INDEX_BYTES, readCatalog } from './catalog';
import { choosePackages } from './coverage';
import { quoteArea, startingPoint } from './quote';

const text = JSON.stringify(index);

test('an index is read, also after an editor gave it a byte order mark', () => {
  expect(readCatalog(`\uFEFF${text}\r\n`)).toEqual(index.regions);
});

test('a file that two regions list counts once', () => {
  expect(filesOf([...index.regions, ...index.regions])).toEqual(filesOf(index.regions));
});

test.each([
  ['not JSON', '<html>Sign in to this network</html>'],
  ['not JSON', text.slice(0, 500)],
  ['damaged at “format”', '[]'],
  ['damaged at “format”', 'null'],
  ['damaged at “regions.0”', `{"format":1,"regions":[7]}`],
  ['damaged', `{"format":1,"regions":${'['.repeat(100_000)}${']'.repeat(100_000)}}`],
  ['newer version', '{"format":2,"shelves":{}}'],
  ['too large', ' '.repeat(MAX_INDEX_BYTES + 1)],
  ['overview.path', text.replace('camden/overview', '../overview')],
  ['overview.path', text.replace('camden/overview', 'camden/a/overview')],
  ['overview.sizeBytes', text.replace(/"sizeBytes":\d+/, '"sizeBytes":9e9')],
  ['overview.sha256', text.replace('"sha256":"', '"sha256":"../')],
])('refuses with "%s"', (cause, input) => {
  expect(() => readCatalog(input)).toThrow(cause);
});

test('an index with any one value replaced is refused, or is safe to use', () => {
  const bbox = [-0.16, 51.53, -0.13, 51.55];
  const outcomes = new Set();
  const route = fc.array(fc.nat(), { minLength: 1, maxLength: 8 });
  fc.assert(
    fc.property(
      route,
      fc.oneof(fc.jsonValue(), fc.integer({ min: -99, max: 99 })),
      (steps, value) => {
        const copy = JSON.parse(text);
        let [parent, key] = [copy, 'regions'];
        for (const step of steps) {
          const keys = typeof parent[key] === 'object' ? Object.keys(parent[key]) : [];
          if (keys.length > 0) [parent, key] = [parent[key], keys[step % keys.length]];
        }
        parent[key] = value;
        let regions;
        try {
          regions = readCatalog(JSON.stringify(copy));
        } catch (error) {
          outcomes.add('refused');
          return error instanceof Refusal;
        }
        outcomes.add('read');
        const { lat, lon } = startingPoint(regions, null);
        const { sizeBytes } = quoteArea(regions, bbox, [], 'km');
        return Number.isFinite(lat + lon + sizeBytes) && choosePackages(regions, bbox).length <= 9;
      },
    ),
    { seed: 3, numRuns: 1000 },
  );
  expect(outcomes.size).toBe(2);
});
