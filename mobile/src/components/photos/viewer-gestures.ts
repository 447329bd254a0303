import {
  type GestureResponderEvent,
  type GestureResponderHandlers,
  PanResponder,
} from "react-native";
import type { Point, Size } from "../../lib/zoom";
import type { ViewerController } from "./viewer-controller";

const MAX_TAP_MOVEMENT = 10;
const MAX_DOUBLE_TAP_INTERVAL_MS = 300;

interface TouchSample {
  /** The midpoint of the touches, relative to the viewport's centre. */
  center: Point;
  /** The distance between two touches; 0 for one touch. */
  span: number;
}

function sampleTouches({ nativeEvent }: GestureResponderEvent, viewport: Size): TouchSample {
  const [first = nativeEvent, second = first] = nativeEvent.touches;
  return {
    center: {
      x: (first.pageX + second.pageX - viewport.width) / 2,
      y: (first.pageY + second.pageY - viewport.height) / 2,
    },
    span: Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY),
  };
}

/** Recognises drags, pinches and double taps on a view that fills the window. */
export function createViewerGestures(
  controller: ViewerController,
  viewport: Size,
): GestureResponderHandlers {
  let lastSample: TouchSample = { center: { x: 0, y: 0 }, span: 0 };
  let isTap = false;
  let lastTapTimeMs = 0;

  // The midpoint jumps when a finger is added or lifted, which must not count as a drag.
  function resetSample(event: GestureResponderEvent): void {
    lastSample = sampleTouches(event, viewport);
    if (lastSample.span > 0) isTap = false;
  }

  return PanResponder.create({
    onStartShouldSetPanResponder: () => true,
    onPanResponderTerminationRequest: () => false,
    onPanResponderGrant(event) {
      isTap = true;
      resetSample(event);
    },
    onPanResponderStart: resetSample,
    onPanResponderEnd: resetSample,
    onPanResponderMove(event, { dx, dy }) {
      const sample = sampleTouches(event, viewport);
      const factor = sample.span > 0 && lastSample.span > 0 ? sample.span / lastSample.span : 1;
      if (Math.hypot(dx, dy) > MAX_TAP_MOVEMENT) isTap = false;
      controller.moveGesture(factor, lastSample.center, sample.center);
      lastSample = sample;
    },
    onPanResponderRelease(_event, { vx }) {
      const isDoubleTap = isTap && Date.now() - lastTapTimeMs <= MAX_DOUBLE_TAP_INTERVAL_MS;
      lastTapTimeMs = isTap && !isDoubleTap ? Date.now() : 0;
      if (isDoubleTap) controller.toggleZoom(lastSample.center);
      else controller.endGesture(isTap ? 0 : vx);
    },
    onPanResponderTerminate: () => controller.endGesture(0),
  }).panHandlers;
}
