import { act, fireEvent, screen } from "@testing-library/react-native";
import { Text } from "react-native";
import { QueryState } from "../../src/components/ui/QueryState";
import { useIsOnline } from "../../src/hooks/useIsOnline";
import { renderComponent } from "./render-component";

jest.mock("../../src/hooks/useIsOnline");

const error = new Error("request failed");

async function renderQuery({ isOnline = true, ...overrides }) {
  useIsOnline.mockReturnValue(isOnline);
  const query = {
    data: undefined,
    error: null,
    dataUpdatedAt: new Date(2020, 0, 5, 9, 41).getTime(),
    refetch: jest.fn(async () => {}),
    ...overrides,
  };
  await renderComponent(() => (
    <QueryState query={query} isEmpty={(names) => names.length === 0}>
      {(names) => <Text>{names.join() || "No stores yet"}</Text>}
    </QueryState>
  ));
  return query;
}

it("shows skeleton rows during the first load", async () => {
  await renderQuery({});

  expect(screen.getByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
});

it("shows the empty state for an empty result", async () => {
  await renderQuery({ data: [] });

  expect(screen.getByText("No stores yet")).toBeOnTheScreen();
  expect(screen.queryByText(/Updated/)).toBeNull();
});

it.each([[undefined], [[]]])(
  "offers a retry, not the empty state, after a failure with data %j",
  async (data) => {
    const query = await renderQuery({ data, error });

    await act(async () => fireEvent.press(screen.getByRole("button", { name: "Try again" })));

    expect(query.refetch).toHaveBeenCalledTimes(1);
    expect(screen.queryByText("No stores yet")).toBeNull();
  },
);

it("explains that data is missing because the phone is offline", async () => {
  await renderQuery({ isOnline: false, error });

  expect(screen.getByText("You're offline")).toBeOnTheScreen();
});

it.each([
  [{ error }, "Couldn't refresh. Updated 5 Jan 2020 09:41"],
  [{ isOnline: false }, "Updated 5 Jan 2020 09:41"],
])("keeps loaded data, with its age, for %j", async (state, expectedNote) => {
  await renderQuery({ data: ["Fresh Mart"], ...state });

  expect(screen.getByText("Fresh Mart")).toBeOnTheScreen();
  expect(screen.getByText(expectedNote)).toBeOnTheScreen();
});
