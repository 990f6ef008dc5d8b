import type { Signature } from '@/lib/api/generated';

/** The API's coordinate space, which is independent of the size of the pad. */
export const SIGNATURE_WIDTH = 1000;
export const SIGNATURE_HEIGHT = 500;
export const SIGNATURE_VIEW_BOX = `0 0 ${SIGNATURE_WIDTH} ${SIGNATURE_HEIGHT}`;

const MAX_POINT_COUNT = 5000;
// A resting finger keeps reporting movements, which would use up the points.
const MIN_POINT_DISTANCE = 4;

export type Stroke = Signature[number];

type Point = Stroke[number];

function clampPoint({ x, y }: Point): Point {
  return {
    x: Math.min(Math.max(Math.round(x), 0), SIGNATURE_WIDTH),
    y: Math.min(Math.max(Math.round(y), 0), SIGNATURE_HEIGHT),
  };
}

export function isSignatureFull(signature: Signature): boolean {
  return signature.reduce((count, stroke) => count + stroke.length, 0) >= MAX_POINT_COUNT;
}

export function startStroke(signature: Signature, point: Point): Signature {
  return isSignatureFull(signature) ? signature : [...signature, [clampPoint(point)]];
}

export function extendStroke(signature: Signature, point: Point): Signature {
  const stroke = signature.at(-1) ?? [];
  const previous = stroke.at(-1);
  const next = clampPoint(point);

  if (!previous || isSignatureFull(signature)) {
    return signature;
  }

  if (Math.hypot(next.x - previous.x, next.y - previous.y) < MIN_POINT_DISTANCE) {
    return signature;
  }

  return [...signature.slice(0, -1), [...stroke, next]];
}

/** Returns SVG path data that curves through the midpoints of `stroke`. One point draws a dot. */
export function buildStrokePath(stroke: Stroke): string {
  const segments = stroke.map(({ x, y }, index) => {
    const next = stroke[index + 1] ?? { x, y };
    const command = index === 0 ? `M${x} ${y}L` : `Q${x} ${y} `;

    return `${command}${(x + next.x) / 2} ${(y + next.y) / 2}`;
  });

  return segments.join('');
}
