import { MAX_FAILED_LOGIN_COUNT } from "@awning/contract";
import { expect, signIn, submitCredentials, test } from "./support/fixtures";

test("keeps the session across a restart and ends it when the token is revoked", async ({
  server,
  staff,
  openApp,
}) => {
  const page = await openApp(staff.salesperson);
  await page.reload();
  await expect(page.getByRole("heading", { name: "Home" })).toBeVisible();

  await server.database.deleteFrom("sessions").execute();
  await page.reload();
  await expect(page.getByLabel("Work username")).toBeVisible();
});

test("shows a distinct message for each password sign-in failure", async ({ server, openApp }) => {
  const user = await server.createUser();
  const lockedUser = await server.createUser();
  for (let index = 0; index < MAX_FAILED_LOGIN_COUNT; index++) {
    await server.api.post("/auth/login", { username: lockedUser.username, password: "wrong" });
  }
  const page = await openApp();
  const alert = page.getByRole("alert");

  await submitCredentials(page, { ...user, password: "wrong" });
  await expect(alert).toHaveText("Wrong username or password.");
  await expect(page.getByLabel("Work username")).toHaveValue(user.username);

  await submitCredentials(page, lockedUser);
  await expect(alert).toContainText("This account is locked.");

  await submitCredentials(page, await server.createUser({ active: false }));
  await expect(alert).toContainText("This account has been deactivated.");

  await page.context().setOffline(true);
  await submitCredentials(page, user);
  await expect(alert).toContainText("No network.");

  await page.context().setOffline(false);
  await signIn(page, user);
});

test("asks for a new password after a temporary one, also after a restart", async ({
  server,
  openApp,
}) => {
  const user = await server.createUser({ is_password_temporary: true });
  const page = await openApp();
  const getField = (label) => page.getByLabel(label, { exact: true });
  await submitCredentials(page, user);
  await expect(getField("Current password")).toHaveValue(user.password);

  await page.goto("/stores");
  await getField("Current password").fill(user.password);
  await getField("New password").fill("harbour-walk-42");
  await getField("Confirm new password").fill("harbour-walk-42");
  await page.getByRole("button", { name: "Change password" }).click();

  await expect(page.getByRole("heading", { name: "Home" })).toBeVisible();
});
