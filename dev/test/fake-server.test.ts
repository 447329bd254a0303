// The app's tests rely on a fake server. Each scenario must give the same results on the real one.
import { randomUUID } from "node:crypto";
import { computeSyncDigests, storeDetailSchema } from "@awning/contract";
import axios from "axios";
import { describe, expect, it } from "vitest";
import { createHttpServer } from "../../mobile/test/support/fake-server/http";
import { createRecords } from "../../mobile/test/support/fake-server/records";
import { addStoreRoutes } from "../../mobile/test/support/fake-server/store-routes";
import { addSyncRoutes } from "../../mobile/test/support/fake-server/sync-routes";
import {
  addApprovalRoutes,
  addTransferRoutes,
} from "../../mobile/test/support/fake-server/workflow-routes";
import { DEFAULT_STORE_FIELDS } from "../../server/test/support/api-client";
import { createImage } from "../../server/test/support/images";
import { setUpTestServer } from "../../server/test/support/shared-server";

const realServerFixture = setUpTestServer();

function createFakeStaff() {
  const records = createRecords(() => undefined);
  const server = {
    ...records,
    ...createHttpServer({
      authenticateToken: (userId) => records.users.get(userId),
      isReachable: () => true,
      getLatencyMs: () => 0,
    }),
  };
  for (const addRoutes of [addStoreRoutes, addSyncRoutes, addApprovalRoutes, addTransferRoutes])
    addRoutes(server);

  function createUser(role) {
    const { id } = server.addUser({ roles: [role] });
    const headers = { Authorization: `Bearer ${id}` };
    async function sendRequest(method, url, data) {
      const response = await axios({ baseURL: "http://fake.invalid", method, url, data, headers });
      return { status: response.status, body: response.data };
    }
    return { id, api: { sendRequest } };
  }
  return {
    salesperson: createUser("sales"),
    teammate: createUser("sales"),
    leader: createUser("leader"),
    approver: createUser("approver"),
  };
}

/** Sending the same request twice is a replay: each has fixed ids and a fixed revision. */
function createRequests({ salesperson, teammate, leader, approver }) {
  const [id, applicationId, noteId, photoId, secondPhotoId] = Array.from({ length: 5 }, () =>
    randomUUID(),
  );
  const { sendRequest } = salesperson.api;
  const path = `/stores/${id}`;
  const putName = (name, revision) =>
    sendRequest("PUT", "/stores", { ...DEFAULT_STORE_FIELDS, id, name, revision });
  const postDecision = (decision) =>
    approver.api.sendRequest("POST", `/applications/${applicationId}/decision`, {
      decision,
      reason: "Checked on site.",
      version: 1,
    });
  async function postPhoto(newPhotoId, query = "") {
    const form = new FormData();
    form.set("id", newPhotoId);
    form.set("file", new Blob([await createImage()]));
    return sendRequest("POST", `${path}/photos${query}`, form);
  }
  return {
    createStore: () => sendRequest("POST", "/stores", { ...DEFAULT_STORE_FIELDS, id }),
    getStore: () => leader.api.sendRequest("GET", path),
    saveUnchanged: () => putName(DEFAULT_STORE_FIELDS.name, 1),
    editName: () => putName("Sunset Bar", 1),
    editNameElsewhere: () => putName("Harbour Bar", 1),
    deleteStore: () => sendRequest("DELETE", path),
    deleteStaleVersion: () => sendRequest("DELETE", `${path}?syncVersion=0`),
    addPhoto: () => postPhoto(photoId),
    replacePhoto: () => postPhoto(secondPhotoId, `?replaces=${photoId}`),
    removePhoto: () => sendRequest("DELETE", `${path}/photos/${photoId}`),
    addNote: () => sendRequest("POST", `${path}/notes`, { id: noteId, text: "Call first." }),
    archiveStore: () => sendRequest("POST", `${path}/archive`),
    restoreStore: () => sendRequest("POST", `${path}/restore`, { revision: 2 }),
    syncStores: () => sendRequest("POST", "/stores/sync", { digests: computeSyncDigests([]) }),
    submitStore: () => sendRequest("POST", `${path}/applications`, { id: applicationId }),
    submitStaleVersion: () =>
      sendRequest("POST", `${path}/applications`, { id: applicationId, syncVersion: 0 }),
    withdrawApplication: () => sendRequest("POST", `/applications/${applicationId}/withdraw`),
    approveApplication: () => postDecision("approved"),
    returnApplication: () => postDecision("returned"),
    transferStore: () =>
      leader.api.sendRequest("POST", "/transfers", { storeIds: [id], toUserId: teammate.id }),
  };
}

/** Requests that follow `createStore`, each with its error code if it fails, and the final store. */
const SCENARIOS = [
  ["editName createStore editName syncStores", { name: "Sunset Bar", revision: 2 }],
  ["editNameElsewhere editName=REVISION_CONFLICT", { name: "Harbour Bar" }],
  ["editName submitStore editName submitStore", { revision: 2, applications: [{ version: 1 }] }],
  ["submitStore saveUnchanged=APPLICATION_PENDING editName=APPLICATION_PENDING", { revision: 1 }],
  ["addPhoto submitStore addPhoto removePhoto=APPLICATION_PENDING", { photoCount: 1 }],
  ["addPhoto removePhoto submitStore removePhoto", { photoCount: 0 }],
  ["addPhoto replacePhoto replacePhoto", { photoCount: 1 }],
  ["addPhoto submitStore returnApplication removePhoto addPhoto", { photoCount: 0 }],
  [
    "deleteStaleVersion=REVISION_CONFLICT deleteStore deleteStore=NOT_FOUND editName=NOT_FOUND createStore",
    { revision: 1 },
  ],
  [
    "submitStore withdrawApplication withdrawApplication deleteStore=STORE_HAS_APPLICATIONS",
    { unseenUpdate: null },
  ],
  [
    "submitStore approveApplication approveApplication withdrawApplication=APPLICATION_ALREADY_DECIDED",
    { status: "active", unseenUpdate: { kind: "application" } },
  ],
  ["submitStore withdrawApplication approveApplication=APPLICATION_WITHDRAWN", { status: "draft" }],
  [
    "restoreStore=STORE_NOT_APPROVED submitStore approveApplication editName",
    { hasUnapprovedChanges: true, edits: [{ changes: [{ field: "name" }] }] },
  ],
  [
    "submitStore approveApplication editName addPhoto restoreStore restoreStore",
    { hasUnapprovedChanges: false, photoCount: 0, revision: 3 },
  ],
  [
    "archiveStore submitStore archiveStore=APPLICATION_PENDING approveApplication archiveStore=STORE_ALREADY_APPROVED",
    { isArchived: false },
  ],
  [
    "submitStaleVersion=REVISION_CONFLICT submitStore submitStaleVersion",
    { applications: [{ version: 1 }] },
  ],
  ["submitStore addNote addNote", { notes: [{ text: "Call first." }] }],
  [
    "submitStore transferStore createStore=ID_CONFLICT editName=NOT_FOUND addNote=NOT_FOUND withdrawApplication=NOT_FOUND",
    { unseenUpdate: { kind: "transfer" } },
  ],
];

describe.each([
  ["real", () => realServerFixture],
  ["fake", createFakeStaff],
])("the %s server", (_, getStaff) => {
  it.each(SCENARIOS)("responds to %s", async (steps, expectedStore) => {
    const requests = createRequests(getStaff());
    await requests.createStore();
    for (const step of steps.split(" ")) {
      const [requestName, expectedErrorCode] = step.split("=");
      const { status, body } = await requests[requestName]();
      expect(status < 300 ? undefined : body.code, step).toBe(expectedErrorCode);
    }
    expect(storeDetailSchema.parse((await requests.getStore()).body)).toMatchObject(expectedStore);
  });
});
