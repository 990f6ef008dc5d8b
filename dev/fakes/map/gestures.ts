import { useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';

import { panViewport, zoomViewport, type Vector, type Viewport } from './viewport';

const DRAG_THRESHOLD_PX = 4;
const WHEEL_DELTA_PER_ZOOM_LEVEL = 300;

interface TouchSample extends Vector {
  touchCount: number;
  /** The distance between two fingers, or 1 for a single finger. */
  pinchDistance: number;
}

function readTouchSample({ nativeEvent }: GestureResponderEvent): TouchSample {
  const [first = nativeEvent, second = first] = nativeEvent.touches;

  return {
    x: (first.pageX + second.pageX) / 2,
    y: (first.pageY + second.pageY) / 2,
    touchCount: nativeEvent.touches.length,
    pinchDistance: Math.max(1, Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY)),
  };
}

/** Returns the View props that pan with a drag, and zoom with a pinch or the mouse wheel. */
export function useMapGestures(updateViewport: (update: (viewport: Viewport) => Viewport) => void) {
  const lastSample = useRef<TouchSample>({ x: 0, y: 0, touchCount: 0, pinchDistance: 1 });

  return {
    onStartShouldSetResponderCapture(event: GestureResponderEvent) {
      lastSample.current = readTouchSample(event);

      return false;
    },

    onMoveShouldSetResponderCapture(event: GestureResponderEvent) {
      const { x, y } = readTouchSample(event);

      return Math.hypot(x - lastSample.current.x, y - lastSample.current.y) > DRAG_THRESHOLD_PX;
    },

    onResponderMove(event: GestureResponderEvent) {
      const previous = lastSample.current;
      const current = readTouchSample(event);
      lastSample.current = current;

      if (current.touchCount === previous.touchCount) {
        const offset = { x: current.x - previous.x, y: current.y - previous.y };
        const scale = current.pinchDistance / previous.pinchDistance;
        updateViewport((viewport) => zoomViewport(panViewport(viewport, offset), scale));
      }
    },

    onWheel({ deltaY }: { deltaY: number }) {
      const scale = 2 ** (-deltaY / WHEEL_DELTA_PER_ZOOM_LEVEL);
      updateViewport((viewport) => zoomViewport(viewport, scale));
    },
  };
}
