import {
  APP_PLATFORM_HEADER,
  APP_VERSION_HEADER,
  MAX_ERROR_REPORT_COUNT,
  SERVER_VERSION_HEADER,
} from "@awning/contract";
import { expect, it, onTestFinished, vi } from "vitest";
import { createApp } from "../src/app";
import { generateToken } from "../src/database/tokens";
import { MAX_REQUESTS_PER_MINUTE } from "../src/http/error-report-routes";
import { setUpLogRecorder } from "./support/log-recorder";

const APP_ORIGIN = "http://localhost:8081";
const DEFAULT_ERROR_REPORT = {
  occurredAt: "2026-03-02T08:00:00.000Z",
  appVersion: "1.1.0",
  platform: "android",
  source: "draft-upload",
  isFatal: false,
  name: "TypeError",
  message: "Cannot read property 'id' of undefined",
  stack: "at uploadDraft (address at index.android.bundle:1:1834412)",
};

const { logger, logEntries } = setUpLogRecorder();

/** Returns a function that calls the route of a new app, which has no database. */
function createReportSender() {
  const settings = { publicUrl: "http://127.0.0.1", trustedProxyCount: 0 };
  const app = createApp({ settings, logger }, [APP_ORIGIN]);
  return (reports, { remoteAddress = "192.0.2.1", method = "POST", headers = {} } = {}) =>
    app.request(
      "/error-reports",
      {
        method,
        headers: {
          "content-type": "application/json",
          "transfer-encoding": "chunked",
          origin: APP_ORIGIN,
          ...headers,
        },
        body: JSON.stringify({ reports }),
      },
      { incoming: { socket: { remoteAddress } }, outgoing: { setHeader: vi.fn() } },
    );
}

function getLoggedReports() {
  return logEntries.flatMap((entry) => entry.report ?? []);
}

it("logs a report without a session, and the truncated version and platform headers", async () => {
  const headers = { [APP_VERSION_HEADER]: "1.2.0", [APP_PLATFORM_HEADER]: "x".repeat(500) };
  expect((await createReportSender()([DEFAULT_ERROR_REPORT], { headers })).status).toBe(204);
  expect(logEntries).toMatchObject([
    { level: 50, report: DEFAULT_ERROR_REPORT },
    { path: "/error-reports", appVersion: "1.2.0", platform: "x".repeat(32) },
  ]);
});

it("removes tokens, query strings, quoted input and unknown keys, and truncates", async () => {
  const message = `Bearer ${generateToken()} GET /stores?q=Tea&limit=5 {"name":"Sunrise Tea"}`;
  const stack = "at render (index.bundle?platform=ios:10:5)\n".repeat(1000);
  await createReportSender()([{ ...DEFAULT_ERROR_REPORT, message, stack, store: "Sunrise Tea" }]);
  expect(getLoggedReports()).toEqual([
    {
      ...DEFAULT_ERROR_REPORT,
      message: "Bearer [redacted] GET /stores[redacted] {[redacted]}",
      stack: "at render (index.bundle[redacted]:10:5)\n".repeat(1000).slice(0, 3000),
    },
  ]);
});

it("enforces MAX_ERROR_REPORT_COUNT and the body size limit", async () => {
  const sendReports = createReportSender();
  const reports = Array(MAX_ERROR_REPORT_COUNT + 1).fill(DEFAULT_ERROR_REPORT);
  expect((await sendReports(reports)).status).toBe(400);
  const largeReport = { ...DEFAULT_ERROR_REPORT, stack: "x".repeat(300_000) };
  expect((await sendReports([largeReport])).status).toBe(413);
  expect(getLoggedReports()).toEqual([]);
});

it("limits the request rate per address and per process", async () => {
  vi.useFakeTimers({ toFake: ["Date"] });
  onTestFinished(() => void vi.useRealTimers());
  const sendReports = createReportSender();
  for (let index = 0; index < 50; index++) await sendReports([DEFAULT_ERROR_REPORT]);
  expect(getLoggedReports()).toHaveLength(MAX_REQUESTS_PER_MINUTE.address);
  for (let index = 0; index < 50; index++) {
    await sendReports([DEFAULT_ERROR_REPORT], { remoteAddress: `198.51.100.${index}` });
  }
  expect(getLoggedReports()).toHaveLength(MAX_REQUESTS_PER_MINUTE.process);
  const { status, headers } = await sendReports([DEFAULT_ERROR_REPORT]);
  expect([status, headers.get("retry-after")]).toEqual([429, "60"]);

  vi.setSystemTime(Date.now() + 60_001);
  expect((await sendReports([DEFAULT_ERROR_REPORT])).status).toBe(204);
});

it("lets an allowed origin send the app's headers and read Date, ETag and Retry-After", async () => {
  const sendReports = createReportSender();
  const headerNames = `${APP_VERSION_HEADER},${APP_PLATFORM_HEADER}`;
  const headers = { "access-control-request-headers": headerNames };
  const preflight = await sendReports([], { method: "OPTIONS", headers });
  expect(preflight.headers.get("access-control-allow-headers")).toBe(headerNames);
  const response = await sendReports([DEFAULT_ERROR_REPORT]);
  expect(response.headers.get("access-control-expose-headers")).toBe(
    `Date,ETag,Retry-After,${SERVER_VERSION_HEADER}`,
  );
});
