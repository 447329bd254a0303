import { act, fireEvent, screen } from "@testing-library/react-native";
import { Linking, Text } from "react-native";
import { Button } from "../../src/components/ui/Button";
import { CardList } from "../../src/components/ui/CardList";
import { IconButton } from "../../src/components/ui/IconButton";
import { ListRow } from "../../src/components/ui/ListRow";
import { ScreenHeader } from "../../src/components/ui/ScreenHeader";
import { getErrorMessage } from "../../src/api/error-messages";
import { openDialer } from "../../src/hooks/external-links";
import { useNow } from "../../src/hooks/useNow";
import { showToast } from "../../src/state/toast";
import { renderComponent } from "./render-component";

describe("Button", () => {
  it("ignores presses until its handler's promise settles", async () => {
    let resolveRequest;
    const onPress = jest.fn(() => new Promise((resolve) => (resolveRequest = resolve)));
    await renderComponent(() => <Button label="Save" onPress={onPress} />);
    const button = screen.getByRole("button", { name: "Save" });

    // One act() delivers both presses before the next render.
    act(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    expect(onPress).toHaveBeenCalledTimes(1);
    expect(button).toBeBusy();

    await act(async () => resolveRequest());
    fireEvent.press(button);
    expect(onPress).toHaveBeenCalledTimes(2);
  });

  it("shows a rejection as a toast and becomes enabled again", async () => {
    const error = new Error("request failed");
    await renderComponent(() => <Button label="Save" onPress={() => Promise.reject(error)} />);

    fireEvent.press(screen.getByRole("button", { name: "Save" }));

    expect(await screen.findByText(getErrorMessage(error))).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Save" })).toBeEnabled();
  });
});

it.each([
  [0, ""],
  [99, "99"],
  [100, "99+"],
])("shows a badge count of %d as %j", async (badgeCount, expectedText) => {
  await renderComponent(() => (
    <IconButton icon="bell" label="Notifications" badgeCount={badgeCount} onPress={() => {}} />
  ));

  expect(screen.queryByText(/\d/)?.children.join("") ?? "").toBe(expectedText);
});

it("goes to Home when Back is pressed with no history", async () => {
  await renderComponent(() => <ScreenHeader title="Store" />);

  fireEvent.press(screen.getByRole("button", { name: "Back" }));

  expect(await screen.findByText("Home route")).toBeOnTheScreen();
});

it("replaces a toast with the next one and restarts the timeout", async () => {
  await renderComponent(() => null);

  act(() => showToast("Saved"));
  act(() => jest.advanceTimersByTime(3000));
  act(() => showToast("Submitted"));
  act(() => jest.advanceTimersByTime(3000));
  expect(screen.queryByText("Saved")).toBeNull();
  expect(screen.getByText("Submitted")).toBeOnTheScreen();

  act(() => jest.advanceTimersByTime(1000));
  expect(screen.queryByText("Submitted")).toBeNull();
});

it("shows the phone number when the dialer cannot be opened", async () => {
  const openUrl = jest.spyOn(Linking, "openURL").mockRejectedValueOnce(new Error("no activity"));
  await renderComponent(() => null);

  await act(async () => openDialer("13800000142"));

  expect(openUrl).toHaveBeenCalledWith("tel:13800000142");
  expect(screen.getByText(/138 0000 0142/)).toBeOnTheScreen();
});

it("advances useNow while the screen stays open", async () => {
  await renderComponent(function Clock() {
    return <Text testID="clock">{useNow()}</Text>;
  });
  const startMs = screen.getByTestId("clock").props.children;

  act(() => jest.advanceTimersByTime(3_600_000));

  expect(screen.getByTestId("clock")).toHaveTextContent(String(startMs + 3_600_000));
});

it("omits the heading of a CardList section that has no items", async () => {
  const sections = [
    { title: "On this phone", items: [] },
    { title: "Stores", items: ["Fresh Mart", "Park Kiosk"] },
  ];
  await renderComponent(() => (
    <CardList
      sections={sections}
      getKey={(name) => name}
      renderRow={(name) => (
        <ListRow title={name} isChecked={name === "Park Kiosk"} onPress={() => {}} />
      )}
    />
  ));

  expect(screen.getByRole("heading")).toHaveTextContent("Stores");
  expect(screen.getByRole("checkbox", { name: "Fresh Mart" })).not.toBeChecked();
  expect(screen.getByRole("checkbox", { name: "Park Kiosk" })).toBeChecked();
});
