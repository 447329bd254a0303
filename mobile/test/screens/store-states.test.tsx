import { screen, within } from "@testing-library/react-native";
import { setNetworkConnected } from "../support/fake-device";
import { createFakeServer } from "../support/fake-server";
import { createStoreFields } from "../support/fake-server/records";
import { getButton, pressButton } from "../support/interactions";
import { advanceTime, applyChange, renderApp } from "../support/render-app";

let server;
let user;
let storeId;

beforeEach(() => {
  server = createFakeServer();
  user = server.addUser({ name: "Lin Wei" });
  storeId = server.addStore(user).id;
});

const renderDetail = () => renderApp({ server, user, initialUrl: `/stores/${storeId}` });
const getChips = () => screen.getByLabelText("Status");
const queryButton = (name) => screen.queryByRole("button", { name });

function decideApplication(status, overrides = {}) {
  server.submitApplication(storeId);
  server.closeApplication(storeId, status, overrides);
}

it("shows an edit of an imported store, and undoes only the changes that were shown", async () => {
  const approvedSnapshot = { ...createStoreFields(), photoPaths: [] };
  server.updateStore(storeId, { status: "active", approvedSnapshot });
  await renderDetail();
  expect(screen.getByRole("heading", { name: "Imported" })).toBeOnTheScreen();
  expect(queryButton(/Undo changes|Stop pursuing/)).toBeNull();
  expect(screen.queryByRole("heading", { name: "Photos" })).toBeNull();

  await applyChange(() => server.editFields(storeId, { address: "2 Mill Lane" }));
  expect(getChips()).toHaveTextContent("EditedActive");
  expect(screen.getByText("Edited by Lin Wei · today 12:00")).toBeOnTheScreen();
  expect(screen.getByLabelText("Timeline")).toHaveTextContent(
    /Details edited.*12 Canal Street → 2 Mill Lane/,
  );

  await pressButton("Undo changes");
  await applyChange(() => server.addPhoto(storeId));
  expect(queryButton("Undo all changes")).toBeNull();

  await pressButton("Undo changes");
  expect(screen.getByText(/1 newer photo will be removed/)).toBeOnTheScreen();
  server.failRequests("POST /stores/:id/restore", "lostResponse");
  await pressButton("Undo all changes");
  expect(screen.getByText("Approved details restored")).toBeOnTheScreen();
  expect(getChips()).toHaveTextContent("ImportedActive");
  expect(server.stores.get(storeId)).toMatchObject(approvedSnapshot);
});

it("needs no fixing once a rejected edit is undone", async () => {
  decideApplication("approved");
  server.editFields(storeId, { name: "Dock Tea" });
  decideApplication("rejected", { reason: "Wrong name.", flaggedFields: ["name", "address"] });
  await renderDetail();

  await pressButton("Undo changes");
  await pressButton("Undo all changes");

  expect(screen.getByText(/there is nothing to fix/)).toBeOnTheScreen();
  expect(queryButton(/Edit and resubmit|marked/)).toBeNull();
});

it("checks each flag once it has changed, and keeps flags and note with the submission", async () => {
  const photoPaths = [server.addPhoto(storeId), server.addPhoto(storeId)];
  decideApplication("returned", {
    reason: "Check both.",
    submissionNote: "Their second branch.",
    flaggedFields: ["address"],
    flaggedPhotoPaths: [photoPaths[1]],
  });
  await renderDetail();
  expect(getButton("Address, marked")).toBeOnTheScreen();

  await applyChange(() => server.editFields(storeId, { address: "2 Mill Lane" }));
  expect(getButton("Address, changed")).toBeOnTheScreen();
  expect(getButton("Photo 2, marked")).toBeOnTheScreen();
  expect(screen.getAllByText("Marked")).toHaveLength(1);

  await pressButton("View what was submitted");
  const checklist = within(screen.getByLabelText("Marked for fixing"));
  expect(checklist.getAllByRole("button", { name: /marked/ })).toHaveLength(2);
  expect(screen.getByText("Their second branch.")).toBeOnTheScreen();
});

it("lists the preselected rejections first in the Stop pursuing sheet", async () => {
  decideApplication("rejected", { reason: "No licence." });
  storeId = server.addStore(user).id;
  decideApplication("returned", { reason: "Blurred photo." });
  await renderApp({ server, user, initialUrl: "/stores?filter=needsFixing" });

  await pressButton("Stop pursuing…");

  const [firstRow, secondRow] = screen.getAllByRole("checkbox");
  expect(firstRow).toBeChecked();
  expect(secondRow).not.toBeChecked();
  expect(secondRow).toHaveTextContent(/Blurred photo/);
});

it("stops pursuing a rejected store with one tap while online, and resumes it", async () => {
  decideApplication("rejected", { reason: "No licence." });
  await renderDetail();
  await applyChange(() => setNetworkConnected(false));
  expect(getButton("Stop pursuing")).toBeDisabled();
  await applyChange(() => setNetworkConnected(true));

  await pressButton("Stop pursuing");
  expect(screen.getByRole("heading", { name: "No longer pursued" })).toBeOnTheScreen();
  expect(server.stores.get(storeId).isArchived).toBe(true);

  await advanceTime();
  await pressButton("Resume");
  expect(getButton("Edit and resubmit")).toBeOnTheScreen();
  expect(server.stores.get(storeId).isArchived).toBe(false);
});
