import { Animated } from "react-native";
import type { AnimateValue } from "../../lib/animation";
import {
  clampValue,
  clampZoom,
  INITIAL_ZOOM,
  type Point,
  type Size,
  transformZoom,
  type Zoom,
} from "../../lib/zoom";

export interface ViewerState {
  index: number;
  scale: number;
}

interface ViewerOptions {
  viewport: Size;
  photoCount: number;
  initialIndex: number;
  durationMs: number;
  animateValue: AnimateValue;
  /** Called when a gesture or a command ends, not on each frame. */
  onChange: (state: ViewerState) => void;
}

/** Holds the page and the zoom outside React, so that a gesture causes no render. */
export interface ViewerController {
  animatedValues: Record<keyof Zoom | "pageOffset", Animated.Value>;
  setImageSize: (size: Size) => void;
  changePage: (step: number) => void;
  zoomBy: (factor: number) => void;
  toggleZoom: (point: Point) => void;
  /** Applies one step of a drag or a pinch. At scale 1 a drag moves the pages. */
  moveGesture: (factor: number, from: Point, to: Point) => void;
  endGesture: (velocityX: number) => void;
}

const CENTER: Point = { x: 0, y: 0 };
const DOUBLE_TAP_SCALE = 3;
/** A swipe counts as if it continued at its release velocity for this long. */
const SWIPE_PROJECTION_MS = 150;
const SWIPE_WIDTH_RATIO = 0.25;

export function createViewerController(options: ViewerOptions): ViewerController {
  const { viewport, photoCount, durationMs, animateValue, onChange } = options;
  let index = options.initialIndex;
  let zoom = INITIAL_ZOOM;
  let imageSize = viewport;
  let swipeDistance = 0;
  const animatedValues = {
    pageOffset: new Animated.Value(-index * viewport.width),
    scale: new Animated.Value(zoom.scale),
    x: new Animated.Value(zoom.x),
    y: new Animated.Value(zoom.y),
  };

  function updateValues(updateValue: (value: Animated.Value, target: number) => void): void {
    updateValue(animatedValues.pageOffset, swipeDistance - index * viewport.width);
    for (const key of ["scale", "x", "y"] as const) updateValue(animatedValues[key], zoom[key]);
  }

  function animateTo(nextZoom: Zoom): void {
    zoom = clampZoom(nextZoom, imageSize, viewport);
    swipeDistance = 0;
    updateValues((value, target) => animateValue(value, target, durationMs));
    onChange({ index, scale: zoom.scale });
  }

  function changePage(step: number): void {
    index = clampValue(index + step, 0, photoCount - 1);
    animateTo(INITIAL_ZOOM);
  }

  return {
    animatedValues,
    changePage,
    setImageSize(size) {
      imageSize = size;
    },
    zoomBy: (factor) => animateTo(transformZoom(zoom, factor, CENTER, CENTER)),
    toggleZoom: (point) =>
      animateTo(
        zoom.scale > 1 ? INITIAL_ZOOM : transformZoom(zoom, DOUBLE_TAP_SCALE, point, point),
      ),
    moveGesture(factor, from, to) {
      const isSwipe = zoom.scale === 1 && factor === 1;
      swipeDistance = isSwipe ? swipeDistance + to.x - from.x : 0;
      zoom = clampZoom(transformZoom(zoom, factor, from, to), imageSize, viewport);
      updateValues((value, target) => value.setValue(target));
    },
    endGesture(velocityX) {
      const distance = swipeDistance && swipeDistance + velocityX * SWIPE_PROJECTION_MS;
      if (Math.abs(distance) > viewport.width * SWIPE_WIDTH_RATIO) changePage(-Math.sign(distance));
      else animateTo(zoom);
    },
  };
}
