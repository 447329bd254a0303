import { test as baseTest, expect, type Page } from "@playwright/test";
import { getChromiumLaunchOptions } from "../../dev/server/chromium";
import { createDevServer } from "../../dev/server/create-dev-server";
import { serveWebBuild, WEB_BUILD_API_URL, WEB_BUILD_APP_URL } from "../../dev/server/web-build";
import { findFreePort } from "../../server/test/support/test-environment";
import {
  startTestServer,
  type TestServer,
  type TestStaff,
} from "../../server/test/support/test-server";

export { expect };

export async function submitCredentials(page: Page, { username, password }) {
  await page.getByLabel("Work username").fill(username);
  await page.getByLabel("Password", { exact: true }).fill(password);
  await page.getByRole("button", { name: "Sign in", exact: true }).click();
}

export async function signIn(page: Page, user) {
  await submitCredentials(page, user);
  await expect(page.getByRole("heading", { name: "Home" })).toBeVisible();
}

export async function waitForStoredText(page: Page, text: string) {
  const readStorage = async () =>
    JSON.stringify(await page.context().storageState({ indexedDB: true }));
  await expect.poll(readStorage).toContain(text);
}

interface TestFixtures {
  /** The uncaught errors of every page. A test fails unless it removes those that it expects. */
  uncaughtErrors: Error[];
  /** Settings that a test adds with `test.use`. */
  serverVariables: Record<string, string>;
  /** The real server with the development fakes, on a database of this test's own. */
  server: TestServer;
  staff: TestStaff;
  /** Opens the app in a new browser context and, if `user` is given, signs in. */
  openApp: (user?, contextOptions?) => Promise<Page>;
}

export const test = baseTest.extend<TestFixtures, { apiPort: number }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern
  apiPort: [async ({}, use) => use(await findFreePort()), { scope: "worker" }],
  launchOptions: async ({ apiPort }, use) => {
    const webServer = await serveWebBuild();
    await use(getChromiumLaunchOptions(webServer.port, apiPort));
    webServer.close();
  },
  baseURL: WEB_BUILD_APP_URL,
  uncaughtErrors: [
    async ({ browser }, use) => {
      const errors = [];
      const collectErrors = (context) =>
        context.on("weberror", (webError) => errors.push(webError.error()));
      browser.on("context", collectErrors);
      await use(errors);
      browser.off("context", collectErrors);
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],
  serverVariables: [{}, { option: true }],
  server: async ({ apiPort, serverVariables }, use) => {
    const server = await startTestServer({
      variables: { PORT: String(apiPort), PUBLIC_URL: WEB_BUILD_API_URL, ...serverVariables },
      createInstance: (settings) => createDevServer(settings, [WEB_BUILD_APP_URL]),
    });
    await use(server);
    await server.close();
  },
  staff: async ({ server }, use) => use(await server.createStaff()),
  openApp: async ({ browser, server }, use) => {
    // Depending on `server` closes the browser contexts before it stops.
    void server;
    const contexts = [];
    await use(async (user, contextOptions) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      const page = await context.newPage();
      await page.goto("/");
      if (user) await signIn(page, user);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
