import { computeDistanceM, type GeoPoint } from './distance';

// About 1 cm. Without a minimum, rounding errors could reverse one segment back and forth forever.
const MIN_GAIN_DEGREES = 1e-7;

/** A position in degrees of latitude from the origin. */
interface PlanePoint {
  x: number;
  y: number;
}

const PLANE_ORIGIN: PlanePoint = { x: 0, y: 0 };

/** At the scale of a route, a plane ranks paths as the sphere does and needs no trigonometry. */
function projectPoint(point: GeoPoint, origin: GeoPoint): PlanePoint {
  const lngScale = Math.cos((origin.lat * Math.PI) / 180);

  return { x: (point.lng - origin.lng) * lngScale, y: point.lat - origin.lat };
}

/** The path does not return to the origin, so the edge after its last node has no length. */
function measureEdge(from: PlanePoint | undefined, to: PlanePoint | undefined): number {
  return from && to ? Math.sqrt((to.x - from.x) ** 2 + (to.y - from.y) ** 2) : 0;
}

function buildNearestNeighborPath<Node extends PlanePoint>(nodes: Node[]): Node[] {
  const remainingNodes = [...nodes];
  const path: Node[] = [];

  while (remainingNodes.length > 0) {
    const lastNode = path.at(-1) ?? PLANE_ORIGIN;
    const distances = remainingNodes.map((node) => measureEdge(lastNode, node));

    path.push(...remainingNodes.splice(distances.indexOf(Math.min(...distances)), 1));
  }

  return path;
}

/** Reverses each segment of `path` whose reversal shortens it. Returns whether any did. */
function runTwoOptPass(path: PlanePoint[]): boolean {
  let hasImproved = false;

  for (let start = 0; start < path.length - 1; start += 1) {
    const previousNode = start === 0 ? PLANE_ORIGIN : path[start - 1];

    for (let end = start + 1; end < path.length; end += 1) {
      const nextNode = path[end + 1];
      const length = measureEdge(previousNode, path[start]) + measureEdge(path[end], nextNode);
      const newLength = measureEdge(previousNode, path[end]) + measureEdge(path[start], nextNode);

      if (length - newLength > MIN_GAIN_DEGREES) {
        const segment = path.slice(start, end + 1).reverse();
        path.splice(start, segment.length, ...segment);
        hasImproved = true;
      }
    }
  }

  return hasImproved;
}

/** The straight-line length of the path from `origin` through `waypoints`, in metres. */
export function computePathLengthM(origin: GeoPoint, waypoints: GeoPoint[]): number {
  return waypoints.reduce(
    (sum, waypoint, index) => sum + computeDistanceM(waypoints[index - 1] ?? origin, waypoint),
    0,
  );
}

/**
 * Reorders `waypoints` into a short path from `origin`: nearest neighbor, then 2-opt. The result is
 * never longer than the given order.
 */
export function optimizeVisitOrder<Waypoint extends GeoPoint>(
  origin: GeoPoint,
  waypoints: Waypoint[],
): Waypoint[] {
  const nodes = waypoints.map((waypoint) => ({ waypoint, ...projectPoint(waypoint, origin) }));
  const path = buildNearestNeighborPath(nodes);
  let hasImproved = true;

  while (hasImproved) {
    hasImproved = runTwoOptPass(path);
  }

  const reordered = path.map(({ waypoint }) => waypoint);
  const isShorter = computePathLengthM(origin, reordered) < computePathLengthM(origin, waypoints);

  return isShorter ? reordered : [...waypoints];
}
