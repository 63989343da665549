import type { AreaPackage } from '@core/area/package';
import { joinGraphs, type Network } from '@core/graph/network';
import type { Bbox } from '@core/model';
import { packagesTouching } from '@data/areaPackages';

/** One for finding loops and one for their stops, which can reach other packages. */
const KEPT = 2;

let joined: { packages: AreaPackage[]; network: Network }[] = [];

/** Every stored path in a rectangle. The same packages are not joined twice running. */
export async function networkOver(bbox: Bbox): Promise<Network> {
  const packages = await packagesTouching(bbox);
  const isSame = (others: AreaPackage[]): boolean =>
    others.length === packages.length && others.every((other) => packages.includes(other));
  const entry = joined.find((kept) => isSame(kept.packages)) ?? {
    packages,
    network: joinGraphs(packages.map((stored) => stored.graphBytes())),
  };
  joined = [entry, ...joined.filter((kept) => kept !== entry)].slice(0, KEPT);
  return entry.network;
}
