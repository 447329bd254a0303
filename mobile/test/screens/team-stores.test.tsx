import { Picker } from "@react-native-picker/picker";
import { fireEvent, screen } from "@testing-library/react-native";
import { RefreshControl } from "react-native";
import { REQUEST_TIMEOUT_MS } from "../../src/api/client";
import { CardList } from "../../src/components/ui/CardList";
import { setNetworkConnected } from "../support/fake-device";
import { createFakeServer } from "../support/fake-server";
import { addTransferRoutes } from "../support/fake-server/workflow-routes";
import { enterText, getButton, pressButton } from "../support/interactions";
import { advanceTime, applyChange, renderApp } from "../support/render-app";

const TRANSFER_ROUTE = "POST /transfers";
const RECONNECT_DELAY_MS = 5_000;

let server;
let leader;
let source;
let target;
let stores;

beforeEach(() => {
  server = createFakeServer();
  addTransferRoutes(server);
  leader = server.addUser({ name: "Sam Okafor", roles: ["leader"] });
  source = server.addUser({ name: "Lin Wei", active: false });
  target = server.addUser({ name: "Ana Costa" });
  stores = [
    server.addStore(source, { name: "Store A" }),
    server.addStore(source, { name: "Store B", status: "active" }),
    server.addStore(target, { name: "Store C" }),
  ];
});

function openTeamStores(user = leader) {
  return renderApp({ server, user, initialUrl: "/team-stores" });
}

function getStoreNames() {
  return screen.UNSAFE_getByType(CardList).props.sections[0].items.map(({ name }) => name);
}

/** Chooses `member` in the picker of the field `label`, and returns the labels that it offered. */
async function chooseMember(label, member) {
  await pressButton(label);
  const picker = screen.UNSAFE_getByType(Picker);
  const optionLabels = picker.props.children.map((option) => option.props.label);
  await applyChange(() => fireEvent(picker, "valueChange", member.id));
  await pressButton("Done");
  await advanceTime();
  return optionLabels;
}

async function selectStores(firstName, ...otherNames) {
  await applyChange(() => fireEvent(screen.getByText(firstName), "longPress"));
  for (const name of otherNames) await applyChange(() => fireEvent.press(screen.getByText(name)));
}

async function prepareTransfer(...storeNames) {
  await openTeamStores();
  await selectStores(...storeNames);
  await pressButton("Transfer");
  return chooseMember("New owner", target);
}

describe("list", () => {
  it("filters by a deactivated member and by status, with counts", async () => {
    server.submitApplication(stores[0].id);
    await openTeamStores();
    expect(screen.getByRole("radio", { name: "All, 3" })).toBeChecked();

    expect(await chooseMember("Member", source)).toContain("Lin Wei (deactivated)");
    await applyChange(() => fireEvent.press(screen.getByRole("radio", { name: "Pending, 1" })));

    expect(getStoreNames()).toEqual(["Store A"]);
    expect(screen.getByRole("radio", { name: "All, 2" })).not.toBeChecked();
    await pressButton("Filters, 1 active");
    expect(screen.getByRole("checkbox", { name: "Active, 0" })).toBeOnTheScreen();
    expect(getButton("Show 1 store")).toBeOnTheScreen();
  });

  it("filters by district, as My Stores does", async () => {
    server.updateStore(stores[1].id, { district: "Harbour" });
    await openTeamStores();

    await pressButton("Filters");
    await pressButton("District");
    await applyChange(() => fireEvent(screen.UNSAFE_getByType(Picker), "valueChange", "Harbour"));
    await pressButton("Done");
    await advanceTime();
    await pressButton("Show 1 store");

    expect(getStoreNames()).toEqual(["Store B"]);
  });

  it("debounces the search and disables the previous rows below a spinner", async () => {
    await openTeamStores();
    server.clearRequests();
    server.delayResponse("GET /stores");

    for (const text of ["t", "te", "tea "]) {
      fireEvent.changeText(screen.getByLabelText("Search team stores"), text);
      await advanceTime(100);
    }
    await advanceTime();
    await advanceTime();

    expect(server.getRequests("GET /stores").map(({ query }) => query.q)).toEqual(["tea"]);
    expect(screen.getByLabelText("Loading stores")).toBeOnTheScreen();
    expect(getStoreNames()).toHaveLength(3);
    expect(screen.queryByRole("button", { name: /Store A/ })).toBeNull();
  });

  it("updates a row in place, and reorders on pull to refresh", async () => {
    await openTeamStores();

    await applyChange(() => server.submitApplication(stores[0].id));
    expect(getButton(/Store A/)).toHaveTextContent(/Pending/);
    expect(getStoreNames()).toEqual(["Store C", "Store B", "Store A"]);

    const refreshControl = screen.UNSAFE_getByType(CardList).findByType(RefreshControl);
    await applyChange(() => refreshControl.props.onRefresh());
    expect(getStoreNames()).toEqual(["Store A", "Store C", "Store B"]);
  });

  it("defers a new store while the list is scrolled, and shows it at the top", async () => {
    const scrollList = (y) =>
      applyChange(() =>
        screen.UNSAFE_getByType(CardList).props.onScroll({ nativeEvent: { contentOffset: { y } } }),
      );
    await openTeamStores();

    await scrollList(200);
    await applyChange(() =>
      server.submitApplication(server.addStore(target, { name: "Store D" }).id),
    );
    expect(screen.getByRole("radio", { name: "All, 4" })).toBeChecked();
    expect(getStoreNames()).toEqual(["Store C", "Store B", "Store A"]);

    await scrollList(0);
    expect(getStoreNames()).toEqual(["Store D", "Store C", "Store B", "Store A"]);
  });

  it("shows cached stores offline and disables Transfer", async () => {
    const app = await openTeamStores();
    await applyChange(() => setNetworkConnected(false));
    await app.restartApp("/team-stores");

    await selectStores("Store A");

    expect(screen.getByText("You need a connection to transfer.")).toBeOnTheScreen();
    expect(getButton("Transfer")).toBeDisabled();
  });

  it("counts an edited store under Not submitted", async () => {
    server.submitApplication(stores[0].id);
    server.closeApplication(stores[0].id, "approved");
    server.updateStore(stores[0].id, { address: "14 Canal Street" });
    server.updateStore(stores[1].id, { status: "closed" });
    await openTeamStores();

    await applyChange(() =>
      fireEvent.press(screen.getByRole("radio", { name: "Not submitted, 2" })),
    );

    expect(getStoreNames()).toEqual(["Store A", "Store C"]);
    expect(getButton(/Store A/)).toHaveTextContent(/Changes not submittedEdited/);
  });

  it.each([0, 60])(
    "corrects cached filters offline after a transfer, with %i older stores",
    async (olderStoreCount) => {
      for (let index = 0; index < olderStoreCount; index++) {
        server.addStore(leader, { updatedAt: new Date(2026, 0, 1).toISOString() });
      }
      const app = await openTeamStores();
      for (const member of [source, target, { id: "" }]) await chooseMember("Member", member);
      await selectStores("Store A");
      await pressButton("Transfer");
      await chooseMember("New owner", target);
      server.failRequests("GET /stores", "timeout", { count: Infinity });
      await pressButton("Transfer 1 store");
      await applyChange(() => setNetworkConnected(false));
      await app.restartApp("/team-stores");

      await chooseMember("Member", source);
      expect(getStoreNames()).toEqual(["Store B"]);
      expect(screen.getByRole("radio", { name: "All" }).props.accessibilityLabel).toBe("All");
      await chooseMember("Member", target);
      expect(getStoreNames()).toEqual(["Store A", "Store C"]);
    },
  );

  it("denies access to other roles", async () => {
    const app = await openTeamStores(server.addUser({ roles: ["sales", "approver"] }));

    expect(app.getPathname()).toBe("/");
    expect(server.getRequests("GET /team/members")).toEqual([]);
  });
});

describe("selection", () => {
  it("selects only the matches of a query that was just typed", async () => {
    await openTeamStores();
    await pressButton("Select");
    server.clearRequests();

    fireEvent.changeText(screen.getByLabelText("Search team stores"), "Store A");
    await pressButton("Select all");

    expect(server.getRequests("GET /stores")[0].query).toMatchObject({
      limit: "500",
      q: "Store A",
    });
  });

  it("selects the first 500 stores of the current filter, with a notice", async () => {
    for (let index = 0; index < 499; index++) server.addStore(source);
    server.addStore(target);
    await openTeamStores();
    await chooseMember("Member", source);

    await pressButton("Select");
    await pressButton("Select all");

    expect(screen.getByText(/^Only the first 500 are selected/)).toBeOnTheScreen();
    await pressButton("Transfer");
    expect(screen.getByText("500 stores from Lin Wei.")).toBeOnTheScreen();
  });
});

describe("transfer", () => {
  it("offers only members who can receive stores, and moves the selection", async () => {
    server.addUser({ name: "Maya Chen", roles: ["approver"] });
    server.isEmittingEvents = false;
    const optionLabels = await prepareTransfer("Store A", "Store B");
    expect(optionLabels).toEqual(["Choose a member", "Sam Okafor (you)", "Ana Costa"]);

    await enterText("Reason (optional)", " Lin has left. ");
    await pressButton("Transfer 2 stores");

    expect(server.getRequests(TRANSFER_ROUTE)).toMatchObject([
      { body: { reason: "Lin has left." } },
    ]);
    expect(screen.getByText("2 stores transferred to Ana Costa")).toBeOnTheScreen();
    expect(getButton(/Store A/)).toHaveTextContent(/Ana Costa/);
  });

  it("shows the new owner with the toast, before the list is refetched", async () => {
    await prepareTransfer("Store A");
    server.failRequests("GET /stores", "timeout", { count: Infinity });

    await pressButton("Transfer 1 store");

    expect(screen.getByText("1 store transferred to Ana Costa")).toBeOnTheScreen();
    expect(getButton(/Store A/)).toHaveTextContent(/Ana Costa/);
  });

  it("requires a target", async () => {
    await openTeamStores();
    await selectStores("Store A");
    await pressButton("Transfer");

    await pressButton("Transfer 1 store");

    expect(screen.getByText("Choose the new owner.", { hidden: true })).toBeOnTheScreen();
    expect(server.getRequests(TRANSFER_ROUTE)).toEqual([]);
  });

  it("rejects a transfer to the current owner", async () => {
    await prepareTransfer("Store C");

    expect(screen.getByText(/^Ana Costa already owns this store/)).toBeOnTheScreen();
    expect(getButton(/^Transfer/)).toBeDisabled();
  });

  it("excludes the target's stores, including one that changed owner meanwhile", async () => {
    await prepareTransfer("Store A", "Store B", "Store C");
    expect(screen.getByText(/already owns 1 of these, so only 2 stores will/)).toBeOnTheScreen();
    await applyChange(() => server.transferStore(stores[1].id, target));

    await pressButton("Transfer 2 stores");
    expect(screen.getByText(/^Nothing was transferred.*changed owner/)).toBeOnTheScreen();
    await pressButton("Transfer 1 store");

    expect(server.stores.get(stores[0].id).ownerId).toBe(target.id);
  });

  it("names the selected stores, and deselects one on request or when it was deleted", async () => {
    server.addStore(source, { name: "Store D" });
    await prepareTransfer("Store A", "Store B", "Store D");
    await pressButton("Deselect Store D");
    await applyChange(() => server.deleteStore(stores[0].id));

    await pressButton("Transfer 2 stores");
    expect(screen.getByText(/^Nothing was transferred. 1 store was deleted/)).toBeOnTheScreen();
    await pressButton("Transfer 1 store");

    expect(server.getRequests(TRANSFER_ROUTE).at(-1).body.storeIds).toEqual([stores[1].id]);
  });

  it("reports a failure in a toast if the sheet was closed meanwhile", async () => {
    await prepareTransfer("Store A", "Store B");
    server.deleteStore(stores[0].id);
    const releaseResponse = server.delayResponse(TRANSFER_ROUTE);
    await pressButton("Transfer 2 stores");
    await pressButton("Close");

    await applyChange(releaseResponse);

    expect(screen.getByText(/^Nothing was transferred/)).toBeOnTheScreen();
  });

  async function sendTransferUntilTimeout(failure) {
    await prepareTransfer("Store A", "Store B");
    server.isEmittingEvents = false;
    server.failRequests(TRANSFER_ROUTE, failure);
    await pressButton("Transfer 2 stores");
    await advanceTime(REQUEST_TIMEOUT_MS);
  }

  it("reports a timed-out transfer that committed as a success", async () => {
    await sendTransferUntilTimeout("lateResponse");

    expect(await screen.findByText("2 stores transferred to Ana Costa")).toBeOnTheScreen();
    expect(getButton(/Store B/)).toHaveTextContent(/Ana Costa/);
  });

  it("retries a timed-out transfer with the same batchId", async () => {
    await sendTransferUntilTimeout("timeout");
    await advanceTime(RECONNECT_DELAY_MS);
    expect(screen.getByText(/^The server didn't confirm the transfer/)).toBeOnTheScreen();

    await pressButton("Transfer 2 stores");

    const [firstBody, secondBody] = server.getRequests(TRANSFER_ROUTE).map(({ body }) => body);
    expect(firstBody.batchId).toEqual(expect.any(String));
    expect(secondBody).toEqual(firstBody);
  });
});
