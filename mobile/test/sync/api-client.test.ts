import { notificationPageSchema, SERVER_VERSION_HEADER } from "@awning/contract";
import { onlineManager } from "@tanstack/react-query";
import { randomUUID } from "node:crypto";
import axios from "axios";
import { TimeoutError } from "../../src/api/api-error";
import { createApiClient } from "../../src/api/client";
import { getErrorMessage } from "../../src/api/error-messages";
import { uploadPhoto } from "../../src/api/photos";
import { getServerTimeMs } from "../../src/lib/server-clock";
import { probeServer } from "../../src/sync/connectivity";

function sendUpload(adapter) {
  axios.defaults.adapter = adapter;
  const onReachabilityResult = jest.fn();
  const apiClient = createApiClient({ token: "secret-token", onReachabilityResult });
  const errorPromise = uploadPhoto(apiClient, "store-id", {
    photoId: "photo-id",
    file: "file",
  }).catch((error) => error);
  return { errorPromise, onReachabilityResult };
}

function receiveServerResponse(status, data) {
  const headers = { [SERVER_VERSION_HEADER.toLowerCase()]: "2.0.0" };
  return sendUpload(async () => ({ status, headers, data }));
}

it("times an upload out after 15 s without progress, however long it has run", async () => {
  let reportProgress;
  const { errorPromise, onReachabilityResult } = sendUpload(({ signal, onUploadProgress }) => {
    reportProgress = onUploadProgress;
    return new Promise((_, reject) => signal.addEventListener("abort", reject));
  });
  for (let index = 0; index < 5; index += 1) {
    await jest.advanceTimersByTimeAsync(14_000);
    reportProgress({ upload: true, loaded: index });
  }
  expect(onReachabilityResult).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(15_000);
  expect(await errorPromise).toBeInstanceOf(TimeoutError);
});

it("waits for a photo that the socket's send buffer accepted at once and drains slowly", async () => {
  const { errorPromise } = sendUpload(({ signal, onUploadProgress }) => {
    onUploadProgress({ upload: true, loaded: 400_000 });
    const response = { status: 201, data: { id: randomUUID(), path: "/photo-path" } };
    return new Promise((resolve, reject) => {
      signal.addEventListener("abort", reject);
      setTimeout(resolve, 40_000, response);
    });
  });
  await jest.advanceTimersByTimeAsync(40_000);

  expect(await errorPromise).toBeUndefined();
});

it.each([
  [200, "<html>", /^No network/, false],
  [204, "", /^No network/, false],
  [511, "<html>", /^No network/, false],
  [502, "<html>", /^The server is unavailable/, false],
  [504, { message: "Endpoint request timed out" }, /^The server is unavailable/, false],
  [413, "<html>", /at most 10 MB/, true],
  [200, { id: 7 }, /^No network/, false],
])(
  "classifies a proxy's status %i with the body %j",
  async (status, data, expectedMessage, isReachable) => {
    const { errorPromise, onReachabilityResult } = sendUpload(async () => ({ status, data }));

    expect(getErrorMessage(await errorPromise)).toMatch(expectedMessage);
    expect(onReachabilityResult.mock.calls).toEqual([[isReachable]]);
  },
);

it("asks for an update if the server's own response is outside the contract", async () => {
  const { errorPromise, onReachabilityResult } = receiveServerResponse(200, { id: 7 });

  expect(getErrorMessage(await errorPromise)).toMatch(/^Update Awning/);
  expect(onReachabilityResult.mock.calls).toEqual([[true]]);
});

it.each([
  [401, "SESSION_EXPIRED"],
  [403, "FORBIDDEN"],
  [404, "NOT_FOUND"],
  [409, "UNKNOWN_CODE"],
  [429, "RATE_LIMITED"],
  [503, "DATABASE_UNAVAILABLE"],
  [507, "INTERNAL_ERROR"],
])("handles an unknown code with status %i as %s", async (status, expectedCode) => {
  const data = { code: "LATER_CODE", message: "", details: { fields: [] } };
  const { errorPromise, onReachabilityResult } = receiveServerResponse(status, data);

  expect(await errorPromise).toMatchObject({ code: expectedCode, details: {} });
  expect(onReachabilityResult).toHaveBeenCalledWith(true);
});

it("does not treat an error in building the request as a lost connection", async () => {
  const { errorPromise, onReachabilityResult } = sendUpload(() => Promise.reject(new TypeError()));

  expect(await errorPromise).toBeInstanceOf(TypeError);
  expect(onReachabilityResult).not.toHaveBeenCalled();
});

describe("server clock", () => {
  async function receiveResponse({ offsetMs, cacheControl = "no-store", latencyMs = 0 }) {
    const date = new Date(Date.now() + offsetMs).toUTCString();
    axios.defaults.adapter = async () => {
      jest.advanceTimersByTime(latencyMs);
      const headers = { date, "cache-control": cacheControl };
      return { status: 200, headers, data: { items: [], nextCursor: null } };
    };
    await createApiClient({}).sendRequest({
      path: "/notifications",
      schema: notificationPageSchema,
    });
    return getServerTimeMs() - Date.now();
  }

  it("follows the Date header, but not that of a slow or a cached response", async () => {
    expect(await receiveResponse({ offsetMs: 90_000 })).toBe(90_000);
    expect(await receiveResponse({ offsetMs: 90_000, latencyMs: 14_000 })).toBe(90_000);
    expect(
      await receiveResponse({ offsetMs: -600_000, cacheControl: "private, max-age=900" }),
    ).toBe(90_000);
    expect(await receiveResponse({ offsetMs: NaN })).toBe(90_000);
    expect(await receiveResponse({ offsetMs: -60_000 })).toBe(-59_000);
  });
});

it("is online when /health reports a full disk, because decisions still work", async () => {
  const data = { code: "DATABASE_UNAVAILABLE", message: "UPLOAD_DIRECTORY is not writable" };
  axios.defaults.adapter = async () => ({ status: 503, data });
  onlineManager.setOnline(false);

  await probeServer(new AbortController().signal);

  expect(onlineManager.isOnline()).toBe(true);
});
