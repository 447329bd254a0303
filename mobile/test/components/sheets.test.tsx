import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { useLayoutEffect, useState } from "react";
import { BackHandler } from "react-native";
import { BottomSheet } from "../../src/components/ui/BottomSheet";
import { Button } from "../../src/components/ui/Button";
import { ConfirmationSheet } from "../../src/components/ui/ConfirmationSheet";
import { SelectField } from "../../src/components/ui/SelectField";
import { TextField } from "../../src/components/ui/TextField";
import { renderComponent } from "./render-component";

function pressButton(name) {
  return act(async () => fireEvent.press(screen.getByRole("button", { name })));
}

describe("BottomSheet", () => {
  function TransferScreen({ onReasonCommit }) {
    const [isOpen, setIsOpen] = useState(false);
    const [reason, setReason] = useState("");
    useLayoutEffect(() => {
      if (reason) onReasonCommit?.();
    }, [reason, onReasonCommit]);
    return (
      <>
        <Button label="Open" onPress={() => setIsOpen(true)} />
        <BottomSheet isOpen={isOpen} title="Transfer" onClose={() => setIsOpen(false)}>
          <SelectField label="Member" options={["Lin Wei"]} value="" onChange={() => {}} />
          <TextField
            label="Reason"
            counter={`${reason.length} of 200`}
            value={reason}
            onChangeText={setReason}
          />
        </BottomSheet>
      </>
    );
  }

  async function openSheet(onReasonCommit) {
    await renderComponent(() => <TransferScreen onReasonCommit={onReasonCommit} />);
    await pressButton("Open");
  }

  it("hides the screen from screen readers while open, and unmounts after closing", async () => {
    await openSheet();
    expect(screen.queryByRole("button", { name: "Open" })).toBeNull();

    await pressButton("Close");
    expect(screen.getByRole("button", { name: "Open" })).toBeOnTheScreen();

    act(() => jest.runOnlyPendingTimers());
    expect(screen.queryByText("Transfer", { includeHiddenElements: true })).toBeNull();
  });

  it("stays open when it is reopened during its exit transition", async () => {
    await openSheet();

    await pressButton("Close");
    await pressButton("Open");
    act(() => jest.runOnlyPendingTimers());

    expect(screen.getByRole("heading", { name: "Transfer" })).toBeOnTheScreen();
  });

  it("keeps its input mounted and never commits a stale value to it", async () => {
    const committedValues = [];
    await openSheet(() => committedValues.push(screen.getByLabelText("Reason").props.value));
    const input = screen.getByLabelText("Reason");

    fireEvent.changeText(input, "老");
    fireEvent.changeText(input, "老城");

    expect(committedValues).toEqual(["老", "老城"]);
    expect(input).toBeOnTheScreen();
    expect(screen.getByText("2 of 200")).toBeOnTheScreen();
  });

  it("closes only the top sheet on the system back action", async () => {
    const backHandlers = new Set();
    const spy = jest.spyOn(BackHandler, "addEventListener").mockImplementation((_, handler) => {
      backHandlers.add(handler);
      return { remove: () => backHandlers.delete(handler) };
    });
    const pressSystemBack = () => act(() => expect([...backHandlers].at(-1)()).toBe(true));
    await openSheet();
    await pressButton("Member");
    expect(screen.getByRole("heading")).toHaveTextContent("Member");

    pressSystemBack();
    expect(screen.getByRole("heading")).toHaveTextContent("Transfer");

    pressSystemBack();
    expect(screen.queryByRole("heading")).toBeNull();
    spy.mockRestore();
  });

  it("is hidden while its screen does not have focus", async () => {
    await openSheet();

    act(() => router.push("/"));
    expect(screen.queryByText("Transfer")).toBeNull();
    expect(screen.getByText("Home route")).toBeOnTheScreen();

    act(() => router.back());
    expect(screen.getByText("Transfer")).toBeOnTheScreen();
  });
});

it("keeps a ConfirmationSheet open after a double tap or a failure, and closes it on success", async () => {
  const onConfirm = jest.fn().mockRejectedValueOnce(new Error("request failed"));
  const onClose = jest.fn();
  await renderComponent(() => (
    <ConfirmationSheet
      isOpen
      title="Delete this store?"
      message="This can't be undone."
      confirmLabel="Delete"
      onConfirm={onConfirm}
      onClose={onClose}
    />
  ));

  await pressButton("Delete");
  expect(onConfirm).not.toHaveBeenCalled();

  await act(() => jest.runOnlyPendingTimersAsync());
  await pressButton("Delete");
  expect(onConfirm).toHaveBeenCalledTimes(1);
  expect(onClose).not.toHaveBeenCalled();

  await pressButton("Delete");
  expect(onClose).toHaveBeenCalledTimes(1);
});
