import { useImperativeHandle } from "react";
import { View } from "react-native";

export const postMessageToWebView = jest.fn();

/** Exposes the props of react-native-webview on a view with the test id "web-view". */
export function WebView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ postMessage: postMessageToWebView }));
  return <View testID="web-view" {...props} />;
}
