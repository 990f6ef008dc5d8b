import { computeMapBounds, FIT_PADDING } from '@/lib/device/map/bounds';
import type { GeoPoint } from '@/lib/domain/distance';

const METERS_PER_DEGREE_LAT = 111_195;
// The scale at Mexico City's latitude. A fixed scale keeps the streets still while the map pans.
const METERS_PER_DEGREE_LNG = 104_880;
const MIN_METERS_PER_PIXEL = 0.2;
const MAX_METERS_PER_PIXEL = 20_000;

export interface Vector {
  x: number;
  y: number;
}

/** The size of the map in pixels, and the heights that controls cover at its top and bottom. */
export interface MapFrame {
  width: number;
  height: number;
  top: number;
  bottom: number;
}

export interface Viewport {
  /** The position at the middle of the frame, in metres east and south of 0°, 0°. */
  centerM: Vector;
  metersPerPixel: number;
}

function convertToMeters(point: GeoPoint): Vector {
  return { x: point.lng * METERS_PER_DEGREE_LNG, y: -point.lat * METERS_PER_DEGREE_LAT };
}

export function projectPoint(point: GeoPoint, viewport: Viewport, frame: MapFrame): Vector {
  const positionM = convertToMeters(point);

  return {
    x: frame.width / 2 + (positionM.x - viewport.centerM.x) / viewport.metersPerPixel,
    y: frame.height / 2 + (positionM.y - viewport.centerM.y) / viewport.metersPerPixel,
  };
}

/** Moves the content of the map by `offset` pixels. */
export function panViewport({ centerM, metersPerPixel }: Viewport, offset: Vector): Viewport {
  return {
    centerM: { x: centerM.x - offset.x * metersPerPixel, y: centerM.y - offset.y * metersPerPixel },
    metersPerPixel,
  };
}

export function zoomViewport(viewport: Viewport, scale: number): Viewport {
  const metersPerPixel = Math.max(viewport.metersPerPixel / scale, MIN_METERS_PER_PIXEL);

  return { ...viewport, metersPerPixel: Math.min(metersPerPixel, MAX_METERS_PER_PIXEL) };
}

export function fitViewport(points: GeoPoint[], frame: MapFrame): Viewport {
  const { center, latSpan, lngSpan } = computeMapBounds(points);
  const width = Math.max(frame.width - 2 * FIT_PADDING, FIT_PADDING);
  const height = Math.max(frame.height - frame.top - frame.bottom - 2 * FIT_PADDING, FIT_PADDING);
  const metersPerPixel = Math.max(
    (lngSpan * METERS_PER_DEGREE_LNG) / width,
    (latSpan * METERS_PER_DEGREE_LAT) / height,
  );

  return panViewport(
    { centerM: convertToMeters(center), metersPerPixel },
    { x: 0, y: (frame.top - frame.bottom) / 2 },
  );
}
