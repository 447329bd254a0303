import { randomUUID } from "node:crypto";
import axios from "axios";
import { NetworkError, TimeoutError } from "../../src/api/api-error";
import { createApiClient } from "../../src/api/client";
import { uploadPhoto } from "../../src/api/photos";

function sendUpload(adapter) {
  axios.defaults.adapter = adapter;
  const onReachabilityResult = jest.fn();
  const apiClient = createApiClient({ token: "secret-token", onReachabilityResult });
  const errorPromise = uploadPhoto(apiClient, "store-id", "photo-id", "file").catch(
    (error) => error,
  );
  return { errorPromise, onReachabilityResult };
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

it("treats a proxy's 502 page as offline", async () => {
  const { errorPromise, onReachabilityResult } = sendUpload(async () => ({
    status: 502,
    data: "<html>",
  }));

  expect(await errorPromise).toBeInstanceOf(NetworkError);
  expect(onReachabilityResult).toHaveBeenCalledWith(false);
});

it("treats a proxy's 413 page as a permanent refusal", async () => {
  const { errorPromise, onReachabilityResult } = sendUpload(async () => ({
    status: 413,
    data: "<html>",
  }));

  expect(await errorPromise).toMatchObject({ code: "PAYLOAD_TOO_LARGE" });
  expect(onReachabilityResult).toHaveBeenCalledWith(true);
});
