import {
  applicationDetailSchema,
  approvalPageSchema,
  loginResponseSchema,
  metricsSchema,
  notificationPageSchema,
  storeDetailSchema,
  storePageSchema,
} from "@awning/contract";
import { expect, it, onTestFinished } from "vitest";
import { startTestServer } from "./support/test-server";

it("takes a store from creation through return, transfer and approval", async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  const { salesperson, teammate, leader, approver } = await server.createStaff();
  const login = await server.api.post("/auth/login", salesperson);
  expect(loginResponseSchema.parse(login.body).user.id).toBe(salesperson.id);

  const { id: storeId } = await salesperson.api.createStore();
  const photo = await salesperson.api.addPhoto(storeId);
  const firstApplication = await salesperson.api.submitStore(storeId);
  const queue = approvalPageSchema.parse((await approver.api.get("/approvals")).body);
  expect(queue.items).toEqual([{ ...firstApplication, claim: null }]);

  await approver.api.decideApplication(firstApplication, "returned");
  await leader.api.transferStores([storeId], teammate.id);
  await teammate.api.updateStore(storeId, { address: "81 Canal Street" });
  await teammate.api.delete(photo.path);
  const secondApplication = await teammate.api.submitStore(storeId);
  await approver.api.decideApplication(secondApplication, "approved");

  const store = storeDetailSchema.parse(await teammate.api.getStore(storeId));
  expect(store).toMatchObject({ status: "active", ownerName: teammate.name, photoPaths: [] });
  expect(store.timeline.map((entry) => entry.toStatus ?? entry.kind)).toEqual([
    "approved",
    "pending",
    "transfer",
    "returned",
    "pending",
  ]);
  const teamPage = storePageSchema.parse((await leader.api.get("/stores?scope=team&q=81")).body);
  expect(teamPage.items).toMatchObject([{ id: storeId, latestApplication: { version: 2 } }]);

  const detail = await approver.api.get(`/applications/${secondApplication.id}`);
  const [priorApplication] = applicationDetailSchema.parse(detail.body).priorApplications;
  expect(priorApplication.snapshot.photoPaths).toEqual([photo.path]);
  expect((await approver.api.get(photo.path)).status).toBe(200);

  const notifications = notificationPageSchema.parse(
    (await salesperson.api.get("/notifications")).body,
  );
  expect(notifications.items.map(({ type }) => type)).toEqual(["transferred", "returned"]);
  const date = new Date(store.latestApplication.decidedAt).toLocaleDateString("sv", {
    timeZone: server.services.settings.companyTimeZone,
  });
  const metrics = metricsSchema.parse((await leader.api.get(`/metrics?date=${date}`)).body);
  expect(metrics.ranking[0]).toMatchObject({ userId: teammate.id, rank: 1, approvals: 1 });
  expect((await server.api.get("/openapi.json")).body.paths).toHaveProperty(["/stores/{id}"]);
});
