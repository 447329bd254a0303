import { HOUR_MS } from "@awning/contract";
import { fireEvent, screen } from "@testing-library/react-native";
import { setNetworkConnected } from "../support/fake-device";
import { createFakeServer, HttpError } from "../support/fake-server";
import { enterText, pressButton } from "../support/interactions";
import { applyChange, renderApp } from "../support/render-app";

const LOGIN_ROUTE = "POST /auth/login";

let server;
let user;

beforeEach(() => {
  server = createFakeServer();
  user = server.addUser({ username: "lin.wei", name: "Lin Wei" });
});

async function submitCredentials(username, password) {
  fireEvent.changeText(screen.getByLabelText("Work username"), username);
  fireEvent.changeText(screen.getByLabelText("Password"), password);
  await applyChange(() => fireEvent.press(screen.getByRole("button", { name: "Sign in" })));
}

it("opens Home, ignoring the username's case and surrounding spaces", async () => {
  await renderApp({ server });

  await submitCredentials(" Lin.Wei ", user.password);

  expect(screen.getByRole("heading", { name: "Home" })).toBeOnTheScreen();
  expect(screen.getByText(/^Lin Wei · East/)).toBeOnTheScreen();
});

it("shows field errors and sends no request while fields are empty", async () => {
  await renderApp({ server });

  await submitCredentials(" ", "");

  expect(screen.getByText("Enter your username.")).toBeOnTheScreen();
  expect(screen.getByText("Enter your password.")).toBeOnTheScreen();
  expect(server.getRequests(LOGIN_ROUTE)).toHaveLength(0);
});

it.each([
  ["INVALID_CREDENTIALS", /Wrong username or password/],
  ["ACCOUNT_LOCKED", /locked/],
  ["ACCOUNT_DEACTIVATED", /deactivated/],
  ["RATE_LIMITED", /Too many attempts/],
  ["networkError", /No network/],
])("explains %s and keeps the input", async (failure, expectedMessage) => {
  server.failRequests(LOGIN_ROUTE, failure);
  await renderApp({ server });

  await submitCredentials(user.username, user.password);

  expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage);
  expect(screen.getByLabelText("Work username")).toHaveDisplayValue(user.username);
  expect(screen.getByRole("button", { name: "Sign in" })).toBeEnabled();
});

it("announces a lock when it starts, and then its remaining time by the server's clock", async () => {
  server.clockOffsetMs = -48 * HOUR_MS;
  await renderApp({ server });

  for (const [code, remainingMs, expectedMessage] of [
    ["INVALID_CREDENTIALS", 900_500, /now locked. Try again in 15 minutes/],
    ["ACCOUNT_LOCKED", 150_000, /is locked. Try again in 3 minutes/],
    ["ACCOUNT_LOCKED", 0, /Try again in 1 minute or/],
  ]) {
    const lockedUntil = new Date(Date.now() + server.clockOffsetMs + remainingMs).toISOString();
    server.addRoute(LOGIN_ROUTE, () => Promise.reject(new HttpError(code, { lockedUntil })), {
      isPublic: true,
    });
    await submitCredentials(user.username, "wrong-password");
    expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage);
  }
});

it("asks for a new password instead of a temporary one, also after a restart from a link", async () => {
  user.isPasswordTemporary = true;
  let app = await renderApp({ server });
  await submitCredentials(user.username, user.password);
  expect(screen.getByLabelText("Current password")).toHaveDisplayValue(user.password);

  app = await app.restartApp("/stores/new");
  expect(app.getPathname()).toBe("/new-password");
  expect(screen.getByLabelText("Current password")).toHaveDisplayValue("");
  await pressButton("Sign out");
  await submitCredentials(user.username, user.password);
  await enterText("New password", "harbour-walk-42");
  await enterText("Confirm new password", "harbour-walk-42");
  await pressButton("Change password");
  expect(user.password).toBe("harbour-walk-42");
  expect(screen.getByRole("heading", { name: "Home" })).toBeOnTheScreen();

  await applyChange(() => setNetworkConnected(false));
  await app.restartApp();
  expect(screen.getByRole("heading", { name: "Home" })).toBeOnTheScreen();
});

it("ignores Return while a request is in flight", async () => {
  const releaseResponse = server.delayResponse(LOGIN_ROUTE);
  await renderApp({ server });

  await submitCredentials(user.username, "wrong-password");
  await applyChange(() => fireEvent(screen.getByLabelText("Password"), "submitEditing"));
  await applyChange(releaseResponse);

  expect(server.getRequests(LOGIN_ROUTE)).toHaveLength(1);
});

it("returns to Sign-in with the reason when the session expires, and signs in again", async () => {
  await renderApp({ server, user });

  await applyChange(() => server.expireSessions());
  expect(await screen.findByText(/session has expired/, {}, { timeout: 10_000 })).toBeOnTheScreen();

  await submitCredentials(user.username, user.password);
  expect(screen.getByRole("heading", { name: "Home" })).toBeOnTheScreen();
});

it("shows no saved-data banner to a user who is signed out", async () => {
  setNetworkConnected(false);
  await renderApp({ server });

  expect(screen.getByRole("heading", { name: "Sign in" })).toBeOnTheScreen();
  expect(screen.queryByText(/showing saved data/)).toBeNull();
});
