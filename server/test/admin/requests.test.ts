import { beforeEach, expect, it } from "vitest";
import { createAdminRoutes } from "../../src/admin/routes";
import { createArticle } from "../../src/articles/operations";
import { storeUpload } from "../../src/import/uploads";
import { createDecidedApplication, readServerState } from "../support/records";
import { buildStaffForm, createConsoleClient, setUpConsole } from "./console-client";

const { server, admin, salesperson, approver } = setUpConsole();
const PUBLIC_PATH_PATTERN = /^\/(assets|sign-in|sign-out)/;
const UNKNOWN_ID = "00000000-0000-4000-8000-000000000000";
let idBySection;

beforeEach(async () => {
  const article = { category: "Guides", title: "Visits", kind: "richtext", markdown: "Text" };
  const file = { fileName: "staff.csv", filePath: import.meta.filename };
  idBySection = {
    staff: salesperson.id,
    teams: salesperson.teamId,
    stores: (await salesperson.api.createStore()).id,
    import: (await storeUpload(server.database, "staff", file)).id,
    articles: await createArticle(server.services, article),
  };
});

/** Returns the path of every route that needs a session, with `id` or an existing record's id. */
function listProtectedPaths(method: string, id?: string) {
  const paths = createAdminRoutes(server.services.settings)
    .routes.filter((route) => route.method === method && !PUBLIC_PATH_PATTERN.test(route.path))
    .map(({ path }) => `/admin${path.replace(":id", id ?? idBySection[path.split("/")[1]])}`);
  expect(paths.length).toBeGreaterThan(10);
  return paths;
}

async function readRecords() {
  const { administrator_sessions, ...records } = await readServerState(server);
  return records;
}

it("redirects every page to sign-in and refuses every form without a session", async () => {
  const records = await readRecords();
  const client = createConsoleClient(server.url);
  for (const path of listProtectedPaths("GET")) {
    expect((await client.openPage(path)).path, path).toMatch(/^\/admin\/sign-in/);
  }
  for (const path of listProtectedPaths("POST")) {
    expect(await client.submitForm(path)).toMatchObject({ path, status: 401 });
  }
  expect(await readRecords()).toEqual(records);
});

it.each([
  { origin: "https://other.invalid", "sec-fetch-site": "same-site" },
  { origin: "null" },
  { origin: "http://127.0.0.1:1" },
])("refuses every form sent with the headers %o", async (headers) => {
  const records = await readRecords();
  for (const path of [...listProtectedPaths("POST"), "/admin/sign-in", "/admin/sign-out"]) {
    const body = new URLSearchParams({ name: "Forged" });
    expect((await admin.openPage(path, { method: "POST", headers, body })).status, path).toBe(403);
  }
  expect(await readRecords()).toEqual(records);
});

it.each(["not-a-uuid", "%00", UNKNOWN_ID])("shows a 404 page for the id %s", async (id) => {
  for (const path of listProtectedPaths("GET", id).filter((path) => path.includes(id))) {
    expect(await admin.openPage(path)).toEqual({
      path,
      status: 404,
      html: expect.stringContaining("Page not found"),
    });
  }
});

it("refuses malformed forms with a 4xx page and changes nothing", async () => {
  const records = await readRecords();
  const fieldNames = [
    ...Object.keys(buildStaffForm({})),
    "teamId",
    "leaderId",
    "title",
    "category",
    "markdown",
    "reason",
  ];
  const formPaths = listProtectedPaths("POST").filter(
    (path) => !/activate|unlock|reset|remove|discard|passwords/.test(path),
  );
  for (const path of [...formPaths, "/admin/sign-in"]) {
    const pages = [];
    for (const value of ["", "null\0byte", "x".repeat(6000), ["a", "b"], new File(["x"], "x")]) {
      const fields = Object.fromEntries(fieldNames.map((name) => [name, value]));
      pages.push(await admin.submitForm(path, { ...fields, kind: "richtext", action: "close" }));
    }
    for (const contentType of ["application/json", "multipart/form-data; boundary=x"]) {
      const headers = { "content-type": contentType };
      pages.push(await admin.openPage(path, { method: "POST", headers, body: "{" }));
    }
    for (const { status } of pages) expect([400, 413, 415], path).toContain(status);
  }
  expect(await readRecords()).toEqual(records);
});

it.each(["/admin/staff", "/admin/stores", "/admin/audit"])(
  "validates the query string of %s",
  async (path) => {
    expect((await admin.openPage(`${path}?page=1e99&status=x&teamId=x`)).status).toBe(200);
    expect(await admin.openPage(`${path}?q=%00`)).toMatchObject({
      status: 400,
      html: expect.stringContaining("hidden character"),
    });
  },
);

it.each(["/admin", "/admin/sign-in", "/admin/missing"])(
  "sends a content security policy and forbids caching for %s",
  async (path) => {
    const { headers } = await admin.sendRequest(path);
    expect(headers.get("content-security-policy")).toContain("default-src 'none'");
    expect(headers.get("content-security-policy")).not.toMatch(/unsafe|https?:|\*/);
    expect(headers.get("cache-control")).toBe("no-store");
  },
);

it("shows raw HTML in names, reasons, articles and searches as text", async () => {
  const markup = '"></textarea><script>alert(1)</script>';
  const { storeId } = await createDecidedApplication(salesperson, approver, "approved", {
    name: markup,
  });
  const { id: userId, teamId } = salesperson;
  const pages = [
    await admin.editForm(`/admin/staff/${userId}`, buildStaffForm({ teamId, name: markup })),
    await admin.submitForm("/admin/staff/new", buildStaffForm({ teamId, phone: markup })),
    await admin.editForm(`/admin/teams/${teamId}`, { name: markup, leaderId: userId }),
    await admin.submitForm("/admin/districts", { name: markup }),
    await admin.editForm(`/admin/stores/${storeId}`, { action: "suspend", reason: markup }),
    await admin.submitForm("/admin/articles/new", {
      kind: "richtext",
      title: markup,
      category: markup,
      markdown: markup,
    }),
    await admin.openPage(`/admin/stores?q=${encodeURIComponent(markup)}`),
    await admin.openPage(`/admin/staff/${userId}/deactivate`),
    await admin.openPage("/admin/articles"),
    await admin.openPage(`/admin/stores/${storeId}/reassign`),
    await admin.openPage("/admin/audit"),
  ];
  for (const { path, html } of pages) {
    expect(html, path).toContain("&lt;script&gt;alert(1)&lt;/script&gt;");
    expect(html, path).not.toContain("<script>");
  }
});
