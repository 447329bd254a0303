import {
  APP_PLATFORM_HEADER,
  APP_VERSION_HEADER,
  HOUR_MS,
  MAX_ERROR_REPORT_COUNT,
} from "@awning/contract";
import * as z from "zod";
import { APP_VERSION } from "../../src/lib/app-version";
import { describeError } from "../../src/lib/error-description";
import { getFailureMessage } from "../../src/components/drafts/failure-messages";
import { MAX_REPORTS_PER_HOUR, reportError } from "../../src/lib/error-reporting";
import { DiagnosticError } from "../../src/lib/errors";
import { REPORT_RETRY_DELAY_MS } from "../../src/sync/error-upload";
import { fakeAsyncStorage } from "../support/fake-async-storage";
import { setAppState, setNetworkConnected } from "../support/fake-device";
import { advanceTime, seedOneStore, startApp } from "./start-app";

const REPORT_ROUTE = "POST /error-reports";

describe("describeError", () => {
  it.each([
    [
      "Cannot read property 'photoPaths' of undefined",
      "Cannot read property 'photoPaths' of undefined",
    ],
    ["Cannot read property 'North Tea' of undefined", "Cannot read property…"],
    ["undefined is not a function", "undefined is not a function"],
    ["database or disk is full (code 13 SQLITE_FULL)", "database or disk is full…"],
    [`Unexpected token 'M', "Maxim's" is not valid JSON`, "Unexpected token…"],
    ["Could not open tel:13800000142", "Could not open…"],
    ["No handler for mei.lin@awning.test", "No handler for…"],
    ["Invalid regular expression: north tea", "Invalid regular expression…"],
    ["Cannot save 全家便利商店", "Cannot save…"],
    ["North Tea House is invalid", "…"],
    ["Maxims is invalid", "…"],
    ["Cannot save north tea house", "Cannot save…"],
    ["mei.lin is not valid", "…"],
    [`Invalid token ${"a".repeat(43)}`, "Invalid token…"],
    ["Invalid note\n    at 12 Canal Street", "Invalid…"],
  ])("reduces the message %j to %j", (message, expectedMessage) => {
    const description = describeError(new TypeError(message));

    expect(description).toMatchObject({ name: "TypeError", message: expectedMessage });
    expect(description.stack).toMatch(/^at [^/\n]*error-reporting\.test\.ts:\d+/);
  });

  it("omits values, properties and the input of a cause", () => {
    const cause = z.record(z.string(), z.int()).safeParse({ "North Tea": "" }).error;
    const error = Object.assign(new Error("", { cause }), {
      code: "North Tea",
      store: "North Tea",
    });

    for (const value of [error, cause, "North Tea", { name: "North Tea" }]) {
      expect(JSON.stringify(describeError(value))).not.toContain("North");
    }
  });
});

it("sends the app's version and platform with every request", async () => {
  const { app, server } = await startApp();
  await app.saveStore({ photoCount: 1 });
  await advanceTime();
  await app.signOut();
  await advanceTime();

  const values = server
    .getRequests()
    .map(({ headers }) => `${headers[APP_VERSION_HEADER]} ${headers[APP_PLATFORM_HEADER]}`);
  expect(new Set(values)).toEqual(new Set([`${APP_VERSION} ios`]));
});

it("reports neither lost connections, error responses nor a sign-out during a request", async () => {
  const { app, server } = await startApp(seedOneStore);
  for (const failure of ["networkError", "captivePortal", "INTERNAL_ERROR", "timeout"]) {
    server.failRequests("*", failure, { count: 4 });
    await app.saveStore();
    setAppState("active");
    await advanceTime(failure === "timeout" ? 100 : 20_000);
  }
  server.clearFailures();
  await app.signOut();
  await advanceTime(2 * REPORT_RETRY_DELAY_MS);

  expect(server.errorReports).toEqual([]);
});

it("keeps the latest reports across an offline restart, and sends each once", async () => {
  const { app, server } = await startApp();
  setNetworkConnected(false);
  for (let length = 1; length <= 15; length++)
    reportError(new DiagnosticError("a".repeat(length)), "test");
  await advanceTime();
  await app.restartApp();
  server.failRequests(REPORT_ROUTE, "RATE_LIMITED");
  setNetworkConnected(true);
  await advanceTime(2 * REPORT_RETRY_DELAY_MS);
  await app.restartApp();
  await advanceTime();

  expect(server.errorReports).toHaveLength(MAX_ERROR_REPORT_COUNT);
  expect(server.errorReports.at(-1)).toMatchObject({
    message: "a".repeat(15),
    appVersion: APP_VERSION,
  });
});

it("drops repeated errors and enforces MAX_REPORTS_PER_HOUR, also with full storage", async () => {
  const { server } = await startApp();
  fakeAsyncStorage.capacityBytes = 0;
  const errors = Array.from({ length: 30 }, (_, index) => new DiagnosticError("a".repeat(index)));
  for (const error of errors) {
    reportError(error, "query");
    reportError(error, "user-action");
    await advanceTime();
  }
  expect(server.errorReports.map(({ source }) => source)).toEqual(
    Array(MAX_REPORTS_PER_HOUR).fill("query"),
  );

  jest.setSystemTime(Date.now() + HOUR_MS);
  reportError(errors[0], "query");
  await advanceTime();
  expect(server.errorReports).toHaveLength(MAX_REPORTS_PER_HOUR + 1);
});

it("stops a draft at an unexpected error, also across a restart, and uploads it on Retry", async () => {
  const { app, server } = await startApp();
  const getUploadPart = jest
    .spyOn(app.adapters.photoStorage, "getUploadPart")
    .mockRejectedValue(new TypeError("undefined is not a function"));
  const storeId = await app.saveStore({ photoCount: 1 });
  await advanceTime(60_000);
  await app.restartApp();
  await advanceTime();
  expect(getUploadPart).toHaveBeenCalledTimes(1);
  expect(app.findStore(storeId).syncState).toMatchObject({
    kind: "failed",
    code: "UNEXPECTED_ERROR",
  });
  expect(server.errorReports).toMatchObject([{ source: "draft-upload", name: "TypeError" }]);

  getUploadPart.mockRestore();
  await app.runtime.draftQueue.retryDraft(storeId);
  await advanceTime();
  expect([...server.stores.values()]).toMatchObject([{ id: storeId, photoCount: 1 }]);
});

it("asks for an update when a draft's response is unreadable, and names the field in the report", async () => {
  const { app, server } = await startApp();
  server.addRoute("POST /stores", ({ user }) => ({ ...server.addStore(user), status: "frozen" }));
  const storeId = await app.saveStore();
  await advanceTime();

  expect(getFailureMessage(app.findStore(storeId).syncState.code)).toMatch(/^Update Awning/);
  expect(server.errorReports).toMatchObject([
    { message: "body.status of /stores is outside the contract" },
  ]);
});
