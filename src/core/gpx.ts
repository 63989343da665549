import XmlBuilder from 'fast-xml-builder';

import { distancesAlong, locate } from './geo/line';
import type { Course, LatLon, TrackPoint } from './model';
import { stretchesOf } from './track/stretches';

export interface GpxFile {
  fileName: string;
  text: string;
}

/** XML 1.0 has no way to write these, not even escaped. */
const UNWRITABLE = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;
/** Reserved by some file system, refused in Android's file URIs, or able to disguise the name. */
const UNFIT_FOR_FILE = /[\\/:*?"<>|%#[\]^`{}\s\u007F-\u009F\u202A-\u202E\u2066-\u2069]+/g;
/** Keeps a name of four-byte characters under the 255 bytes that file systems allow. */
const LONGEST_FILE_NAME = 60;

const builder = new XmlBuilder({ ignoreAttributes: false, format: true, suppressEmptyNode: true });

const writable = (text: string): string => text.replace(UNWRITABLE, '');

function fileNameFor(name: string): string {
  const letters = [...writable(name).replace(UNFIT_FOR_FILE, ' ')].slice(0, LONGEST_FILE_NAME);
  return `${letters.join('').replace(/^[. ]+|[. ]+$/g, '') || 'Route'}.gpx`;
}

function position({ lat, lon }: LatLon, ele?: number | null): object {
  const east = Number(lon.toFixed(7));
  // The schema's longitudes run from -180 up to but not including 180.
  const wrapped = east - 360 * Math.floor((east + 180) / 360);
  return { '@_lat': lat.toFixed(7), '@_lon': wrapped.toFixed(7), ele: ele?.toFixed(1) };
}

function gpxFile(name: string, segments: object[][], wpt: object[] = []): GpxFile {
  const text = builder.build({
    '?xml': { '@_version': '1.0', '@_encoding': 'UTF-8' },
    gpx: {
      '@_version': '1.1',
      '@_creator': 'GPS Walk Planner',
      '@_xmlns': 'http://www.topografix.com/GPX/1/1',
      metadata: { name: writable(name) },
      wpt,
      trk: { name: writable(name), type: 'walking', trkseg: segments.map((trkpt) => ({ trkpt })) },
    },
  });
  return { fileName: fileNameFor(name), text };
}

/** A segment for each run of the track between pauses, whether manual or automatic. */
export function gpxOfWalk(name: string, track: readonly TrackPoint[]): GpxFile {
  const segments: object[][] = [];
  const element = (point: TrackPoint): object => ({
    ...position(point, point.ele),
    time: new Date(point.t).toISOString(),
  });
  for (const stretch of stretchesOf(track)) {
    let segment: object[] | undefined;
    for (let i = 1; i < stretch.length; i++) {
      const [from, to] = [stretch[i - 1]!, stretch[i]!];
      if (to.movingS === from.movingS && to.distanceM === from.distanceM) segment = undefined;
      else if (segment) segment.push(element(to));
      else segments.push((segment = [element(from), element(to)]));
    }
  }
  return gpxFile(name, segments);
}

/** A track without times, since other apps re-plan a GPX route between its points. */
export function gpxOfCourse(course: Course): GpxFile {
  const { name, geometry, skips, stops, elevationProfile: profile } = course;
  const distances = distancesAlong(geometry, skips);
  const profileDistances = profile?.map(({ distM }) => distM) ?? [];
  const heightAt = (distM: number): number | undefined => {
    if (!profile?.length) return undefined;
    const { index, share } = locate(profileDistances, distM);
    const { eleM } = profile[index]!;
    return eleM + ((profile[index + 1]?.eleM ?? eleM) - eleM) * share;
  };
  const points = geometry.map((point, i) => position(point, heightAt(distances[i]!)));
  const starts = [0, ...skips.map((i) => i + 1)];
  return gpxFile(
    name,
    starts.map((from, i) => points.slice(from, starts[i + 1])),
    stops.map((stop) => ({ ...position(stop), name: writable(stop.label) })),
  );
}
