import { randomUUID } from "node:crypto";
import { act } from "@testing-library/react-native";
import { useImageSource } from "../../src/hooks/useImageSource";
import { useIsOnline } from "../../src/hooks/useIsOnline";
import { useLocalDrafts } from "../../src/hooks/drafts/useLocalDrafts";
import { useOwnStores } from "../../src/hooks/store-list/useOwnStores";
import { useReplicaProgress } from "../../src/hooks/store-list/useReplicaProgress";
import { useProfile } from "../../src/hooks/useProfile";
import { useSignOut } from "../../src/hooks/account/useSignOut";
import { useStoreDetail } from "../../src/hooks/store-detail/useStoreDetail";
import { useStoreEditor } from "../../src/hooks/store-form/useStoreEditor";
import { useDraftCount } from "../../src/hooks/drafts/useDraftCount";
import { useQueuedNotes } from "../../src/hooks/drafts/useQueuedNotes";
import { useSubmissionNote } from "../../src/hooks/drafts/useSubmissionNote";
import { useUserRuntime } from "../../src/sync/sync-context";
import { setNetworkConnected } from "../support/fake-device";
import { createPickedPhoto, setPickedPhotos } from "../support/fake-photos";
import { createFakeServer, createStoreFields } from "../support/fake-server";
import { advanceTime, applyChange } from "../support/render-app";
import { renderSessionHook } from "../support/render-session-hook";

let server;
let user;

beforeEach(() => {
  server = createFakeServer();
  user = server.addUser();
});

function useStoreHooks(storeId) {
  const detail = useStoreDetail(storeId);
  return {
    detail,
    list: useOwnStores(),
    progress: useReplicaProgress(),
    editor: useStoreEditor(storeId, detail.store),
    coverSource: useImageSource(detail.store?.coverPhotoPath ?? null, "thumbnail"),
    localDrafts: useLocalDrafts(),
    draftCount: useDraftCount(),
    queuedNotes: useQueuedNotes(storeId, detail.store?.notes),
    submissionNote: useSubmissionNote(detail.store ?? { id: storeId }),
    runtime: useUserRuntime(),
    profile: useProfile(),
    isOnline: useIsOnline(),
    signOut: useSignOut(),
  };
}

function renderStoreHooks(storeId) {
  return renderSessionHook(server, user, useStoreHooks, storeId);
}

it("shows a store from its form, through the queue, to the server", async () => {
  const storeId = randomUUID();
  const { result } = await renderStoreHooks(storeId);
  await applyChange(() => setNetworkConnected(false));
  setPickedPhotos([createPickedPhoto(), createPickedPhoto()]);
  await act(() => result.current.editor.addPhotos("library"));
  expect(result.current).toMatchObject({
    isOnline: false,
    editor: { remainingPhotoCount: 7 },
    localDrafts: [{ storeId, isNewStore: true }],
    draftCount: 1,
  });

  await act(() => result.current.editor.saveStore(createStoreFields()));
  expect(result.current).toMatchObject({
    list: { stores: [{ id: storeId, photoCount: 2, syncState: { kind: "waiting" } }] },
    detail: { isUnavailable: false, store: { hasQueuedDraft: true, photoCount: 2 } },
    coverSource: { uri: expect.stringMatching(/^file:/) },
    localDrafts: [],
    draftCount: 1,
  });

  await applyChange(() => setNetworkConnected(true));
  const { photoPaths } = server.stores.get(storeId);
  expect(result.current).toMatchObject({
    detail: { store: { photoPaths, syncState: { kind: "readyToSubmit" } } },
    coverSource: {
      uri: `https://api.awning.test${photoPaths[0]}?size=thumbnail`,
      headers: { Authorization: expect.stringMatching(/^Bearer /) },
    },
    draftCount: 0,
  });
});

it("lists a note as queued only until the store includes it", async () => {
  const store = server.addStore(user);
  const { result } = await renderStoreHooks(store.id);
  await applyChange(() => setNetworkConnected(false));
  await applyChange(() => result.current.runtime.draftQueue.addNote(store, "Call first."));
  expect(result.current).toMatchObject({ queuedNotes: [{ text: "Call first." }], draftCount: 1 });

  server.failRequests("POST /stores/:id/notes", "lateResponse");
  await applyChange(() => setNetworkConnected(true));
  await advanceTime(5_000);

  expect(result.current).toMatchObject({ queuedNotes: [], draftCount: 1 });
  expect(result.current.detail.store.notes).toHaveLength(1);
});

it("keeps a submission note through Save, but not through Discard or Submit", async () => {
  const { id } = server.addStore(user);
  const { result } = await renderStoreHooks(id);
  const { editor, runtime } = result.current;
  const steps = [
    [() => editor.discardChanges(), ""],
    [() => editor.saveStore(createStoreFields()), "New photo."],
    [() => runtime.applicationActions.submitApplication(id, { note: "New photo." }), ""],
  ];
  for (const [finishForm, expectedNote] of steps) {
    await applyChange(() => result.current.submissionNote.autosaveNote("New photo."));
    await applyChange(finishForm);
    expect(result.current.submissionNote.savedNote).toBe(expectedNote);
  }
  expect(server.stores.get(id).applications).toMatchObject([{ submissionNote: "New photo." }]);
  expect(runtime.submissionDrafts.state.getState().size).toBe(0);
});

it("opens a store offline in full, although it was never opened online", async () => {
  const { id } = server.addStore(user);
  const photoPaths = [server.addPhoto(id), server.addPhoto(id)];
  server.submitApplication(id);
  const { result, rerender } = await renderStoreHooks(randomUUID());
  await applyChange(() => setNetworkConnected(false));
  rerender(id);
  await advanceTime(0);

  expect(result.current.detail).toMatchObject({
    isFetching: false,
    store: { isDetailLoaded: true, photoPaths, timeline: [{ toStatus: "pending" }] },
  });
});

it("shows the list and the progress before the details, and an open store first", async () => {
  const [{ id }] = Array.from({ length: 150 }, () => server.addStore(user));
  const [coverPath] = [server.addPhoto(id), server.addPhoto(id), server.addPhoto(id)];
  server.failRequests("POST /stores/details", "FORBIDDEN", { count: Infinity });
  const { result, rerender } = await renderStoreHooks(randomUUID());
  rerender(id);
  await advanceTime();
  expect(result.current).toMatchObject({
    list: { isLoaded: true },
    progress: { detailCount: 0, storeCount: 150 },
    detail: { store: { isDetailLoaded: false, photoPaths: [coverPath], unloadedPhotoCount: 2 } },
    editor: { remainingPhotoCount: 6 },
  });

  server.clearFailures();
  server.failRequests("POST /stores/details", "FORBIDDEN", { skipCount: 2 });
  await applyChange(() => result.current.detail.refetch());
  expect(result.current.detail.store.isDetailLoaded).toBe(true);
  expect(result.current.progress.detailCount).toBe(101);

  await applyChange(() => result.current.list.refetch());
  expect(result.current.progress).toBeNull();
});

it("reports an open store as unavailable after a transfer", async () => {
  const { id } = server.addStore(user);
  const { result } = await renderStoreHooks(id);
  await applyChange(() => server.transferStore(id, server.addUser()));

  expect(result.current.detail).toMatchObject({ store: null, isUnavailable: true });
  expect(result.current.list.stores).toEqual([]);
});

it("keeps the identity of the list items that did not change", async () => {
  const stores = [server.addStore(user), server.addStore(user), server.addStore(user)];
  const { result } = await renderStoreHooks(stores[0].id);
  await applyChange(() => server.updateStore(stores[1].id, { status: "closed" }));
  const previousItems = result.current.list.stores;
  await applyChange(() => server.addPhoto(stores[0].id));
  await applyChange(() => result.current.list.refetch());

  expect(result.current.list.stores.filter((item) => !previousItems.includes(item))).toMatchObject([
    { id: stores[0].id },
  ]);
});

it("keeps the identity of the list when a detail or a refresh changes nothing", async () => {
  const { id } = server.addStore(user);
  const { result } = await renderStoreHooks(id);
  const previousItems = result.current.list.stores;
  await applyChange(() => result.current.detail.refetch());
  await applyChange(() => result.current.list.refetch());

  expect(previousItems).toHaveLength(1);
  expect(result.current.list.stores).toBe(previousItems);
});

it("does not report a failed first download as an empty list", async () => {
  server.failRequests("POST /stores/sync", "FORBIDDEN", { count: Infinity });
  const { result } = await renderStoreHooks(randomUUID());

  expect(result.current.list).toMatchObject({ isLoaded: false, error: { code: "FORBIDDEN" } });
});

it("keeps the stores and their age when a refresh fails", async () => {
  const { id } = server.addStore(user);
  const { result } = await renderStoreHooks(id);
  const { syncedAt } = result.current.list;
  await applyChange(() => server.setReachable(false));
  await applyChange(() => result.current.list.refetch());

  expect(result.current.list).toMatchObject({
    stores: [{ id }],
    syncedAt,
    error: expect.any(Error),
  });
});

it("keeps signed-in hooks working in the renders after sign-out", async () => {
  const { result } = await renderStoreHooks(server.addStore(user).id);
  server.clearRequests();
  await applyChange(() => result.current.signOut());

  expect(result.current.profile.id).toBe(user.id);
  expect(server.getRequests()).toMatchObject([{ route: "POST /auth/logout" }]);
});
