import { expect, type Page } from "@playwright/test";

export async function signInToConsole(page: Page, { username, password }) {
  await page.goto("/admin");
  await page.getByLabel("Administrator username").fill(username);
  await page.getByLabel("Password").fill(password);
  await page.getByRole("button", { name: "Sign in" }).click();
  await expect(page.getByRole("heading", { name: "Overview" })).toBeVisible();
}
