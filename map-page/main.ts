import './page.css';

import { listen, tell } from './bridge';
import { loadFonts } from './fonts';
import { MapPage } from './MapPage';
import { serveTiles, takeTile } from './tiles';

let page: MapPage | undefined;

serveTiles();
listen((messages) => {
  for (const message of messages) {
    if (message.type === 'tile') return takeTile(message);
    if (message.type !== 'theme' || page) continue;
    try {
      page = new MapPage(document.getElementById('map')!, message.theme);
    } catch {
      // MapLibre throws here where there is no WebGL.
      tell({ type: 'unable' });
    }
  }
  page?.hear(messages);
});
loadFonts().then(
  () => tell({ type: 'listening' }),
  () => tell({ type: 'unable' }),
);
