import { act, render, screen } from "@testing-library/react-native";
import { Text } from "react-native";
import { Prerender } from "../../src/components/ui/Prerender";

async function prerenderComponent(Component) {
  jest.useFakeTimers();
  render(
    <>
      <Text>Visible</Text>
      <Prerender>
        <Component />
      </Prerender>
    </>,
  );
  expect(Component).not.toHaveBeenCalled();
  await act(() => jest.advanceTimersByTimeAsync(10_000));
}

it("renders its children once after a delay, and leaves none mounted", async () => {
  const Component = jest.fn(() => <Text>Prerendered</Text>);
  await prerenderComponent(Component);

  expect(Component).toHaveBeenCalledTimes(1);
  expect(screen.queryByText("Prerendered", { includeHiddenElements: true })).toBeNull();
});

it("keeps its siblings mounted when a child throws", async () => {
  const consoleError = jest.spyOn(console, "error").mockImplementation(() => undefined);
  const Component = jest.fn(() => {
    throw new Error("render failed");
  });
  await prerenderComponent(Component);
  consoleError.mockRestore();

  expect(Component).toHaveBeenCalled();
  expect(screen.getByText("Visible")).toBeTruthy();
});
