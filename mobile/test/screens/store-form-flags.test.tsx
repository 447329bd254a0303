import { screen } from "@testing-library/react-native";
import { createPickedPhoto, setPickedPhotos } from "../support/fake-photos";
import { createFakeServer } from "../support/fake-server";
import { enterText, getButton, pressButton } from "../support/interactions";
import { advanceTime, renderApp } from "../support/render-app";

const NOTE_LABEL = "Note to the approver (optional)";

let server;
let app;
let storeId;

beforeEach(async () => {
  server = createFakeServer();
  const user = server.addUser();
  storeId = server.addStore(user).id;
  const [, flaggedPath] = [server.addPhoto(storeId), server.addPhoto(storeId)];
  server.submitApplication(storeId);
  server.closeApplication(storeId, "returned", {
    reason: "The address is wrong, and a photo is blurred.",
    flaggedFields: ["address"],
    flaggedPhotoPaths: [flaggedPath],
  });
  app = await renderApp({ server, user, initialUrl: `/stores/${storeId}/edit` });
});

const getLatestApplication = () => server.stores.get(storeId).applications[0];

it("checks each flagged item once it has changed, and then resubmits in one tap", async () => {
  await enterText("Address", " 12 Canal Street ");
  expect(screen.getByHintText("Marked by the approver")).toHaveAccessibleName("Address");
  expect(screen.getByText("0 of 2 marked items changed")).toBeOnTheScreen();

  await enterText("Address", "14 Canal Street");
  expect(getButton("Address, changed")).toBeOnTheScreen();
  expect(getButton("Photo 2, marked")).toBeOnTheScreen();
  expect(screen.getByText("1 of 2 marked items changed")).toBeOnTheScreen();

  setPickedPhotos([createPickedPhoto()]);
  await pressButton("Replace marked photo 2");
  await pressButton(/Take photo/);
  expect(getButton("Photo 2, changed")).toBeOnTheScreen();
  expect(getButton("Replace photo 2")).toBeOnTheScreen();

  await pressButton("Save and resubmit");
  expect(getLatestApplication()).toMatchObject({ version: 2, submissionNote: null });
});

it("keeps an over-long note across a restart, and shares the note with the confirmation", async () => {
  await enterText(NOTE_LABEL, "店".repeat(201));
  await app.restartApp(`/stores/${storeId}/edit`);
  await enterText("Address", "14 Canal Street");
  await pressButton("Save and resubmit");
  expect(screen.getByText("Use at most 200 characters. This has 201.")).toBeOnTheScreen();

  await enterText(NOTE_LABEL, "The photo is sharp.");
  await pressButton("Save and resubmit");
  expect(screen.getByText("Marked but not changed: Photo 2")).toBeOnTheScreen();
  expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue("The photo is sharp.");
  await enterText(NOTE_LABEL, "The licence itself is faded.");
  await pressButton("Cancel");
  await advanceTime();
  expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue("The licence itself is faded.");
  expect(getLatestApplication()).toMatchObject({ version: 1 });

  await pressButton("Save and resubmit");
  await advanceTime();
  await pressButton("Submit anyway");
  expect(getLatestApplication()).toMatchObject({
    submissionNote: "The licence itself is faded.",
    snapshot: { address: "14 Canal Street" },
  });
});
