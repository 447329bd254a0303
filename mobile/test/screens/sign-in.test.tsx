import { fireEvent, screen } from "@testing-library/react-native";
import { setNetworkConnected } from "../support/fake-device";
import { createFakeServer } from "../support/fake-server";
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
