import { fireEvent, screen } from "@testing-library/react-native";
import { setNetworkConnected } from "../support/fake-device";
import { createFakeServer } from "../support/fake-server";
import { enterText, pressButton } from "../support/interactions";
import { advanceTime, applyChange, renderApp } from "../support/render-app";
import { fillStoreForm } from "../support/store-form";

const CHECK_ROUTE = "POST /stores/duplicate-check";

let server;
let user;

beforeEach(() => {
  server = createFakeServer();
  user = server.addUser();
});

const renderNewForm = () => renderApp({ server, user, initialUrl: "/stores/new" });
const addColleagueStore = (fields) =>
  server.addStore(server.addUser(), { status: "active", ...fields });
const listWarnings = () =>
  screen
    .queryAllByText(/You can still save/)
    .map(({ props }) => props.children.replace(" You can still save.", ""));

it("names the user's matching stores offline, repeats that above Save, and still saves", async () => {
  server.addStore(user, { name: "Lotus Bakery", contactPhone: "13900000777", licenceNo: "L-7" });
  server.addStore(user, { name: "Lotus Bakery", contactPhone: "13900000777" });
  server.addStore(user, { name: "Park Kiosk", licenceNo: "9131 TEST-02" });
  server.addStore(user, { name: "JADÉ flowers", address: "4, Mill Lane" });
  await renderNewForm();
  await applyChange(() => setNetworkConnected(false));
  await enterText("Licence number", "L-7");
  expect(listWarnings()).toEqual([]);

  await fillStoreForm();
  await enterText("Licence number", "９１３１test02");

  expect(listWarnings()).toEqual([
    "Same name and address as your store JADÉ flowers.",
    "Same phone as your store Lotus Bakery and 1 other.",
    "Same licence number as your store Park Kiosk.",
  ]);
  expect(
    screen.getByText("Possible duplicate: licence number, name, address and phone"),
  ).toBeOnTheScreen();
  await pressButton("Save");
  await applyChange(() => setNetworkConnected(true));
  expect(server.stores.size).toBe(5);
});

it("checks colleagues' stores once typing pauses, and keeps a warning only with its value", async () => {
  addColleagueStore({ contactPhone: "13900000777", licenceNo: "9131 TEST-02" });
  await renderNewForm();
  await enterText("Store name", "Jade Flowers");
  await enterText("Contact phone", "139 0000");
  expect(server.getRequests(CHECK_ROUTE)).toEqual([]);

  await enterText("Contact phone", "+86 139 0000 0777");
  for (const text of ["9131test", "9131test0", "9131test02"]) {
    fireEvent.changeText(screen.getByLabelText("Licence number"), text);
    await advanceTime(300);
  }
  await advanceTime();
  await advanceTime();
  expect(server.getRequests(CHECK_ROUTE)).toHaveLength(2);
  expect(listWarnings()).toEqual([
    "A colleague has registered this phone number.",
    "A colleague has registered this licence number.",
  ]);

  server.failRequests(CHECK_ROUTE, "RATE_LIMITED");
  fireEvent.changeText(screen.getByLabelText("Licence number"), "9131test03");
  expect(listWarnings()).toEqual(["A colleague has registered this phone number."]);
  await advanceTime();
  await advanceTime();
  expect(listWarnings()).toEqual(["A colleague has registered this phone number."]);
  expect(screen.queryByRole("alert")).toBeNull();
});

it("saves without waiting for the check, and shows its match afterwards", async () => {
  addColleagueStore({ licenceNo: "9131 TEST-02" });
  await renderNewForm();
  await fillStoreForm();
  const releaseResponse = server.delayResponse(CHECK_ROUTE);
  fireEvent.changeText(screen.getByLabelText("Licence number"), "9131test02");

  await pressButton("Save and add another");
  expect(server.stores.size).toBe(2);
  await applyChange(releaseResponse);

  expect(
    screen.getByText("Saved. A colleague has registered this licence number."),
  ).toBeOnTheScreen();
});

it("drops the warning and the concern about a colleague's photo once it is removed", async () => {
  const { id } = server.addStore(user, { name: "Jade Flowers", contactPhone: "13900000777" });
  addColleagueStore({ photoPaths: [server.addPhoto(id)] });
  server.addPhoto(id);
  server.submitApplication(id);
  server.closeApplication(id, "returned", { reason: "That is another store's photo." });
  await renderApp({ server, user, initialUrl: `/stores/${id}/edit` });
  await advanceTime();
  expect(listWarnings()).toEqual(["A colleague has registered this photo."]);

  await pressButton("Remove photo 1");
  expect(listWarnings()).toEqual([]);
  await pressButton("Save and resubmit");

  expect(server.stores.get(id).applications).toHaveLength(2);
});
