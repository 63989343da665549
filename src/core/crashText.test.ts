import { bareFileName, withoutPlaces } from './crashText';

test.each([
  ['No path near 51.5596,-0.1598', 'No path near #,-#'],
  ['{"lat":51.5596,"lon":-1.5e-7}', '{"lat":#,"lon":-#e-#}'],
  ['51°33′35″N, or 51,5596, or 515596000', '#°#′#″N, or #,#, or #'],
  ['Bad tile 13/4092/2722', 'Bad tile #/#/#'],
  ['GET https://areas.example/camden/a.walkarea failed', 'GET <address> failed'],
  ['“Home to the “Old” Mill” is damaged', '“…” is damaged'],
  ["Cannot read property 'lat' of undefined", "Cannot read property 'lat' of undefined"],
])('%s', (text, clean) => {
  expect(withoutPlaces(text)).toBe(clean);
});

test('a frame keeps only the name of its file', () => {
  expect(bareFileName('/var/Bundle/6F1C-44D2/Walk.app/main.jsbundle')).toBe('main.jsbundle');
});
