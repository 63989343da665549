// Runs on a bare engine: plans a loop, adds a stop, walks it, and walks the recording back.
import { BUNDLED_AREA } from '../../src/core/area/bundled';
import { openPackage } from '../../src/core/area/package';
import { prepareGuide } from '../../src/core/following/guide';
import { shifted } from '../../src/core/geo/measure';
import { gpxOfWalk } from '../../src/core/gpx';
import { joinGraphs } from '../../src/core/graph/network';
import { findLoops } from '../../src/core/planning/findLoops';
import { routeThrough } from '../../src/core/planning/stops';
import { distinguish } from '../../src/core/planning/traits';
import { finish } from '../../src/core/planning/work';
import { courseFromTrack } from '../../src/core/route/fromTrack';
import { reverseCourse } from '../../src/core/route/reverse';
import { replay } from '../../src/core/trace/replay';
import { sketchOf } from '../../src/core/track/sketch';
import { walkAlong } from '../courses';

function walk(course) {
  const gait = { noiseM: 2, driftS: 30, rests: [{ atM: 500, seconds: 90 }] };
  const fixes = walkAlong(course.geometry, gait).map(({ t, lat, lon }) => {
    return { t, lat, lon, accuracyM: 5, speedMps: null, altitudeM: null };
  });
  return replay(fixes, { autoPause: true, guide: prepareGuide(course) });
}

function figuresOf({ result: { distanceM, pauses, spoken, progress, offRoute } }) {
  const remainingM = progress[progress.length - 1].remainingM;
  return { distanceM: Math.round(distanceM), pauses, spoken, remainingM, offRoute };
}

export function main(files) {
  const network = joinGraphs(Object.values(files).map((file) => openPackage(file).graphBytes()));
  const start = BUNDLED_AREA.centre;
  const loops = finish(findLoops(network, { start, target: { mode: 'time', minutes: 30 } }));
  const { shape } = routeThrough(network, loops[0], [shifted(start, -300, 100)]);
  const there = walk({ ...shape, stops: [] });
  const back = walk(reverseCourse(courseFromTrack(there.points, 'Back')));
  return {
    lengthsM: loops.map(({ lengthM }) => Math.round(lengthM)),
    traits: distinguish(loops),
    routeM: Math.round(shape.lengthM),
    there: figuresOf(there),
    back: figuresOf(back),
    sketch: sketchOf(there.points),
    gpxPoints: gpxOfWalk('There', there.points).text.split('<trkpt').length - 1,
  };
}
