import { screen } from "@testing-library/react-native";
import { useFonts } from "expo-font";
import { router } from "expo-router";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { setNetworkConnected } from "../support/fake-device";
import { createFakeServer } from "../support/fake-server";
import { pressButton } from "../support/interactions";
import { applyChange, renderApp } from "../support/render-app";

jest.mock("expo-font", () => ({ ...jest.requireActual("expo-font"), useFonts: jest.fn() }));
jest.mock("expo-splash-screen");
jest.mock("../../src/components/directory/DirectoryList", () => ({
  DirectoryList() {
    throw new Error("render failed");
  },
}));

let server;

beforeEach(() => {
  server = createFakeServer();
  useFonts.mockReturnValue([true, null]);
  hideSplashScreen.mockClear();
});

/** Without `roles` the app starts signed out. */
function openUrl(initialUrl, roles) {
  return renderApp({ server, user: roles && server.addUser({ roles }), initialUrl });
}

function getHeading(name) {
  return screen.getByRole("heading", { name });
}

it("sends a link to a signed-in route to Sign-in while signed out", async () => {
  await openUrl("/team-stores");

  expect(getHeading("Sign in")).toBeOnTheScreen();
});

it("opens a guarded route for its role, with Home below it", async () => {
  await openUrl("/team-stores", ["leader"]);
  expect(getHeading("Team Stores")).toBeOnTheScreen();

  await applyChange(() => router.back());

  expect(getHeading("Home")).toBeOnTheScreen();
});

it("sends another role from a guarded route to Home", async () => {
  await openUrl("/team-stores", ["sales"]);

  expect(getHeading("Home")).toBeOnTheScreen();
  expect(router.canGoBack()).toBe(false);
});

it.each([
  ["sales", "My Stores", 1],
  ["approver", "Home", 0],
])("opens /stores for the role %s on the tab %s", async (role, expectedTab, expectedTabCount) => {
  await openUrl("/stores", [role]);

  expect(screen.getByRole("tab", { name: expectedTab })).toBeSelected();
  expect(screen.queryAllByRole("tab", { name: "My Stores" })).toHaveLength(expectedTabCount);
});

it.each([
  [["sales"], "Go to Home", "Home"],
  [undefined, "Go to sign-in", "Sign in"],
])("leaves an unknown address for the roles %j", async (roles, buttonName, expectedHeading) => {
  await openUrl("/unknown/address", roles);

  await pressButton(buttonName);

  expect(getHeading(expectedHeading)).toBeOnTheScreen();
});

it("shows the offline banner until the network returns", async () => {
  await openUrl("/", ["sales"]);

  await applyChange(() => setNetworkConnected(false));
  expect(screen.getByText("Offline – showing saved data")).toBeOnTheScreen();

  await applyChange(() => setNetworkConnected(true));
  expect(screen.queryByText("Offline – showing saved data")).toBeNull();
});

it("hides the splash screen although a font failed to load", async () => {
  useFonts.mockReturnValue([false, new Error("font download failed")]);

  await openUrl("/");

  expect(getHeading("Sign in")).toBeOnTheScreen();
  expect(hideSplashScreen).toHaveBeenCalled();
});

it("reports a screen that fails to render, and lets the user leave it", async () => {
  const consoleError = jest.spyOn(console, "error").mockImplementation(() => {});
  await openUrl("/directory", ["sales"]);
  expect(getHeading("Something went wrong")).toBeOnTheScreen();
  expect(server.errorReports).toMatchObject([{ source: "render", message: "render failed" }]);

  await pressButton("Back");

  expect(getHeading("Home")).toBeOnTheScreen();
  consoleError.mockRestore();
});
