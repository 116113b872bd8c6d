import type { MapBounds } from '../../src/services/map/basemap';

export type TileId = [zoom: number, column: number, row: number];

/** Converts a fraction of the world's width or height to a tile index at `zoom`. */
function getTileIndex(fraction: number, zoom: number): number {
  return Math.max(0, Math.min(2 ** zoom - 1, Math.floor(fraction * 2 ** zoom)));
}

function getColumn(lng: number, zoom: number): number {
  return getTileIndex((lng + 180) / 360, zoom);
}

function getRow(lat: number, zoom: number): number {
  return getTileIndex((1 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / Math.PI) / 2, zoom);
}

/** Returns the bounds of a Web Mercator tile, extended by `buffer` tile widths on each side. */
export function getTileBounds([zoom, column, row]: TileId, buffer = 0): MapBounds {
  const getLongitude = (x: number): number => (x / 2 ** zoom) * 360 - 180;
  const getLatitude = (y: number): number =>
    (Math.atan(Math.sinh(Math.PI * (1 - (2 * y) / 2 ** zoom))) * 180) / Math.PI;
  return [
    getLongitude(column - buffer),
    getLatitude(row + 1 + buffer),
    getLongitude(column + 1 + buffer),
    getLatitude(row - buffer),
  ];
}

export function listTiles([west, south, east, north]: MapBounds, zoom: number): TileId[] {
  const tileIds: TileId[] = [];
  for (let column = getColumn(west, zoom); column <= getColumn(east, zoom); column++) {
    for (let row = getRow(north, zoom); row <= getRow(south, zoom); row++) {
      tileIds.push([zoom, column, row]);
    }
  }
  return tileIds;
}

export function getTilePath(tileId: TileId): string {
  return `${tileId.join('/')}.pbf`;
}

export function intersectBounds(first: MapBounds, second: MapBounds): MapBounds | undefined {
  const west = Math.max(first[0], second[0]);
  const south = Math.max(first[1], second[1]);
  const east = Math.min(first[2], second[2]);
  const north = Math.min(first[3], second[3]);
  return west < east && south < north ? [west, south, east, north] : undefined;
}
