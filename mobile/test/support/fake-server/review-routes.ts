import {
  CLAIM_DURATION_MS,
  duplicateCheckBatchRequestSchema,
  duplicateCheckRequestSchema,
  getLatestApplicationStatus,
  MATCHED_FIELDS,
  MAX_DUPLICATE_COUNT,
} from "@awning/contract";
import { HttpError } from "./http";

function normalizeValue(value) {
  return (value ?? "")
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, "");
}

/** Photos have no content here, so two stores have an identical photo if they list the same path. */
function listMatchedFields(ownCopies, store) {
  const isMatch = (field, left, right) => {
    const isEqual = (name, minLength = 1) =>
      normalizeValue(left[name]).length >= minLength &&
      normalizeValue(left[name]) === normalizeValue(right[name]);
    if (field === "photoPaths")
      return left.photoPaths.some((path) => right.photoPaths.includes(path));
    if (field === "name" || field === "address") return isEqual("name") && isEqual("address");
    return isEqual(field, 6);
  };
  return MATCHED_FIELDS.filter((field) =>
    ownCopies.some((left) =>
      [store, store.approvedSnapshot].some((right) => left && right && isMatch(field, left, right)),
    ),
  );
}

export function listApplications(server) {
  return [...server.stores.values()].flatMap((store) => store.applications);
}

export function getApplication(server, applicationId) {
  const application = listApplications(server).find(({ id }) => id === applicationId);
  if (!application) throw new HttpError("NOT_FOUND");
  return application;
}

export function listPendingApplications(server) {
  return listApplications(server)
    .filter(({ status }) => status === "pending")
    .sort((left, right) => left.submittedAt.localeCompare(right.submittedAt));
}

/** Unlike the real server's, the result has the order in which the stores were added. */
export function listDuplicates(server, target) {
  return [...server.stores.values()]
    .filter((store) => store !== target && (store.latestApplication || store.approvedSnapshot))
    .map((store) => ({
      matchedFields: listMatchedFields([target, target.approvedSnapshot], store),
      storeStatus: store.status,
      applicationStatus: getLatestApplicationStatus(store),
      isSameOwner: store.ownerId === target.ownerId,
    }))
    .filter(({ matchedFields }) => matchedFields.length > 0)
    .slice(0, MAX_DUPLICATE_COUNT);
}

/**
 * Adds the duplicate checks and the queue position, and gives `server` the members
 * `medianDecisionHours`, `getClaim(applicationId)` and `setClaim(applicationId, approver | null)`.
 */
export function addReviewRoutes(server) {
  const claims = new Map();

  function checkDuplicates(user, values) {
    const fields = [...server.stores.values()]
      .filter(({ ownerId }) => ownerId !== user.id)
      .filter(
        (store) =>
          getLatestApplicationStatus(store) === "pending" ||
          ["active", "suspended"].includes(store.status),
      )
      .flatMap((store) => listMatchedFields([values], store));
    return { matchedFields: MATCHED_FIELDS.filter((field) => fields.includes(field)) };
  }

  function listOwnStores(user, storeIds) {
    return storeIds
      .map((id) => server.stores.get(id))
      .filter((store) => store?.ownerId === user.id);
  }

  Object.assign(server, {
    medianDecisionHours: null,
    getClaim(applicationId) {
      const claim = claims.get(applicationId);
      const isPending = getApplication(server, applicationId).status === "pending";
      return isPending && Date.parse(claim?.expiresAt) > Date.now() ? claim : null;
    },
    setClaim(applicationId, approver) {
      const isHolderChanged = server.getClaim(applicationId)?.approverId !== approver?.id;
      const expiresAt = new Date(Date.now() + CLAIM_DURATION_MS).toISOString();
      claims.set(
        applicationId,
        approver && { approverId: approver.id, approverName: approver.name, expiresAt },
      );
      if (!isHolderChanged || !server.isEmittingEvents) return;
      const { storeId } = getApplication(server, applicationId);
      const { ownerId } = server.stores.get(storeId);
      server.emitEvent(
        "application:updated",
        { applicationId, storeId },
        (user) => user.id === ownerId || user.roles.some((role) => role !== "sales"),
      );
    },
  });

  server.addRoute("POST /stores/duplicate-check", ({ user, body }) => {
    const { storeId, ...fields } = duplicateCheckRequestSchema.parse(body);
    const [store] = listOwnStores(user, [storeId]);
    return checkDuplicates(user, { ...fields, photoPaths: store?.photoPaths ?? [] });
  });
  server.addRoute("POST /stores/duplicate-check/batch", ({ user, body }) => ({
    items: listOwnStores(user, duplicateCheckBatchRequestSchema.parse(body).ids).map((store) => ({
      storeId: store.id,
      ...checkDuplicates(user, store),
    })),
  }));
  server.addRoute("GET /applications/:id/queue-position", ({ params }) => ({
    aheadCount: Math.max(
      0,
      listPendingApplications(server).indexOf(getApplication(server, params.id)),
    ),
    medianDecisionHours: server.medianDecisionHours,
    isInReview: server.getClaim(params.id) !== null,
  }));
}
