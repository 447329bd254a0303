import { screen } from "@testing-library/react-native";
import { Linking, Platform } from "react-native";
import { createPickedPhoto, fakeImagePicker, setPhotoPermission } from "../support/fake-photos";
import { createFakeServer } from "../support/fake-server";
import { enterText, pressButton } from "../support/interactions";
import { renderApp } from "../support/render-app";
import { addPhotos } from "../support/store-form";

const RETAKE_TITLE = "Take that photo again";

let server;
let user;
let storeId;

beforeEach(() => {
  server = createFakeServer();
  user = server.addUser();
  storeId = server.addStore(user).id;
});

const renderForm = (path = `${storeId}/edit`) =>
  renderApp({ server, user, initialUrl: `/stores/${path}` });

async function terminateBehindCamera(app) {
  await enterText("Store name", "Jade Flowers");
  fakeImagePicker.launchCameraAsync.mockReturnValue(new Promise(() => {}));
  await pressButton("Add photo");
  await pressButton(/Take photo/);
  return app.restartApp();
}

it("links to Settings when access is denied, and still opens the library and saves", async () => {
  const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
  setPhotoPermission(false);
  await renderForm();

  await addPhotos(1, /Take photo/);
  expect(screen.getByText("Camera access is off")).toBeOnTheScreen();
  await pressButton("Open Settings");
  expect(openSettings).toHaveBeenCalledTimes(1);

  const code = Platform.select({
    android: "ERR_USER_REJECTED_PERMISSIONS",
    ios: "ERR_MISSING_CAMERA_PERMISSION",
  });
  fakeImagePicker.launchImageLibraryAsync.mockRejectedValueOnce(
    Object.assign(new Error(), { code }),
  );
  await addPhotos(1);
  expect(screen.getByText("Photo access is off")).toBeOnTheScreen();

  await addPhotos(1);
  await pressButton("Save");
  expect(fakeImagePicker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
  expect(server.stores.get(storeId).photoCount).toBe(1);
  expect(server.errorReports).toEqual([]);
});

it("reopens the form once, and asks for a retake, after the process ended behind the camera", async () => {
  const app = await terminateBehindCamera(await renderForm("new"));
  expect(screen.getByLabelText("Store name")).toHaveDisplayValue("Jade Flowers");
  expect(screen.getByText(RETAKE_TITLE)).toBeOnTheScreen();

  await addPhotos(1, /Take photo/);
  expect(screen.queryByText(RETAKE_TITLE)).toBeNull();

  expect((await app.restartApp()).getPathname()).toBe("/");
});

it("reopens the form with the photo if the picker kept its result", async () => {
  fakeImagePicker.getPendingResultAsync.mockResolvedValue({ assets: [createPickedPhoto()] });
  await terminateBehindCamera(await renderForm());
  expect(screen.queryByText(RETAKE_TITLE)).toBeNull();

  await pressButton("Save");

  expect(server.stores.get(storeId)).toMatchObject({ name: "Jade Flowers", photoCount: 1 });
});
