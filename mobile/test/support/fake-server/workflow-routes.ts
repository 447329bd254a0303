import { randomUUID } from "node:crypto";
import { decisionRequestSchema, transferRequestSchema, userSchema } from "@awning/contract";
import { HttpError } from "./http";
import {
  getApplication,
  listApplications,
  listDuplicates,
  listPendingApplications,
} from "./review-routes";
import { createPage } from "./store-routes";

function assertApplicationPending({ status, approverName, decidedAt }) {
  if (status === "withdrawn") throw new HttpError("APPLICATION_WITHDRAWN");
  if (status !== "pending") {
    throw new HttpError("APPLICATION_ALREADY_DECIDED", { status, approverName, decidedAt });
  }
}

/** Adds the approver's routes. An application that someone else closed becomes invisible. */
export function addApprovalRoutes(server) {
  const listQueue = (user) =>
    listPendingApplications(server).filter(({ submitterId }) => submitterId !== user.id);
  const listDecisions = (user) =>
    listApplications(server)
      .filter(({ approverId }) => approverId === user.id)
      .sort((left, right) => right.decidedAt.localeCompare(left.decidedAt));

  server.addRoute("GET /approvals", ({ user, query }) => {
    const isPendingTab = query.tab === "pending";
    const page = createPage(isPendingTab ? listQueue(user) : listDecisions(user), query);
    const items = page.items.map((item) => ({ ...item, claim: server.getClaim(item.id) }));
    return { ...page, items: isPendingTab ? items : items.reverse() };
  });
  server.addRoute("GET /approvals/recent-reasons", ({ user }) => {
    const listReasons = (decision) => {
      const decisions = listDecisions(user).filter(({ status }) => status === decision);
      return [...new Set(decisions.flatMap(({ reason }) => reason ?? []))];
    };
    return { returned: listReasons("returned"), rejected: listReasons("rejected") };
  });
  server.addRoute("GET /applications/:id", ({ user, params }) => {
    const application = getApplication(server, params.id);
    const isPending = application.status === "pending";
    if (!isPending && application.approverId !== user.id) throw new HttpError("NOT_FOUND");
    const store = server.stores.get(application.storeId);
    return {
      ...application,
      priorApplications: store.applications.slice(store.applications.indexOf(application) + 1),
      duplicates: isPending ? listDuplicates(server, store) : [],
      store: isPending ? store : null,
    };
  });
  server.addRoute("GET /applications/:id/outcome", ({ params }) =>
    getApplication(server, params.id),
  );
  server.addRoute("POST /applications/:id/decision", ({ user, params, body }) => {
    const { decision, version, ...details } = decisionRequestSchema.parse(body);
    const application = getApplication(server, params.id);
    if (application.approverId === user.id && application.status === decision) return application;
    assertApplicationPending(application);
    const approver = { approverId: user.id, approverName: user.name };
    return server.closeApplication(application.storeId, decision, { ...approver, ...details });
  });

  const canClaim = (user, applicationId) =>
    (server.getClaim(applicationId)?.approverId ?? user.id) === user.id;
  server.addRoute("POST /applications/:id/claim", ({ user, params }) => {
    assertApplicationPending(getApplication(server, params.id));
    if (canClaim(user, params.id)) server.setClaim(params.id, user);
    return server.getClaim(params.id);
  });
  server.addRoute("DELETE /applications/:id/claim", ({ user, params }) => {
    if (canClaim(user, params.id)) server.setClaim(params.id, null);
  });
  server.addRoute("POST /approvals/claim-next", ({ user, body }) => {
    const previous = getApplication(server, body.previousId);
    const candidates = listQueue(user).filter(({ id }) => canClaim(user, id));
    const next =
      candidates.find(({ submittedAt }) => submittedAt > previous.submittedAt) ?? candidates[0];
    if (next) server.setClaim(next.id, user);
    return { applicationId: next?.id ?? null };
  });
}

/** Adds the leader's routes. */
export function addTransferRoutes(server) {
  const transfersByBatchId = new Map();

  server.addRoute("GET /team/members", () => ({
    items: [...server.users.values()].map((user) => userSchema.parse(user)),
  }));
  server.addRoute("POST /transfers", ({ user, body }) => {
    const { storeIds, toUserId, reason, batchId } = transferRequestSchema.parse(body);
    if (transfersByBatchId.has(batchId)) return { items: transfersByBatchId.get(batchId) };
    const missingIds = storeIds.filter((storeId) => !server.stores.has(storeId));
    if (missingIds.length > 0) throw new HttpError("NOT_FOUND", { storeIds: missingIds });
    const ownedIds = storeIds.filter((storeId) => server.stores.get(storeId).ownerId === toUserId);
    if (ownedIds.length > 0) throw new HttpError("ALREADY_OWNER", { storeIds: ownedIds });

    const items = storeIds.map((storeId) => {
      const fromUserId = server.stores.get(storeId).ownerId;
      const at = server.transferStore(storeId, server.users.get(toUserId)).updatedAt;
      return { id: randomUUID(), storeId, fromUserId, toUserId, byUserId: user.id, reason, at };
    });
    transfersByBatchId.set(batchId, items);
    return { items };
  });
}
