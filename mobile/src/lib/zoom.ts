export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** `x` and `y` are the offset of the image's centre from the viewport's centre. */
export interface Zoom extends Point {
  scale: number;
}

export const INITIAL_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };
export const MAX_ZOOM_SCALE = 6;

export function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}

/**
 * Multiplies the scale by `factor`, and moves the image point that is at `from` to `to`. Both
 * points are relative to the viewport's centre.
 */
export function transformZoom(zoom: Zoom, factor: number, from: Point, to: Point): Zoom {
  const scale = clampValue(zoom.scale * factor, 1, MAX_ZOOM_SCALE);
  const ratio = scale / zoom.scale;
  return { scale, x: to.x - (from.x - zoom.x) * ratio, y: to.y - (from.y - zoom.y) * ratio };
}

/** Limits the offset so that no edge of an image that fits `viewport` at scale 1 moves inside it. */
export function clampZoom({ scale, x, y }: Zoom, image: Size, viewport: Size): Zoom {
  const imageScale = scale * Math.min(viewport.width / image.width, viewport.height / image.height);
  const maxX = Math.max(0, (image.width * imageScale - viewport.width) / 2);
  const maxY = Math.max(0, (image.height * imageScale - viewport.height) / 2);
  return { scale, x: clampValue(x, -maxX, maxX), y: clampValue(y, -maxY, maxY) };
}
