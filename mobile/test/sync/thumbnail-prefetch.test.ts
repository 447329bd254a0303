import { Image } from "expo-image";
import { prefetchDeviceImage } from "../../src/adapters/image-prefetch";
import { MAX_CONCURRENT_PREFETCH_COUNT } from "../../src/sync/replica/thumbnail-prefetch";
import { setAppState, setNetworkMetered } from "../support/fake-device";
import { advanceTime, startApp } from "./start-app";

function addStoreWithPhotos(server, user, status) {
  const { id } = server.addStore(user);
  const photoPaths = [server.addPhoto(id), server.addPhoto(id)];
  if (status) server.submitApplication(id);
  if (status && status !== "pending") server.closeApplication(id, status);
  return photoPaths.map((path) => `https://api.awning.test${path}?size=thumbnail`);
}

/** Returns the URIs requested since the last call. */
async function takePrefetchedUris({ adapters }) {
  await advanceTime(10_000);
  const uris = adapters.prefetchImage.mock.calls.map(([source]) => source.uri);
  adapters.prefetchImage.mockClear();
  return uris.sort();
}

it("prefetches only stores in progress while metered, then the rest, and each once a day", async () => {
  const { app, priorityUris, otherUris } = await startApp((server, user) => {
    setNetworkMetered(true);
    const addStores = (...statuses) =>
      statuses.flatMap((status) => addStoreWithPhotos(server, user, status)).sort();
    return {
      priorityUris: addStores("pending", "returned"),
      otherUris: addStores(null, "approved"),
    };
  });
  expect(await takePrefetchedUris(app)).toEqual(priorityUris);

  setNetworkMetered(false);
  expect(await takePrefetchedUris(app)).toEqual(otherUris);
  await app.restartApp();
  expect(await takePrefetchedUris(app)).toEqual([]);

  jest.setSystemTime(Date.now() + 25 * 3_600_000);
  setAppState("active");
  expect(await takePrefetchedUris(app)).toHaveLength(8);
});

it("tries a failed store again on resume, and not before", async () => {
  const { app, uris } = await startApp((server, user) => ({
    uris: addStoreWithPhotos(server, user, null).sort(),
  }));
  app.adapters.prefetchImage.mockResolvedValueOnce(false);
  expect(await takePrefetchedUris(app)).toEqual(uris);

  setAppState("active");
  expect(await takePrefetchedUris(app)).toEqual(uris);
});

it("bounds the concurrent downloads, and starts none after sign-out", async () => {
  const { app } = await startApp((server, user) => {
    for (let index = 0; index < 10; index += 1) addStoreWithPhotos(server, user, null);
  });
  app.adapters.prefetchImage.mockImplementation(
    () => new Promise((resolve) => setTimeout(resolve, 15_000, true)),
  );
  expect(await takePrefetchedUris(app)).toHaveLength(MAX_CONCURRENT_PREFETCH_COUNT);

  await app.signOut();
  expect(await takePrefetchedUris(app)).toEqual([]);
});

it("passes the headers to expo-image, and skips an image that is on disk", async () => {
  const source = { uri: "https://api.awning.test/photo", headers: { Authorization: "Bearer 1" } };
  jest.spyOn(Image, "getCachePathAsync").mockResolvedValueOnce(null).mockResolvedValue("/photo");
  const prefetch = jest.spyOn(Image, "prefetch").mockResolvedValue(true);
  await prefetchDeviceImage(source);
  await prefetchDeviceImage(source);

  expect(prefetch.mock.calls).toEqual([
    [source.uri, { headers: source.headers, cachePolicy: "disk" }],
  ]);
});
