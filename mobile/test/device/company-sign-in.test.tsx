import { createHash } from "node:crypto";
import { APP_REDIRECT_URI, profileSchema } from "@awning/contract";
import { fireEvent, screen } from "@testing-library/react-native";
import { Linking, Platform } from "react-native";
import { redirectSystemPath } from "../../app/+native-intent";
import { createFakeServer } from "../support/fake-server";
import {
  fakeWebBrowser,
  getOpenedUrls,
  leaveBrowser,
  redirectToApp,
  resetWebBrowser,
  sendSystemLink,
} from "../support/fake-web-browser";
import { pressButton } from "../support/interactions";
import { advanceTime, applyChange, renderApp } from "../support/render-app";

jest.mock(
  "expo-web-browser/build/ExpoWebBrowser",
  () => require("../support/fake-web-browser").fakeWebBrowser,
);

const EXCHANGE_ROUTE = "POST /auth/company/exchange";

function queryButton() {
  return screen.queryByRole("button", { name: "Company sign-in" });
}

function createOidcServer() {
  const server = createFakeServer();
  const user = server.addUser();
  server.addRoute("GET /auth/methods", () => ({ isCompanySignInEnabled: true }), {
    isPublic: true,
  });
  server.addRoute(
    EXCHANGE_ROUTE,
    () => ({ token: server.createSession(user), user: profileSchema.parse(user) }),
    { isPublic: true },
  );
  return server;
}

function createReturnLink(query = "code=code-1") {
  return `${getOpenedUrls()[0].searchParams.get("redirectUri")}?${query}`;
}

function expectSignedIn(server) {
  const [{ body }, ...otherRequests] = server.getRequests(EXCHANGE_ROUTE);
  expect(otherRequests).toEqual([]);
  expect(body.code).toBe("code-1");
  expect(getOpenedUrls().map(({ searchParams }) => searchParams.get("codeChallenge"))).toEqual([
    createHash("sha256").update(body.codeVerifier).digest("base64url"),
  ]);
  expect(screen.getByRole("heading", { name: "Home" })).toBeOnTheScreen();
}

beforeEach(() => {
  resetWebBrowser();
  // expo-router's testing library disconnects the router from the system's links.
  jest.requireMock("expo-linking").addEventListener = Linking.addEventListener;
});

it("hides the button when the server has no provider", async () => {
  await renderApp({ server: createFakeServer() });
  expect(screen.getByLabelText("Work username")).toBeOnTheScreen();
  expect(queryButton()).toBeNull();
});

it("shows the button once the server becomes reachable", async () => {
  const server = createOidcServer();
  server.setReachable(false);
  await renderApp({ server });
  expect(queryButton()).toBeNull();
  server.setReachable(true);
  await advanceTime(5_000);
  expect(queryButton()).toBeOnTheScreen();
});

it("opens one auth session on a double tap and redeems its code once", async () => {
  const server = createOidcServer();
  await renderApp({ server });
  fireEvent.press(queryButton());
  fireEvent.press(queryButton());
  await advanceTime();

  await applyChange(() => redirectToApp(createReturnLink()));

  expectSignedIn(server);
  expect(
    fakeWebBrowser.openAuthSessionAsync.mock.calls.map(([, , options]) => options),
  ).toMatchObject(Platform.select({ android: [], ios: [{ preferEphemeralSession: true }] }));
});

it.each([
  ["code=expired", /took too long/],
  ["error=LATER_ERROR", /unavailable right now/],
])("explains the return link %s", async (query, expectedMessage) => {
  const server = createOidcServer();
  server.failRequests(EXCHANGE_ROUTE, "INVALID_CREDENTIALS");
  await renderApp({ server });
  await pressButton("Company sign-in");

  await applyChange(() => redirectToApp(createReturnLink(query)));

  expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage);
});

it("accepts a link after the user left the browser, unless iOS reported a cancellation", async () => {
  const server = createOidcServer();
  await renderApp({ server });
  await pressButton("Company sign-in");
  await applyChange(leaveBrowser);
  expect(screen.getByRole("alert")).toHaveTextContent(
    Platform.select({ android: /isn't finished/, ios: /cancelled/ }),
  );

  await applyChange(() => sendSystemLink(createReturnLink()));

  if (Platform.OS === "android") expectSignedIn(server);
  else expect(server.getRequests(EXCHANGE_ROUTE)).toEqual([]);
});

it("ignores a link that it did not ask for, and signs in from one that restarts the app", async () => {
  const server = createOidcServer();
  const launchFromLink = (path, adapters = undefined) =>
    renderApp({ server, adapters, initialUrl: redirectSystemPath({ path, initial: true }) });
  const app = await launchFromLink(`${APP_REDIRECT_URI}?code=foreign`);
  await pressButton("Company sign-in");

  app.unmount();
  await launchFromLink(createReturnLink(), app.adapters);

  expectSignedIn(server);
  // Ends the auth session in the library's module state, which a real restart discards.
  await applyChange(leaveBrowser);
});

it.each([
  [`${APP_REDIRECT_URI}?code=code-1`, false, null],
  ["exp://127.0.0.1:8081/--/company-sign-in?error=OIDC_CANCELLED", false, null],
  [`${APP_REDIRECT_URI}?code=code-1`, true, "/"],
  ["awning://stores", false, "awning://stores"],
])("maps the system link %s (initial: %s) to %s", (path, initial, expectedPath) => {
  expect(redirectSystemPath({ path, initial })).toBe(expectedPath);
});
