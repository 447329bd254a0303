import { type ReactElement, useImperativeHandle, useRef } from "react";
import { StyleSheet } from "react-native";
import { WebView, type WebViewNavigation } from "react-native-webview";
import type { DocumentViewProps } from "./document-view";

/** Unset, iOS stops a fling almost at once. Android accepts only a number, not "normal". */
const NORMAL_DECELERATION_RATE = 0.998;
/** The address of `source.html`, with any fragment. iOS reports its "#" percent-encoded. */
const HTML_URL_PATTERN = /^about:blank($|#|%23)/;

export function DeviceDocumentView({
  title,
  source,
  onLinkPress,
  onMessage,
  onError,
  ref,
}: DocumentViewProps): ReactElement {
  const webViewRef = useRef<WebView>(null);
  useImperativeHandle(ref, () => ({
    postMessage: (message) => webViewRef.current?.postMessage(message),
  }));

  // iOS also asks before the first load, with the normalised address of `source`.
  function shouldStartLoad({ url }: WebViewNavigation): boolean {
    if ("uri" in source ? url === new URL(source.uri).href : HTML_URL_PATTERN.test(url))
      return true;
    onLinkPress(url);
    return false;
  }

  return (
    <WebView
      ref={webViewRef}
      aria-label={title}
      source={source}
      javaScriptEnabled={"uri" in source}
      // The library passes any address outside this list to the system, whatever its scheme.
      originWhitelist={["*"]}
      onShouldStartLoadWithRequest={shouldStartLoad}
      allowsLinkPreview={false}
      decelerationRate={NORMAL_DECELERATION_RATE}
      // Only Android would scale text, so the page applies the system's font scale itself.
      textZoom={100}
      onMessage={onMessage && (({ nativeEvent }) => onMessage(nativeEvent.data))}
      onError={onError}
      onHttpError={onError}
      onRenderProcessGone={onError}
      onContentProcessDidTerminate={onError}
      style={styles.webView}
    />
  );
}

// The default white background would flash in the dark theme.
const styles = StyleSheet.create({ webView: { backgroundColor: "transparent" } });
