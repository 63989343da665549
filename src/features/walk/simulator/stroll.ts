import { BUNDLED_AREA } from '@core/area/bundled';
import { bboxAround } from '@core/geo/bounds';
import { joinGraphs } from '@core/graph/network';
import type { LatLon, Target } from '@core/model';
import { findLoops } from '@core/planning/findLoops';
import { searchRadiusM } from '@core/planning/target';
import { packagesTouching } from '@data/areaPackages';

const TARGET: Target = { mode: 'distance', metres: 4000 };

/** A loop on real paths, for a simulated walker who has no route to follow. */
export async function strollOnTheHeath(): Promise<LatLon[] | undefined> {
  const start = BUNDLED_AREA.centre;
  const packages = await packagesTouching(bboxAround(start, searchRadiusM(TARGET)));
  const network = joinGraphs(packages.map((stored) => stored.graphBytes()));
  const search = findLoops(network, { start, target: TARGET });
  let step = search.next();
  while (!step.done) step = search.next();
  return step.value[0]?.geometry;
}
