import {
  type Application,
  diffSnapshots,
  type SnapshotDiff,
  type StoreDetail,
  type StoreEdit,
} from "@awning/contract";

type StoreHistory = Pick<StoreDetail, "latestApplication" | "applications">;

/** Returns undefined also if `applications` is not loaded, or is older than `latestApplication`. */
export function findLatestApplication({
  latestApplication,
  applications,
}: StoreHistory): Application | undefined {
  return applications.find(
    ({ id, status }) => id === latestApplication?.id && status === latestApplication.status,
  );
}

/** Returns null if nothing changed, and undefined if `applications` has no previous version. */
export function diffWithPreviousVersion(
  application: Application,
  applications: readonly Application[],
): SnapshotDiff | null | undefined {
  const previousApplication = applications.find(
    ({ version }) => version === application.version - 1,
  );
  return previousApplication && diffSnapshots(previousApplication.snapshot, application.snapshot);
}

export function convertEditToDiff({ changes }: StoreEdit): SnapshotDiff {
  const fieldChanges = changes.map(({ field, oldValue, newValue }) => ({
    fieldName: field,
    previousValue: oldValue,
    currentValue: newValue,
  }));
  return { fieldChanges, addedPhotoPaths: [], removedPhotoPaths: [] };
}
