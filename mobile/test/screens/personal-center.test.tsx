import { userListSchema } from "@awning/contract";
import { fireEvent, screen } from "@testing-library/react-native";
import { Image } from "expo-image";
import { setNetworkConnected } from "../support/fake-device";
import { createFakeServer } from "../support/fake-server";
import { enterText, getButton, pressButton } from "../support/interactions";
import { applyChange, renderApp } from "../support/render-app";

const PASSWORD_ROUTE = "POST /auth/password";
const NEW_PASSWORD = "harbour-walk-42";

let server;
let user;

beforeEach(() => {
  server = createFakeServer();
  user = server.addUser({ name: "Lin Wei", phone: "13900001001", roles: ["leader", "sales"] });
  server.addRoute("GET /directory", () =>
    userListSchema.parse({ items: [...server.users.values()] }),
  );
});

describe("Me", () => {
  it("shows the profile, with initials when there is no avatar", async () => {
    await renderApp({ server, user, initialUrl: "/me" });

    for (const text of [
      "LW",
      "Lin Wei",
      "Salesperson, Team leader",
      "E1001",
      "East",
      "139 0000 1001",
    ]) {
      expect(screen.getByText(text, { includeHiddenElements: text === "LW" })).toBeOnTheScreen();
    }
  });

  it("loads a replaced avatar from a new URL", async () => {
    Object.assign(user, { avatarUrl: `/users/${user.id}/avatar`, avatarVersion: "first" });
    await renderApp({ server, user, initialUrl: "/me" });
    const getAvatarUri = () => screen.UNSAFE_getByType(Image).props.source.uri;
    expect(getAvatarUri()).toContain(`${user.avatarUrl}?version=first&`);

    user.avatarVersion = "second";
    await applyChange(() => server.emitEvent("sync:required", {}));

    expect(getAvatarUri()).toContain(`${user.avatarUrl}?version=second&`);
  });

  it("signs out only after confirmation", async () => {
    await renderApp({ server, user, initialUrl: "/me" });
    await pressButton("Sign Out");
    expect(screen.queryByText(/not uploaded/)).toBeNull();
    await pressButton("Cancel");
    expect(server.getRequests("POST /auth/logout")).toHaveLength(0);

    await pressButton("Sign Out");
    await pressButton("Sign out");

    expect(screen.getByLabelText("Work username")).toBeOnTheScreen();
    expect(server.getRequests("POST /auth/logout")).toHaveLength(1);
  });

  it("states how many drafts are not uploaded before signing out", async () => {
    let app = await renderApp({ server, user, initialUrl: "/stores/new" });
    for (const nextUrl of ["/stores/new", "/me"]) {
      await enterText("Store name", "North Tea");
      app = await app.restartApp(nextUrl);
    }

    await pressButton("Sign Out");

    expect(
      screen.getByText(/^2 drafts are not uploaded yet.*need a connection to sign in/),
    ).toBeOnTheScreen();
  });
});

describe("Change Password", () => {
  let app;

  beforeEach(async () => {
    app = await renderApp({ server, user, initialUrl: "/me" });
    await pressButton("Change Password");
  });

  async function fillForm({
    current = user.password,
    password = NEW_PASSWORD,
    confirmation = password,
  } = {}) {
    await enterText("Current password", current);
    await enterText("New password", password);
    await enterText("Confirm new password", confirmation);
  }

  function pressReturnKey() {
    fireEvent(screen.getByLabelText("Confirm new password"), "submitEditing");
  }

  it("shows each rule's error and sends no request while the form is invalid", async () => {
    for (const [values, expectedMessage] of [
      [{ current: "" }, "Enter your password."],
      [{ password: "short12" }, "Use 8–32 characters."],
      [{ password: "lettersonly" }, "Use at least one letter and one digit."],
      [{ password: user.password }, /differs from your current one/],
      [{ confirmation: "harbour-walk-43" }, /doesn't match/],
    ]) {
      await fillForm(values);
      await pressButton("Change password");
      expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    }
    expect(server.getRequests(PASSWORD_ROUTE)).toHaveLength(0);

    await enterText("New password", "harbour-walk-43");
    expect(screen.queryByText(/doesn't match/)).toBeNull();
  });

  it("sends one request for a double submit, comparing passwords after normalisation", async () => {
    await fillForm({ password: "caf\u00e9-latte-7", confirmation: "cafe\u0301-latte-7" });

    await applyChange(() => {
      pressReturnKey();
      fireEvent.press(getButton("Change password"));
    });

    expect(server.getRequests(PASSWORD_ROUTE)).toHaveLength(1);
    expect(user.password).toBe("caf\u00e9-latte-7");
    expect(screen.getByText("Password changed")).toBeOnTheScreen();
    expect(app.getPathname()).toBe("/me");
  });

  it("shows a wrong current password inline and keeps the session and the input", async () => {
    await fillForm({ current: "wrong-password-1" });
    await pressButton("Change password");
    expect(screen.getByText("This isn't your current password.")).toBeOnTheScreen();

    await enterText("Current password", user.password);
    await pressButton("Change password");

    expect(user.password).toBe(NEW_PASSWORD);
  });

  it("says that the password may be set when the response is lost", async () => {
    server.failRequests(PASSWORD_ROUTE, "lostResponse");
    await fillForm();

    await pressButton("Change password");

    expect(screen.getByText(/the new one is already set/)).toBeOnTheScreen();
  });

  it("is disabled offline, with the reason", async () => {
    await fillForm();
    await applyChange(() => setNetworkConnected(false));

    await applyChange(pressReturnKey);

    expect(getButton("Change password")).toBeDisabled();
    expect(screen.getByText(/need a connection to change your password/)).toBeOnTheScreen();
    expect(screen.queryByText(/didn't answer/)).toBeNull();
  });
});

describe("Directory", () => {
  const renderDirectory = () => renderApp({ server, user, initialUrl: "/directory" });

  beforeEach(() => {
    server.addUser({
      name: "Tomás Varga",
      teamName: "Risk",
      roles: ["approver"],
      phone: "13800000142",
      email: "tomas@awning.test",
    });
    server.addUser({ name: "欧阳明", teamName: "West", phone: "", email: "" });
  });

  it("groups people by team and searches by name, team, role, phone and e-mail", async () => {
    await renderDirectory();

    for (const [queryText, expectedHeadings] of [
      ["", ["East", "Risk", "West"]],
      [" varga TOMAS", ["Risk"]],
      ["阳", ["West"]],
      ["east", ["East"]],
      ["Approver", ["Risk"]],
      ["team lead", ["East"]],
      ["west sales", ["West"]],
      ["son", ["No matches"]],
      ["138-0000 0142", ["Risk"]],
      ["Tomas@awning.test ", ["Risk"]],
      ["awning", ["No matches"]],
      ["%", ["No matches"]],
    ]) {
      await enterText("Search people", queryText);
      const headings = screen.getAllByRole("heading").map((heading) => heading.props.children);
      expect(headings).toEqual(["Directory", ...expectedHeadings]);
    }
  });

  it("renders only the visible rows of 2,000 people, and finds the last one", async () => {
    for (let index = 1; index <= 2000; index++) server.addUser({ name: `Person ${index}x` });
    await renderDirectory();
    expect(screen.getAllByText(/^Person /).length).toBeLessThan(50);

    await enterText("Search people", "2000x");

    expect(screen.getByText(/^Person /)).toHaveTextContent("Person 2000x");
  });

  it("offers no contact action for an empty phone and e-mail", async () => {
    await renderDirectory();

    await pressButton(/欧阳明/);

    expect(screen.getAllByText("Not provided")).toHaveLength(2);
    expect(screen.queryByRole("button", { name: /Call|Phone|E-mail/ })).toBeNull();
  });

  it("shows a failed first load as an error, and the cached list after an offline restart", async () => {
    server.failRequests("GET /directory", "FORBIDDEN");
    const app = await renderApp({ server, user, initialUrl: "/me" });
    await pressButton("Directory");
    expect(screen.getByText("Couldn't load this")).toBeOnTheScreen();
    server.clearFailures();
    await pressButton("Try again");

    await applyChange(() => setNetworkConnected(false));
    await app.restartApp("/directory");

    expect(screen.getByText("Tomás Varga")).toBeOnTheScreen();
  });
});
