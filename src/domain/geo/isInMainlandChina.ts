import type { Coordinate } from './coordinate';
import mainlandRings from './mainlandChinaRings.json';

type Vertex = [lon: number, lat: number];

/** Whether a ray from `coordinate` due east crosses the edge. */
function crossesEdge({ lat, lon }: Coordinate, [fromLon, fromLat]: Vertex, [toLon, toLat]: Vertex) {
  const spansLatitude = fromLat > lat !== toLat > lat;
  return spansLatitude && lon < fromLon + ((lat - fromLat) / (toLat - fromLat)) * (toLon - fromLon);
}

/**
 * The even-odd rule over closed rings. It only selects the map datum, and can be wrong within
 * about 4 km of a land border and on small offshore islands.
 */
export function isInMainlandChina(coordinate: Coordinate): boolean {
  let isInside = false;
  for (const ring of mainlandRings as Vertex[][]) {
    let previousVertex: Vertex | undefined;
    for (const vertex of ring) {
      if (previousVertex && crossesEdge(coordinate, previousVertex, vertex)) {
        isInside = !isInside;
      }
      previousVertex = vertex;
    }
  }
  return isInside;
}
