import {
  areStoreFieldsEqual,
  buildPhotoPath,
  canManageTeam,
  canOwnStores,
  createNoteRequestSchema,
  createStoreRequestSchema,
  getArchiveError,
  getDeletionError,
  getLatestApplicationStatus,
  getModificationError,
  getStoreStage,
  LATEST_APPLICATION_STATUSES,
  MAX_PHOTO_COUNT,
  pageQuerySchema,
  STORE_STAGES,
  STORE_STATUSES,
  storeListQuerySchema,
  storeSummarySchema,
  submitApplicationRequestSchema,
  updateStoreRequestSchema,
} from "@awning/contract";
import { HttpError } from "./http";

/** Returns one `{ items, nextCursor }` page. The cursor is an index. */
export function createPage(items, query) {
  const { cursor = "0", limit } = pageQuerySchema.parse(query);
  const endIndex = Number(cursor) + limit;
  return {
    items: items.slice(Number(cursor), endIndex),
    nextCursor: endIndex < items.length ? String(endIndex) : null,
  };
}

function countByStatus(stores, statuses, getStatus) {
  return Object.fromEntries(
    statuses.map((status) => [
      status,
      stores.filter((store) => getStatus(store) === status).length,
    ]),
  );
}

function assertSyncVersion(store, syncVersion = store.syncVersion) {
  if (Number(syncVersion) !== store.syncVersion) throw new HttpError("REVISION_CONFLICT");
}

export function addStoreRoutes(server) {
  function listStores({ user, query }) {
    const { scope, ownerId, status, application, stage, order } = storeListQuerySchema.parse(query);
    return [...server.stores.values()]
      .filter((store) =>
        scope === "own" ? store.ownerId === user.id : store.teamId === user.teamId,
      )
      .filter((store) => !ownerId || store.ownerId === ownerId)
      .filter((store) => !status?.length || status.includes(store.status))
      .filter(
        (store) => !application?.length || application.includes(getLatestApplicationStatus(store)),
      )
      .filter((store) =>
        ["district", "category"].every((name) => !query[name] || store[name] === query[name]),
      )
      .filter((store) => !stage?.length || stage.includes(getStoreStage(store)))
      .sort((left, right) =>
        (order === "id" ? left.id < right.id : left.updatedAt > right.updatedAt) ? -1 : 1,
      );
  }

  function getVisibleStore(user, storeId) {
    const store = server.stores.get(storeId);
    const isVisible =
      store?.ownerId === user.id || (canManageTeam(user) && store?.teamId === user.teamId);
    if (!isVisible) throw new HttpError("NOT_FOUND");
    return store;
  }

  function getWritableStore(user, storeId, getErrorCode = getModificationError) {
    const store = getVisibleStore(user, storeId);
    const errorCode =
      store.ownerId === user.id && canOwnStores(user) ? getErrorCode(store) : "FORBIDDEN";
    if (errorCode) throw new HttpError(errorCode);
    return store;
  }

  const getOwnStore = (user, storeId) => getWritableStore(user, storeId, () => null);

  function getApplication(applicationId) {
    const application = [...server.stores.values()]
      .flatMap((store) => store.applications)
      .find(({ id }) => id === applicationId);
    if (!application) throw new HttpError("NOT_FOUND");
    return application;
  }

  server.addRoute("GET /stores", (request) => {
    const page = createPage(listStores(request), request.query);
    return { ...page, items: page.items.map((store) => storeSummarySchema.parse(store)) };
  });
  server.addRoute("GET /stores/:id", ({ user, params }) => getVisibleStore(user, params.id));
  server.addRoute("GET /stores/counts", (request) => {
    const stores = listStores(request);
    return {
      totalCount: stores.length,
      countByStoreStatus: countByStatus(stores, STORE_STATUSES, (store) => store.status),
      countByStage: countByStatus(stores, STORE_STAGES, getStoreStage),
      countByApplicationStatus: countByStatus(
        stores,
        LATEST_APPLICATION_STATUSES,
        getLatestApplicationStatus,
      ),
    };
  });
  server.addRoute("POST /stores", ({ user, body }) => {
    if (!canOwnStores(user)) throw new HttpError("FORBIDDEN");
    const store =
      server.stores.get(body.id) ?? server.addStore(user, createStoreRequestSchema.parse(body));
    if (store.ownerId !== user.id) throw new HttpError("ID_CONFLICT");
    return store;
  });
  server.addRoute("PUT /stores", ({ user, body }) => {
    const { id, revision, ...fields } = updateStoreRequestSchema.parse(body);
    const store = getOwnStore(user, id);
    const hasChanges = !areStoreFieldsEqual(store, fields);
    if (hasChanges || store.revision === revision) getWritableStore(user, id);
    if (!hasChanges) return store;
    if (store.revision !== revision) throw new HttpError("REVISION_CONFLICT");
    return server.updateStore(id, { ...fields, revision: revision + 1 });
  });
  server.addRoute("DELETE /stores/:id", ({ user, params, query }) => {
    assertSyncVersion(getWritableStore(user, params.id, getDeletionError), query.syncVersion);
    server.deleteStore(params.id);
  });
  server.addRoute("GET /stores/:id/ownership", ({ user, params }) => {
    const { ownerId, timeline = [] } = server.stores.get(params.id) ?? {};
    const wasOwner = timeline.some((entry) => entry.fromUserName === user.name);
    return { isTransferred: wasOwner && ownerId !== user.id };
  });
  server.addRoute("POST /stores/:id/restore", ({ user, params, body }) => {
    const store = getOwnStore(user, params.id);
    if (!store.approvedSnapshot) throw new HttpError("STORE_NOT_APPROVED");
    if (!store.hasUnapprovedChanges) return store;
    if (getWritableStore(user, store.id).revision !== body.revision)
      throw new HttpError("REVISION_CONFLICT");
    return server.updateStore(store.id, { ...store.approvedSnapshot, revision: body.revision + 1 });
  });
  for (const method of ["POST", "DELETE"]) {
    server.addRoute(`${method} /stores/:id/archive`, ({ user, params }) => {
      const store = getWritableStore(user, params.id, getArchiveError);
      const isArchived = method === "POST";
      return store.isArchived === isArchived ? store : server.updateStore(store.id, { isArchived });
    });
  }
  server.addRoute("POST /stores/:id/notes", ({ user, params, body }) => {
    const { id, text } = createNoteRequestSchema.parse(body);
    const { notes } = getVisibleStore(user, params.id);
    return notes.find((note) => note.id === id) ?? server.addNote(params.id, user, text, id);
  });

  server.addRoute("POST /stores/:id/photos", ({ user, params, query, body }) => {
    const path = buildPhotoPath(params.id, body.id);
    const store = getOwnStore(user, params.id);
    const storeVersions = [store, ...store.applications.map(({ snapshot }) => snapshot)];
    if (!storeVersions.some(({ photoPaths }) => photoPaths.includes(path))) {
      const photoPaths = [...getWritableStore(user, params.id).photoPaths];
      const replacedIndex = photoPaths.indexOf(buildPhotoPath(params.id, query.replaces));
      photoPaths[replacedIndex < 0 ? photoPaths.length : replacedIndex] = path;
      if (photoPaths.length > MAX_PHOTO_COUNT) throw new HttpError("PHOTO_LIMIT_EXCEEDED");
      server.updateStore(params.id, { photoPaths });
    }
    return { id: body.id, path };
  });
  server.addRoute("DELETE /stores/:id/photos/:photoId", ({ user, params }) => {
    const removedPath = buildPhotoPath(params.id, params.photoId);
    if (!getOwnStore(user, params.id).photoPaths.includes(removedPath)) return;
    const { photoPaths } = getWritableStore(user, params.id);
    server.updateStore(params.id, {
      photoPaths: photoPaths.filter((path) => path !== removedPath),
    });
  });

  server.addRoute("POST /stores/:id/applications", ({ user, params, body }) => {
    const { id, note, syncVersion } = submitApplicationRequestSchema.parse(body);
    const { applications } = getOwnStore(user, params.id);
    const existingApplication = applications.find((application) => application.id === id);
    if (existingApplication) return existingApplication;
    assertSyncVersion(getWritableStore(user, params.id), syncVersion);
    return server.submitApplication(params.id, { id, submissionNote: note });
  });
  server.addRoute("GET /applications/:id", ({ params }) => {
    const application = getApplication(params.id);
    const { applications } = server.stores.get(application.storeId);
    return {
      ...application,
      priorApplications: applications.filter(({ version }) => version < application.version),
    };
  });
  server.addRoute("POST /applications/:id/withdraw", ({ user, params }) => {
    const application = getApplication(params.id);
    const { status, storeId, approverName, decidedAt } = application;
    getOwnStore(user, storeId);
    if (decidedAt)
      throw new HttpError("APPLICATION_ALREADY_DECIDED", { status, approverName, decidedAt });
    return status === "withdrawn" ? application : server.closeApplication(storeId, "withdrawn");
  });
}
