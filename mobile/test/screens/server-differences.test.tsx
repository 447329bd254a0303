import { HOUR_MS } from "@awning/contract";
import { screen } from "@testing-library/react-native";
import { setNetworkConnected } from "../support/fake-device";
import { createFakeServer } from "../support/fake-server";
import { addNotificationRoutes } from "../support/fake-server/notification-routes";
import { applyChange, renderApp } from "../support/render-app";

let server;
let user;

beforeEach(() => {
  server = createFakeServer();
  user = server.addUser();
});

it.each([
  [-48, 0, "Waiting < 1 h"],
  [720, 26, "Waiting 26 h · overdue"],
])(
  "uses a server clock that is %i h ahead, also after an offline restart",
  async (offsetHours, ageHours, expectedText) => {
    server.clockOffsetMs = offsetHours * HOUR_MS;
    const submittedAt = new Date(Date.now() + (offsetHours - ageHours) * HOUR_MS).toISOString();
    server.submitApplication(server.addStore(user).id, { submittedAt });
    const app = await renderApp({ server, user, initialUrl: "/stores" });
    expect(screen.getByText(expectedText)).toBeOnTheScreen();

    await applyChange(() => setNetworkConnected(false));
    await app.restartApp("/stores");

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByText(/^Updated \d\d:\d\d$/)).toBeOnTheScreen();
  },
);

it("skips an unknown notification type, and asks for an update if the list is unreadable", async () => {
  const notifyUser = addNotificationRoutes(server);
  notifyUser(user, { type: "reminder", title: "Unknown type" });
  notifyUser(user, { title: "Known type" });
  await renderApp({ server, user, initialUrl: "/notifications" });
  expect(screen.getByText(/ type$/)).toHaveTextContent("Known type");

  server.addRoute("GET /notifications", () => ({ entries: [] }));
  await applyChange(() => server.emitEvent("sync:required"));

  expect(screen.getByText(/^Update Awning/)).toBeOnTheScreen();
  expect(screen.getByText("Known type")).toBeOnTheScreen();
  expect(screen.queryByText(/Offline/)).toBeNull();
});
