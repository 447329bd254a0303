import { HOUR_MS } from "@awning/contract";
import { fireEvent, screen, within } from "@testing-library/react-native";
import { Image } from "expo-image";
import { router } from "expo-router";
import { RefreshControl } from "react-native";
import * as storeNote from "../../src/components/store-list/store-note";
import { ListRow } from "../../src/components/ui/ListRow";
import { THEMES } from "../../src/theme/theme";
import { fakeAsyncStorage } from "../support/fake-async-storage";
import { setAppState, setNetworkConnected } from "../support/fake-device";
import { createFakeServer } from "../support/fake-server";
import { enterText, getButton, pressButton } from "../support/interactions";
import { advanceTime, applyChange, renderApp } from "../support/render-app";

const HIGHLIGHT_STYLE = { backgroundColor: THEMES.light.colors.changedRow };
const REASON = "Licence photo is blurred.";

let server;
let user;

beforeEach(() => {
  server = createFakeServer();
  user = server.addUser();
});

function getPastTime(hourCount) {
  return new Date(Date.now() - hourCount * HOUR_MS).toISOString();
}

function addStore(name, status = "none", applicationValues = {}) {
  const { id } = server.addStore(user, { name });
  if (status !== "none") server.submitApplication(id, applicationValues);
  if (status !== "none" && status !== "pending") {
    server.closeApplication(id, status, { reason: REASON, ...applicationValues });
  }
  return id;
}

function openUrl(initialUrl = "/stores") {
  return renderApp({ server, user, initialUrl });
}

function failListRequests() {
  server.failRequests("POST /stores/sync", "DATABASE_UNAVAILABLE", { count: Infinity });
}

function getRowNames() {
  const rows = within(screen.getByTestId("own-store-list")).UNSAFE_queryAllByType(ListRow);
  return rows.map((row) => row.props.title);
}

function pressControl(role, name) {
  return applyChange(() => fireEvent.press(screen.getByRole(role, { name })));
}

function enterQuery(query) {
  return enterText("Search stores", query);
}

function pullToRefresh() {
  return applyChange(() => screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh());
}

describe("Home", () => {
  it.each([
    [["sales"], ["My Stores"]],
    [
      ["sales", "leader"],
      ["My Stores", "Team Stores"],
    ],
    [["approver"], ["Approvals"]],
  ])("shows the roles %j the tiles %j", async (roles, expectedTiles) => {
    user.roles = roles;
    await openUrl("/");

    const tiles = screen.getAllByRole("button", { name: /^(My Stores|Team Stores|Approvals)$/ });
    expect(tiles.map((tile) => tile.props.accessibilityLabel)).toEqual(expectedTiles);
    expect(screen.queryByText("New store") !== null).toBe(roles.includes("sales"));
  });

  it("updates an approver's figure and badges from events", async () => {
    user.roles = ["approver"];
    await openUrl("/");

    Object.assign(user, { pendingApprovalCount: 12, unreadNotificationCount: 2 });
    await applyChange(() => server.emitEvent("notification:created"));

    expect(getButton(/Waiting for your decision/)).toHaveTextContent(/12applications/);
    expect(getButton("Approvals, 12 pending")).toBeOnTheScreen();
    expect(screen.getAllByLabelText("Notifications, 2 unread")).toHaveLength(2);
  });

  it("shows no figure until the list has loaded", async () => {
    addStore("Fresh Mart", "pending");
    failListRequests();
    await openUrl("/");
    await advanceTime(10_000);
    expect(screen.getAllByText("—")).toHaveLength(3);
    expect(screen.queryByText("Nothing to fix")).toBeNull();

    server.clearFailures();
    await pressButton("Try again");

    expect(getButton(/Waiting for approval/)).toHaveTextContent(/1of 1 store$/);
  });

  it("opens My Stores with a figure's filter, also after the user changed it", async () => {
    addStore("Old Rejection", "rejected", { decidedAt: getPastTime(31 * 24) });
    addStore("Corner Pharmacy", "rejected");
    addStore("Lotus Bakery", "returned");
    addStore("Fresh Mart", "pending");
    await openUrl("/");
    expect(screen.getAllByText(REASON)).toHaveLength(2);

    await pressButton(/Needs fixing/);
    expect(getRowNames()).toEqual(["Lotus Bakery", "Corner Pharmacy"]);

    await pressControl("radio", "Pending, 1");
    await enterQuery("fresh");
    await pressControl("tab", "Home");
    await pressButton(/Needs fixing/);
    expect(getRowNames()).toEqual(["Lotus Bakery", "Corner Pharmacy"]);
  });
});

describe("search, filters and order", () => {
  it.each([true, false])("finds the same stores while isConnected is %s", async (isConnected) => {
    for (const name of ["Café Rouge", "全家便利商店", "North Tea", "100% Juice"]) addStore(name);
    await openUrl();
    await applyChange(() => setNetworkConnected(isConnected));

    for (const [query, expectedName] of [
      ["cafe", "Café Rouge"],
      ["便利", "全家便利商店"],
      ["tea north ", "North Tea"],
      ["%", "100% Juice"],
    ]) {
      await enterQuery(query);
      expect(getRowNames()).toEqual([expectedName]);
      expect(screen.getByRole("radio", { name: "All, 1" })).toBeChecked();
    }
  });

  it("offers to clear the filter, then the query, when nothing matches", async () => {
    addStore("North Tea");
    await openUrl("/stores?filter=pending");
    await enterQuery("south");
    expect(screen.getByText("No matches")).toBeOnTheScreen();

    await pressButton("Clear filters");
    await pressButton("Show all stores");

    expect(getRowNames()).toEqual(["North Tea"]);
  });

  it("ignores an unknown filter parameter", async () => {
    addStore("North Tea");
    await openUrl("/stores?filter=constructor");

    expect(getRowNames()).toEqual(["North Tea"]);
  });

  it("combines both filters, and counts each one under the other", async () => {
    addStore("North Tea");
    addStore("Fresh Mart", "approved");
    server.updateStore(addStore("Park Kiosk", "approved"), {
      status: "suspended",
      statusReason: "Licence under review.",
    });
    await openUrl();

    await pressButton("Filters");
    await pressControl("checkbox", "Approved, 2");
    await pressControl("checkbox", "Suspended, 1");
    expect(screen.getByRole("checkbox", { name: "Approved, 1" })).toBeChecked();
    expect(screen.getByRole("checkbox", { name: "Draft, 0" })).not.toBeChecked();
    await pressButton("Show 1 store");
    expect(getButton(/Park Kiosk/)).toHaveTextContent(/Licence under review/);

    await pressControl("checkbox", "Suspended stores");
    expect(getRowNames()).toEqual(["Park Kiosk", "Fresh Mart"]);
  });

  it.each([
    ["Last change", ["Shop 2", "Shop 10", "éclair", "Zinc"]],
    ["Name", ["éclair", "Shop 2", "Shop 10", "Zinc"]],
    ["Longest wait", ["Zinc", "Shop 10", "Shop 2", "éclair"]],
  ])("sorts by %s", async (label, expectedNames) => {
    addStore("Zinc", "pending", { submittedAt: getPastTime(30) });
    addStore("éclair");
    addStore("Shop 10", "pending");
    addStore("Shop 2", "approved");
    await openUrl();

    await pressButton("Filters");
    await pressControl("radio", label);
    await pressButton("Show 4 stores");

    expect(getRowNames()).toEqual(expectedNames);
  });
});

describe("live changes", () => {
  let storeId;

  beforeEach(() => {
    storeId = addStore("Fresh Mart", "pending");
    addStore("North Tea", "pending");
  });

  function approveStore() {
    return applyChange(() => server.closeApplication(storeId, "approved"));
  }

  it.each([
    ["a refresh", pullToRefresh],
    [
      "entering the tab",
      () => pressControl("tab", "Home").then(() => pressControl("tab", "My Stores")),
    ],
  ])("highlights a row in place, and moves it only on %s", async (_, resetOrder) => {
    await openUrl();

    await approveStore();
    expect(getRowNames()).toEqual(["North Tea", "Fresh Mart"]);
    expect(getButton(/Fresh Mart/)).toHaveTextContent(/ApprovedActive/);
    expect(getButton(/Fresh Mart/)).toHaveStyle(HIGHLIGHT_STYLE);
    expect(getButton(/North Tea/)).not.toHaveStyle(HIGHLIGHT_STYLE);

    await resetOrder();
    expect(getRowNames()).toEqual(["Fresh Mart", "North Tea"]);
    expect(getButton(/Fresh Mart/)).not.toHaveStyle(HIGHLIGHT_STYLE);
  });

  it("renders only the row that changed", async () => {
    await openUrl();
    const getStoreNote = jest.spyOn(storeNote, "getStoreNote");
    // Every row renders when the minute changes.
    await advanceTime(120_000 - (Date.now() % 60_000));
    await applyChange(() => setAppState("active"));
    getStoreNote.mockClear();

    await approveStore();

    expect(new Set(getStoreNote.mock.calls.map(([store]) => store.id))).toEqual(new Set([storeId]));
    getStoreNote.mockRestore();
  });

  it("keeps a row that stopped matching, also after Back, and clears its dot once opened", async () => {
    await openUrl("/stores?filter=pending");
    await approveStore();
    expect(within(getButton(/Fresh Mart/)).getByLabelText("Status changed")).toBeOnTheScreen();

    await pressButton(/Fresh Mart/);
    await applyChange(() => router.back());

    expect(screen.getByRole("radio", { name: "Pending, 1" })).toBeChecked();
    expect(getButton(/Fresh Mart/)).toHaveStyle(HIGHLIGHT_STYLE);
    expect(screen.queryByLabelText("Status changed")).toBeNull();
    await pullToRefresh();
    expect(getRowNames()).toEqual(["North Tea"]);
  });

  it("adds a store that is transferred to the user", async () => {
    const { id } = server.addStore(server.addUser(), { name: "Park Kiosk" });
    await openUrl();

    await applyChange(() => server.transferStore(id, user));

    expect(getRowNames()).toEqual(["Park Kiosk", "North Tea", "Fresh Mart"]);
    expect(getButton(/Park Kiosk/)).toHaveStyle(HIGHLIGHT_STYLE);
  });

  it("explains the removal of 400 transferred stores", async () => {
    const storeIds = Array.from({ length: 400 }, (_, index) => addStore(`Shop ${index}`));
    const teammate = server.addUser();
    server.latencyMs = 50;
    await openUrl();
    const requestCount = server.getRequests("POST /stores/sync").length;

    await applyChange(() => storeIds.forEach((id) => server.transferStore(id, teammate)));

    expect(getRowNames()).toEqual(["North Tea", "Fresh Mart"]);
    expect(screen.getByText(/^400 stores were transferred/)).toBeOnTheScreen();
    expect(server.getRequests("POST /stores/sync")).toHaveLength(requestCount + 1);
  });

  it("shows a decision that was made while the app was in the background", async () => {
    await openUrl();
    await applyChange(() => setAppState("background"));
    server.isEmittingEvents = false;
    await approveStore();

    await applyChange(() => setAppState("active"));

    expect(getButton(/Fresh Mart/)).toHaveTextContent(/Approved/);
  });

  it("keeps a decision that arrives before an older list response", async () => {
    await openUrl();
    const releaseResponse = server.delayResponse("POST /stores/sync");
    await pullToRefresh();
    await approveStore();

    await applyChange(releaseResponse);

    expect(getButton(/Fresh Mart/)).toHaveTextContent(/Approved/);
  });

  it("advances the waiting time", async () => {
    addStore("Park Kiosk", "pending", { submittedAt: getPastTime(23.5) });
    await openUrl();
    expect(screen.getByText("Waiting 23 h")).toBeOnTheScreen();

    await advanceTime(HOUR_MS);

    expect(screen.getByText("Waiting 24 h · overdue")).toBeOnTheScreen();
  });
});

it("loads a row's photo as a thumbnail, through the memory cache", async () => {
  const photoPath = server.addPhoto(addStore("North Tea"));
  await openUrl();

  const { source, cachePolicy } = within(getButton(/North Tea/)).UNSAFE_getByType(Image).props;

  expect(source.uri).toContain(`${photoPath}?size=thumbnail`);
  expect(cachePolicy).toBe("memory-disk");
});

it("loads a search result's thumbnail only after typing pauses", async () => {
  server.addPhoto(addStore("North Tea"));
  await openUrl();
  const getImages = () => within(getButton(/North Tea/)).UNSAFE_queryAllByType(Image);

  fireEvent.changeText(screen.getByLabelText("Search stores"), "northx");
  await advanceTime(100);
  fireEvent.changeText(screen.getByLabelText("Search stores"), "north");
  await advanceTime(100);
  expect(getImages()).toHaveLength(0);

  await advanceTime(400);
  await advanceTime(100);
  expect(getImages()).toHaveLength(1);
});

describe("failed requests", () => {
  it("shows a failed first load as an error, without counts", async () => {
    failListRequests();
    await openUrl();
    await advanceTime(10_000);
    expect(screen.queryByText("No stores yet")).toBeNull();
    expect(screen.queryByText("0")).toBeNull();

    server.clearFailures();
    await pressButton("Try again");

    expect(screen.getByText("No stores yet")).toBeOnTheScreen();
  });

  it("keeps the rows, with their age, after a failed refresh and offline", async () => {
    addStore("North Tea");
    const app = await openUrl();

    failListRequests();
    await pullToRefresh();
    await advanceTime(10_000);
    expect(screen.getByText(/^Couldn't refresh\. Updated/)).toBeOnTheScreen();
    expect(getRowNames()).toEqual(["North Tea"]);

    await applyChange(() => setNetworkConnected(false));
    await app.restartApp("/stores");
    expect(screen.getByText(/^Updated .*\d\d:\d\d$/)).toBeOnTheScreen();
    expect(getRowNames()).toEqual(["North Tea"]);
  });
});

describe("On this phone", () => {
  it("leads from Home to an unfinished form after a restart", async () => {
    const app = await openUrl("/stores/new");
    await enterText("Store name", "River Cycles");
    await app.restartApp();

    await pressButton(/1 unfinished/);
    await pressButton(/River Cycles/);

    expect(screen.getByLabelText("Store name")).toHaveDisplayValue("River Cycles");
  });

  it("offers to discard an unfinished edit of a store that was transferred", async () => {
    const storeId = addStore("North Tea");
    const app = await openUrl(`/stores/${storeId}/edit`);
    await enterText("Store name", "South Tea");
    await app.restartApp("/stores");
    await applyChange(() => server.transferStore(storeId, server.addUser()));

    await pressButton(/Can't be edited now/);
    await pressButton("Discard");

    expect(screen.getByText("No stores yet")).toBeOnTheScreen();
  });

  it("does not offer to discard an unfinished edit while the list is not loaded", async () => {
    const app = await openUrl(`/stores/${addStore("North Tea")}/edit`);
    await enterText("Store name", "South Tea");
    await fakeAsyncStorage.multiRemove(fakeAsyncStorage.findKeys("/replica/"));
    failListRequests();
    await app.restartApp("/stores");

    await pressButton(/South Tea/);

    expect(screen.getByLabelText("Store name")).toHaveDisplayValue("South Tea");
  });

  it("claims no status for a queued edit of a store that was transferred", async () => {
    const storeId = addStore("North Tea", "approved");
    const app = await openUrl(`/stores/${storeId}/edit`);
    await applyChange(() => setNetworkConnected(false));
    await enterText("Store name", "South Tea");
    await pressButton("Save");
    server.transferStore(storeId, server.addUser());
    await applyChange(() => setNetworkConnected(true));

    await app.restartApp("/stores");

    expect(getButton(/South Tea/)).toHaveTextContent(/Only on this phone/);
    expect(getButton(/South Tea/)).not.toHaveTextContent(/Not submitted|Draft/);
  });

  it("lists a store that was saved offline until it has uploaded", async () => {
    const app = await openUrl(`/stores/${addStore("North Tea")}/edit`);
    await applyChange(() => setNetworkConnected(false));
    await enterText("Store name", "South Tea");
    await pressButton("Save");
    await app.restartApp("/stores");
    expect(screen.getByRole("heading", { name: "On this phone" })).toBeOnTheScreen();
    expect(getButton(/South Tea/)).toHaveTextContent(/Waiting to upload/);

    await applyChange(() => setNetworkConnected(true));

    expect(screen.queryByText("On this phone")).toBeNull();
    expect(getButton(/South Tea/)).toHaveTextContent(/Ready to submit/);
  });
});
