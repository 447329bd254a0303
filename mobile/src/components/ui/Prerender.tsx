import { Component, type PropsWithChildren, type ReactNode, startTransition } from "react";
import { StyleSheet, View } from "react-native";

/** Lets the screen's own rows and images load first. */
const PRERENDER_DELAY_MS = 500;

/**
 * Renders `children` once, hidden and in a transition, and unmounts them before they are drawn.
 * Modules and style sheets are evaluated at their first use, so this takes that work out of the
 * first real render. An error is left for the real render to report.
 */
export class Prerender extends Component<PropsWithChildren, { isRendering: boolean }> {
  override state = { isRendering: false };
  private timer: ReturnType<typeof setTimeout> | undefined;

  static getDerivedStateFromError(): { isRendering: boolean } {
    return { isRendering: false };
  }

  override componentDidMount(): void {
    this.timer = setTimeout(
      () => startTransition(() => this.setState({ isRendering: true })),
      PRERENDER_DELAY_MS,
    );
  }

  override componentDidUpdate(): void {
    if (this.state.isRendering) this.setState({ isRendering: false });
  }

  override componentWillUnmount(): void {
    clearTimeout(this.timer);
  }

  override render(): ReactNode {
    return this.state.isRendering && <View style={styles.hidden}>{this.props.children}</View>;
  }
}

const styles = StyleSheet.create({ hidden: { display: "none" } });
