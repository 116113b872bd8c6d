import { Clipper64, ClipType, FillRule, PolyTree64, type PolyPath64 } from 'clipper2-ts';
import earcut, { deviation, flatten } from 'earcut';

type Ring = [x: number, y: number][];
type Rectangle = [left: number, top: number, right: number, bottom: number];

const MAX_BISECTION_DEPTH = 24;
const MAX_AREA_DEVIATION = 1e-6;

function listChildren(node: PolyPath64): PolyPath64[] {
  return Array.from({ length: node.count }, (_, index) => node.child(index));
}

function createClosedRing(node: PolyPath64): Ring {
  const points = node.poly ?? [];
  return [...points, ...points.slice(0, 1)].map(({ x, y }) => [x, y]);
}

/** Lists each outer ring under `node` with its holes, including islands inside holes. */
function collectPolygons(node: PolyPath64): Ring[][] {
  return listChildren(node).flatMap(outer => {
    const holes = listChildren(outer);
    return [[outer, ...holes].map(createClosedRing), ...holes.flatMap(collectPolygons)];
  });
}

function clipRings(rings: Ring[], [left, top, right, bottom]: Rectangle): Ring[][] {
  const clipper = new Clipper64();
  const tree = new PolyTree64();
  clipper.addSubject(rings.map(ring => ring.map(([x, y]) => ({ x, y }))));
  clipper.addClip([
    [
      { x: left, y: top },
      { x: right, y: top },
      { x: right, y: bottom },
      { x: left, y: bottom },
    ],
  ]);
  clipper.execute(ClipType.Intersection, FillRule.Positive, tree);
  return collectPolygons(tree);
}

function canTriangulate(polygon: Ring[]): boolean {
  const { vertices, holes, dimensions } = flatten(polygon);
  return deviation(vertices, holes, dimensions, earcut(vertices, holes)) < MAX_AREA_DEVIATION;
}

/**
 * Removes the self-intersections that clipping and rounding create, which renderers triangulate
 * into false water. A polygon that still triangulates to the wrong area is bisected.
 */
export function repairRings(rings: Ring[], rectangle: Rectangle, depth = 0): Ring[] {
  const [left, top, right, bottom] = rectangle;
  const x = Math.floor((left + right) / 2);
  const y = Math.floor((top + bottom) / 2);
  return clipRings(rings, rectangle).flatMap(polygon => {
    if (depth === MAX_BISECTION_DEPTH || canTriangulate(polygon)) {
      return polygon;
    }
    const repairHalf = (...half: Rectangle): Ring[] => repairRings(polygon, half, depth + 1);
    return depth % 2 === 0
      ? [...repairHalf(left, top, right, y), ...repairHalf(left, y, right, bottom)]
      : [...repairHalf(left, top, x, bottom), ...repairHalf(x, top, right, bottom)];
  });
}
