import type { Application } from "@awning/contract";
import { TimeoutError } from "../api/api-error";
import { submitApplication, withdrawApplication } from "../api/applications";
import type { ApiClient } from "../api/client";
import { createId } from "../lib/create-id";
import { createErrorReporter } from "../lib/error-reporting";
import type { DraftStorage } from "./drafts/draft-storage";
import type { StoreReplica } from "./replica/store-replica";

/** The owner's online-only actions. Each one refetches the store, whatever its outcome. */
export interface ApplicationActions {
  submitApplication(storeId: string): Promise<Application>;
  withdrawApplication(storeId: string, applicationId: string): Promise<Application>;
}

export function createApplicationActions(
  apiClient: ApiClient,
  replica: StoreReplica,
  { queuedDrafts }: DraftStorage,
): ApplicationActions {
  /** Every attempt to submit the same version of a store sends the same id. */
  const applicationIdByVersionKey = new Map<string, string>();

  /** A request whose response was lost succeeds if the refetched store shows its effect. */
  async function reconcileRequest(
    storeId: string,
    request: Promise<Application>,
    isExpectedApplication: (application: Application) => boolean,
  ): Promise<Application> {
    try {
      const application = await request;
      await replica.refreshStore(storeId).catch(createErrorReporter("store-refresh"));
      return application;
    } catch (error) {
      const storePromise = replica
        .refreshStore(storeId)
        .catch(createErrorReporter("store-refresh"));
      // Awaiting the refetch after a timeout could keep the user waiting for a second timeout.
      if (error instanceof TimeoutError) throw error;
      const application = (await storePromise)?.applications.find(isExpectedApplication);
      if (!application) throw error;
      return application;
    }
  }

  return {
    async submitApplication(storeId) {
      if (queuedDrafts.state.getState().has(storeId)) {
        throw new Error(`storeId ${storeId} has a queued draft, which the snapshot would omit`);
      }
      const versionKey = `${storeId}/${replica.getSummary(storeId)?.latestApplication?.version ?? 0}`;
      const applicationId = applicationIdByVersionKey.get(versionKey) ?? createId();
      applicationIdByVersionKey.set(versionKey, applicationId);
      return reconcileRequest(
        storeId,
        submitApplication(apiClient, storeId, applicationId),
        ({ id }) => id === applicationId,
      );
    },
    withdrawApplication: (storeId, applicationId) =>
      reconcileRequest(
        storeId,
        withdrawApplication(apiClient, applicationId),
        ({ id, status }) => id === applicationId && status === "withdrawn",
      ),
  };
}
