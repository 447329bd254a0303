import { StyleSheet, View } from "react-native";

/** Follows `ViewShadowNode::initialize`. The children of any other view mount in an ancestor. */
function formsStackingContext(props) {
  if (props.collapsable === false) return true;
  const style = StyleSheet.flatten(props.style) || {};
  return Boolean(
    ["none", "box-only"].includes(style.pointerEvents ?? props.pointerEvents) ||
    (style.opacity ?? 1) !== 1 ||
    style.transform?.length ||
    style.zIndex !== undefined ||
    style.display === "none" ||
    style.overflow === "hidden" ||
    props.accessible ||
    (props["aria-hidden"] ?? props.accessibilityElementsHidden) ||
    (props["aria-modal"] ?? props.accessibilityViewIsModal) ||
    (props.importantForAccessibility ?? "auto") !== "auto",
  );
}

/**
 * Fails a test in which a view starts or stops forming a stacking context. Fabric then reparents its
 * children, which crashes Android if the same commit removes the screen. Set `collapsable={false}`.
 */
export function failOnViewReparenting() {
  const reparentedViewProps = [];
  // The preset's mock of View is a class.
  View.prototype.componentDidUpdate = function (previousProps) {
    if (formsStackingContext(previousProps) === formsStackingContext(this.props)) return;
    const { children, ...props } = this.props;
    reparentedViewProps.push(props);
  };
  afterEach(() =>
    expect({ reparentedViewProps: reparentedViewProps.splice(0) }).toEqual({
      reparentedViewProps: [],
    }),
  );
}
