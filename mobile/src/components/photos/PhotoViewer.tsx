import type { StoreFields } from "@awning/contract";
import { StatusBar } from "expo-status-bar";
import { type ReactElement, type ReactNode, useState } from "react";
import { Animated, Modal, StyleSheet, useWindowDimensions, View } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { usePlatformUi } from "../../adapters/platform-ui";
import { useReducedMotion } from "../../hooks/ui/useReducedMotion";
import type { Size } from "../../lib/zoom";
import { VIEWER_COLORS } from "../../theme/colors";
import { TRANSITION_DURATION_MS } from "../../theme/motion";
import { createViewerController, type ViewerState } from "./viewer-controller";
import { createViewerGestures } from "./viewer-gestures";
import { ViewerCaption } from "./ViewerCaption";
import { ViewerControls } from "./ViewerControls";
import { ViewerPhoto } from "./ViewerPhoto";

interface PhotoViewerProps {
  /** Must not change while the viewer is mounted. */
  photoPaths: readonly string[];
  initialIndex: number;
  /** Their name, address and licence number are shown below the photo. */
  captionFields?: StoreFields;
  onClose: () => void;
}

/** A full-screen viewer. The system back action and Escape call `onClose`. */
export function PhotoViewer({ captionFields, ...props }: PhotoViewerProps): ReactElement {
  const { width, height: windowHeight } = useWindowDimensions();
  const [captionTop, setCaptionTop] = useState<number>();
  const height = captionTop ?? windowHeight;
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      aria-label="Photo viewer"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? "none" : "fade"}
      onRequestClose={props.onClose}
    >
      <StatusBar style="light" />
      <SafeAreaProvider style={styles.viewer} onAccessibilityEscape={props.onClose}>
        <PhotoPager
          key={`${width}x${String(captionTop)}`}
          viewport={{ width, height }}
          durationMs={isMotionReduced ? 0 : TRANSITION_DURATION_MS}
          maxHeight={captionTop}
          {...props}
        >
          {captionFields && (
            <ViewerCaption
              fields={captionFields}
              onLayout={({ nativeEvent }) => setCaptionTop(Math.round(nativeEvent.layout.y))}
            />
          )}
        </PhotoPager>
      </SafeAreaProvider>
    </Modal>
  );
}

interface PhotoPagerProps extends PhotoViewerProps {
  viewport: Size;
  maxHeight: number | undefined;
  durationMs: number;
  /** The caption. */
  children: ReactNode;
}

function PhotoPager({
  photoPaths,
  initialIndex,
  viewport,
  maxHeight,
  durationMs,
  onClose,
  children,
}: PhotoPagerProps): ReactElement {
  const { animateValue, gestureSurfaceStyle } = usePlatformUi();
  const photoCount = photoPaths.length;
  const [state, setState] = useState<ViewerState>({ index: initialIndex, scale: 1 });
  const [lastLoad, setLastLoad] = useState<{ index: number; status: "loaded" | "failed" }>();
  const [retryCount, setRetryCount] = useState(0);
  const [controller] = useState(() =>
    createViewerController({
      viewport,
      photoCount,
      initialIndex,
      durationMs,
      animateValue,
      onChange: setState,
    }),
  );
  const [gestureHandlers] = useState(() => createViewerGestures(controller, viewport));
  const { pageOffset, scale, x, y } = controller.animatedValues;
  const stripStyle = {
    width: photoCount * viewport.width,
    transform: [{ translateX: pageOffset }],
  };
  const zoomStyle = { transform: [{ translateX: x }, { translateY: y }, { scale }] };

  function retryLoad(): void {
    setLastLoad(undefined);
    setRetryCount(retryCount + 1);
  }

  function renderPage(path: string, index: number): ReactElement | null {
    if (Math.abs(index - state.index) > 1) return null;
    return (
      <View
        key={path}
        style={[styles.page, { left: index * viewport.width, width: viewport.width }]}
      >
        <Animated.View style={[styles.layer, zoomStyle]}>
          <ViewerPhoto
            key={retryCount}
            path={path}
            isCurrent={index === state.index}
            onLoad={(size) => {
              controller.setImageSize(size);
              setLastLoad({ index, status: "loaded" });
            }}
            onError={() => setLastLoad({ index, status: "failed" })}
          />
        </Animated.View>
      </View>
    );
  }

  return (
    <>
      <View
        collapsable={false}
        style={[styles.surface, gestureSurfaceStyle, { maxHeight }]}
        {...gestureHandlers}
      >
        <Animated.View style={[styles.layer, stripStyle]}>
          {photoPaths.map(renderPage)}
        </Animated.View>
      </View>
      <ViewerControls
        {...state}
        controller={controller}
        photoCount={photoCount}
        loadStatus={lastLoad?.index === state.index ? lastLoad.status : "loading"}
        onRetry={retryLoad}
        onClose={onClose}
      >
        {children}
      </ViewerControls>
    </>
  );
}

const styles = StyleSheet.create({
  viewer: { backgroundColor: VIEWER_COLORS.background },
  surface: { flex: 1, overflow: "hidden" },
  layer: { flex: 1, pointerEvents: "none" },
  page: { position: "absolute", height: "100%", overflow: "hidden" },
});
