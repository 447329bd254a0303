import { randomInt, randomUUID } from "node:crypto";
import {
  buildPhotoPath,
  diffSnapshots,
  getChangesSinceApproval,
  pickStoreFields,
  SYNC_DIGEST_MODULUS,
  type Application,
  type Profile,
  type StoreDetail,
  type StoreFields,
} from "@awning/contract";

export type FakeUser = Profile & { username: string; password: string };

const TEAM_ID = "5c1f0c52-6a0e-4d0b-9d57-3f1f6b1a7e01";

export function createStoreFields(overrides: Partial<StoreFields> = {}): StoreFields {
  return {
    name: "North Tea House",
    category: "Café",
    contactName: "Mei Lin",
    contactPhone: "13800000142",
    address: "12 Canal Street",
    district: "Riverside",
    licenceNo: null,
    ...overrides,
  };
}

function createEdits(store: StoreDetail, changes: Partial<StoreDetail>, at: string) {
  const { fieldChanges = [] } = diffSnapshots(store, { ...store, ...changes }) ?? {};
  if (!store.approvedSnapshot || fieldChanges.length === 0) return [];
  const editChanges = fieldChanges.map((change) => ({
    field: change.fieldName,
    oldValue: change.previousValue,
    newValue: change.currentValue,
  }));
  return [{ id: randomUUID(), actorName: store.ownerName, at, changes: editChanges }];
}

function createUnseenUpdate({ id, kind, actorName, at }, application?: Application) {
  if (kind === "application" && !application?.decidedAt) return null;
  const { flaggedFields = [], flaggedPhotoPaths = [] } = application ?? {};
  return { id, kind, actorName, at, flaggedFields, flaggedPhotoCount: flaggedPhotoPaths.length };
}

/** In-memory users and stores. Each change emits the events that the real server does. */
export function createRecords(emitChange) {
  const users = new Map<string, FakeUser>();
  const userIdByToken = new Map<string, string>();
  const stores = new Map<string, StoreDetail>();
  let lastTimeMs = 0;

  function createTimestamp() {
    lastTimeMs = Math.max(Date.now(), lastTimeMs + 1);
    return new Date(lastTimeMs).toISOString();
  }

  function addUser(overrides: Partial<FakeUser> = {}): FakeUser {
    const userNumber = users.size + 1;
    const user: FakeUser = {
      id: randomUUID(),
      username: `user${userNumber}`,
      password: "correct-password-1",
      name: `User ${userNumber}`,
      employeeNo: `E${1000 + userNumber}`,
      phone: "13900000000",
      email: `user${userNumber}@awning.test`,
      avatarUrl: null,
      avatarVersion: null,
      teamId: TEAM_ID,
      teamName: "East",
      roles: ["sales"],
      active: true,
      pendingApprovalCount: 0,
      unreadNotificationCount: 0,
      ...overrides,
    };
    users.set(user.id, user);
    return user;
  }

  function createSession(user: FakeUser) {
    const token = randomUUID();
    userIdByToken.set(token, user.id);
    return token;
  }

  function putStore(values): StoreDetail {
    const { id, ownerId, photoPaths } = values;
    const recipientIds = [ownerId, stores.get(id)?.ownerId];
    stores.set(id, {
      ...values,
      photoCount: photoPaths.length,
      coverPhotoPath: photoPaths[0] ?? null,
      syncVersion: randomInt(1, SYNC_DIGEST_MODULUS),
      hasApprovedSnapshot: values.approvedSnapshot !== null,
      hasUnapprovedChanges: getChangesSinceApproval(values) !== null,
    });
    emitChange(
      "store:updated",
      { storeId: id },
      (user) => recipientIds.includes(user.id) || user.roles.includes("leader"),
    );
    return stores.get(id);
  }

  function addStore(owner: FakeUser, overrides: Partial<StoreDetail> = {}) {
    const createdAt = createTimestamp();
    return putStore({
      ...createStoreFields(),
      id: randomUUID(),
      ownerId: owner.id,
      ownerName: owner.name,
      teamId: owner.teamId,
      status: "draft",
      statusReason: null,
      revision: 1,
      createdAt,
      updatedAt: createdAt,
      latestApplication: null,
      photoPaths: [],
      applications: [],
      timeline: [],
      isArchived: false,
      unseenUpdate: null,
      approvedSnapshot: null,
      edits: [],
      notes: [],
      ...overrides,
    });
  }

  /** `changes` must include `revision` if a field changes. */
  function updateStore(storeId: string, changes: Partial<StoreDetail>, timelineEntry = undefined) {
    const store = stores.get(storeId);
    const at = createTimestamp();
    const entries = timelineEntry ? [{ id: randomUUID(), at, note: null, ...timelineEntry }] : [];
    return putStore({
      ...store,
      updatedAt: at,
      timeline: [...entries, ...store.timeline],
      edits: [...createEdits(store, changes, at), ...store.edits],
      ...(timelineEntry && {
        unseenUpdate: createUnseenUpdate(entries[0], changes.latestApplication),
      }),
      ...changes,
    });
  }

  /** An edit by another device of the owner. */
  function editFields(storeId: string, fields: Partial<StoreFields>) {
    return updateStore(storeId, { ...fields, revision: stores.get(storeId).revision + 1 });
  }

  function deleteStore(storeId: string) {
    updateStore(storeId, {});
    stores.delete(storeId);
  }

  function transferStore(storeId: string, owner: FakeUser) {
    const fromUserName = stores.get(storeId).ownerName;
    return updateStore(
      storeId,
      { ownerId: owner.id, ownerName: owner.name, isArchived: false },
      { kind: "transfer", actorName: "Lena Leader", fromUserName, toUserName: owner.name },
    );
  }

  function addPhoto(storeId: string, photoId: string = randomUUID()) {
    const path = buildPhotoPath(storeId, photoId);
    updateStore(storeId, { photoPaths: [...stores.get(storeId).photoPaths, path] });
    return path;
  }

  function addNote(storeId: string, author: FakeUser, text: string, id: string = randomUUID()) {
    const store = stores.get(storeId);
    const note = { id, authorName: author.name, at: createTimestamp(), text };
    putStore({ ...store, notes: [note, ...store.notes] });
    return note;
  }

  function markUpdateSeen(storeId: string) {
    putStore({ ...stores.get(storeId), unseenUpdate: null });
  }

  function putApplication(application: Application) {
    const { id: applicationId, storeId, status, version } = application;
    const store = stores.get(storeId);
    updateStore(
      storeId,
      {
        status: status === "approved" && store.status === "draft" ? "active" : store.status,
        latestApplication: application,
        approvedSnapshot: status === "approved" ? application.snapshot : store.approvedSnapshot,
        isArchived: false,
        applications: [application, ...store.applications.filter(({ id }) => id !== applicationId)],
      },
      {
        kind: "application",
        actorName: application.approverName ?? store.ownerName,
        note: status === "pending" ? application.submissionNote : application.reason,
        applicationId,
        version,
        fromStatus: status === "pending" ? null : "pending",
        toStatus: status,
      },
    );
    emitChange(
      "application:updated",
      { applicationId, storeId },
      (user) => user.id === store.ownerId || user.roles.some((role) => role !== "sales"),
    );
    return application;
  }

  function submitApplication(storeId: string, overrides: Partial<Application> = {}) {
    const store = stores.get(storeId);
    return putApplication({
      id: randomUUID(),
      storeId,
      submitterId: store.ownerId,
      submitterName: store.ownerName,
      status: "pending",
      version: store.applications.length + 1,
      submittedAt: createTimestamp(),
      decidedAt: null,
      approverId: null,
      approverName: null,
      reason: null,
      snapshot: { ...pickStoreFields(store), photoPaths: store.photoPaths },
      submissionNote: null,
      flaggedFields: [],
      flaggedPhotoPaths: [],
      ...overrides,
    });
  }

  /** Decides or withdraws the store's latest application. */
  function closeApplication(
    storeId: string,
    status: Application["status"],
    overrides: Partial<Application> = {},
  ) {
    const [application] = stores.get(storeId).applications;
    const decision = status !== "withdrawn" && {
      decidedAt: createTimestamp(),
      approverId: randomUUID(),
      approverName: "Ada Approver",
    };
    return putApplication({ ...application, status, ...decision, ...overrides });
  }

  return {
    users,
    userIdByToken,
    stores,
    addUser,
    createSession,
    addStore,
    updateStore,
    editFields,
    deleteStore,
    transferStore,
    addPhoto,
    addNote,
    markUpdateSeen,
    submitApplication,
    closeApplication,
  };
}
