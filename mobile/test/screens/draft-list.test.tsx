import { screen } from "@testing-library/react-native";
import { fakeAsyncStorage } from "../support/fake-async-storage";
import { setNetworkConnected } from "../support/fake-device";
import { createFakeServer } from "../support/fake-server";
import { enterText, getButton, pressButton } from "../support/interactions";
import { applyChange, renderApp } from "../support/render-app";

let server;
let user;

beforeEach(() => {
  server = createFakeServer();
  user = server.addUser();
});

function openUrl(initialUrl) {
  return renderApp({ server, user, initialUrl });
}

describe("On this phone", () => {
  it("leads from Home to an unfinished form after a restart", async () => {
    const app = await openUrl("/stores/new");
    await enterText("Store name", "River Cycles");
    await app.restartApp();

    await pressButton(/1 unfinished/);
    await pressButton(/River Cycles/);

    expect(screen.getByLabelText("Store name")).toHaveDisplayValue("River Cycles");
  });

  it("does not offer to discard an unfinished edit while the list is not loaded", async () => {
    const app = await openUrl(`/stores/${server.addStore(user).id}/edit`);
    await enterText("Store name", "South Tea");
    await fakeAsyncStorage.multiRemove(fakeAsyncStorage.findKeys("/replica/"));
    server.failRequests("POST /stores/sync", "DATABASE_UNAVAILABLE", { count: Infinity });
    await app.restartApp("/stores");

    await pressButton(/South Tea/);

    expect(screen.getByLabelText("Store name")).toHaveDisplayValue("South Tea");
  });

  it("claims no status for a queued edit of a store that was transferred", async () => {
    const storeId = server.addStore(user, { status: "active" }).id;
    const app = await openUrl(`/stores/${storeId}/edit`);
    await applyChange(() => setNetworkConnected(false));
    await enterText("Store name", "South Tea");
    await pressButton("Save");
    server.transferStore(storeId, server.addUser());
    await applyChange(() => setNetworkConnected(true));

    await app.restartApp("/stores");

    expect(getButton(/South Tea/)).toHaveTextContent(/Only on this phone/);
    expect(getButton(/South Tea/)).not.toHaveTextContent(/Not submitted|Draft/);
  });

  it("lists a store that was saved offline until it has uploaded", async () => {
    const app = await openUrl(`/stores/${server.addStore(user).id}/edit`);
    await applyChange(() => setNetworkConnected(false));
    await enterText("Store name", "South Tea");
    await pressButton("Save");
    await app.restartApp("/stores");
    expect(screen.getByRole("heading", { name: "On this phone" })).toBeOnTheScreen();
    expect(getButton(/South Tea/)).toHaveTextContent(/Waiting to upload/);

    await applyChange(() => setNetworkConnected(true));

    expect(screen.queryByText("On this phone")).toBeNull();
    expect(getButton(/South Tea/)).toHaveTextContent(/Ready to submit/);
  });
});
