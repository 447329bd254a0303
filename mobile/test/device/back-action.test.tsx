import { fireEvent, screen } from "@testing-library/react-native";
import { DeviceEventEmitter, Modal, Platform } from "react-native";
import { ScreenStackItem } from "react-native-screens";
import { createFakeServer } from "../support/fake-server";
import { addTransferRoutes } from "../support/fake-server/workflow-routes";
import { enterText, pressButton } from "../support/interactions";
import { applyChange, renderApp } from "../support/render-app";

/** An open Modal is a dialog window, which receives the key instead of the activity. */
function pressHardwareBack() {
  const modal = screen.UNSAFE_queryByType(Modal);
  if (modal) fireEvent(modal, "requestClose");
  else DeviceEventEmitter.emit("hardwareBackPress");
}

/** RNSScreenStack cancels the swipe of a screen that has `preventNativeDismiss`, and reports that. */
function swipeBack() {
  const { props } = screen.UNSAFE_getAllByType(ScreenStackItem).at(-1);
  const handleEvent = props.preventNativeDismiss
    ? props.onNativeDismissCancelled
    : props.onDismissed;
  handleEvent({ nativeEvent: { dismissCount: 1 } });
}

const goBack = () => applyChange(Platform.select({ android: pressHardwareBack, ios: swipeBack }));

/** An overlay covers the edge from which iOS swipes. VoiceOver's escape gesture closes it. */
function closeOverlay(text) {
  return Platform.OS === "android"
    ? goBack()
    : applyChange(() => fireEvent(screen.getByText(text), "accessibilityEscape"));
}

let server;
let user;
let storeId;

beforeEach(() => {
  server = createFakeServer();
  user = server.addUser({ roles: ["leader"] });
  storeId = server.addStore(user).id;
});

it("closes the viewer, then a sheet, then asks before leaving an unsaved form", async () => {
  server.addPhoto(storeId);
  const initialUrl = `/stores/${storeId}/edit`;
  const app = await renderApp({ server, user, initialUrl });
  await enterText("Store name", "Jade Flowers");

  for (const [openOverlay, text] of [
    [() => pressButton("View photo 1"), "Photo 1 of 1"],
    [() => pressButton("Add photo"), "Take photo"],
    [goBack, "Leave without saving?"],
  ]) {
    await openOverlay();
    expect(screen.getByText(text)).toBeOnTheScreen();
    await closeOverlay(text);
    expect(screen.queryByText(text)).toBeNull();
    expect(screen.getByLabelText("Store name")).toHaveDisplayValue("Jade Flowers");
  }

  await goBack();
  await pressButton("Finish later");
  expect(app.getPathname()).toBe("/");
});

it("ends a selection, which on Android keeps the screen open", async () => {
  addTransferRoutes(server);
  const app = await renderApp({ server, user, initialUrl: "/team-stores" });
  await applyChange(() => fireEvent(screen.getByText("North Tea House"), "longPress"));
  expect(screen.getByRole("checkbox", { name: /North Tea House/ })).toBeChecked();

  await goBack();

  expect(screen.queryByRole("checkbox")).toBeNull();
  expect(app.getPathname()).toBe(Platform.select({ android: "/team-stores", ios: "/" }));
});
