import {
  diffSnapshots,
  type Application,
  type SnapshotDiff,
  type StoreDetail,
  type StoreSnapshot,
} from "@awning/contract";
import { ApiError, hasErrorCode, TimeoutError } from "../api/api-error";
import { submitApplication, withdrawApplication } from "../api/applications";
import type { ApiClient } from "../api/client";
import { restoreStore, setStoreArchived } from "../api/stores";
import { createId } from "../lib/create-id";
import { createErrorReporter } from "../lib/error-reporting";
import type { DraftStorage } from "./drafts/draft-storage";
import type { StoreReplica } from "./replica/store-replica";

export interface SubmitOptions {
  note?: string | null;
  /** What the screen showed. The default is the replica's copy. */
  shownStore?: StoreSnapshot & { unloadedPhotoCount?: number };
}

/** The server's `store` differs by `diff` from the one that the user saw. */
export class StoreChangedError extends ApiError {
  readonly store: StoreSnapshot;
  readonly diff: SnapshotDiff;

  constructor(store: StoreSnapshot, diff: SnapshotDiff) {
    super({ code: "REVISION_CONFLICT", message: "The store differs from shownStore" });
    this.store = store;
    this.diff = diff;
  }
}

/** The owner's online-only actions. Each one refetches the store, whatever its outcome. */
export interface ApplicationActions {
  /** Rejects with StoreChangedError instead of submitting what the user has not seen. */
  submitApplication(storeId: string, options?: SubmitOptions): Promise<Application>;
  withdrawApplication(storeId: string, applicationId: string): Promise<Application>;
  /** Returns the store to its approved snapshot, if it still has `revision`. */
  restoreStore(storeId: string, revision: number): Promise<StoreDetail>;
  setStoreArchived(storeId: string, isArchived: boolean): Promise<StoreDetail>;
}

export function createApplicationActions(
  apiClient: ApiClient,
  replica: StoreReplica,
  { queuedDrafts, submissionDrafts }: DraftStorage,
): ApplicationActions {
  /** Every attempt to submit the same version of a store sends the same id. */
  const applicationIdByVersionKey = new Map<string, string>();

  /** A request whose response was lost succeeds if the refetched store shows its effect. */
  async function reconcileRequest<Result>(
    storeId: string,
    request: Promise<Result>,
    findResult: (store: StoreDetail) => Result | undefined,
  ): Promise<Result> {
    try {
      const result = await request;
      await replica.refreshStore(storeId).catch(createErrorReporter("store-refresh"));
      return result;
    } catch (error) {
      const storePromise = replica
        .refreshStore(storeId)
        .catch(createErrorReporter("store-refresh"));
      // Awaiting the refetch after a timeout could keep the user waiting for a second timeout.
      if (error instanceof TimeoutError) throw error;
      const store = await storePromise;
      const result = store && findResult(store);
      if (!result) throw error;
      return result;
    }
  }

  async function submitStore(
    storeId: string,
    { note, shownStore }: SubmitOptions = {},
  ): Promise<Application> {
    if (queuedDrafts.state.getState().has(storeId)) {
      throw new Error(`storeId ${storeId} has a queued draft, which the snapshot would omit`);
    }
    const summary = replica.getSummary(storeId);
    const store = (await replica.loadDetail(storeId)) ?? (await replica.refreshStore(storeId));
    if (!store) throw new ApiError({ code: "NOT_FOUND", message: `storeId ${storeId} is absent` });
    const { photoPaths } = shownStore && !shownStore.unloadedPhotoCount ? shownStore : store;
    const diff = diffSnapshots({ ...(shownStore ?? summary ?? store), photoPaths }, store);
    if (diff) throw new StoreChangedError(store, diff);

    const { syncVersion, latestApplication } = store;
    const versionKey = `${storeId}/${latestApplication?.version ?? 0}`;
    const id = applicationIdByVersionKey.get(versionKey) ?? createId();
    applicationIdByVersionKey.set(versionKey, id);
    try {
      const application = await reconcileRequest(
        storeId,
        submitApplication(apiClient, storeId, { id, note, syncVersion }),
        ({ applications }) => applications.find((candidate) => candidate.id === id),
      );
      submissionDrafts.deleteDraft(storeId).catch(createErrorReporter("submission-note"));
      return application;
    } catch (error) {
      const hasVersionChanged = replica.getSummary(storeId)?.syncVersion !== syncVersion;
      if (!hasErrorCode(error, "REVISION_CONFLICT") || !hasVersionChanged) throw error;
      // The version also changes for a note or a seen mark, so the content is compared again.
      return submitStore(storeId, { note, shownStore: store });
    }
  }

  return {
    submitApplication: submitStore,
    withdrawApplication: (storeId, applicationId) =>
      reconcileRequest(storeId, withdrawApplication(apiClient, applicationId), ({ applications }) =>
        applications.find(({ id, status }) => id === applicationId && status === "withdrawn"),
      ),
    restoreStore: (storeId, revision) =>
      reconcileRequest(storeId, restoreStore(apiClient, storeId, revision), (store) =>
        store.hasUnapprovedChanges ? undefined : store,
      ),
    setStoreArchived: (storeId, isArchived) =>
      reconcileRequest(storeId, setStoreArchived(apiClient, storeId, isArchived), (store) =>
        store.isArchived === isArchived ? store : undefined,
      ),
  };
}
