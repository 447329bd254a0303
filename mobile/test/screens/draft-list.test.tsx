import { screen } from "@testing-library/react-native";
import { fakeAsyncStorage } from "../support/fake-async-storage";
import { setAppState, setNetworkConnected } from "../support/fake-device";
import { createFakeServer } from "../support/fake-server";
import { enterText, getButton, pressButton } from "../support/interactions";
import { applyChange, renderApp } from "../support/render-app";
import { fillStoreForm } from "../support/store-form";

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
  it("navigates from Home to an unfinished form after a restart", async () => {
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

  it("shows no status for a queued edit of a store that was transferred", async () => {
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

  it("keeps drafts readable without the sales role, and uploads them when it returns", async () => {
    const cause = /^Your role no longer lets you add or change stores/;
    const app = await openUrl("/stores/new");
    await applyChange(() => setNetworkConnected(false));
    await fillStoreForm("Jade Flowers");
    await pressButton("Save and add another");
    await enterText("Store name", "River Cycles");
    await app.restartApp();
    user.roles = ["approver"];
    await applyChange(() => setNetworkConnected(true));
    expect(screen.getByText(cause)).toBeOnTheScreen();

    await pressButton(/River Cycles/);
    expect(screen.getByLabelText("Store name")).toHaveDisplayValue("River Cycles");
    expect(getButton("Save")).toBeDisabled();
    await pressButton("Back");
    await pressButton("Finish later");
    await pressButton(/Jade Flowers/);
    expect(screen.getByText("4 Mill Lane")).toBeOnTheScreen();
    expect(screen.getByText(cause)).toBeOnTheScreen();

    user.roles = ["sales"];
    await applyChange(() => setAppState("active"));
    expect([...server.stores.values()]).toMatchObject([{ name: "Jade Flowers" }]);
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
