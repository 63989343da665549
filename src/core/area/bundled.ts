import type { Bbox, LatLon } from '../model';

/** The area that comes with the app. Its centre is Parliament Hill. */
export const BUNDLED_AREA: { name: string; bbox: Bbox; centre: LatLon } = {
  name: 'Hampstead Heath',
  bbox: [-0.192, 51.5362, -0.138, 51.574],
  centre: { lat: 51.5596, lon: -0.1598 },
};
