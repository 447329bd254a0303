import { expect } from "vitest";
import { createApiClient } from "./api-client";
import { expectConsistentRecords } from "./consistency";
import { runConcurrently } from "./records";

const WORKER_COUNT = 8;

/**
 * Sends every kind of write to `url` from concurrent workers, and calls `injectFault` after
 * `faultWriteCount` acknowledgements. Then checks through `server` that each acknowledged write is
 * complete. Returns the error that stopped each worker.
 */
export async function verifyWritesAcrossFault({
  server,
  staff,
  url,
  faultWriteCount,
  injectFault,
}) {
  const [owner, leader, approver] = [staff.salesperson, staff.leader, staff.approver].map(
    ({ token }) => createApiClient(url, token),
  );
  const acknowledgements = [];

  function recordAcknowledgement(storeId, expectedStore) {
    if (acknowledgements.push([storeId, expectedStore]) === faultWriteCount) injectFault();
  }

  async function writeUntilFailure(workerIndex) {
    for (;;) {
      const { id } = await owner.createStore();
      recordAcknowledgement(id, { id });
      // Different photo counts put the workers in different phases.
      for (let photoIndex = 0; photoIndex < workerIndex % 3; photoIndex++) {
        const { path } = await owner.addPhoto(id);
        recordAcknowledgement(id, { photoPaths: expect.arrayContaining([path]) });
      }
      await owner.updateStore(id, { name: "Renamed" });
      recordAcknowledgement(id, { name: "Renamed" });
      const application = await owner.submitStore(id);
      recordAcknowledgement(id, { applications: [{ id: application.id }] });
      recordAcknowledgement(id, {
        applications: [
          await approver.decideApplication(application, workerIndex % 2 ? "approved" : "rejected"),
        ],
      });
      await leader.transferStores([id], staff.teammate.id);
      recordAcknowledgement(id, { ownerId: staff.teammate.id });
    }
  }

  const errors = await runConcurrently(WORKER_COUNT, (index) =>
    writeUntilFailure(index).catch((error) => error),
  );
  expect(acknowledgements.length, String(errors)).toBeGreaterThanOrEqual(faultWriteCount);
  for (const [storeId, expectedStore] of acknowledgements) {
    expect(await staff.leader.api.getStore(storeId)).toMatchObject(expectedStore);
  }
  await expectConsistentRecords(server);
  return errors;
}
