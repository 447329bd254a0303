import { fireEvent, screen, within } from "@testing-library/react-native";
import { Linking, Modal, RefreshControl } from "react-native";
import { setAppState, setNetworkConnected } from "../support/fake-device";
import { createFakeServer } from "../support/fake-server";
import { enterText, getButton, pressButton } from "../support/interactions";
import { advanceTime, applyChange, renderApp } from "../support/render-app";
import { addPhotos } from "../support/store-form";

const SUBMIT_ROUTE = "POST /stores/:id/applications";
const UPLOAD_ROUTE = "POST /stores/:id/photos";
const HOUR_MS = 3_600_000;

let server;
let user;
let storeId;

beforeEach(() => {
  server = createFakeServer();
  user = server.addUser({ name: "Lin Wei" });
  storeId = server.addStore(user).id;
});

const renderDetail = (viewer = user) =>
  renderApp({ server, user: viewer, initialUrl: `/stores/${storeId}` });
const getServerStore = () => server.stores.get(storeId);
const getChips = () => screen.getByLabelText("Status");
const getTimeline = () => within(screen.getByLabelText("Timeline"));

function decideApplication(status, reason = null) {
  server.submitApplication(storeId);
  server.closeApplication(storeId, status, { reason });
}

async function saveAddressOffline() {
  await applyChange(() => setNetworkConnected(false));
  await pressButton("Edit store");
  await enterText("Address", "2 Mill Lane");
  await pressButton("Save");
}

describe("status", () => {
  it("opens without a request", async () => {
    await renderApp({ server, user, initialUrl: "/stores" });
    server.clearRequests();

    await pressButton(/North Tea House/);

    expect(screen.getByText("12 Canal Street")).toBeOnTheScreen();
    expect(screen.getByText("Lin Wei")).toBeOnTheScreen();
    expect(getButton("Submit application")).toBeEnabled();
    expect(server.getRequests("GET /stores/:id")).toEqual([]);
  });

  it("shows a decision with its reason and approver without a gesture", async () => {
    server.submitApplication(storeId);
    await renderDetail();

    await applyChange(() => server.closeApplication(storeId, "returned", { reason: "Blurred." }));

    expect(getChips()).toHaveTextContent("ReturnedDraft");
    expect(screen.getByRole("heading", { name: "Returned for changes" })).toBeOnTheScreen();
    expect(screen.getAllByText("Blurred.")).toHaveLength(2);
    expect(getTimeline().getByText(/^Ada Approver · /)).toBeOnTheScreen();
    expect(getButton("Edit and resubmit")).toBeEnabled();
  });

  it.each([
    ["foreground", () => setAppState("active")],
    [
      "pull to refresh",
      () => fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1), "refresh"),
    ],
  ])("shows a missed decision after %s", async (_trigger, refreshStore) => {
    server.submitApplication(storeId);
    await renderDetail();
    await applyChange(() => setAppState("background"));
    server.isEmittingEvents = false;
    server.closeApplication(storeId, "approved");

    await applyChange(refreshStore);

    expect(getChips()).toHaveTextContent("ApprovedActive");
  });

  it("advances the waiting time while the screen stays open", async () => {
    server.submitApplication(storeId, {
      submittedAt: new Date(Date.now() - 23.5 * HOUR_MS).toISOString(),
    });
    await renderDetail();
    expect(screen.getByText(/^Waiting 23 h · submitted/)).toBeOnTheScreen();

    jest.setSystemTime(Date.now() + HOUR_MS);
    await advanceTime(60_000);

    expect(screen.getByText(/^Waiting 24 h · overdue/)).toBeOnTheScreen();
  });

  it("shows the queue position and the review, but no position while offline", async () => {
    server.medianDecisionHours = 2.6;
    server.submitApplication(server.addStore(server.addUser()).id);
    const application = server.submitApplication(storeId);
    await renderDetail();
    expect(screen.getByText("1 ahead of it · usually decided in 3 h")).toBeOnTheScreen();

    await applyChange(() => server.setClaim(application.id, server.addUser()));
    expect(screen.getByText("Being reviewed")).toBeOnTheScreen();

    await applyChange(() => setNetworkConnected(false));
    expect(screen.queryByText(/Being reviewed|ahead of it/)).toBeNull();
    expect(screen.getByText("Waiting < 1 h")).toBeOnTheScreen();
  });

  it.each(["suspended", "closed"])("gives the reason and no action when %s", async (status) => {
    server.updateStore(storeId, { status, statusReason: "Licence expired." });
    await renderDetail();

    expect(screen.getByRole("heading", { name: `Store ${status}` })).toBeOnTheScreen();
    expect(screen.getByText("Licence expired.")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /Edit|Submit/ })).toBeNull();
  });

  it("is read-only for the owner's leader", async () => {
    await renderDetail(server.addUser({ roles: ["leader"] }));

    expect(screen.getByText("Lin Wei")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /Edit|Submit/ })).toBeNull();
  });

  it("replaces a transferred store with an explanation", async () => {
    await renderDetail();

    await applyChange(() => server.transferStore(storeId, server.addUser()));

    expect(screen.getByText("It was transferred to someone else or deleted.")).toBeOnTheScreen();
    expect(screen.queryByText("12 Canal Street")).toBeNull();
  });

  it("keeps the fields when a refresh fails", async () => {
    await renderDetail();
    server.failRequests("POST /stores/sync", "INTERNAL_ERROR", { count: Infinity });
    await applyChange(() => setAppState("active"));
    await advanceTime(10_000);
    expect(screen.getByText(/Couldn't refresh/)).toBeOnTheScreen();
    expect(screen.getByText("12 Canal Street")).toBeOnTheScreen();

    server.clearFailures();
    await pressButton("Try again");

    expect(screen.queryByText(/Couldn't refresh/)).toBeNull();
  });

  it("dials the contact's phone", async () => {
    const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(undefined);
    await renderDetail();

    await pressButton(/138 0000 0142/);

    expect(openUrl).toHaveBeenCalledWith("tel:13800000142");
  });
});

describe("actions", () => {
  beforeEach(() => void server.addPhoto(storeId));

  it("submits once for a double tap, whose second tap does not reach Withdraw", async () => {
    await renderDetail();

    fireEvent.press(getButton("Submit application"));
    fireEvent.press(getButton("Submit application"));
    await advanceTime(200);
    await pressButton("Withdraw");

    expect(server.getRequests(SUBMIT_ROUTE)).toHaveLength(1);
    expect(getTimeline().getByText("Submitted · version 1")).toBeOnTheScreen();
    expect(screen.queryByText("Withdraw this application?")).toBeNull();
  });

  it.each(["lostResponse", "lateResponse"])(
    "shows the server's state after a %s",
    async (failure) => {
      await renderDetail();
      server.isEmittingEvents = false;
      server.failRequests(SUBMIT_ROUTE, failure);

      await pressButton("Submit application");
      await advanceTime(20_000);

      expect(getChips()).toHaveTextContent("PendingDraft");
      expect(getServerStore().applications).toHaveLength(1);
    },
  );

  it("withdraws after a confirmation, and not while offline", async () => {
    const submittedAt = new Date(Date.now() - 3 * HOUR_MS).toISOString();
    server.submitApplication(storeId, { submittedAt });
    await renderDetail();
    await applyChange(() => setNetworkConnected(false));
    expect(getButton("Withdraw")).toBeDisabled();
    expect(screen.getByText("You need a connection to withdraw.")).toBeOnTheScreen();

    await applyChange(() => setNetworkConnected(true));
    await pressButton("Withdraw");
    await pressButton("Withdraw application");

    expect(getChips()).toHaveTextContent("WithdrawnDraft");
    expect(screen.getByText("Withdrawn by Lin Wei · today 12:00")).toBeOnTheScreen();
  });

  it("closes the withdrawal confirmation when the application is decided", async () => {
    server.submitApplication(storeId);
    await renderDetail();
    await pressButton("Withdraw");

    await applyChange(() => server.closeApplication(storeId, "approved"));

    expect(screen.queryByRole("button", { name: /Withdraw|Submit anyway/ })).toBeNull();
  });

  it("asks before submitting a rejected store without changes", async () => {
    decideApplication("rejected", "Licence expired.");
    await renderDetail();

    await pressButton("Submit application");
    expect(server.getRequests(SUBMIT_ROUTE)).toHaveLength(0);
    await pressButton("Submit anyway");

    expect(getTimeline().getByText("Submitted · version 2")).toBeOnTheScreen();
    expect(getTimeline().getByText("No changes")).toBeOnTheScreen();
  });

  it("asks before submitting a store that has an unfinished edit", async () => {
    await renderDetail();
    await pressButton("Edit");
    await enterText("Address", "2 Mill Lane");
    await pressButton("Back");
    await pressButton("Finish later");

    await pressButton("Submit application");

    expect(screen.getByText("You have an unfinished edit")).toBeOnTheScreen();
  });

  it("shows changes since approval, and the approved snapshot offline", async () => {
    decideApplication("approved");
    await renderDetail();

    await saveAddressOffline();
    expect(screen.getByText("Changed since approval")).toBeOnTheScreen();
    expect(screen.getByText("12 Canal Street → 2 Mill Lane")).toBeOnTheScreen();

    await pressButton("View what was submitted");
    expect(getChips()).toHaveTextContent("ApprovedVersion 1");
    expect(screen.getByText("12 Canal Street")).toBeOnTheScreen();
  });
});

describe("uploads", () => {
  it("keeps an offline edit of a transferred store, and uploads it when the store returns", async () => {
    await renderDetail();
    await saveAddressOffline();
    server.transferStore(storeId, server.addUser());
    await applyChange(() => setNetworkConnected(true));
    expect(screen.getByText("This store was transferred to someone else.")).toBeOnTheScreen();
    expect(screen.getByText("2 Mill Lane")).toBeOnTheScreen();

    await applyChange(() => server.transferStore(storeId, user));

    expect(getServerStore().address).toBe("2 Mill Lane");
  });

  it("shows the progress and disables Submit until every photo is uploaded", async () => {
    server.failRequests(UPLOAD_ROUTE, "DATABASE_UNAVAILABLE", { skipCount: 4, count: Infinity });
    await renderDetail();
    await pressButton("Edit");
    await addPhotos(9);
    await pressButton("Save");
    expect(screen.getByText("4 of 9 photos uploaded")).toBeOnTheScreen();
    expect(getButton("Submit application")).toBeDisabled();

    server.clearFailures();
    await advanceTime(30_000);

    expect(screen.getByText("Ready to submit")).toBeOnTheScreen();
    expect(getButton("Submit application")).toBeEnabled();
  });

  it.each([
    ["Retry", 9],
    ["Remove", 8],
  ])("offers %s for a rejected photo, and resends no other", async (buttonName, expectedCount) => {
    server.failRequests(UPLOAD_ROUTE, "UNSUPPORTED_MEDIA_TYPE", { skipCount: 3 });
    await renderDetail();
    await pressButton("Edit");
    await addPhotos(9);
    await pressButton("Save");
    // Uploaded photos are listed first.
    expect(screen.getByText("Couldn't upload photo 9")).toBeOnTheScreen();

    await pressButton(buttonName);

    expect(getServerStore().photoCount).toBe(expectedCount);
    expect(server.getRequests(UPLOAD_ROUTE)).toHaveLength(expectedCount + 1);
    expect(getButton("Submit application")).toBeEnabled();
  });
});

it("pages and zooms photos with buttons, and closes the viewer on system back", async () => {
  for (let count = 0; count < 3; count++) server.addPhoto(storeId);
  await renderDetail();

  await pressButton("View photo 2");
  await pressButton("Zoom in");
  expect(getButton("Zoom out")).toBeEnabled();
  await pressButton("Next photo");
  expect(screen.getByText("Photo 3 of 3")).toBeOnTheScreen();
  expect(getButton("Zoom out")).toBeDisabled();
  expect(getButton("Next photo")).toBeDisabled();

  fireEvent(screen.UNSAFE_getByType(Modal), "requestClose");
  expect(screen.queryByText("Photo 3 of 3")).toBeNull();
});
