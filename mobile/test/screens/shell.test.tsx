import path from "node:path";
import { canManageTeam } from "@awning/contract";
import { fireEvent, screen } from "@testing-library/react-native";
import { useFonts } from "expo-font";
import { router } from "expo-router";
import { renderRouter } from "expo-router/testing-library";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { Text } from "react-native";
import { AdaptersContext } from "../../src/adapters/adapters";
import { RoleGuard } from "../../src/components/shell/RoleGuard";
import { setNetworkConnected } from "../support/fake-device";
import { createFakeServer } from "../support/fake-server";
import { createMemoryAdapters } from "../support/memory-adapters";
import { advanceTime, applyChange, storeSession } from "../support/render-app";

jest.mock("expo-font", () => ({ ...jest.requireActual("expo-font"), useFonts: jest.fn() }));
jest.mock("expo-splash-screen");

beforeEach(() => {
  useFonts.mockReturnValue([true, null]);
  hideSplashScreen.mockClear();
});

function LeaderScreen() {
  return (
    <RoleGuard isAllowed={canManageTeam}>
      <Text>Leader content</Text>
    </RoleGuard>
  );
}

/** Renders the real routes plus `overrides`. Without `roles` the app starts signed out. */
async function openUrl(initialUrl, roles, overrides = { "(app)/leader": LeaderScreen }) {
  const server = createFakeServer();
  const adapters = createMemoryAdapters();
  if (roles) await storeSession(server, server.addUser({ roles }), adapters);
  renderRouter(
    { appDir: path.join(__dirname, "../../app"), overrides },
    { initialUrl, wrapper: (props) => <AdaptersContext value={adapters} {...props} /> },
  );
  await advanceTime();
  await advanceTime();
}

function getHeading(name) {
  return screen.getByRole("heading", { name });
}

it("sends a link to a signed-in route to Sign-in while signed out", async () => {
  await openUrl("/leader");

  expect(getHeading("Sign in")).toBeOnTheScreen();
});

it("opens a guarded route for its role, with Home below it", async () => {
  await openUrl("/leader", ["leader"]);
  expect(screen.getByText("Leader content")).toBeOnTheScreen();

  await applyChange(() => router.back());

  expect(getHeading("Home")).toBeOnTheScreen();
});

it("sends another role from a guarded route to Home", async () => {
  await openUrl("/leader", ["sales"]);

  expect(getHeading("Home")).toBeOnTheScreen();
  expect(router.canGoBack()).toBe(false);
});

it.each([
  ["sales", "My Stores", 1],
  ["approver", "Home", 0],
])("opens /stores for the role %s on the tab %s", async (role, expectedTab, expectedTabCount) => {
  await openUrl("/stores", [role], { "(app)/(tabs)/stores": () => null });

  expect(screen.getByRole("tab", { name: expectedTab })).toBeSelected();
  expect(screen.queryAllByRole("tab", { name: "My Stores" })).toHaveLength(expectedTabCount);
});

it.each([
  [["sales"], "Go to Home", "Home"],
  [undefined, "Go to sign-in", "Sign in"],
])("leaves an unknown address for the roles %j", async (roles, buttonName, expectedHeading) => {
  await openUrl("/unknown/address", roles);

  await applyChange(() => fireEvent.press(screen.getByRole("button", { name: buttonName })));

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

it("lets the user leave a screen that fails to render", async () => {
  const consoleError = jest.spyOn(console, "error").mockImplementation(() => {});
  const FailingScreen = jest.fn(() => {
    throw new Error("render failed");
  });
  await openUrl("/failing", ["sales"], { "(app)/failing": FailingScreen });
  expect(getHeading("Something went wrong")).toBeOnTheScreen();

  await applyChange(() => fireEvent.press(screen.getByRole("button", { name: "Back" })));

  expect(getHeading("Home")).toBeOnTheScreen();
  consoleError.mockRestore();
});
