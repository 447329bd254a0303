import { fireEvent, screen, within } from "@testing-library/react-native";
import { setNetworkConnected } from "../support/fake-device";
import { createFakeServer } from "../support/fake-server";
import { enterText, getButton, pressButton } from "../support/interactions";
import { advanceTime, applyChange, renderApp } from "../support/render-app";
import { addPhotos } from "../support/store-form";

const SUBMIT_ROUTE = "POST /stores/:id/applications";
const CHECK_ROUTE = "POST /stores/duplicate-check";
const NOTE_LABEL = "Note to the approver (optional)";

let server;
let user;

beforeEach(() => {
  server = createFakeServer();
  user = server.addUser();
});

/** Adds a store without any concern. */
function addReadyStore(name, overrides = {}) {
  const contactPhone = String(13_900_000_000 + server.stores.size);
  const { id } = server.addStore(user, { name, contactPhone, ...overrides });
  server.addPhoto(id);
  return id;
}

const addColleagueStore = (licenceNo) =>
  server.addStore(server.addUser(), { name: "Theirs", status: "active", licenceNo });
const renderDetail = (storeId) => renderApp({ server, user, initialUrl: `/stores/${storeId}` });
const getCheckbox = (name) => screen.getByRole("checkbox", { name: new RegExp(name) });
const listSubmittedNames = () =>
  [...server.stores.values()].flatMap(({ applications }) =>
    applications.map(({ snapshot }) => snapshot.name),
  );

describe("one store", () => {
  it.each(["RATE_LIMITED", "timeout"])(
    "submits with one tap when the duplicate check ends with %s",
    async (failure) => {
      server.failRequests(CHECK_ROUTE, failure, { count: Infinity });
      await renderDetail(addReadyStore("Jade Tea"));
      expect(server.getRequests(CHECK_ROUTE)).not.toEqual([]);

      await pressButton("Submit application");

      expect(listSubmittedNames()).toEqual(["Jade Tea"]);
    },
  );

  it("lists every concern, keeps the note, and submits only what was shown", async () => {
    addColleagueStore("TEST 0101");
    const { id } = server.addStore(user, { licenceNo: "test-0101", contactPhone: "13900000001" });
    await renderDetail(id);
    await pressButton("Submit application");
    expect(screen.getByText("A colleague has registered this licence number")).toBeOnTheScreen();
    expect(screen.getByText("The approver won't see the shop or its licence.")).toBeOnTheScreen();

    await enterText(NOTE_LABEL, "x".repeat(201));
    await pressButton("Submit anyway");
    expect(screen.getByText("Use at most 200 characters. This has 201.")).toBeOnTheScreen();

    await enterText(NOTE_LABEL, "Their second branch.");
    await pressButton("Cancel");
    await applyChange(() => server.editFields(id, { licenceNo: null, photoPaths: ["/photo"] }));
    await pressButton("Submit application");
    expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue("Their second branch.");

    await applyChange(() => server.editFields(id, { address: "2 Mill Lane" }));
    await pressButton("Submit");
    expect(screen.getByText("12 Canal Street → 2 Mill Lane")).toBeOnTheScreen();
    expect(listSubmittedNames()).toEqual([]);

    await advanceTime();
    await pressButton("Submit with changes");
    expect(server.stores.get(id).applications).toMatchObject([
      { submissionNote: "Their second branch.", snapshot: { address: "2 Mill Lane" } },
    ]);
  });
});

describe("several stores", () => {
  it("selects the stores without a concern, continues after a failure and retries it", async () => {
    addColleagueStore("TEST 0101");
    addReadyStore("Corner Grocers", { licenceNo: "TEST 0101" });
    server.addStore(user, { name: "Jade Tea", contactPhone: "13700000000" });
    for (const name of ["Third", "Second", "First"]) addReadyStore(name);
    await renderApp({ server, user });

    await pressButton("Submit 5 stores");
    expect(screen.getAllByRole("checkbox", { checked: true })).toHaveLength(3);
    expect(getCheckbox("Jade Tea")).toHaveTextContent(/No photos/);
    expect(getCheckbox("Corner Grocers")).toHaveTextContent(/A colleague has registered/);

    await applyChange(() => fireEvent.press(getCheckbox("Jade Tea")));
    server.failRequests(SUBMIT_ROUTE, "INTERNAL_ERROR");
    const releaseResponse = server.delayResponse(SUBMIT_ROUTE);
    await pressButton("Submit 4 applications");
    expect(screen.getByText("Submitting 2 of 4…")).toBeOnTheScreen();

    await applyChange(releaseResponse);
    expect(listSubmittedNames()).toEqual(["Jade Tea", "Third", "Second"]);
    expect(screen.getAllByText("Submitted")).toHaveLength(3);
    expect(getCheckbox("First")).toHaveTextContent(/The server had a problem/);
    expect(screen.getByRole("alert")).toHaveTextContent(
      "3 applications submitted · 1 store couldn't be submitted",
    );

    await advanceTime();
    await pressButton("Submit 1 application");
    expect(listSubmittedNames()).toEqual(["Jade Tea", "Third", "Second", "First"]);
    expect(getButton("Submit 1 store")).toBeEnabled();
  });

  it("is disabled offline, and offers a store only once it is uploaded", async () => {
    addReadyStore("Harbour Mart");
    addReadyStore("Metro Cycles");
    server.failRequests("POST /stores/:id/photos", "DATABASE_UNAVAILABLE", {
      skipCount: 1,
      count: Infinity,
    });
    await renderApp({ server, user, initialUrl: "/stores?filter=notSubmitted" });
    await pressButton(/Metro Cycles/);
    await pressButton("Edit store");
    await addPhotos(2);
    await pressButton("Save");
    await pressButton("Back");
    await applyChange(() => setNetworkConnected(false));
    expect(getButton("Submit 1 store")).toBeDisabled();
    expect(screen.getByText("You need a connection to submit stores.")).toBeOnTheScreen();

    await applyChange(() => setNetworkConnected(true));
    await pressButton("Submit 1 store");
    const sheet = within(screen.getByLabelText("Submit applications"));
    expect(sheet.getByText("1 of 2 photos uploaded")).toBeOnTheScreen();
    expect(sheet.getAllByRole("checkbox")).toHaveLength(1);

    server.clearFailures();
    await advanceTime(30_000);
    await advanceTime();
    await pressButton("Submit 2 applications");
    expect(listSubmittedNames()).toEqual(["Harbour Mart", "Metro Cycles"]);
    expect(screen.getByText("Nothing to submit")).toBeOnTheScreen();
  });

  it("renders a window of many rows, and continues behind a closed sheet until cancelled", async () => {
    const storeIds = Array.from({ length: 150 }, (_, index) => addReadyStore(`Shop ${index}`));
    await renderApp({ server, user });
    await pressButton("Submit 150 stores");
    expect(screen.getAllByRole("checkbox").length).toBeLessThan(30);

    const releaseFirstResponse = server.delayResponse(SUBMIT_ROUTE);
    await pressButton("Submit 150 applications");
    await pressButton("Close");
    await applyChange(() => server.editFields(storeIds[148], { name: "Changed elsewhere" }));
    const releaseSecondResponse = server.delayResponse(SUBMIT_ROUTE);
    await applyChange(releaseFirstResponse);
    await pressButton(/^Submit \d+ stores$/);
    await pressButton("Cancel the rest");
    await applyChange(releaseSecondResponse);

    expect(listSubmittedNames()).toEqual(["Shop 147", "Shop 149"]);
    expect(getCheckbox("Changed elsewhere")).toHaveTextContent(/edited on another device/);
    expect(getButton("Submit 147 applications")).toBeEnabled();
  });
});
