import { screen } from "@testing-library/react-native";
import { setNetworkConnected } from "../support/fake-device";
import { createFakeServer } from "../support/fake-server";
import { enterText, pressButton } from "../support/interactions";
import { applyChange, renderApp } from "../support/render-app";

let server;
let owner;
let storeId;

beforeEach(() => {
  server = createFakeServer();
  owner = server.addUser();
  storeId = server.addStore(owner).id;
});

async function openNoteSheet(user) {
  const app = await renderApp({ server, user, initialUrl: `/stores/${storeId}` });
  await pressButton("Add note");
  return app;
}

it("keeps a leader's over-long note in its field, asks before discarding, and queues it offline", async () => {
  for (let index = 0; index < 3; index++) server.addNote(storeId, owner, `Visit ${index}`);
  await openNoteSheet(server.addUser({ name: "Sam Okafor", roles: ["leader"] }));
  await applyChange(() => setNetworkConnected(false));
  const longText = "谈".repeat(501);

  await enterText("Note", longText);
  await pressButton("Save note");
  expect(screen.getByText("Use at most 500 characters. This has 501.")).toBeOnTheScreen();
  await pressButton("Close");
  await pressButton("Keep writing");
  expect(screen.getByLabelText("Note")).toHaveDisplayValue(longText);

  await enterText("Note", " Back on Thursday. ");
  await pressButton("Save note");
  expect(screen.getByText("Will upload when you have a signal")).toBeOnTheScreen();

  await applyChange(() => setNetworkConnected(true));
  expect(server.stores.get(storeId).notes[0].text).toBe("Back on Thursday.");
  expect(screen.getByText("Sam Okafor · today 12:00")).toBeOnTheScreen();
  expect(screen.queryByText("Visit 0")).toBeNull();
  await pressButton("Show earlier notes");
  expect(screen.getByText("Visit 0")).toBeOnTheScreen();
});

it("keeps a note that is being typed when the store is transferred", async () => {
  await openNoteSheet(owner);
  await enterText("Note", "Agreed the standard rate.");

  await applyChange(() => server.transferStore(storeId, server.addUser()));
  await pressButton("Save note");

  expect(screen.getByText("Agreed the standard rate.")).toBeOnTheScreen();
  expect(screen.getByText(/Couldn't upload/)).toBeOnTheScreen();
});

it("restores an unsaved note after a termination, until it is saved", async () => {
  const app = await openNoteSheet(owner);
  await enterText("Note", "Back on Thu");
  await app.restartApp(`/stores/${storeId}`);

  await pressButton("Finish note");
  await pressButton("Save note");
  expect(server.stores.get(storeId).notes).toMatchObject([{ text: "Back on Thu" }]);
  await pressButton("Add note");
  expect(screen.getByLabelText("Note")).toHaveDisplayValue("");
});
