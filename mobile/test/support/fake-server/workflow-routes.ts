import { randomUUID } from "node:crypto";
import { decisionRequestSchema, transferRequestSchema, userSchema } from "@awning/contract";
import { HttpError } from "./http";
import { createPage } from "./store-routes";

/** Adds the approver's routes. An application that someone else closed becomes invisible. */
export function addApprovalRoutes(server) {
  const listApplications = () => [...server.stores.values()].flatMap((store) => store.applications);

  function getApplication(applicationId) {
    const application = listApplications().find(({ id }) => id === applicationId);
    if (!application) throw new HttpError("NOT_FOUND");
    return application;
  }

  server.addRoute("GET /approvals", ({ user, query }) => {
    if (query.tab === "pending") {
      const applications = listApplications()
        .filter(({ status, submitterId }) => status === "pending" && submitterId !== user.id)
        .sort((left, right) => left.submittedAt.localeCompare(right.submittedAt));
      return createPage(applications, query);
    }
    const applications = listApplications()
      .filter(({ approverId }) => approverId === user.id)
      .sort((left, right) => right.decidedAt.localeCompare(left.decidedAt));
    const page = createPage(applications, query);
    return { ...page, items: page.items.reverse() };
  });
  server.addRoute("GET /applications/:id", ({ user, params }) => {
    const application = getApplication(params.id);
    if (application.status !== "pending" && application.approverId !== user.id) {
      throw new HttpError("NOT_FOUND");
    }
    const { applications } = server.stores.get(application.storeId);
    return {
      ...application,
      priorApplications: applications.slice(applications.indexOf(application) + 1),
    };
  });
  server.addRoute("GET /applications/:id/outcome", ({ params }) => getApplication(params.id));
  server.addRoute("POST /applications/:id/decision", ({ user, params, body }) => {
    const { decision, version, ...details } = decisionRequestSchema.parse(body);
    const { status, storeId, approverName, decidedAt } = getApplication(params.id);
    if (status === "withdrawn") throw new HttpError("APPLICATION_WITHDRAWN");
    if (status !== "pending") {
      throw new HttpError("APPLICATION_ALREADY_DECIDED", { status, approverName, decidedAt });
    }
    const approver = { approverId: user.id, approverName: user.name };
    return server.closeApplication(storeId, decision, { ...approver, ...details });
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
    if (!storeIds.every((storeId) => server.stores.has(storeId))) throw new HttpError("NOT_FOUND");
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
