import { fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { fakeAsyncStorage } from "../support/fake-async-storage";
import { setNetworkConnected } from "../support/fake-device";
import { createPickedPhoto, setPickedPhotos } from "../support/fake-photos";
import { createFakeServer } from "../support/fake-server";
import { enterText, getButton, pressButton } from "../support/interactions";
import { applyChange, renderApp } from "../support/render-app";
import { addPhotos } from "../support/store-form";
import draftsVersion2 from "../sync/fixtures/drafts-version-2.json";

let server;
let user;
let storeId;

beforeEach(() => {
  server = createFakeServer();
  user = server.addUser({ id: draftsVersion2.userId });
  storeId = server.addStore(user).id;
});

const getServerStore = () => server.stores.get(storeId);
const setConnected = (isConnected) => applyChange(() => setNetworkConnected(isConnected));

async function renderForm() {
  const app = await renderApp({ server, user, initialUrl: "/stores" });
  await pressButton(/North Tea House/);
  await pressButton("Edit store");
  return app;
}

async function saveAddressOffline() {
  await setConnected(false);
  await enterText("Address", "2 Mill Lane");
  await pressButton("Save");
}

function returnApplication() {
  server.submitApplication(storeId);
  server.closeApplication(storeId, "returned", { reason: "Check the address." });
}

it("asks only about the field that both sides changed, and resets a choice that became outdated", async () => {
  await renderForm();
  await enterText("Contact name", "Zhou Min");
  await saveAddressOffline();
  server.editFields(storeId, { address: "9 Dock Road", contactPhone: "13900000777" });
  await setConnected(true);
  const selectLocalValue = () =>
    applyChange(() =>
      fireEvent.press(screen.getByRole("radio", { name: "This phone: 2 Mill Lane" })),
    );
  expect(screen.getAllByRole("radio")).toHaveLength(2);
  expect(getButton("Submit application")).toBeDisabled();

  await selectLocalValue();
  await applyChange(() => server.editFields(storeId, { address: "1 Quay" }));
  expect(screen.getByRole("radio", { name: "Other device: 1 Quay" })).toBeOnTheScreen();
  expect(getButton("Keep selected")).toBeDisabled();
  await selectLocalValue();
  await pressButton("Keep selected");

  expect(getServerStore()).toMatchObject({
    address: "2 Mill Lane",
    contactName: "Zhou Min",
    contactPhone: "13900000777",
  });
  expect(getButton("Submit application")).toBeEnabled();
});

it("updates untouched fields of an open form, and asks before submitting a change that it missed", async () => {
  server.addPhoto(storeId);
  returnApplication();
  await renderForm();
  await enterText("Address", "2 Mill Lane");
  await applyChange(() =>
    server.editFields(storeId, { contactName: "Zhou Min", name: "Dock Tea" }),
  );
  expect(screen.getByLabelText("Contact name")).toHaveDisplayValue("Zhou Min");

  server.isEmittingEvents = false;
  server.editFields(storeId, { contactName: "Wen Zhao" });
  await pressButton("Save and resubmit");
  expect(screen.getByText("Zhou Min → Wen Zhao")).toBeOnTheScreen();
  expect(getServerStore().applications).toHaveLength(1);

  await applyChange(() => server.addPhoto(storeId));
  await pressButton("Submit with changes");
  expect(screen.getByText("1 added")).toBeOnTheScreen();
  await pressButton("Submit with changes");
  expect(getServerStore().applications[0]).toMatchObject({
    version: 2,
    snapshot: { name: "Dock Tea", address: "2 Mill Lane", contactName: "Wen Zhao" },
  });
  expect(getButton("Withdraw")).toBeOnTheScreen();
});

it("uploads an edit that a pending application blocked once that application is returned", async () => {
  await renderForm();
  await saveAddressOffline();
  server.submitApplication(storeId);
  await setConnected(true);
  expect(screen.getByText(/upload once the application is decided or withdrawn/)).toBeOnTheScreen();

  await applyChange(() => server.closeApplication(storeId, "returned", { reason: "Blurred." }));

  expect(screen.queryByText("Couldn't upload")).toBeNull();
  expect(getServerStore().address).toBe("2 Mill Lane");
});

it("opens the unfinished edit of a transferred store with its cause, and saves it as a new store", async () => {
  await renderForm();
  await enterText("Address", "2 Mill Lane");
  await addPhotos(1);
  await pressButton("Back");
  await pressButton("Finish later");
  await pressButton("Back");
  await applyChange(() => server.transferStore(storeId, server.addUser()));

  await pressButton(/Can't be saved now/);
  expect(screen.getByLabelText("Address")).toHaveDisplayValue("2 Mill Lane");
  expect(screen.getByText(/^This store was transferred to someone else\./)).toBeOnTheScreen();
  await pressButton("Save as new store");
  await pressButton("Create store");

  expect([...server.stores.values()]).toMatchObject([
    { id: storeId, address: "12 Canal Street" },
    { ownerId: user.id, name: "North Tea House", address: "2 Mill Lane", photoCount: 1 },
  ]);
  expect(getButton("Submit application")).toBeOnTheScreen();
});

it("saves a queued edit of a store that a restored backup lacks as a new store", async () => {
  const app = await renderForm();
  await saveAddressOffline();
  server.stores.clear();
  await setConnected(true);
  await pressButton("Retry");
  expect(screen.getByText("This store no longer exists.")).toBeOnTheScreen();

  await pressButton("Save as new store");
  await pressButton("Create store");

  const [store] = server.stores.values();
  expect(store).toMatchObject({ name: "North Tea House", address: "2 Mill Lane" });
  expect(app.getPathname()).toBe(`/stores/${store.id}`);
});

it("lists a queued deletion, undoes it, and asks before it destroys another device's changes", async () => {
  async function deleteStore() {
    await pressButton("Delete store");
    await pressButton("Delete");
  }
  await renderForm();
  await setConnected(false);
  await deleteStore();
  await pressButton(/Waiting to be deleted/);
  await pressButton("Keep store");
  await pressButton("Edit store");
  await deleteStore();
  await applyChange(() => router.navigate("/"));
  await pressButton(/1 to delete/);

  server.editFields(storeId, { address: "9 Dock Road" });
  server.addPhoto(storeId);
  await setConnected(true);
  await pressButton(/Couldn't delete/);
  expect(
    screen.getByText("This store has changes from another device: address, 1 photo."),
  ).toBeOnTheScreen();
  expect(screen.getByText("Choose “Keep store” before you submit.")).toBeOnTheScreen();
  await pressButton("Delete anyway");
  await pressButton("Delete");

  expect(server.stores.size).toBe(0);
  expect(screen.getByText("No stores yet")).toBeOnTheScreen();
});

it("keeps a note on an absent store readable until it is discarded", async () => {
  const [key, noteDraft] = Object.entries(draftsVersion2.entries).find(([, draft]) => draft.notes);
  fakeAsyncStorage.entries.set(key, JSON.stringify(noteDraft));
  await renderApp({ server, user, initialUrl: "/stores" });

  await pressButton(/Couldn't upload 1 note/);
  expect(screen.getByText("Call first.")).toBeOnTheScreen();
  await pressButton("Discard");
  await pressButton("Discard note");

  expect(fakeAsyncStorage.findKeys("Drafts/")).toEqual([]);
});

it("replaces a photo in its position", async () => {
  const photoPaths = [server.addPhoto(storeId), server.addPhoto(storeId)];
  await renderForm();
  setPickedPhotos([createPickedPhoto()]);

  await pressButton("Replace photo 1");
  await pressButton(/Take photo/);
  await pressButton("Save");

  expect(getServerStore().photoPaths).toEqual([
    expect.not.stringContaining(photoPaths[0]),
    photoPaths[1],
  ]);
});
