import { APP_REDIRECT_PATH } from "@awning/contract";
import type { Page } from "@playwright/test";
import { WEB_BUILD_APP_URL } from "../dev/server/web-build";
import { expect, signIn, test } from "./support/fixtures";

const APP_REDIRECT_URIS = `${WEB_BUILD_APP_URL}/${APP_REDIRECT_PATH}`;

test.use({ serverVariables: { APP_REDIRECT_URIS } });

function pressCompanySignIn(page: Page) {
  return page.getByRole("button", { name: "Company sign-in" }).click();
}

async function openPopup(page: Page) {
  const [popup] = await Promise.all([page.waitForEvent("popup"), pressCompanySignIn(page)]);
  return popup;
}

async function pressProviderButton(page: Page, name: string) {
  const popup = await openPopup(page);
  await Promise.all([popup.waitForEvent("close"), popup.getByRole("button", { name }).click()]);
}

test("signs in through the provider, and afterwards as another user", async ({
  server,
  staff,
  openApp,
}) => {
  const page = await openApp();
  for (const user of [staff.salesperson, staff.approver]) {
    await pressProviderButton(page, user.name);
    await expect(page.getByRole("heading", { name: "Home" })).toBeVisible();
    await expect(page.getByText(user.name)).toBeVisible();
    await server.database.deleteFrom("sessions").execute();
    await page.reload();
  }
});

test("returns to Sign-in with a distinct message for each failure", async ({ server, openApp }) => {
  const deactivatedUser = await server.createUser({ active: false });
  const page = await openApp();
  const alert = page.getByRole("alert");

  await pressProviderButton(page, "Cancel");
  await expect(alert).toContainText("Company sign-in was cancelled.");

  // The provider's e-mail field defaults to an address that no user has.
  await pressProviderButton(page, "Continue");
  await expect(alert).toContainText("Your company account isn't set up in Awning.");

  await pressProviderButton(page, deactivatedUser.name);
  await expect(alert).toContainText("This account has been deactivated.");

  await (await openPopup(page)).close();
  await expect(alert).toContainText("Company sign-in was cancelled.");

  await page.context().setOffline(true);
  await pressCompanySignIn(page);
  await expect(alert).toContainText("No network.");
});

test("opens Sign-in from a return link when no sign-in is in progress", async ({ openApp }) => {
  const page = await openApp();
  await page.goto(`/${APP_REDIRECT_PATH}?code=stale`);
  await expect(page.getByLabel("Work username")).toBeVisible();
});

test.describe("with the provider down", () => {
  test.use({
    serverVariables: ({ apiPort }, use) =>
      use({
        APP_REDIRECT_URIS,
        OIDC_ISSUER: `http://127.0.0.1:${apiPort}/missing-provider`,
        OIDC_CLIENT_ID: "awning",
        OIDC_CLIENT_SECRET: "unused",
      }),
  });

  test("shows a message and still accepts a password", async ({ server, openApp }) => {
    const page = await openApp();
    await pressCompanySignIn(page);
    await expect(page.getByRole("alert")).toContainText("Company sign-in is unavailable");
    await signIn(page, await server.createUser());
  });
});
