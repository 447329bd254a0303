import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { DeviceEventEmitter, KeyboardAvoidingView, ScrollView, View } from "react-native";
import { ActionBar } from "../../src/components/ui/ActionBar";
import { BottomSheet } from "../../src/components/ui/BottomSheet";
import { ScrollScreen } from "../../src/components/ui/ScrollScreen";
import { SPACING } from "../../src/theme/dimensions";
import { renderComponent } from "./render-component";

function renderScreenWithSheet() {
  return renderComponent(() => (
    <ScrollScreen footer={<ActionBar />}>
      <BottomSheet isOpen title="Reason" onClose={() => {}} />
    </ScrollScreen>
  ));
}

function getRootView(Component) {
  return within(screen.UNSAFE_getByType(Component)).UNSAFE_getAllByType(View)[0].children[0];
}

it("moves a sheet above the keyboard, and back", async () => {
  await renderScreenWithSheet();
  const frame = getRootView(KeyboardAvoidingView);
  const emitKeyboardEvent = (eventName) =>
    act(async () => DeviceEventEmitter.emit(eventName, { endCoordinates: { screenY: 544 } }));
  const layoutEvent = { persist() {}, nativeEvent: { layout: { y: 0, height: 844 } } };
  await act(async () => fireEvent(frame, "layout", layoutEvent));

  await emitKeyboardEvent("keyboardWillShow");
  expect(frame).toHaveStyle({ paddingBottom: 300 });
  expect(within(frame).getByRole("heading", { name: "Reason" })).toBeOnTheScreen();

  await emitKeyboardEvent("keyboardWillHide");
  expect(frame).toHaveStyle({ paddingBottom: 0 });
});

it("passes the first tap through a screen and a sheet while the keyboard is open", async () => {
  await renderScreenWithSheet();

  const scrollViews = screen.UNSAFE_getAllByType(ScrollView);

  expect(scrollViews.map(({ props }) => props.keyboardShouldPersistTaps)).toEqual([
    "handled",
    "handled",
  ]);
});

it("keeps a bottom padding when the safe-area inset is 0", async () => {
  await renderScreenWithSheet();

  expect(getRootView(ActionBar)).toHaveStyle({ paddingBottom: SPACING.lg });
});
