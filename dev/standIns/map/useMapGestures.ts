import { useEffect, useRef, type PointerEvent, type WheelEvent } from 'react';
import type { Coordinate, MapRegion } from '../../../src/domain/geo/coordinate';
import { getCoordinateAtOffset, zoomRegion, type Camera, type Point } from './camera';

const LONG_PRESS_DURATION_MS = 500;
const MIN_PAN_DISTANCE_PX = 6;
const WHEEL_DELTA_PER_DOUBLING = 300;

interface Press {
  startOffset: Point;
  startCamera: Camera;
  isPanning: boolean;
  timerId: number;
}

function getPointerOffset({ currentTarget, clientX, clientY }: PointerEvent): Point {
  const { left, top, width, height } = currentTarget.getBoundingClientRect();
  return { x: clientX - left - width / 2, y: clientY - top - height / 2 };
}

/** Returns the event handlers for drag to pan, wheel to zoom and long-press. */
export function useMapGestures(
  camera: Camera,
  onMove: (region: MapRegion) => void,
  onLongPress: ((coordinate: Coordinate) => void) | undefined,
) {
  const pressRef = useRef<Press | null>(null);

  function endPress() {
    clearTimeout(pressRef.current?.timerId);
    pressRef.current = null;
  }

  useEffect(() => endPress, []);

  return {
    onPointerDown(event: PointerEvent) {
      endPress();
      event.currentTarget.setPointerCapture(event.pointerId);
      const startOffset = getPointerOffset(event);
      const timerId = window.setTimeout(() => {
        endPress();
        onLongPress?.(getCoordinateAtOffset(camera, startOffset));
      }, LONG_PRESS_DURATION_MS);
      pressRef.current = { startOffset, startCamera: camera, isPanning: false, timerId };
    },
    onPointerMove(event: PointerEvent) {
      const press = pressRef.current;
      if (press === null) {
        return;
      }
      const offset = getPointerOffset(event);
      const shift = { x: press.startOffset.x - offset.x, y: press.startOffset.y - offset.y };
      press.isPanning ||= Math.hypot(shift.x, shift.y) >= MIN_PAN_DISTANCE_PX;
      if (press.isPanning) {
        clearTimeout(press.timerId);
        onMove({ center: getCoordinateAtOffset(press.startCamera, shift), spanM: camera.spanM });
      }
    },
    onPointerUp: endPress,
    onPointerCancel: endPress,
    onWheel({ deltaY }: WheelEvent) {
      onMove(zoomRegion(camera, 2 ** (deltaY / WHEEL_DELTA_PER_DOUBLING)));
    },
  };
}
