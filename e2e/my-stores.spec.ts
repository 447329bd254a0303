import { expect, signIn, test } from "./support/fixtures";
import { getButton, getStoreRow, openMyStores } from "./support/store-pages";

test("acceptance check 1: a new salesperson sees No stores yet with a New store button", async ({
  staff,
  openApp,
}) => {
  const page = await openApp(staff.salesperson);

  await page.getByRole("button", { name: "My Stores" }).click();

  await expect(page.getByRole("heading", { name: "No stores yet" })).toBeVisible();
  await page.getByTestId("own-store-list").getByRole("button", { name: "New store" }).click();
  await expect(page).toHaveURL("/stores/new");
});

test("acceptance check 7: a salesperson has no team or approval screens and no access to others' stores", async ({
  staff: { salesperson, teammate },
  openApp,
}) => {
  const store = await teammate.api.createStore();
  const page = await openApp(salesperson);

  await expect(page.getByRole("button", { name: "My Stores" })).toBeVisible();
  await expect(page.getByRole("button", { name: /Team Stores|Approvals/ })).toHaveCount(0);
  for (const path of ["/approvals", "/team-stores"]) {
    await page.goto(path);
    await expect(page).toHaveURL("/");
    await expect(page.getByRole("heading", { name: "Home" })).toBeVisible();
  }

  for (const query of ["", `?ownerId=${teammate.id}`, `?q=${store.contactPhone}`]) {
    expect((await salesperson.api.get(`/stores${query}`)).body.items).toEqual([]);
  }
  expect((await salesperson.api.get(`/stores/${store.id}`)).status).toBe(404);
  expect((await salesperson.api.get("/stores?scope=team")).status).toBe(403);
});

test("a decision changes Home and the row with no gesture", async ({
  staff: { salesperson, approver },
  openApp,
}) => {
  const firstApplication = await salesperson.api.createPendingApplication({ name: "Lotus Bakery" });
  const secondApplication = await salesperson.api.createPendingApplication({ name: "Fresh Mart" });
  const page = await openApp(salesperson);
  const pendingFigure = page.getByRole("button", { name: "Waiting for approval" });
  await expect(pendingFigure).toHaveAccessibleName(/ 2 of 2 stores/);

  await approver.api.decideApplication(firstApplication, "returned", "Retake the licence photo.");

  await expect(pendingFigure).toHaveAccessibleName(/ 1 of 2 stores/);
  await expect(page.getByRole("button", { name: "Lotus Bakery" })).toContainText(
    "Retake the licence photo.",
  );
  await expect(page.getByRole("button", { name: "Notifications, 1 unread" })).toHaveCount(2);

  await pendingFigure.click();
  await expect(getStoreRow(page, "Fresh Mart")).toContainText("Pending");
  await approver.api.decideApplication(secondApplication, "approved");

  await expect(getStoreRow(page, "Fresh Mart")).toHaveAccessibleName(
    /Status changed.*Approved Active/,
  );
  await expect(page.getByRole("radio", { name: "Pending, 0" })).toBeChecked();
});

test("Home names an overnight approval until it is opened, also after signing out and in", async ({
  staff: { salesperson, approver },
  openApp,
}) => {
  const [overnight, signedOut, live] = await Promise.all(
    ["Fresh Mart", "Lotus Bakery", "Sunrise Tea"].map((name) =>
      salesperson.api.createPendingApplication({ name }),
    ),
  );
  const page = await openApp(salesperson);
  await page.goto("about:blank");
  await approver.api.decideApplication(overnight, "approved");
  await page.goto("/");
  await expect(getButton(page, /Fresh Mart/)).toContainText(
    new RegExp(`${approver.name}.*Approved`),
  );

  await page.getByRole("tab", { name: "Me", exact: true }).click();
  await approver.api.decideApplication(live, "approved");
  await getButton(page, "Approved: Sunrise Tea").click();
  await expect(page.getByRole("heading", { name: "Sunrise Tea" })).toBeVisible();
  await getButton(page, "Back").click();

  await getButton(page, "Sign Out").click();
  await getButton(page, "Sign out").click();
  await expect(page.getByLabel("Work username")).toBeVisible();
  await approver.api.decideApplication(signedOut, "approved");
  await signIn(page, salesperson);

  await expect(getButton(page, /Status changed/)).toHaveText([/Lotus Bakery/, /Fresh Mart/]);
});

test("the exact address is the first of 45 results", async ({
  staff: { salesperson },
  openApp,
}) => {
  await salesperson.api.createStore({ name: "Golden Noodle House", address: "12 Canal Street" });
  await Promise.all(
    Array.from({ length: 44 }, (_, index) =>
      salesperson.api.createStore({
        address: `${index % 2 ? `${index}12` : `12${index}`} Canal Street`,
      }),
    ),
  );
  const page = await openApp(salesperson);
  await openMyStores(page);

  await page.getByRole("searchbox", { name: "Search stores" }).fill("12 Canal Street");

  const firstRow = getStoreRow(page, "Canal Street").first();
  await expect(firstRow).toContainText("Golden Noodle House");
  await expect(firstRow.getByText("12 Canal Street", { exact: true })).toBeVisible();
  await expect(page.getByRole("radio", { name: "All, 45" })).toBeChecked();
});

test("synchronises a decision that was made while the socket was down", async ({
  staff: { salesperson, approver },
  openApp,
}) => {
  const application = await salesperson.api.createPendingApplication({ name: "Fresh Mart" });
  const page = await openApp();
  const sockets = [];
  let isSocketBlocked = false;
  await page.routeWebSocket(/socket\.io/, (socket) => {
    if (isSocketBlocked) return socket.close();
    socket.connectToServer();
    sockets.push(socket);
  });
  await page.reload();
  await signIn(page, salesperson);
  await openMyStores(page);
  await expect(getStoreRow(page, "Fresh Mart")).toContainText("Pending");
  await expect.poll(() => sockets.length).toBeGreaterThan(0);

  isSocketBlocked = true;
  await Promise.all(sockets.map((socket) => socket.close()));
  await approver.api.decideApplication(application, "rejected", "The licence has expired.");
  isSocketBlocked = false;

  await expect(getStoreRow(page, "Fresh Mart")).toHaveAccessibleName(
    /licence has expired.*Rejected/,
  );
});

test("Back keeps the query, filter and scroll offset, and a new query or a shortcut starts at the top", async ({
  staff: { salesperson },
  openApp,
}) => {
  await Promise.all(
    Array.from({ length: 30 }, (_, index) =>
      salesperson.api.createStore({ name: `Noodle Bar ${index + 10}` }),
    ),
  );
  const page = await openApp(salesperson);
  const searchField = page.getByRole("searchbox", { name: "Search stores" });
  const chip = page.getByRole("radio", { name: "Not submitted, 30" });
  await page.getByRole("button", { name: "Not submitted" }).click();
  await expect(chip).toBeInViewport({ ratio: 1 });
  await page.getByRole("button", { name: "Filters" }).click();
  await page.getByRole("radio", { name: "Name" }).click();
  await page.getByRole("button", { name: "Show 30 stores" }).click();
  await searchField.fill("noodle");
  await getStoreRow(page, "Noodle Bar 12").hover();
  await page.mouse.wheel(0, 1000);
  const row = getStoreRow(page, "Noodle Bar 27");
  await row.click({ trial: true });
  const expectedBox = await row.boundingBox();

  await row.click();
  await page.getByRole("button", { name: "Back" }).click();

  await expect(searchField).toHaveValue("noodle");
  await expect(chip).toBeChecked();
  await expect.poll(() => row.boundingBox()).toEqual(expectedBox);

  await searchField.fill("noodle bar");
  const firstRow = getStoreRow(page, "Noodle Bar 10");
  await expect(firstRow).toBeInViewport({ ratio: 1 });

  await searchField.fill("");
  await row.click({ trial: true });
  await expect(firstRow).not.toBeInViewport();
  await page.getByRole("tab", { name: "Home" }).click();
  await getButton(page, "Not submitted 30").click();
  await expect(firstRow).toBeInViewport({ ratio: 1 });
});
