import { HOUR_MS } from "@awning/contract";
import { Picker } from "@react-native-picker/picker";
import { fireEvent, screen, within } from "@testing-library/react-native";
import { Image } from "expo-image";
import { router } from "expo-router";
import { RefreshControl } from "react-native";
import * as storeNote from "../../src/components/store-list/store-note";
import { StoreRow } from "../../src/components/store-list/StoreRow";
import { THEMES } from "../../src/theme/theme";
import { setAppState, setNetworkConnected } from "../support/fake-device";
import { createFakeServer, createStoreFields } from "../support/fake-server";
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
  const rows = within(screen.getByTestId("own-store-list")).UNSAFE_queryAllByType(StoreRow.type);
  return rows.map((row) => row.props.store.name);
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

    server.clearFailures();
    await pressButton("Try again");

    expect(getButton(/Waiting for approval/)).toHaveTextContent(/1of 1 store$/);
  });

  it("opens My Stores with a figure's filter, also after the user changed it", async () => {
    addStore("Old Rejection", "rejected", { decidedAt: getPastTime(31 * 24) });
    addStore("Corner Pharmacy", "rejected");
    addStore("Lotus Bakery", "returned");
    addStore("Fresh Mart", "pending");
    for (const storeId of server.stores.keys()) server.markUpdateSeen(storeId);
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

describe("updates", () => {
  it("names the latest on Home, each store once, and marks all seen", async () => {
    await openUrl("/");
    expect(screen.queryByRole("heading", { name: /Updates|Needs fixing/ })).toBeNull();

    await applyChange(() => {
      addStore("Corner Pharmacy", "rejected");
      addStore("Fresh Mart", "approved");
      addStore("Lotus Bakery", "returned", { flaggedFields: ["address"] });
      server.transferStore(server.addStore(server.addUser(), { name: "Park Kiosk" }).id, user);
    });

    expect(getButton(/Fresh Mart/)).toHaveTextContent(/Ada Approver · today .*Approved/);
    expect(getButton(/Lotus Bakery/)).toHaveTextContent(/Address · today .*Returned/);
    expect(getButton(/Park Kiosk/)).toHaveTextContent(/Lena Leader · today .*Now yours/);
    expect(getButton(/Corner Pharmacy/)).toHaveTextContent(/blurred.Rejected/);

    await applyChange(() => fireEvent.press(screen.getAllByRole("button", { name: "See all" })[0]));
    expect(getRowNames()).toEqual(["Park Kiosk", "Lotus Bakery", "Fresh Mart", "Corner Pharmacy"]);
    expect(getButton(/Park Kiosk/)).toHaveTextContent(/Transferred to you/);
    await pressButton("Mark all seen");
    expect(screen.getByText("No updates")).toBeOnTheScreen();
    expect([...server.stores.values()].filter((store) => store.unseenUpdate)).toEqual([]);
  });

  it("shows a toast that opens the store, unless the screen shows the decision", async () => {
    const [firstId, secondId] = ["Fresh Mart", "North Tea"].map((name) =>
      addStore(name, "pending"),
    );
    const app = await openUrl(`/stores/${firstId}`);

    await applyChange(() => server.closeApplication(firstId, "approved"));
    expect(screen.queryByText("Approved: Fresh Mart")).toBeNull();
    await applyChange(() => server.closeApplication(secondId, "returned", { reason: REASON }));
    await pressButton("Returned: North Tea");

    expect(app.getPathname()).toBe(`/stores/${secondId}`);
    expect(screen.queryByText("Returned: North Tea")).toBeNull();
  });

  it("shows the first download's progress until every detail is on the phone", async () => {
    const releaseResponse = server.delayResponse("POST /stores/details");
    for (let index = 0; index < 120; index++) addStore(`Shop ${index}`);
    await openUrl("/");
    await advanceTime();
    expect(screen.getByText("0 of 120 stores saved for offline use")).toBeOnTheScreen();

    await applyChange(releaseResponse);

    expect(screen.queryByText(/saved for offline use/)).toBeNull();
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

  it("shows the address, and the field that matched with the match highlighted", async () => {
    addStore("North Tea");
    await openUrl();
    expect(getButton(/North Tea/)).toHaveTextContent(/12 Canal Street · Riverside/);

    await enterQuery("138-00");

    expect(getButton(/North Tea/)).toHaveTextContent(/Riverside Phone 138 0000 0142/);
    expect(screen.getByText("138 00")).toHaveStyle({
      backgroundColor: THEMES.light.colors.searchMatch,
    });
  });

  it("filters by district and category, and keeps them when a chip is pressed", async () => {
    server.addStore(user, { name: "Harbour Mart", district: "Harbour", category: "Grocery" });
    server.addStore(user, { name: "Harbour Tea", district: "Harbour" });
    addStore("North Tea");
    await openUrl();

    await pressButton("Filters");
    for (const [label, value] of [
      ["District", "Harbour"],
      ["Category", "Café"],
    ]) {
      await pressButton(label);
      await applyChange(() => fireEvent(screen.UNSAFE_getByType(Picker), "valueChange", value));
      await pressButton("Done");
    }
    await pressButton("Show 1 store");
    await pressControl("radio", "Not submitted, 1");
    expect(getRowNames()).toEqual(["Harbour Tea"]);

    await pressControl("checkbox", "Harbour");
    expect(getRowNames()).toEqual(["North Tea", "Harbour Tea"]);
  });

  it("counts edited stores under Not submitted, and archived and closed ones only under All", async () => {
    server.updateStore(addStore("Fresh Mart", "approved"), { address: "14 Canal Street" });
    server.updateStore(addStore("Corner Pharmacy", "rejected"), { isArchived: true });
    server.addStore(user, { name: "Park Kiosk", isArchived: true });
    server.addStore(user, { name: "Old Forge", status: "closed" });
    server.addStore(user, {
      status: "active",
      approvedSnapshot: { ...createStoreFields(), photoPaths: [] },
    });
    await openUrl();

    expect(getButton(/Fresh Mart/)).toHaveTextContent(/Changes not submittedEditedActive/);
    expect(getButton(/North Tea House/)).toHaveTextContent(/ImportedActive/);
    expect(getButton(/Corner Pharmacy/)).toHaveTextContent(/No longer pursued/);
    for (const name of ["All, 5", "Needs fixing, 0", "Approved, 1"]) {
      expect(screen.getByRole("radio", { name })).toBeOnTheScreen();
    }
    await pressControl("radio", "Not submitted, 1");
    expect(getRowNames()).toEqual(["Fresh Mart"]);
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

  it("explains a row that stopped matching, and removes it and its dot once opened", async () => {
    await openUrl("/stores?filter=pending");
    await approveStore();
    expect(screen.getByRole("radio", { name: "Pending, 1" })).toBeChecked();
    expect(getButton(/Fresh Mart/)).toHaveTextContent(/No longer in this filter/);
    expect(within(getButton(/Fresh Mart/)).getByLabelText("Status changed")).toBeOnTheScreen();

    await pressButton(/Fresh Mart/);
    await applyChange(() => router.back());

    expect(getRowNames()).toEqual(["North Tea"]);
    await pressControl("radio", "All, 2");
    expect(screen.queryByLabelText("Status changed")).toBeNull();
  });

  it("removes a store from Not submitted that was submitted on its own screen", async () => {
    const draftId = addStore("Park Kiosk");
    await openUrl("/stores?filter=notSubmitted");

    await pressButton(/Park Kiosk/);
    await applyChange(() => server.submitApplication(draftId));
    await applyChange(() => router.back());
    await applyChange(() => server.closeApplication(draftId, "approved"));

    expect(screen.getByRole("radio", { name: "Not submitted, 0" })).toBeChecked();
    expect(getRowNames()).toEqual([]);
  });

  it("moves an overnight approval to the top when a slow start receives it", async () => {
    const app = await openUrl();
    server.isEmittingEvents = false;
    await approveStore();
    server.latencyMs = 3_000;
    await app.restartApp("/stores");
    expect(getRowNames()).toEqual(["North Tea", "Fresh Mart"]);

    await advanceTime(12_000);

    expect(getRowNames()).toEqual(["Fresh Mart", "North Tea"]);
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
