import { createHash } from "node:crypto";
import { APP_REDIRECT_URI, profileSchema } from "@awning/contract";
import { fireEvent, screen } from "@testing-library/react-native";
import { openAuthSessionAsync } from "expo-web-browser";
import { redirectSystemPath } from "../../app/+native-intent";
import { createFakeServer } from "../support/fake-server";
import { advanceTime, renderApp } from "../support/render-app";

jest.mock("expo-web-browser", () => ({ openAuthSessionAsync: jest.fn() }));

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

beforeEach(() => {
  jest
    .mocked(openAuthSessionAsync)
    .mockReset()
    .mockResolvedValue({ type: "success", url: `${APP_REDIRECT_URI}?code=code-1` });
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

it("opens one auth session on a double tap and redeems its code with the verifier", async () => {
  const server = createOidcServer();
  const app = await renderApp({ server });
  fireEvent.press(queryButton());
  fireEvent.press(queryButton());
  await advanceTime();

  expect(openAuthSessionAsync).toHaveBeenCalledTimes(1);
  const { searchParams } = new URL(jest.mocked(openAuthSessionAsync).mock.calls[0][0]);
  const [{ body }] = server.getRequests(EXCHANGE_ROUTE);
  expect(body.code).toBe("code-1");
  expect(searchParams.get("codeChallenge")).toBe(
    createHash("sha256").update(body.codeVerifier).digest("base64url"),
  );
  expect(app.getPathname()).toBe("/");
  expect(queryButton()).toBeNull();
});

it("does not report an expired code as a wrong password", async () => {
  const server = createOidcServer();
  server.failRequests(EXCHANGE_ROUTE, "INVALID_CREDENTIALS");
  await renderApp({ server });
  fireEvent.press(queryButton());
  await advanceTime();
  expect(screen.getByText("Company sign-in took too long. Try again.")).toBeOnTheScreen();
});

it.each([
  [`${APP_REDIRECT_URI}?code=code-1`, false, null],
  ["exp://127.0.0.1:8081/--/company-sign-in?error=OIDC_CANCELLED", false, null],
  [`${APP_REDIRECT_URI}?code=code-1`, true, "/"],
  ["awning://stores", false, "awning://stores"],
])("maps the system link %s (initial: %s) to %s", (path, initial, expectedPath) => {
  expect(redirectSystemPath({ path, initial })).toBe(expectedPath);
});
