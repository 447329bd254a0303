import { randomUUID } from "node:crypto";
import { CLAIM_DURATION_MS, HOUR_MS } from "@awning/contract";
import { beforeEach, describe, expect, it, onTestFinished, vi } from "vitest";
import { expectError, expectInvalidFields } from "./support/assertions";
import { queryAsUser } from "./support/query-as-user";
import {
  applyStatusAction,
  createDecidedApplication,
  insertStores,
  listItems,
  queryRows,
  readServerState,
  runConcurrently,
} from "./support/records";
import { setUpTestServer } from "./support/shared-server";
import { connectSocket, drainEvents } from "./support/sockets";

const { server, salesperson, teammate, leader, approver, secondApprover } = setUpTestServer();

beforeEach(() => queryRows(server.database, "truncate stores cascade"));

/** Returns pending applications, oldest first, that were submitted a minute apart. */
async function insertApplications(owner, applicationCount) {
  return queryRows(
    server.database,
    `insert into applications (store_id, submitter_id, submitter_name, version, submitted_at, snapshot)
     select id, owner_id, owner_name, 1, now() - interval '10 hours' + number * interval '1 minute',
       (get_store_fields(stores) || '{"photoPaths": []}')::json
     from unnest($1::uuid[]) with ordinality ids (id, number) join stores using (id)
     order by number returning id, version, store_id as "storeId"`,
    await insertStores(server, owner, applicationCount),
  );
}

/** Approves `applications` `age` ago, `duration` after their submission. */
function backdateDecisions(applications, age: string, duration: string) {
  return queryRows(
    server.database,
    `update applications set status = 'approved', approver_id = $2, approver_name = '',
       decided_at = now() - $3::interval, submitted_at = now() - $3::interval - $4::interval
     where id = any($1)`,
    ...[applications.map(({ id }) => id), approver.id, age, duration],
  );
}

function postClaim(user, { id }) {
  return user.api.post(`/applications/${id}/claim`);
}

async function claimNextApplication(user, previousId = undefined) {
  const { status, body } = await user.api.post("/approvals/claim-next", { previousId });
  expect(status).toBe(200);
  return body.applicationId;
}

function setClaimExpiry(interval) {
  const text = "update application_claims set expires_at = now() + $1::interval";
  return queryRows(server.database, text, interval);
}

async function getPosition({ id }, user = salesperson) {
  return (await user.api.get(`/applications/${id}/queue-position`)).body;
}

async function countApplicationEvents(connection) {
  const events = await drainEvents(server, connection);
  return events.filter(([name]) => name === "application:updated").length;
}

describe("a claim", () => {
  it("stays with its holder until it expires, and does not block a decision", async () => {
    const [application] = await insertApplications(salesperson, 1);
    await postClaim(approver, application);
    await setClaimExpiry("1 minute");
    const startTimeMs = Date.now();
    const { body: claim } = await postClaim(approver, application);
    expect(claim).toMatchObject({ approverId: approver.id, approverName: approver.name });
    expect(Date.parse(claim.expiresAt)).toBeGreaterThanOrEqual(startTimeMs + CLAIM_DURATION_MS);
    expect((await postClaim(secondApprover, application)).body).toEqual(claim);
    await secondApprover.api.delete(`/applications/${application.id}/claim`);
    expect(await listItems(secondApprover, "/approvals")).toMatchObject([{ claim }]);

    await setClaimExpiry("-1 second");
    expect(await listItems(secondApprover, "/approvals")).toMatchObject([{ claim: null }]);
    expect((await getPosition(application)).isInReview).toBe(false);
    expect((await postClaim(secondApprover, application)).body.approverId).toBe(secondApprover.id);

    await approver.api.decideApplication(application, "approved");
    expect(await queryRows(server.database, "select from application_claims")).toEqual([]);
  });

  it("notifies the owner when it starts and ends, but not when it is renewed", async () => {
    const [application] = await insertApplications(salesperson, 1);
    const connection = await connectSocket(server.url, salesperson.token);
    for (const [method, expectedEventCount, isInReview] of [
      ["post", 1, true],
      ["post", 0, true],
      ["delete", 1, false],
      ["delete", 0, false],
    ]) {
      await approver.api[method](`/applications/${application.id}/claim`);
      expect(await countApplicationEvents(connection)).toBe(expectedEventCount);
      expect(await getPosition(application)).toMatchObject({ isInReview });
    }
  });

  it("has one holder when two approvers open the application at once", async () => {
    for (const application of await insertApplications(salesperson, 5)) {
      const responses = await Promise.all(
        [approver, secondApprover].map((user) => postClaim(user, application)),
      );
      expect(responses.map(({ status }) => status)).toEqual([200, 200]);
      expect(responses[0].body).toEqual(responses[1].body);
    }
  });

  it("cannot be read by the owner, or replaced by another approver, in SQL", async () => {
    const [application] = await insertApplications(salesperson, 2);
    await postClaim(approver, application);
    for (const [user, text] of [
      [salesperson, "select from application_claims"],
      [salesperson, "select from lock_next_application(null) id where id is not null"],
      [teammate, `select from get_queue_position('${application.id}')`],
      [secondApprover, "update application_claims set approver_id = get_user_id() returning 1"],
      [secondApprover, "delete from application_claims returning 1"],
    ]) {
      expect(await queryAsUser(server, user, text), text).toEqual([]);
    }
  });
});

it("refuses bad claims, flags and notes, and changes nothing", async () => {
  const submitter = await server.createUser({ roles: ["sales", "approver"] });
  const [pending, withdrawn, decided] = await insertApplications(submitter, 3);
  await submitter.api.withdrawApplication(withdrawn);
  await secondApprover.api.decideApplication(decided, "rejected");
  const initialState = await readServerState(server);

  expectError(await postClaim(approver, { id: randomUUID() }), "NOT_FOUND");
  expectError(await postClaim(leader, pending), "FORBIDDEN");
  expectError(await leader.api.post("/approvals/claim-next"), "FORBIDDEN");
  expectError(await postClaim(submitter, pending), "SELF_APPROVAL");
  expectError(await postClaim(approver, withdrawn), "APPLICATION_WITHDRAWN");
  expectError(await postClaim(approver, decided), "APPLICATION_ALREADY_DECIDED");
  for (const request of [
    { flaggedFields: ["ownerId"] },
    { flaggedFields: "name" },
    { flaggedFields: ["name"], decision: "approved" },
    { flaggedPhotoPaths: [`/stores/${pending.storeId}/photos/${randomUUID()}`] },
    { flaggedPhotoPaths: ["a\0b"] },
  ]) {
    const decision = { decision: "returned", reason: "Blurred photo", ...request };
    expectInvalidFields(
      await approver.api.postDecision(pending, decision),
      Object.keys(request)[0],
    );
  }
  for (const note of ["x".repeat(201), "a\0b", 7]) {
    const path = `/stores/${withdrawn.storeId}/applications`;
    expectInvalidFields(await submitter.api.post(path, { note }), "note");
  }

  expect(await readServerState(server)).toEqual(initialState);
});

it("refuses a submission from an owner who may no longer own stores", async () => {
  const { id } = await salesperson.api.createStore();
  const text = "update users set roles = '{approver}' where id = $1";
  await queryRows(server.database, text, salesperson.id);
  expectError(await salesperson.api.post(`/stores/${id}/applications`), "FORBIDDEN");
});

describe("POST /approvals/claim-next", () => {
  it("continues after previousId, wraps around, and skips unexpired claims of others", async () => {
    const [first, second, third] = await insertApplications(salesperson, 3);
    expect(await claimNextApplication(secondApprover)).toBe(first.id);
    expect(await claimNextApplication(approver, second.id)).toBe(third.id);
    await approver.api.decideApplication(third, "approved");
    expect(await claimNextApplication(approver, third.id)).toBe(second.id);
    await approver.api.decideApplication(second, "approved");
    expect(await claimNextApplication(approver, second.id)).toBeNull();
    await setClaimExpiry("-1 second");
    expect(await claimNextApplication(approver, randomUUID())).toBe(first.id);
  });

  it("skips an application that the approver submitted or whose store they own", async () => {
    const options = { roles: ["sales", "approver"], teamId: leader.teamId };
    const [submitter, owner] = [await server.createUser(options), await server.createUser(options)];
    const [{ storeId }] = await insertApplications(submitter, 1);
    await leader.api.transferStores([storeId], owner.id);
    for (const user of [submitter, owner]) expect(await claimNextApplication(user)).toBeNull();
  });

  it("lets six approvers clear 200 applications without a conflict", async () => {
    await insertApplications(salesperson, 200);
    const statuses = [];

    await runConcurrently(6, async () => {
      const user = await server.createUser({ roles: ["approver"] });
      for (
        let id = await claimNextApplication(user);
        id;
        id = await claimNextApplication(user, id)
      ) {
        statuses.push((await user.api.postDecision({ id, version: 1 })).status);
      }
    });

    expect(statuses).toEqual(Array(200).fill(200));
  });
});

describe("GET /applications/:id/queue-position", () => {
  it("counts the company's older pending applications for anyone who can read it", async () => {
    const [first] = await insertApplications(teammate, 3);
    const application = await salesperson.api.createPendingApplication();
    await teammate.api.createPendingApplication();
    await approver.api.decideApplication(first, "approved");
    const expectedPosition = { aheadCount: 2, medianDecisionHours: null, isInReview: false };
    for (const user of [salesperson, leader, approver]) {
      expect(await getPosition(application, user)).toEqual(expectedPosition);
    }
    expect((await getPosition(application, teammate)).code).toBe("NOT_FOUND");
    await salesperson.api.withdrawApplication(application);
    expect(await getPosition(application)).toEqual({ ...expectedPosition, aheadCount: 0 });
  });

  it("has a median from 20 decisions in the last 14 days", async () => {
    const [application, ...others] = await insertApplications(salesperson, 22);
    await backdateDecisions(others.splice(0, 10), "13 days", "2 hours");
    await backdateDecisions(others.splice(0, 9), "1 day", "5 hours");
    await backdateDecisions(others.splice(0, 1), "15 days", "5 hours");
    expect((await getPosition(application)).medianDecisionHours).toBeNull();
    await backdateDecisions(others.splice(0, 1), "1 hour", "900 hours");
    expect((await getPosition(application)).medianDecisionHours).toBe(3.5);
  });

  it("caches the median of 500 decisions for 5 minutes", async () => {
    const [application, ...others] = await insertApplications(salesperson, 501);
    const startTimeMs = Date.now() - HOUR_MS;
    const clock = vi.spyOn(Date, "now");
    onTestFinished(() => clock.mockRestore());
    for (const [elapsedMinutes, duration, expectedHours] of [
      [0, "2 hours", 2],
      [4, "5 hours", 2],
      [5, "5 hours", 5],
    ]) {
      clock.mockReturnValue(startTimeMs + elapsedMinutes * 60_000);
      await backdateDecisions(others, "1 day", duration);
      expect((await getPosition(application)).medianDecisionHours).toBe(expectedHours);
    }
  });
});

it("lists an approver's own latest distinct reasons for each decision", async () => {
  const applications = await insertApplications(salesperson, 8);
  for (const letter of "ABCDEC") {
    await approver.api.decideApplication(applications.pop(), "returned", `Reason ${letter}`);
  }
  await approver.api.decideApplication(applications.pop(), "rejected", "Not a shop");
  await secondApprover.api.decideApplication(applications.pop(), "rejected");

  expect((await approver.api.get("/approvals/recent-reasons")).body).toEqual({
    returned: ["Reason C", "Reason E", "Reason D", "Reason B"],
    rejected: ["Not a shop"],
  });
});

it("gives approvers the store's suspension and approved snapshot while it is pending", async () => {
  const { storeId, snapshot } = await createDecidedApplication(salesperson, approver, "approved");
  await salesperson.api.updateStore(storeId, { name: "Jade Tea" });
  const application = await salesperson.api.submitStore(storeId);
  const getStoreState = async () =>
    (await approver.api.get(`/applications/${application.id}`)).body.store;
  const connection = await connectSocket(server.url, approver.token);

  await applyStatusAction(server, storeId, "suspend", "Licence revoked.");

  expect(await countApplicationEvents(connection)).toBeGreaterThan(0);
  expect(await getStoreState()).toEqual({
    status: "suspended",
    statusReason: "Licence revoked.",
    approvedSnapshot: snapshot,
  });
  await approver.api.decideApplication(application, "rejected");
  expect(await getStoreState()).toBeNull();
});
