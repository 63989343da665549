import { ringOf } from '../src/core/area/coverage';
import { bboxOfCell, keyOfCell, cellsTouching } from '../src/core/area/grid';

/** An index's entry for a region that has data throughout `bbox`. */
export function regionOver(id, bbox, { sizeBytes = 1e6, places = [] } = {}) {
  const file = (name) => ({ path: `${id}/${name}.walkarea`, sizeBytes, sha256: `${id}/${name}` });
  const packages = cellsTouching(bbox).map((cell) => {
    const whole = bboxOfCell(cell);
    const part = whole.map((edge, i) => (i < 2 ? Math.max : Math.min)(edge, bbox[i]));
    return { ...cell, bbox: whole, ...file(keyOfCell(cell)), coverage: [ringOf(part)], places };
  });
  const overview = file('overview');
  return { id, name: id, bbox, attribution: [], coverage: [ringOf(bbox)], overview, packages };
}
