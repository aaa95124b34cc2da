import { type Bounds, includeShape, intersectBounds, isEmpty } from "./bounds";
import type { Drawing } from "./drawing";

export interface Size {
  width: number;
  height: number;
}

/** The point of the drawing at the centre of the view, and the view's points per pixel. */
export interface Camera {
  x: number;
  y: number;
  scale: number;
}

/** A gesture in view coordinates: a zoom about the view's centre, followed by a translation. */
export interface CameraMove {
  zoom: number;
  translateX: number;
  translateY: number;
}

export const NO_MOVE: CameraMove = { zoom: 1, translateX: 0, translateY: 0 };

const MARGIN = 16;
/** Keeps a single short line from filling the view. */
const MIN_FITTED_EXTENT = 160;
const MIN_ZOOM = 0.25;
const MAX_ZOOM = 64;
const ORIGIN_BOUNDS: Bounds = { left: 0, top: 0, right: 0, bottom: 0 };

/** Returns the camera that shows the marks and turtles of `drawing` that are inside its window. */
export function fitCamera(drawing: Drawing, size: Size): Camera {
  const { left, top, right, bottom } = getVisibleBounds(drawing);
  const xScale = Math.max(1, size.width - 2 * MARGIN) / Math.max(right - left, MIN_FITTED_EXTENT);
  const yScale = Math.max(1, size.height - 2 * MARGIN) / Math.max(bottom - top, MIN_FITTED_EXTENT);
  return { x: (left + right) / 2, y: (top + bottom) / 2, scale: Math.min(xScale, yScale) };
}

/** Applies `move`, with the zoom limited relative to `fittedScale`. */
export function moveCamera(camera: Camera, move: CameraMove, fittedScale: number): Camera {
  const requestedScale = camera.scale * move.zoom;
  return {
    x: camera.x - move.translateX / requestedScale,
    y: camera.y - move.translateY / requestedScale,
    scale: Math.min(Math.max(requestedScale, fittedScale * MIN_ZOOM), fittedScale * MAX_ZOOM),
  };
}

/** Adds a zoom by `factor` that keeps the point `(x, y)`, relative to the view's centre, fixed. */
export function zoomAbout(move: CameraMove, factor: number, x: number, y: number): CameraMove {
  "worklet";
  return {
    zoom: move.zoom * factor,
    translateX: x + (move.translateX - x) * factor,
    translateY: y + (move.translateY - y) * factor,
  };
}

export function formatViewBox({ x, y, scale }: Camera, size: Size): string {
  const [width, height] = [size.width / scale, size.height / scale];
  return `${x - width / 2} ${y - height / 2} ${width} ${height}`;
}

function getVisibleBounds({ markBounds, cursors, windowBounds }: Drawing): Bounds {
  const visibleCursors = [...cursors.values()].filter((cursor) => cursor.isVisible);
  const contentBounds = visibleCursors.reduce(includeShape, markBounds);
  const bounds = windowBounds ? intersectBounds(contentBounds, windowBounds) : contentBounds;
  if (!isEmpty(bounds)) {
    return bounds;
  }
  return isEmpty(contentBounds) ? ORIGIN_BOUNDS : contentBounds;
}
