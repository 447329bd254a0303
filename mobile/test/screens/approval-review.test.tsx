import { CLAIM_DURATION_MS } from "@awning/contract";
import { fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { describeDuplicates } from "../../src/components/approvals/review-text";
import { createFakeServer, createStoreFields } from "../support/fake-server";
import { addApprovalRoutes } from "../support/fake-server/workflow-routes";
import { enterText, getButton, pressButton } from "../support/interactions";
import { advanceTime, applyChange, renderApp } from "../support/render-app";

let server;
let approver;
let salesperson;

beforeEach(() => {
  server = createFakeServer();
  addApprovalRoutes(server);
  approver = server.addUser({ name: "Maya Chen", roles: ["approver"] });
  salesperson = server.addUser({ name: "Lin Wei" });
});

async function openPath(initialUrl) {
  await renderApp({ server, user: approver, initialUrl });
  await advanceTime();
}

function getHeadings() {
  return screen.getAllByRole("heading").map((element) => element.props.children);
}

it("shows first the suspension, then the changes since the last version and approval", async () => {
  const { id } = server.addStore(salesperson);
  server.submitApplication(id);
  server.closeApplication(id, "approved");
  server.updateStore(id, { contactName: "Zhou Min" });
  const photoPath = server.addPhoto(id);
  server.submitApplication(id);
  server.closeApplication(id, "returned", {
    reason: "Wrong house number.",
    flaggedFields: ["address"],
    flaggedPhotoPaths: [photoPath],
  });
  server.updateStore(id, { address: "21 Canal Street" });
  const application = server.submitApplication(id, { submissionNote: "They moved." });
  server.updateStore(id, { status: "suspended", statusReason: "Licence revoked." });

  await openPath(`/approvals/${application.id}`);

  expect(getHeadings().slice(2)).toEqual([
    "Since version 2",
    "Since approved version 1",
    "Photos",
    "Details",
    "Prior decisions",
  ]);
  expect(screen.getByRole("alert")).toHaveTextContent(/This store is suspended.*Licence revoked/);
  expect(screen.getAllByText("Wrong house number.")).toHaveLength(2);
  expect(screen.getAllByLabelText(/from 12 Canal Street to 21 Canal Street/)).toHaveLength(2);
  expect(screen.getByLabelText(/from Mei Lin to Zhou Min/)).toBeOnTheScreen();
  for (const text of [
    "Returned by Ada Approver · marked Address, Photo 1",
    "Marked but not changed: Photo 1",
    "“They moved.”",
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it("compares with the import, and confirms an approval over a licence match", async () => {
  server.submitApplication(server.addStore(server.addUser(), { licenceNo: "9131-AB77" }).id);
  const { id } = server.addStore(salesperson, {
    licenceNo: "9131 ab77",
    status: "active",
    approvedSnapshot: { ...createStoreFields(), photoPaths: [] },
  });
  await openPath(`/approvals/${server.submitApplication(id, { submissionNote: "Renewed." }).id}`);
  expect(getHeadings().slice(2, 4)).toEqual(["Note", "Since import"]);

  await pressButton("Approve");
  await advanceTime();
  expect(server.stores.get(id).latestApplication.status).toBe("pending");
  await pressButton("Approve anyway");

  expect(server.stores.get(id).latestApplication.status).toBe("approved");
});

it("returns with flags and a recent reason, which never replaces typed text", async () => {
  const { id } = server.addStore(salesperson);
  const photoPaths = [server.addPhoto(id), server.addPhoto(id)];
  for (const [decision, reason] of [
    ["rejected", "Not a shop."],
    ["returned", "Blurred photo."],
    ["returned", "Wrong address."],
  ]) {
    server.submitApplication(id);
    server.closeApplication(id, decision, { approverId: approver.id, reason });
  }
  await openPath(`/approvals/${server.submitApplication(id).id}`);
  await pressButton("Return");
  expect(screen.queryByRole("button", { name: "Not a shop." })).toBeNull();

  for (const name of ["Licence", "Photo 1", "Photo 2", "Address", "Photo 1"]) {
    fireEvent.press(screen.getByRole("checkbox", { name }));
  }
  await pressButton("Wrong address.");
  await pressButton("Blurred photo.");
  expect(screen.getByLabelText("Reason")).toHaveDisplayValue("Blurred photo.");
  await enterText("Reason", "Again:");
  await pressButton("Blurred photo.");
  await pressButton("Return application");

  expect(server.stores.get(id).latestApplication).toMatchObject({
    reason: "Again: Blurred photo.",
    flaggedFields: ["address", "licenceNo"],
    flaggedPhotoPaths: [photoPaths[1]],
  });
});

it("renews a claim only while the screen has focus, and releases it on leaving", async () => {
  const { id } = server.submitApplication(server.addStore(salesperson).id);
  await openPath(`/approvals/${id}`);
  await advanceTime(CLAIM_DURATION_MS);
  expect(server.getClaim(id)).toMatchObject({ approverId: approver.id });

  await applyChange(() => router.push("/change-password"));
  await advanceTime(CLAIM_DURATION_MS);
  expect(server.getClaim(id)).toBeNull();

  await applyChange(() => router.back());
  expect(server.getClaim(id)).toMatchObject({ approverId: approver.id });

  await applyChange(() => router.back());
  expect(server.getClaim(id)).toBeNull();
});

it("names another approver's claim in the queue and the detail until it expires", async () => {
  const { id } = server.submitApplication(server.addStore(salesperson).id);
  await openPath("/approvals");
  await applyChange(() => server.setClaim(id, server.addUser({ name: "Tomás Varga" })));

  await pressButton(/Tomás Varga is reviewing/);
  expect(screen.getByText("Tomás Varga is reviewing this")).toBeOnTheScreen();
  expect(getButton("Approve")).toBeEnabled();

  await advanceTime(CLAIM_DURATION_MS + 1_000);
  expect(screen.queryByText(/is reviewing/)).toBeNull();
});

it("labels only the photos that were added since the previous version", async () => {
  const { id } = server.addStore(salesperson);
  server.addPhoto(id);
  server.submitApplication(id);
  server.closeApplication(id, "returned", { reason: "Add the licence." });
  server.addPhoto(id);

  await openPath(`/approvals/${server.submitApplication(id).id}`);

  expect(screen.getAllByRole("button", { name: /View photo/ })).toHaveLength(2);
  expect(screen.getAllByText("New")).toHaveLength(1);
});

it.each([
  ["active", "approved", "An active store of another salesperson"],
  ["active", "none", "An active store of another salesperson (imported)"],
  ["closed", "rejected", "A closed store of another salesperson (latest application rejected)"],
])(
  "describes a duplicate with the statuses %s and %s",
  (storeStatus, applicationStatus, expectedSubject) => {
    const duplicate = { matchedFields: ["photoPaths"], storeStatus, applicationStatus };
    expect(describeDuplicates([duplicate])).toBe(`${expectedSubject} has the same photo.`);
  },
);

it("describes equal matches in one line", () => {
  const createDuplicate = (matchedFields, applicationStatus, isSameOwner) => ({
    matchedFields,
    storeStatus: "draft",
    applicationStatus,
    isSameOwner,
  });
  const duplicates = [
    createDuplicate(["photoPaths", "name", "address"], "rejected", true),
    ...Array(9).fill(createDuplicate(["contactPhone"], "none", false)),
  ];
  expect(describeDuplicates(duplicates).split("\n")).toEqual([
    "A rejected store of the same salesperson has the same photo, name and address.",
    "At least 9 draft stores of other salespeople (imported) have the same phone.",
  ]);
  expect(describeDuplicates(duplicates.slice(-2))).toMatch(/^2 draft stores/);
});
