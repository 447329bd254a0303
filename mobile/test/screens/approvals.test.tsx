import { HOUR_MS } from "@awning/contract";
import { fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { REQUEST_TIMEOUT_MS } from "../../src/api/client";
import { setNetworkConnected } from "../support/fake-device";
import { createFakeServer } from "../support/fake-server";
import { addApprovalRoutes } from "../support/fake-server/workflow-routes";
import { enterText, getButton, pressButton } from "../support/interactions";
import { advanceTime, applyChange, renderApp } from "../support/render-app";

const DECISION_ROUTE = "POST /applications/:id/decision";
const RECONNECT_DELAY_MS = 5_000;

let server;
let approver;
let salesperson;

beforeEach(() => {
  server = createFakeServer();
  addApprovalRoutes(server);
  approver = server.addUser({ name: "Maya Chen", roles: ["sales", "approver"] });
  salesperson = server.addUser({ name: "Lin Wei" });
});

function addApplication(name, overrides = {}, owner = salesperson) {
  return server.submitApplication(server.addStore(owner, { name }).id, overrides);
}

function getPastTimestamp(hourCount) {
  return new Date(Date.now() - hourCount * HOUR_MS).toISOString();
}

async function openApprovals(application = undefined) {
  const initialUrl = application ? `/approvals/${application.id}` : "/approvals";
  const app = await renderApp({ server, user: approver, initialUrl });
  await advanceTime();
  return app;
}

function getStoreNames() {
  return screen.getAllByText(/^Store \w+$/).map((element) => element.props.children);
}

describe("queue", () => {
  it("lists pending applications oldest first and updates live", async () => {
    const { storeId } = addApplication("Store B", { submittedAt: getPastTimestamp(3) });
    addApplication("Store A", { submittedAt: getPastTimestamp(5) });
    await openApprovals();
    expect(getStoreNames()).toEqual(["Store A", "Store B"]);

    await applyChange(() => {
      addApplication("Store C");
      server.closeApplication(storeId, "withdrawn");
    });

    expect(getStoreNames()).toEqual(["Store A", "Store C"]);
  });

  it("advances the waiting hours and labels an overdue row", async () => {
    addApplication("Store A", { submittedAt: getPastTimestamp(23.5) });
    await openApprovals();
    expect(getButton(/Store A/)).toHaveTextContent(/Lin Wei.*23 h/);
    expect(screen.queryByText("Overdue")).toBeNull();

    jest.setSystemTime(Date.now() + HOUR_MS);
    await advanceTime(60_000);

    expect(getButton(/Store A/)).toHaveTextContent(/Overdue.*24 h/);
  });

  it("opens Done on the latest 20 in ascending order and loads earlier ones", async () => {
    for (let index = 1; index <= 22; index++) {
      const { storeId } = addApplication(`Store ${index}`);
      server.closeApplication(storeId, "approved", { approverId: approver.id });
    }
    await openApprovals();
    await applyChange(() => fireEvent.press(screen.getByRole("tab", { name: "Done" })));
    expect(getStoreNames().slice(0, 2)).toEqual(["Store 3", "Store 4"]);
    expect(getButton(/Store 22/)).toHaveTextContent(/submitted \w+ \d\d:\d\d.*Decided \w+ \d/);

    await pressButton("Show earlier");

    expect(getStoreNames()).toEqual(expect.arrayContaining(["Store 1", "Store 2", "Store 3"]));
    expect(screen.queryByText("Show earlier")).toBeNull();
  });

  it("shows a failed load as an error, not as an empty queue", async () => {
    server.failRequests("GET /approvals", "INTERNAL_ERROR", { count: Infinity });
    await openApprovals();
    await advanceTime(5_000);
    expect(screen.queryByText("Nothing to review")).toBeNull();

    server.clearFailures();
    await pressButton("Try again");

    expect(screen.getByText("Nothing to review")).toBeOnTheScreen();
  });

  it("opens a row of the cached queue offline and disables the decisions", async () => {
    addApplication("Store A");
    const app = await openApprovals();
    await applyChange(() => setNetworkConnected(false));
    await app.restartApp("/approvals");

    await pressButton(/Store A/);

    expect(screen.getByText("You need a connection to decide.")).toBeOnTheScreen();
    for (const name of ["Reject", "Return", "Approve"]) expect(getButton(name)).toBeDisabled();
  });

  it.each(["/approvals", "/approvals/1"])("denies other roles access to %s", async (initialUrl) => {
    const user = server.addUser({ roles: ["sales", "leader"] });

    const app = await renderApp({ server, user, initialUrl });

    expect(app.getPathname()).toBe("/");
    expect(server.getRequests().filter(({ route }) => route.includes(" /app"))).toEqual([]);
  });
});

describe("deciding", () => {
  it("opens the following application, then the skipped one, then the queue", async () => {
    const [first, second, third] = ["A", "B", "C"].map((name) => addApplication(`Store ${name}`));
    const app = await openApprovals(second);

    for (const expectedPath of [`/approvals/${third.id}`, `/approvals/${first.id}`, "/approvals"]) {
      await pressButton("Approve");
      await advanceTime();
      expect(app.getPathname()).toBe(expectedPath);
    }
    expect(screen.getByText("Nothing to review")).toBeOnTheScreen();
  });

  it("decides once for repeated taps, also when one reaches the next application", async () => {
    const [first, second] = ["A", "B"].map((name) => addApplication(`Store ${name}`));
    const app = await openApprovals(first);

    fireEvent.press(getButton("Approve"));
    fireEvent.press(getButton("Approve"));
    await screen.findByRole("heading", { name: "Store B" });
    await pressButton("Approve");

    expect(app.getPathname()).toBe(`/approvals/${second.id}`);
    expect(server.getRequests(DECISION_ROUTE)).toHaveLength(1);
  });

  it("does not navigate if the approver left during the request", async () => {
    const [application] = ["A", "B"].map((name) => addApplication(`Store ${name}`));
    const app = await openApprovals(application);
    const releaseResponse = server.delayResponse(DECISION_ROUTE);
    await pressButton("Approve");

    await applyChange(() => router.back());
    await applyChange(releaseResponse);

    expect(app.getPathname()).toBe("/");
  });

  it.each([
    [" 👍👍👍 ", "3 of 200", "Give a reason of 5–200 characters."],
    ["𠮷".repeat(201), "201 of 200", "Use at most 200 characters. This has 201."],
  ])("counts code points and blocks invalid reason %#", async (reason, counter, expectedError) => {
    await openApprovals(addApplication("Store A"));
    await pressButton("Reject");

    await enterText("Reason", reason);
    await pressButton("Reject application");

    expect(screen.getByText(counter)).toBeOnTheScreen();
    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(server.getRequests(DECISION_ROUTE)).toEqual([]);
  });

  it("keeps a separate reason for each decision, also after a failed request", async () => {
    const application = addApplication("Store A");
    await openApprovals(application);
    server.failRequests(DECISION_ROUTE, "INTERNAL_ERROR");
    await pressButton("Return");
    await enterText("Reason", "Blurred photo");
    await pressButton("Return application");
    expect(screen.getByText("The server had a problem. Try again.")).toBeOnTheScreen();

    await pressButton("Close");
    await pressButton("Reject");
    expect(screen.getByLabelText("Reason")).toHaveDisplayValue("");
    await pressButton("Close");
    await pressButton("Return");
    await pressButton("Return application");

    expect(server.stores.get(application.storeId).latestApplication).toMatchObject({
      status: "returned",
      reason: "Blurred photo",
    });
  });

  it.each([
    ["sheet", () => undefined],
    ["screen", () => router.back()],
  ])("reports a request that fails after its %s was closed", async (_, navigate) => {
    await openApprovals(addApplication("Store A"));
    server.failRequests(DECISION_ROUTE, "timeout");
    await pressButton("Return");
    await enterText("Reason", "Blurred photo");
    await pressButton("Return application");
    await pressButton("Close");
    await applyChange(navigate);

    await advanceTime(REQUEST_TIMEOUT_MS);

    expect(
      screen.getByText("The server didn't confirm your decision. (Store A)"),
    ).toBeOnTheScreen();
  });

  it("treats a committed decision whose response was lost as a success", async () => {
    const app = await openApprovals(addApplication("Store A"));
    server.failRequests(DECISION_ROUTE, "lostResponse");

    await pressButton("Approve");

    expect(screen.getByText("Approved: Store A")).toBeOnTheScreen();
    expect(app.getPathname()).toBe("/approvals");
  });

  it.each([
    ["lateResponse", "Back to Approvals"],
    ["timeout", "Approve"],
  ])("shows the true state after the failure %s", async (failure, expectedButton) => {
    await openApprovals(addApplication("Store A"));
    server.isEmittingEvents = false;
    server.failRequests(DECISION_ROUTE, failure);

    await pressButton("Approve");
    await advanceTime(REQUEST_TIMEOUT_MS);
    await advanceTime(RECONNECT_DELAY_MS);

    expect(getButton(expectedButton)).toBeEnabled();
    expect(screen.queryByText("Already decided by another approver")).toBeNull();
  });

  it("explains why the submitter cannot decide", async () => {
    await openApprovals(addApplication("Store A", {}, approver));

    expect(screen.getByText(/^You submitted this/)).toBeOnTheScreen();
    expect(getButton("Approve")).toBeDisabled();
  });

  it("explains why an approver who has become the owner cannot decide", async () => {
    const application = addApplication("Store A");
    await openApprovals(application);

    await applyChange(() => server.transferStore(application.storeId, approver));

    expect(screen.getByText(/^You own this store/)).toBeOnTheScreen();
    expect(getButton("Approve")).toBeDisabled();
  });
});

describe.each([
  ["rejected", "Already decided by another approver", /^Rejected by Ada Approver/],
  ["withdrawn", "This application was withdrawn", "It no longer needs a decision."],
])("an application that is %s meanwhile", (status, expectedTitle, expectedMessage) => {
  let application;

  beforeEach(() => {
    application = addApplication("Store A");
  });

  function closeApplication() {
    server.closeApplication(application.storeId, status);
  }

  function expectOutcome() {
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Approve" })).toBeNull();
    expect(screen.queryByText(/Couldn't/)).toBeNull();
  }

  it("shows the outcome after a 409 response to the decision", async () => {
    await openApprovals(application);
    server.isEmittingEvents = false;
    closeApplication();

    await pressButton("Approve");

    expectOutcome();
  });

  it("shows the outcome when the live event arrives, and closes the reason sheet", async () => {
    await openApprovals(application);
    await pressButton("Return");

    await applyChange(closeApplication);
    await advanceTime();

    expectOutcome();
    expect(screen.queryByLabelText("Reason")).toBeNull();
  });

  it("shows the outcome for a link, and continues to the next application", async () => {
    closeApplication();
    const nextApplication = addApplication("Store B");
    approver.pendingApprovalCount = 1;
    const app = await openApprovals(application);
    expectOutcome();

    await advanceTime();
    await pressButton("Next pending application");

    expect(app.getPathname()).toBe(`/approvals/${nextApplication.id}`);
  });
});
