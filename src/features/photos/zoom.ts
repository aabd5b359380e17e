export interface Point {
  x: number;
  y: number;
}

/** The content is scaled about the viewport's centre, then moved by `x` and `y`. */
export interface Zoom extends Point {
  scale: number;
}

export interface Size {
  width: number;
  height: number;
}

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };
const MAX_SCALE = 5;

function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}

/** One or two touches as their midpoint and the distance between them. */
function measureTouches([first = NO_ZOOM, second = first]: readonly Point[]): Point & { distance: number } {
  return {
    x: (first.x + second.x) / 2,
    y: (first.y + second.y) / 2,
    distance: Math.hypot(first.x - second.x, first.y - second.y),
  };
}

/** Scales `zoom` by `factor` and moves the content under `from` to `to`, without exposing an edge of the viewport. */
export function transformZoom(
  zoom: Zoom,
  { factor, from, to }: { factor: number; from: Point; to: Point },
  viewport: Size,
): Zoom {
  const scale = clampValue(zoom.scale * factor, 1, MAX_SCALE);
  const calculateOffset = (axis: keyof Point, length: number): number => {
    const offset = to[axis] - length / 2 - (from[axis] - length / 2 - zoom[axis]) * (scale / zoom.scale);
    const maxOffset = (length * (scale - 1)) / 2;
    return clampValue(offset, -maxOffset, maxOffset);
  };
  return { scale, x: calculateOffset('x', viewport.width), y: calculateOffset('y', viewport.height) };
}

/** Applies one step of a drag or a pinch. A step in which a finger is added or lifted changes nothing. */
export function applyTouchMove(
  zoom: Zoom,
  { previous, current }: Record<'previous' | 'current', readonly Point[]>,
  viewport: Size,
): Zoom {
  if (previous.length !== current.length) return zoom;
  const from = measureTouches(previous);
  const to = measureTouches(current);
  return transformZoom(
    zoom,
    { factor: from.distance > 0 ? to.distance / from.distance : 1, from, to },
    viewport,
  );
}
