import { fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { fakeAsyncStorage } from "../support/fake-async-storage";
import { setNetworkConnected } from "../support/fake-device";
import { createFakeServer } from "../support/fake-server";
import { enterText, getButton, pressButton } from "../support/interactions";
import { advanceTime, applyChange, renderApp } from "../support/render-app";
import { addPhotos, fillStoreForm } from "../support/store-form";

let server;
let user;

beforeEach(() => {
  server = createFakeServer();
  user = server.addUser({ name: "Lin Wei" });
});

const renderNewForm = () => renderApp({ server, user, initialUrl: "/stores/new" });
const renderEditForm = (storeId, viewer = user) =>
  renderApp({ server, user: viewer, initialUrl: `/stores/${storeId}/edit` });
const getServerStores = () => [...server.stores.values()];

describe("new store", () => {
  it("saves once for a double tap, whose second tap does not reach Submit", async () => {
    await renderNewForm();
    await fillStoreForm(" Jade Flowers ");

    fireEvent.press(getButton("Save"));
    fireEvent.press(getButton("Save"));
    await advanceTime(200);
    await pressButton("Submit application");

    expect(getServerStores()).toMatchObject([
      { name: "Jade Flowers", contactPhone: "13900000777", licenceNo: null, applications: [] },
    ]);
    await pressButton("Back");
    expect(screen.getByRole("heading", { name: "Home" })).toBeOnTheScreen();
  });

  it("shows errors from the first Save until they are corrected", async () => {
    await renderNewForm();
    await enterText("Contact phone", "138 0000 01");
    expect(screen.getByText("9 of 11")).toBeOnTheScreen();
    expect(screen.queryByRole("alert")).toBeNull();

    await pressButton("Save");
    expect(screen.getAllByRole("alert")).toHaveLength(6);
    expect(screen.getByText("Enter all 11 digits.")).toBeOnTheScreen();

    await enterText("Contact phone", "138 0000-0142");
    expect(screen.getByLabelText("Contact phone")).not.toHaveProp("maxLength");
    expect(screen.queryByText("Enter all 11 digits.")).toBeNull();
    expect(getServerStores()).toEqual([]);
  });

  it("keeps only the district after Save and add another", async () => {
    await renderNewForm();
    await fillStoreForm();
    await addPhotos(1);

    await pressButton("Save and add another");

    expect(screen.getByLabelText("Store name")).toHaveDisplayValue("");
    expect(getButton("District")).toHaveAccessibilityValue({ text: "Old Town" });
    await fillStoreForm("River Cycles");
    await pressButton("Save");
    expect(getServerStores()).toMatchObject([
      { name: "Jade Flowers", photoCount: 1 },
      { name: "River Cycles", photoCount: 0 },
    ]);
  });

  it("explains that the administrator has added no districts", async () => {
    server.config.districts = [];
    await renderNewForm();
    expect(screen.getByText("There are no districts yet")).toBeOnTheScreen();

    server.config.districts = ["Harbour"];
    await pressButton("Check again");

    expect(screen.queryByText("There are no districts yet")).toBeNull();
  });

  it("denies access to an approver", async () => {
    user.roles = ["approver"];
    expect((await renderNewForm()).getPathname()).toBe("/");
  });
});

describe("unsaved input", () => {
  it("survives session expiry, and is offered on the next new form", async () => {
    await renderNewForm();
    await enterText("Store name", "Jade Flowers");

    await applyChange(() => server.expireSessions());
    await advanceTime(5_000);
    await enterText("Work username", user.username);
    await enterText("Password", user.password);
    await pressButton("Sign in");
    await applyChange(() => router.navigate("/stores/new"));
    await pressButton("Continue that store");

    expect(screen.getByLabelText("Store name")).toHaveDisplayValue("Jade Flowers");
  });

  it.each([
    ["Finish later", 1],
    ["Discard", 0],
  ])("asks on back, and %s leaves %i unfinished forms", async (buttonName, expectedCount) => {
    const app = await renderApp({ server, user, initialUrl: "/stores" });
    await pressButton("Add store");
    await enterText("Store name", "Jade Flowers");

    await applyChange(() => router.back());
    await pressButton(buttonName);

    expect(app.getPathname()).toBe("/stores");
    expect(screen.queryAllByText("Jade Flowers")).toHaveLength(expectedCount);
  });

  it("does not ask when the form is back at its starting values", async () => {
    const app = await renderNewForm();
    await enterText("Store name", "J");
    await enterText("Store name", "");

    await pressButton("Back");

    expect(app.getPathname()).toBe("/");
  });

  it("does not ask when a resumed edit is undone after the store changed elsewhere", async () => {
    const { id, name } = server.addStore(user);
    const app = await renderEditForm(id);
    await enterText("Store name", "Jade Flowers");
    await applyChange(() => server.updateStore(id, { address: "4 Mill Lane", revision: 2 }));
    await app.restartApp(`/stores/${id}/edit`);
    await enterText("Store name", name);

    await pressButton("Back");

    expect(screen.queryByText("Leave without saving?")).toBeNull();
  });

  it("stays in the form when storage is full, on Save and on back", async () => {
    await renderNewForm();
    fakeAsyncStorage.capacityBytes = 0;
    await fillStoreForm();

    await pressButton("Save");
    expect(screen.getByText(/Couldn't save on this phone/)).toBeOnTheScreen();
    await pressButton("Back");
    expect(screen.getByText(/will be lost if you leave/)).toBeOnTheScreen();
    await pressButton("Keep editing");

    fakeAsyncStorage.capacityBytes = Infinity;
    await pressButton("Save");
    expect(getServerStores()).toMatchObject([{ name: "Jade Flowers" }]);
  });
});

describe("photos", () => {
  it("enforces MAX_PHOTO_COUNT when the picker ignores it, and replaces a photo at the limit", async () => {
    await renderNewForm();

    await addPhotos(11);
    expect(screen.getByText("You can add up to 9 photos.")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Add photo" })).toBeNull();

    await pressButton("Remove photo 3");
    expect(screen.getByText("8 of 9")).toBeOnTheScreen();
    await addPhotos(1, /Take photo/);
    expect(screen.getByText("9 of 9")).toBeOnTheScreen();
  });
});

describe("existing store", () => {
  it("deletes after a confirmation and returns to the list", async () => {
    server.addStore(user);
    await renderApp({ server, user, initialUrl: "/stores" });
    await pressButton(/North Tea House/);
    await pressButton("Edit");

    await pressButton("Delete store");
    expect(getServerStores()).toHaveLength(1);
    await pressButton("Delete");

    expect(getServerStores()).toEqual([]);
    expect(screen.getByText("No stores yet")).toBeOnTheScreen();
  });

  it("denies access while an application is pending", async () => {
    const { id } = server.addStore(user);
    server.submitApplication(id);
    await renderEditForm(id);

    expect(screen.getByText(/Withdraw the application to edit it/)).toBeOnTheScreen();
    expect(screen.queryByLabelText("Store name")).toBeNull();
  });

  it("denies access to the owner's leader", async () => {
    await renderEditForm(server.addStore(user).id, server.addUser({ roles: ["leader"] }));

    expect(screen.getByText("Only Lin Wei can edit this store.")).toBeOnTheScreen();
    expect(screen.queryByLabelText("Store name")).toBeNull();
  });

  it.each([
    [/waiting for approval/, (id) => server.submitApplication(id)],
    [/transferred to someone else/, (id) => server.transferStore(id, server.addUser())],
  ])("keeps the input and disables Save when the store becomes %s", async (reason, changeStore) => {
    const { id } = server.addStore(user);
    await renderEditForm(id);
    await enterText("Address", "2 Mill Lane");

    await applyChange(() => changeStore(id));

    expect(screen.getByText(reason)).toBeOnTheScreen();
    expect(screen.getByLabelText("Address")).toHaveDisplayValue("2 Mill Lane");
    expect(getButton("Save")).toBeDisabled();
  });
});

describe("resubmission", () => {
  let storeId;
  const getApplications = () => server.stores.get(storeId).applications;

  beforeEach(async () => {
    storeId = server.addStore(user).id;
    server.submitApplication(storeId);
    server.closeApplication(storeId, "returned", { reason: "The address is wrong." });
    await renderApp({ server, user, initialUrl: `/stores/${storeId}` });
    await pressButton("Edit and resubmit");
  });

  it("shows the reason and the earlier value of each changed field, and no Delete", async () => {
    await enterText("Address", "2 Mill Lane");
    await enterText("Contact phone", "138 0000 0142");

    expect(screen.getByText("Returned by Ada Approver")).toBeOnTheScreen();
    expect(screen.getByText("The address is wrong.")).toBeOnTheScreen();
    expect(screen.getByText(/^Changed/)).toHaveTextContent("Changed. It was 12 Canal Street");
    expect(screen.queryByRole("button", { name: "Delete store" })).toBeNull();
  });

  it("submits after the fields and photos are uploaded", async () => {
    await enterText("Address", "2 Mill Lane");
    await addPhotos(2);

    await pressButton("Save and resubmit");

    expect(screen.getByText("Submitted · version 2")).toBeOnTheScreen();
    expect(screen.getByText("12 Canal Street → 2 Mill Lane")).toBeOnTheScreen();
    expect(screen.getByText("2 added")).toBeOnTheScreen();
  });

  it("asks first if nothing changed", async () => {
    await pressButton("Save and resubmit");
    expect(getApplications()).toHaveLength(1);

    await pressButton("Submit anyway");
    expect(getApplications()).toHaveLength(2);
  });

  it("does not submit if the user leaves during the upload", async () => {
    const releaseResponse = server.delayResponse("PUT /stores");
    await enterText("Address", "2 Mill Lane");
    await pressButton("Save and resubmit");

    await pressButton("Back");
    await applyChange(releaseResponse);

    expect(screen.getByText("Saved, not submitted yet")).toBeOnTheScreen();
    expect(getApplications()).toHaveLength(1);
  });

  it("offers only Save while offline", async () => {
    await applyChange(() => setNetworkConnected(false));

    expect(getButton("Save and resubmit")).toBeDisabled();
    expect(screen.getByText(/You need a connection to resubmit/)).toBeOnTheScreen();
    expect(getButton("Save")).toBeEnabled();
  });
});
